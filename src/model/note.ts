import type { Reminder } from './reminder';

export const NOTE_TYPES = ['text', 'checklist', 'audio', 'sketch'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export interface TextBody {
  readonly type: 'text';
  readonly text: string;
}

/** An item's position is its index in `ChecklistBody.items`. Its id is unique within its note. */
export interface ChecklistItem {
  readonly id: string;
  readonly text: string;
  readonly checked: boolean;
}

export interface ChecklistBody {
  readonly type: 'checklist';
  readonly items: readonly ChecklistItem[];
}

export interface Clip {
  /** A name inside the private audio folder, because iOS moves that folder between launches. */
  readonly file: string;
  readonly durationMs: number;
  /** Loudness from 0 to 100 in even steps. Empty where it was never measured. */
  readonly waveform: readonly number[];
}

export interface AudioBody {
  readonly type: 'audio';
  readonly clip: Clip | null;
}

export type Point = readonly [x: number, y: number];

export interface Stroke {
  readonly color: string;
  readonly width: 2 | 5 | 10;
  readonly erase: boolean;
  readonly points: readonly Point[];
}

/** The page measures 0 by 0 until its first stroke fixes its size. */
export interface SketchBody {
  readonly type: 'sketch';
  readonly width: number;
  readonly height: number;
  readonly strokes: readonly Stroke[];
}

export type Body = TextBody | ChecklistBody | AudioBody | SketchBody;

/** The bodies that are made of words. */
export type WrittenBody = TextBody | ChecklistBody;

/** What an editor changes. It is immutable, so an untouched item or stroke keeps its identity. */
export interface NoteContent<B extends Body = Body> {
  readonly title: string;
  readonly body: B;
}

/** Everything about a note except its body. Dates are ISO strings in UTC. */
export interface NoteHead {
  readonly id: string;
  readonly type: NoteType;
  readonly title: string;
  readonly categoryId: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly reminder: Reminder | null;
  readonly pinned: boolean;
  /** Kept while the note is in the trash, so that it is restored to where it was. */
  readonly archived: boolean;
  readonly trashedAt: string | null;
  readonly locked: boolean;
}

export interface Note extends NoteHead {
  readonly body: Body;
}
