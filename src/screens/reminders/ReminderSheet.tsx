import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const [visible, setVisible] = useState(true);
  const close = () => setVisible(false);
  return (
    <Sheet
      title={t('reminders.title')}
      visible={visible}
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
