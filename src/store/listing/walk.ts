import type {
  NoteQuery,
  NoteSummary,
  Preview,
  Shelf,
} from '../../model/listing';
import type { SortOrder } from '../../model/settings';
import type { SqlValue } from '../../ports/sql';
import type { Reader } from '../Connection';
import type { Cursor, NotePage } from '../NoteStore';
import { HEAD, type HeadCells, headOf } from '../rows';
import { LIST } from '../statements';

export const PAGE_SIZE = 50;

const SHELVES: Record<Shelf, number> = { notes: 0, archive: 1, trash: 2 };

/** Each order runs one way through its index, which is why titles lead with `unpinned`. */
const ORDERS: Record<
  SortOrder,
  { lead: string; value: string; rising: boolean }
> = {
  modified: { lead: 'pinned', value: 'updated_at', rising: false },
  created: { lead: 'pinned', value: 'created_at', rising: false },
  title: { lead: 'unpinned', value: 'title_key', rising: true },
};

/** The pieces of a SELECT that reads one index in list order, from a cursor onwards. */
export interface Walk {
  /** A row's `Cursor` as JSON. */
  readonly cursor: string;
  /** A row as `readEntries` wants it. */
  readonly entry: string;
  readonly from: string;
  readonly where: string;
  readonly order: string;
  readonly params: readonly SqlValue[];
}

/** A note with its place in the list. */
export interface Entry {
  readonly key: number;
  readonly cursor: Cursor;
  readonly note: NoteSummary;
}

/** With `among`, it fetches just the notes with those keys and sorts them. */
export function walkOf(
  query: NoteQuery,
  after: Cursor | null,
  among?: readonly number[],
): Walk {
  const { shelf, sort, categoryId } = query;
  const { lead, value, rising } = ORDERS[sort];
  const tests = [`shelf = ${SHELVES[shelf]}`];
  const params: SqlValue[] = [];
  if (categoryId !== undefined) {
    tests.push('category_id IS ?');
    params.push(categoryId);
  }
  if (among) {
    tests.push(`k IN ${LIST}`);
    params.push(JSON.stringify(among));
  }
  if (after) {
    // Without the collation SQLite seeks on two columns only, and steps through every tie.
    tests.push(
      `(${lead}, ${value}, k) ${rising ? '>' : '<'} (?, ?, ? COLLATE BINARY)`,
    );
    params.push(...after);
  }
  const direction = rising ? 'ASC' : 'DESC';
  const place = `${lead}, ${value}, k`;
  return {
    cursor: `json_array(${place})`,
    entry: `json_array(${HEAD}, json(preview), ${place})`,
    from: among
      ? 'notes NOT INDEXED'
      : `notes INDEXED BY ${categoryId === undefined ? 'by' : 'filed_by'}_${sort}`,
    where: tests.join(' AND '),
    order: `${lead} ${direction}, ${value} ${direction}, k ${direction}`,
    params,
  };
}

/** Runs a query whose one column is named `json`. Its rows cross to JavaScript as one string. */
export async function readJson<Value>(
  reader: Reader,
  sql: string,
  params: readonly SqlValue[],
): Promise<Value[]> {
  const [all] = await reader.query<{ joined: string | null }>(
    `SELECT group_concat(json) AS joined FROM (${sql})`,
    params,
  );
  return JSON.parse(`[${all?.joined ?? ''}]`) as Value[];
}

export async function readEntries(
  reader: Reader,
  sql: string,
  params: readonly SqlValue[],
): Promise<Entry[]> {
  type Cells = [HeadCells, Preview | null, number, string, number];
  const rows = await readJson<Cells>(reader, sql, params);
  return rows.map(([head, preview, lead, value, key]) => ({
    key,
    cursor: [lead, value, key],
    note: Object.assign(headOf(head), { preview }),
  }));
}

/** One entry more than a page holds shows that another page follows. */
export function pageOf(entries: readonly Entry[]): NotePage {
  const last = entries.length > PAGE_SIZE ? entries[PAGE_SIZE - 1] : undefined;
  return {
    notes: entries.slice(0, PAGE_SIZE).map(entry => entry.note),
    next: last?.cursor ?? null,
  };
}
