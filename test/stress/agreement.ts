import { Random } from '../../dev/notebook/random';
import { SORT_ORDERS } from '../../src/model/settings';
import { allPages, openTestStore } from '../store';
import { nextSearch } from './content';
import { assertSame, categoriesOf, Model, SHELVES, snapshotOf } from './model';
import { nextWrite, someCategory, someNote } from './writes';

/** Several pages' worth. */
const NOTES = 200;

/** Random writes, reads and typed searches give what the model gives. */
export async function checkAgreement(seed: number, operations: number) {
  const rig = await openTestStore();
  const { store, sql } = rig;
  const model = new Model();
  const random = new Random(seed);
  const done = { writes: 0, listings: 0, pagedListings: 0 };

  while (done.writes + done.listings < operations) {
    await nextWrite(model, random, NOTES).run(rig);
    done.writes++;
    sql.log.length = 0;

    const { idOf, asModelled } = await categoriesOf(store);
    const note = someNote(model, random);
    if (note) assertSame(asModelled(await store.notes.get(note.id)), note);
    if (done.writes % 250 === 0)
      assertSame(await snapshotOf(store), model.snapshot());
    if (!random.chance(0.05)) continue;

    const query = {
      shelf: random.chance(0.7) ? 'notes' : random.pick(SHELVES),
      sort: random.pick(SORT_ORDERS),
      categoryId: random.chance(0.3) ? someCategory(model, random) : undefined,
      search: '',
    };
    for (let keystrokes = 0; keystrokes < 12; keystrokes++) {
      const expected = model.list(query);
      const asked = { ...query, categoryId: idOf(query.categoryId) };
      assertSame((await allPages(store, asked)).map(asModelled), expected);
      assertSame(
        await store.listing.ids(asked),
        expected.map(({ id }) => id),
      );
      done.listings++;
      if (expected.length > 50) done.pagedListings++;
      query.search = nextSearch(random, query.search);
    }
  }
  assertSame(await snapshotOf(store), model.snapshot());
  await assertSound(rig);
  await rig.dispose();
  return done;
}

/** SQLite's own checks pass, and every checklist and sketch is numbered 0..n-1. */
export async function assertSound({ inspect }) {
  assertSame(await inspect('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ]);
  assertSame(await inspect('PRAGMA foreign_key_check'), []);
  for (const table of ['items', 'strokes']) {
    const misnumbered = await inspect(
      `SELECT note FROM ${table} GROUP BY note
       HAVING min(position) <> 0 OR max(position) <> count(*) - 1 OR count(DISTINCT position) <> count(*)`,
    );
    assertSame(misnumbered, []);
  }
}
