import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../../context/feedback';
import { useNotebook } from '../../context/notebook';
import { useOpenEditor } from '../../navigation/useOpenEditor';

/** Opens the note of a tapped notification. A tap waits for as long as this is not mounted. */
export function ReminderTapListener(): null {
  const { t } = useTranslation();
  const { drafts, reminders, store } = useNotebook();
  const { attempt, toast } = useFeedback();
  const openEditor = useOpenEditor();
  const tapped = useStore(reminders.tappedNote);

  const open = useEffectEvent((noteId: string) =>
    attempt(async () => {
      await drafts.flushAll();
      const [note] = await store.notes.heads([noteId]);
      const exists = note?.trashedAt === null;
      openEditor(exists ? { noteId } : null);
      if (!exists) toast(t('reminders.noteGone'));
    }),
  );

  useEffect(() => {
    if (tapped === null) return;
    reminders.tappedNote.setState(null);
    void open(tapped);
  }, [reminders, tapped]);

  return null;
}
