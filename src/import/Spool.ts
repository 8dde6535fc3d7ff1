import { DataTruncated, type ByteSink, type ByteSource } from '../model/bytes';
import type { PrivateFiles } from '../ports/files';
import { fileSink } from '../streams/files';
import { Scratch } from '../streams/Scratch';
import type { StoredEntry } from './entry';
import type { Pace } from './Pace';

/** One call to the phone serves the many small entries that lie side by side in an archive. */
const WINDOW_BYTES = 256 * 1024;
const PIECE_BYTES = 32 * 1024;

/** The temporary files of one import, all under names of our own. */
export class Spool {
  private readonly scratch: Scratch;
  private window?: { path: string; start: number; bytes: Uint8Array };

  constructor(
    private readonly files: PrivateFiles,
    private readonly pace: Pace,
  ) {
    this.scratch = new Scratch(files);
  }

  /** `create` makes the file at the path that it is given. */
  async take(
    name: string,
    create: (path: string) => Promise<void>,
  ): Promise<StoredEntry> {
    const path = this.scratch.newPath('import');
    await create(path);
    const size = (await this.files.size(path)) ?? 0;
    const range = (offset: number, length: number) =>
      this.range(path, size, offset, offset + length);
    return { name, size, path, range, open: () => range(0, size) };
  }

  /** `fill` must end the sink. */
  write(
    name: string,
    fill: (sink: ByteSink) => Promise<void>,
  ): Promise<StoredEntry> {
    return this.take(name, path => fill(fileSink(this.files, path)));
  }

  clear(): Promise<void> {
    return this.scratch.clear();
  }

  private range(path: string, size: number, at: number, end: number) {
    const source: ByteSource = async () => {
      if (end > size) throw new DataTruncated('The file ends early');
      if (at >= end) return null;
      await this.pace.rest();
      const stop = Math.min(end, at + PIECE_BYTES);
      let { window } = this;
      if (
        window?.path !== path ||
        at < window.start ||
        stop > window.start + window.bytes.length
      ) {
        const length = Math.min(WINDOW_BYTES, size - at);
        const bytes = await this.files.read(path, at, length);
        this.window = window = { path, start: at, bytes };
      }
      const { start, bytes } = window;
      const piece = bytes.subarray(at - start, stop - start);
      at = stop;
      return piece;
    };
    return source;
  }
}
