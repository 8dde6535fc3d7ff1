import type { Connection } from './Connection';
import type { Reminders } from './NoteStore';
import { headOf, type NoteRow, readRow, SELECT_NOTES, toJson } from './rows';
import { updateNotes } from './statements';

export function createReminders(connection: Connection): Reminders {
  return {
    async all() {
      const rows = await connection.query<NoteRow>(
        `${SELECT_NOTES} WHERE reminder IS NOT NULL`,
      );
      return rows.map(headOf);
    },

    change: (id, change) =>
      connection.turn(async turn => {
        const row = await readRow(turn, id);
        if (!row) return false;
        const reminder = toJson(change(headOf(row).reminder));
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
