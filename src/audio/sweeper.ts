import type { Mutex } from 'async-mutex';
import { clipPath } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import type { Clips } from '../store/NoteStore';

/** Deletes the clips that the ledger lists as discarded. What it cannot delete stays there for the next sweep. */
export function createSweeper(
  clips: Clips,
  files: PrivateFiles,
  gate: Mutex,
): () => Promise<void> {
  async function sweep() {
    const gone: string[] = [];
    await Promise.allSettled(
      (await clips.discarded()).map(async file => {
        await files.remove(clipPath(file));
        gone.push(file);
      }),
    );
    if (gone.length > 0) await clips.forget(gone);
  }

  return () => gate.runExclusive(sweep).catch(() => undefined);
}
