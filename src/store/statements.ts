import type { SqlStatement, SqlValue } from '../ports/sql';

export type Columns = Readonly<Record<string, SqlValue>>;

/** The key of the note whose id is bound here. */
export const KEY_OF_ID = '(SELECT k FROM notes WHERE id = ?)';

/** A list of any length, bound as one JSON array. */
export const LIST = '(SELECT value FROM json_each(?))';

export function statement(sql: string, ...params: SqlValue[]): SqlStatement {
  return { sql, params };
}

export function insertNote(columns: Columns): SqlStatement {
  const names = Object.keys(columns);
  return statement(
    `INSERT INTO notes (${names.join()}) VALUES (${names.map(slotOf).join()})`,
    ...Object.values(columns),
  );
}

export function updateNotes(
  columns: Columns,
  where: string,
  param: SqlValue,
): SqlStatement {
  const changes = Object.keys(columns).map(name => `${name} = ${slotOf(name)}`);
  return statement(
    `UPDATE notes SET ${changes.join()} WHERE ${where}`,
    ...Object.values(columns),
    param,
  );
}

/** A category can be deleted while a draft still names it. The note then becomes uncategorised. */
function slotOf(column: string): string {
  return column === 'category_id'
    ? '(SELECT id FROM categories WHERE id = ?)'
    : '?';
}
