import { clipFileOf } from '../model/content';
import { sortKeyOf } from '../model/fold';
import type { Body, NoteHead, NoteType } from '../model/note';
import { previewOf } from '../model/preview';
import { cleanText } from '../model/text';
import { isoOf } from '../model/time';
import type { SqlValue } from '../ports/sql';
import type { Reader } from './Connection';
import { NoteMissing } from './errors';
import type { Filing } from './NoteStore';
import { type Columns, LIST } from './statements';

/** What a write needs to know about a note. */
export interface NoteRow {
  readonly k: number;
  readonly id: string;
  readonly type: NoteType;
  readonly reminder: string | null;
  readonly locked: number;
  readonly clip_file: string | null;
  readonly stale: number;
}

export const ROW_COLUMNS = 'k, id, type, reminder, locked, clip_file, stale';

export const SELECT_NOTES = `SELECT ${ROW_COLUMNS} FROM notes`;

/** A note's `HeadCells` as JSON. SQLite builds an array in half the time of an object. */
export const HEAD = `json_array(id, type, title, category_id, created_at, updated_at, trashed_at,
  reminder, pinned, archived, locked)`;

export type HeadCells = [
  id: string,
  type: NoteType,
  title: string,
  categoryId: string | null,
  createdAt: string,
  updatedAt: string,
  trashedAt: string | null,
  reminder: string | null,
  pinned: number,
  archived: number,
  locked: number,
];

export function headOf(cells: HeadCells): NoteHead {
  return {
    id: cells[0],
    type: cells[1],
    title: cells[2],
    categoryId: cells[3],
    createdAt: cells[4],
    updatedAt: cells[5],
    trashedAt: cells[6],
    reminder: fromJson(cells[7]),
    pinned: cells[8] === 1,
    archived: cells[9] === 1,
    locked: cells[10] === 1,
  };
}

export function withHead<Row extends { head: string }>(
  row: Row,
): { row: Row; head: NoteHead } {
  return { row, head: headOf(JSON.parse(row.head) as HeadCells) };
}

export async function readHeads(
  reader: Reader,
  where: string,
  ...params: SqlValue[]
): Promise<{ row: NoteRow; head: NoteHead }[]> {
  const rows = await reader.query<NoteRow & { head: string }>(
    `SELECT ${ROW_COLUMNS}, ${HEAD} AS head FROM notes WHERE ${where}`,
    params,
  );
  return rows.map(withHead);
}

export async function readRow(
  reader: Reader,
  id: string,
): Promise<NoteRow | undefined> {
  const [row] = await reader.query<NoteRow>(`${SELECT_NOTES} WHERE id = ?`, [
    id,
  ]);
  return row;
}

export function existing<Found>(note: Found | undefined): Found {
  if (!note) throw new NoteMissing('The note no longer exists');
  return note;
}

export function readRows(
  reader: Reader,
  ids: readonly string[],
): Promise<NoteRow[]> {
  return reader.query(`${SELECT_NOTES} WHERE id IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
}

export function titleColumns(typed: string): Columns {
  const title = cleanText(typed);
  return { title, title_key: sortKeyOf(title) };
}

export function bodyColumns(body: Body, locked: boolean): Columns {
  return {
    type: body.type,
    preview: locked ? null : JSON.stringify(previewOf(body)),
    clip_file: clipFileOf(body),
  };
}

export function filingColumns(filing: Filing): Columns {
  const { categoryId, pinned, archived, trashedAt } = filing;
  return {
    ...(categoryId !== undefined && { category_id: categoryId }),
    ...(pinned !== undefined && { pinned }),
    ...(archived !== undefined && { archived }),
    ...(trashedAt !== undefined && {
      trashed_at: trashedAt === null ? null : isoOf(trashedAt),
    }),
  };
}

export function toJson(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function fromJson<T>(json: string | null | undefined): T | null {
  return json ? (JSON.parse(json) as T) : null;
}
