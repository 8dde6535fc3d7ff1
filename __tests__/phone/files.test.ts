import { phoneFilePicker } from '../../src/phone/filePicker';
import { phoneFiles } from '../../src/phone/files';
import { phoneFolders } from '../../src/phone/folders';
import { phoneLifecycle } from '../../src/phone/lifecycle';
import { fakeFileLibraries, ROOT } from '../../test/fakes/fileLibraries';

describe.each(['android', 'ios'])('on %s', os => {
  test('private files keep their bytes through appends, a copy and a move', async () => {
    const files = phoneFiles(fakeFileLibraries(os));
    await files.append('tmp/a', Uint8Array.of(9, 0, 255, 9).subarray(1, 3));
    await files.append('tmp/a', Uint8Array.of(7));
    await files.copy('tmp/a', 'tmp/b');
    await files.move('tmp/b', 'audio/c');
    expect(await files.list('audio')).toEqual(['c']);
    expect([await files.size('audio/c'), await files.size('tmp/b')]).toEqual([
      3,
      null,
    ]);
    expect([...(await files.read('audio/c', 1, 2))]).toEqual([255, 7]);
    expect(await files.freeBytes()).toBe(5000);
  });

  test('removing fails only if the file stays', async () => {
    const libraries = fakeFileLibraries(os);
    const files = phoneFiles(libraries);
    await expect(files.remove('tmp/a')).resolves.toBeUndefined();
    await files.append('tmp/a', Uint8Array.of(1));
    jest
      .spyOn(libraries.blobUtil.fs, 'unlink')
      .mockRejectedValueOnce(new Error('busy'));
    await expect(files.remove('tmp/a')).rejects.toThrow('busy');
    await files.remove('tmp/a');
    expect(await files.list('tmp')).toEqual([]);
  });

  test('every launch sets the backup flag, where there is one', async () => {
    const libraries = fakeFileLibraries(os);
    await phoneFiles(libraries).list('tmp');
    await phoneFiles(libraries).list('tmp');
    expect(libraries.excluded).toEqual(os === 'ios' ? [ROOT, ROOT] : []);
  });

  test('a folder that could not be made at launch is made later', async () => {
    const libraries = fakeFileLibraries(os);
    jest
      .spyOn(libraries.blobUtil.fs, 'mkdir')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await phoneFiles(libraries).list('audio')).toEqual([]);
  });

  test.each(['Plain.txt', '100%.txt', '50%25 a%2Fb #1 + é 会.txt'])(
    '%s is written, copied, read back and removed under its own name',
    async name => {
      const libraries = fakeFileLibraries(os);
      await phoneFiles(libraries).append('audio/a.m4a', Buffer.from('clip'));
      const folder = await phoneFolders({ ...libraries, root: ROOT }).choose();

      await folder.writeText(name, 'héllo');
      await folder.writeCopy(`copy ${name}`, 'audio/a.m4a');
      expect(libraries.chosenFiles()).toEqual({
        [name]: 'héllo',
        [`copy ${name}`]: 'clip',
      });

      await folder.readCopy(`copy ${name}`, 'tmp/back');
      expect(await phoneFiles(libraries).size('tmp/back')).toBe(4);

      await folder.remove(name);
      await folder.remove(name);
      expect((await folder.list()).map(each => each.normalize())).toEqual([
        `copy ${name}`,
      ]);
      await folder.release();
      expect(libraries.grants.size).toBe(0);
    },
  );

  test('picking leaves the originals alone, and no copy behind', async () => {
    const libraries = fakeFileLibraries(os);
    const files = phoneFiles(libraries);
    await files.list('tmp');
    libraries.addToChosen('50% #1.txt', 'milk');
    libraries.addToChosen('unread.txt', 'eggs');

    const picked = await phoneFilePicker({ ...libraries, root: ROOT }).pick();
    expect(picked.map(file => file.name)).toEqual(['50% #1.txt', 'unread.txt']);
    await picked[0].copyTo('tmp/a');
    for (const file of picked) await file.release();

    expect(await files.size('tmp/a')).toBe(4);
    expect(Object.values(libraries.chosenFiles())).toEqual(['milk', 'eggs']);
    expect(libraries.inbox()).toEqual([]);
  });

  test('a cancel picks no file, and any other failure is passed on', async () => {
    const libraries = fakeFileLibraries(os);
    const picker = phoneFilePicker({ ...libraries, root: ROOT });
    jest
      .spyOn(libraries.picker, 'pick')
      .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
      .mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
    expect(await picker.pick()).toEqual([]);
    await expect(picker.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('a cancel or a refusal gives no folder, and any other failure is passed on', async () => {
    const libraries = fakeFileLibraries(os);
    const folders = phoneFolders({ ...libraries, root: ROOT });
    jest
      .spyOn(libraries.picker, 'pickDirectory')
      .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
      .mockResolvedValueOnce({
        uri: 'file:///Shared/',
        error: 'sourceAccessError',
      })
      .mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
    expect(await folders.choose()).toBeNull();
    expect(await folders.choose()).toBeNull();
    await expect(folders.choose()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

test('a file that iCloud Drive keeps off the phone is listed under its own name', async () => {
  const libraries = fakeFileLibraries('ios');
  libraries.addToChosen('.Plan.txt.icloud', '');
  const folder = await phoneFolders({ ...libraries, root: ROOT }).choose();
  expect(await folder.list()).toEqual(['Plan.txt']);
});

test('only leaving the screen and coming back count as changes of presence', () => {
  const listeners = new Set();
  const emit = state => listeners.forEach(listener => listener(state));
  const seen = [];
  const stop = phoneLifecycle({
    currentState: 'active',
    addEventListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  }).subscribe(presence => seen.push(presence));

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emit);
  stop();
  emit('background');
  expect(seen).toEqual(['background', 'foreground']);
});
