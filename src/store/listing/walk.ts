import type { NoteQuery, NoteSummary, Shelf } from '../../model/listing';
import type { SortOrder } from '../../model/settings';
import type { SqlValue } from '../../ports/sql';
import type { Reader } from '../Connection';
import type { Cursor, NotePage } from '../NoteStore';
import { HEAD_FIELDS } from '../rows';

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
  /** A row's `Entry` as JSON. */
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

export function walkOf(query: NoteQuery, after: Cursor | null): Walk {
  const { shelf, sort, categoryId } = query;
  const { lead, value, rising } = ORDERS[sort];
  const tests = [`shelf = ${SHELVES[shelf]}`];
  const params: SqlValue[] = [];
  if (categoryId !== undefined) {
    tests.push('category_id IS ?');
    params.push(categoryId);
  }
  if (after) {
    // Without the collation SQLite seeks on two columns only, and steps through every tie.
    tests.push(
      `(${lead}, ${value}, k) ${rising ? '>' : '<'} (?, ?, ? COLLATE BINARY)`,
    );
    params.push(...after);
  }
  const direction = rising ? 'ASC' : 'DESC';
  const cursor = `json_array(${lead}, ${value}, k)`;
  const note = `json_object(${HEAD_FIELDS}, 'preview', json(preview))`;
  return {
    cursor,
    entry: `json_object('key', k, 'cursor', ${cursor}, 'note', ${note})`,
    from: `notes INDEXED BY ${categoryId === undefined ? 'by' : 'filed_by'}_${sort}`,
    where: tests.join(' AND '),
    order: `${lead} ${direction}, ${value} ${direction}, k ${direction}`,
    params,
  };
}

/** Runs a query whose one column is named `json`. */
export async function readJson<Value>(
  reader: Reader,
  sql: string,
  params: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await reader.query<{ json: string }>(sql, params);
  return rows.map(row => JSON.parse(row.json) as Value);
}

/** One entry more than a page holds shows that another page follows. */
export function pageOf(entries: readonly Entry[]): NotePage {
  const last = entries.length > PAGE_SIZE ? entries[PAGE_SIZE - 1] : undefined;
  return {
    notes: entries.slice(0, PAGE_SIZE).map(entry => entry.note),
    next: last?.cursor ?? null,
  };
}
