import { clipFileOf } from '../model/content';
import { isoOf } from '../model/time';
import type { Clock } from '../ports/clock';
import { writeSealed, type Bodies } from './bodies/Bodies';
import { ledgerChanges } from './clips';
import type { Connection } from './Connection';
import type { Notes } from './NoteStore';
import { bodyColumns, existing, readRow } from './rows';
import { updateNotes } from './statements';
import { topicsOf } from './topics';

export function createSeal(
  connection: Connection,
  bodies: Bodies,
  clock: Clock,
): Notes['seal'] {
  return (id, body) => {
    const sealed = bodies.seal(id, body);
    const columns = bodyColumns(body, true);
    const clipFile = clipFileOf(body);
    return {
      open: () => bodies.open(id, sealed),
      store: () =>
        connection.turn(async turn => {
          const row = existing(await readRow(turn, id));
          const updated_at = isoOf(clock.now());
          await turn.commit(
            [
              updateNotes({ ...columns, updated_at }, 'k = ?', row.k),
              writeSealed(id, sealed),
              ...ledgerChanges(row.clip_file, clipFile),
            ],
            topicsOf([row], clipFile),
          );
        }),
    };
  };
}
