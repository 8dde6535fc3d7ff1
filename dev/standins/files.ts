import type { PrivateFiles } from '../../src/ports/files';
import { callDisk, diskFull, requireRoom } from './disk/client';

const FULL = 'No space left on device';

export const browserFiles: PrivateFiles = {
  list: folder => callDisk('list', folder),
  size: path => callDisk('size', path),
  read: (path, offset, length) => callDisk('read', path, offset, length),
  async append(path, bytes) {
    requireRoom(FULL);
    await callDisk('append', path, bytes);
  },
  async copy(from, to) {
    requireRoom(FULL);
    await callDisk('copy', from, to);
  },
  move: (from, to) => callDisk('move', from, to),
  remove: path => callDisk('remove', path),
  async freeBytes() {
    if (diskFull.getState().on) return 0;
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export async function readWholeFile(path: string): Promise<Blob> {
  const bytes = await browserFiles.read(
    path,
    0,
    (await browserFiles.size(path)) ?? 0,
  );
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}
