import { fileSink } from '../backup/fileStreams';
import { DataTruncated, type ByteSink, type ByteSource } from '../model/bytes';
import { newId } from '../model/id';
import { TEMP_FOLDER } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import type { StoredEntry } from './entry';
import type { Pace } from './Pace';

/** One call to the phone serves the many small entries that lie side by side in an archive. */
const WINDOW_BYTES = 256 * 1024;
const PIECE_BYTES = 32 * 1024;

/** The temporary files of one import, all under names of our own. */
export class Scratch {
  private readonly paths: string[] = [];

  constructor(
    private readonly files: PrivateFiles,
    private readonly pace: Pace,
  ) {}

  /** `create` makes the file at the path that it is given. */
  async take(
    name: string,
    create: (path: string) => Promise<void>,
  ): Promise<StoredEntry> {
    const path = `${TEMP_FOLDER}/${newId()}.import`;
    this.paths.push(path);
    await create(path);
    return this.entryAt(path, name, (await this.files.size(path)) ?? 0);
  }

  /** `fill` must end the sink. */
  write(
    name: string,
    fill: (sink: ByteSink) => Promise<void>,
  ): Promise<StoredEntry> {
    return this.take(name, path => fill(fileSink(this.files, path)));
  }

  async clear(): Promise<void> {
    for (const path of this.paths.splice(0)) {
      // What stays is removed at the next launch.
      await this.files.remove(path).catch(() => undefined);
    }
  }

  private entryAt(path: string, name: string, size: number): StoredEntry {
    let held: Uint8Array = new Uint8Array(0);
    let heldAt = 0;

    const range = (offset: number, length: number): ByteSource => {
      const end = offset + length;
      return async () => {
        if (offset < 0 || end > size) {
          throw new DataTruncated('The file ends early');
        }
        if (offset >= end) return null;
        await this.pace.rest();
        const stop = Math.min(end, offset + PIECE_BYTES);
        if (offset < heldAt || stop > heldAt + held.length) {
          const wanted = Math.min(WINDOW_BYTES, size - offset);
          held = await this.files.read(path, offset, wanted);
          heldAt = offset;
        }
        const piece = held.subarray(offset - heldAt, stop - heldAt);
        offset += piece.length;
        return piece;
      };
    };

    return { name, size, path, range, open: () => range(0, size) };
  }
}
