import { fold } from './fold';
import { cleanText } from './text';

/** Offsets in the original text, in code units. `end` is exclusive. */
export interface Hit {
  readonly start: number;
  readonly end: number;
}

/** A character whose length changes when it is folded. */
interface Shift {
  readonly original: Hit;
  readonly folded: Hit;
}

/** Leaves out the common letters that need no more than lower-casing: ASCII, Cyrillic, Arabic, kana, Han and Hangul. */
const FOLDABLE_CHARACTER =
  /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]+|[^\0-~А-ИК-ик-я\u0627-\u063a\u0641-\u0648\u064a\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff\uac00-\ud7a3]/gu;

/** The distinct folded words of a text. A note matches when each word of the search occurs inside one of its own. */
export function wordsOf(text: string): string[] {
  const words = new Set(fold(cleanText(text)).split(/\s+/));
  words.delete('');
  return [...words];
}

/** Where each word of `search` occurs, in order. Hits that overlap become one. */
export function findHits(text: string, search: string): Hit[] {
  return locate(text, wordsOf(search));
}

/** Where `phrase` occurs as a whole, spaces included. */
export function findPhrase(text: string, phrase: string): Hit[] {
  const folded = fold(cleanText(phrase));
  return locate(text, folded.trim() === '' ? [] : [folded]);
}

function locate(text: string, needles: readonly string[]): Hit[] {
  if (needles.length === 0) return [];
  const { folded, shifts } = foldWithShifts(text);
  const hits: Hit[] = [];
  for (const needle of needles) {
    let at = folded.indexOf(needle);
    while (at >= 0) {
      const end = at + needle.length;
      hits.push({
        start: sourceOf(at, shifts).start,
        end: sourceOf(end - 1, shifts).end,
      });
      at = folded.indexOf(needle, end);
    }
  }
  return merge(hits.sort((a, b) => a.start - b.start));
}

function foldWithShifts(text: string): { folded: string; shifts: Shift[] } {
  const shifts: Shift[] = [];
  const known = new Map<string, string>();
  let growth = 0;
  const folded = text.replace(FOLDABLE_CHARACTER, (character, at: number) => {
    const plain = known.get(character) ?? fold(character);
    known.set(character, plain);
    if (plain.length !== character.length) {
      shifts.push({
        original: { start: at, end: at + character.length },
        folded: { start: at + growth, end: at + growth + plain.length },
      });
      growth += plain.length - character.length;
    }
    return plain;
  });
  return { folded: folded.toLowerCase(), shifts };
}

/** The part of the original that became the folded code unit at `offset`. */
function sourceOf(offset: number, shifts: readonly Shift[]): Hit {
  let low = 0;
  let high = shifts.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((shifts[middle]?.folded.start ?? 0) <= offset) low = middle + 1;
    else high = middle;
  }
  const shift = shifts[low - 1];
  if (shift && offset < shift.folded.end) return shift.original;
  const start = shift ? offset - shift.folded.end + shift.original.end : offset;
  return { start, end: start + 1 };
}

function merge(sorted: readonly Hit[]): Hit[] {
  const merged: { start: number; end: number }[] = [];
  for (const { start, end } of sorted) {
    const last = merged.at(-1);
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
