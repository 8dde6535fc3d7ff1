import type { Database, Sql } from '../ports/sql';
import { Connection } from './Connection';
import { DatabaseDamaged, DatabaseTooNew, writeFailure } from './errors';
import { MIGRATIONS } from './schema';

/** In this order, because on the phone choosing WAL lowers `synchronous`. */
export const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

/** A small edit rewrites about five pages. Only an empty file takes a new size. */
const SMALL_PAGES = 'PRAGMA page_size = 2048';

/** Opens a database and brings it up to date. One that is damaged or too new is never written to. */
export async function connect(
  sql: Sql,
  path: string,
  pragmas = PRAGMAS,
): Promise<Connection> {
  let database: Database | undefined;
  try {
    database = await sql.open(path);
    const version = await versionOf(database);
    if (version === 0) await database.query(SMALL_PAGES);
    for (const pragma of pragmas) await database.query(pragma);
    if (version < MIGRATIONS.length) await migrate(database, version);
    return new Connection(database);
  } catch (error) {
    await Promise.allSettled([database?.close()]);
    throw writeFailure(error);
  }
}

async function versionOf(database: Database): Promise<number> {
  const [row] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new DatabaseTooNew(`The database has version ${version}`);
  }
  if (version > 0) return version;
  const tables = await database.query('SELECT 1 FROM sqlite_schema LIMIT 1');
  if (tables.length > 0) {
    throw new DatabaseDamaged('The database has tables but no version');
  }
  return 0;
}

function migrate(database: Database, from: number): Promise<void> {
  const statements = [
    ...MIGRATIONS.slice(from).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  return database.batch(statements.map(sql => ({ sql })));
}
