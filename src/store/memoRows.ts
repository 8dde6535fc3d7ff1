import type { SqlStatement } from '../ports/sql';
import type { Reader } from './Connection';
import { fromJson } from './rows';
import { statement } from './statements';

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
