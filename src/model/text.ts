/// <reference lib="es2024.string" />

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;
/** Marks, joiners, Thai, Lao and Hangul vowels, skin tones and flag tags. */
const CONTINUES_A_CHARACTER =
  /^(?:\p{M}|\u200d|[\u0e33\u0eb3\u1160-\u11ff\uff9e\uff9f]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}])/u;
/** The joiner, and the signs that tie two Indic consonants together. */
const JOINS_THE_NEXT = /\u200d|[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]/;
const FLAG_LETTER = /^[\u{1f1e6}-\u{1f1ff}]/u;
/** In code units. A longer pile of marks is cut, so that splitting a text always advances. */
const LONGEST_CHARACTER = 64;

/** Counts code points. */
export function lengthOf(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** The longest start of `text` that has at most `max` code points and ends between characters. */
export function cutAt(text: string, max: number): string {
  if (text.length <= max) return text;
  const limit = offsetAfter(text, Math.max(max, 0));
  for (let end = limit; end > limit - LONGEST_CHARACTER; end--) {
    if (end === 0 || isBoundary(text, end)) return text.slice(0, end);
  }
  return text.slice(0, limit);
}

/** The phone's database reads text only up to a NUL, and cannot hold a lone surrogate. */
export function cleanText(text: string): string {
  if (text.isWellFormed() && !text.includes('\0')) return text;
  return text.replace(NUL_OR_SURROGATES, found =>
    found.length === 2 ? found : '',
  );
}

/** For a name or a subject: clean text on one line, with single spaces between its words. */
export function singleSpaced(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ').trim();
}

function offsetAfter(text: string, codePoints: number): number {
  let offset = codePoints;
  for (const pair of text.slice(0, codePoints * 2).matchAll(SURROGATE_PAIRS)) {
    if (pair.index >= offset) break;
    offset++;
  }
  return offset;
}

function isBoundary(text: string, at: number): boolean {
  if (at >= text.length) return true;
  if ((text.codePointAt(at - 1) ?? 0) > 0xffff) return false;
  const next = text.slice(at, at + 2);
  if (
    JOINS_THE_NEXT.test(text.charAt(at - 1)) ||
    CONTINUES_A_CHARACTER.test(next)
  ) {
    return false;
  }
  return !FLAG_LETTER.test(next) || flagLettersBefore(text, at) % 2 === 0;
}

function flagLettersBefore(text: string, at: number): number {
  let start = at;
  while (start >= 2 && FLAG_LETTER.test(text.slice(start - 2, start))) {
    start -= 2;
  }
  return (at - start) / 2;
}
