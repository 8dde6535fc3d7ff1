import { isWritten } from '../model/content';
import { KEPT_FOR_MS } from '../model/limits';
import type { NoteContent } from '../model/note';
import { isoOf } from '../model/time';
import type { Clock } from '../ports/clock';
import type { SqlStatement } from '../ports/sql';
import type { Connection } from './Connection';
import { commitErasure } from './erase';
import type { Versions } from './NoteStore';
import type { NoteRow } from './rows';
import { KEY_OF_ID, statement } from './statements';

export function createVersions(connection: Connection, clock: Clock): Versions {
  return {
    async previous(id) {
      const [row] = await connection.query<{
        updated_at: string;
        content: string;
      }>(
        `SELECT updated_at, content FROM versions WHERE note = ${KEY_OF_ID} AND kept_at >= ?`,
        [id, isoOf(clock.now() - KEPT_FOR_MS.previousVersion)],
      );
      if (!row) return null;
      const content = JSON.parse(row.content) as NoteContent;
      return { ...content, updatedAt: row.updated_at };
    },
    discard: id =>
      connection.turn(turn =>
        commitErasure(turn, [dropVersion(id)], ['notes']),
      ),
  };
}

/** Must come before the change to the note's row, whose date it copies. */
export function keepVersion(
  row: NoteRow,
  { title, body }: NoteContent,
  now: string,
): SqlStatement[] {
  if (row.locked || !isWritten(body)) return [];
  return [
    statement(
      `REPLACE INTO versions (note, kept_at, updated_at, content)
       SELECT k, ?, updated_at, ? FROM notes WHERE k = ?`,
      now,
      JSON.stringify({ title, body }),
      row.k,
    ),
  ];
}

export function dropVersion(id: string): SqlStatement {
  return statement(`DELETE FROM versions WHERE note = ${KEY_OF_ID}`, id);
}
