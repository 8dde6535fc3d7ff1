import type { Connection } from './Connection';
import { commitErasure } from './erase';
import { readMemo, writeMemo } from './memoRows';
import type { Memo } from './NoteStore';

export function createMemo<T>(connection: Connection, key: string): Memo<T> {
  return {
    get: () => readMemo<T>(connection, key),
    set: value => connection.commit([writeMemo(key, value)], ['memos']),
    overwrite: value =>
      connection.turn(turn =>
        commitErasure(turn, [writeMemo(key, value)], ['memos']),
      ),
  };
}
