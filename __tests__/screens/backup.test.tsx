import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, settle } from '../../test/app';
import { editJson, forge } from '../../test/backup/forge';
import { DAY, openRig, PASSPHRASE } from '../../test/backup/notebooks';
import { launchWith, shows, tap, textNote, type } from '../../test/lists';
import { withFlippedBit } from '../../test/streams';

async function startBackup() {
  const app = await launchWith([textNote('Groceries')]);
  await tap('Settings');
  await tap(/^Back up/);
  return app;
}

async function choose(first = PASSPHRASE, repeat = first) {
  await type('Passphrase', first);
  await type('Repeat passphrase', repeat);
  await tap('Continue');
}

test('a new passphrase must be long enough and typed twice before a folder is asked for', async () => {
  const { folders } = (await startBackup()).services;
  await choose('');
  shows('Enter a passphrase.');
  await choose('short');
  shows('Use at least 8 characters.');
  await choose(PASSPHRASE, 'something else');
  shows("The passphrases don't match.");
  expect(folders.asked).toBe(0);

  folders.cancels = true;
  await choose();
  shows('Backup cancelled – no folder access.');
  shows(/^No backup yet/);
});

test('a backup without encryption takes a second yes', async () => {
  const { folders } = (await startBackup()).services;
  await tap('Back up without encryption');
  expect(folders.asked).toBe(0);
  await tap("Don't encrypt");
  await screen.findByText('Backup saved');
  expect(folders.names()).toEqual([expect.stringMatching(/\.tar$/)]);
  await tap('OK');
  shows(/^Last backup/);
  expect(folders.held).toBe(0);
});

test('the screen stays on during a backup, and Cancel leaves no file', async () => {
  const { folders, display } = (await startBackup()).services;
  const keepScreenOn = jest.spyOn(display, 'keepOn');
  let resume;
  folders.whileWriting = () => new Promise(resolve => (resume = resolve));
  await choose();
  shows('Backing up');
  expect(keepScreenOn).toHaveBeenLastCalledWith(true);

  await tap('Cancel');
  await settle(resume);
  shows('Backup cancelled');
  expect(screen.queryByText('Backing up')).toBeNull();
  expect(folders.names()).toEqual([]);
  expect(keepScreenOn).toHaveBeenLastCalledWith(false);
});

test('a backup that fails says why', async () => {
  const { files } = (await startBackup()).services;
  files.room = 0;
  await choose();
  shows(/^There isn't enough space/);
  await tap('OK');
  shows(/^No backup yet/);
});

test('each backup that cannot be restored gets its own message', async () => {
  const old = await openRig();
  await old.add('Groceries');
  const { bytes } = await old.backUp(null);
  const newer = await forge(
    bytes,
    editJson('backup.json', label => label.version++),
  );
  const { services, store } = await launchApp();
  await tap('Settings');
  await tap(/^Restore or import/);

  for (const [file, words] of [
    [newer, /newer version/],
    [withFlippedBit(bytes, 1560), /is damaged/],
    [bytes.subarray(0, 3000), /is incomplete/],
    [bytes, /enough space/],
  ]) {
    services.sql.full = file === bytes;
    services.filePicker.offered = { file };
    await tap('Choose files');
    if (file !== newer) await tap('Restore');
    shows(words);
    shows('Nothing was changed.');
    await tap('OK');
  }
  expect(await store.transfer.outlines()).toEqual([]);
});

test('the hint appears on returning to the app, and stays dismissed', async () => {
  const hint = 'Your notes are only on this phone.';
  const { phone, services } = await launchWith([textNote('Groceries')]);
  await settle(() => services.lifecycle.go('background'));
  services.clock.set(services.clock.now() + 15 * DAY);
  await settle(() => services.lifecycle.go('foreground'));
  shows(hint);
  await tap('Not now');
  expect(screen.queryByText(hint)).toBeNull();
  await restartApp(phone);
  expect(screen.queryByText(hint)).toBeNull();
});

describe('with locked notes', () => {
  const LOCK = 'the lock of this phone';

  async function lockAndClose({ lock }, ids) {
    await (await lock.prepare(LOCK)).turnOn();
    await lock.setLocked(ids, true);
    await lock.close();
  }

  async function enter(passphrase) {
    await type('Passphrase', passphrase);
    await tap('Continue');
  }

  async function startRestore({ services }, file) {
    services.filePicker.offered = { file };
    await tap('Settings', /^Restore or import/, 'Choose files');
    await enter(PASSPHRASE);
    await tap('Restore');
  }

  test('a backup opens the lock first, and must be encrypted', async () => {
    const app = await launchWith([textNote('Diary')]);
    await settle(() => lockAndClose(app, app.ids));
    await tap('Settings', /^Back up/);
    await enter(LOCK);
    expect(screen.queryByText('Back up without encryption')).toBeNull();
    await choose();
    shows('Backup saved');
  });

  test("a fresh install needs only the backup's passphrase, and sets up a lock of its own", async () => {
    const old = await openRig();
    const note = await old.add('Diary');
    await lockAndClose(old, [note.id]);
    await old.lock.open(LOCK);
    const { bytes } = await old.backUp();

    const app = await launchApp();
    await startRestore(app, bytes);
    await choose('a new lock');
    await tap("I've written it down");
    shows('Restored 1 note');
    expect(await app.store.notes.get(note.id)).toEqual({
      ...note,
      locked: true,
    });
  });

  test('a restore asks for the lock when it meets a note that has been locked since', async () => {
    const app = await launchWith([textNote('Diary')]);
    let backup;
    await settle(async () => {
      backup = await (await openRig(app.phone)).backUp();
      await lockAndClose(app, app.ids);
    });
    await startRestore(app, backup.bytes);
    shows('The lock is needed');
    await tap('OK');
    await enter(LOCK);
    shows('1 note was already here.');
  });
});
