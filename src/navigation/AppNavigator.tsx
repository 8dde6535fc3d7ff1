import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ArchiveScreen } from '../screens/notes/ArchiveScreen';
import { TrashScreen } from '../screens/notes/TrashScreen';
import { PermissionsScreen } from '../screens/settings/PermissionsScreen';
import { useTheme } from '../theme';
import { Tabs } from './Tabs';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppNavigator(): ReactElement {
  const theme = useTheme().navigation;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
