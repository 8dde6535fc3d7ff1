import { newNote } from '../../src/model/content';
import { HOUR_MS } from '../../src/model/time';
import { startScrubbing } from '../../src/upkeep/scrubbing';
import { openTestStore } from '../../test/store';

let rig;
let busy;
let stop;
let note;
beforeEach(async () => {
  rig = await openTestStore();
  busy = false;
  note = newNote({ title: '', body: { type: 'text', text: 'secret' } }, 0);
  await rig.store.notes.add([note]);
  stop = startScrubbing({ ...rig, busy: () => busy });
});
afterEach(() => rig.dispose());

/** Moves the clock, and waits for the store's queue without counting as activity. */
async function pass(ms) {
  rig.clock.advance(ms);
  for (let turn = 0; turn < 30; turn++) await rig.inspect('SELECT 1');
}

const scrubs = () => rig.sql.log.filter(({ sql }) => sql === 'VACUUM').length;

test('nothing is rewritten while no scrub is owed', async () => {
  await pass(3 * HOUR_MS);
  expect(scrubs()).toBe(0);
});

test('a deletion is scrubbed once, after five idle seconds', async () => {
  await rig.store.notes.remove([note.id]);
  await pass(4999);
  expect(scrubs()).toBe(0);
  await pass(1);
  expect(scrubs()).toBe(1);
  await pass(3 * HOUR_MS);
  expect(scrubs()).toBe(1);
});

test('leaving the app scrubs at once, unless an editor is open', async () => {
  await rig.store.notes.remove([note.id]);
  busy = true;
  rig.lifecycle.go('background');
  await pass(0);
  expect(scrubs()).toBe(0);
  busy = false;
  rig.lifecycle.go('background');
  await pass(0);
  expect(scrubs()).toBe(1);
});

test('it waits while an editor is open, and while someone searches', async () => {
  await rig.store.notes.remove([note.id]);
  busy = true;
  await pass(60_000);
  busy = false;
  for (const search of ['m', 'mi', 'mil', 'milk']) {
    await rig.store.listing.page({ shelf: 'notes', sort: 'title', search });
    await pass(3000);
  }
  expect(scrubs()).toBe(0);
  await pass(10_000);
  expect(scrubs()).toBe(1);
});

test('an editor that opens at the last moment puts it off', async () => {
  await rig.store.notes.remove([note.id]);
  rig.clock.advance(5000);
  busy = true;
  await pass(0);
  expect(scrubs()).toBe(0);
  busy = false;
  await pass(5000);
  expect(scrubs()).toBe(1);
});

test('on a full disk the scrub stays owed and is tried again', async () => {
  await rig.store.notes.remove([note.id]);
  rig.sql.full = true;
  await pass(5000);
  expect(await rig.store.upkeep.scrubOwed()).toBe(true);
  rig.sql.full = false;
  await pass(HOUR_MS + 5000);
  expect(await rig.store.upkeep.scrubOwed()).toBe(false);
});

test('old trash expires and leaves the files while the app stays open', async () => {
  await rig.store.notes.file([note.id], {
    trashedAt: new Date(rig.clock.now()).toISOString(),
  });
  await pass(10_000);
  rig.clock.set(rig.clock.now() + 30 * 24 * HOUR_MS);
  await pass(HOUR_MS + 5000);
  expect(scrubs()).toBe(1);
  expect(rig.bytes().includes('secret')).toBe(false);
});

test('once stopped it does nothing', async () => {
  await rig.store.notes.remove([note.id]);
  stop();
  await pass(3 * HOUR_MS);
  expect(scrubs()).toBe(0);
});
