import { isValiError } from 'valibot';
import { DataDamaged } from '../model/bytes';
import { GIGABYTE, IMPORT_LIMITS, MEGABYTE } from './limits';

type ReasonKey =
  | 'attachment'
  | 'backupAmongOthers'
  | 'damaged'
  | 'empty'
  | 'encryptedEvernote'
  | 'encryptedJoplin'
  | 'encryptedNotally'
  | 'encryptedStandardNotes'
  | 'encryptedZip'
  | 'fileTooLarge'
  | 'image'
  | 'linkedFile'
  | 'missing'
  | 'noNotes'
  | 'notText'
  | 'packing'
  | 'recording'
  | 'reminder'
  | 'split'
  | 'textTooLarge'
  | 'tooManyNotes'
  | 'trashed'
  | 'unknown'
  | 'unlocked'
  | 'unreadable';

export interface Reason {
  readonly key: ReasonKey;
  readonly limit?: number;
}

/** Says that a file, a note or an attachment was left out or changed, and why. */
export interface Remark {
  /** Blank for a note with neither title nor text. */
  readonly name: string;
  readonly reason: Reason;
}

export class Refused extends Error {
  constructor(readonly reason: Reason) {
    super(`Cannot be imported: ${reason.key}`);
  }
}

/** Stops the whole import, where any other refusal leaves out one thing. */
class TooManyNotes extends Refused {}

/** The note came in, though not quite as it was. */
export function isChange({ reason }: Remark): boolean {
  return reason.key === 'split' || reason.key === 'unlocked';
}

/** Throws the error again unless the input is at fault. */
export function reasonOf(error: unknown): Reason {
  if (error instanceof TooManyNotes) throw error;
  if (error instanceof Refused) return error.reason;
  if (error instanceof DataDamaged || isValiError(error)) {
    return { key: 'damaged' };
  }
  throw error;
}

export function checkFileSize(bytes: number): void {
  const most = IMPORT_LIMITS.fileBytes;
  if (bytes > most) {
    throw new Refused({ key: 'fileTooLarge', limit: most / GIGABYTE });
  }
}

export function checkTextSize(bytes: number): void {
  const most = IMPORT_LIMITS.textBytes;
  if (bytes > most) {
    throw new Refused({ key: 'textTooLarge', limit: most / MEGABYTE });
  }
}

export function checkNoteCount(count: number): void {
  const limit = IMPORT_LIMITS.notes;
  if (count > limit) throw new TooManyNotes({ key: 'tooManyNotes', limit });
}
