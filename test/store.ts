import { openStore } from '../src/store/open';
import { fakeClock } from './fakes/clock';
import { fakeLifecycle } from './fakes/lifecycle';
import { fakeSealer } from './fakes/sealer';
import { fakeSql } from './fakes/sql';
import { bytesIn, makeFolder, removeFolder } from './folder';

/** The real store on real files, with no app around it. */
export async function openTestStore(folder = makeFolder()) {
  const parts = {
    sql: fakeSql(folder),
    clock: fakeClock(),
    sealer: fakeSealer(),
  };
  const store = await openStore(parts);
  return {
    ...parts,
    store,
    folder,
    lifecycle: fakeLifecycle(),
    bytes: () => bytesIn(folder),
    /** Runs SQL on a connection of its own. */
    async inspect(sql: string, params = []) {
      const database = await parts.sql.open('notes.db');
      return database.query(sql, params).finally(database.close);
    },
    async dispose() {
      await parts.sql.kill();
      removeFolder(folder);
    },
  };
}

export async function allPages(store, query) {
  const notes = [];
  let next = null;
  do {
    const page = await store.listing.page(query, next);
    notes.push(...page.notes);
    next = page.next;
  } while (next);
  return notes;
}
