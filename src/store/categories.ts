import { type Category, checkCategoryName } from '../model/category';
import { sortKeyOf } from '../model/fold';
import { newId } from '../model/id';
import { isoOf } from '../model/time';
import type { Clock } from '../ports/clock';
import type { Connection, Reader } from './Connection';
import { commitErasure } from './erase';
import type { Categories } from './NoteStore';
import { statement } from './statements';

export function createCategories(
  connection: Connection,
  clock: Clock,
): Categories {
  return {
    all: () => readCategories(connection),

    async counts() {
      const rows = await connection.query<{ id: string; notes: number }>(
        `SELECT id, (SELECT count(*) FROM notes WHERE category_id = categories.id AND shelf = 0) AS notes
         FROM categories`,
      );
      return new Map(rows.map(row => [row.id, row.notes]));
    },

    add: ({ name: typed, color }) =>
      connection.turn(async turn => {
        const id = newId();
        const name = await freeName(turn, typed, id);
        const now = isoOf(clock.now());
        await turn.commit(
          [statement(INSERT, id, name, color, now)],
          ['categories'],
        );
        return { id, name, color, createdAt: now };
      }),

    update: (id, { name: typed, color }) =>
      connection.turn(async turn => {
        const name = await freeName(turn, typed, id);
        await turn.commit([statement(UPDATE, name, color, id)], ['categories']);
      }),

    remove: id =>
      connection.turn(turn =>
        commitErasure(
          turn,
          [statement(DELETE, id)],
          ['categories', 'notes', 'reminders'],
        ),
      ),
  };
}

async function readCategories(reader: Reader): Promise<Category[]> {
  const rows = await reader.query<Category>(
    'SELECT id, name, color, created_at AS createdAt FROM categories ORDER BY name',
  );
  return rows
    .map(row => ({ row, key: sortKeyOf(row.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ row }) => row);
}

async function freeName(reader: Reader, typed: string, id: string) {
  const others = await reader.query<{ name: string }>(
    'SELECT name FROM categories WHERE id <> ?',
    [id],
  );
  return checkCategoryName(
    typed,
    others.map(other => other.name),
  );
}

const INSERT =
  'INSERT INTO categories (id, name, color, created_at) VALUES (?, ?, ?, ?)';

const UPDATE = 'UPDATE categories SET name = ?, color = ? WHERE id = ?';

const DELETE = 'DELETE FROM categories WHERE id = ?';
