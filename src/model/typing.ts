import { cleanText, cutAt, lengthOf } from './text';

export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/** Whole blocks are compared by the engine, which is far quicker than a loop without a JIT. */
const BLOCKS = [4096, 64, 1];

/** How many code units at each end a change left alone. Neither end splits a code point. */
export function unchangedEnds(
  before: string,
  after: string,
): { head: number; tail: number } {
  const shorter = Math.min(before.length, after.length);
  let head = matching(
    shorter,
    (from, to) => before.slice(from, to) === after.slice(from, to),
  );
  if (splitsPair(before, head) || splitsPair(after, head)) head--;
  let tail = matching(
    shorter - head,
    (from, to) =>
      before.slice(before.length - to, before.length - from) ===
      after.slice(after.length - to, after.length - from),
  );
  if (splitsPair(after, after.length - tail)) tail--;
  return { head, tail };
}

/** Holds a field to `max` code points by shortening what was just added, never what it already had. */
export function fitTyping(
  before: string,
  typed: string,
  max: number,
): { text: string; leftOut: number } {
  const { head, tail } = unchangedEnds(before, typed);
  const raw = typed.slice(head, typed.length - tail);
  const added = cleanText(raw);
  if (typed.length <= max && added === raw) return { text: typed, leftOut: 0 };
  const start = typed.slice(0, head);
  const end = typed.slice(typed.length - tail);
  const kept = cutAt(added, max - lengthOf(start) - lengthOf(end));
  return {
    text: start + kept + end,
    leftOut: lengthOf(added) - lengthOf(kept),
  };
}

/** Erasing is an undo step of its own, so that it can never swallow the typing just before it. */
export function keystrokeKind(before: string, after: string): 'type' | 'erase' {
  return after.length < before.length ? 'erase' : 'type';
}

export function onOneLine(text: string): string {
  return text.split(LINE_BREAK).join(' ');
}

function matching(
  most: number,
  same: (from: number, to: number) => boolean,
): number {
  let length = 0;
  for (const block of BLOCKS) {
    while (length + block <= most && same(length, length + block)) {
      length += block;
    }
  }
  return length;
}

function splitsPair(text: string, at: number): boolean {
  return (text.codePointAt(at - 1) ?? 0) > 0xffff;
}
