import fc from 'fast-check';
import { checkCategoryName } from '../../src/model/category';
import { fold, sortKeyOf } from '../../src/model/fold';
import { excerptOf, previewOf } from '../../src/model/preview';
import { findHits, findPhrase } from '../../src/model/search';
import { cleanText, cutAt, lengthOf } from '../../src/model/text';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const CHARACTERS = [
  ...'aZ ßéİς会한😀ﬁ',
  'e\u0301',
  '👍🏽',
  '👨‍👩‍👧',
  '🇩🇪',
  '❤️',
  '1️⃣',
  'कि',
  'क्षि',
  'กำ',
  'مُ',
  'ｶﾞ',
  '한'.normalize('NFD'),
];
const characters = fc.array(fc.constantFrom(...CHARACTERS));
const marked = (text, search) =>
  findHits(text, search).reduceRight(
    (rest, { start, end }) =>
      `${rest.slice(0, start)}[${rest.slice(start, end)}]${rest.slice(end)}`,
    text,
  );

describe('measuring and cutting', () => {
  test('length counts code points', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(lengthOf(text)).toBe([...text].length);
      }),
    );
  });

  test('a cut keeps as many whole characters as fit', () => {
    fc.assert(
      fc.property(characters, fc.nat(20), (all, max) => {
        const kept = [...all];
        while ([...kept.join('')].length > max) kept.pop();
        expect(cutAt(all.join(''), max)).toBe(kept.join(''));
      }),
    );
  });

  test('an endless pile of marks is still cut', () => {
    expect(cutAt(`a${'\u0301'.repeat(600)}`, 500)).toHaveLength(500);
  });

  test('cleaning drops only what the database cannot hold', () => {
    expect(cleanText('a\0b\ud800c\udc00😀\t\n')).toBe('abc😀\t\n');
  });
});

describe('marking hits', () => {
  test.each([
    ['veľmi dobre', 'velmi', '[veľmi] dobre'],
    ['Молоко', 'молоко', '[Молоко]'],
    ['明天会议室', '会议', '明天[会议]室'],
    ['Große Straße', 'STRASSE', 'Große [Straße]'],
    ['Cre\u0300me Brûlée', 'brulee creme', '[Cre\u0300me] [Brûlée]'],
    ['Łódź, Tromsø', 'lodz tromso', '[Łódź], [Tromsø]'],
    ['ΟΔΟΣ', 'οδός', '[ΟΔΟΣ]'],
    ['İstanbul ılık', 'istanbul ilik', '[İstanbul] [ılık]'],
    ['مُحَمَّد ٢٠', 'محمد 20', '[مُحَمَّد] [٢٠]'],
    ['don’t “ＡＢＣ” 1–2', `don't "abc" 1-2`, '[don’t] [“ＡＢＣ”] [1–2]'],
    ['geht´s', "geht's", '[geht´s]'],
    ['bread', 'bre read', '[bread]'],
    ['axb', 'a*b', 'axb'],
    ['milk', ' ', 'milk'],
  ])('%s, searched for %s', (text, search, expected) => {
    expect(marked(text, search)).toBe(expected);
  });

  test('every character finds itself, at its own offset', () => {
    fc.assert(
      fc.property(characters, all => {
        const text = all.join('');
        all.forEach((character, index) => {
          if (character === ' ') return;
          const start = all.slice(0, index).join('').length;
          expect(findHits(text, character)).toContainEqual({
            start,
            end: start + character.length,
          });
          expect(fold(text)).toContain(fold(character));
        });
      }),
    );
  });

  test('marking folds every letter as searching does', () => {
    const unmarked = Array.from({ length: 0xd800 }, (_, code) =>
      String.fromCharCode(code),
    ).filter(
      letter =>
        /\p{L}/u.test(letter) &&
        fold(letter).trim() &&
        findHits(letter, letter).length === 0,
    );
    expect(unmarked).toEqual([]);
  });

  test('a phrase is found only as a whole', () => {
    expect(findPhrase('Oat Milk, milk oat', 'oat milk')).toEqual([
      { start: 0, end: 8 },
    ]);
  });
});

test('names sort ignoring case and accents, 2 before 10, blanks last', () => {
  const sorted = [
    '2',
    '007',
    '10',
    'apple',
    'Éclair',
    'egg',
    'Plan 2',
    'plan 10',
    '会议',
    ' ',
  ];
  const byKey = (a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1);
  expect([...sorted].reverse().sort(byKey)).toEqual(sorted);
});

describe('category names', () => {
  test.each([
    [' ', 'empty'],
    ['x'.repeat(41), 'tooLong'],
    ['all', 'taken'],
    ['UNCATEGORISED', 'taken'],
    [' работа ', 'taken'],
    ['CAFE\u0301', 'taken'],
    ['İŞ', 'taken'],
  ])('"%s" is %s', (name, fault) => {
    expect(() => checkCategoryName(name, ['Работа', 'Café', 'iş'])).toThrow(
      expect.objectContaining({ fault }),
    );
  });

  test('accents count, and an emoji counts once', () => {
    expect(checkCategoryName(' Cafe ', ['Café'])).toBe('Cafe');
    expect(checkCategoryName('😀'.repeat(40), [])).toHaveLength(80);
  });
});

describe('previews', () => {
  const text = value => ({ type: 'text', text: value });

  test('a text shows its first line that says something', () => {
    expect(previewOf(text('\n \n  milk \r\nbread'))).toEqual({
      type: 'text',
      line: 'milk',
    });
    expect(previewOf(text('😀'.repeat(999))).line).toBe('😀'.repeat(100));
  });

  test('a checklist shows its progress and open items', () => {
    const items = ['milk', 'eggs', ' ', 'tea'].map(id => ({
      id,
      text: id,
      checked: id === 'eggs',
    }));
    expect(previewOf({ type: 'checklist', items })).toEqual({
      type: 'checklist',
      done: 1,
      total: 4,
      open: 'milk, tea',
    });
  });

  test.each([
    ['Shopping\nBuy crème', 'Buy crème'],
    [
      'one two three four five six seven crème eight',
      '…five six seven crème eight',
    ],
    [`${'会'.repeat(50)}crème`, `…${'会'.repeat(16)}crème`],
    ['nothing here', null],
  ])('an excerpt of "%s" moves to the hit', (body, expected) => {
    expect(excerptOf(text(body), 'creme')).toBe(expected);
  });
});
