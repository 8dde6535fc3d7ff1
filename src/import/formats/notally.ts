import * as v from 'valibot';
import type { Frequency } from '../../model/repeat';
import type { Bundle } from '../Bundle';
import { flag, hasAny, moment, packedList, text } from '../fields';
import type { Format, FoundNote } from '../format';

export const NOTALLY = 'NotallyX';

const FREQUENCIES = new Map<string, Frequency>([
  ['1 DAYS', 'daily'],
  ['7 DAYS', 'weekly'],
  ['1 WEEKS', 'weekly'],
  ['1 MONTHS', 'monthly'],
  ['12 MONTHS', 'yearly'],
  ['1 YEARS', 'yearly'],
]);

const files = packedList(
  v.object({ name: text, localName: text, originalName: text, mimeType: text }),
);
const repetition = v.object({ value: text, unit: text });
const schema = v.object({
  type: text,
  folder: text,
  title: text,
  body: text,
  pinned: flag,
  timestamp: moment(),
  modifiedTimestamp: moment(),
  labels: packedList(text),
  items: packedList(v.object({ body: text, checked: flag })),
  spans: packedList(v.object({ linkData: text })),
  images: files,
  files,
  audios: files,
  reminders: packedList(
    v.object({
      dateTime: moment(),
      repetition: v.nullish(
        v.union([repetition, v.pipe(v.string(), v.parseJson(), repetition)]),
      ),
    }),
  ),
});

export const NOTALLY_COLUMNS = Object.keys(schema.entries);

/** The export of a single note, which has the database's column names. */
export const notallyJson: Format = {
  app: NOTALLY,
  recognises: ({ json }) =>
    hasAny(json, 'timestamp') &&
    hasAny(json, 'type') &&
    hasAny(json, 'body', 'items'),
  read: ({ entry, bundle, json }, reading) =>
    reading.addOne(entry.name, () => notallyNote(json, bundle)),
};

export function notallyNote(record: unknown, bundle: Bundle): FoundNote {
  const note = v.parse(schema, record);
  const attached = (list: typeof note.files, type?: string) =>
    list.map(file => ({
      name: file.originalName || file.localName || file.name,
      type: type ?? file.mimeType,
      entry: bundle.attachment(file.localName || file.name),
    }));
  const reminders = note.reminders.map(({ dateTime, repetition: every }) => {
    const frequency = FREQUENCIES.get(`${every?.value} ${every?.unit}`);
    return { at: dateTime, frequency, lost: Boolean(every && !frequency) };
  });
  return {
    title: note.title,
    body:
      note.type.toUpperCase() === 'LIST'
        ? note.items.map(({ body, checked }) => ({ text: body, checked }))
        : note.body,
    labels: note.labels,
    links: note.spans
      .map(span => span.linkData)
      .filter(link => !link.startsWith('note://')),
    createdAt: note.timestamp,
    updatedAt: note.modifiedTimestamp,
    pinned: note.pinned,
    archived: note.folder === 'ARCHIVED',
    trashed: note.folder === 'DELETED',
    reminders,
    attachments: [
      ...attached(note.audios, 'audio/*'),
      ...attached(note.images, 'image/*'),
      ...attached(note.files),
    ],
    remarks: reminders.some(({ lost }) => lost) ? ['reminder'] : [],
  };
}
