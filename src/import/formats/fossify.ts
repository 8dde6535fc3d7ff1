import * as v from 'valibot';
import { flag, hasAny, packedList, records, text } from '../fields';
import type { Format } from '../format';

const noteSchema = v.object({
  title: text,
  value: text,
  type: text,
  path: text,
  protectionType: text,
});
const itemsSchema = packedList(v.object({ title: text, isDone: flag }));
const UNPROTECTED = ['', '-1'];

export const fossify: Format = {
  app: 'Fossify Notes',
  recognises: ({ json }) =>
    Array.isArray(json) &&
    json.some(note => hasAny(note, 'value') && hasAny(note, 'title')),
  read: ({ entry, json }, reading) =>
    reading.addEach(entry.name, v.parse(records, json), record => {
      const note = v.parse(noteSchema, record);
      if (note.path && !note.value) {
        reading.remark(note.title, { key: 'linkedFile' });
        return null;
      }
      return {
        title: note.title,
        body: /^(TYPE_CHECKLIST|1)$/i.test(note.type)
          ? v
              .parse(itemsSchema, note.value)
              .map(item => ({ text: item.title, checked: item.isDone }))
          : note.value,
        remarks: UNPROTECTED.includes(note.protectionType) ? [] : ['unlocked'],
      };
    }),
};
