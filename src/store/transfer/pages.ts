import type { NoteHead } from '../../model/note';
import type { Reader } from '../Connection';
import { HEAD_FIELDS, ROW_COLUMNS, type NoteRow } from '../rows';

type Row = NoteRow & { head: string; preview: string | null };

/** Every note, oldest first, a page at a time so that no one query holds up the app. */
export async function* pagesOfNotes(
  reader: Reader,
): AsyncGenerator<{ row: Row; head: NoteHead }[], void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: Row[] = await reader.query<Row>(PAGE, [after]);
    yield rows.map(row => ({ row, head: JSON.parse(row.head) as NoteHead }));
    after = rows.at(-1)?.k;
  }
}

const PAGE = `SELECT ${ROW_COLUMNS}, preview, json_object(${HEAD_FIELDS}) AS head
  FROM notes WHERE k > ? ORDER BY k LIMIT 500`;
