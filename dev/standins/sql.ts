import type { Sql, SqlValue } from '../../src/ports/sql';
import { callDisk, requireRoom } from './disk/client';

const FULL = 'database or disk is full';
const WRITES = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|VACUUM)\b/i;

export const browserSql: Sql = {
  async open(path) {
    const connection = await callDisk('open', path);
    return {
      async query<Row>(text: string, params?: readonly SqlValue[]) {
        if (WRITES.test(text)) requireRoom(FULL);
        return (await callDisk('query', connection, {
          sql: text,
          params,
        })) as Row[];
      },
      async batch(statements) {
        requireRoom(FULL);
        await callDisk('batch', connection, statements);
      },
      close: () => callDisk('close', connection),
    };
  },
  locate: path => `/${path}`,
};
