import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { NoteHead } from '../model/note';
import type { Crypto } from '../ports/crypto';
import { digestOf } from '../streams/digest';
import type { ReadNote } from './Reading';

const UUID_PARTS = /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/;

/**
 * Gives a note the same id at every import, so that it is known again after an edit.
 * No word of the body goes into the id, which would let a locked note's text be guessed.
 */
export class Origins {
  private readonly stored: ReadonlyMap<string, NoteHead>;
  private readonly seen = new Map<string, number>();

  constructor(
    private readonly crypto: Crypto,
    stored: readonly NoteHead[],
  ) {
    this.stored = new Map(stored.map(head => [head.id, head]));
  }

  /**
   * Null when this very note came in before, and has been edited or locked since.
   * Where that is not certain, the staging compares the two word for word.
   */
  idFor(note: ReadNote): string | null {
    const { title, createdAt, updatedAt, body } = note;
    const origin = JSON.stringify([title, createdAt, updatedAt, sizeOf(body)]);
    const repeat = this.seen.get(origin) ?? 0;
    this.seen.set(origin, repeat + 1);
    const id = digestOf(
      this.crypto,
      utf8fromStringLoose(origin + repeat),
    ).replace(UUID_PARTS, '$1-$2-8$3-8$4-$5');

    const earlier = this.stored.get(id);
    // A text can change and keep its length, which a recording hardly will.
    const unchanged = note.datedByApp || body.type === 'audio';
    if (!earlier || !unchanged) return id;
    const cameAs =
      updatedAt === undefined
        ? Date.parse(earlier.createdAt)
        : updatedAt - note.part;
    const edited = Date.parse(earlier.updatedAt) !== cameAs;
    return earlier.locked || (edited && !earlier.trashedAt) ? null : id;
  }

  isLocked(id: string): boolean {
    return this.stored.get(id)?.locked ?? false;
  }
}

function sizeOf(body: ReadNote['body']): unknown[] {
  switch (body.type) {
    case 'text':
      return [body.type, body.text.length];
    case 'checklist':
      return [
        body.type,
        body.items.reduce((sum, { text }) => sum + text.length + 1, 0),
        body.items.filter(item => item.checked).length,
      ];
    case 'audio':
      return [body.type, body.entry.size];
  }
}
