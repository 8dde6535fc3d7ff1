import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Libsql from 'libsql';
import type { Database, Sql, SqlValue } from '../../src/ports/sql';

/**
 * Real SQLite files that behave like the phone's driver: every call prepares
 * its statement again and takes a turn of the event loop. Whatever the phone's
 * driver would silently get wrong is refused.
 */
export function createLibsql(folder: string): Sql {
  const locate = (path: string) => join(folder, path);
  return { locate, open: path => Promise.resolve(locate(path)).then(connect) };
}

function connect(file: string): Database {
  const database = new Libsql(file);

  async function nextTurn() {
    await setImmediate();
    if (!database.open) throw new Error('The database is not open');
  }

  function execute(sql: string, params: readonly SqlValue[] = []) {
    if (/;\s*\S/.test(sql) && !sql.startsWith('CREATE TRIGGER')) {
      throw new Error(
        `The phone would run only the first statement of: ${sql}`,
      );
    }
    if (sql.split('?').length - 1 !== params.length) {
      throw new Error(`The phone would not check the parameters of: ${sql}`);
    }
    return database.prepare(sql).all(params.map(toLibsql));
  }

  return {
    async query<Row>(sql: string, params?: readonly SqlValue[]) {
      await nextTurn();
      return execute(sql, params) as Row[];
    },
    async batch(statements) {
      await nextTurn();
      if (statements.length === 0) throw new Error('The batch is empty');
      database.exec('BEGIN EXCLUSIVE');
      try {
        for (const { sql, params } of statements) execute(sql, params);
        database.exec('COMMIT');
      } catch (error) {
        if (database.inTransaction) database.exec('ROLLBACK');
        throw error;
      }
    },
    close() {
      if (database.open) database.close();
      return Promise.resolve();
    },
  };
}

/** Libsql binds every number as a real, and a boolean aborts the process. */
function toLibsql(value: SqlValue | undefined) {
  if (value === undefined || ArrayBuffer.isView(value)) {
    throw new Error('The phone cannot bind undefined or a typed array');
  }
  if (value === null) return null;
  switch (typeof value) {
    case 'boolean':
      return BigInt(value);
    case 'number':
      return Number.isInteger(value) ? BigInt(value) : value;
    case 'string':
      if (value.includes('\0')) {
        throw new Error('The phone would read this text only up to its NUL');
      }
      return value;
    default:
      return Buffer.from(value);
  }
}
