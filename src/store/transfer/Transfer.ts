import type { Category } from '../../model/category';
import type { Body, Clip, Note, NoteHead } from '../../model/note';
import type { Settings } from '../../model/settings';

/** The notebook as it was at one moment, whatever is written afterwards. */
export interface Snapshot {
  counts(): Promise<{ notes: number; lockedNotes: number }>;
  categories(): Promise<Category[]>;
  settings(): Promise<Settings>;
  clipFiles(): Promise<string[]>;
  /** Oldest first. A body is null when it is damaged. Throws `LockClosed`. */
  notes(): AsyncGenerator<{ head: NoteHead; body: Body | null }, void>;
  close(): Promise<void>;
}

/** What a merge does besides adding the staged notes. */
export interface MergePlan {
  /** Each applies unless the user has chosen that setting here. */
  readonly settings: Partial<Settings>;
  /** Stored notes that leave the trash. */
  readonly revived: readonly string[];
  /** Stored notes that become locked, each with its sealed clip. */
  readonly locked: ReadonlyMap<string, Clip | undefined>;
}

/** A database of its own, in which notes gather out of the user's sight. */
export interface Stage {
  /** A note's category must come with it or before it. */
  add(notes: readonly Note[], categories: readonly Category[]): Promise<void>;
  /** Lists files as discarded, so that a launch deletes them unless the merge has taken place. */
  reserve(clipFiles: readonly string[]): Promise<void>;
  /** One transaction. A category becomes the stored one with its id, or else with its name. */
  merge(plan: MergePlan): Promise<void>;
  close(): Promise<void>;
}

export interface Outline extends NoteHead {
  /** The JSON of its preview, or null for a locked note. */
  readonly preview: string | null;
}

/** Moves whole notebooks in and out. The caller names each file, and deletes it afterwards. */
export interface Transfer {
  snapshot(path: string): Promise<Snapshot>;
  stage(path: string): Promise<Stage>;
  /** Every note, on any shelf. */
  outlines(): Promise<Outline[]>;
  /** The earliest creation or edit that a note's dates show after `time`. */
  firstChangeAfter(time: number): Promise<number | null>;
}
