import type { SqlStatement } from '../ports/sql';
import type { Connection, Reader } from './Connection';
import type { Memo } from './NoteStore';
import { fromJson } from './rows';
import { statement } from './statements';

export function createMemo<T>(connection: Connection, key: string): Memo<T> {
  return {
    get: () => readMemo<T>(connection, key),
    set: value => connection.commit([writeMemo(key, value)], ['memos']),
  };
}

export async function readMemo<T>(
  reader: Reader,
  key: string,
): Promise<T | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM memos WHERE key = ?',
    [key],
  );
  return fromJson<T>(row?.value);
}

export function writeMemo(key: string, value: unknown): SqlStatement {
  return value === null
    ? statement('DELETE FROM memos WHERE key = ?', key)
    : statement('REPLACE INTO memos VALUES (?, ?)', key, JSON.stringify(value));
}
