import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { isBlank } from '../model/content';
import type { NoteHead } from '../model/note';
import { DAY_MS } from '../model/time';

/** Moments are milliseconds since 1970, shown in the phone's time zone. */
export interface Format {
  /** "17:30" */
  time(at: number): string;
  /** "Fri 8 Jan", with the year if it is not this one. */
  date(at: number, now: number): string;
  /** "Fri 8 Jan, 17:30" */
  dateTime(at: number, now: number): string;
  /** "9:12" today, then "Yesterday", "3 Jan" and "3 Jan 2025". */
  listDate(at: number, now: number): string;
  /** "17:30" today, "Fri 17:30" within the week, then "20 Jan, 17:30". */
  reminderTime(at: number, now: number): string;
  /** "4:32" or "1:00:00", rounded down. */
  duration(ms: number): string;
  number(value: number): string;
}

const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const DAY = { day: 'numeric', month: 'short' } as const;
const WEEKDAY = { weekday: 'short' } as const;

// Making a formatter costs far more than using one, and on Android it goes through Java.
const formatters = new Map<string, { format(value: number): string }>();

function cached(
  key: unknown[],
  make: () => { format(value: number): string },
  value: number,
): string {
  const name = JSON.stringify(key);
  const formatter = formatters.get(name) ?? make();
  formatters.set(name, formatter);
  return formatter.format(value);
}

function calendarDay(at: number): number {
  const date = new Date(at);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function dayParts(at: number, now: number): Intl.DateTimeFormatOptions {
  const sameYear = new Date(at).getFullYear() === new Date(now).getFullYear();
  return sameYear ? DAY : { ...DAY, year: 'numeric' };
}

export function createFormat(locale: string, t: TFunction): Format {
  // A formatter keeps the zone that it was made in, so the offset is part of its key.
  const moment = (at: number, parts: Intl.DateTimeFormatOptions) =>
    cached(
      [locale, parts, new Date(at).getTimezoneOffset()],
      () => new Intl.DateTimeFormat(locale, parts),
      at,
    );
  const digits = (value: number, minimumIntegerDigits: number) =>
    cached(
      [locale, minimumIntegerDigits],
      () => new Intl.NumberFormat(locale, { minimumIntegerDigits }),
      value,
    );

  return {
    time: at => moment(at, TIME),
    date: (at, now) => moment(at, { ...WEEKDAY, ...dayParts(at, now) }),
    dateTime: (at, now) =>
      moment(at, { ...WEEKDAY, ...dayParts(at, now), ...TIME }),
    listDate(at, now) {
      const daysAgo = calendarDay(now) - calendarDay(at);
      if (daysAgo === 1) return t('common.yesterday');
      return moment(at, daysAgo === 0 ? TIME : dayParts(at, now));
    },
    reminderTime(at, now) {
      const daysAhead = calendarDay(at) - calendarDay(now);
      if (daysAhead === 0) return moment(at, TIME);
      const day = daysAhead > 0 && daysAhead < 7 ? WEEKDAY : dayParts(at, now);
      return moment(at, { ...day, ...TIME });
    },
    duration(ms) {
      const seconds = Math.floor(Math.max(0, ms) / 1000);
      const minutes = Math.floor(seconds / 60);
      const parts =
        minutes < 60
          ? [minutes, seconds % 60]
          : [Math.floor(minutes / 60), minutes % 60, seconds % 60];
      return parts.map((part, index) => digits(part, index ? 2 : 1)).join(':');
    },
    number: value => digits(value, 1),
  };
}

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  return createFormat(i18n.language, t);
}

/** A blank title is stored as it is, and shown as "Untitled text note". */
export function displayTitle(
  t: TFunction,
  { title, type }: Pick<NoteHead, 'title' | 'type'>,
): string {
  return isBlank(title) ? t(`common.untitled.${type}`) : title;
}
