import { categoryKeyOf, nameIfValid } from '../model/category';
import { hasBox, readLines, type Line } from '../model/checklistLines';
import { isBlank } from '../model/content';
import { LIMITS } from '../model/limits';
import { cleanText, cutAt, singleSpaced } from '../model/text';
import { LINE_BREAK, onOneLine } from '../model/typing';
import { withPlainBreaks } from './entry';
import type { FoundNote } from './format';

/** Far beyond any real list. Millions of items would not fit in memory, so such text keeps its marks. */
const LONGEST_LIST = 2_000_000;

export type FittedBody =
  | { readonly type: 'text'; readonly text: string }
  | { readonly type: 'checklist'; readonly items: readonly Line[] };

interface Fitted {
  readonly title: string;
  readonly category: string | null;
  /** More than one where the note had to be split. */
  readonly bodies: readonly FittedBody[];
}

/** Brings a note within our limits without dropping a word. */
export function fit(note: FoundNote): Fitted {
  const wholeTitle = onOneLine(cleanText(note.title)).trim();
  const title = cutAt(wholeTitle, LIMITS.title);
  const lead = title === wholeTitle ? [] : [wholeTitle];
  const { category, tags } = filingOf(note);
  const body = bodyOf(note);

  const words =
    typeof body === 'string' ? body : body.map(item => item.text).join('\n');
  const links = [...new Set(note.links)].filter(link => !words.includes(link));
  const tagLine = tags.filter(tag => !words.includes(tag)).join(' ');
  const tail = [...links, tagLine].filter(Boolean).map(cleanText);

  if (typeof body === 'string') {
    const prose = tail.length > 0 ? body.trimEnd() : body;
    const whole = [...lead, prose, tail.join('\n')]
      .filter(Boolean)
      .join('\n\n');
    const bodies = splitText(whole, LIMITS.text).map(
      text => ({ type: 'text', text }) as const,
    );
    return { title, category, bodies };
  }
  const items = [...lead.map(openItem), ...endingIn(tail, body)];
  return { title, category, bodies: splitList(items) };
}

/** Tells the parts of one note apart: "Diary (2/3)". */
export function partTitle(title: string, index: number, parts: number): string {
  if (parts === 1) return title;
  const ending = ` (${index + 1}/${parts})`;
  return (cutAt(title, LIMITS.title - ending.length) + ending).trimStart();
}

function bodyOf({ body, keepAsText }: FoundNote): FoundNote['body'] {
  if (typeof body !== 'string') return body;
  const text = withPlainBreaks(cleanText(body));
  const onlyBoxes =
    !keepAsText &&
    text.length <= LONGEST_LIST &&
    hasBox(text.trimStart()) &&
    text.split(LINE_BREAK).every(line => isBlank(line) || hasBox(line));
  return onlyBoxes ? readLines(text) : text;
}

/** A name that cannot be a category's as it stands is also kept as a tag. */
function filingOf({ notebook = '', labels = [] }: FoundNote) {
  const names = [notebook, ...labels].map(singleSpaced).filter(Boolean);
  const category = names.reduce<string | null>(
    (chosen, name) => chosen ?? nameIfValid(cutAt(name, LIMITS.categoryName)),
    null,
  );
  const key = category && categoryKeyOf(category);
  const tags = names
    .filter(name => categoryKeyOf(name) !== key)
    .map(name => name.replace(/^#?/, '#'));
  return { category, tags: [...new Set(tags)] };
}

/** An item of their own would be one more thing to tick off. */
function endingIn(tail: readonly string[], lines: readonly Line[]): Line[] {
  const items = lines.filter(({ text }) => !isBlank(text));
  const last = items.pop() ?? openItem('');
  const text = [last.text, ...tail].filter(Boolean).join(' ');
  return [...items, { ...last, text }];
}

function openItem(text: string): Line {
  return { text, checked: false };
}

function splitList(lines: readonly Line[]): FittedBody[] {
  const items = lines.flatMap(({ text: whole, checked }) =>
    splitText(onOneLine(cleanText(whole)), LIMITS.itemText)
      .filter(text => !isBlank(text))
      .map(text => ({ text, checked })),
  );
  const length = Math.max(Math.ceil(items.length / LIMITS.items), 1);
  return Array.from({ length }, (_, part) => ({
    type: 'checklist',
    items: items.slice(part * LIMITS.items, (part + 1) * LIMITS.items),
  }));
}

/** The parts join up to the whole. Each ends after a line or a word, if its second half has one. */
function splitText(text: string, most: number): string[] {
  const parts = [];
  let offset = 0;
  do {
    // Three code units for each code point leave room to see where a character ends.
    let part = cutAt(text.slice(offset, offset + most * 3), most);
    if (offset + part.length < text.length) {
      const end = ['\n', ' ']
        .map(gap => part.lastIndexOf(gap) + 1)
        .find(at => at > part.length / 2);
      part = part.slice(0, end);
    }
    parts.push(part);
    offset += part.length;
  } while (offset < text.length);
  return parts;
}
