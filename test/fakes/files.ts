import { constants, mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { AUDIO_FOLDER, TEMP_FOLDER } from '../../src/model/paths';
import type { PrivateFiles } from '../../src/ports/files';

/** The private folder on a real directory. Lower `room` to fill the disk. */
export function createNodeFiles(root: string): PrivateFiles & { room: number } {
  const at = (path: string) => join(root, path);
  for (const folder of [AUDIO_FOLDER, TEMP_FOLDER]) {
    mkdirSync(at(folder), { recursive: true });
  }

  function take(bytes: number) {
    if (bytes > files.room) throw new Error('ENOSPC (No space left on device)');
    files.room -= bytes;
  }

  const files: PrivateFiles & { room: number } = {
    room: Number.MAX_SAFE_INTEGER,
    list: folder => fs.readdir(at(folder)),
    size: path =>
      fs.stat(at(path)).then(
        stats => stats.size,
        () => null,
      ),
    async read(path, offset, length) {
      const handle = await fs.open(at(path));
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle.read(bytes, 0, length, offset);
        // Android would pad the rest with zeros.
        if (bytesRead < length) throw new Error('Read past the end of a file');
        return bytes;
      } finally {
        await handle.close();
      }
    },
    async append(path, bytes) {
      take(bytes.length);
      await fs.appendFile(at(path), bytes);
    },
    async copy(from, to) {
      take((await fs.stat(at(from))).size);
      await fs.copyFile(at(from), at(to), constants.COPYFILE_EXCL);
    },
    async move(from, to) {
      await fs.link(at(from), at(to));
      await fs.unlink(at(from));
    },
    remove: path => fs.rm(at(path), { force: true }),
    freeBytes: () => Promise.resolve(files.room),
  };
  return files;
}
