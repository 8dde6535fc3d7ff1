import { joinBytes, type ByteSink, type ByteSource } from '../model/bytes';
import type { PrivateFiles } from '../ports/files';
import { StorageFull } from '../store/errors';
import { stopIfCancelled, type Watch } from './watch';

const PIECE_BYTES = 1024 * 1024;

/** Refuses at once a job that would fill the disk before it failed. */
export async function requireRoom(
  files: PrivateFiles,
  bytes: number,
): Promise<void> {
  if ((await files.freeBytes()) < bytes)
    throw new StorageFull('There is no room for it');
}

export async function fileSource(
  files: PrivateFiles,
  path: string,
  { signal, onProgress }: Watch = {},
): Promise<ByteSource> {
  const size = await files.size(path);
  if (size === null) throw new Error('The file does not exist');
  let offset = 0;
  return async () => {
    stopIfCancelled(signal);
    if (offset === size) return null;
    const length = Math.min(PIECE_BYTES, size - offset);
    const piece = await files.read(path, offset, length);
    offset += length;
    onProgress?.(offset / size);
    return piece;
  };
}

/** Gathers small writes, since each call to the phone has a cost of its own. The file must not exist. */
export function fileSink(files: PrivateFiles, path: string): ByteSink {
  const pieces: Uint8Array[] = [];
  let held = 0;

  function flush() {
    held = 0;
    return files.append(path, joinBytes(pieces.splice(0)));
  }

  return {
    async write(bytes) {
      pieces.push(bytes);
      held += bytes.length;
      if (held >= PIECE_BYTES) await flush();
    },
    end: flush,
  };
}
