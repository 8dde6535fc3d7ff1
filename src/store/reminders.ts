import type { Connection } from './Connection';
import type { Reminders } from './NoteStore';
import { fromJson, readHeads, readRow, toJson } from './rows';
import { updateNotes } from './statements';

export function createReminders(connection: Connection): Reminders {
  return {
    async all() {
      const found = await readHeads(connection, 'reminder IS NOT NULL');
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
