import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { createDrafts } from '../../src/editing/drafts';
import { hasContent, newNote } from '../../src/model/content';
import { openStore } from '../../src/store/open';
import { createPhone } from '../../test/phone';

const text = words => ({ type: 'text', text: words });
const write = (draft, words, group) => draft.edit(() => text(words), group);
const stateOf = draft => draft.state.getState();

async function setUp() {
  const { clock, sql } = createPhone().services;
  const store = await openStore({ sql, clock });
  const drafts = createDrafts(store.notes, clock);
  return {
    clock,
    sql,
    store,
    drafts,
    stored: async ({ id }) => (await store.notes.get(id))?.body.text,
    /** Lets time pass, and waits in line behind the saves that it started. */
    async wait(ms) {
      clock.advance(ms);
      await drafts.read('');
    },
    async existing(words) {
      const note = newNote({ title: '', body: text(words) }, clock.now());
      await store.notes.add([note]);
      return drafts.open(note.id);
    },
  };
}

describe('saving', () => {
  test('follows a pause of one second', async () => {
    const { drafts, wait, stored } = await setUp();
    const draft = drafts.create({ type: 'text' });
    write(draft, 'milk');
    await wait(999);
    expect([await stored(draft), stateOf(draft).status]).toEqual([
      undefined,
      'pending',
    ]);
    await wait(1);
    expect([await stored(draft), stateOf(draft).status]).toEqual([
      'milk',
      'saved',
    ]);
  });

  test('is never more than five seconds behind a minute of unbroken typing', async () => {
    const { drafts, wait, stored } = await setUp();
    const draft = drafts.create({ type: 'text' });
    for (let typed = 1; typed <= 120; typed++) {
      write(draft, 'a'.repeat(typed));
      await wait(500);
      expect(typed - ((await stored(draft)) ?? '').length).toBeLessThan(10);
    }
  });

  test('never overwrites what was typed while it ran', async () => {
    const { existing, sql, wait, stored } = await setUp();
    const draft = await existing('a');
    write(draft, 'ab');
    const resume = sql.hold();
    const saving = draft.flush();
    await setImmediate();
    write(draft, 'abc');
    resume();
    await saving;
    expect(stateOf(draft)).toMatchObject({
      body: text('abc'),
      status: 'pending',
    });
    await wait(1000);
    expect(await stored(draft)).toBe('abc');
  });

  test('writes nothing for a visit that ends as it began', async () => {
    const { existing, sql } = await setUp();
    const draft = await existing('a');
    sql.full = true;
    write(draft, 'ab');
    write(draft, 'a');
    expect(await draft.release()).toBe(true);
  });

  test('drops a new note that is left empty, and keeps an older one', async () => {
    const { drafts, existing, stored } = await setUp();
    const [fresh, old] = [drafts.create({ type: 'text' }), await existing('a')];
    for (const draft of [fresh, old]) {
      write(draft, 'milk');
      await draft.flush();
      write(draft, ' ');
      await draft.release();
    }
    expect([await stored(fresh), await stored(old)]).toEqual([undefined, ' ']);
    expect(drafts.anyOpen()).toBe(false);
  });

  test('keeps how the note stood before the visit, however often it saves', async () => {
    const { existing, store } = await setUp();
    const draft = await existing('first');
    for (const words of ['second', 'third']) {
      write(draft, words);
      await draft.flush();
    }
    expect((await store.versions.previous(draft.id)).body).toEqual(
      text('first'),
    );
  });

  test('does not bring back a deleted note, and goes on after a delete that failed', async () => {
    const { drafts, existing, store, sql, wait, stored } = await setUp();
    const draft = await existing('a');
    const remove = () =>
      drafts.remove([draft.id], () => store.notes.remove([draft.id]));
    write(draft, 'ab');
    sql.failWrite(1);
    await expect(remove()).rejects.toThrow();
    await wait(1000);
    expect(await stored(draft)).toBe('ab');
    write(draft, 'abc');
    await remove();
    await draft.release();
    await wait(5000);
    expect(await stored(draft)).toBeUndefined();
  });
});

describe('a failed save', () => {
  test('keeps the edit after leaving, and retries by itself', async () => {
    const { drafts, existing, sql, wait, stored } = await setUp();
    const draft = await existing('a');
    sql.full = true;
    write(draft, 'ab');
    expect(await draft.release()).toBe(false);
    expect(drafts.failure.getState()).toBe('full');
    expect((await drafts.read(draft.id)).body).toEqual(text('ab'));
    const reopened = await drafts.open(draft.id);
    expect(stateOf(reopened)).toMatchObject({
      body: text('ab'),
      status: 'failed',
    });
    await reopened.release();

    sql.full = false;
    await wait(30_000);
    expect([
      await stored(draft),
      drafts.failure.getState(),
      drafts.anyOpen(),
    ]).toEqual(['ab', null, false]);
  });

  test('of another kind is not called a full disk', async () => {
    const { drafts, existing, sql } = await setUp();
    write(await existing('a'), 'ab');
    sql.failWrite(1, 'database is locked');
    expect([await drafts.flushAll(), drafts.failure.getState()]).toEqual([
      false,
      'other',
    ]);
    expect([await drafts.flushAll(), drafts.failure.getState()]).toEqual([
      true,
      null,
    ]);
  });
});

describe('undo', () => {
  test('takes back a burst of typing at once, and a new edit ends redo', async () => {
    const { drafts, clock } = await setUp();
    const draft = drafts.create({ type: 'text' });
    write(draft, 'a', 'type');
    clock.advance(1000);
    write(draft, 'ab', 'type');
    write(draft, 'abc', 'type');
    draft.undo();
    expect(stateOf(draft)).toMatchObject({ body: text('a'), canRedo: true });
    write(draft, 'ax', 'type');
    expect(stateOf(draft).canRedo).toBe(false);
  });

  test('takes back a title and a body that were replaced together', async () => {
    const draft = await (await setUp()).existing('a');
    const other = { title: 'B', body: text('b') };
    draft.replace(other);
    draft.undo();
    expect(stateOf(draft)).toMatchObject({
      title: '',
      body: text('a'),
      canUndo: false,
    });
    draft.redo();
    expect(stateOf(draft)).toMatchObject(other);
  });
});

test('after any run of edits, pauses, faults and visits, the store holds what was last on screen', async () => {
  const { drafts, store, sql, clock, wait } = await setUp();
  const category = await store.categories.add({
    name: 'Home',
    color: '#6A9150',
  });
  const words = fc.constantFrom('', 'a', 'b');
  const step = fc.oneof(
    fc.tuple(fc.constantFrom('title', 'text', 'checklist'), words),
    fc.tuple(fc.constantFrom('full', 'file'), fc.boolean()),
    fc.tuple(fc.constant('pause'), fc.nat(3000)),
    fc.tuple(fc.constantFrom('undo', 'redo', 'flush', 'revisit')),
  );
  const run = async steps => {
    let draft = drafts.create({ type: 'text' });
    const acts = {
      title: value => draft.setTitle(value),
      text: value => write(draft, value, 'type'),
      checklist: value =>
        draft.edit(() => ({
          type: 'checklist',
          items: [{ id: 'one', text: value, checked: false }],
        })),
      full: value => (sql.full = value),
      file: value => draft.setCategory(value ? category.id : null),
      pause: ms => clock.advance(ms),
      undo: () => draft.undo(),
      redo: () => draft.redo(),
      flush: () => void draft.flush(),
      async revisit() {
        const { title, body } = stateOf(draft);
        void draft.release();
        draft = await drafts.open(draft.id, { type: 'text' });
        if (hasContent({ title, body }))
          expect(stateOf(draft)).toMatchObject({ title, body });
      },
    };
    for (const [name, value] of steps) {
      await acts[name](value);
      await setImmediate();
    }
    const { title, body, categoryId } = stateOf(draft);
    await draft.release();
    sql.full = false;
    await wait(30_000);

    const note = await store.notes.get(draft.id);
    if (note || hasContent({ title, body }))
      expect(note).toMatchObject({ title, body, categoryId });
    expect([drafts.anyOpen(), drafts.failure.getState()]).toEqual([
      false,
      null,
    ]);
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), run),
    {
      seed: 20270107,
      numRuns: 150,
    },
  );
});
