import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/Menu';
import type { NoteType } from '../../model/note';
import type { Filing } from '../../store/NoteStore';
import { useFeedback } from '../feedback';
import { useNotebook } from '../notebook';

export interface Target {
  readonly ids: readonly string[];
  readonly place: 'editor' | 'selection' | 'trash';
  /** An editor's note has a type before it is stored. */
  readonly type?: NoteType;
  /** Ends a selection after any action, and closes an editor whose note has left the list. */
  readonly onDone: () => void;
  /** Shows the category picker. Without it, "Move to category" is not offered. */
  readonly pickCategory?: (onPick: (categoryId: string | null) => void) => void;
}

export interface NoteAction extends MenuItem {
  /** Gets a button of its own in the selection bar, where there is room. */
  readonly prominent?: boolean;
}

interface Steps {
  /** For an action that needs all of a note: a take is part of it only once it has ended. */
  readonly finishRecording: () => Promise<void>;
  /** Runs `task` once the notes are stored as the user sees them, and shows any failure. */
  readonly whenStored: (task: () => Promise<void>) => void;
  /** Says what was done, and offers to file the notes back. */
  readonly offerUndo: (message: string, filing: Filing) => void;
  readonly endSelection: () => void;
}

/** The steps that actions have in common. */
export function useSteps({ ids, place, onDone }: Target): Steps {
  const { t } = useTranslation();
  const { store, drafts, audio } = useNotebook();
  const { attempt, toast } = useFeedback();

  return {
    async finishRecording() {
      if (place === 'editor')
        for (const id of ids) await audio.recording.finish(id);
    },
    whenStored: task =>
      void attempt(async () => {
        await drafts.save(ids);
        const unwritten =
          place === 'editor' && (await store.notes.heads(ids)).length === 0;
        if (unwritten) toast(t('actions.emptyNote'));
        else await task();
      }),
    offerUndo: (message, filing) =>
      toast(message, {
        label: t('common.undo'),
        onPress: () => void attempt(() => store.notes.file(ids, filing)),
      }),
    endSelection: () => {
      if (place !== 'editor') onDone();
    },
  };
}
