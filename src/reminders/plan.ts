import { ringsAfter, type Reminder } from '../model/reminder';
import { DAY_MS, MINUTE_MS } from '../model/time';
import type { Alarm } from '../ports/alarms';

/** Android holds 50 pending notifications, and iOS 64. */
const MOST_PENDING = 50;
/** The other places go first to reminders with nothing armed, so a daily one cannot crowd out a distant one. */
const NEAREST = 35;
const AT_ONCE_MS = 5000;

/** A reminder that may ring, with the title that its notification may show. */
export interface Source {
  readonly noteId: string;
  readonly title: string;
  readonly reminder: Reminder;
}

/** Every alarm that should be pending now. */
export function planAlarms(
  sources: readonly Source[],
  pending: readonly Alarm[],
  now: number,
): Alarm[] {
  return [
    ...lateAlarms(sources, pending, now),
    ...comingAlarms(sources, now),
  ].slice(0, MOST_PENDING);
}

function comingAlarms(sources: readonly Source[], now: number): Alarm[] {
  const firsts = sources
    .flatMap(source =>
      alarmsAfter(source, now, 1).map(alarm => ({ ...alarm, source })),
    )
    .sort(soonestFirst)
    .slice(0, MOST_PENDING);
  const firstIds = new Set(firsts.map(alarm => alarm.id));
  const all = firsts
    .flatMap(({ source }) => alarmsAfter(source, now, MOST_PENDING))
    .sort(soonestFirst);
  const further = all.slice(NEAREST);
  return [
    ...all.slice(0, NEAREST),
    ...further.filter(alarm => firstIds.has(alarm.id)),
    ...further.filter(alarm => !firstIds.has(alarm.id)),
  ];
}

/**
 * An alarm of the past day that is still pending was delayed or lost, and rings
 * at once. In its first minute it is left alone, since it may be ringing right now.
 */
function lateAlarms(
  sources: readonly Source[],
  pending: readonly Alarm[],
  now: number,
): Alarm[] {
  const byId = new Map(pending.map(alarm => [alarm.id, alarm]));
  const noteIds = new Set(pending.map(alarm => alarm.noteId));
  return sources
    .filter(source => noteIds.has(source.noteId))
    .flatMap(source => alarmsAfter(source, now - DAY_MS, 3))
    .flatMap(due => {
      const held = byId.get(due.id);
      if (!held || due.at > now) return [];
      if (held.title === due.title && held.at > now - MINUTE_MS) return [held];
      return [{ ...due, at: Math.max(held.at, now + AT_ONCE_MS) }];
    });
}

function alarmsAfter(
  { noteId, title, reminder }: Source,
  time: number,
  count: number,
): Alarm[] {
  return ringsAfter(reminder, time, count).map(ring => ({
    ...ring,
    noteId,
    title,
  }));
}

function soonestFirst(a: Alarm, b: Alarm): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}
