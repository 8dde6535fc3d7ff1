import { utf8toString } from '@exodus/bytes/utf8.js';
import { ByteReader, DataDamaged, type ByteSink } from '../../model/bytes';
import type { Database } from '../../ports/sql';
import type { Entry } from '../entry';
import type { Candidate, Format } from '../format';
import { MEGABYTE } from '../limits';
import type { Reading } from '../Reading';
import { checkNoteCount, checkTextSize, Refused } from '../remarks';
import { NOTALLY, NOTALLY_COLUMNS, notallyNote } from './notally';

const PAGE = { rows: 200, bytes: 8 * MEGABYTE };
/** Two bytes of the header say whether the file expects a write-ahead log beside it. */
const JOURNAL_MODE = { start: 18, end: 20, noLog: 1 };

export const notallyDatabase: Format = {
  app: NOTALLY,
  clutter: /NotallyDatabase-(shm|wal)$/i,
  encrypted: 'encryptedNotally',
  recognises: ({ entry, start }) =>
    start.startsWith('SQLite format 3\0') ||
    /(^|\/)NotallyDatabase$/i.test(entry.name),
  async read(file, reading) {
    const { spool, sql } = reading.workshop;
    const { entry } = file;
    const copy = await spool.write(entry.name, sink => unlogged(entry, sink));
    const database = await sql.open(copy.path).catch(asDamage);
    try {
      await readRows(
        (statement, params) =>
          database.query<never>(statement, params).catch(asDamage),
        file,
        reading,
      );
    } finally {
      await database.close();
    }
  },
};

async function unlogged(entry: Entry, sink: ByteSink): Promise<void> {
  const { start, end, noLog } = JOURNAL_MODE;
  const reader = new ByteReader(entry.open());
  const header = Uint8Array.from(await reader.exactly(end));
  await sink.write(header.fill(noLog, start, end));
  while (!(await reader.atEnd())) await sink.write(await reader.some(Infinity));
  await sink.end();
}

async function readRows(
  query: Database['query'],
  { entry, bundle }: Candidate,
  reading: Reading,
): Promise<void> {
  const columns = await storedColumns(query);
  // Read as text, a value would end at its first NUL, and damage would go unseen.
  const asBytes = (name: string) => `CAST(nullif(${name}, '') AS BLOB)`;
  const fields = columns.map(name => `${asBytes(name)} AS ${name}`).join();
  const size = columns
    .map(name => `ifnull(length(${asBytes(name)}), 0)`)
    .join(' + ');
  const [{ count, largest } = { count: 0, largest: 0 }] = await query<{
    count: number;
    largest: number;
  }>(`SELECT count(*) AS count, max(${size}) AS largest FROM BaseNote`);
  checkNoteCount(count);
  checkTextSize(largest);

  const limit = Math.min(Math.ceil(PAGE.bytes / largest), PAGE.rows);
  let last = Number.MIN_SAFE_INTEGER;
  for (let done = 0; done < count; done += limit) {
    const rows = await query<{ position: number }>(
      `SELECT rowid AS position, ${fields} FROM BaseNote
       WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [last, limit],
    );
    last = rows.at(-1)?.position ?? last;
    await reading.workshop.pace.part(rows.length / count, () =>
      reading.addEach(entry.name, rows, ({ position, ...row }) =>
        notallyNote(decoded(row), bundle),
      ),
    );
  }
}

/** A view, a virtual table or a computed column would run SQL from the file, so none is read. */
async function storedColumns(query: Database['query']): Promise<string[]> {
  await query('PRAGMA trusted_schema = OFF');
  await query('PRAGMA cell_size_check = ON');
  await query('PRAGMA query_only = ON');
  const [table] = await query<{ type: string }>('PRAGMA table_list(BaseNote)');
  if (table?.type !== 'table') throw new Refused({ key: 'unknown' });
  const found = await query<{ name: string | null; hidden: number }>(
    `SELECT value AS name, hidden FROM pragma_table_xinfo('BaseNote')
     LEFT JOIN json_each(?) ON value = name`,
    [JSON.stringify(NOTALLY_COLUMNS)],
  );
  const columns = found.flatMap(({ name }) => name ?? []);
  if (found.some(({ hidden }) => hidden) || !columns.includes('body')) {
    throw new Refused({ key: 'unknown' });
  }
  return columns;
}

function decoded(row: Record<string, ArrayBuffer | null>): unknown {
  try {
    return Object.fromEntries(
      Object.entries(row).map(([column, bytes]) => [
        column,
        bytes && utf8toString(new Uint8Array(bytes)),
      ]),
    );
  } catch (error) {
    return asDamage(error);
  }
}

function asDamage(cause: unknown): never {
  throw new DataDamaged('The database cannot be read', { cause });
}
