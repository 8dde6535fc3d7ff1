import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import Libsql from 'libsql';
import { fileHeader, paddingAfter } from '../../src/streams/tar/header';
import { makeFolder, removeFolder } from '../folder';

/** Text, bytes, or anything else as JSON, by file name. */
export type Contents = Record<string, unknown>;

export const MADE = Date.UTC(2021, 2, 4, 5, 6, 7);
export const EDITED = Date.UTC(2022, 3, 5, 6, 7, 8);
export const DUE = Date.UTC(2090, 0, 2, 8);

const iso = (at: number) => new Date(at).toISOString();
const stamp = (at: number) => iso(at).replace(/[-:]|\.000/g, '');

export function bytesOf(content: unknown): Uint8Array {
  if (ArrayBuffer.isView(content)) return new Uint8Array(content as Uint8Array);
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return new Uint8Array(Buffer.from(text));
}

export function zipOf(contents: Contents, level: 0 | 6 = 6): Uint8Array {
  const files = Object.entries(contents).map(([name, content]) => [
    name,
    bytesOf(content),
  ]);
  return zipSync(Object.fromEntries(files), { level, mtime: MADE });
}

export function tarOf(contents: Contents): Uint8Array {
  const pieces = Object.entries(contents).flatMap(([name, content]) => {
    const bytes = bytesOf(content);
    const padding = new Uint8Array(paddingAfter(bytes.length));
    return [fileHeader(name, bytes.length, MADE), bytes, padding];
  });
  return Buffer.concat([...pieces, new Uint8Array(1024)]);
}

export function databaseOf(sql: string): Uint8Array {
  const folder = makeFolder();
  const path = join(folder, 'sample.db');
  const database = new Libsql(path);
  database.exec(`PRAGMA page_size = 512; ${sql}`);
  database.close();
  const bytes = readFileSync(path);
  removeFolder(folder);
  // As Android leaves it: in write-ahead mode, without the log.
  return bytes.fill(2, 18, 20);
}

/** Only the boxes that say what an MP4 file holds. */
export function mp4Of(codec = 'mp4a', handler = 'soun'): Uint8Array {
  const box = (type: string, content: string) =>
    `\0\0\0${String.fromCharCode(8 + content.length)}${type}${content}`;
  const track =
    box('hdlr', '\0'.repeat(8) + handler) +
    box('stsd', '\0'.repeat(8) + box(codec, ''));
  return bytesOf(box('ftyp', 'M4A ') + box('mdat', 'la') + box('moov', track));
}

export const ADTS = Uint8Array.from({ length: 40 }, (_, at) =>
  at % 2 ? 0xf1 : 0xff,
);
const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

export function keepNote(fields: object): object {
  return {
    isTrashed: false,
    title: '',
    createdTimestampUsec: MADE * 1000,
    userEditedTimestampUsec: EDITED * 1000,
    ...fields,
  };
}

export function takeout(folder = 'Takeout/Keep'): Contents {
  return {
    'Takeout/archive_browser.html': '<html>Index</html>',
    [`${folder}/Labels.txt`]: 'Garden\nSpring',
    [`${folder}/Seeds.html`]: '<html>Seeds</html>',
    [`${folder}/bed.jpg`]: 'picture',
    [`${folder}/voice.3gp`]: '#!AMR\n',
    [`${folder}/Seeds.json`]: keepNote({
      title: 'Seeds',
      textContent: 'Sow in March',
      isPinned: true,
      labels: [{ name: 'Garden' }, { name: 'Spring' }],
      annotations: [{ url: 'https://example.com/seeds' }],
      attachments: [
        { filePath: 'bed.jpeg', mimetype: 'image/jpeg' },
        { filePath: 'voice.3gp', mimetype: 'audio/3gp' },
      ],
    }),
    [`${folder}/Tools.json`]: keepNote({
      title: 'Tools',
      listContent: [
        { text: 'spade', isChecked: true },
        { text: 'rake', isChecked: false },
      ],
    }),
    [`${folder}/.old.json`]: keepNote({
      title: '.old',
      textContent: 'Last year',
      isArchived: true,
    }),
    [`${folder}/Weeds.json`]: keepNote({
      title: 'Weeds',
      textContent: 'Gone',
      isTrashed: true,
    }),
  };
}

export function enexNote(title: string, html: string, more = ''): string {
  return `<note><title>${title}</title><content>
    <![CDATA[<?xml version="1.0"?><!DOCTYPE en-note SYSTEM "enml2.dtd"><en-note>${html}</en-note>]]>
  </content><created> ${stamp(MADE)} </created><updated>${stamp(EDITED)}</updated>${more}</note>`;
}

export function enexOf(notes: readonly string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE en-export SYSTEM "evernote-export4.dtd">
<en-export>${notes.join('\n')}</en-export>`;
}

export function enexResource(name: string, type: string, bytes: Uint8Array) {
  const lines = base64(bytes).replace(/.{1,76}/g, '\n$&');
  return `<resource><data encoding="base64">${lines}</data><mime>${type}</mime>
    <resource-attributes><file-name>${name}</file-name></resource-attributes></resource>`;
}

const task = (title: string, status: string, weight: string) =>
  `<task><title>${title}</title><taskStatus>${status}</taskStatus><sortWeight>${weight}</sortWeight>
   <taskGroupNoteLevelID>g1</taskGroupNoteLevelID></task>`;

const joplinId = (number: number) => String(number).padStart(32, 'a');

export function joplinItem(number: number, top: string, fields: object) {
  const lines = Object.entries({ id: joplinId(number), ...fields }).map(pair =>
    pair.join(': '),
  );
  return {
    [`${joplinId(number)}.md`]: (top && `${top}\n\n`) + lines.join('\n'),
  };
}

const standardNote = (uuid: string, content: object) => ({
  uuid,
  content_type: 'Note',
  created_at: iso(MADE),
  updated_at: iso(DUE),
  content,
});
const words = (text: string) => [{ type: 'text', text }];

/** Each app's export: what its archive holds, and how that is packed. */
export const SAMPLES: Record<
  string,
  { contents: () => Contents; pack?: (contents: Contents) => Uint8Array }
> = {
  keep: { contents: takeout, pack: zipOf },
  markdown: {
    contents: () => ({
      'soup.md': `---\nTitle: 007\ntags: [Food, Winter]\npinned: yes\nserves: 4\ncreated: ${iso(MADE)}\nupdated_at: 2022-04-05 08:07:08 +02\n---\n\n# Soup\n- [x] leek\n`,
    }),
  },
  evernote: {
    contents: () => ({
      'Travel.enex': enexOf([
        enexNote(
          'Rome &amp; back',
          `<div>See <a href="https://example.com/?a=1&amp;b">this</a>&nbsp;map</div><div><br/></div>
           <div><b><en-todo checked="true"/></b>tickets</div><ol><li>one</li><li>two</li></ol>
           <table><tr><td><div>Mon</div></td><td><div>Forum</div></td></tr></table><en-crypt>c2VjcmV0</en-crypt>`,
          `<tag>Italy</tag><note-attributes><author>Private</author><reminder-time>${stamp(DUE)}</reminder-time></note-attributes>
           ${enexResource('map.png', 'image/png', bytesOf('a picture of a map'))}
           ${enexResource('bells.m4a', 'audio/mp4', mp4Of())}`,
        ),
        enexNote(
          'Packing',
          `<ul><li style="--en-checked:true;"><div>hat</div></li><ul><li style="--en-checked:false;">pin</li></ul></ul>
           <div style="--en-task-group:true; --en-id:g1;"><div>Content not supported</div></div><div><en-todo/>map</div>`,
          task('coat', 'open', 'K') + task('boots', 'completed', 'B'),
        ),
      ]),
    }),
  },
  simplenote: {
    pack: zipOf,
    contents: () => ({
      'notes/Bread.txt': 'Bread',
      'notes/trash/Stale.txt': 'Stale',
      'notes/source/notes.json': {
        activeNotes: [
          {
            content: 'Bread\r\n\r\nFlour\r\nWater',
            creationDate: iso(MADE),
            lastModified: iso(EDITED),
            pinned: true,
            tags: ['Food'],
          },
          { content: '- [x] yeast\r\n- [ ] salt' },
        ],
        trashedNotes: [{ content: 'Stale' }],
      },
    }),
  },
  standardNotes: {
    pack: zipOf,
    contents: () => ({
      'Items/Note/Plain-1.txt': 'a < b',
      'Standard Notes Backup and Import File.txt': {
        version: '004',
        items: [
          standardNote('1', {
            title: 'Plain',
            text: 'a < b',
            appData: {
              'org.standardnotes.sn': {
                pinned: true,
                archived: true,
                client_updated_at: iso(EDITED),
              },
            },
          }),
          standardNote('2', {
            title: 'Super',
            noteType: 'super',
            text: JSON.stringify({
              root: {
                children: [
                  {
                    type: 'paragraph',
                    children: [
                      {
                        type: 'link',
                        url: 'https://example.com',
                        children: words('Shop'),
                      },
                    ],
                  },
                  {
                    type: 'list',
                    listType: 'check',
                    children: [
                      { type: 'listitem', checked: true, children: words('a') },
                      { type: 'listitem', children: words('b') },
                    ],
                  },
                ],
              },
            }),
          }),
          standardNote('3', {
            title: 'Rich',
            noteType: 'rich-text',
            text: '<p>one</p><pre>  two</pre>',
            trashed: true,
          }),
          standardNote('4', {
            title: 'Tasks',
            noteType: 'task',
            text: '{"groups":[{"name":"A","tasks":[{"description":"c","completed":true}]}]}',
          }),
          { uuid: '5', content_type: 'Note', deleted: true },
          {
            content_type: 'Tag',
            content: { title: 'Maths', references: [{ uuid: '1' }] },
          },
        ],
      },
    }),
  },
  joplin: {
    pack: tarOf,
    contents: () => ({
      [`resources/${joplinId(5)}.aac`]: ADTS,
      ...joplinItem(1, `Choir\n\nkey: G\n\n[alto](:/${joplinId(5)})`, {
        parent_id: joplinId(2),
        user_created_time: iso(MADE),
        user_updated_time: iso(EDITED),
        deleted_time: 0,
        type_: 1,
      }),
      ...joplinItem(2, 'Music', { type_: 2 }),
      ...joplinItem(3, 'Friday', { type_: 5 }),
      ...joplinItem(4, '', {
        note_id: joplinId(1),
        tag_id: joplinId(3),
        type_: 6,
      }),
      ...joplinItem(5, 'alto', { file_extension: 'aac', type_: 4 }),
      ...joplinItem(6, 'Tune', {
        is_todo: 1,
        todo_due: DUE,
        todo_completed: 0,
        type_: 1,
      }),
    }),
  },
  notally: {
    pack: zipOf,
    contents: () => ({
      'Audios/1.m4a': mp4Of(),
      NotallyDatabase: databaseOf(`
        CREATE TABLE BaseNote (id INTEGER PRIMARY KEY, type, folder, title, pinned, timestamp,
          modifiedTimestamp, labels, body, spans, items, audios, reminders);
        INSERT INTO BaseNote VALUES
          (1, 'NOTE', 'ARCHIVED', 'Bike', 1, ${MADE}, ${EDITED}, '["Sport"]', 'Manual',
            '[{"link":true,"linkData":"https://example.com/bike"}]', '[]', '[]',
            '[{"dateTime":${MADE},"repetition":"{\\"value\\":1,\\"unit\\":\\"WEEKS\\"}"}]'),
          (2, 'LIST', 'DELETED', 'Parts', 0, 0, 0, '[]', '', '[]', '[{"body":"bell","checked":true}]', '[]', '[]'),
          (3, 'NOTE', 'NOTES', 'Squeak', 0, 0, 0, '[]', '', '[]', '[]', '[{"name":"1.m4a"}]', '[]')`),
    }),
  },
  notallyLoose: {
    contents: () => ({
      'backup.xml': `<exported-notes><notes><note><title>Old</title><body> as typed</body><pinned>true</pinned>
        <date-created>${MADE}</date-created><label>Attic</label></note></notes><archived-notes><list><title>Boxes</title>
        <item><text>books</text><checked>true</checked></item></list></archived-notes></exported-notes>`,
      'One.json': { type: 'NOTE', title: 'One', body: 'only', timestamp: MADE },
    }),
  },
  quillpad: {
    pack: zipOf,
    contents: () => ({
      'media/memo.mp3': mp4Of(),
      'backup.json': {
        version: 54,
        notes: [
          {
            id: 1,
            title: 'Talk',
            content: 'Slides',
            notebookId: 7,
            creationDate: MADE / 1000,
            modifiedDate: EDITED / 1000,
            reminders: [{ noteId: 1, date: DUE / 1000 }],
            attachments: [
              { type: 'AUDIO', fileName: 'memo.mp3' },
              { fileName: 'slide' },
            ],
          },
          {
            id: 2,
            isList: true,
            taskList: [
              { id: 4, content: 'first', isDone: true },
              { id: 0, content: 'second' },
            ],
          },
        ],
        notebooks: [{ id: 7, name: 'Work' }],
        tags: [{ id: 3, name: 'May' }],
        joins: [{ noteId: 1, tagId: 3 }],
        reminders: [{ noteId: 1, date: DUE / 1000 }],
      },
    }),
  },
  friendlyExport: {
    pack: zipOf,
    contents: () => ({
      'Home/text/Rent_1_.txt': '<p dir="ltr">Caf&#233;<br>\nb</p>\n<p>c</p>',
      'Home/text/Sofa_2_.zip': zipOf({
        'text.txt': 'blue\nor green',
        'images/1.png': 'picture',
      }),
      'default/checklist/Jobs_3_.txt': [{ name: 'dust', checked: true }],
      'default/audio/Hum_4_.aac': ADTS,
    }),
  },
  friendlyBackup: {
    contents: () => ({
      'notes.backup': {
        database: {
          content: [
            {
              tableName: 'notes',
              createSql: 'DROP TABLE notes',
              values: [
                {
                  _id: 1,
                  name: 'Rent',
                  content: '<p>due</p>',
                  type: 1,
                  category: 1,
                  pinned: 1,
                  last_modified: EDITED,
                },
                { _id: 2, name: 'Hum', content: '/a.aac', type: 2 },
              ],
            },
            { tableName: 'categories', values: [{ _id: 1, name: 'Home' }] },
            { tableName: 'notifications', values: [{ _noteId: 1, time: -8 }] },
          ],
        },
        files: {
          audio_notes: [
            { name: 'a.aac', path: '../notes.db', content: base64(ADTS) },
          ],
        },
      },
    }),
  },
  fossify: {
    contents: () => ({
      'notes.json': [
        { title: 'Safe', value: '12 34', type: 'TYPE_TEXT', protectionType: 1 },
        {
          title: 'Shop',
          value: '[{"title":"tea","isDone":true}]',
          type: 'TYPE_CHECKLIST',
          protectionType: -1,
        },
        { title: 'Linked', value: '', type: 'TYPE_TEXT', path: '/a.txt' },
      ],
    }),
  },
};
