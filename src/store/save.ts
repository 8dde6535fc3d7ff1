import { clipFileOf } from '../model/content';
import { isoOf } from '../model/time';
import type { Clock } from '../ports/clock';
import type { Bodies } from './bodies/Bodies';
import { ledgerChanges } from './clips';
import type { Connection } from './Connection';
import type { Notes } from './NoteStore';
import {
  bodyColumns,
  existing,
  readRow,
  titleColumns,
  type NoteRow,
} from './rows';
import { updateNotes } from './statements';
import { topicsOf } from './topics';
import { keepVersion } from './versions';

export function createSave(
  connection: Connection,
  bodies: Bodies,
  clock: Clock,
): Notes['save'] {
  // Lets a run of autosaves skip its read, for as long as nothing else writes.
  let last: { revision: number; row: NoteRow } | undefined;

  return ({ id, before, after, keepPrevious }) =>
    connection.turn(async turn => {
      const row =
        last?.revision === connection.revision && last.row.id === id
          ? last.row
          : existing(await readRow(turn, id));
      const changes = bodies.changes(row, before.body, after.body);
      const edited = changes.length > 0;
      const renamed = before.title !== after.title;
      if (!edited && !renamed) return;

      const now = isoOf(clock.now());
      // Naming a column rewrites its indexes, even when its value stays the same.
      const columns = {
        updated_at: now,
        ...(!row.stale && { stale: 1 }),
        ...(renamed && titleColumns(after.title)),
        ...(edited && bodyColumns(after.body, row.locked === 1)),
      };
      const saved = {
        ...row,
        stale: 1,
        ...(edited && {
          type: after.body.type,
          clip_file: clipFileOf(after.body),
        }),
      };
      const relabelled = renamed || saved.type !== row.type;
      await turn.commit(
        [
          ...(keepPrevious ? keepVersion(row, before, now) : []),
          updateNotes(columns, 'k = ?', row.k),
          ...changes,
          ...ledgerChanges(row.clip_file, saved.clip_file),
        ],
        topicsOf([row], saved.clip_file).filter(
          topic => relabelled || topic !== 'reminders',
        ),
      );
      last = { revision: connection.revision, row: saved };
    });
}
