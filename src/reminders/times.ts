import { newReminder, type Reminder } from '../model/reminder';
import type { Frequency } from '../model/repeat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../model/time';

/** A reminder that ended longer ago is neither listed nor reconciled. */
export const RECENT_MS = 7 * DAY_MS;
export const SNOOZE_MINUTES = 10;

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

export interface Choice {
  readonly at: number;
  readonly frequency: Frequency | null;
}

interface QuickChoice {
  readonly name: 'inAnHour' | 'thisEvening' | 'tomorrow';
  readonly at: number;
}

/** The first whole minute that is at least a minute away. */
export function earliestTime(now: number): number {
  return Math.ceil(now / MINUTE_MS + 1) * MINUTE_MS;
}

export function quickChoices(now: number): QuickChoice[] {
  const choices: QuickChoice[] = [
    { name: 'inAnHour', at: inAnHour(now) },
    { name: 'thisEvening', at: new Date(now).setHours(EVENING_HOUR, 0, 0, 0) },
    {
      name: 'tomorrow',
      at: new Date(now).setHours(24 + MORNING_HOUR, 0, 0, 0),
    },
  ];
  return choices.filter(choice => choice.at >= earliestTime(now));
}

/** What the sheet opens with. */
export function firstChoice(current: Reminder | null, now: number): Choice {
  const at = current ? Date.parse(current.at) : now;
  return {
    at: at > now ? at : inAnHour(now),
    frequency: current?.repeat?.frequency ?? null,
  };
}

/** Takes the local date or the local time from `picked`, and the rest from `at`. */
export function withPicked(
  at: number,
  part: 'date' | 'time',
  picked: Date,
): number {
  const [day, time] =
    part === 'date' ? [picked, new Date(at)] : [new Date(at), picked];
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
  ).getTime();
}

/** A repeat on the 31st shows as the 28th in February, and keeps the 31st unless its date is changed. */
export function chosenReminder(
  current: Reminder | null,
  { at, frequency }: Choice,
  now: number,
): Reminder {
  const chosen = newReminder(at, now, frequency);
  if (!chosen.repeat || current?.repeat?.frequency !== frequency) return chosen;
  const keepsDay =
    (frequency === 'monthly' || frequency === 'yearly') &&
    new Date(current.at).toDateString() === new Date(at).toDateString();
  return keepsDay
    ? { ...chosen, repeat: { ...chosen.repeat, day: current.repeat.day } }
    : chosen;
}

function inAnHour(now: number): number {
  return Math.round((now + HOUR_MS) / MINUTE_MS) * MINUTE_MS;
}
