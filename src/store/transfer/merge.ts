import { categoryKeyOf } from '../../model/category';
import { DEFAULT_SETTINGS, type Settings } from '../../model/settings';
import type { SqlStatement } from '../../ports/sql';
import type { Bodies } from '../bodies/Bodies';
import type { Turn } from '../Connection';
import { commitErasure } from '../erase';
import { lockChanges } from '../locking';
import type { Topic } from '../NoteStore';
import { LIST, statement, updateNotes } from '../statements';
import type { MergePlan } from './Transfer';

const TOPICS: Topic[] = [
  'notes',
  'categories',
  'settings',
  'reminders',
  'clips',
];

export async function mergeFrom(
  turn: Turn,
  bodies: Bodies,
  file: string,
  { settings, revived, locked }: MergePlan,
): Promise<void> {
  await turn.run('ATTACH ? AS staged', [file]);
  try {
    const statements = [
      ...(await copies(turn)),
      updateNotes(
        { trashed_at: null },
        `id IN ${LIST}`,
        JSON.stringify(revived),
      ),
      ...settingChanges(settings),
      statement(SHOW_TRASH),
      statement(HOLD_CLIPS),
    ];
    for (const [id, clip] of locked) {
      const changes = await lockChanges(turn, bodies, id, true, clip);
      statements.push(...changes.statements);
    }
    if (locked.size > 0) await commitErasure(turn, statements, TOPICS);
    else await turn.commit(statements, TOPICS);
  } finally {
    // A failure here must not make a committed merge look lost.
    await Promise.allSettled([turn.run('DETACH staged')]);
  }
}

/** Copies the categories, the notes and every table that hangs on them, with the keys moved past those in use. */
async function copies(turn: Turn): Promise<SqlStatement[]> {
  const targets = await categoryTargets(turn);
  const [last] = await turn.query<{ k: number | null }>(
    'SELECT max(k) AS k FROM main.notes',
  );
  const shift = last?.k ?? 0;
  const columns = await turn.query<{ owner: string; name: string }>(COLUMNS);
  const others = (table: string, ...keys: string[]) =>
    columns
      .filter(({ owner, name }) => owner === table && !keys.includes(name))
      .map(({ name }) => name)
      .join();

  const heads = others('notes', 'k', 'category_id');
  return [
    statement(COPY_CATEGORIES, JSON.stringify(targets.map(([, id]) => id))),
    statement(
      `WITH targets (source, target) AS MATERIALIZED (SELECT value ->> 0, value ->> 1 FROM json_each(?))
       INSERT INTO main.notes (k, category_id, ${heads})
       SELECT k + ?, target, ${heads} FROM staged.notes LEFT JOIN targets ON source = category_id`,
      JSON.stringify(targets),
      shift,
    ),
    ...columns
      .filter(({ name }) => name === 'note')
      .map(({ owner }) =>
        statement(
          `INSERT INTO main.${owner} (note, ${others(owner, 'note')})
           SELECT note + ?, ${others(owner, 'note')} FROM staged.${owner}`,
          shift,
        ),
      ),
  ];
}

/** Pairs each staged category with the one that its notes will have. */
async function categoryTargets(turn: Turn): Promise<[string, string][]> {
  const read = (schema: string) =>
    turn.query<{ id: string; name: string }>(
      `SELECT id, name FROM ${schema}.categories`,
    );
  const stored = await read('main');
  const ids = new Set(stored.map(({ id }) => id));
  const named = new Map(
    stored.map(({ id, name }) => [categoryKeyOf(name), id]),
  );
  return (await read('staged')).map(({ id, name }) => {
    if (ids.has(id)) return [id, id];
    const target = named.get(categoryKeyOf(name)) ?? id;
    named.set(categoryKeyOf(name), target);
    return [id, target];
  });
}

function settingChanges(settings: Partial<Settings>): SqlStatement[] {
  return Object.entries(settings)
    .filter(([key, value]) => value !== DEFAULT_SETTINGS[key as keyof Settings])
    .map(([key, value]) =>
      statement(OFFER_SETTING, key, JSON.stringify(value)),
    );
}

/** Read from the schema, so that a new column or table needs no change here. Generated columns are not listed. */
const COLUMNS = `SELECT owner.name AS owner, field.name AS name
  FROM main.sqlite_schema AS owner, pragma_table_info(owner.name) AS field
  WHERE owner.type = 'table'`;

const COPY_CATEGORIES = `INSERT OR IGNORE INTO main.categories
  SELECT * FROM staged.categories WHERE id IN ${LIST}`;

const OFFER_SETTING = 'INSERT OR IGNORE INTO main.settings VALUES (?, ?)';

const SHOW_TRASH = `REPLACE INTO main.settings
  SELECT 'keepDeleted', 'true' FROM staged.notes WHERE shelf = 2 LIMIT 1`;

const HOLD_CLIPS = `DELETE FROM main.loose_clips
  WHERE file IN (SELECT clip_file FROM staged.notes WHERE clip_file IS NOT NULL)`;
