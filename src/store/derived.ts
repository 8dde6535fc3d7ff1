import type { Body } from '../model/note';
import { thumbnailOf } from '../model/sketch/thumbnail';
import type { SqlStatement } from '../ports/sql';
import { readPlain } from './bodies/plain';
import type { Turn } from './Connection';
import { type NoteRow, readHeads } from './rows';
import { dropSearchWords, searchRows, searchWordsOf } from './searchWords';
import { KEY_OF_ID, statement } from './statements';

/** The search words and the thumbnail of a note that has no words stored. `body` is null for a locked one, which shows only its title. */
export function derivedRows(
  id: string,
  title: string,
  body: Body | null,
): SqlStatement[] {
  const rows = searchRows(id, searchWordsOf(title, body));
  if (body?.type === 'sketch') {
    const thumbnail = JSON.stringify(thumbnailOf(body));
    rows.push(statement(WRITE_THUMBNAIL, thumbnail, id));
  }
  return rows;
}

/** Notes whose derived rows lag behind a save, each with its body unless it is locked. */
export async function staleNotes(
  turn: Turn,
): Promise<{ row: NoteRow; title: string; body: Body | null }[]> {
  const notes = [];
  for (const { row, head } of await readHeads(turn, 'stale')) {
    const body = row.locked ? null : await readPlain(turn, row);
    notes.push({ row, title: head.title, body });
  }
  return notes;
}

export async function settle(turn: Turn): Promise<void> {
  const stale = await staleNotes(turn);
  await turn.commit(
    stale.flatMap(({ row, title, body }) => [
      ...dropSearchWords(row),
      ...derivedRows(row.id, title, body),
      statement('UPDATE notes SET stale = 0 WHERE k = ?', row.k),
    ]),
    stale.some(({ body }) => body?.type === 'sketch') ? ['notes'] : [],
  );
}

const WRITE_THUMBNAIL = `UPDATE sketches SET thumbnail = ? WHERE note = ${KEY_OF_ID}`;
