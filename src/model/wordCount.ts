import { unchangedEnds } from './typing';

/** Chinese and Japanese put no spaces between words, so each character counts, as in word processors. */
const KANA_AND_HAN =
  '\\u3005-\\u3007\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{323af}';
const WIDE_PUNCTUATION =
  '\\u3001-\\u3003\\u3008-\\u301f\\u30fb\\uff01-\\uff0f\\uff1a-\\uff1f';
const BREAKS = `\\s\\u2014${WIDE_PUNCTUATION}${KANA_AND_HAN}`;

const WORD = new RegExp(`[${KANA_AND_HAN}]|[\\p{L}\\p{N}][^${BREAKS}]*`, 'gu');
const BREAK = new RegExp(`[${BREAKS}]`, 'u');

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

/** Follows a text as it changes, and counts again only the words around each change. */
export function createWordCounter(): (text: string) => number {
  let known = '';
  let count = 0;
  return text => {
    if (text === known) return count;
    let { head, tail } = unchangedEnds(known, text);
    while (head > 0 && !BREAK.test(text.charAt(head - 1))) head--;
    while (tail > 0 && !BREAK.test(text.charAt(text.length - tail))) tail--;
    count +=
      countWords(text.slice(head, text.length - tail)) -
      countWords(known.slice(head, known.length - tail));
    known = text;
    return count;
  };
}
