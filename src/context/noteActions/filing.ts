import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { useNotebook } from '../notebook';
import { useSteps, type NoteAction, type Target } from './target';

export function usePin(target: Target, pinned: boolean): NoteAction {
  const { t } = useTranslation();
  const { store } = useNotebook();
  const { toast } = useFeedback();
  const { whenStored, endSelection } = useSteps(target);
  const count = target.ids.length;
  return {
    icon: pinned ? 'unpin' : 'pin',
    label: t(pinned ? 'actions.unpin' : 'actions.pin'),
    onPress: () =>
      whenStored(async () => {
        await store.notes.file(target.ids, { pinned: !pinned });
        toast(t(pinned ? 'actions.unpinned' : 'actions.pinned', { count }));
        endSelection();
      }),
  };
}

export function useArchive(target: Target, archived: boolean): NoteAction {
  const { t } = useTranslation();
  const { store } = useNotebook();
  const { finishRecording, whenStored, offerUndo } = useSteps(target);
  const count = target.ids.length;
  const run = async () => {
    await store.notes.file(target.ids, { archived: !archived });
    offerUndo(
      t(archived ? 'actions.unarchived' : 'actions.archived', { count }),
      { archived },
    );
    target.onDone();
  };
  return {
    icon: archived ? 'restore' : 'archive',
    label: t(archived ? 'actions.unarchive' : 'actions.archive'),
    onPress: () => void finishRecording().then(() => whenStored(run)),
  };
}

export function useMove({
  ids,
  onDone,
  pickCategory,
}: Target): NoteAction | null {
  const { t } = useTranslation();
  const { store } = useNotebook();
  const { attempt, toast } = useFeedback();
  if (!pickCategory) return null;
  const move = async (categoryId: string | null) => {
    await store.notes.file(ids, { categoryId });
    toast(t('actions.moved', { count: ids.length }));
    onDone();
  };
  return {
    icon: 'category',
    label: t('actions.move'),
    prominent: true,
    onPress: () =>
      pickCategory(categoryId => void attempt(() => move(categoryId))),
  };
}

export function useRestore({ ids, onDone }: Target): NoteAction {
  const { t } = useTranslation();
  const { store } = useNotebook();
  const { attempt, toast } = useFeedback();
  return {
    icon: 'restore',
    label: t('actions.restore'),
    prominent: true,
    onPress: () =>
      void attempt(async () => {
        await store.notes.file(ids, { trashedAt: null });
        toast(t('actions.restored', { count: ids.length }));
        onDone();
      }),
  };
}
