import type { NoteHead } from '../model/note';
import { nextRing } from '../model/reminder';
import { RECENT_MS } from './times';

export interface AgendaEntry {
  readonly note: NoteHead;
  readonly at: number;
}

export interface Agenda {
  /** Soonest first. */
  readonly upcoming: readonly AgendaEntry[];
  /** Those of the past week, latest first. */
  readonly passed: readonly AgendaEntry[];
}

export function agendaOf(notes: readonly NoteHead[], now: number): Agenda {
  const upcoming: AgendaEntry[] = [];
  const passed: AgendaEntry[] = [];
  for (const note of notes) {
    const { reminder } = note;
    if (!reminder || reminder.state === 'cancelled' || note.trashedAt) continue;
    const next = nextRing(reminder, now);
    const last = Date.parse(reminder.snoozedUntil ?? reminder.at);
    if (next !== null) upcoming.push({ note, at: next });
    else if (last > now - RECENT_MS) passed.push({ note, at: last });
  }
  return {
    upcoming: upcoming.sort((a, b) => a.at - b.at),
    passed: passed.sort((a, b) => b.at - a.at),
  };
}
