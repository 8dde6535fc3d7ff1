import fc from 'fast-check';
import * as v from 'valibot';
import {
  newReminder,
  nextRing,
  reminderAsOf,
  reminderSchema,
  ringsAfter,
} from '../../src/model/reminder';
import { FREQUENCIES } from '../../src/model/repeat';
import {
  chosenReminder,
  earliestTime,
  quickChoices,
  withPicked,
} from '../../src/reminders/times';
import { setTimeZone } from '../../test/timeZone';

const local = text => new Date(text).getTime();
const wall = at => new Date(at).toLocaleString('sv').slice(0, 16);

function rings(first, frequency, count) {
  const now = local(first) - 1;
  const reminder = newReminder(local(first), now, frequency);
  return ringsAfter(reminder, now, count).map(ring => ring.at);
}

beforeEach(() => setTimeZone('Europe/Berlin'));
afterAll(() => setTimeZone());

describe('repeats', () => {
  test('a daily 08:00 in Berlin stays 08:00 across the clock change', () => {
    expect(rings('2027-03-27T08:00', 'daily', 3)).toEqual([
      Date.UTC(2027, 2, 27, 7),
      Date.UTC(2027, 2, 28, 6),
      Date.UTC(2027, 2, 29, 6),
    ]);
  });

  test.each([
    ['daily', '2027-03-27 02:30', '2027-03-28 03:30', '2027-03-29 02:30'],
    ['daily', '2027-10-30 02:30', '2027-10-31 02:30', '2027-11-01 02:30'],
    ['weekly', '2027-10-24 09:00', '2027-10-31 09:00', '2027-11-07 09:00'],
    ['monthly', '2027-01-31 09:00', '2027-02-28 09:00', '2027-03-31 09:00'],
    ['monthly', '2027-12-30 09:00', '2028-01-30 09:00', '2028-02-29 09:00'],
  ])('%s from %s rings on %s and %s', (frequency, ...times) => {
    expect(rings(times[0], frequency, 3).map(wall)).toEqual(times);
  });

  test('a yearly 29 February rings on the 28th until the next leap year', () => {
    const times = rings('2028-02-29T09:00', 'yearly', 5);
    expect(times.map(at => new Date(at).getDate())).toEqual([
      29, 28, 28, 28, 29,
    ]);
  });

  test('the next ring is the first matching day of the calendar, in any zone', () => {
    const isDue = {
      daily: () => true,
      weekly: (day, first) => day.getDay() === first.getDay(),
      monthly(day, first) {
        const last = new Date(day.getFullYear(), day.getMonth() + 1, 0, 12);
        return day.getDate() === Math.min(first.getDate(), last.getDate());
      },
      yearly: (day, first) =>
        day.getMonth() === first.getMonth() && isDue.monthly(day, first),
    };
    const minutes = fc.nat(8 * 365 * 24 * 60).map(count => count * 60_000);
    const zones = ['America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
    fc.assert(
      fc.property(
        fc.constantFrom(...zones),
        fc.constantFrom(...FREQUENCIES),
        minutes,
        minutes,
        (zone, frequency, start, elapsed) => {
          setTimeZone(zone);
          const first = new Date(Date.UTC(2027, 0) + start);
          const now = new Date(+first + elapsed);
          let expected = 0;
          for (let date = now.getDate() - 1; expected <= +now; date++) {
            const day = new Date(now.getFullYear(), now.getMonth(), date, 12);
            if (isDue[frequency](day, first)) {
              expected = day.setHours(first.getHours(), first.getMinutes());
            }
          }
          const reminder = newReminder(+first, +first - 1, frequency);
          expect(nextRing(reminder, +now)).toBe(expected);
        },
      ),
      { seed: 5, numRuns: 400 },
    );
  });

  test('changing the time of a monthly 31st in February keeps the 31st', () => {
    const now = local('2027-02-10T12:00');
    const current = newReminder(local('2027-01-31T09:00'), now, 'monthly');
    const afterChoosing = time => {
      const choice = { at: local(time), frequency: 'monthly' };
      const chosen = chosenReminder(current, choice, now);
      return ringsAfter(chosen, now, 2).map(ring => wall(ring.at));
    };
    expect(afterChoosing('2027-02-28T10:00')).toEqual([
      '2027-02-28 10:00',
      '2027-03-31 10:00',
    ]);
    expect(afterChoosing('2027-02-27T10:00')).toEqual([
      '2027-02-27 10:00',
      '2027-03-27 10:00',
    ]);
  });
});

describe('choosing a time', () => {
  test.each([
    ['America/Los_Angeles', '2027-06-10T16:00:00.000Z'],
    ['Pacific/Auckland', '2027-06-09T21:00:00.000Z'],
  ])('10 June 09:00 in %s is that local date and time', (zone, instant) => {
    setTimeZone(zone);
    const now = local('2027-01-07T23:45:31');
    const day = withPicked(now, 'date', new Date('2027-06-10T00:00'));
    const at = withPicked(day, 'time', new Date('2027-01-07T09:00:31'));
    expect(wall(at)).toBe('2027-06-10 09:00');
    expect(newReminder(at, now).at).toBe(instant);
  });

  test('the earliest time is the first whole minute a full minute away', () => {
    expect(wall(earliestTime(local('2027-01-07T09:00:00')))).toMatch('09:01');
    expect(wall(earliestTime(local('2027-01-07T09:00:01')))).toMatch('09:02');
  });

  test('quick choices follow the wall clock, and none has passed', () => {
    const offered = now => quickChoices(local(now)).map(({ at }) => wall(at));
    expect(offered('2027-03-27T10:15:10')).toEqual([
      '2027-03-27 11:15',
      '2027-03-27 18:00',
      '2027-03-28 09:00',
    ]);
    expect(offered('2027-12-31T23:30')).toEqual([
      '2028-01-01 00:30',
      '2028-01-01 09:00',
    ]);
  });
});

describe('a reminder from a file', () => {
  const now = Date.UTC(2027, 0, 7);

  test('is fired if it has passed, unless it repeats', () => {
    const at = local('2020-05-01T08:00');
    expect(newReminder(at, now).state).toBe('fired');
    const yearly = newReminder(at, now, 'yearly');
    expect(wall(nextRing(yearly, now))).toBe('2027-05-01 08:00');
    expect(reminderAsOf(yearly, now)).toBe(yearly);
  });

  test('passes the schema whole, and fails it when damaged', () => {
    const good = {
      ...newReminder(now + 60_000, now, 'weekly'),
      snoozedUntil: new Date(now).toISOString(),
    };
    expect(v.parse(reminderSchema, JSON.parse(JSON.stringify(good)))).toEqual(
      good,
    );
    for (const damage of [
      { at: 'tomorrow' },
      { notificationId: '' },
      { state: 'ringing' },
      { snoozedUntil: 5 },
      { repeat: { ...good.repeat, frequency: 'hourly' } },
      { repeat: { ...good.repeat, year: -1e9 } },
    ]) {
      expect(v.is(reminderSchema, { ...good, ...damage })).toBe(false);
    }
  });
});
