import { Random } from '../../dev/notebook/random';
import { faultOf } from '../../src/backup/faults';
import { encryptTo } from '../../src/encryption/age';
import { pipe } from '../../src/model/bytes';
import { newNote } from '../../src/model/content';
import { newReminder } from '../../src/model/reminder';
import { editJson, forge } from '../../test/backup/forge';
import {
  DAY,
  NOW,
  openRig,
  PASSPHRASE,
  text,
} from '../../test/backup/notebooks';
import { tarOf } from '../../test/import/samples';
import { inPieces, memorySink, withFlippedBit } from '../../test/streams';

const STROKE = { color: '#26323A', width: 2, erase: false, points: [[1, 2]] };
const ITEM = { id: 'a', text: 'Rice', checked: true };
const iso = time => new Date(time).toISOString();
const addCategory = (rig, name) =>
  rig.store.categories.add({ name, color: '#BF616A' });
const bodies = async rig =>
  (await rig.notes()).map(({ body }) => body.text ?? body.clip.file);

async function oneOfEach() {
  const rig = await openRig();
  const { id: categoryId } = await addCategory(rig, 'Home');
  await rig.store.settings.update({ sort: 'title' });
  await rig.add('Groceries', text('oat milk'), { categoryId });
  await rig.add('List', { type: 'checklist', items: [ITEM] });
  await rig.add('Memo', await rig.audio('la '.repeat(50_000)));
  await rig.add('Plan', {
    type: 'sketch',
    width: 360,
    height: 560,
    strokes: [STROKE],
  });
  return rig;
}

/** Runs the work of a launch to its end. */
async function launched(rig) {
  const stops = [rig.notebook.audio.run(), rig.reminders.start(rig.lifecycle)];
  for (let turn = 0; turn < 200; turn++) await rig.files.freeBytes();
  stops.forEach(stop => stop());
  return rig;
}

describe('merging', () => {
  test('restored notes are found by search and have their thumbnails, beside those that were here', async () => {
    const old = await oneOfEach();
    const rig = await openRig();
    await rig.add('Mine', text('goat milk'));
    await rig.restore((await old.backUp()).bytes);
    const { notes } = await rig.store.listing.page({
      shelf: 'notes',
      sort: 'title',
      search: 'oat',
    });
    expect(notes.map(note => note.title)).toEqual(['Groceries', 'Mine']);
    const { id } = (await old.notes()).at(-1);
    expect(await rig.store.listing.thumbnail(id)).toEqual(
      await old.store.listing.thumbnail(id),
    );
  });

  test('many short notes keep their own bodies, in few statements', async () => {
    const old = await openRig();
    const list = { type: 'checklist', items: [ITEM] };
    const notes = Array.from({ length: 450 }, (_, at) =>
      newNote({ title: `${at}`, body: at % 90 ? text(`n${at}`) : list }, NOW),
    );
    await old.store.notes.add(notes);
    const rig = await openRig();
    rig.sql.log.length = 0;
    await rig.restore((await old.backUp()).bytes);
    expect(rig.sql.log.length).toBeLessThan(150);
    expect(await rig.notes()).toEqual(notes);
  });

  test.each([0, DAY])(
    'both versions of a note edited %i ms later are kept, once',
    async later => {
      const rig = await openRig();
      const note = await rig.add('Groceries', text('milk'));
      const memo = await rig.add('Memo', await rig.audio('do re'));
      const { bytes } = await rig.backUp();
      rig.clock.advance(later);
      await rig.edit(note.id, text('bread'));
      await rig.edit(memo.id, await rig.audio('mi fa'));

      expect(await rig.restore(bytes)).toMatchObject({ added: 2, copies: 2 });
      expect(await rig.restore(bytes)).toMatchObject({ added: 0, known: 2 });
      expect(await bodies(rig)).toEqual([
        'bread',
        'm4a: mi fa',
        'milk',
        'm4a: do re',
      ]);
    },
  );

  test('two phones that swap backups end with each version once', async () => {
    const [one, two] = [await openRig(), await openRig()];
    const { id } = await one.add('Groceries', text('milk'));
    await two.restore((await one.backUp()).bytes);
    two.clock.advance(DAY);
    await two.edit(id, text('bread'));
    for (let round = 0; round < 2; round++) {
      await one.restore((await two.backUp()).bytes);
      await two.restore((await one.backUp()).bytes);
    }
    expect([await bodies(one), await bodies(two)]).toEqual([
      ['milk', 'bread'],
      ['bread', 'milk'],
    ]);
  });

  test('categories are matched by id, then by name', async () => {
    const old = await openRig();
    const home = await addCategory(old, 'Home');
    const rig = await openRig();
    await rig.restore((await old.backUp()).bytes);
    await rig.store.categories.update(home.id, { ...home, name: 'House' });
    const mine = await addCategory(rig, 'WORK');

    await old.add('Rent', text(''), { categoryId: home.id });
    await old.add('Agenda', text(''), {
      categoryId: (await addCategory(old, 'Work')).id,
    });
    await rig.restore((await old.backUp()).bytes);
    const { notes, categories } = await rig.everything();
    expect(categories.map(category => category.name)).toEqual([
      'House',
      'WORK',
    ]);
    expect(notes.map(note => note.categoryId)).toEqual([home.id, mine.id]);
  });

  test('a setting that was chosen on this phone stays', async () => {
    const old = await openRig();
    await old.store.settings.update({ sort: 'title', checkedToBottom: true });
    const rig = await openRig();
    await rig.store.settings.update({ sort: 'created' });
    await rig.restore((await old.backUp()).bytes);
    expect(await rig.store.settings.get()).toMatchObject({
      sort: 'created',
      checkedToBottom: true,
    });
  });

  test('a trashed note from an old backup neither hides nor expires', async () => {
    const old = await openRig();
    await old.add('Binned', text(''), { trashedAt: iso(NOW) });
    const rig = await openRig();
    await rig.store.settings.update({ keepDeleted: false });
    rig.clock.advance(90 * DAY);
    expect(await rig.restore((await old.backUp()).bytes)).toMatchObject({
      trashed: 1,
    });
    rig.clock.advance(29 * DAY);
    await rig.store.upkeep.expire();
    expect(await rig.everything()).toMatchObject({
      notes: [{ title: 'Binned' }],
      settings: { keepDeleted: true },
    });
  });

  test('a note that was trashed since the backup comes back', async () => {
    const rig = await openRig();
    const { id } = await rig.add('Groceries');
    const { bytes } = await rig.backUp();
    await rig.store.notes.file([id], { trashedAt: iso(NOW) });
    expect(await rig.restore(bytes)).toMatchObject({ added: 1 });
    expect(await rig.notes()).toMatchObject([{ id, trashedAt: null }]);
  });

  test('a reminder is armed again, and rings once for two versions', async () => {
    const old = await openRig();
    const { id } = await old.add('Dentist', text('9:00'), {
      reminder: newReminder(NOW + DAY, NOW),
    });
    const { bytes } = await old.backUp();
    const rig = await openRig();
    const stop = rig.reminders.start(rig.lifecycle);
    await rig.restore(bytes);
    await rig.edit(id, text('9:30'));
    await rig.restore(bytes);
    expect(await rig.notes()).toMatchObject([
      { reminder: { state: 'scheduled' } },
      { reminder: null },
    ]);
    expect(rig.alarms.armed()).toHaveLength(1);
    stop();
  });
});

describe('a refused backup changes nothing', () => {
  let plain, encrypted, rig, before;
  beforeEach(async () => {
    const old = await oneOfEach();
    plain = (await old.backUp(null)).bytes;
    encrypted = (await old.backUp()).bytes;
    rig = await openRig();
    await rig.add('Mine');
    before = await rig.everything();
  });

  async function expectFault(fault, ...args) {
    expect(await rig.restore(...args).catch(faultOf)).toEqual(fault);
    expect(await rig.everything()).toEqual(before);
    expect(rig.gate.isLocked()).toBe(false);
  }

  test('each cause has its own name', async () => {
    await expectFault('wrongPassphrase', encrypted, 'incorrect');
    for (const bytes of [plain, encrypted]) {
      await expectFault('truncated', bytes.subarray(0, 100_000));
      await expectFault('damaged', withFlippedBit(bytes, 100_000));
    }
    await expectFault('truncated', encrypted.subarray(0, -1));
    await expectFault(
      'tooNew',
      await forge(
        plain,
        editJson('backup.json', label =>
          Object.assign(label, { version: 2, notes: 'many' }),
        ),
      ),
    );
    for (const [fault, content] of [
      ['foreign', Buffer.from('a letter')],
      ['unsupported', tarOf({ 'privacy-notes/settings.json': '{}' })],
    ]) {
      const other = memorySink();
      await pipe(
        inPieces(content),
        await encryptTo(rig.crypto, PASSPHRASE, other),
      );
      await expectFault(fault, other.bytes());
    }
    await expectFault('cancelled', plain, null, {
      signal: AbortSignal.abort(),
    });
    rig.files.room = plain.length + 1000;
    await expectFault('full', plain);
    expect(rig.filesIn('audio')).toEqual([]);
  });

  const note = (index, edit) =>
    editJson('notes/000001.json', notes => edit(notes[index], notes));
  test.each([
    ['a long title', note(0, one => (one.title = 'a'.repeat(121)))],
    ['a long text', note(0, one => (one.body.text = 'a'.repeat(100_001)))],
    ['20 MB of text', note(0, one => (one.body.text = 'a'.repeat(20e6)))],
    [
      'an impossible date',
      note(0, one => (one.createdAt = '2027-02-31T00:00:00.000Z')),
    ],
    ['an unknown type', note(0, one => (one.body.type = 'video'))],
    ['an unannounced locked note', note(0, one => (one.locked = true))],
    ['one id twice', note(0, (one, all) => (one.id = all[1].id))],
    ['one item twice', note(1, one => one.body.items.push(ITEM))],
    [
      'too many items',
      note(
        1,
        one =>
          (one.body.items = Array.from({ length: 501 }, (_, id) => ({
            ...ITEM,
            id: `${id}`,
          }))),
      ),
    ],
    ['a path for a clip', note(2, one => (one.body.clip.file = '../notes.db'))],
    [
      'markup for a colour',
      note(3, one => (one.body.strokes[0].color = '"/><script>')),
    ],
    [
      'text for a point',
      note(3, one => (one.body.strokes[0].points = [['1"', 2]])),
    ],
    [
      'too many strokes',
      note(3, one => (one.body.strokes = Array(5001).fill(STROKE))),
    ],
    [
      'too many points',
      note(
        3,
        one => (one.body.strokes[0].points = Array(250_001).fill([1, 2])),
      ),
    ],
    [
      'a reserved category',
      editJson('categories.json', ([one]) => (one.name = 'all')),
    ],
    [
      'an address for a colour',
      editJson('categories.json', ([one]) => (one.color = 'url(a)')),
    ],
    [
      'an unknown order',
      editJson('settings.json', settings => (settings.sort = 'k; --')),
    ],
    ['an unknown entry', entries => entries.set('../notes.db', '')],
    [
      'a missing recording',
      entries => entries.delete([...entries.keys()].at(-1)),
    ],
  ])('%s is damage, whatever the checksums say', async (_, change) => {
    await expectFault('damaged', await forge(plain, change));
  });

  test('though the same rewriting without a change is accepted', async () => {
    expect(await rig.restore(await forge(plain, () => {}))).toMatchObject({
      added: 4,
    });
  });

  test('a changed byte is refused, unless it is only padding', async () => {
    await rig.restore(plain);
    before = await rig.everything();
    const random = new Random(9);
    for (let round = 0; round < 150; round++) {
      const at = (plain.length + random.between(-3000, 6000)) % plain.length;
      const outcome = await rig
        .restore(withFlippedBit(plain, at))
        .then(({ added }) => added, faultOf);
      expect(['damaged', ...(plain[at] === 0 ? [0] : [])]).toContain(outcome);
    }
    expect(await rig.everything()).toEqual(before);
  });

  test('a full disk at any write leaves no note and no recording behind', async () => {
    for (let nth = 1; nth <= 5; nth++) {
      rig.sql.failWrite(nth);
      await expectFault('full', plain);
    }
    expect((await launched(rig)).filesIn('audio')).toEqual([]);
    expect(await rig.restore(plain)).toMatchObject({ added: 4 });
  });

  test('a kill just before the merge leaves no stray recording to be recovered', async () => {
    rig.sql.hold(/^ATTACH/);
    void rig.restore(plain);
    while (rig.filesIn('audio').length === 0) await rig.files.freeBytes();
    await rig.phone.kill();
    const next = await launched(await openRig(rig.phone));
    expect(await next.notes()).toEqual(before.notes);
    expect(next.filesIn('audio')).toEqual([]);
  });
});

describe('staging an import', () => {
  async function importInto(rig, ...notes) {
    const staging = await rig.stage('import');
    for (const [title, words, label = ''] of notes) {
      const categoryId = staging.category({ name: label, color: '#BF616A' });
      await staging.add(
        newNote({ title, body: text(words), categoryId }, rig.clock.now()),
      );
    }
    return staging.commit().finally(() => staging.close());
  }

  test('equal notes stay two, and a later import adds only what is new', async () => {
    const rig = await openRig();
    const notes = [
      ['A', 'same', 'Work'],
      ['A', 'same', 'work'],
      ['A', 'same\nbut longer', 'All'],
    ];
    expect(await importInto(rig, ...notes)).toMatchObject({ added: 3 });
    const [work, ...others] = await rig.store.categories.all();
    expect([work.name, others]).toEqual(['Work', []]);

    await rig.store.categories.remove(work.id);
    rig.clock.advance(DAY);
    expect(
      await importInto(rig, ...notes, ['A', 'same\nbut new']),
    ).toMatchObject({ added: 1, known: 3 });
    expect(await rig.store.categories.all()).toEqual([]);
  });
});
