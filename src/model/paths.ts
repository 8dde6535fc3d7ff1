import { newId } from './id';

/** The layout of the app's private folder. */
export const DATABASE_FILE = 'notes.db';
export const GUARD_FILE = 'guard.json';
export const AUDIO_FOLDER = 'audio';
/** Emptied at every launch. */
export const TEMP_FOLDER = 'tmp';

export function clipPath(file: string): string {
  if (!/^[\w-]+(\.\w+)+$/.test(file)) throw new Error('Not a clip name');
  return `${AUDIO_FOLDER}/${file}`;
}

export function newTempPath(extension: string): string {
  return `${TEMP_FOLDER}/${newId()}.${extension}`;
}

const SEALED = '.sealed';

export function isSealed(file: string): boolean {
  return file.endsWith(SEALED);
}

export function sealedName(file: string): string {
  return file + SEALED;
}

export function plainName(file: string): string {
  return isSealed(file) ? file.slice(0, -SEALED.length) : file;
}

export function extensionOf(file: string): string {
  return file.slice(file.lastIndexOf('.') + 1);
}
