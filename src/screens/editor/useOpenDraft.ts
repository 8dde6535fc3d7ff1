import { useEffect, useState } from 'react';
import { useNotebook } from '../../context/notebook';
import type { Draft } from '../../editing/Draft';
import type { StackRoutes } from '../../navigation/types';
import { LockClosed, SealBroken } from '../../ports/sealer';
import { DatabaseDamaged } from '../../store/errors';

type Refusal = 'locked' | 'damaged' | 'fileDamaged' | 'failed';
type Opening = Draft | 'loading' | 'missing' | Refusal;

/** Holds the note's draft for as long as the caller is mounted. */
export function useOpenDraft({
  noteId,
  create,
}: StackRoutes['Editor']): Opening {
  const { drafts } = useNotebook();
  const [opening, setOpening] = useState<Opening>('loading');
  // Opening again for a later change of parameters would end the visit, and its undo history.
  const [fields] = useState(create);

  useEffect(() => {
    let wanted = true;
    const opened = drafts
      .open(noteId, fields)
      .then(draft => draft ?? ('missing' as const), refusalFor);
    void opened.then(result => {
      const trashed = typeof result === 'object' && result.inTrash;
      if (wanted) setOpening(trashed ? 'missing' : result);
    });
    return () => {
      wanted = false;
      void opened.then(
        result => typeof result === 'object' && result.release(),
      );
    };
  }, [drafts, noteId, fields]);

  return opening;
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof LockClosed) return 'locked';
  if (error instanceof DatabaseDamaged) return 'fileDamaged';
  return error instanceof SealBroken ? 'damaged' : 'failed';
}
