import type { NoteHead } from '../../model/note';
import type { Reader } from '../Connection';
import { HEAD, ROW_COLUMNS, type NoteRow, withHead } from '../rows';

type Row = NoteRow & { head: string; preview: string | null };

/** Every note, oldest first, a page at a time so that no one query holds up the app. */
export async function* pagesOfNotes(
  reader: Reader,
): AsyncGenerator<{ row: Row; head: NoteHead }[], void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: Row[] = await reader.query<Row>(PAGE, [after]);
    yield rows.map(withHead);
    after = rows.at(-1)?.k;
  }
}

const PAGE = `SELECT ${ROW_COLUMNS}, preview, ${HEAD} AS head
  FROM notes WHERE k > ? ORDER BY k LIMIT 500`;
