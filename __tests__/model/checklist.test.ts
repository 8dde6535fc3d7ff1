import fc from 'fast-check';
import {
  changeItem,
  displayOrder,
  moveItem,
  recheck,
  refusalOf,
  removeItems,
  restoreItems,
  uncheckAll,
} from '../../src/model/checklist';
import {
  readLine,
  readLines,
  writeLines,
} from '../../src/model/checklistLines';
import { splitItem, spreadLines } from '../../src/model/checklistTyping';
import { toChecklist, toText } from '../../src/model/convert';
import { lengthOf } from '../../src/model/text';
import { fitTyping, unchangedEnds } from '../../src/model/typing';
import { countWords, createWordCounter } from '../../src/model/wordCount';

const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 20270107, numRuns: 300 });

const PIECES = [
  'a',
  'b',
  ' ',
  '- ',
  '[x] ',
  '[ ]',
  '•',
  'é',
  '会',
  '。',
  '😀',
  '😁',
  '𠮷',
  '7',
];
const textOf = pieces =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength: 12 });
const line = textOf(PIECES);
const prose = textOf([...PIECES, '\n', '\r\n']);
const lists = fc
  .array(fc.record({ text: line, checked: fc.boolean() }), { minLength: 1 })
  .map(lines => lines.map((fields, index) => ({ id: `${index}`, ...fields })));

const list = text =>
  readLines(text).map(fields => ({ id: fields.text, ...fields }));
const content = items => items.map(({ text, checked }) => ({ text, checked }));
const ids = items => items.map(item => item.id);

describe('order', () => {
  test('a drag past sunken items lands where it was dropped, and they keep their places', () => {
    const moved = moveItem(list('A\n[x] B\nC\nD'), 'D', -2, true);
    expect(ids(displayOrder(moved, true))).toEqual(['D', 'A', 'C', 'B']);
    expect(ids(moved)).toEqual(['D', 'B', 'A', 'C']);
  });

  test('a move shifts one item as far as its group reaches, and no other', () => {
    holds(
      lists,
      fc.nat(),
      fc.integer({ min: -12, max: 12 }),
      fc.boolean(),
      (items, pick, rows, sink) => {
        const item = items[pick % items.length];
        const before = displayOrder(items, sink);
        const moved = moveItem(items, item.id, rows, sink);
        const after = displayOrder(moved, sink);
        const group = before.flatMap((other, row) =>
          !sink || other.checked === item.checked ? [row] : [],
        );
        const from = before.indexOf(item);
        const to = Math.min(Math.max(from + rows, group[0]), group.at(-1));
        expect(after.indexOf(item)).toBe(to);
        expect(after.toSpliced(to, 1)).toEqual(before.toSpliced(from, 1));
        expect(moved === items).toBe(to === from);
      },
    );
  });

  test('any run of ticks and drags keeps every item once', () => {
    const steps = fc.array(
      fc.tuple(
        fc.nat(),
        fc.oneof(fc.boolean(), fc.integer({ min: -9, max: 9 })),
      ),
    );
    holds(lists, steps, fc.boolean(), (items, run, sink) => {
      const result = run.reduce((now, [pick, step]) => {
        const { id } = now[pick % now.length];
        return typeof step === 'boolean'
          ? changeItem(now, id, { checked: step })
          : moveItem(now, id, step, sink);
      }, items);
      expect(ids(result).sort()).toEqual(ids(items).sort());
    });
  });

  test('deleting and unchecking are undone exactly, and only once', () => {
    holds(lists, items => {
      const { items: rest, removed } = removeItems(items, item => item.checked);
      expect(restoreItems(rest, removed)).toEqual(items);
      expect(restoreItems(items, removed)).toBe(items);
      expect(uncheckAll(items).some(item => item.checked)).toBe(false);
      expect(recheck(uncheckAll(items), items)).toEqual(items);
    });
  });
});

describe('lines', () => {
  test.each([
    ['[x] a', 'a', true],
    ['[ ] a', 'a', false],
    ['  - [X] a', 'a', true],
    ['\ufeff* [] a', 'a', false],
    ['☑\ufe0f a', 'a', true],
    ['☐ a', 'a', false],
    ['• a', 'a', false],
    ['[x]', '', true],
    ['-5 degrees', '-5 degrees', false],
    ['+ 44 20 7946', '+ 44 20 7946', false],
    ['[x](link)', '[x](link)', false],
    ['1. a', '1. a', false],
  ])('%j reads as %j', (written, text, checked) => {
    expect(readLine(written)).toEqual({ text, checked });
  });

  test('what is written, or converted to text, reads back the same', () => {
    holds(lists, items => {
      expect(readLines(writeLines(items))).toEqual(content(items));
      const { text } = toText({ items });
      // A lone empty row is no content.
      fc.pre(text !== '');
      expect(content(toChecklist({ text }).items)).toEqual(content(items));
    });
  });

  test('text without boxes comes back from a checklist letter for letter', () => {
    holds(textOf(['a', ' ', '\t', '- ', '* ', '• ', '1. ', '\n']), text => {
      expect(toText(toChecklist({ text })).text).toBe(text);
    });
  });

  test('converting takes only the box from a line', () => {
    expect(content(toChecklist({ text: '- 5 °C\n\n  - [x] a' }).items)).toEqual(
      [
        { text: '- 5 °C', checked: false },
        { text: '', checked: false },
        { text: '  a', checked: true },
      ],
    );
  });

  test('the limits count characters, not code units', () => {
    expect(refusalOf(list('😀'.repeat(500)))).toBeNull();
    expect(refusalOf(list('a'.repeat(501)))).toMatchObject({
      reason: 'itemTooLong',
    });
    expect(refusalOf(list('a\n'.repeat(500)))).toBeNull();
    expect(refusalOf(list('a\n'.repeat(501)))).toEqual({
      reason: 'tooManyItems',
      count: 501,
    });
  });
});

describe('typing in an item', () => {
  test.each([
    ['[ ] ', 'a\r\n\r\n- [x] b', '[ ] a\n[x] b', 1],
    ['[ ] ', 'a\nb\n', '[ ] a\n[ ] b', 1],
    ['[ ] ', '- [x] a', '[x] a', 1],
    ['[ ] ', '\n\n\n', '[ ] ', 0],
    ['[x] ab', 'ab\n', '[x] ab\n[ ] ', 0],
    ['[x] ab', '\nab', '[ ] \n[x] ab', 0],
    ['[x] ab', 'a\nb', '[x] a\n[x] b', 0],
    ['[x] ab', 'a1\n2b', '[x] a1\n[ ] 2b', 1],
    ['[x] - a', '1\n- 2\n- a', '[ ] 1\n[ ] 2\n[x] - a', 0],
    ['[ ] - a', '- a\n- b', '[ ] - a\n[ ] b', 1],
  ])('%j changed to %j', (before, typed, after, caret) => {
    const items = list(before);
    const result = spreadLines(items, items[0], typed);
    expect(writeLines(result.items)).toBe(after);
    expect(result).toMatchObject({ id: result.items.at(-1).id, caret });
  });

  test('Enter anywhere adds one item and loses no letter', () => {
    holds(lists, fc.nat(), fc.nat(20), (items, pick, at) => {
      const item = items[pick % items.length];
      const result = splitItem(
        items,
        item,
        item.text.slice(0, at),
        item.text.slice(at),
      ).items;
      const words = all => all.map(({ text }) => text).join('');
      expect(words(result)).toBe(words(items));
      expect(new Set(ids(result)).size).toBe(items.length + 1);
    });
  });

  test('a paste anywhere keeps every letter in order', () => {
    const letters = text => text.replace(/[^abé会𠮷😀😁7]/gu, '');
    holds(line, prose, line, (head, pasted, tail) => {
      const item = { id: 'one', text: head + tail, checked: false };
      const typed = `${head}${pasted}\n${tail}`;
      expect(letters(writeLines(spreadLines([item], item, typed).items))).toBe(
        letters(typed),
      );
    });
  });
});

describe('a full field', () => {
  test('cuts what was added, between characters', () => {
    expect(fitTyping('ab', 'a1234b', 4)).toEqual({ text: 'a12b', leftOut: 2 });
    expect(fitTyping('ab', 'a👍🏽b', 3)).toEqual({ text: 'ab', leftOut: 2 });
    expect(fitTyping('😀', '😁', 1)).toEqual({ text: '😁', leftOut: 0 });
    expect(fitTyping('', 'a\0b\ud800', 9).text).toBe('ab');
  });

  test('accounts for every character, and keeps all that it had', () => {
    holds(prose, prose, prose, fc.nat(8), (head, added, tail, room) => {
      const before = head + tail;
      const max = lengthOf(before) + room;
      const { text, leftOut } = fitTyping(before, head + added + tail, max);
      const ends = unchangedEnds(before, text);
      expect(lengthOf(text)).toBeLessThanOrEqual(max);
      expect(lengthOf(text) + leftOut).toBe(lengthOf(before + added));
      expect(ends.head + ends.tail).toBe(before.length);
    });
  });
});

describe('the word count', () => {
  test.each([
    [' \n', 0],
    ["Don't re-enter, it's 9:30.", 4],
    ['- milk • 😀 eggs—bread', 3],
    ['明天开会。', 4],
    ['コーヒーを飲む', 7],
    ['用iPhone写，ok，好', 5],
    ['안녕하세요 세계', 2],
    ['नमस्ते दुनिया', 2],
    ['مرحبا بالعالم', 2],
  ])('of %j is %i', (text, count) => {
    expect(countWords(text)).toBe(count);
  });

  test('follows any run of edits to a long text', () => {
    const page = 'lorem ipsum '.repeat(400);
    holds(fc.array(fc.tuple(fc.nat(30), fc.nat(4), prose)), edits => {
      const countOf = createWordCounter();
      const characters = [];
      for (const [at, erased, typed] of edits) {
        characters.splice(at, erased, ...typed);
        const text = page + characters.join('') + page;
        expect(countOf(text)).toBe(countWords(text));
      }
    });
  });
});
