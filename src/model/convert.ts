import { hasBox, readLine, writeLines, type Line } from './checklistLines';
import { newItem } from './checklistTyping';
import { isBlank } from './content';
import type { ChecklistBody, TextBody } from './note';
import { LINE_BREAK } from './typing';

/**
 * Every line becomes an item as it stands, blank or not, and only a box becomes
 * the item's own. The result may be past a checklist's limits: see `refusalOf`.
 */
export function toChecklist({ text }: TextBody): ChecklistBody {
  const lines = text === '' ? [] : text.split(LINE_BREAK);
  return { type: 'checklist', items: lines.map(unboxed).map(newItem) };
}

/** Boxes are written only where plain lines would not convert back to the same list. */
export function toText({ items }: ChecklistBody): TextBody {
  const boxed = items.some(({ text, checked }) => checked || hasBox(text));
  const lines = items.map(item =>
    item.checked || (boxed && !isBlank(item.text))
      ? writeLines([item])
      : item.text,
  );
  return { type: 'text', text: lines.join('\n') };
}

function unboxed(line: string): Line {
  if (!hasBox(line)) return { text: line, checked: false };
  const { text, checked } = readLine(line);
  const indent = line.slice(0, line.search(/\S/));
  return { text: indent + text, checked };
}
