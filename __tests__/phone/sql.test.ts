import { newNote } from '../../src/model/content';
import { phoneSql } from '../../src/phone/sql';
import { StorageFull } from '../../src/store/errors';
import { openStore } from '../../src/store/open';
import { fakeClock } from '../../test/fakes/clock';
import { fakeSealer } from '../../test/fakes/sealer';
import { fakeSql } from '../../test/fakes/sql';
import { makeFolder, removeFolder } from '../../test/folder';

const ROOT = '/data/app/files/notebook';
const ALREADY_OPEN =
  'Database notes.db is already open. There is already a connection to the database.';

let folder;
let driver;
let database;
let library;
beforeEach(async () => {
  folder = makeFolder();
  driver = fakeSql(folder);
  database = await driver.open('notes.db');
  const connection = {
    executeAsync: async (sql, params) => ({
      rows: { _array: await database.query(sql, params) },
    }),
    executeBatchAsync(commands) {
      expect(commands.filter(({ params }) => params?.length === 0)).toEqual([]);
      return database.batch(
        commands.map(({ query, params }) => ({ sql: query, params })),
      );
    },
    close: () => database.close(),
  };
  library = { open: jest.fn(() => connection), native: { close: jest.fn() } };
});
afterEach(() => removeFolder(folder));

function refuseOnce(message) {
  library.open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

test('the store runs on the adapter, inside the private folder', async () => {
  const sql = phoneSql(library, ROOT);
  const store = await openStore({
    sql,
    clock: fakeClock(),
    sealer: fakeSealer(),
  });
  const note = newNote(
    { title: '', body: { type: 'text', text: 'milk' }, locked: true },
    0,
  );
  await store.notes.add([note]);

  expect(await store.notes.get(note.id)).toEqual(note);
  expect(library.open).toHaveBeenCalledWith({
    name: 'notes.db',
    location: 'notebook',
  });
  expect(sql.locate('tmp/copy.db')).toBe(`${ROOT}/tmp/copy.db`);

  driver.full = true;
  await expect(store.notes.remove([note.id])).rejects.toThrow(StorageFull);
  await store.close();
  await expect(store.notes.get(note.id)).rejects.toThrow('not open');
});

test('a connection left from before a reload is replaced', async () => {
  refuseOnce(
    `[NativeNitroSQLiteException][DatabaseCannotBeOpened] ${ALREADY_OPEN}`,
  );
  await phoneSql(library, ROOT).open('notes.db');
  expect(library.native.close).toHaveBeenCalledWith('notes.db');
});

test('a connection that is still in use is left alone', async () => {
  refuseOnce(ALREADY_OPEN);
  await expect(phoneSql(library, ROOT).open('notes.db')).rejects.toThrow(
    ALREADY_OPEN,
  );
  expect(library.native.close).not.toHaveBeenCalled();
});

test('the test driver refuses what the phone would get wrong', async () => {
  await expect(database.query('SELECT 1; SELECT 2')).rejects.toThrow(
    'first statement',
  );
  await expect(database.query('SELECT ?')).rejects.toThrow('parameters');
  await expect(database.query('SELECT ?', [undefined])).rejects.toThrow(
    'cannot bind',
  );
  await expect(database.query('SELECT ?', [new Uint8Array(1)])).rejects.toThrow(
    'cannot bind',
  );
  await expect(database.query('SELECT ?', ['a\0b'])).rejects.toThrow('NUL');
  await expect(database.batch([])).rejects.toThrow('empty');
});
