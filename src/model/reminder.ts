import * as v from 'valibot';
import { newId } from './id';
import {
  firstOccurrenceAfter,
  occurrence,
  repeatFrom,
  repeatSchema,
  type Frequency,
  type Repeat,
} from './repeat';
import { isoOf } from './time';

const STATES = ['scheduled', 'fired', 'cancelled'] as const;

export interface Reminder {
  /** For a repeat, this moves on to each next occurrence. */
  readonly at: string;
  /** New on every edit. The id of each of its rings starts with it. */
  readonly notificationId: string;
  readonly state: (typeof STATES)[number];
  readonly repeat?: Repeat;
  /** One extra ring, which leaves the others where they are. */
  readonly snoozedUntil?: string;
}

export interface Ring {
  readonly id: string;
  readonly at: number;
}

const moment = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => Number.isFinite(Date.parse(text))),
);

export const reminderSchema: v.GenericSchema<Reminder> = v.object({
  at: moment,
  notificationId: v.pipe(v.string(), v.nonEmpty(), v.maxLength(100)),
  state: v.picklist(STATES),
  repeat: v.optional(repeatSchema),
  snoozedUntil: v.optional(moment),
});

/** `at` may have passed, as in an imported note: a repeat then starts at its next occurrence. */
export function newReminder(
  at: number,
  now: number,
  frequency: Frequency | null = null,
): Reminder {
  return reminderAsOf(
    {
      at: isoOf(at),
      notificationId: newId(),
      state: 'scheduled',
      ...(frequency && { repeat: repeatFrom(at, frequency) }),
    },
    now,
  );
}

/** When the reminder rings next, or null if it never will. The bell shows while this is set. */
export function nextRing(
  reminder: Reminder | null,
  now: number,
): number | null {
  if (reminder?.state !== 'scheduled') return null;
  return ringsAfter(reminder, now, 1)[0]?.at ?? null;
}

/** The first `count` rings later than `time`, soonest first, whatever the stored state. */
export function ringsAfter(
  reminder: Reminder,
  time: number,
  count: number,
): Ring[] {
  const rings = regularRings(reminder, time, count);
  if (reminder.snoozedUntil) {
    const at = Date.parse(reminder.snoozedUntil);
    rings.push({ id: `${reminder.notificationId}.snooze.${at}`, at });
  }
  return rings
    .filter(ring => ring.at > time)
    .sort((a, b) => a.at - b.at)
    .slice(0, count);
}

export function ownsRing(
  { notificationId }: Reminder,
  ringId: string,
): boolean {
  return ringId === notificationId || ringId.startsWith(`${notificationId}.`);
}

/**
 * The state follows the clock, because iOS reports no delivery to a closed app.
 * Returns the same object when it is up to date.
 */
export function reminderAsOf(
  reminder: Reminder,
  now: number,
  trashed = false,
): Reminder {
  const { repeat } = reminder;
  let { at, state } = reminder;
  if (ringsAfter(reminder, now, 1).length > 0) {
    state = trashed ? 'cancelled' : 'scheduled';
  } else if (state === 'scheduled') {
    state = 'fired';
  }
  if (repeat && !trashed) {
    const next = occurrence(repeat, firstOccurrenceAfter(repeat, now));
    at = isoOf(next);
  }
  return at === reminder.at && state === reminder.state
    ? reminder
    : { ...reminder, at, state };
}

function regularRings(
  { at, notificationId, repeat }: Reminder,
  time: number,
  count: number,
): Ring[] {
  if (!repeat) return [{ id: notificationId, at: Date.parse(at) }];
  const first = firstOccurrenceAfter(repeat, time);
  return Array.from({ length: count }, (_, step) => ({
    id: `${notificationId}.${first + step}`,
    at: occurrence(repeat, first + step),
  }));
}
