import type { ByteSink, ByteSource } from '../model/bytes';
import { clipPath, extensionOf } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import { LockClosed } from '../ports/sealer';
import { fileSource } from '../streams/files';

export interface BorrowedClip {
  /** A playable file in the private folder, until it is released. */
  readonly path: string;
  /** Without the dot. */
  readonly extension: string;
  release(): Promise<void>;
}

export interface ClipStream {
  readonly size: number;
  readonly extension: string;
  readonly source: ByteSource;
}

/** Every clip passes through here on its way into a note and out of it. */
export interface ClipVault {
  /** Takes a playable file of the audio folder, and returns the name that the note stores. */
  keep(noteId: string, recordedFile: string): Promise<string>;
  borrow(noteId: string, file: string): Promise<BorrowedClip>;
  /** Writes the same sound under another name, sealed if that name says so. Throws `LockClosed` or `SealBroken`. */
  copy(file: string, name: string): Promise<void>;
  /** The playable bytes, with no copy on the disk. Null when the file is missing. Throws `LockClosed` or `SealBroken`. */
  read(noteId: string, file: string): Promise<ClipStream | null>;
  /** For a locked note, which need not exist yet: the name that it stores, and the sink for the playable bytes. */
  seal(
    noteId: string,
    plainName: string,
    sink: ByteSink,
  ): { file: string; sink: ByteSink };
}

export function createPlainVault(files: PrivateFiles): ClipVault {
  return {
    keep: (_noteId, recordedFile) => Promise.resolve(recordedFile),
    borrow: (_noteId, file) =>
      Promise.resolve({
        path: clipPath(file),
        extension: extensionOf(file),
        release: () => Promise.resolve(),
      }),
    copy: (file, name) => files.copy(clipPath(file), clipPath(name)),
    async read(_noteId, file) {
      const size = await files.size(clipPath(file));
      if (size === null) return null;
      const source = await fileSource(files, clipPath(file));
      return { size, extension: extensionOf(file), source };
    },
    seal() {
      throw new LockClosed('There is no key');
    },
  };
}
