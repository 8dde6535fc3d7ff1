import fc from 'fast-check';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportDatabaseFiles } from '../../src/export/database';
import { createExporter } from '../../src/export/exporter';
import { withChosenFolder } from '../../src/export/folder';
import { createNamer } from '../../src/export/names';
import { fileText, shareText } from '../../src/export/text';
import { newNote } from '../../src/model/content';
import { LockClosed } from '../../src/ports/sealer';
import { createPhone } from '../../test/phone';

const text = (title, words = '') => ({
  title,
  body: { type: 'text', text: words },
});
const audio = (title, file) => ({
  title,
  body: {
    type: 'audio',
    clip: file ? { file, durationMs: 900, waveform: [] } : null,
  },
});
const checklist = (title, ...items) => ({
  title,
  body: {
    type: 'checklist',
    items: items.map(([words, checked = false], index) => ({
      id: `${index}`,
      text: words,
      checked,
    })),
  },
});

async function notebookWith(...fields) {
  const phone = createPhone();
  const notebook = await phone.notebook();
  const notes = fields.map(note => newNote(note, 0));
  await notebook.store.notes.add(notes);
  const { folders, files, sql } = phone.services;
  const all = notes.map(note => note.id);
  const run = ({ ids = all, exporter = notebook.exporter, ...options } = {}) =>
    withChosenFolder(folders, folder => exporter.run(ids, folder, options));
  return { ...notebook, folders, files, sql, ids: all, run };
}

describe('file names', () => {
  test.each([
    ['1/2: what?', '1_2_ what_.txt'],
    ['2014/12/01', '2014_12_01.txt'],
    ['a\\b*c"d<e>f|g', 'a_b_c_d_e_f_g.txt'],
    ['tab\tand\nline', 'tab_and_line.txt'],
    ['../../up', '_.._up.txt'],
    [' .hidden. ', 'hidden.txt'],
    ['...', '_.txt'],
    ['CON', 'CON_.txt'],
    ['nul.tar', 'nul_.tar.txt'],
    ['Console', 'Console.txt'],
    ['100% #1 & more', '100% #1 & more.txt'],
    ['bill\u202efdp', 'bill_fdp.txt'],
    ['half \ud83d', 'half _.txt'],
    ['می\u200cروم', 'می\u200cروم.txt'],
    ['会'.repeat(120), `${'会'.repeat(65)}.txt`],
    ['👩‍👩‍👧'.repeat(20), `${'👩‍👩‍👧'.repeat(10)}.txt`],
  ])('%j gives %j', (title, name) => {
    expect(createNamer([])(title, 'txt')).toBe(name);
  });

  test('a clash is found whatever the case or Unicode form', () => {
    const nameFor = createNamer([
      'PLAN.TXT',
      'plan (3).txt',
      'Cafe\u0301.txt',
      'STRASSE.txt',
    ]);
    expect(
      ['Plan', 'Plan', 'Café', 'Straße', 'Plan (2)'].map(title =>
        nameFor(title, 'txt'),
      ),
    ).toEqual([
      'Plan (2).txt',
      'Plan (4).txt',
      'Café (2).txt',
      'Straße (2).txt',
      'Plan (2) (2).txt',
    ]);
    expect(nameFor('Plan', 'svg')).toBe('Plan.svg');
  });

  test('any titles give names that are legal everywhere and replace nothing', () => {
    const awkward = fc.constantFrom(
      ...'. /\\:aAé\n\0会😀',
      'e\u0301',
      '\u0301',
      '\ud800',
      'con',
      'LPT1',
      ' (2)',
      'x'.repeat(95),
      '.'.repeat(200),
    );
    const title = fc.oneof(
      fc.string({ unit: awkward, maxLength: 5 }),
      fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    );
    fc.assert(
      fc.property(fc.array(title, { maxLength: 12 }), titles => {
        const nameAll = nameFor => titles.map(each => nameFor(each, 'txt'));
        const first = nameAll(createNamer([]));
        const second = nameAll(
          createNamer(first.map(name => name.normalize('NFD').toLowerCase())),
        );
        const names = [...first, ...second];
        for (const name of names) {
          expect(name).toMatch(/^[^. ].*\.txt$/su);
          expect(name).not.toMatch(/[/\\:*?"<>|\p{Cc}\p{Cs}]/u);
          expect(name).not.toMatch(/^(con|prn|aux|nul|com\d|lpt\d) *\./i);
          expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
        }
        expect(
          new Set(names.map(name => name.normalize().toLowerCase())).size,
        ).toBe(names.length);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('text formats', () => {
  test('line ends become LF, and a blank title keeps its line', () => {
    expect(fileText(text('', 'a\r\nb\rc '))).toBe('\n\na\nb\nc ');
  });

  test('an item is one line, and blank rows are left out', () => {
    expect(fileText(checklist('T', ['a\n[x] b'], [' ']))).toBe('[ ] a [x] b\n');
    expect(fileText(checklist('T'))).toBe('');
  });

  test('shared text leads with the title, if there is one', () => {
    expect(shareText(checklist('Shop', ['Eggs', true]))).toBe(
      'Shop\n\n[x] Eggs',
    );
    expect(shareText(text('', 'milk'))).toBe('milk');
    expect(shareText(text('Call Sam'))).toBe('Call Sam');
  });
});

describe('the exporter', () => {
  test('each type is written in its format, and a clip keeps its extension', async () => {
    const stroke = {
      color: '#C2414B',
      width: 5,
      erase: false,
      points: [
        [10, 10],
        [50, 60],
      ],
    };
    const { run, folders, files } = await notebookWith(
      text('Crème', 'Six yolks\nVanilla'),
      checklist('Shop', ['Eggs', true], ['Rice']),
      audio('Talk', 'a.m4a'),
      audio('Imported', 'b.aac'),
      {
        title: '',
        body: { type: 'sketch', width: 100, height: 100, strokes: [stroke] },
      },
    );
    await files.append('audio/a.m4a', Uint8Array.of(0, 255, 7));
    await files.append('audio/b.aac', Uint8Array.of(1));

    expect(await run()).toEqual({
      written: [
        'Crème.txt',
        'Shop.txt',
        'Talk.m4a',
        'Imported.aac',
        'Untitled sketch note.svg',
      ],
      failed: [],
      skipped: [],
    });
    expect(folders.text('Crème.txt')).toBe('Crème\n\nSix yolks\nVanilla');
    expect(folders.text('Shop.txt')).toBe('[x] Eggs\n[ ] Rice\n');
    expect([...folders.contents.get('Talk.m4a')]).toEqual([0, 255, 7]);
    expect(folders.text('Untitled sketch note.svg')).toContain(
      'stroke="#C2414B" stroke-width="5" fill="none"',
    );
    expect(folders.held).toBe(0);
  });

  test('notes whose names clash all get a file, together or one by one', async () => {
    const { run, ids, folders } = await notebookWith(
      ...['Plan', 'plan', 'a/b', 'a:b', '', ''].map(title => text(title, 'x')),
    );
    const names = [
      'Plan.txt',
      'plan (2).txt',
      'a_b.txt',
      'a_b (2).txt',
      'Untitled text note.txt',
      'Untitled text note (2).txt',
    ];
    expect((await run()).written).toEqual(names);

    folders.contents.clear();
    for (const id of ids) await run({ ids: [id] });
    expect([...folders.contents.keys()]).toEqual(names);
  });

  test('a failed file is named and removed, and stops nothing else', async () => {
    const { run, folders } = await notebookWith(
      text('One'),
      text('Two'),
      audio('Lost', 'gone.m4a'),
      text('Three'),
    );
    folders.contents.set('Two.txt', Buffer.from('already here'));
    folders.whileWriting = name => {
      if (name.startsWith('Two'))
        throw new Error('write failed: ENOSPC (No space left on device)');
    };
    expect(await run()).toMatchObject({
      written: ['One.txt', 'Three.txt'],
      failed: [
        { title: 'Two', reason: 'full' },
        { title: 'Lost', reason: 'unwritable' },
      ],
    });
    expect(folders.names()).toEqual(['One.txt', 'Three.txt', 'Two.txt']);
    expect(folders.text('Two.txt')).toBe('already here');
  });

  test('an audio note without a recording is skipped, as is a deleted note', async () => {
    const { run, folders, store, ids } = await notebookWith(
      audio('Later'),
      text('Gone'),
    );
    await store.notes.remove([ids[1]]);
    expect((await run()).skipped).toEqual([
      { id: ids[0], title: 'Later', reason: 'noRecording' },
      { id: ids[1], title: null, reason: 'deleted' },
    ]);
    expect(folders.names()).toEqual([]);
  });

  test('the last keystroke is exported even when it cannot be saved', async () => {
    const { run, folders, drafts, sql, ids } = await notebookWith(
      text('Old', 'mil'),
    );
    const edited = await drafts.open(ids[0]);
    const fresh = drafts.create({ type: 'text' });
    sql.full = true;
    edited.edit(body => ({ ...body, text: 'milk' }));
    fresh.setTitle('New');
    expect(await drafts.flushAll()).toBe(false);

    await run({ ids: [edited.id, fresh.id] });
    expect(folders.text('Old.txt')).toBe('Old\n\nmilk');
    expect(folders.text('New.txt')).toBe('New\n\n');
  });

  test('cancelling finishes the current file and starts no other', async () => {
    const { run, folders } = await notebookWith(
      text('A'),
      text('B', 'whole'),
      text('C'),
    );
    const stopper = new AbortController();
    const onProgress = jest.fn();
    folders.whileWriting = name => name === 'B.txt' && stopper.abort();
    expect((await run({ signal: stopper.signal, onProgress })).written).toEqual(
      ['A.txt', 'B.txt'],
    );
    expect(folders.text('B.txt')).toBe('B\n\nwhole');
    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });

  test('a locked or unreadable note is named, and a borrowed clip is always returned', async () => {
    const { run, store, ids } = await notebookWith(
      text('Diary'),
      text('Torn'),
      audio('Talk', 'a.m4a'),
    );
    const faults = {
      [ids[0]]: new LockClosed(),
      [ids[1]]: new Error('malformed'),
    };
    const release = jest.fn(async () => {});
    const exporter = createExporter({
      drafts: {
        read: id =>
          faults[id] ? Promise.reject(faults[id]) : store.notes.get(id),
      },
      notes: store.notes,
      vault: {
        borrow: async () => ({
          path: 'tmp/missing.m4a',
          extension: 'm4a',
          release,
        }),
      },
      titleOf: note => note.title,
    });
    expect(await run({ exporter })).toMatchObject({
      skipped: [{ title: 'Diary', reason: 'locked' }],
      failed: [{ title: 'Torn', reason: 'unreadable' }, { title: 'Talk' }],
    });
    expect(release).toHaveBeenCalledTimes(1);
  });

  test('nothing is written into a folder that cannot be listed', async () => {
    const { exporter, folders, ids } = await notebookWith(text('A'));
    const folder = {
      ...(await folders.choose()),
      list: () => Promise.reject(new Error('denied')),
    };
    await expect(exporter.run(ids, folder)).rejects.toThrow('denied');
    expect(folders.names()).toEqual([]);
  });
});

describe('a database that will not open', () => {
  function damagedPhone() {
    const { folder, services } = createPhone();
    for (const name of ['notes.db', 'notes.db-wal', 'notes.db-shm'])
      writeFileSync(join(folder, name), `raw ${name}`);
    return services;
  }

  test('it is copied with its journal, under a name that no older journal has', async () => {
    const services = damagedPhone();
    const { folders } = services;
    folders.contents.set('notes.db-wal', Buffer.from('older'));
    expect(await exportDatabaseFiles(services)).toBe(true);
    expect(folders.names().map(name => [name, folders.text(name)])).toEqual([
      ['notes (2).db', 'raw notes.db'],
      ['notes (2).db-wal', 'raw notes.db-wal'],
      ['notes.db-wal', 'older'],
    ]);
  });

  test('a cancel or a failed write is no success', async () => {
    const services = damagedPhone();
    const { folders } = services;
    folders.whileWriting = () => Promise.reject(new Error('ENOSPC'));
    await expect(exportDatabaseFiles(services)).rejects.toThrow('ENOSPC');
    expect([folders.names(), folders.held]).toEqual([[], 0]);
    folders.cancels = true;
    expect(await exportDatabaseFiles(services)).toBe(false);
  });
});
