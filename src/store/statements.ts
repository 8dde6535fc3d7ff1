import type { SqlStatement, SqlValue } from '../ports/sql';

export type Columns = Readonly<Record<string, SqlValue>>;

/** The key of the note whose id is bound here. */
export const KEY_OF_ID = '(SELECT k FROM notes WHERE id = ?)';

/** A list of any length, bound as one JSON array. */
export const LIST = '(SELECT value FROM json_each(?))';

export function statement(sql: string, ...params: SqlValue[]): SqlStatement {
  return { sql, params };
}

interface RowStatement extends Required<SqlStatement> {
  readonly into: string;
  readonly cells: string;
}

/** Far below SQLite's limit on parameters. */
const ROWS_TOGETHER = 200;

/** Writes one row, and may share a statement with others through `inBulk`. */
export function newRow(
  into: string,
  cells: string,
  ...params: SqlValue[]
): RowStatement {
  return { sql: `${into} VALUES (${cells})`, params, into, cells };
}

/** The driver prepares every statement anew, so rows go together: table by table, and then all else in its order. */
export function inBulk(
  statements: readonly (SqlStatement | RowStatement)[],
): SqlStatement[] {
  const tables = new Map<string, RowStatement[]>();
  const others: SqlStatement[] = [];
  for (const each of statements) {
    if (!('into' in each)) others.push(each);
    else if (tables.has(each.into)) tables.get(each.into)?.push(each);
    else tables.set(each.into, [each]);
  }
  const together: SqlStatement[] = [];
  for (const [into, all] of tables) {
    for (let at = 0; at < all.length; at += ROWS_TOGETHER) {
      const rows = all.slice(at, at + ROWS_TOGETHER);
      together.push({
        sql: `${into} VALUES (${rows.map(row => row.cells).join('),(')})`,
        params: rows.flatMap(row => row.params),
      });
    }
  }
  return [...together, ...others];
}

export function insertNote(columns: Columns): SqlStatement {
  const names = Object.keys(columns);
  return newRow(
    `INSERT INTO notes (${names.join()})`,
    names.map(slotOf).join(),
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
