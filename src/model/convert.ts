import { readLine, readLines, writeLines } from './checklistLines';
import { newItem } from './checklistTyping';
import { isBlank } from './content';
import type { ChecklistBody, TextBody } from './note';

/** The result may be past a checklist's limits: see `refusalOf`. */
export function toChecklist({ text }: TextBody): ChecklistBody {
  return { type: 'checklist', items: readLines(text).map(newItem) };
}

/** Boxes are written only where plain lines would not convert back to the same list. */
export function toText({ items }: ChecklistBody): TextBody {
  const plain = items.every(
    ({ text, checked }) =>
      !checked && !isBlank(text) && readLine(text).text === text,
  );
  return {
    type: 'text',
    text: plain ? items.map(item => item.text).join('\n') : writeLines(items),
  };
}
