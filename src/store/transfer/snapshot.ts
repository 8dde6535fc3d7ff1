import { SealBroken } from '../../ports/sealer';
import type { Bodies } from '../bodies/Bodies';
import { createCategories } from '../categories';
import { createClips } from '../clips';
import { Connection } from '../Connection';
import { requireSound } from '../erase';
import type { NoteRow } from '../rows';
import { createSettings } from '../settings';
import { pagesOfNotes } from './pages';
import type { StoreParts } from './parts';
import type { Snapshot } from './Transfer';

export async function takeSnapshot(
  { connection, sql, bodies, clock }: StoreParts,
  path: string,
): Promise<Snapshot> {
  await requireSound(connection);
  await connection.turn(turn => turn.run('VACUUM INTO ?', [sql.locate(path)]));
  const copy = new Connection(await sql.open(path));

  return {
    async counts() {
      const [counts = { notes: 0, lockedNotes: 0 }] = await copy.query<{
        notes: number;
        lockedNotes: number;
      }>('SELECT count(*) AS notes, total(locked) AS lockedNotes FROM notes');
      return counts;
    },
    categories: () => createCategories(copy, clock).all(),
    settings: () => createSettings(copy).get(),
    clipFiles: () => createClips(copy).held(),
    async *notes() {
      for await (const page of pagesOfNotes(copy)) {
        for (const { row, head } of page) {
          yield { head, body: await bodyUnlessBroken(bodies, copy, row) };
        }
      }
    },
    close: () => copy.close(),
  };
}

function bodyUnlessBroken(bodies: Bodies, copy: Connection, row: NoteRow) {
  return bodies.read(copy, row).catch((error: unknown) => {
    if (error instanceof SealBroken || error instanceof SyntaxError)
      return null;
    throw error;
  });
}
