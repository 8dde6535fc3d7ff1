import { writeLines } from '../model/checklistLines';
import { isBlank } from '../model/content';
import type { NoteContent, WrittenBody } from '../model/note';
import { onOneLine } from '../model/typing';

type Written = NoteContent<WrittenBody>;

/** The contents of a .txt export. A checklist's title is only in its file's name. */
export function fileText({ title, body }: Written): string {
  switch (body.type) {
    case 'text':
      return `${onOneLine(title)}\n\n${bodyText(body)}`;
    case 'checklist':
      return bodyText(body);
  }
}

/** A message has no file name, so any title leads it. */
export function shareText({ title, body }: Written): string {
  return [onOneLine(title), bodyText(body).trimEnd()]
    .filter(part => !isBlank(part))
    .join('\n\n');
}

function bodyText(body: WrittenBody): string {
  switch (body.type) {
    case 'text':
      return body.text.replace(/\r\n?/g, '\n');
    case 'checklist': {
      const lines = writeLines(body.items.filter(item => !isBlank(item.text)));
      return lines && `${lines}\n`;
    }
  }
}
