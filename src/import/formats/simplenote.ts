import * as v from 'valibot';
import { hasBox } from '../../model/checklistLines';
import { LIMITS } from '../../model/limits';
import { lengthOf } from '../../model/text';
import { withPlainBreaks } from '../entry';
import { flag, hasAny, list, moment, records, text } from '../fields';
import type { Format } from '../format';

const fileSchema = v.object({ activeNotes: records, trashedNotes: records });
const noteSchema = v.object({
  content: text,
  creationDate: moment(),
  lastModified: moment(),
  pinned: flag,
  markdown: flag,
  tags: list(text),
});

export const simplenote: Format = {
  app: 'Simplenote',
  copies: /\.txt$/i,
  recognises: ({ entry, json }) =>
    hasAny(json, 'activeNotes', 'trashedNotes') ||
    /(^|\/)source\/notes\.json$/i.test(entry.name),
  read({ entry, json }, reading) {
    const { activeNotes, trashedNotes } = v.parse(fileSchema, json);
    const trash = new Set(trashedNotes);
    const all = activeNotes.concat(trashedNotes);
    return reading.addEach(entry.name, all, record => {
      const note = v.parse(noteSchema, record);
      return {
        ...splitTitle(withPlainBreaks(note.content), note.markdown),
        labels: note.tags,
        createdAt: note.creationDate,
        updatedAt: note.lastModified,
        pinned: note.pinned,
        trashed: trash.has(record),
      };
    });
  },
};

/** The first line is the title, unless it is a paragraph or has a tick to lose. */
function splitTitle(content: string, markdown: boolean) {
  const words = content.trimStart();
  const [first = ''] = words.split('\n', 1);
  if (hasBox(first) || lengthOf(first) > LIMITS.title) {
    return { title: '', body: content };
  }
  return {
    title: markdown ? first.replace(/^#+ /, '') : first,
    body: words.slice(first.length).replace(/^\n+/, ''),
  };
}
