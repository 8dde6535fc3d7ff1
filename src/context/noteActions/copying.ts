import { useTranslation } from 'react-i18next';
import { isWrittenType } from '../../model/content';
import type { NoteType } from '../../model/note';
import { duplicateNote } from '../../notebook/duplicate';
import { useExport } from '../export';
import { useFeedback } from '../feedback';
import { useRequireAccess } from '../lock';
import { useNotebook } from '../notebook';
import { useShare } from '../share';
import { useSteps, type NoteAction, type Target } from './target';

export function useDuplicate(target: Target): NoteAction | null {
  const { t } = useTranslation();
  const { store, vault, services } = useNotebook();
  const { toast } = useFeedback();
  const { finishRecording, whenStored, endSelection } = useSteps(target);
  const requireAccess = useRequireAccess();
  const id = onlyId(target);
  if (id === undefined) return null;
  const run = async () => {
    if (!(await requireAccess([id]))) return;
    await duplicateNote({ ...services, store, vault }, id, title =>
      t('actions.copyTitle', { title }),
    );
    toast(t('actions.duplicated'));
    endSelection();
  };
  return {
    icon: 'duplicate',
    label: t('actions.duplicate'),
    onPress: () => void finishRecording().then(() => whenStored(run)),
  };
}

export function useShareAction(
  target: Target,
  type: NoteType | undefined,
): NoteAction | null {
  const { t } = useTranslation();
  const { shareNote } = useShare();
  const { endSelection } = useSteps(target);
  const id = onlyId(target);
  if (id === undefined || !type || !isWrittenType(type)) return null;
  return {
    icon: 'share',
    label: t('actions.share'),
    onPress: () => void shareNote(id).then(done => done && endSelection()),
  };
}

export function useExportAction(target: Target): NoteAction {
  const { t } = useTranslation();
  const { exportNotes } = useExport();
  const { finishRecording, endSelection } = useSteps(target);
  const run = async () => {
    await finishRecording();
    if (await exportNotes(target.ids)) endSelection();
  };
  return {
    icon: 'export',
    label: t('actions.export'),
    prominent: true,
    onPress: () => void run(),
  };
}

function onlyId({ ids }: Target): string | undefined {
  return ids.length === 1 ? ids[0] : undefined;
}
