import * as v from 'valibot';
import { writeLines } from '../../model/checklistLines';
import { flag, hasAny, jsonIn, list, moment, text } from '../fields';
import type { Format, FoundNote } from '../format';
import { grouped } from '../grouped';
import { readHtml } from '../html';
import { Refused } from '../remarks';
import { readSuperNote } from './standardNotesSuper';

const APP_DATA = 'org.standardnotes.sn';

const fileSchema = v.object({
  items: v.array(
    v.looseObject({
      content_type: text,
      deleted: flag,
      content: v.optional(v.unknown()),
    }),
  ),
});
const tagSchema = v.object({
  title: text,
  references: list(v.object({ uuid: text })),
});
const stateSchema = v.object({
  pinned: flag,
  archived: flag,
  client_updated_at: moment(),
});
const noteSchema = v.object({
  uuid: text,
  created_at: moment(),
  updated_at: moment(),
  content: v.object({
    title: text,
    text,
    noteType: text,
    pinned: flag,
    archived: flag,
    trashed: flag,
    protected: flag,
    appData: v.nullish(v.object({ [APP_DATA]: v.nullish(stateSchema) })),
  }),
});

const taskGroupsSchema = v.object({
  groups: v.array(
    v.object({
      name: text,
      tasks: v.array(v.object({ description: text, completed: flag })),
    }),
  ),
});

export const standardNotes: Format = {
  app: 'Standard Notes',
  copies: /(^|\/)Items\//i,
  recognises: ({ entry, json, start }) =>
    (v.is(v.object({ items: v.array(v.unknown()) }), json) &&
      (hasAny(json, 'version') || hasAny(json.items[0], 'content_type'))) ||
    (/Standard Notes.*Backup/i.test(entry.name) && /^\s*(\{|$)/.test(start)),
  async read({ entry, json }, reading) {
    const items = v.parse(fileSchema, json).items.filter(item => !item.deleted);
    const open = items.filter(item => typeof item.content !== 'string');
    const ofType = (type: string) =>
      open.filter(item => item.content_type === type);

    const labels = grouped(
      ofType('Tag').flatMap(({ content }) => {
        const { title, references } = v.parse(tagSchema, content);
        return references.map(({ uuid }) => [uuid, title] as const);
      }),
    );
    await reading.addEach(entry.name, ofType('Note'), record =>
      noteOf(v.parse(noteSchema, record), labels),
    );
    for (const { content } of ofType('SN|File')) {
      const { name } = v.parse(v.object({ name: text }), content);
      reading.remark(name, { key: 'attachment' });
    }
    if (open.length < items.length) {
      throw new Refused({ key: 'encryptedStandardNotes' });
    }
  },
};

function noteOf(
  { uuid, content, created_at, updated_at }: v.InferOutput<typeof noteSchema>,
  labels: ReadonlyMap<string, string[]>,
): FoundNote {
  const state = content.appData?.[APP_DATA];
  const { text: body, pictures } = plainOf(content.text, content.noteType);
  return {
    title: content.title,
    body,
    labels: labels.get(uuid),
    createdAt: created_at,
    updatedAt: state?.client_updated_at ?? updated_at,
    pinned: content.pinned || state?.pinned,
    archived: content.archived || state?.archived,
    trashed: content.trashed,
    attachments: pictures,
    remarks: content.protected ? ['unlocked'] : [],
  };
}

/** Notes from before there were types say only by their text which editor wrote them. */
function plainOf(source: string, type: string): ReturnType<typeof readHtml> {
  const asItIs = { text: source, pictures: [] };
  if (/^(plain-text|markdown|code)$/.test(type)) return asItIs;
  if (type === 'rich-text' || /^<(p|div|h\d|ul|ol)[ >]/.test(source)) {
    return readHtml(source);
  }
  const json = jsonIn(source);
  const parsed = v.safeParse(taskGroupsSchema, json);
  if (!parsed.success) return readSuperNote(json) ?? asItIs;
  const { groups } = parsed.output;
  const parts = groups.map(({ name, tasks }) => {
    const lines = writeLines(
      tasks.map(task => ({ text: task.description, checked: task.completed })),
    );
    return groups.length > 1 ? `${name}\n${lines}` : lines;
  });
  return { text: parts.join('\n\n'), pictures: [] };
}
