import { spliced, type Items } from './checklist';
import { readLine, readLines, type Line } from './checklistLines';
import { isBlank } from './content';
import { newId } from './id';
import type { ChecklistItem } from './note';
import { cleanText } from './text';
import { LINE_BREAK, unchangedEnds } from './typing';

/** A changed list and where typing goes on. It may be past the limits: see `refusalOf`. */
export interface Typed {
  readonly items: Items;
  readonly id: string;
  readonly caret: number;
}

export function newItem(line: Line): ChecklistItem {
  return { id: newId(), ...line };
}

export function appendItem(items: Items): Typed {
  const item = newItem({ text: '', checked: false });
  return { items: [...items, item], id: item.id, caret: 0 };
}

/** Enter, with `head` before the caret and `tail` after it. */
export function splitItem(
  items: Items,
  item: ChecklistItem,
  head: string,
  tail: string,
): Typed {
  // At the very start it opens a row above, so that the words keep their tick.
  const [upper, lower] =
    head === '' && tail !== ''
      ? [newItem({ text: '', checked: false }), { ...item, text: tail }]
      : [
          { ...item, text: head },
          newItem({ text: tail, checked: item.checked && tail !== '' }),
        ];
  return {
    items: spliced(items, items.indexOf(item), 1, [upper, lower]),
    id: lower.id,
    caret: 0,
  };
}

/** Makes an item of each line that was typed or pasted into `item`. Null for ordinary typing. */
export function spreadLines(
  items: Items,
  item: ChecklistItem,
  typed: string,
): Typed | null {
  const lines = cleanText(typed).split(LINE_BREAK);
  const [first = '', second] = lines;
  if (lines.length === 2 && lines.join('') === item.text) {
    return splitItem(items, item, first, second ?? '');
  }
  const pastedWithMark =
    item.text === '' && ![first, ''].includes(readLine(first).text);
  if (lines.length === 1 && !pastedWithMark) return null;

  if (
    !isBlank(item.text) &&
    lines.at(-1) === item.text &&
    first !== item.text
  ) {
    // Whole lines pasted in front go above the item, which keeps its tick.
    const above = readLines(lines.slice(0, -1).join('\n')).map(newItem);
    return {
      items: spliced(items, items.indexOf(item), 0, above),
      id: item.id,
      caret: 0,
    };
  }

  const { head, tail } = unchangedEnds(item.text, typed);
  const [opening = '', ...rest] = lines.filter(line => !isBlank(line));
  // What the item already began with is its own text, never a bullet or a box.
  const read = head > 0 ? null : readLine(opening);
  const kept = {
    ...item,
    ...(read && read.text !== opening ? read : { text: opening }),
  };
  const added = rest.map(line => newItem(readLine(line)));
  const last = added.at(-1) ?? kept;
  return {
    items: spliced(items, items.indexOf(item), 1, [kept, ...added]),
    id: last.id,
    caret: Math.max(0, last.text.length - tail),
  };
}
