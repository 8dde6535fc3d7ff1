import type {
  NoteQuery,
  NoteSummary,
  Preview,
  Shelf,
} from '../../model/listing';
import type { SortOrder } from '../../model/settings';
import type { SqlValue } from '../../ports/sql';
import type { Cursor, NotePage } from '../NoteStore';
import { fromJson, HEAD_COLUMNS, headOf, type HeadRow } from '../rows';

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
  /** The columns of a `PlaceRow`, apart from `k`. */
  readonly place: string;
  readonly from: string;
  readonly where: string;
  readonly order: string;
  readonly params: readonly SqlValue[];
}

export interface PlaceRow {
  readonly lead: number;
  readonly value: string | number;
  readonly k: number;
}

export interface SummaryRow extends HeadRow, PlaceRow {
  readonly preview: string | null;
}

export const SUMMARY_COLUMNS = `${HEAD_COLUMNS}, preview`;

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
  return {
    place: `${lead} AS lead, ${value} AS value`,
    from: `notes INDEXED BY ${categoryId === undefined ? 'by' : 'filed_by'}_${sort}`,
    where: tests.join(' AND '),
    order: `${lead} ${direction}, ${value} ${direction}, k ${direction}`,
    params,
  };
}

export function cursorOf({ lead, value, k }: PlaceRow): Cursor {
  return [lead, value, k];
}

export function entryOf(row: SummaryRow): Entry {
  return {
    key: row.k,
    cursor: cursorOf(row),
    note: { ...headOf(row), preview: fromJson<Preview>(row.preview) },
  };
}

/** One entry more than a page holds shows that another page follows. */
export function pageOf(entries: readonly Entry[]): NotePage {
  const last = entries.length > PAGE_SIZE ? entries[PAGE_SIZE - 1] : undefined;
  return {
    notes: entries.slice(0, PAGE_SIZE).map(entry => entry.note),
    next: last?.cursor ?? null,
  };
}
