import fs from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { AUDIO_FOLDER, TEMP_FOLDER } from '../../src/model/paths';
import type { PrivateFiles } from '../../src/ports/files';

/** Answers after exactly one turn of the event loop, so that tests can count on the order. */
async function nextTurn<T>(work: () => T): Promise<T> {
  await setImmediate();
  return work();
}

/** The private folder on a real directory. Lower `room` to fill the disk. */
export function fakeFiles(root: string): PrivateFiles & { room: number } {
  const at = (path: string) => join(root, path);
  for (const folder of [AUDIO_FOLDER, TEMP_FOLDER]) {
    fs.mkdirSync(at(folder), { recursive: true });
  }

  function take(bytes: number) {
    if (bytes > files.room) throw new Error('ENOSPC (No space left on device)');
    files.room -= bytes;
  }

  const files: PrivateFiles & { room: number } = {
    room: Number.MAX_SAFE_INTEGER,
    list: folder => nextTurn(() => [...fs.readdirSync(at(folder))]),
    size: path =>
      nextTurn(
        () => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
      ),
    read: (path, offset, length) =>
      nextTurn(() => {
        const bytes = new Uint8Array(length);
        const handle = fs.openSync(at(path), 'r');
        const count = fs.readSync(handle, bytes, 0, length, offset);
        fs.closeSync(handle);
        // Android would pad the rest with zeros.
        if (count < length) throw new Error('Read past the end of a file');
        return bytes;
      }),
    append: (path, bytes) =>
      nextTurn(() => {
        take(bytes.length);
        fs.appendFileSync(at(path), bytes);
      }),
    copy: (from, to) =>
      nextTurn(() => {
        take(fs.statSync(at(from)).size);
        fs.copyFileSync(at(from), at(to), fs.constants.COPYFILE_EXCL);
      }),
    move: (from, to) =>
      nextTurn(() => {
        fs.linkSync(at(from), at(to));
        fs.unlinkSync(at(from));
      }),
    remove: path => nextTurn(() => fs.rmSync(at(path), { force: true })),
    freeBytes: () => nextTurn(() => files.room),
  };
  return files;
}
