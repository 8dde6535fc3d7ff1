import fc from 'fast-check';
import { createI18n } from '../../src/i18n';
import { createFormat, displayTitle } from '../../src/i18n/format';

const { t } = createI18n('en-GB');
const format = createFormat('en-GB', t);
const at = (...parts) => new Date(...parts).getTime();
const now = at(2027, 0, 7, 0, 30);

test.each([
  [at(2027, 0, 7, 17, 30), '17:30'],
  [at(2027, 0, 6, 23, 59), 'Yesterday'],
  [at(2027, 0, 6, 0, 0), 'Yesterday'],
  [at(2027, 0, 5, 23, 59), '5 Jan'],
  [at(2026, 11, 28), '28 Dec 2026'],
])('a list date goes by calendar days (%#)', (moment, words) => {
  expect(format.listDate(moment, now)).toBe(words);
});

test.each([
  [at(2027, 0, 7, 17, 30), '17:30'],
  [at(2027, 0, 8, 17, 30), 'Fri 17:30'],
  [at(2027, 0, 14, 17, 30), '14 Jan, 17:30'],
])(
  'a reminder names a weekday only while that is unambiguous (%#)',
  (moment, words) => {
    expect(format.reminderTime(moment, now)).toBe(words);
  },
);

test('dates, times and numbers follow the locale', () => {
  expect(createFormat('en-US', t).time(at(2027, 0, 7, 17, 30))).toMatch(
    /^5:30\sPM$/,
  );
  expect(createFormat('de-DE', t).number(1234.5)).toBe('1.234,5');
  expect(createFormat('ar-EG', t).duration(65_000)).toBe('١:٠٥');
  expect(format.date(at(2027, 0, 8), now)).toBe('Fri 8 Jan');
  expect(format.dateTime(at(2027, 0, 8, 17, 30), now)).toBe('Fri 8 Jan, 17:30');
});

test('a duration reads back as its whole seconds', () => {
  expect([0, 5_999, 272_000, 3_600_000].map(format.duration)).toEqual([
    '0:00',
    '0:05',
    '4:32',
    '1:00:00',
  ]);
  fc.assert(
    fc.property(fc.nat(40_000_000), ms => {
      const seconds = format
        .duration(ms)
        .split(':')
        .reduce((sum, part) => sum * 60 + Number(part), 0);
      expect(seconds).toBe(Math.floor(ms / 1000));
    }),
    { seed: 1 },
  );
});

test("a blank title is named after its type, and users' words are never read as wording", () => {
  expect(displayTitle(t, { title: ' ', type: 'audio' })).toBe(
    'Untitled audio note',
  );
  const search = '<b> $t(common.back) {{count}} $& &';
  expect(t('notes.noMatch', { search })).toBe(`No notes match "${search}".`);
});
