import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabsBar } from './TabsBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <TabsBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Categories" component={CategoriesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
