import { setImmediate, setTimeout } from 'node:timers/promises';
import type {
  Database,
  Sql,
  SqlStatement,
  SqlValue,
} from '../../src/ports/sql';
import { createLibsql } from './libsql';

const PREFIX = '[NativeNitroSQLiteException][SqlExecutionError] ';
const FULL = 'database or disk is full';
const WRITES_OUTSIDE_A_BATCH = /^(VACUUM|PRAGMA wal_checkpoint)/;

export interface FakeSql extends Sql {
  /** Every statement that reached the database, oldest first. Empty it with `log.length = 0`. */
  readonly log: SqlStatement[];
  /** While true, every write fails as it does on a full disk. */
  full: boolean;
  /** Real milliseconds that every call takes. */
  delayMs: number;
  /** Stops the open files from growing, so that SQLite itself reports them full. A small write may still fit. */
  capSize(capped: boolean): Promise<void>;
  /** Fails the nth write from now, counting from 1, with SQLite's words for the fault. */
  failWrite(nth: number, message?: string): void;
  /** Holds every call, or those whose SQL matches, until the returned function is called. */
  hold(pattern?: RegExp): () => void;
  /** Drops every connection and never answers another call, as in a dead process. */
  kill(): Promise<void>;
}

/** The test driver, on real files in `folder`, with switches for faults. */
export function fakeSql(folder: string): FakeSql {
  const real = createLibsql(folder);
  const open = new Set<Database>();
  const holds = new Set<{ pattern: RegExp; released: Promise<void> }>();
  let failure = { writesLeft: 0, message: FULL };

  async function admit(statements: readonly SqlStatement[], writes: boolean) {
    for (const { pattern, released } of holds) {
      if (statements.some(({ sql }) => pattern.test(sql))) await released;
    }
    if (driver.delayMs > 0) await setTimeout(driver.delayMs);
    if (writes && driver.full) throw new Error(PREFIX + FULL);
    if (writes && --failure.writesLeft === 0) {
      throw new Error(PREFIX + failure.message);
    }
    for (const statement of statements) driver.log.push(statement);
  }

  const driver: FakeSql = {
    log: [],
    full: false,
    delayMs: 0,
    locate: path => real.locate(path),

    async open(path) {
      const database = await real.open(path);
      open.add(database);
      return {
        async query<Row>(sql: string, params?: readonly SqlValue[]) {
          await admit([{ sql, params }], WRITES_OUTSIDE_A_BATCH.test(sql));
          return database.query<Row>(sql, params);
        },
        async batch(statements) {
          await admit(statements, true);
          await database.batch(statements);
        },
        close() {
          open.delete(database);
          return database.close();
        },
      };
    },

    async capSize(capped) {
      // SQLite raises a limit below the file's size to that size.
      const pages = capped ? 1 : 2 ** 30;
      for (const database of open) {
        await database.query(`PRAGMA max_page_count = ${pages}`);
      }
    },

    failWrite(nth, message = FULL) {
      failure = { writesLeft: nth, message };
    },

    hold(pattern = /^/) {
      let release: () => void;
      const released = new Promise<void>(resolve => (release = resolve));
      const hold = { pattern, released };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        release();
      };
    },

    async kill() {
      driver.hold();
      // Calls that have already started finish first.
      await setTimeout(driver.delayMs);
      await setImmediate();
      const databases = [...open];
      open.clear();
      await Promise.all(databases.map(database => database.close()));
    },
  };
  return driver;
}
