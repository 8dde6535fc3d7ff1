import { newId } from '../../model/id';
import { KEPT_FOR_MS } from '../../model/limits';
import type { Note, NoteHead, NoteType } from '../../model/note';
import { DAY_MS, isoOf } from '../../model/time';

const SHORTEST_STAY_MS = DAY_MS;

export interface Tally {
  /** Notes that the notebook gains, or gets back from its trash. */
  readonly added: number;
  /** Notes that it already has. */
  readonly known: number;
  /** Of those added, the second versions of notes that differ on both sides. */
  readonly copies: number;
  /** Of those added, the ones that go to the trash. */
  readonly trashed: number;
  /** Of those added. */
  readonly types: Readonly<Record<NoteType, number>>;
}

export const NOTHING: Tally = {
  added: 0,
  known: 0,
  copies: 0,
  trashed: 0,
  types: { text: 0, checklist: 0, audio: 0, sketch: 0 },
};

export function countIn(
  tally: Tally,
  { type, trashedAt }: NoteHead,
  fate: 'new' | 'copy' | 'known',
): Tally {
  if (fate === 'known') return { ...tally, known: tally.known + 1 };
  return {
    added: tally.added + 1,
    known: tally.known,
    copies: tally.copies + Number(fate === 'copy'),
    trashed: tally.trashed + Number(trashedAt !== null),
    types: { ...tally.types, [type]: tally.types[type] + 1 },
  };
}

/** A reminder that both versions have rings once, from the stored one. */
export function asCopyOf(stored: NoteHead, note: Note): Note {
  const { reminder } = note;
  if (!reminder) return note;
  const shared =
    stored.trashedAt === null &&
    stored.reminder?.notificationId === reminder.notificationId;
  return {
    ...note,
    reminder: shared ? null : { ...reminder, notificationId: newId() },
  };
}

/** A note whose time in the trash ran out inside the file starts it anew, or it would vanish on arrival. */
export function withTimeInTrash(note: Note, now: number): Note {
  if (note.trashedAt === null) return note;
  const left = Date.parse(note.trashedAt) + KEPT_FOR_MS.trash - now;
  return left < SHORTEST_STAY_MS ? { ...note, trashedAt: isoOf(now) } : note;
}
