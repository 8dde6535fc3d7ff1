import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { useTheme } from '../theme';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppNavigator(): ReactElement {
  const theme = useTheme().navigation;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
