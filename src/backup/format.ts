import { isAge } from '../encryption/ageHeader';
import { isOwnHeader, isTar, textUpToNul } from '../streams/tar/header';

export const FORMAT = 'privacy-notes-backup';
export const VERSION = 1;

/** Every entry lies in this folder. */
export const ROOT = 'privacy-notes/';

/** In the order of the archive. Each page of notes is followed by its recordings. */
export const ENTRIES = {
  summary: 'backup.json',
  settings: 'settings.json',
  categories: 'categories.json',
  page: (number: number) => `notes/${String(number).padStart(6, '0')}.json`,
  recording: (file: string) => `audio/${file}`,
  checksums: 'SHA256SUMS',
} as const;

/** A page ends with the note that takes it past this many characters and bytes of recordings. */
export const PAGE_LENGTH = 256 * 1024;

/** A full page that ends with the largest possible sketch is well below it. */
export const LARGEST_JSON = 16 * 1024 * 1024;

/** Goes by a file's first 512 bytes. Any age file counts, since nothing more shows without its passphrase. */
export function isBackup(start: Uint8Array): boolean {
  if (isAge(start)) return true;
  const name = textUpToNul(start.subarray(0, 100));
  // Another program's tar may start with the same entry, and have the rest in any order.
  return (
    name === ROOT + ENTRIES.summary && (!isTar(start) || isOwnHeader(start))
  );
}
