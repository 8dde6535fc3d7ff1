import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { Mutex } from 'async-mutex';
import { createFileCalls, type FileCalls } from './fileCalls';
import { plainFiles } from './plainFiles';
import { createSqlCalls, type SqlCalls } from './sqlCalls';

export type DiskCalls = FileCalls & SqlCalls & { erase(): Promise<void> };
export type DiskReply = { id: number } & (
  { value: unknown } | { error: string }
);

interface DiskRequest {
  id: number;
  name: keyof DiskCalls;
  args: unknown[];
}

// The pool cannot grow during a statement, which may create a database and its journals.
const SPARE_FILES = 4;
const OPEN_ATTEMPTS = 50;

/** After a reload, the last page's worker holds the files for a moment longer. */
async function openPool(): Promise<SAHPoolUtil> {
  const sqlite = await loadSqlite();
  const options = {
    initialCapacity: 2 * SPARE_FILES,
    forceReinitIfPreviouslyFailed: true,
    preserveOnInitFailure: true,
    verbosity: 0,
  };
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (attempt === OPEN_ATTEMPTS) throw error;
      await new Promise<void>(resolve => setTimeout(resolve, 100));
    }
  }
}

const disk = openPool().then(pool => {
  const sqlCalls = createSqlCalls(pool);
  const calls: DiskCalls = {
    ...createFileCalls(pool),
    ...sqlCalls,
    async erase() {
      sqlCalls.closeAll();
      await pool.wipeFiles();
      await plainFiles.removeAll();
    },
  };
  return { pool, calls };
});

async function answer({ id, name, args }: DiskRequest): Promise<DiskReply> {
  try {
    const { pool, calls } = await disk;
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    return { id, value: await Reflect.apply(calls[name], calls, args) };
  } catch (error) {
    return {
      id,
      error: error instanceof Error ? error.message : String(error),
    };
  }
}

const turns = new Mutex();

addEventListener('message', ({ data }: MessageEvent<DiskRequest>) => {
  void turns.runExclusive(async () => postMessage(await answer(data)));
});
