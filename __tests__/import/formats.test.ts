import { truncate, writeFile } from 'node:fs/promises';
import fc from 'fast-check';
import { gzipSync, Zip, ZipDeflate } from 'fflate';
import { createNamer } from '../../src/export/names';
import { fileText } from '../../src/export/text';
import { createI18n } from '../../src/i18n';
import { displayTitle } from '../../src/i18n/format';
import { reasonText } from '../../src/import/wording';
import { ByteReader } from '../../src/model/bytes';
import { writeLines } from '../../src/model/checklistLines';
import { LIMITS } from '../../src/model/limits';
import { lengthOf } from '../../src/model/text';
import { readNotes } from '../../test/import/readNotes';
import {
  ADTS,
  bytesOf,
  databaseOf,
  DUE,
  EDITED,
  enexNote,
  enexOf,
  enexResource,
  joplinItem,
  keepNote,
  MADE,
  mp4Of,
  SAMPLES,
  takeout,
  tarOf,
  zipOf,
} from '../../test/import/samples';

const { t } = createI18n('en');
const NOW = Date.UTC(2027, 0, 7);
const DATED = { createdAt: MADE, updatedAt: EDITED };
const RINGS = { reminder: { at: new Date(DUE).toISOString() } };

const wordsOf = body =>
  body.text ?? (body.items ? writeLines(body.items) : body.extension);

async function read(contents) {
  const inputs = Object.entries(contents).map(([name, content]) => ({
    name,
    create: path =>
      typeof content === 'function'
        ? content(path)
        : writeFile(path, bytesOf(content)),
  }));
  const { notes, remarks } = await readNotes(inputs, t, NOW);
  return {
    notes,
    remarks,
    gist: notes.map(({ body, title }) => [body.type, title, wordsOf(body)]),
    said: remarks.map(({ name, reason }) => `${reason.key}: ${name}`),
  };
}

function readSample(app, change = contents => contents) {
  const { contents, pack } = SAMPLES[app];
  const files = change(contents());
  return read(pack ? { download: pack(files) } : files);
}

describe('each format', () => {
  test.each([
    [
      'keep',
      [
        ['text', 'Seeds', 'Sow in March\n\nhttps://example.com/seeds\n#Spring'],
        ['checklist', 'Tools', '[x] spade\n[ ] rake'],
        ['text', '.old', 'Last year'],
        ['text', 'Weeds', 'Gone'],
      ],
      [
        { ...DATED, category: 'Garden', pinned: true },
        { category: null },
        { archived: true },
        { trashed: true },
      ],
      ['image: Seeds – bed.jpeg', 'recording: Seeds – voice.3gp'],
    ],
    [
      'markdown',
      [['text', '007', 'serves: 4\n\n# Soup\n- [x] leek\n\n#Winter']],
      [{ ...DATED, category: 'Food', pinned: true }],
      [],
    ],
    [
      'evernote',
      [
        [
          'text',
          'Rome & back',
          'See this (https://example.com/?a=1&b) map\n\n[x] tickets\n1. one\n2. two\nMon | Forum\n\n#Italy',
        ],
        ['audio', 'Rome & back', 'm4a'],
        [
          'checklist',
          'Packing',
          '[x] hat\n[ ] pin\n[x] boots\n[ ] coat\n[ ] map',
        ],
      ],
      [{ ...DATED, ...RINGS, category: 'Travel' }, { reminder: null }, {}],
      ['image: Rome & back – map.png', 'encryptedEvernote: Rome & back'],
    ],
    [
      'simplenote',
      [
        ['text', 'Bread', 'Flour\nWater'],
        ['checklist', '', '[x] yeast\n[ ] salt'],
        ['text', 'Stale', ''],
      ],
      [
        { ...DATED, category: 'Food', pinned: true },
        { trashed: false },
        { trashed: true },
      ],
      [],
    ],
    [
      'standardNotes',
      [
        ['text', 'Plain', 'a < b'],
        ['text', 'Super', 'Shop (https://example.com)\n[x] a\n[ ] b'],
        ['text', 'Rich', 'one\n  two'],
        ['checklist', 'Tasks', '[x] c'],
      ],
      [
        { ...DATED, category: 'Maths', pinned: true, archived: true },
        {},
        { trashed: true },
        {},
      ],
      [],
    ],
    [
      'joplin',
      [
        ['text', 'Choir', `key: G\n\n[alto](:/${'a'.repeat(31)}5)\n\n#Friday`],
        ['audio', 'Choir', 'aac'],
        ['checklist', 'Tune', '[ ] Tune'],
      ],
      [{ ...DATED, category: 'Music', trashed: false }, {}, RINGS],
      [],
    ],
    [
      'notally',
      [
        ['text', 'Bike', 'Manual\n\nhttps://example.com/bike'],
        ['checklist', 'Parts', '[x] bell'],
        ['audio', 'Squeak', 'm4a'],
      ],
      [
        {
          ...DATED,
          category: 'Sport',
          pinned: true,
          archived: true,
          reminder: { state: 'scheduled', repeat: { frequency: 'weekly' } },
        },
        { trashed: true },
        {},
      ],
      [],
    ],
    [
      'notallyLoose',
      [
        ['text', 'Old', ' as typed'],
        ['checklist', 'Boxes', '[x] books'],
        ['text', 'One', 'only'],
      ],
      [
        { createdAt: MADE, category: 'Attic', pinned: true },
        { archived: true },
        {},
      ],
      [],
    ],
    [
      'quillpad',
      [
        ['text', 'Talk', 'Slides\n\n#May'],
        ['audio', 'Talk', 'm4a'],
        ['checklist', '', '[x] first\n[ ] second'],
      ],
      [{ ...DATED, ...RINGS, category: 'Work' }, {}, {}],
      ['image: Talk – slide'],
    ],
    [
      'friendlyExport',
      [
        ['text', 'Rent', 'Café\nb\n\nc'],
        ['text', 'Sofa', 'blue\nor green'],
        ['checklist', 'Jobs', '[x] dust'],
        ['audio', 'Hum', 'aac'],
      ],
      [{ category: 'Home' }, {}, { category: null }, {}],
      ['image: Sofa – 1.png'],
    ],
    [
      'friendlyBackup',
      [
        ['text', 'Rent', 'due'],
        ['audio', 'Hum', 'aac'],
      ],
      [{ category: 'Home', pinned: true, updatedAt: EDITED }, {}],
      ['reminder: Rent'],
    ],
    [
      'fossify',
      [
        ['text', 'Safe', '12 34'],
        ['checklist', 'Shop', '[x] tea'],
      ],
      [{}, {}],
      ['unlocked: Safe', 'linkedFile: Linked'],
    ],
  ])(
    '%s gives its notes, and names the rest',
    async (app, gist, notes, said) => {
      expect(await readSample(app)).toMatchObject({ gist, notes, said });
    },
  );

  const SAVED = {
    'a BOM': text => `\ufeff${text}`,
    'blank lines at the end': text => `${text}\n \n`,
    CRLF: text => text.replaceAll('\n', '\r\n'),
    'UTF-16LE': text => Buffer.from(`\ufeff${text}`, 'utf16le'),
    'UTF-16BE': text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  };

  test.each(Object.keys(SAVED))(
    'reads the same with %s and extensions in capitals',
    async way => {
      const resave = contents =>
        Object.fromEntries(
          Object.entries(contents).map(([name, content]) => [
            name.replace(/\.\w+$/, extension => extension.toUpperCase()),
            ArrayBuffer.isView(content)
              ? content
              : SAVED[way](Buffer.from(bytesOf(content)).toString()),
          ]),
        );
      for (const app of Object.keys(SAMPLES)) {
        expect((await readSample(app, resave)).gist).toEqual(
          (await readSample(app)).gist,
        );
      }
    },
  );

  const mutation = fc.record({
    file: fc.nat(),
    at: fc.nat(),
    cut: fc.constantFrom(0, 1, 1, 1, 4, 60, 1e6),
    put: fc.oneof(
      fc.uint8Array({ minLength: 1, maxLength: 1 }),
      fc
        .constantFrom('', '9', '"', '<', '[', '\n', 'null', '1e999')
        .map(bytesOf),
      fc.constant(Uint8Array.of(255, 255, 255, 255)),
    ),
    value: fc.jsonValue({ maxDepth: 2 }),
    layer: fc.constantFrom('archive', 'bytes', 'value'),
  });

  function mutated(contents, { file, at, cut, put, value, layer }) {
    const names = Object.keys(contents);
    const name = names[file % names.length];
    const bytes = bytesOf(contents[name]);
    if (
      layer === 'value' &&
      typeof contents[name] === 'object' &&
      !ArrayBuffer.isView(contents[name])
    ) {
      let countdown = at % 40;
      const json = JSON.stringify(contents[name], (_, old) =>
        countdown-- === 0 ? value : old,
      );
      return { ...contents, [name]: json };
    }
    const start = at % bytes.length;
    return {
      ...contents,
      [name]: Buffer.concat([
        bytes.subarray(0, start),
        put,
        bytes.subarray(start + cut),
      ]),
    };
  }

  test.each(Object.keys(SAMPLES))(
    '%s, mutated, gives notes or says why not',
    async app => {
      const { contents, pack } = SAMPLES[app];
      const sound = contents();
      const packed = files => (pack ? { download: pack(files) } : files);
      await fc.assert(
        fc.asyncProperty(fc.noBias(mutation), async change => {
          const { notes, remarks } = await read(
            change.layer === 'archive'
              ? mutated(packed(sound), change)
              : packed(mutated(sound, change)),
          );
          expect(notes.length + remarks.length).toBeGreaterThan(0);
          for (const { reason } of remarks)
            expect(reasonText(t, reason)).toMatch(/^[A-Z][^{$]+\.$/);
          for (const { title, createdAt = 0 } of notes) {
            expect(lengthOf(title)).toBeLessThanOrEqual(LIMITS.title);
            expect(new Date(createdAt).toISOString()).toHaveLength(24);
          }
        }),
        { seed: 9, numRuns: Number(process.env.MUTATIONS ?? 120) },
      );
    },
  );
});

describe('archives', () => {
  function streamedZip(contents) {
    const pieces = [];
    const zip = new Zip((_, piece) => pieces.push(piece));
    for (const [name, content] of Object.entries(contents)) {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(bytesOf(content), true);
    }
    zip.end();
    return Buffer.concat(pieces);
  }

  test('a Takeout gives its notes in any language and any packing', async () => {
    const { gist, said } = await readSample('keep');
    for (const archive of [
      zipOf(takeout('Takeout/Google Notizen')),
      streamedZip(takeout('データ/メモ')),
      gzipSync(tarOf(takeout())),
      zipOf({ ...takeout(), '__MACOSX/._Seeds.json': '\0', '.DS_Store': '\0' }),
    ]) {
      expect(await read({ archive })).toMatchObject({ gist, said });
    }
  });

  test('reads a zip64', async () => {
    const plain = Buffer.from(zipOf({ 'a.txt': 'hello' }, 0));
    const start = plain.indexOf('PK\x01\x02');
    const wide = (...numbers) =>
      Buffer.from(BigUint64Array.from(numbers, BigInt).buffer);
    const central = Buffer.concat([
      plain.subarray(start, -22),
      Buffer.of(1, 0, 24, 0),
      wide(5, 5, 0),
    ]);
    central.fill(255, 20, 28).fill(255, 42, 46).writeUInt16LE(28, 30);
    const archive = Buffer.concat([
      plain.subarray(0, start),
      central,
      Buffer.from('PK\x06\x06'),
      wide(44),
      Buffer.alloc(12),
      wide(1, 1, central.length, start),
      Buffer.from('PK\x06\x07\0\0\0\0'),
      wide(start + central.length),
      Buffer.of(1, 0, 0, 0),
      plain.subarray(-22).fill(255, 8, 20),
    ]);
    expect((await read({ archive })).gist).toEqual([['text', 'a', 'hello']]);
  });

  test('one damaged entry leaves the others in', async () => {
    const archive = Buffer.from(
      zipOf({ 'Work/a.txt': 'pay 100', '../../b.txt': 'fine' }, 0),
    );
    archive.write('9', archive.indexOf('100'));
    expect(await read({ archive })).toMatchObject({
      gist: [['text', 'b', 'fine']],
      notes: [{ category: null }],
      said: ['damaged: Work/a.txt'],
    });
  });

  test('a long recording inside an ENEX keeps every byte, wherever the pieces end', async () => {
    const sound = Buffer.concat([ADTS, Buffer.alloc(300_001, 'sound<&')]);
    const resource = enexResource('a.aac', 'audio/aac', sound);
    for (let shift = 32_350; shift < 32_500; shift += 11) {
      const spelled = shift % 2 ? resource : resource.replaceAll('\n', '&#10;');
      const note = enexNote('A', 'x'.repeat(shift), spelled);
      const { notes } = await read({ 'a.enex': enexOf([note]) });
      const bytes = await new ByteReader(notes[1].body.entry.open()).upTo(1e6);
      expect(sound.equals(bytes)).toBe(true);
    }
  });

  test('an ENEX that ends early gives only its whole notes, and says so', async () => {
    const whole = enexOf([enexNote('A', 'one'), enexNote('B', 'two')]);
    expect(await read({ 'cut.enex': whole.slice(0, -30) })).toMatchObject({
      gist: [['text', 'A', 'one']],
      said: ['damaged: cut.enex'],
    });
  });
});

describe('refusals', () => {
  /** A zip whose directory says something else about its first entry. */
  function claiming(contents, offset, value) {
    const zip = Buffer.from(zipOf(contents));
    zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
    return zip;
  }
  const sparse = size => async path => {
    await writeFile(path, 'text');
    await truncate(path, size);
  };
  const ENDLESS =
    'WITH RECURSIVE n(body) AS (SELECT 1 UNION ALL SELECT 1 FROM n) SELECT * FROM n';

  test.each([
    ['notText', 'latin.txt', () => Buffer.from('café au lait', 'latin1')],
    ['notText', 'no-bom.txt', () => Buffer.from('milk', 'utf16le')],
    ['empty', 'blank.txt', () => ''],
    ['damaged', 'broken.json', () => '{"title": "a" "textContent": "b"}'],
    ['unknown', 'other.json', () => ({ name: 'package' })],
    ['unknown', 'page.html', () => '<html>Hello</html>'],
    ['unknown', 'film.mp4', () => mp4Of('mp4a', 'vide')],
    ['recording', 'voice.3gp', () => mp4Of('samr')],
    ['image', 'sketch.svg', () => '<svg/>'],
    ['noNotes', 'letter.docx', () => zipOf({ 'word/document.xml': '<w/>' })],
    ['noNotes', 'none.enex', () => enexOf([])],
    ['damaged', 'cut.zip', () => zipOf(takeout()).subarray(0, 900)],
    [
      'encryptedNotally',
      'locked.zip',
      () => claiming({ NotallyDatabase: 'x' }, 8, 1),
    ],
    ['encryptedZip', 'locked.zip', () => claiming({ 'a.txt': 'x' }, 8, 1)],
    [
      'encryptedStandardNotes',
      'backup.txt',
      () => ({
        version: '004',
        items: [{ content_type: 'Note', content: '004:a:b' }],
      }),
    ],
    [
      'encryptedJoplin',
      'all.jex',
      () => tarOf(joplinItem(1, '', { encryption_applied: 1, type_: 1 })),
    ],
    [
      'unknown',
      'view.db',
      () => databaseOf(`CREATE VIEW BaseNote AS ${ENDLESS}`),
    ],
    [
      'unknown',
      'computed.db',
      () => databaseOf('CREATE TABLE BaseNote (a, body AS (zeroblob(1e9)))'),
    ],
    ['fileTooLarge', 'huge.txt', () => sparse(2 ** 31 + 1)],
    [
      'fileTooLarge',
      'bomb.zip',
      () => claiming({ 'a.txt': 'x' }, 24, 2 ** 31 + 1),
    ],
    ['textTooLarge', 'long.txt', () => sparse(64 * 2 ** 20 + 1)],
  ])('%s: %s', async (reason, name, content) => {
    expect(await read({ [name]: content() })).toMatchObject({
      notes: [],
      said: [`${reason}: ${name}`],
    });
  });

  test('a note whose markup is broken or endless is named, and the next is read', async () => {
    const all = enexOf([
      enexNote('Broken', '<en-todo\u00a0checked="true"/>a'),
      enexNote('Deep', '<b>'.repeat(100_000)),
      enexNote('Sound', 'b'),
    ]);
    expect(await read({ 'three.enex': all })).toMatchObject({
      gist: [['text', 'Sound', 'b']],
      said: ['damaged: Broken', 'damaged: Deep'],
    });
  });

  test('an entry is never inflated past the size that it claims', async () => {
    const archive = claiming({ 'a.txt': 'x'.repeat(1e6) }, 24, 10);
    expect((await read({ archive })).said).toEqual(['damaged: a.txt']);
  });

  test('more than 100,000 notes stop the whole import', async () => {
    const activeNotes = Array(100_001).fill({ content: 'a' });
    await expect(
      read({ 'a.txt': 'a', 'notes.json': { activeNotes } }),
    ).rejects.toMatchObject({
      reason: { key: 'tooManyNotes', limit: 100_000 },
    });
  });
});

describe('fitting our limits', () => {
  test('long text is split between characters, and joins up again', async () => {
    const text = '👩‍👩‍👧'.repeat(30_000) + 'word '.repeat(30_000);
    const { notes, said } = await read({ 'Diary.txt': text });
    expect(notes.map(note => note.title)).toEqual([
      'Diary (1/3)',
      'Diary (2/3)',
      'Diary (3/3)',
    ]);
    expect(notes.map(note => note.body.text).join('') === text).toBe(true);
    for (const { body } of notes) {
      expect(lengthOf(body.text)).toBeLessThanOrEqual(LIMITS.text);
      expect(body.text.slice(0, 9)).toMatch(/^(👩‍👩‍👧|word)/);
    }
    expect(said).toEqual(['split: Diary']);
  });

  test('long lists, items, titles and labels lose nothing', async () => {
    const [title, label, long] = [
      't'.repeat(130),
      'l'.repeat(45),
      'i'.repeat(600),
    ];
    const listContent = [
      { text: long, isChecked: true },
      ...Array(500).fill({ text: 'x' }),
    ];
    const labels = [{ name: 'all' }, { name: label }];
    const { notes } = await read({
      'a.json': keepNote({ title, listContent, labels }),
    });
    expect(
      notes.map(note => [note.title.length, note.body.items.length]),
    ).toEqual([
      [120, 500],
      [120, 3],
    ]);
    expect(notes[0].category).toBe(label.slice(0, 40));
    expect(notes[0].body.items.slice(0, 3)).toEqual([
      { text: title, checked: false },
      { text: long.slice(0, 500), checked: true },
      { text: long.slice(500), checked: true },
    ]);
    expect(notes[1].body.items.at(-1).text).toBe(
      `${listContent.at(-1).text} #all #${label}`,
    );
  });

  test('a reminder that has passed and a date that cannot be true are dropped', async () => {
    const note = `<note><title>a</title><created>10101T000000Z</created><updated>19691006T084413Z</updated>
      <note-attributes><reminder-time>20200101T000000Z</reminder-time></note-attributes></note>`;
    expect((await read({ 'a.enex': enexOf([note]) })).notes).toMatchObject([
      { createdAt: Date.UTC(1969, 9, 6, 8, 44, 13), reminder: null },
    ]);
  });
});

test('our own exports come back with the same text and ticks', async () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom(
      '[x] ',
      '- [ ] ',
      '---',
      'title: a',
      '{"',
      '<',
      '/',
      ' (2)',
      '\ufffd',
      '  ',
      '会'.repeat(22),
    ),
  );
  const line = fc.array(piece, { maxLength: 4 }).map(pieces => pieces.join(''));
  const item = fc.record({
    text: line.filter(text => text.trim()),
    checked: fc.boolean(),
  });
  const note = fc
    .record({
      title: line.map(title => title.trim()),
      body: fc.oneof(
        fc.array(line).map(lines => ({ type: 'text', text: lines.join('\n') })),
        fc
          .array(item, { minLength: 1 })
          .map(items => ({ type: 'checklist', items })),
      ),
    })
    .filter(({ title, body }) => title || wordsOf(body).trim());

  await fc.assert(
    fc.asyncProperty(note, async ({ title, body }) => {
      const nameFor = createNamer([]);
      const shown = displayTitle(t, { title, type: body.type });
      const text = fileText({ title, body });
      const { notes } = await read({
        [nameFor(shown, 'txt')]: text,
        [nameFor(shown, 'txt')]: text,
      });
      const expected =
        body.type === 'text' || !title ? { title, body } : { body };
      expect(notes).toMatchObject([expected, expected]);
    }),
    { seed: 9, numRuns: 300 },
  );
});

test('labels and links leave a finished checklist finished', async () => {
  const { notes } = await read({
    'a.json': keepNote({
      title: 'Tools',
      listContent: [
        { text: 'rake', isChecked: true },
        { text: 'hoe', isChecked: true },
        { text: ' ' },
      ],
      labels: [{ name: 'Garden' }, { name: 'Spring' }],
      annotations: [{ url: 'https://example.com' }],
    }),
  });
  expect(notes).toMatchObject([{ title: 'Tools', category: 'Garden' }]);
  expect(notes[0].body.items).toEqual([
    { text: 'rake', checked: true },
    { text: 'hoe https://example.com #Spring', checked: true },
  ]);
});

describe('recordings as encoders write them', () => {
  const mp4 = Buffer.from(mp4Of()).toString('latin1');
  const sound = '\0\0\0\nmdatla';
  const indexFirst = mp4.replace(sound, '') + sound;
  const tagged = frames =>
    Buffer.concat([
      Buffer.from('ID3\x04\0\0\0\0\x10\x01'),
      Buffer.alloc(16 * 128 + 1),
      Buffer.from(frames),
    ]);

  test('a tag or an index may come first, and a cut file is named', async () => {
    const { gist, said } = await read({
      'a.aac': tagged(ADTS),
      'b.mp3': tagged([0xff, 0xfb, 0x90]),
      'c.m4a': indexFirst,
      'd.m4a': indexFirst.slice(0, -1),
      'e.3gp': mp4.replace('M4A ', '3gp4'),
    });
    expect(gist).toEqual([
      ['audio', 'a', 'aac'],
      ['audio', 'c', 'm4a'],
      ['audio', 'e', '3gp'],
    ]);
    expect(said).toEqual(['recording: b.mp3', 'damaged: d.m4a']);
  });

  test('one that Keep calls .3gp is found under its true extension', async () => {
    const attachments = [{ filePath: '1f.2a.3gp', mimetype: 'audio/3gpp' }];
    const { gist, said } = await read({
      'a.json': keepNote({ title: 'Idea', textContent: '', attachments }),
      '1f.2a.aac': ADTS,
    });
    expect([gist, said]).toEqual([[['audio', 'Idea', 'aac']], []]);
  });
});
