import { useTranslation } from 'react-i18next';
import { duplicateNote } from '../../editing/duplicate';
import { useExport } from '../export';
import { useFeedback } from '../feedback';
import { useNotebook } from '../notebook';
import { useSteps, type NoteAction, type Target } from './target';

export function useDuplicate(target: Target): NoteAction | null {
  const { t } = useTranslation();
  const { store, services } = useNotebook();
  const { toast } = useFeedback();
  const { whenStored, endSelection } = useSteps(target);
  const [id] = target.ids;
  if (id === undefined || target.ids.length > 1) return null;
  return {
    icon: 'duplicate',
    label: t('actions.duplicate'),
    onPress: () =>
      whenStored(async () => {
        await duplicateNote({ ...services, store }, id, title =>
          t('actions.copyTitle', { title }),
        );
        toast(t('actions.duplicated'));
        endSelection();
      }),
  };
}

export function useExportAction(target: Target): NoteAction {
  const { t } = useTranslation();
  const { exportNotes } = useExport();
  const { endSelection } = useSteps(target);
  return {
    icon: 'export',
    label: t('actions.export'),
    prominent: true,
    onPress: () =>
      void exportNotes(target.ids).then(done => done && endSelection()),
  };
}
