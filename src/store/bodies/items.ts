import type { ChecklistItem } from '../../model/note';
import { cleanText } from '../../model/text';
import type { SqlStatement } from '../../ports/sql';
import type { Reader } from '../Connection';
import { KEY_OF_ID, LIST, statement } from '../statements';

type Items = readonly ChecklistItem[];

export async function readItems(reader: Reader, key: number): Promise<Items> {
  const rows = await reader.query<{
    id: string;
    text: string;
    checked: number;
  }>('SELECT id, text, checked FROM items WHERE note = ? ORDER BY position', [
    key,
  ]);
  return rows.map(({ id, text, checked }) => ({
    id,
    text,
    checked: checked === 1,
  }));
}

/** Writes only the items that differ, and leaves the positions at 0..n-1. */
export function itemChanges(
  noteId: string,
  before: Items,
  after: Items,
): SqlStatement[] {
  const unmatched = new Map<string, ChecklistItem>();
  before.forEach((item, position) => {
    if (item !== after[position]) unmatched.set(item.id, item);
  });

  const changes: SqlStatement[] = [];
  const added: [string, number, boolean, string][] = [];
  const moved: [string, number][] = [];
  after.forEach((item, position) => {
    if (item === before[position]) return;
    const { id, checked, text } = item;
    const old = unmatched.get(id);
    unmatched.delete(id);
    if (!old) {
      added.push([id, position, checked, cleanText(text)]);
      return;
    }
    if (old !== before[position]) moved.push([id, position]);
    if (old.checked !== checked || old.text !== text) {
      changes.push(statement(EDIT, checked, cleanText(text), noteId, id));
    }
  });

  const inBulk = (sql: string, rows: readonly unknown[]) =>
    rows.length > 0 ? [statement(sql, noteId, JSON.stringify(rows))] : [];
  return [
    ...inBulk(REMOVE, [...unmatched.keys()]),
    ...changes,
    ...inBulk(MOVE, moved),
    ...inBulk(ADD, added),
  ];
}

const EDIT = `UPDATE items SET checked = ?, text = ? WHERE note = ${KEY_OF_ID} AND id = ?`;

const REMOVE = `DELETE FROM items WHERE note = ${KEY_OF_ID} AND id IN ${LIST}`;

const MOVE = `WITH moved AS MATERIALIZED (
    SELECT ${KEY_OF_ID} AS note, value ->> 0 AS id, value ->> 1 AS position FROM json_each(?)
  )
  UPDATE items SET position = moved.position FROM moved
  WHERE items.note = moved.note AND items.id = moved.id`;

const ADD = `INSERT INTO items (note, id, position, checked, text)
  SELECT ${KEY_OF_ID}, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`;
