import { useTranslation } from 'react-i18next';
import { isoOf } from '../../model/time';
import { useFeedback } from '../feedback';
import { useNotebook } from '../notebook';
import { useSteps, type NoteAction, type Target } from './target';

export function useDelete(target: Target): NoteAction {
  const { t } = useTranslation();
  const { store, drafts, services } = useNotebook();
  const { attempt, confirm, toast } = useFeedback();
  const { finishRecording, offerUndo } = useSteps(target);
  const { ids, place, onDone } = target;
  const count = ids.length;
  const label = t(
    place === 'trash' ? 'actions.deleteForever' : 'common.delete',
  );

  async function moveToTrash(): Promise<void> {
    await finishRecording();
    await drafts.save(ids);
    // An empty new note is never stored, so there is nothing to bring back.
    const [kept] = await store.notes.heads(ids.slice(0, 1));
    const trashedAt = isoOf(services.clock.now());
    await drafts.remove(ids, () => store.notes.file(ids, { trashedAt }));
    if (kept) offerUndo(t('actions.trashed', { count }), { trashedAt: null });
  }

  async function deleteForGood(): Promise<void> {
    await drafts.remove(ids, () => store.notes.remove(ids));
    toast(t('actions.deleted', { count }));
  }

  async function run(): Promise<void> {
    const { confirmDelete, keepDeleted } = await store.settings.get();
    const final = place === 'trash' || !keepDeleted;
    const agreed =
      !confirmDelete ||
      (await confirm({
        title: t('actions.deleteTitle', { count }),
        message: t(final ? 'actions.deleteFinal' : 'actions.deleteToTrash'),
        confirmLabel: label,
        danger: true,
      }));
    if (!agreed) return;
    await (final ? deleteForGood() : moveToTrash());
    onDone();
  }

  return {
    icon: 'delete',
    label,
    danger: true,
    prominent: true,
    onPress: () => void attempt(run),
  };
}
