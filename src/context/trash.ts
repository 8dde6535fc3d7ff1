import { useTranslation } from 'react-i18next';
import { useFeedback } from './feedback';
import { useNotebook } from './notebook';

interface Trash {
  readonly empty: () => void;
  /** Turning the trash off empties it, if the user agrees. */
  readonly setKept: (kept: boolean) => void;
}

export function useTrash(): Trash {
  const { t } = useTranslation();
  const { store, drafts } = useNotebook();
  const { attempt, confirm } = useFeedback();

  async function emptyIfAgreed(title: string): Promise<boolean> {
    const ids = await store.listing.ids({ shelf: 'trash', sort: 'modified' });
    if (ids.length === 0) return true;
    const agreed = await confirm({
      title,
      message: t('actions.emptyTrashMessage', { count: ids.length }),
      confirmLabel: t('actions.emptyTrash'),
      danger: true,
    });
    if (agreed) await drafts.remove(ids, () => store.notes.remove(ids));
    return agreed;
  }

  return {
    empty: () =>
      void attempt(() => emptyIfAgreed(t('actions.emptyTrashTitle'))),
    setKept: keepDeleted =>
      void attempt(async () => {
        if (
          keepDeleted ||
          (await emptyIfAgreed(t('actions.stopKeepingTitle')))
        ) {
          await store.settings.update({ keepDeleted });
        }
      }),
  };
}
