import * as v from 'valibot';
import { flag, hasAny, list, moment, records, text } from '../fields';
import type { Format } from '../format';
import { grouped } from '../grouped';

const SECOND = 1000;

const named = list(v.object({ id: text, name: text }));
const reminders = list(v.object({ noteId: text, date: moment(SECOND) }));
const fileSchema = v.object({
  notes: records,
  notebooks: named,
  tags: named,
  joins: list(v.object({ noteId: text, tagId: text })),
  reminders,
});
const noteSchema = v.object({
  id: text,
  title: text,
  content: text,
  isList: flag,
  taskList: list(v.object({ content: text, isDone: flag })),
  isPinned: flag,
  isArchived: flag,
  isDeleted: flag,
  isHidden: flag,
  creationDate: moment(SECOND),
  modifiedDate: moment(SECOND),
  notebookId: text,
  tags: named,
  reminders,
  attachments: list(v.object({ type: text, path: text, fileName: text })),
});

export const quillpad: Format = {
  app: 'Quillpad',
  recognises: ({ json }) =>
    hasAny(json, 'notes') && hasAny(json, 'version', 'notebooks', 'joins'),
  read({ entry, bundle, json }, reading) {
    const file = v.parse(fileSchema, json);
    const notebooks = namesById(file.notebooks);
    const tags = namesById(file.tags);
    const labels = grouped(
      file.joins.map(join => [join.noteId, tags.get(join.tagId) ?? '']),
    );
    const times = grouped(file.reminders.map(each => [each.noteId, each.date]));

    return reading.addEach(entry.name, file.notes, record => {
      const note = v.parse(noteSchema, record);
      const due = new Set(times.get(note.id));
      for (const { date } of note.reminders) due.add(date);
      return {
        title: note.title,
        body: note.isList
          ? note.taskList.map(task => ({
              text: task.content,
              checked: task.isDone,
            }))
          : note.content,
        notebook: note.notebookId && notebooks.get(note.notebookId),
        labels: note.tags
          .map(tag => tag.name)
          .concat(labels.get(note.id) ?? []),
        createdAt: note.creationDate,
        updatedAt: note.modifiedDate,
        pinned: note.isPinned,
        archived: note.isArchived,
        trashed: note.isDeleted,
        reminders: [...due].map(at => ({ at })),
        attachments: note.attachments.map(({ type, path, fileName }) => ({
          name: fileName || path,
          type: `${type || 'image'}/*`,
          entry: bundle.attachment(fileName || path),
        })),
        remarks: note.isHidden ? ['unlocked'] : [],
      };
    });
  },
};

function namesById(all: v.InferOutput<typeof named>) {
  return new Map(all.map(({ id, name }) => [id, name]));
}
