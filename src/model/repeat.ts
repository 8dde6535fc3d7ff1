import * as v from 'valibot';
import { DAY_MS } from './time';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The first occurrence as a wall-clock time without a zone, so that 08:00 stays 08:00. */
export interface Repeat {
  readonly frequency: Frequency;
  readonly year: number;
  /** January is 1. */
  readonly month: number;
  /** A month that is too short for it rings on its last day. */
  readonly day: number;
  readonly hour: number;
  readonly minute: number;
}

const between = (least: number, most: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

export const repeatSchema: v.GenericSchema<Repeat> = v.object({
  frequency: v.picklist(FREQUENCIES),
  year: between(1000, 9999),
  month: between(1, 12),
  day: between(1, 31),
  hour: between(0, 23),
  minute: between(0, 59),
});

const LONGEST_DAYS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

export function repeatFrom(at: number, frequency: Frequency): Repeat {
  const date = new Date(at);
  return {
    frequency,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** Each is counted from the first, so a short month or a skipped hour shifts no later one. */
export function occurrence(repeat: Repeat, index: number): number {
  const { frequency, year, month, day, hour, minute } = repeat;
  const later = (months: number, days: number): number => {
    const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
    const date = Math.min(day, lastDay) + days;
    return new Date(year, month - 1 + months, date, hour, minute).getTime();
  };
  switch (frequency) {
    case 'daily':
      return later(0, index);
    case 'weekly':
      return later(0, index * 7);
    case 'monthly':
      return later(index, 0);
    case 'yearly':
      return later(index * 12, 0);
  }
}

/** The index of the first occurrence later than `time`. */
export function firstOccurrenceAfter(repeat: Repeat, time: number): number {
  const days = (time - occurrence(repeat, 0)) / DAY_MS;
  const surelyPassed = Math.floor(days / LONGEST_DAYS[repeat.frequency]) - 1;
  let index = Math.max(0, surelyPassed);
  while (occurrence(repeat, index) <= time) index += 1;
  return index;
}
