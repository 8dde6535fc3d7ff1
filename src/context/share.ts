import { useTranslation } from 'react-i18next';
import { shareText } from '../export/text';
import { hasContent, isWritten } from '../model/content';
import { useFeedback } from './feedback';
import { useRequireAccess } from './lock';
import { useNotebook } from './notebook';

/** Shares a text note or checklist as the user last left it, so it works on a full disk too. */
export function useShare(): { shareNote: (id: string) => Promise<boolean> } {
  const { t } = useTranslation();
  const { drafts, services } = useNotebook();
  const { attempt, toast } = useFeedback();
  const requireAccess = useRequireAccess();
  return {
    shareNote: async id =>
      (await requireAccess([id])) &&
      attempt(async () => {
        const note = await drafts.read(id);
        if (!note) return toast(t('editor.missing'));
        const { title, body } = note;
        if (!isWritten(body) || !hasContent(note)) {
          return toast(t('tools.nothingToShare'));
        }
        await services.shareSheet.offer({
          subject: title,
          text: shareText({ title, body }),
        });
      }),
  };
}
