/** The layout of the app's private folder. */
export const DATABASE_FILE = 'notes.db';
export const AUDIO_FOLDER = 'audio';
/** Emptied at every launch. */
export const TEMP_FOLDER = 'tmp';

export function clipPath(file: string): string {
  if (!/^[\w-]+(\.\w+)+$/.test(file)) throw new Error('Not a clip name');
  return `${AUDIO_FOLDER}/${file}`;
}
