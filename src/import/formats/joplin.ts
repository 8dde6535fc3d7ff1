import { DataDamaged } from '../../model/bytes';
import { writeLines } from '../../model/checklistLines';
import type { Bundle } from '../Bundle';
import { textOf, type Entry } from '../entry';
import { momentOf } from '../fields';
import type { Format, FoundNote } from '../format';
import { grouped } from '../grouped';
import { readHtml } from '../html';
import { Refused } from '../remarks';

const ITEM_NAME = /(^|\/)[0-9a-f]{32}\.md$/i;
const REFERENCE = /:\/([0-9a-f]{32})/g;
const TYPES = { note: '1', resource: '4', tagLink: '6' };

interface Item {
  readonly title: string;
  readonly body: string;
  readonly fields: Readonly<Record<string, string | undefined>>;
}

interface Index {
  /** Notebooks, tags and resources, by id. */
  readonly items: ReadonlyMap<string | undefined, Item>;
  readonly tagIds: ReadonlyMap<string | undefined, (string | undefined)[]>;
  readonly bundle: Bundle;
}

/** Each note, notebook, tag and link between them is a file. Notes are read twice, so that none is held. */
export const joplin: Format = {
  app: 'Joplin',
  takesAll: true,
  recognises: async ({ entry, start }) =>
    start !== '' &&
    ITEM_NAME.test(entry.name) &&
    /\ntype_: \d+$/m.test(await textOf(entry)),
  async read({ entry: first, bundle }, reading) {
    const { pace } = reading.workshop;
    const notes: Entry[] = [];
    const others: Item[] = [];
    const files = bundle.entries.filter(({ name }) => ITEM_NAME.test(name));
    for (const entry of files) {
      bundle.take(entry);
      const item = await pace.part(0.25 / files.length, () =>
        reading.attempt(entry.name, () => itemIn(entry)),
      );
      if (item?.fields.type_ === TYPES.note) notes.push(entry);
      else if (item) others.push(item);
    }
    const index: Index = {
      bundle,
      items: new Map(others.map(item => [item.fields.id ?? '?', item])),
      tagIds: grouped(
        others
          .filter(({ fields }) => fields.type_ === TYPES.tagLink)
          .map(({ fields }) => [fields.note_id, fields.tag_id]),
      ),
    };
    await pace.part(0.75, () =>
      reading.addEach(first.name, notes, async entry =>
        noteOf(await itemIn(entry), index),
      ),
    );
  },
};

/** The fields follow the last blank line, since a body may hold lines that look like them. */
async function itemIn(entry: Entry): Promise<Item> {
  const lines = (await textOf(entry)).trimEnd().split('\n');
  const blank = lines.lastIndexOf('');
  const fields = Object.fromEntries(
    lines.slice(blank + 1).map(line => {
      const colon = line.indexOf(':');
      return [line.slice(0, colon), line.slice(colon + 1).trim()];
    }),
  );
  if (!fields.type_) throw new DataDamaged('The item has no type');
  if (fields.encryption_applied === '1') {
    throw new Refused({ key: 'encryptedJoplin' });
  }
  const above = lines.slice(0, Math.max(blank, 0));
  return { title: above[0] ?? '', body: above.slice(2).join('\n'), fields };
}

function noteOf(
  { title, body, fields }: Item,
  { items, tagIds, bundle }: Index,
): FoundNote {
  const text = fields.markup_language === '2' ? readHtml(body).text : body;
  const checked = momentOf(fields.todo_completed) !== undefined;
  const box = fields.is_todo === '1' && writeLines([{ text: title, checked }]);
  const linked = new Set(Array.from(body.matchAll(REFERENCE), ([, id]) => id));
  return {
    title,
    body: [box, text].filter(Boolean).join('\n\n'),
    notebook: items.get(fields.parent_id)?.title,
    labels: tagIds.get(fields.id)?.map(id => items.get(id)?.title ?? ''),
    links: [fields.source_url ?? ''],
    createdAt: momentOf(fields.user_created_time || fields.created_time),
    updatedAt: momentOf(fields.user_updated_time || fields.updated_time),
    trashed: momentOf(fields.deleted_time) !== undefined,
    reminders: box && !checked ? [{ at: momentOf(fields.todo_due) }] : [],
    attachments: [...linked].flatMap((id = '') => {
      const item = items.get(id);
      if (item?.fields.type_ !== TYPES.resource) return [];
      const entry = bundle.attachment(`${id}.${item.fields.file_extension}`);
      return {
        name: item.title,
        type: item.fields.mime,
        entry: entry ?? bundle.attachment(id),
      };
    }),
  };
}
