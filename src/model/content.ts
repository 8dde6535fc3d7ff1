import { newId } from './id';
import type { Body, Note, NoteContent, NoteType } from './note';
import { isoOf } from './time';

export function emptyBody(type: NoteType): Body {
  switch (type) {
    case 'text':
      return { type, text: '' };
    case 'checklist':
      return { type, items: [] };
    case 'audio':
      return { type, clip: null };
    case 'sketch':
      return { type, width: 0, height: 0, strokes: [] };
  }
}

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

/** Whitespace and blank rows are not content. */
export function hasContent({ title, body }: NoteContent): boolean {
  if (!isBlank(title)) return true;
  switch (body.type) {
    case 'text':
      return !isBlank(body.text);
    case 'checklist':
      return body.items.some(item => !isBlank(item.text));
    case 'audio':
      return body.clip !== null;
    case 'sketch':
      return body.strokes.length > 0;
  }
}

export function newNote(
  fields: NoteContent & Partial<Omit<Note, 'type'>>,
  now: number,
): Note {
  const date = isoOf(now);
  return {
    id: newId(),
    categoryId: null,
    createdAt: date,
    updatedAt: date,
    reminder: null,
    pinned: false,
    archived: false,
    trashedAt: null,
    locked: false,
    ...fields,
    type: fields.body.type,
  };
}
