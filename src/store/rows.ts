import { sortKeyOf } from '../model/fold';
import type { Body, NoteHead, NoteType } from '../model/note';
import { previewOf } from '../model/preview';
import type { Reminder } from '../model/reminder';
import { cleanText } from '../model/text';
import type { Reader } from './Connection';
import type { Filing } from './NoteStore';
import { type Columns, LIST } from './statements';

export interface HeadRow {
  readonly k: number;
  readonly id: string;
  readonly type: NoteType;
  readonly title: string;
  readonly category_id: string | null;
  readonly created_at: number;
  readonly updated_at: number;
  readonly reminder: string | null;
  readonly pinned: number;
  readonly archived: number;
  readonly trashed_at: number | null;
  readonly locked: number;
}

export interface NoteRow extends HeadRow {
  readonly clip_file: string | null;
}

export const HEAD_COLUMNS =
  'k, id, type, title, category_id, created_at, updated_at, reminder, pinned, archived, trashed_at, locked';

export const SELECT_NOTES = `SELECT ${HEAD_COLUMNS}, clip_file FROM notes`;

export async function readRow(
  reader: Reader,
  id: string,
): Promise<NoteRow | undefined> {
  const [row] = await reader.query<NoteRow>(`${SELECT_NOTES} WHERE id = ?`, [
    id,
  ]);
  return row;
}

export function readRows(
  reader: Reader,
  ids: readonly string[],
): Promise<NoteRow[]> {
  return reader.query(`${SELECT_NOTES} WHERE id IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
}

export function headOf(row: HeadRow): NoteHead {
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    categoryId: row.category_id,
    createdAt: isoOf(row.created_at),
    updatedAt: isoOf(row.updated_at),
    reminder: fromJson<Reminder>(row.reminder),
    pinned: row.pinned === 1,
    archived: row.archived === 1,
    trashedAt: row.trashed_at === null ? null : isoOf(row.trashed_at),
    locked: row.locked === 1,
  };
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
      trashed_at: trashedAt === null ? null : Date.parse(trashedAt),
    }),
  };
}

export function clipFileOf(body: Body): string | null {
  return body.type === 'audio' ? (body.clip?.file ?? null) : null;
}

export function isoOf(time: number): string {
  return new Date(time).toISOString();
}

export function toJson(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function fromJson<T>(json: string | null | undefined): T | null {
  return json ? (JSON.parse(json) as T) : null;
}
