import type { Reader } from '../Connection';
import { rowsWith } from './Matcher';

/** How many keys one turn covers before it lets a save or a newer search go first. */
const SLICE = 4000;
/** A word in more notes than this fills a page sooner by walking the list. */
const MOST_NOTES = 2000;

/**
 * The keys of the notes that may hold a word, on any shelf, or null if it is too
 * common. It reads the signatures as they lie, which is several times faster than
 * seeking each in list order. A note whose words are out of date always counts.
 */
export async function sift(
  reader: Reader,
  word: string,
): Promise<number[] | null> {
  const { sql, params = [] } = rowsWith(word);
  const keys: number[] = [];
  for (let first = 1, last = 1; first <= last; first += SLICE) {
    const inSlice = `BETWEEN ${first} AND ${first + SLICE - 1}`;
    const [found] = await reader.query<{ keys: string; last: number | null }>(
      `SELECT json_group_array(note) AS keys, (SELECT max(k) FROM notes) AS last FROM (
         SELECT DISTINCT note FROM ${sql} AND note ${inSlice}
         UNION ALL SELECT k FROM notes INDEXED BY unsettled WHERE stale AND k ${inSlice})`,
      params,
    );
    keys.push(...(JSON.parse(found?.keys ?? '[]') as number[]));
    if (keys.length > MOST_NOTES) return null;
    last = found?.last ?? 0;
  }
  return keys;
}
