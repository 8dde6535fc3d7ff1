import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { useReminder } from '../../context/reminders';
import type { ScreenProps } from '../../navigation/types';
import { ReminderForm } from './ReminderForm';

export function ReminderSheet({
  navigation,
  route,
}: ScreenProps<'Reminder'>): ReactElement {
  const { t } = useTranslation();
  const { noteId } = route.params;
  const { data, isPending } = useReminder(noteId);
  // iOS can drop a modal that opens while its own screen is being presented, and the empty screen would block the app.
  const [presented, setPresented] = useState(Platform.OS !== 'ios');
  const [closed, setClosed] = useState(false);
  const close = () => setClosed(true);
  useLayoutEffect(
    () => navigation.addListener('transitionEnd', () => setPresented(true)),
    [navigation],
  );
  return (
    <Sheet
      title={t('reminders.title')}
      visible={presented && !closed}
      onClose={close}
      onClosed={() => navigation.goBack()}
    >
      {isPending ? (
        <Spinner />
      ) : (
        <ReminderForm noteId={noteId} current={data ?? null} onDone={close} />
      )}
    </Sheet>
  );
}
