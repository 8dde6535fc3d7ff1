import type { Database, SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlStatement } from '../../../src/ports/sql';
import { plainFiles } from './plainFiles';

export interface SqlCalls {
  /** Gives the number by which the other calls name the connection. */
  open(path: string): Promise<number>;
  query(connection: number, statement: SqlStatement): Promise<unknown[]>;
  batch(connection: number, statements: readonly SqlStatement[]): void;
  close(connection: number): void;
  closeAll(): void;
}

function run(
  database: Database,
  { sql, params = [] }: SqlStatement,
): unknown[] {
  const statement = database.prepare(sql);
  try {
    if (params.length > 0) statement.bind([...params]);
    const rows = [];
    while (statement.step()) {
      const row: Record<string, unknown> = statement.get({});
      // The phone's driver hands blobs back as ArrayBuffers.
      for (const [column, value] of Object.entries(row)) {
        if (value instanceof Uint8Array) row[column] = value.buffer;
      }
      rows.push(row);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}

export function createSqlCalls(pool: SAHPoolUtil): SqlCalls {
  const connections: Database[] = [];

  /** SQLite sees only its pool, so a file written from outside moves there first. */
  async function adopt(path: string): Promise<void> {
    const file = await plainFiles.get(path);
    if (!file) return;
    const bytes = await file.arrayBuffer();
    try {
      if (file.size > 0) await pool.importDb(`/${path}`, bytes);
    } catch (cause) {
      throw new Error('file is not a database', { cause });
    }
    await plainFiles.remove(path);
  }

  return {
    async open(path) {
      await adopt(path);
      const database = new pool.OpfsSAHPoolDb(`/${path}`);
      // In a private window, each page read or written is a call to another process.
      database.exec('PRAGMA page_size = 32768');
      return connections.push(database) - 1;
    },
    async query(connection, statement) {
      // The store's small pages suit a phone, and would undo the size chosen above.
      if (statement.sql.startsWith('PRAGMA page_size =')) return [];
      const [file] = statement.params ?? [];
      if (/^\s*ATTACH\b/i.test(statement.sql) && typeof file === 'string') {
        await adopt(file.slice(1));
      }
      return run(connections[connection]!, statement);
    },
    batch(connection, statements) {
      connections[connection]!.transaction(database => {
        for (const statement of statements) run(database, statement);
      });
    },
    close: connection => connections[connection]!.close(),
    closeAll: () => connections.forEach(database => database.close()),
  };
}
