import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { phoneFilePicker } from '../../src/phone/filePicker';
import { settle } from '../../test/app';
import {
  DUE,
  EDITED,
  keepNote,
  MADE,
  mp4Of,
  SAMPLES,
  takeout,
  zipOf,
} from '../../test/import/samples';
import { launchWith, tap, textNote, titles, type } from '../../test/lists';
import { PASSPHRASE } from '../../test/lock';

const SLOW = { timeout: 20_000 };
const see = (text: string | RegExp) => screen.findByText(text, {}, SLOW);

async function openImport(notes = [], settings = {}) {
  const app = await launchWith(notes, settings);
  await tap('Settings', /Restore or import/);
  const filesIn = folder => readdirSync(join(app.phone.folder, folder));
  return {
    ...app,
    filesIn,
    stored: () => app.store.transfer.outlines(),
    async choose(files) {
      app.services.filePicker.offered = files;
      await tap(/^Choose (other )?files/);
    },
    expectTidy() {
      expect(filesIn('tmp')).toEqual([]);
      expect(app.services.filePicker.held).toBe(0);
      expect(app.gate.isLocked()).toBe(false);
      expect(app.services.display.keptOn).toBe(false);
    },
  };
}

async function accept(notes: string) {
  await see(`Import ${notes}`);
  await tap(`Import ${notes}`);
  await see(`Imported ${notes}`);
}

test('shows what was found and left out, and writes only when told to', async () => {
  const { choose, stored, store, expectTidy } = await openImport();
  const garden = await store.categories.add({
    name: 'garden',
    color: '#6A9150',
  });
  await choose({ 'takeout.zip': zipOf(takeout()) });

  await see('Found 3 new notes');
  await see('From Google Keep');
  await see('• Seeds – bed.jpeg');
  await see(/In the trash of the other app.*"Keep deleted/);
  await see('• Weeds');
  expect(await stored()).toEqual([]);

  await accept('3 notes');
  expect(await stored()).toMatchObject([
    {
      title: 'Seeds',
      pinned: true,
      categoryId: garden.id,
      createdAt: new Date(MADE).toISOString(),
      updatedAt: new Date(EDITED).toISOString(),
    },
    { title: 'Tools', type: 'checklist' },
    { title: '.old', archived: true },
  ]);
  expectTidy();
  await tap('Show notes');
  expect(titles()).toEqual(['Seeds', 'Tools']);
});

async function editNote({ stored, store, services }, title) {
  const { id } = (await stored()).find(note => note.title === title);
  const before = await store.notes.get(id);
  await settle(() => services.clock.advance(1000));
  await settle(() =>
    store.notes.save({ id, before, after: textNote(title, 'mine') }),
  );
}

async function lockAll({ stored, lock }) {
  const ids = (await stored()).map(note => note.id);
  await settle(async () => {
    await (await lock.prepare(PASSPHRASE)).turnOn();
    await lock.setLocked(ids, true);
    await lock.close();
  });
}

async function textsIn({ stored, store }) {
  const notes = (await stored()).map(({ id }) => store.notes.get(id));
  return (await Promise.all(notes)).map(note => note.body.text);
}

test('a second import adds nothing, even after edits, but takes a file that has changed', async () => {
  const app = await openImport([], { keepDeleted: true });
  const { choose, stored } = app;
  const twin = JSON.stringify(keepNote({ textContent: 'same' }));
  const files = {
    'takeout.zip': zipOf(takeout()),
    '1.json': twin,
    '2.json': twin,
    'Plan.txt': 'rest',
    'Door.txt': '1234',
  };
  await choose(files);
  await see('Of these, in the trash');
  await accept('8 notes');

  await editNote(app, 'Seeds');
  await choose(files);
  await see('You already have these 8 notes.');
  expect(await stored()).toHaveLength(8);

  await choose({ ...files, 'Door.txt': '5678' });
  await accept('1 note');
  await choose({ 'Door.txt': '5678' });
  await see('Nothing new to import');
});

test.each([
  ['no date', ''],
  ['a date that was typed', '---\nupdated: 2024-01-02\n---\n'],
])(
  'a file with %s that changed to the same length is not lost to an edit here',
  async (_, top) => {
    const app = await openImport();
    await app.choose({ 'Door.md': `${top}1234` });
    await accept('1 note');
    await editNote(app, 'Door');
    await app.choose({ 'Door.md': `${top}5678` });
    await accept('1 note');
    await app.choose({ 'Door.md': `${top}5678` });
    await see('You already have this note.');
    expect(await textsIn(app)).toEqual(['mine', '5678']);
  },
);

test('a note that was locked since does not come back in plain, nor does its next version', async () => {
  const app = await openImport();
  const { choose, stored, services } = app;
  const dated = { 'a.json': JSON.stringify(keepNote({ textContent: 'key' })) };
  await choose({ ...dated, 'Door.txt': '1234' });
  await accept('2 notes');
  await lockAll(app);
  await settle(() => services.clock.advance(1000));
  await choose(dated);
  await see('You already have this note.');

  await choose({ 'Door.txt': '5678' });
  await see('Enter your passphrase');
  await type('Passphrase', PASSPHRASE);
  await tap('Continue');
  await accept('1 note');
  for (const code of ['1234', '5678']) {
    await settle(() => services.clock.advance(1000));
    await choose({ 'Door.txt': code });
    await see('You already have this note.');
  }
  expect(await textsIn(app)).toEqual(['key', '1234', '5678']);
  expect((await stored()).filter(note => !note.locked)).toEqual([]);
  app.expectTidy();
});

test('finding nothing is not called success', async () => {
  const { choose, expectTidy } = await openImport();
  await choose({});
  await see('Bring your notes here');
  await choose({
    'photos.zip': zipOf({ 'Takeout/a.jpg': 'picture' }),
    'cloud.txt': new Error('Offline'),
  });
  await see('No notes to import');
  await see('No notes were found in it.');
  await see(/^Couldn't be opened/);
  expect(screen.queryByText(/^Imported/)).toBeNull();
  expectTidy();
});

test('a 20 MB text file is split with a message, and the list still opens', async () => {
  const { choose } = await openImport([textNote('Mine', '', { pinned: true })]);
  await choose({ 'Log.txt': `${'x'.repeat(99)}\n`.repeat(200_000) });
  await see('Too long for one note, so split into several.');
  await accept('200 notes');
  await tap('Show notes');
  expect(titles().slice(0, 3)).toEqual(['Mine', 'Log (1/200)', 'Log (2/200)']);
});

test('a recording keeps its bytes and true extension, and a reminder is armed', async () => {
  const { choose, services, filesIn, phone, stored, expectTidy } =
    await openImport();
  const files = { 'backup.zip': zipOf(SAMPLES.quillpad.contents()) };
  services.audio.durationOf = async () => null;
  await choose(files);
  await see(/^Only AAC recordings that this phone can play/);
  await accept('2 notes');
  expect(filesIn('audio')).toEqual([]);

  services.audio.durationOf = async () => 4000;
  await choose(files);
  await accept('1 note');
  const [clip] = filesIn('audio');
  expect(clip).toMatch(/\.m4a$/);
  expect(readFileSync(join(phone.folder, 'audio', clip))).toEqual(
    Buffer.from(mp4Of()),
  );
  expect((await stored()).at(-1)).toMatchObject({
    type: 'audio',
    title: 'Talk',
  });
  expect(await services.alarms.pending()).toMatchObject([
    { at: DUE, title: 'Talk' },
  ]);
  expectTidy();
});

test('Cancel while reading, Cancel at the preview and Back all change nothing', async () => {
  const { choose, services, stored, store, expectTidy } = await openImport();
  const files = { 'takeout.zip': zipOf(takeout()) };
  const release = services.sql.hold(/settings/);
  await choose(files);
  await see('Reading your files');
  expect(services.display.keptOn).toBe(true);
  await tap('Cancel');
  await settle(release);
  await see('Bring your notes here');
  expectTidy();

  for (const way of ['Cancel', 'Back']) {
    await choose(files);
    await see('Found 3 new notes');
    await tap(way);
    expectTidy();
  }
  expect(await stored()).toEqual([]);
  expect(await store.categories.all()).toEqual([]);
});

test('a full disk and too many notes each get their own message', async () => {
  const { choose, services, stored, expectTidy } = await openImport();
  services.files.room = 2;
  await choose({ 'a.txt': 'milk' });
  await see(/isn't enough room/);

  services.files.room = Number.MAX_SAFE_INTEGER;
  await choose({ 'a.txt': 'milk' });
  await see('Import 1 note');
  services.sql.full = true;
  await tap('Import 1 note');
  await see(/isn't enough room/);

  services.sql.full = false;
  await choose({
    'notes.json': JSON.stringify({ activeNotes: Array(100_001).fill({}) }),
  });
  await see(/^There are more than 100,000 notes/);
  expect(await stored()).toEqual([]);
  expectTidy();
});

test('every left-out file can be seen', async () => {
  const { choose } = await openImport();
  await choose(
    Object.fromEntries([...'abcdefg'].map(name => [`${name}.png`, 'picture'])),
  );
  await see('No notes to import');
  expect(screen.queryByText(/g\.png/)).toBeNull();
  await tap('Show 2 more');
  await see(/g\.png/);
});

test('our own backup is restored, whatever its name', async () => {
  const { choose, backups, services, store, ids, expectTidy } =
    await openImport([textNote('Kept', 'safe')]);
  await settle(async () =>
    backups.backUp({
      folder: await services.folders.choose(),
      passphrase: null,
    }),
  );
  await settle(() => store.notes.remove(ids));
  const [backup] = services.folders.contents.values();

  await choose({ 'notes.txt': backup, 'a.txt': 'milk' });
  await see(/Choose it on its own/);
  await tap('Cancel');

  await choose({ 'notes.txt': backup });
  await see('Restore this backup?');
  await tap('Restore');
  await see('OK');
  await tap('OK');
  await see('Kept');
  expectTidy();
});

test.each([
  ['its folder, gzipped', ['-z', 'privacy-notes']],
  [
    'its files, in the order of their names',
    [
      'backup.json',
      'categories.json',
      'notes',
      'settings.json',
      'SHA256SUMS',
    ].map(name => `privacy-notes/${name}`),
  ],
  ['the inside of its folder', ['-C', 'privacy-notes', '.']],
])('a backup that was packed again as %s is restored', async (_, contents) => {
  const { choose, backups, services, store, ids, phone, expectTidy } =
    await openImport([textNote('Kept', 'safe')]);
  const folder = await services.folders.choose();
  await settle(() => backups.backUp({ folder, passphrase: null }));
  await settle(() => store.notes.remove(ids));
  const [input] = services.folders.contents.values();
  const cwd = phone.folder;
  execFileSync('tar', ['-xf', '-'], { cwd, input });

  await choose({ a: execFileSync('tar', ['-cf', '-', ...contents], { cwd }) });
  await see('Restore this backup?');
  await tap('Restore');
  await see('Restored 1 note');
  await tap('OK');
  expect((await store.notes.get(ids[0])).body.text).toBe('safe');
  expectTidy();
});

describe("the phone's picker", () => {
  function pickerOn(os, pick) {
    const FileSystem = {
      cp: jest.fn(),
      mv: jest.fn(),
      unlink: jest.fn(),
      exists: async () => true,
    };
    const picker = {
      pick,
      errorCodes: { OPERATION_CANCELED: 'cancelled' },
      isErrorWithCode: error => 'code' in error,
    };
    return {
      ...FileSystem,
      ...phoneFilePicker({
        picker,
        fileAccess: { FileSystem },
        os,
        root: '/notebook',
      }),
    };
  }

  test.each([
    ['android', 'cp', 'mv', 0],
    ['ios', 'mv', 'cp', 1],
  ])(
    "on %s removes only a copy, never the user's file",
    async (os, used, unused, removed) => {
      const pick = jest.fn(async () => [{ uri: 'uri', name: '../a.txt' }]);
      const phone = pickerOn(os, pick);
      const [file] = await phone.pick();
      await file.copyTo('tmp/1');
      await file.release();
      expect(pick).toHaveBeenCalledWith({
        mode: 'import',
        allowMultiSelection: true,
      });
      expect(phone[used]).toHaveBeenCalledWith('uri', '/notebook/tmp/1');
      expect(phone[unused]).not.toHaveBeenCalled();
      expect(phone.unlink).toHaveBeenCalledTimes(removed);
    },
  );

  test('takes only a cancel for no files', async () => {
    const failing = code =>
      pickerOn('ios', () => Promise.reject({ code })).pick();
    expect(await failing('cancelled')).toEqual([]);
    await expect(failing('busy')).rejects.toEqual({ code: 'busy' });
  });
});
