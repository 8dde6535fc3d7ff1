import { clipPath } from '../model/paths';

export interface BorrowedClip {
  /** A playable file in the private folder, until it is released. */
  readonly path: string;
  /** Without the dot. */
  readonly extension: string;
  release(): Promise<void>;
}

/** Every clip passes through here on its way into a note and out of it. */
export interface ClipVault {
  /** Takes a playable file of the audio folder, and returns the name that the note stores. */
  keep(noteId: string, recordedFile: string): Promise<string>;
  borrow(noteId: string, file: string): Promise<BorrowedClip>;
}

export const plainVault: ClipVault = {
  keep: (_noteId, recordedFile) => Promise.resolve(recordedFile),
  borrow: (_noteId, file) =>
    Promise.resolve({
      path: clipPath(file),
      extension: file.slice(file.lastIndexOf('.') + 1),
      release: () => Promise.resolve(),
    }),
};
