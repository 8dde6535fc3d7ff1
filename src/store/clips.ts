import type { SqlStatement } from '../ports/sql';
import type { Connection } from './Connection';
import type { Clips, Take } from './NoteStore';
import { LIST, statement } from './statements';

export function createClips(connection: Connection): Clips {
  const files = async (sql: string) =>
    (await connection.query<{ file: string }>(sql)).map(row => row.file);

  return {
    begin: ({ file, noteId }) =>
      connection.commit(
        [statement('REPLACE INTO loose_clips VALUES (?, ?)', file, noteId)],
        [],
      ),
    unfinished: () =>
      connection.query<Take>(
        'SELECT file, note_id AS noteId FROM loose_clips WHERE note_id IS NOT NULL',
      ),
    held: () =>
      files('SELECT clip_file AS file FROM notes WHERE clip_file IS NOT NULL'),
    discard: file => connection.commit(ledgerChanges(file, null), ['clips']),
    discarded: () =>
      files('SELECT file FROM loose_clips WHERE note_id IS NULL'),
    forget: gone =>
      connection.commit([statement(FORGET, JSON.stringify(gone))], []),
  };
}

/** Belongs in the write that gave a note `held` in place of `dropped`, after the change to its row. */
export function ledgerChanges(
  dropped: string | null,
  held: string | null,
): SqlStatement[] {
  if (dropped === held) return [];
  return [
    ...(held === null ? [] : [statement(HOLD, held)]),
    ...(dropped === null ? [] : [statement(DISCARD, dropped, dropped)]),
  ];
}

const HOLD = 'DELETE FROM loose_clips WHERE file = ?';

const DISCARD = `REPLACE INTO loose_clips SELECT ?, NULL
  WHERE NOT EXISTS (SELECT 1 FROM notes WHERE clip_file = ?)`;

const FORGET = `DELETE FROM loose_clips WHERE note_id IS NULL AND file IN ${LIST}`;
