import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { useLockPrompts, useRequireLock } from '../lock';
import { useNotebook } from '../notebook';
import { useSteps, type NoteAction, type Target } from './target';

export function useLockAction(target: Target, locked: boolean): NoteAction {
  const { t } = useTranslation();
  const { lock } = useNotebook();
  const { toast } = useFeedback();
  const { withProgress } = useLockPrompts();
  const { finishRecording, whenStored, endSelection } = useSteps(target);
  const requireLock = useRequireLock();
  const client = useQueryClient();
  const { ids } = target;
  const count = ids.length;
  const change = locked ? 'unlock' : 'lock';

  // A list beneath an editor would keep its old previews until it is shown again.
  const rereadLists = () =>
    Promise.allSettled(
      client
        .getQueryCache()
        .findAll({ queryKey: ['notes'] })
        .map(({ options, queryKey }) =>
          client.fetchQuery({ ...options, queryKey, staleTime: 0 }),
        ),
    );

  async function run(): Promise<void> {
    if (!(await requireLock())) return;
    await withProgress(t(`lock.${change}.progress`), onProgress =>
      lock.setLocked(ids, !locked, onProgress),
    );
    await rereadLists();
    toast(t(`lock.${change}.done`, { count }));
    endSelection();
  }

  return {
    icon: change,
    label: t(`lock.${change}.action`, { count }),
    onPress: () => void finishRecording().then(() => whenStored(run)),
  };
}
