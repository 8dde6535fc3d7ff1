import { newNote } from '../../src/model/content';
import { SORT_ORDERS } from '../../src/model/settings';
import { signatureOf } from '../../src/store/signature';
import { allPages, openTestStore } from '../../test/store';
import { isSifting } from '../../test/stress/searches';

/** More than one slice of the sieve. */
const COUNT = 4500;
const ALL = { shelf: 'notes', sort: 'created' };
/** These fall on both sides of the end of a slice, first of the walk and then of the sieve. */
const RARE = [4499, 4100, 4099, 4000, 3999, 0];

const notes = Array.from({ length: COUNT }, (_, n) => {
  const text = `note${n} ${RARE.includes(n) ? 'quokka' : ''} ${n % 40 ? '' : 'fortieth'} ${n % 2 ? 'odd' : 'even'}`;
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
  return rig.sql.log.filter(isSifting).length;
}

test('a search finds every note once, across slices and pages', async () => {
  expect(await find('quokka')).toEqual(RARE);
  const fortieths = notes.map((_, n) => n).filter(n => n % 40 === 0);
  expect(await find('fortieth')).toEqual(fortieths.reverse());
});

test('typing a word sifts the notebook once, and deleting it again reads nothing', async () => {
  const prefixes = ['q', 'qu', 'quo', 'quok', 'quokk', 'quokka'];
  const typeAll = async searches => {
    for (const search of searches) expect(await find(search)).toEqual(RARE);
  };
  expect(await slicesOf(() => typeAll(prefixes))).toBe(2);
  await slicesOf(() => typeAll(prefixes.reverse()));
  expect(rig.sql.log).toEqual([]);
});

test('a common word is never sifted, nor is a rare one again in another order', async () => {
  await find('quokka');
  const slices = await slicesOf(async () => {
    await store.listing.page({ ...ALL, search: 'note' });
    const byTitle = { ...ALL, sort: 'title', search: 'quokka' };
    expect(await allPages(store, byTitle)).toHaveLength(RARE.length);
  });
  expect(slices).toBe(0);
});

test('two common words that seldom meet are found', async () => {
  await type('even odd');
  expect(await find('even odd')).toEqual([7]);
});

test('words are found wherever they stand in the longest text', async () => {
  const words = Array.from({ length: 14_000 }, (_, n) => `w${n}x`);
  await type(words.join(' '));
  for (let at = 0; at < 300; at++)
    expect(await find(`${words[at]} ${words.at(-at)}`)).toEqual([7]);
});

test('signatures stay as they are stored', () => {
  expect(signatureOf('milk 20% молоко 会议 😀').join()).toMatchInlineSnapshot(
    `"134217728,0,0,268435456,17592186044416,288230376151711744,2,0,0,0,137472507904,1,0,0,0,0,32768,34359738368,0,0,0,524352,2251799813685248,0,524288,64,0,281474976710656,18014398509481984,0,8388608,0"`,
  );
});

test('locking leaves no signature of the body', async () => {
  await type('apricot');
  await store.notes.settle();
  await store.notes.setLocked('7', true);
  expect(
    await rig.inspect(
      `SELECT * FROM search JOIN notes ON note = k AND id = '7'`,
    ),
  ).toEqual([]);
  await store.notes.setLocked('7', false);
  expect(await find('apricot')).toEqual([7]);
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
  expect(slices).toBe(0);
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
  await store.notes.settle();
  expect(await find('banana ban')).toEqual([7]);
  expect(
    await allPages(store, { ...ALL, sort: 'title', search: 'banana' }),
  ).toHaveLength(1);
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
      const plan = await rig.inspect(`EXPLAIN QUERY PLAN ${sql}`, params);
      expect(
        plan.map(step => step.detail).filter(step => !/subquery/.test(step)),
      ).toEqual([
        expect.stringMatching(
          /^SEARCH notes USING INDEX .*pinned,\w+,rowid\)[<>]/,
        ),
      ]);
    }
  }
});
