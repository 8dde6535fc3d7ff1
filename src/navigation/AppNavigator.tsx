import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useState, type ReactElement } from 'react';
import { CoverContext } from '../components/Cover';
import { useDirection } from '../components/direction';
import { AudioNotices } from '../screens/editor/audio/AudioNotices';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LockScreen } from '../screens/lock/LockScreen';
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

/** Behind the lock's gate no screen is rendered, and afterwards the user is back in the same place. */
export function AppNavigator(): ReactElement | null {
  const [place, setPlace] = useState<NavigationState>();
  if (use(CoverContext) === 'shut') return null;
  return <Screens place={place} onMove={setPlace} />;
}

interface Props {
  place: NavigationState | undefined;
  onMove: (place: NavigationState | undefined) => void;
}

function Screens({ place, onMove }: Props): ReactElement {
  const inView = use(CoverContext) === 'none';
  const theme = useTheme().navigation;
  const direction = useDirection();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      initialState={place}
      onStateChange={onMove}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} options={EDITOR} />
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Lock" component={LockScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen
          name="Reminder"
          component={ReminderSheet}
          options={SHEET}
        />
      </Stack.Navigator>
      {ready && inView && (
        <>
          <ReminderTapListener />
          <CaptureListener />
          <AudioNotices />
        </>
      )}
    </NavigationContainer>
  );
}
