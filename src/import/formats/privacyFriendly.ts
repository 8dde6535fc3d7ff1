import * as v from 'valibot';
import { DataDamaged, pipe } from '../../model/bytes';
import { entriesOf } from '../archives';
import { Embedded } from '../Embedded';
import { baseNameOf, textOf, type Entry } from '../entry';
import {
  flag,
  hasAny,
  list,
  moment,
  packedList,
  records,
  text,
} from '../fields';
import type { Format, FoundNote } from '../format';
import { readHtml } from '../html';
import { Refused } from '../remarks';
import type { Spool } from '../Spool';

type Content = Pick<FoundNote, 'body' | 'attachments'>;

const APP = 'Privacy Friendly Notes';
const KINDS = ['', 'text', 'audio', 'checklist', 'sketch'];
const EXPORTED =
  /(?:^|\/)([^/]+)\/(text|checklist|audio|sketch)\/([^/]*)_\d+_\.\w+$/i;

const itemsSchema = packedList(v.object({ name: text, checked: flag }));
const fileSchema = v.object({ name: text, content: v.fallback(text, '') });
const backupSchema = v.object({
  database: v.object({
    content: list(v.object({ tableName: text, values: records })),
  }),
  files: v.nullish(v.object({ audio_notes: v.optional(v.unknown()) })),
});
/** A folder is written either as its files or as an entry that holds them. */
const folderSchema = v.union([
  list(fileSchema),
  v.pipe(
    v.object({ content: list(fileSchema) }),
    v.transform(folder => folder.content),
  ),
]);
const noteSchema = v.object({
  _id: text,
  name: text,
  content: text,
  type: text,
  category: text,
  in_trash: flag,
  pinned: flag,
  last_modified: moment(),
});

/** "Export all": a zip whose folders give the category and the kind. Its extensions mislead. */
export const friendlyExport: Format = {
  app: APP,
  recognises: ({ entry }) => EXPORTED.test(entry.name),
  read: ({ entry, start }, reading) =>
    reading.addOne(entry.name, async () => {
      const [, folder, kind = '', title = ''] = EXPORTED.exec(entry.name) ?? [];
      const content = start.startsWith('PK\x03\x04')
        ? await illustrated(entry, reading.workshop.spool)
        : await contentOf(kind.toLowerCase(), () => textOf(entry), entry);
      return {
        ...content,
        title,
        notebook: folder === 'default' ? '' : folder,
      };
    }),
};

/** The backup: its database as JSON, with the recordings inside. */
export const friendlyBackup: Format = {
  app: APP,
  recognises: ({ json }) =>
    hasAny(json, 'database') &&
    v.is(v.object({ database: v.object({ content: v.unknown() }) }), json),
  read({ entry, json }, reading) {
    const { database, files } = v.parse(backupSchema, json);
    const table = <T>(name: string, row: v.GenericSchema<unknown, T>) =>
      v.parse(
        list(row),
        database.content.find(({ tableName }) => tableName === name)?.values,
      );
    const categories = new Map(
      table('categories', v.object({ _id: text, name: text })).map(
        ({ _id, name }) => [_id, name],
      ),
    );
    // Their times are cut to 32 bits, so no one can tell when they were meant to ring.
    const reminded = new Set(
      table('notifications', v.object({ _noteId: text })).map(
        row => row._noteId,
      ),
    );
    const sounds = new Map(
      v
        .parse(v.fallback(folderSchema, []), files?.audio_notes)
        .map(({ name, content }) => [baseNameOf(name), content]),
    );

    return reading.addEach(
      entry.name,
      table('notes', v.unknown()),
      async row => {
        const note = v.parse(noteSchema, row);
        const name = baseNameOf(note.content);
        const sound = new Embedded().add(sounds.get(name) ?? '').entry(name);
        const kind = KINDS[Number(note.type)] ?? '';
        return {
          ...(await contentOf(kind, () => note.content, sound)),
          title: note.name,
          notebook: categories.get(note.category),
          updatedAt: note.last_modified,
          pinned: note.pinned,
          trashed: note.in_trash,
          remarks: reminded.has(note._id) ? ['reminder'] : [],
        };
      },
    );
  },
};

async function contentOf(
  kind: string,
  read: () => string | Promise<string>,
  entry: Entry | undefined,
): Promise<Content> {
  switch (kind) {
    case 'text':
      return { body: plainText(await read()) };
    case 'checklist': {
      const items = v.parse(itemsSchema, await read());
      return {
        body: items.map(({ name, checked }) => ({ text: name, checked })),
      };
    }
    case 'audio':
      return { body: '', attachments: [{ name: '', type: 'audio/*', entry }] };
    case 'sketch':
      return { body: '', attachments: [{ name: '', type: 'image/*' }] };
    default:
      throw new Refused({ key: 'unknown' });
  }
}

/** A text note with pictures is a zip of its own. */
async function illustrated(entry: Entry, spool: Spool): Promise<Content> {
  const zip = await spool.write(entry.name, sink => pipe(entry.open(), sink));
  const entries = await entriesOf(zip, spool);
  const words = entries.find(({ name }) => /(^|\/)text\.txt$/i.test(name));
  if (!words) throw new DataDamaged('The note has no text');
  return {
    body: plainText(await textOf(words)),
    attachments: entries
      .filter(other => other !== words)
      .map(({ name }) => ({ name, type: 'image/*' })),
  };
}

/** Android writes a blank line as a new paragraph. Notes from before rich text have no markup. */
function plainText(content: string): string {
  if (!/^\s*<(p|div|br|ul|blockquote)[ >]/i.test(content)) return content;
  return readHtml(content, (name, _attributes, lines) => {
    if (name === 'p') lines.break();
    return false;
  }).text;
}
