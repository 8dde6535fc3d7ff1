import * as v from 'valibot';
import { writeLines } from '../../model/checklistLines';
import { flag, hasAny, list, moment, text } from '../fields';
import type { Format } from '../format';

const MICROSECOND = 0.001;

const schema = v.object({
  title: text,
  textContent: text,
  listContent: v.nullish(v.array(v.object({ text, isChecked: flag }))),
  isPinned: flag,
  isArchived: flag,
  isTrashed: flag,
  createdTimestampUsec: moment(MICROSECOND),
  userEditedTimestampUsec: moment(MICROSECOND),
  labels: list(v.object({ name: text })),
  annotations: list(v.object({ url: text })),
  attachments: list(v.object({ filePath: text, mimetype: text })),
});

/** One JSON file for each note. Takeout translates its folders' names, so they tell nothing. */
export const keep: Format = {
  app: 'Google Keep',
  clutter: /\.html$|(^|\/)Labels\.txt$|^Takeout\/[^/]+\/[^/]+\.txt$/i,
  recognises: ({ json }) =>
    hasAny(json, 'userEditedTimestampUsec', 'createdTimestampUsec') ||
    (hasAny(json, 'textContent', 'listContent') &&
      hasAny(json, 'title', 'isTrashed')),
  read: ({ entry, bundle, json }, reading) =>
    reading.addOne(entry.name, () => {
      const note = v.parse(schema, json);
      const prose = note.textContent;
      const items = note.listContent?.map(item => ({
        text: item.text,
        checked: item.isChecked,
      }));
      return {
        title: note.title,
        body:
          prose && items
            ? `${prose}\n${writeLines(items)}`.trimEnd()
            : (items ?? prose),
        labels: note.labels.map(label => label.name),
        links: note.annotations.map(annotation => annotation.url),
        createdAt: note.createdTimestampUsec,
        updatedAt: note.userEditedTimestampUsec,
        pinned: note.isPinned,
        archived: note.isArchived,
        trashed: note.isTrashed,
        attachments: note.attachments.map(({ filePath, mimetype }) => ({
          name: filePath,
          type: mimetype,
          entry: bundle.attachment(filePath),
        })),
      };
    }),
};
