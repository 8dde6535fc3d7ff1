import { newNote } from '../../src/model/content';
import { SORT_ORDERS } from '../../src/model/settings';
import { allPages, openTestStore } from '../../test/store';

/** More than two slices of a search. */
const COUNT = 4500;
const ALL = { shelf: 'notes', sort: 'created' };
/** Newest first, these fall on both sides of each slice's end. */
const RARE = [4499, 2500, 2499, 500, 499, 0];

const notes = Array.from({ length: COUNT }, (_, n) => {
  const text = `note${n} ${RARE.includes(n) ? 'quokka' : ''} ${n % 40 ? '' : 'fortieth'}`;
  return newNote({ id: `${n}`, title: '', body: { type: 'text', text } }, n);
});

let rig;
let store;
beforeAll(async () => {
  rig = await openTestStore();
  store = rig.store;
  await store.notes.add(notes);
});
afterAll(() => rig.dispose());
beforeEach(() => type('reset'));

function type(text) {
  const before = notes[7];
  return store.notes.save({
    id: before.id,
    before,
    after: { title: '', body: { type: 'text', text } },
  });
}

async function find(search) {
  return (await allPages(store, { ...ALL, search })).map(note =>
    Number(note.id),
  );
}

async function slicesOf(task) {
  rig.sql.log.length = 0;
  await task();
  return rig.sql.log.filter(({ sql }) => sql.includes('JOIN search')).length;
}

test('a search finds every note once, across slices and pages', async () => {
  expect(await find('quokka')).toEqual(RARE);
  const fortieths = notes.map((_, n) => n).filter(n => n % 40 === 0);
  expect(await find('fortieth')).toEqual(fortieths.reverse());
});

test('typing a word costs one pass, and deleting it again costs none', async () => {
  const prefixes = ['q', 'qu', 'quo', 'quok', 'quokk', 'quokka'];
  const typeAll = async searches => {
    for (const search of searches) expect(await find(search)).toEqual(RARE);
  };
  expect(await slicesOf(() => typeAll(prefixes))).toBe(3);
  expect(await slicesOf(() => typeAll(prefixes.reverse()))).toBe(0);
});

test('a rare word lets a save and a newer search go first', async () => {
  const finished = [];
  await Promise.all([
    find('absent').then(() => finished.push('rare word')),
    type('milk').then(() => finished.push('save')),
    store.listing
      .page({ ...ALL, search: 'note' })
      .then(() => finished.push('newer')),
  ]);
  expect(finished).toEqual(['save', 'newer', 'rare word']);
});

test('a save in the middle of a search is seen by the next keystroke', async () => {
  const searching = find('zebr');
  await store.settings.get();
  await store.settings.get();
  await store.notes.save({
    id: '4498',
    before: notes[4498],
    after: { ...notes[4498], title: 'zebra' },
  });
  await searching;
  expect(await find('zebra')).toEqual([4498]);
});

test('an abandoned search stops', async () => {
  const abandon = new AbortController();
  const slices = await slicesOf(async () => {
    const page = store.listing.page(
      { ...ALL, search: 'absent' },
      null,
      abandon.signal,
    );
    await store.settings.get();
    abandon.abort();
    await expect(page).rejects.toThrow('given up');
  });
  expect(slices).toBeLessThanOrEqual(1);
});

test('a search sees the last save on a full disk too', async () => {
  await type('apricot');
  await store.notes.settle();
  await type('banana');
  rig.sql.full = true;
  const found = [
    await find('apricot'),
    await find('banana'),
    await find('quokka'),
  ];
  rig.sql.full = false;
  expect(found).toEqual([[], [7], RARE]);
});

test('punctuation is never a wildcard', async () => {
  await type('100% a_b c*d what? [x]');
  for (const search of ['%', '_', '*', '?', '[', '[x]', 'c*d'])
    expect(await find(search)).toEqual([7]);
  for (const search of ['n*e', 'n?te', '[a-z]', "' OR 1 --"])
    expect(await find(search)).toEqual([]);
});

test('a whole pasted page works as a search', async () => {
  const page = `${notes
    .slice(0, 1500)
    .map(({ id }) => `w${id}`)
    .join(' ')} ${'x'.repeat(60_000)}`;
  await type(page);
  expect(await find(page)).toEqual([7]);
  expect(await find(`${page} z`)).toEqual([]);
});

test('an excerpt shows the line of the hit', async () => {
  await type('Shopping\nOat milk');
  expect(await store.listing.excerpt('7', 'MILK')).toBe('Oat milk');
  expect(await store.listing.excerpt('gone', 'milk')).toBeNull();
});

test('every later page is one seek in an index, and reads no body', async () => {
  for (const sort of SORT_ORDERS) {
    for (const categoryId of [undefined, null]) {
      const query = { ...ALL, sort, categoryId };
      await store.listing.page(query, (await store.listing.page(query)).next);
      const { sql, params } = rig.sql.log.at(-1);
      expect(
        await rig.inspect(`EXPLAIN QUERY PLAN ${sql}`, params),
      ).toMatchObject([
        {
          detail: expect.stringMatching(
            /^SEARCH notes USING INDEX .*pinned,\w+,rowid\)[<>]/,
          ),
        },
      ]);
    }
  }
});
