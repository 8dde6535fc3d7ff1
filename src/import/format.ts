import type { Line } from '../model/checklistLines';
import type { Frequency } from '../model/repeat';
import type { Bundle } from './Bundle';
import type { Entry } from './entry';
import type { Reading } from './Reading';
import type { Reason } from './remarks';

export interface Attachment {
  readonly name: string;
  /** A media type, where the app gives one. */
  readonly type?: string;
  /** Absent when the export lacks the file. */
  readonly entry?: Entry;
}

/** A note as another app had it, before any of our limits. Times are in milliseconds. */
export interface FoundNote {
  readonly title: string;
  /** Text made only of checkbox lines becomes a checklist, unless `keepAsText` is set. */
  readonly body: string | readonly Line[];
  readonly keepAsText?: boolean;
  readonly notebook?: string;
  readonly labels?: readonly string[];
  /** Addresses that the body may not show. */
  readonly links?: readonly string[];
  readonly createdAt?: number;
  readonly updatedAt?: number;
  /** The text may have changed while the dates stayed. */
  readonly datedByHand?: boolean;
  readonly pinned?: boolean;
  readonly archived?: boolean;
  readonly trashed?: boolean;
  readonly reminders?: readonly { at?: number; frequency?: Frequency }[];
  readonly attachments?: readonly Attachment[];
  /** What to tell the user about this note. */
  readonly remarks?: readonly Reason['key'][];
}

/** A file, and as much of it as recognising it takes. */
export interface Candidate {
  readonly entry: Entry;
  readonly bundle: Bundle;
  /** Its first thousand bytes as text. */
  readonly start: string;
  /** Undefined unless the whole file is JSON. */
  readonly json: unknown;
}

export interface Format {
  /** The app's own name, which is not translated. */
  readonly app: string;
  /** Files that the app writes beside its notes, and that hold nothing new. */
  readonly clutter?: RegExp;
  /** Like `clutter`, but only inside its archive: picked one by one, these are the user's own. */
  readonly copies?: RegExp;
  /** What to say in place of the general advice when the file has a password. */
  readonly encrypted?: Reason['key'];
  /** It reads the whole bundle as soon as it recognises one file. */
  readonly takesAll?: boolean;
  recognises(file: Candidate): boolean | Promise<boolean>;
  read(file: Candidate, reading: Reading): Promise<void>;
}
