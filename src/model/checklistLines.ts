import { isBlank } from './content';
import type { ChecklistItem } from './note';
import { LINE_BREAK, onOneLine } from './typing';

export type Line = Omit<ChecklistItem, 'id'>;

const BOX =
  /^\s*(?:[-*+•]\s+)?(?:\[([ xX]?)\]|([☐☑☒])(?:\ufe0e|\ufe0f)?)(?:\s|$)/;
const BULLET = /^\s*[-*•]\s+(?=\S)/;

export function hasBox(line: string): boolean {
  return BOX.test(line);
}

/** Reads "[x] a", "- [ ] a", "☑ a", "• a" and plain "a". */
export function readLine(line: string): Line {
  const box = BOX.exec(line);
  if (!box) return { text: line.replace(BULLET, ''), checked: false };
  return {
    text: line.slice(box[0].length),
    checked: /[xX☑☒]/.test(box[1] ?? box[2] ?? ''),
  };
}

/** One item for each line that is not blank. It applies no limit. */
export function readLines(text: string): Line[] {
  return text
    .split(LINE_BREAK)
    .filter(line => !isBlank(line))
    .map(readLine);
}

/** Lines of "[x] item" and "[ ] item", with no break after the last. */
export function writeLines(items: readonly Line[]): string {
  return items
    .map(({ text, checked }) => `[${checked ? 'x' : ' '}] ${onOneLine(text)}`)
    .join('\n');
}
