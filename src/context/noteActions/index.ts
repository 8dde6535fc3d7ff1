import { useLockNow } from '../lock';
import { useNoteHeads } from '../notes';
import { useDuplicate, useExportAction, useShareAction } from './copying';
import { useDelete } from './deleting';
import { useArchive, useMove, usePin, useRestore } from './filing';
import { useLockAction } from './locking';
import type { NoteAction, Target } from './target';

/** Enough of a large selection to choose between "Pin" and "Unpin". */
const HEADS_READ = 200;

/** What can be done with some notes, for an editor's menu and the selection bar alike. */
export function useNoteActions(target: Target): NoteAction[] {
  const notes = useNoteHeads(target.ids.slice(0, HEADS_READ));
  const all = (state: 'pinned' | 'archived' | 'locked') =>
    notes.length > 0 && notes.every(note => note[state]);

  const lockNow = useLockNow();
  const restore = useRestore(target);
  const remove = useDelete(target);
  const actions = [
    usePin(target, all('pinned')),
    useArchive(target, all('archived')),
    useLockAction(target, all('locked')),
    target.place === 'editor' && all('locked') ? lockNow : null,
    useDuplicate(target),
    useShareAction(target, target.type ?? notes[0]?.type),
    useMove(target),
    useExportAction(target),
    remove,
  ];
  return target.place === 'trash'
    ? [restore, remove]
    : actions.filter(action => action !== null);
}
