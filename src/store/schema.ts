import { SIGNATURE_COLUMNS } from './signature';

/** Every table that hangs on a note goes with it. */
const NOTE = 'REFERENCES notes ON DELETE CASCADE';

/** When a reminder last rang, or a text above every date while it may ring again. A query must repeat it to use its index. */
export const REMINDER_END = `iif(reminder ->> 'state' = 'scheduled' OR reminder ->> 'repeat' IS NOT NULL,
  'never', max(reminder ->> 'at', ifnull(reminder ->> 'snoozedUntil', '')))`;

/** One list of statements for each version of the database. A released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE categories (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      color TEXT NOT NULL,
      created_at TEXT NOT NULL
    ) WITHOUT ROWID`,

    `CREATE TABLE notes (
      k INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      type TEXT NOT NULL,
      title TEXT NOT NULL,
      title_key TEXT NOT NULL,
      category_id TEXT REFERENCES categories ON DELETE SET NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      reminder TEXT,
      pinned INTEGER NOT NULL,
      archived INTEGER NOT NULL,
      trashed_at TEXT,
      locked INTEGER NOT NULL,
      clip_file TEXT,
      preview TEXT,
      stale INTEGER NOT NULL DEFAULT 0,
      unpinned INTEGER AS (NOT pinned),
      shelf INTEGER AS (iif(trashed_at IS NULL, archived, 2))
    )`,
    'CREATE INDEX by_modified ON notes (shelf, pinned, updated_at)',
    'CREATE INDEX by_created ON notes (shelf, pinned, created_at)',
    'CREATE INDEX by_title ON notes (shelf, unpinned, title_key)',
    'CREATE INDEX filed_by_modified ON notes (category_id, shelf, pinned, updated_at)',
    'CREATE INDEX filed_by_created ON notes (category_id, shelf, pinned, created_at)',
    'CREATE INDEX filed_by_title ON notes (category_id, shelf, unpinned, title_key)',
    `CREATE INDEX with_reminder ON notes (${REMINDER_END}) WHERE reminder IS NOT NULL`,
    'CREATE INDEX with_clip ON notes (clip_file) WHERE clip_file IS NOT NULL',
    'CREATE INDEX unsettled ON notes (k) WHERE stale',

    `CREATE TABLE texts (note INTEGER PRIMARY KEY ${NOTE}, text TEXT NOT NULL)`,
    `CREATE TABLE items (
      note INTEGER NOT NULL ${NOTE},
      id TEXT NOT NULL,
      position INTEGER NOT NULL,
      checked INTEGER NOT NULL,
      text TEXT NOT NULL,
      PRIMARY KEY (note, id)
    ) WITHOUT ROWID`,
    `CREATE TABLE recordings (
      note INTEGER PRIMARY KEY ${NOTE},
      duration_ms INTEGER NOT NULL,
      waveform TEXT NOT NULL
    )`,
    `CREATE TABLE sketches (
      note INTEGER PRIMARY KEY ${NOTE},
      width REAL NOT NULL,
      height REAL NOT NULL,
      thumbnail TEXT
    )`,
    `CREATE TABLE strokes (
      note INTEGER NOT NULL ${NOTE},
      position INTEGER NOT NULL,
      color TEXT NOT NULL,
      width INTEGER NOT NULL,
      erase INTEGER NOT NULL,
      points TEXT NOT NULL,
      PRIMARY KEY (note, position)
    )`,
    `CREATE TABLE sealed (note INTEGER PRIMARY KEY ${NOTE}, body BLOB NOT NULL)`,

    `CREATE TABLE search (
      note INTEGER NOT NULL ${NOTE},
      part INTEGER NOT NULL,
      words TEXT NOT NULL,
      PRIMARY KEY (note, part)
    )`,
    `CREATE TABLE signatures (
      note INTEGER NOT NULL ${NOTE},
      part INTEGER NOT NULL,
      ${SIGNATURE_COLUMNS.join()},
      PRIMARY KEY (note, part)
    ) WITHOUT ROWID`,
    `CREATE TABLE versions (
      note INTEGER PRIMARY KEY ${NOTE},
      kept_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      content TEXT NOT NULL
    )`,

    // A file that no note holds: a take on its way to `note_id`, or with NULL a discarded one.
    'CREATE TABLE loose_clips (file TEXT PRIMARY KEY, note_id TEXT) WITHOUT ROWID',
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
    'CREATE TABLE memos (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
  ],
];
