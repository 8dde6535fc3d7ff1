import { newId } from './id';
import type { Body, Note, NoteContent, NoteType, WrittenBody } from './note';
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

/** A note made of words can be shared, shows them in its row, and keeps a previous version. */
export function isWrittenType(type: NoteType): type is WrittenBody['type'] {
  switch (type) {
    case 'text':
    case 'checklist':
      return true;
    case 'audio':
    case 'sketch':
      return false;
  }
}

export function isWritten(body: Body): body is WrittenBody {
  return isWrittenType(body.type);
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

/** Words are compared by value, so that typing a letter and deleting it again is no change. */
export function sameContent(a: NoteContent, b: NoteContent): boolean {
  return (
    a.title === b.title && (a.body === b.body || sameWords(a.body, b.body))
  );
}

function sameWords(a: Body, b: Body): boolean {
  switch (a.type) {
    case 'text':
      return b.type === 'text' && a.text === b.text;
    case 'checklist':
      return (
        b.type === 'checklist' &&
        a.items.length === b.items.length &&
        a.items.every(({ id, text, checked }, index) => {
          const other = b.items[index];
          return (
            id === other?.id && text === other.text && checked === other.checked
          );
        })
      );
    case 'audio':
    case 'sketch':
      return false;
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

export function clipFileOf(body: Body): string | null {
  return body.type === 'audio' ? (body.clip?.file ?? null) : null;
}
