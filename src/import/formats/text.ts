import { createNamer } from '../../export/names';
import { LIMITS } from '../../model/limits';
import { stemOf } from '../entry';
import type { FoundNote } from '../format';
import { frontMatterOf } from './frontMatter';

/** What an export adds to a name that is taken. */
const COPY_NUMBER = / ?\(\d+\)$/;
/** A name of this length may have been shortened to make room for that number. */
const LONG_NAME = 40;

/** Text or Markdown. Inside an archive, its folder is its notebook. */
export function textNote(
  name: string,
  text: string,
  untitled: readonly string[],
): FoundNote {
  const named = titleFromName(name, untitled);
  const folder = name.split('/').at(-2)?.replace(/^\.+$/, '') ?? '';
  // A longer name is that of a whole export, with its date and time.
  const notebook = folder.length > LIMITS.categoryName ? '' : folder;

  // Our own export: the title, a blank line and the text, in a file named after the title.
  const [first = ''] = text.split('\n', 1);
  const exported =
    text.startsWith('\n\n', first.length) &&
    (first.trim() === '' ? named === '' : isNamedAfter(name, first));
  if (exported) {
    const body = text.slice(first.length + 2);
    return { title: first, body, keepAsText: true, notebook };
  }
  const { title, ...described } = frontMatterOf(withoutBlankEnd(text));
  return { ...described, title: title || named, notebook, datedByHand: true };
}

export function titleFromName(
  name: string,
  untitled: readonly string[],
): string {
  const stem = stemOf(name).normalize('NFC');
  return untitled.includes(stem.replace(COPY_NUMBER, '')) ? '' : stem;
}

function isNamedAfter(name: string, title: string): boolean {
  if (title.length > LIMITS.title * 2) return false;
  const expected = stemOf(createNamer([])(title, 'txt')).toLowerCase();
  const given = stemOf(name).normalize('NFC').toLowerCase();
  const original = given.replace(COPY_NUMBER, '');
  return (
    expected === given ||
    expected === original ||
    (original !== given &&
      original.length >= LONG_NAME &&
      expected.startsWith(original))
  );
}

/** Editors differ in how they end a file. */
function withoutBlankEnd(text: string): string {
  const end = text.indexOf('\n', text.trimEnd().length);
  return end < 0 ? text : text.slice(0, end);
}
