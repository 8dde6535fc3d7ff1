import { DEFAULT_SETTINGS } from '../model/settings';
import type { Connection } from './Connection';
import type { NoteStore } from './NoteStore';
import { fromJson } from './rows';
import { statement } from './statements';

/** Only what the user has chosen is stored, so a new setting needs no migration. */
export function createSettings(connection: Connection): NoteStore['settings'] {
  return {
    async get() {
      const rows = await connection.query<{ key: string; value: string }>(
        'SELECT key, value FROM settings',
      );
      const chosen = rows.map(row => [row.key, fromJson(row.value)] as const);
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(chosen) };
    },
    update: changes =>
      connection.commit(
        Object.entries<unknown>(changes)
          .filter(([, value]) => value !== undefined)
          .map(([key, value]) =>
            statement(
              'REPLACE INTO settings VALUES (?, ?)',
              key,
              JSON.stringify(value),
            ),
          ),
        ['settings'],
      ),
  };
}
