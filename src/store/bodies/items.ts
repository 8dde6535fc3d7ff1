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

/** Neighbours that move together, by their old positions. */
interface Run {
  readonly first: number;
  last: number;
  readonly shift: number;
}

/** Writes only the items that differ, and leaves the positions at 0..n-1. */
export function itemChanges(
  noteId: string,
  before: Items,
  after: Items,
): SqlStatement[] {
  const unmatched = new Map<string, { old: ChecklistItem; from: number }>();
  before.forEach((old, from) => {
    if (old !== after[from]) unmatched.set(old.id, { old, from });
  });

  const edits: SqlStatement[] = [];
  const added: [string, number, boolean, string][] = [];
  const runs: Run[] = [];
  after.forEach((item, position) => {
    if (item === before[position]) return;
    const { id, checked, text } = item;
    const match = unmatched.get(id);
    unmatched.delete(id);
    if (!match) {
      added.push([id, position, checked, cleanText(text)]);
      return;
    }
    if (match.from !== position) addMove(runs, match.from, position);
    if (match.old.checked !== checked || match.old.text !== text) {
      edits.push(statement(EDIT, checked, cleanText(text), noteId, id));
    }
  });

  const inBulk = (sql: string, rows: readonly unknown[]) =>
    rows.length > 0 ? [statement(sql, noteId, JSON.stringify(rows))] : [];
  return [
    ...inBulk(REMOVE, [...unmatched.keys()]),
    ...edits,
    ...(runs.length > 0 ? [renumber(noteId, runs)] : []),
    ...inBulk(ADD, added),
  ];
}

function addMove(runs: Run[], from: number, to: number): void {
  const run = runs.at(-1);
  if (run?.shift === to - from && run.last === from - 1) run.last = from;
  else runs.push({ first: from, last: from, shift: to - from });
}

function renumber(noteId: string, runs: readonly Run[]): SqlStatement {
  const shift = `CASE ${'WHEN position BETWEEN ? AND ? THEN ? '.repeat(runs.length)} ELSE 0 END`;
  return statement(
    `UPDATE items SET position = position + ${shift}
     WHERE note = ${KEY_OF_ID} AND position BETWEEN ? AND ?`,
    ...runs.flatMap(run => [run.first, run.last, run.shift]),
    noteId,
    Math.min(...runs.map(run => run.first)),
    Math.max(...runs.map(run => run.last)),
  );
}

const EDIT = `UPDATE items SET checked = ?, text = ? WHERE note = ${KEY_OF_ID} AND id = ?`;

const REMOVE = `DELETE FROM items WHERE note = ${KEY_OF_ID} AND id IN ${LIST}`;

const ADD = `INSERT INTO items (note, id, position, checked, text)
  SELECT ${KEY_OF_ID}, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`;
