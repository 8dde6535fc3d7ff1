import { statSync } from 'node:fs';
import { join } from 'node:path';
import { emptyBody, newNote } from '../../src/model/content';
import { NOTE_TYPES } from '../../src/model/note';
import { DAY_MS } from '../../src/model/time';
import { LockClosed, SealBroken } from '../../src/ports/sealer';
import { NoteMissing } from '../../src/store/errors';
import { openStore } from '../../src/store/open';
import { openTestStore } from '../../test/store';

const ALL = { shelf: 'notes', sort: 'modified' };

const text = value => ({ type: 'text', text: value });
const audio = file => ({
  type: 'audio',
  clip: { file, durationMs: 5000, waveform: [91, 92, 93] },
});
const stroke = x => ({
  color: '#C2414B',
  width: 5,
  erase: false,
  points: [[x, 123.456]],
});
const sketch = count => ({
  type: 'sketch',
  width: 360,
  height: 560,
  strokes: Array.from({ length: count }, (_, x) => stroke(x)),
});
const checklist = count => ({
  type: 'checklist',
  items: Array.from({ length: count }, (_, n) => ({
    id: `${n}`,
    text: `secret ${n}`,
    checked: false,
  })),
});

let rig;
let store;
beforeEach(async () => {
  rig = await openTestStore();
  store = rig.store;
});
afterEach(() => rig.dispose());

async function add(body, fields = {}) {
  const note = newNote({ title: 'Diary', body, ...fields }, rig.clock.now());
  await store.notes.add([note]);
  rig.sql.log.length = 0;
  return note;
}

function save(note, changes, keepPrevious = false) {
  return store.notes.save({
    id: note.id,
    before: note,
    after: { ...note, ...changes },
    keepPrevious,
  });
}

const sent = () => JSON.stringify(rig.sql.log.map(({ params }) => params));
const search = words => store.listing.ids({ ...ALL, search: words });

describe('notes', () => {
  test('an empty note of each type comes back as it was', async () => {
    for (const type of NOTE_TYPES) {
      const note = await add(emptyBody(type));
      expect(await store.notes.get(note.id)).toEqual(note);
    }
  });

  test('heads come in the order asked for, without those that are gone', async () => {
    const [a, b] = [await add(text('a')), await add(text('b'))];
    const heads = await store.notes.heads([b.id, 'gone', a.id]);
    expect(heads.map(head => head.id)).toEqual([b.id, a.id]);
  });

  test('adding is all or nothing', async () => {
    const old = await add(text('old'));
    const fresh = newNote({ title: '', body: text('new') }, 0);
    await expect(store.notes.add([fresh, old])).rejects.toBeDefined();
    expect(await store.listing.ids(ALL)).toEqual([old.id]);
  });

  test('a NUL never costs the text behind it', async () => {
    const note = await add(text('a\0b'), { title: 'c\0d' });
    expect(await store.notes.get(note.id)).toMatchObject({
      title: 'cd',
      body: text('ab'),
    });
  });

  test('dates in another zone sort by their moment', async () => {
    const later = await add(text(''), { updatedAt: '2026-01-01T09:00:00Z' });
    const earlier = await add(text(''), {
      updatedAt: '2026-01-01T10:00:00+02:00',
    });
    expect(await store.listing.ids(ALL)).toEqual([later.id, earlier.id]);
  });

  test('a late save does not bring a deleted note back', async () => {
    const note = await add(text('a'));
    await save(note, { body: text('ab') });
    await store.notes.remove([note.id]);
    await expect(save(note, { body: text('abc') })).rejects.toThrow(
      NoteMissing,
    );
    expect(await store.notes.get(note.id)).toBeNull();
  });

  test('a note whose category has gone becomes uncategorised', async () => {
    const note = await add(text('a'), { categoryId: 'gone' });
    await store.notes.file([note.id], { categoryId: 'gone too' });
    expect((await store.notes.get(note.id)).categoryId).toBeNull();
  });

  test('an equal copy is no change', async () => {
    for (const body of [text('a'), checklist(3), audio('a.m4a'), sketch(3)]) {
      const note = await add(body);
      rig.clock.advance(1000);
      await save(note, { body: JSON.parse(JSON.stringify(body)) }, true);
      expect(await store.notes.get(note.id)).toEqual(note);
      expect(await store.versions.previous(note.id)).toBeNull();
    }
  });

  test('a tick writes one item of 500', async () => {
    const note = await add(checklist(500));
    const items = note.body.items.map(item =>
      item.id === '250' ? { ...item, checked: true } : item,
    );
    await save(note, { body: { ...note.body, items } });
    expect(sent().match(/secret \d{3}/g)).toEqual(['secret 250']);
  });

  test('a full checklist can be turned upside down', async () => {
    const note = await add(checklist(500));
    const body = { ...note.body, items: [...note.body.items].reverse() };
    await save(note, { body });
    expect((await store.notes.get(note.id)).body).toEqual(body);
  });

  test('a stroke writes 32 KiB at most, also between other sketches', async () => {
    await add(sketch(300));
    let before = await add(sketch(2000));
    await add(sketch(300));
    const written = [];
    for (let x = 0; x < 150; x++) {
      await store.notes.settle();
      await rig.inspect('PRAGMA wal_checkpoint(TRUNCATE)');
      const strokes = [...before.body.strokes, stroke(x)];
      const after = { ...before, body: { ...before.body, strokes } };
      rig.clock.advance(1000);
      await store.notes.save({ id: before.id, before, after });
      written.push(statSync(join(rig.folder, 'notes.db-wal')).size);
      before = after;
    }
    expect(Math.min(...written)).toBeGreaterThan(0);
    expect(Math.max(...written)).toBeLessThanOrEqual(32 * 1024);
  });

  test('a stroke writes only itself, and its thumbnail follows on settling', async () => {
    const note = await add(sketch(3));
    const thumbnail = await store.listing.thumbnail(note.id);
    await save(note, {
      body: { ...note.body, strokes: [...note.body.strokes, stroke(300)] },
    });
    expect(sent().match(/123\.456/g)).toHaveLength(1);
    await store.notes.settle();
    expect(await store.listing.thumbnail(note.id)).not.toEqual(thumbnail);
  });
});

describe('locked notes', () => {
  test.each([
    ['text', text('my secret'), /secret/],
    ['checklist', checklist(40), /secret/],
    ['audio', audio('a.m4a'), /91,92,93|durationMs/],
    ['sketch', sketch(40), /123\.456|#C2414B/],
  ])(
    'nothing of a locked %s note stays readable but its title',
    async (_, body, trace) => {
      const note = await add(body);
      await save(note, { title: 'Journal' }, true);
      expect(trace.test(rig.bytes())).toBe(true);

      await store.notes.setLocked(note.id, true);
      expect(await store.upkeep.scrubOwed()).toBe(true);
      await store.upkeep.scrub();

      expect(trace.test(rig.bytes())).toBe(false);
      expect(await store.notes.lockedIds()).toEqual([note.id]);
      expect(await search('journal')).toEqual([note.id]);
      expect(await store.listing.excerpt(note.id, 'secret')).toBeNull();
      expect(await store.listing.thumbnail(note.id)).toBeNull();
      expect((await store.notes.get(note.id)).body).toEqual(body);
    },
  );

  test('adding and editing never hand the database the plain text', async () => {
    const note = await add(text('secret'), { locked: true });
    await save(note, { body: text('another secret') }, true);
    await store.notes.settle();
    expect(/secret/.test(sent() + rig.bytes())).toBe(false);
  });

  test('a note that is locked between two saves stays sealed', async () => {
    const note = await add(text('a'));
    await save(note, { body: text('b') });
    await store.notes.setLocked(note.id, true);
    await save({ ...note, body: text('b') }, { body: text('secret') });
    expect(/secret/.test(rig.bytes())).toBe(false);
  });

  test('with the lock closed it is listed, and neither read nor changed', async () => {
    const note = await add(text('secret'), { locked: true });
    const keyless = await openStore({ sql: rig.sql, clock: rig.clock });
    await expect(keyless.notes.get(note.id)).rejects.toThrow(LockClosed);
    await keyless.close();

    rig.sealer.closed = true;
    expect(await search('diary')).toEqual([note.id]);
    await expect(save(note, { body: text('') })).rejects.toThrow(LockClosed);
    await expect(store.notes.setLocked(note.id, false)).rejects.toThrow(
      LockClosed,
    );
    rig.sealer.closed = false;
    expect(await store.notes.get(note.id)).toEqual(note);
  });

  test('a body moved from another note is refused and kept', async () => {
    await add(text('first'), { locked: true });
    const note = await add(text('second'), { locked: true });
    await rig.inspect(
      'UPDATE sealed SET body = (SELECT body FROM sealed WHERE note = 1)',
    );
    await expect(store.notes.setLocked(note.id, false)).rejects.toThrow(
      SealBroken,
    );
    await expect(store.notes.get(note.id)).rejects.toThrow(SealBroken);
    expect(await store.notes.lockedIds()).toContain(note.id);
  });
});

describe('clips', () => {
  test('storing a take ends it and discards the clip that it replaces', async () => {
    const note = await add(audio('old.m4a'));
    await store.clips.begin({ file: 'new.m4a', noteId: note.id });
    expect(await store.clips.unfinished()).toEqual([
      { file: 'new.m4a', noteId: note.id },
    ]);
    await save(note, { body: audio('new.m4a') });
    expect(await store.clips.unfinished()).toEqual([]);
    expect(await store.clips.held()).toEqual(['new.m4a']);
    expect(await store.clips.discarded()).toEqual(['old.m4a']);
  });

  test('a file is never discarded while any note holds it', async () => {
    const first = await add(audio('a.m4a'));
    await add(audio('a.m4a'), { locked: true });
    await store.notes.remove([first.id]);
    await store.clips.discard('a.m4a');
    expect(await store.clips.discarded()).toEqual([]);
  });
});

test('the trash keeps a note for 30 days, and a previous version lasts a week', async () => {
  const trashed = await add(audio('a.m4a'), {
    trashedAt: new Date(rig.clock.now()).toISOString(),
  });
  const edited = await add(text('first draft'));
  await save(edited, { body: text('final') }, true);

  rig.clock.advance(7 * DAY_MS);
  await store.upkeep.expire();
  expect(await store.versions.previous(edited.id)).toEqual({
    title: 'Diary',
    body: edited.body,
    updatedAt: edited.updatedAt,
  });

  rig.clock.advance(23 * DAY_MS);
  await store.upkeep.expire();
  expect(await rig.inspect('SELECT * FROM versions')).toEqual([]);
  expect(await store.notes.get(trashed.id)).toEqual(trashed);

  rig.clock.advance(1);
  await store.upkeep.expire();
  expect(await store.notes.get(trashed.id)).toBeNull();
  expect(await store.clips.discarded()).toEqual(['a.m4a']);
});

test('categories are listed by name, and a name may change its case', async () => {
  for (const name of ['work', 'Year 10', 'Éco', 'Year 2'])
    await store.categories.add({ name, color: '#000' });
  const [, work] = await store.categories.all();
  await store.categories.update(work.id, { name: 'Work', color: '#111' });
  await expect(
    store.categories.add({ name: 'ÉCO', color: '#000' }),
  ).rejects.toMatchObject({ fault: 'taken' });
  expect((await store.categories.all()).map(({ name }) => name)).toEqual([
    'Éco',
    'Work',
    'Year 2',
    'Year 10',
  ]);
});

test('a write announces what it touched, and only once it is stored', async () => {
  const heard = [];
  for (const topic of [
    'notes',
    'categories',
    'settings',
    'reminders',
    'clips',
    'memos',
    'scrub',
  ]) {
    store.subscribe(topic, () => heard.push(topic));
  }
  store.subscribe('notes', () => heard.push('unsubscribed'))();
  const topicsOf = async write => {
    await Promise.allSettled([write]);
    return heard.splice(0).join(' ');
  };
  const note = newNote({ title: '', body: audio('a.m4a') }, 0);
  const remind = () =>
    store.reminders.change(note.id, () => ({ state: 'scheduled' }));

  expect(await topicsOf(store.notes.add([note]))).toBe('notes categories');
  expect(await topicsOf(save(note, { title: 'a' }))).toBe('notes');
  expect(await topicsOf(remind())).toBe('notes reminders');
  expect(await topicsOf(remind())).toBe('');
  expect(await store.reminders.since(0)).toMatchObject([
    { id: note.id, title: 'a' },
  ]);
  expect(await topicsOf(save(note, { title: 'b' }))).toBe('notes reminders');
  expect(await topicsOf(store.settings.update({ sort: 'title' }))).toBe(
    'settings',
  );
  expect(await topicsOf(store.memo('key').set(1))).toBe('memos');
  rig.sql.failWrite(1);
  expect(await topicsOf(store.notes.remove([note.id]))).toBe('');
  expect(await topicsOf(store.notes.remove([note.id]))).toBe(
    'notes categories reminders clips scrub',
  );
});
