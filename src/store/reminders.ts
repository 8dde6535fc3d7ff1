import { isoOf } from '../model/time';
import type { Connection } from './Connection';
import type { Reminders } from './NoteStore';
import { fromJson, readHeads, readRow, toJson } from './rows';
import { REMINDER_END } from './schema';
import { updateNotes } from './statements';

export function createReminders(connection: Connection): Reminders {
  return {
    async since(time) {
      const found = await readHeads(
        connection,
        `reminder IS NOT NULL AND ${REMINDER_END} > ?`,
        isoOf(time),
      );
      return found.map(({ head }) => head);
    },

    change: (id, change) =>
      connection.turn(async turn => {
        const row = await readRow(turn, id);
        if (!row) return false;
        const reminder = toJson(change(fromJson(row.reminder)));
        if (reminder !== row.reminder) {
          await turn.commit(
            [updateNotes({ reminder }, 'k = ?', row.k)],
            ['notes', 'reminders'],
          );
        }
        return true;
      }),
  };
}
