import type { Category } from '../model/category';
import type { NoteQuery, NoteSummary, Thumbnail } from '../model/listing';
import type { Body, Clip, Note, NoteContent, NoteHead } from '../model/note';
import type { Reminder } from '../model/reminder';
import type { Settings } from '../model/settings';
import type { Transfer } from './transfer/Transfer';

/** Where a page ended. Only the store reads it. */
export type Cursor = readonly (string | number)[];

export interface NotePage {
  readonly notes: readonly NoteSummary[];
  readonly next: Cursor | null;
}

export interface Listing {
  /** Fifty notes, pinned first. A search gives up once `signal` is aborted. */
  page(
    query: NoteQuery,
    after?: Cursor | null,
    signal?: AbortSignal,
  ): Promise<NotePage>;
  /** Every match in list order, loaded or not. */
  ids(query: NoteQuery): Promise<string[]>;
  /** One line around the first hit in the note's body, or null if the body has none. */
  excerpt(id: string, search: string): Promise<string | null>;
  thumbnail(id: string): Promise<Thumbnail | null>;
}

export interface NoteEdit {
  readonly id: string;
  /** The content as it is stored. Only what differs from it is written. */
  readonly before: NoteContent;
  /** Its body may be of another type, which converts the note. */
  readonly after: NoteContent;
  /** Set on a visit's first save, to keep `before` as the previous version. */
  readonly keepPrevious?: boolean;
}

export type Filing = Partial<
  Pick<NoteHead, 'categoryId' | 'pinned' | 'archived' | 'trashedAt'>
>;

/** A locked note's body, sealed in memory. */
export interface SealedBody {
  /** Needs no key. */
  store(): Promise<void>;
  /** Throws `LockClosed`. */
  open(): Body;
}

export interface Notes {
  /** The notes that exist, in the order asked for. */
  heads(ids: readonly string[]): Promise<NoteHead[]>;
  get(id: string): Promise<Note | null>;
  /** All or nothing. A note whose category is gone becomes uncategorised. */
  add(notes: readonly Note[]): Promise<void>;
  /** Throws `NoteMissing`. An edit that changes nothing writes nothing. */
  save(edit: NoteEdit): Promise<void>;
  /** Leaves `updatedAt` alone. */
  file(ids: readonly string[], filing: Filing): Promise<void>;
  /** Deletes for good, and lists the notes' clips as discarded. */
  remove(ids: readonly string[]): Promise<void>;
  /** Seals or unseals the body. `clip` replaces an audio note's clip in the same write. */
  setLocked(id: string, locked: boolean, clip?: Clip): Promise<void>;
  lockedIds(): Promise<string[]>;
  /** Writes nothing yet. Throws `LockClosed`. */
  seal(id: string, body: Body): SealedBody;
  /** Rebuilds the search words and thumbnails that saves have left behind. */
  settle(): Promise<void>;
}

export interface PreviousVersion extends NoteContent {
  readonly updatedAt: string;
}

export interface Versions {
  previous(id: string): Promise<PreviousVersion | null>;
  discard(id: string): Promise<void>;
}

export interface Categories {
  /** In order of name. */
  all(): Promise<Category[]>;
  /** How many notes of each category the main list shows. */
  counts(): Promise<ReadonlyMap<string, number>>;
  /** Throws `InvalidCategoryName`. */
  add(fields: Pick<Category, 'name' | 'color'>): Promise<Category>;
  /** Throws `InvalidCategoryName`. */
  update(id: string, fields: Pick<Category, 'name' | 'color'>): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Reminders {
  /** The notes, on any shelf, whose reminder is scheduled, repeats or has a ring later than `time`. */
  since(time: number): Promise<NoteHead[]>;
  /** Reads and writes in one turn. False when the note is gone. */
  change(
    id: string,
    change: (current: Reminder | null) => Reminder | null,
  ): Promise<boolean>;
}

/** Stands for the note of a take that only copies a stored clip, so that a launch deletes it unasked. */
export const SPARE_COPY = '';

export interface Take {
  readonly file: string;
  readonly noteId: string;
}

/** The ledger of audio files. A save that stores a clip ends its take and discards the clip it replaces. */
export interface Clips {
  begin(take: Take): Promise<void>;
  unfinished(): Promise<Take[]>;
  /** Files that notes hold, locked notes included. */
  held(): Promise<string[]>;
  /** Lists a take or a stray file as discarded. A held file is left alone. */
  discard(file: string): Promise<void>;
  discarded(): Promise<string[]>;
  /** Drops discarded files from the ledger, once they are off the disk. */
  forget(files: readonly string[]): Promise<void>;
}

/** A small JSON value that a capability keeps for itself. */
export interface Memo<T> {
  get(): Promise<T | null>;
  set(value: T | null): Promise<void>;
  /** Also has the old value scrubbed from the files. */
  overwrite(value: T | null): Promise<void>;
}

export interface Upkeep {
  /** Deletes notes trashed over 30 days ago, and previous versions kept over a week ago. */
  expire(): Promise<void>;
  /** Counts calls to the store, so it stands still while the app is idle. */
  activity(): number;
  scrubOwed(): Promise<boolean>;
  /** Rewrites the file so that no deleted text is left in it. It holds up every other call. */
  scrub(): Promise<void>;
}

/**
 * What a committed write touched. `reminders` covers any change to a note that
 * has one, except an edit of its body alone. `clips` is a newly discarded file,
 * and `scrub` a scrub that is now owed.
 */
export type Topic =
  | 'notes'
  | 'categories'
  | 'settings'
  | 'reminders'
  | 'clips'
  | 'memos'
  | 'scrub';

/** Every write is one transaction, and throws `StorageFull` when the disk has no room. */
export interface NoteStore {
  readonly listing: Listing;
  readonly notes: Notes;
  readonly versions: Versions;
  readonly categories: Categories;
  readonly reminders: Reminders;
  readonly clips: Clips;
  readonly transfer: Transfer;
  readonly upkeep: Upkeep;
  readonly settings: {
    get(): Promise<Settings>;
    update(changes: Partial<Settings>): Promise<void>;
  };
  memo<T>(key: string): Memo<T>;
  subscribe(topic: Topic, listener: () => void): () => void;
  close(): Promise<void>;
}
