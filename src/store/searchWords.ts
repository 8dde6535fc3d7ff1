import type { Body } from '../model/note';
import { searchableText } from '../model/preview';
import { wordsOf } from '../model/search';
import type { SqlStatement } from '../ports/sql';
import type { NoteRow } from './rows';
import { signatureOf } from './signature';
import { KEY_OF_ID, newRow, statement } from './statements';

/** Characters in one part of a note's words. Two parts fit a page, and many more would set most bits of its signature. */
const PART_LENGTH = 950;

export function searchWordsOf(title: string, body: Body | null): string {
  return wordsOf(`${title} ${body ? searchableText(body) : ''}`).join(' ');
}

export function searchRows(id: string, words: string): SqlStatement[] {
  return partsOf(words).flatMap((part, index) => [
    newRow('INSERT INTO search', `${KEY_OF_ID}, ${index}, ?`, id, part),
    newRow(
      'INSERT INTO signatures',
      `${KEY_OF_ID}, ${index}, ${signatureOf(part).join()}`,
      id,
    ),
  ]);
}

export function dropSearchWords(row: NoteRow): SqlStatement[] {
  return ['search', 'signatures'].map(table =>
    statement(`DELETE FROM ${table} WHERE note = ?`, row.k),
  );
}

/** A word is never cut, so whatever occurs inside one occurs inside one part. */
function partsOf(words: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < words.length;) {
    const space = words.indexOf(' ', start + PART_LENGTH);
    const end = space < 0 ? words.length : space;
    parts.push(words.slice(start, end));
    start = end + 1;
  }
  return parts;
}
