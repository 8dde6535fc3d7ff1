import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { faultOf } from '../../src/backup/faults';
import { isBackup } from '../../src/backup/format';
import { LIMITS } from '../../src/model/limits';
import { clipPath } from '../../src/model/paths';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { SKETCH_LIMITS } from '../../src/model/sketch/strokes';
import {
  anyNotebook,
  DAY,
  fill,
  NOW,
  openRig,
  PASSPHRASE,
  text,
} from '../../test/backup/notebooks';
import { withFlippedBit } from '../../test/streams';

async function expectToSurvive(old, passphrase?: string | null) {
  const { bytes } = await old.backUp(passphrase);
  expect(isBackup(new Uint8Array(bytes.subarray(0, 512)))).toBe(true);
  const fresh = await openRig();
  await fresh.restore(bytes);
  expect(await fresh.everything()).toEqual(await old.everything());
  return { fresh, bytes };
}

test('a random notebook survives backup and restore unchanged, and a second restore adds nothing', () =>
  fc.assert(
    fc.asyncProperty(
      anyNotebook,
      fc.constantFrom(PASSPHRASE, null),
      async (notebook, passphrase) => {
        const old = await openRig();
        await fill(old, notebook);
        const before = await old.everything();
        const { fresh, bytes } = await expectToSurvive(old, passphrase);
        for (const rig of [old, fresh]) {
          expect(await rig.restore(bytes)).toMatchObject({
            added: 0,
            known: notebook.notes.length,
          });
          expect(await rig.everything()).toEqual(before);
          await rig.phone.dispose();
        }
      },
    ),
    { seed: 9, numRuns: 25 },
  ));

test('the largest notes that the app allows are accepted back', async () => {
  const old = await openRig();
  const points = Array(SKETCH_LIMITS.points / SKETCH_LIMITS.strokes).fill([
    -1234.5, 1234.5,
  ]);
  const stroke = { color: '#26323A', width: 10, erase: false, points };
  const item = (_, id) => ({
    id: `${id}`,
    text: '😀'.repeat(LIMITS.itemText),
    checked: true,
  });
  await old.add('😀'.repeat(LIMITS.title), text('😀'.repeat(LIMITS.text)));
  await old.add('List', {
    type: 'checklist',
    items: Array.from({ length: LIMITS.items }, item),
  });
  await old.add('Sketch', {
    type: 'sketch',
    width: 360,
    height: 560,
    strokes: Array(SKETCH_LIMITS.strokes).fill(stroke),
  });
  const { bytes } = await old.backUp();
  const fresh = await openRig();
  expect(await fresh.restore(bytes)).toMatchObject({ added: 3 });
  expect(await fresh.restore(bytes)).toMatchObject({ known: 3 });
});

test('every setting travels', async () => {
  const old = await openRig();
  const flipped = Object.entries(DEFAULT_SETTINGS).map(([key, value]) => [
    key,
    !value,
  ]);
  await old.store.settings.update({
    ...Object.fromEntries(flipped),
    sort: 'title',
  });
  await expectToSurvive(old);
});

test('tar unpacks a backup into readable files whose checksums hold', async () => {
  const rig = await openRig();
  await rig.add('Groceries', text('milk'));
  const memo = await rig.add('Memo', await rig.audio('la la'));
  const { bytes, fileName } = await rig.backUp(null);
  expect(fileName).toMatch(/^privacy-notes-2027-01-0\d-\d{4}\.tar$/);

  execFileSync('tar', ['x'], { cwd: rig.phone.folder, input: bytes });
  const read = name =>
    readFileSync(join(rig.phone.folder, 'privacy-notes', name), 'utf8');
  expect(JSON.parse(read('backup.json'))).toMatchObject({
    version: 1,
    notes: 2,
    lockedNotes: 0,
  });
  expect(JSON.parse(read('notes/000001.json'))[0]).toMatchObject({
    title: 'Groceries',
    body: text('milk'),
  });
  expect(read(`audio/${memo.id}.m4a`)).toBe('la la');
  const sums = read('SHA256SUMS')
    .trim()
    .split('\n')
    .map(line => line.split('  '));
  expect(sums).toHaveLength(5);
  for (const [sum, name] of sums)
    expect(createHash('sha256').update(read(name)).digest('hex')).toBe(sum);
});

test('an encrypted backup shows nothing of the notes, and never replaces an older one', async () => {
  const rig = await openRig();
  await rig.add('Groceries', text('oat milk'));
  const first = await rig.backUp();
  const second = await rig.backUp();
  expect(first.bytes.toString('latin1')).not.toMatch(
    /Groceries|oat milk|privacy-notes/,
  );
  expect(second.fileName).toBe(
    first.fileName.replace('.tar.age', ' (2).tar.age'),
  );
  expect(rig.folders.contents.get(first.fileName)).toBe(first.bytes);
});

test('a backup holds the notebook as it was, whatever is edited or deleted meanwhile', async () => {
  const old = await openRig();
  const stop = old.notebook.audio.run();
  await old.add('First');
  const note = await old.add('Groceries', text('milk'));
  const memo = await old.add('Memo', await old.audio('la la'));
  const before = await old.everything();

  const resume = old.sql.hold(/total\(locked\)/);
  const running = old.backUp();
  while (old.filesIn('tmp').length === 0) await old.files.freeBytes();
  await old.edit(note.id, text('bread'));
  await old.store.notes.remove([memo.id]);
  await old.add('Later');
  resume();

  const fresh = await openRig();
  await fresh.restore((await running).bytes);
  expect(await fresh.everything()).toEqual(before);
  await old.gate.waitForUnlock();
  expect(old.filesIn('audio')).toEqual([]);
  stop();
});

test('a backup has the last keystroke, or says that it does not', async () => {
  const rig = await openRig();
  const draft = await rig.drafts.open((await rig.add('Groceries')).id);
  draft.edit(() => text('just typed'));
  const whole = await rig.backUp(null);
  expect([
    String(whole.bytes).includes('just typed'),
    whole.lacksEdits,
  ]).toEqual([true, false]);

  draft.edit(() => text('typed later'));
  rig.sql.failWrite(1);
  expect((await rig.backUp()).lacksEdits).toBe(true);
});

test('a recording that is gone is named, and the rest is backed up', async () => {
  const old = await openRig();
  const memo = await old.add('Memo', await old.audio('la la'));
  await old.files.remove(clipPath(memo.body.clip.file));
  const { bytes, leftOut } = await old.backUp();
  expect(leftOut).toMatchObject([
    { note: { title: 'Memo' }, part: 'recording' },
  ]);
  expect(await old.restore(bytes)).toMatchObject({ added: 0 });
  const fresh = await openRig();
  await fresh.restore(bytes);
  expect(await fresh.notes()).toMatchObject([
    { title: 'Memo', body: { clip: null } },
  ]);
});

test('a note that a restore would refuse is named, and the rest is backed up', async () => {
  const old = await openRig();
  await old.add('Damaged', text('a'.repeat(LIMITS.text + 1)));
  await old.add('Groceries');
  const { bytes, leftOut } = await old.backUp();
  expect(leftOut).toMatchObject([{ note: { title: 'Damaged' }, part: 'note' }]);
  expect(await (await openRig()).restore(bytes)).toMatchObject({ added: 1 });
});

describe.each([PASSPHRASE, null])(
  'with the passphrase %p, the last good backup stands after',
  passphrase => {
    const spoiling = spoil => rig => {
      const { contents } = rig.folders;
      contents.set = (name, bytes) =>
        Map.prototype.set.call(contents, name, spoil(bytes));
    };
    const failing = message => rig => {
      rig.folders.whileWriting = () => Promise.reject(new Error(message));
    };

    test.each([
      [
        'a write that is silently cut short',
        spoiling(bytes => bytes.subarray(0, 3000)),
        'notReadBack',
      ],
      [
        'a write that is silently changed',
        spoiling(bytes => withFlippedBit(bytes, 1560)),
        'notReadBack',
      ],
      ['a folder that fails', failing('EIO'), 'unknown'],
      ['a full folder', failing('No space left on device'), 'full'],
      ['a full phone', rig => (rig.files.room = 100), 'full'],
      ['no room for the snapshot', rig => (rig.sql.full = true), 'full'],
      [
        'Cancel',
        (rig, stopper) => (rig.folders.whileWriting = () => stopper.abort()),
        'cancelled',
      ],
    ])('%s', async (_, arrange, fault) => {
      const rig = await openRig();
      await rig.add('Groceries');
      const good = await rig.backUp(passphrase);
      rig.clock.advance(DAY);
      const stopper = new AbortController();
      arrange(rig, stopper);

      expect(
        await rig.backUp(passphrase, { signal: stopper.signal }).catch(faultOf),
      ).toBe(fault);
      expect([...rig.folders.contents]).toEqual([[good.fileName, good.bytes]]);
      expect((await rig.backups.status()).backedUpAt).toBe(NOW);
      expect(rig.filesIn('tmp')).toEqual([]);
      expect(rig.gate.isLocked()).toBe(false);
    });
  },
);

describe('a backup is overdue', () => {
  async function overdueAfter(rig, days: number) {
    rig.clock.advance(days * DAY);
    return (await rig.backups.status()).overdue;
  }

  test('two weeks after the first note, and again two weeks after the hint is dismissed', async () => {
    const rig = await openRig();
    expect(await overdueAfter(rig, 100)).toBe(false);
    await rig.add('Groceries');
    expect(await overdueAfter(rig, 13)).toBe(false);
    expect(await overdueAfter(rig, 1)).toBe(true);
    await rig.backups.dismissHint();
    expect(await overdueAfter(rig, 13)).toBe(false);
    expect(await overdueAfter(rig, 1)).toBe(true);
  });

  test('two weeks after the first change since the last one, even if that note keeps changing', async () => {
    const rig = await openRig();
    const { id } = await rig.add('Diary');
    await rig.backUp();
    expect(await overdueAfter(rig, 100)).toBe(false);
    for (let day = 1; day <= 14; day++) {
      await rig.edit(id, text(`Day ${day}`));
      expect(await overdueAfter(rig, 1)).toBe(day === 14);
    }
  });

  test('two weeks after old notes have arrived, and not at once', async () => {
    const old = await openRig();
    await old.add('Groceries');
    const fresh = await openRig();
    fresh.clock.advance(100 * DAY);
    await fresh.restore((await old.backUp()).bytes);
    expect(await overdueAfter(fresh, 0)).toBe(false);
    expect(await overdueAfter(fresh, 14)).toBe(true);
  });
});
