import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { AudioNotices } from '../screens/editor/audio/AudioNotices';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ArchiveScreen } from '../screens/notes/ArchiveScreen';
import { TrashScreen } from '../screens/notes/TrashScreen';
import { ReminderSheet } from '../screens/reminders/ReminderSheet';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ReminderTapListener } from '../screens/reminders/ReminderTapListener';
import { PermissionsScreen } from '../screens/settings/PermissionsScreen';
import { useTheme } from '../theme';
import { CaptureListener } from './CaptureListener';
import { Tabs } from './Tabs';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A swipe back from anywhere on the screen would take strokes and seeks for itself. */
const EDITOR = { fullScreenGestureEnabled: false };

/** The sheet draws its own scrim and motion. */
const SHEET = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function AppNavigator(): ReactElement {
  const theme = useTheme().navigation;
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} options={EDITOR} />
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen
          name="Reminder"
          component={ReminderSheet}
          options={SHEET}
        />
      </Stack.Navigator>
      {ready && (
        <>
          <ReminderTapListener />
          <CaptureListener />
          <AudioNotices />
        </>
      )}
    </NavigationContainer>
  );
}
