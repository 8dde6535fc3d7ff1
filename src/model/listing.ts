import type { NoteHead } from './note';
import type { SortOrder } from './settings';

export type Shelf = 'notes' | 'archive' | 'trash';

export interface NoteQuery {
  readonly shelf: Shelf;
  readonly sort: SortOrder;
  /** Left out for every category, and null for notes without one. */
  readonly categoryId?: string | null;
  readonly search?: string;
}

/** A small drawing of bounded size, framed around the ink of its sketch. */
export interface Thumbnail {
  readonly width: number;
  readonly height: number;
  readonly paths: readonly { color: string; width: number; d: string }[];
}

/** Facts rather than wording, so that a stored preview reads right in every language. */
export type Preview =
  | { readonly type: 'text'; readonly line: string }
  | {
      readonly type: 'checklist';
      readonly done: number;
      readonly total: number;
      readonly open: string;
    }
  | { readonly type: 'audio'; readonly durationMs: number | null }
  | { readonly type: 'sketch'; readonly strokes: number };

export interface NoteSummary extends NoteHead {
  /** Null for a locked note. */
  readonly preview: Preview | null;
}
