import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { newNote } from '../../src/model/content';
import { DAY_MS } from '../../src/model/time';
import { duplicateNote } from '../../src/notebook/duplicate';
import { openStore } from '../../src/store/open';
import { addNotes, restartApp, settle } from '../../test/app';
import {
  launchWith,
  pressRow,
  rows,
  select,
  tap,
  textNote,
  titles,
  type,
} from '../../test/lists';
import { createPhone } from '../../test/phone';

const KEEPING = { keepDeleted: true, confirmDelete: false };
const reminder = {
  at: '2027-01-07T10:00:00.000Z',
  notificationId: 'n',
  state: 'scheduled',
};
const expectTitles = expected =>
  waitFor(() => expect(titles()).toEqual(expected));

async function addRecording({ phone, services }) {
  await services.files.append('audio/talk.m4a', Uint8Array.of(1, 2, 3));
  const clip = { file: 'talk.m4a', durationMs: 5000, waveform: [] };
  await addNotes(phone, { title: 'Talk', body: { type: 'audio', clip } });
}

describe('pin', () => {
  test('a note pinned from the list leads it, until it is unpinned in its editor', async () => {
    await launchWith([textNote('A'), textNote('B')]);
    await select('B');
    await tap('More options', 'Pin');
    await expectTitles(['B', 'A']);
    expect(screen.getByLabelText('Pinned')).toBeOnTheScreen();
    await pressRow('B');
    await tap('More options', 'Unpin', 'Back');
    await expectTitles(['A', 'B']);
  });

  test('a new note asks for content first, and needs no autosave after that', async () => {
    await launchWith();
    await tap('New note', 'New text note', 'More options', 'Pin');
    expect(
      screen.getByText('Add a title or some content first.'),
    ).toBeOnTheScreen();
    await type('Title', 'Fresh');
    await tap('More options', 'Pin', 'Back');
    expect(await screen.findByLabelText('Pinned')).toBeOnTheScreen();
  });
});

describe('archive', () => {
  test('a note leaves the list, keeps its reminder, and comes back', async () => {
    const { services } = await launchWith([
      textNote('Old', '', { reminder }),
      textNote('New'),
    ]);
    await pressRow('Old');
    await tap('More options', 'Archive');
    await expectTitles(['New']);
    await tap('Undo');
    await select('Old');
    await tap('More options', 'Archive', 'More options', 'Archive');
    await expectTitles(['Old']);
    expect(services.alarms.armed()).toHaveLength(1);
    await select('Old');
    await tap('More options', 'Unarchive');
    expect(await screen.findByText('The archive is empty.')).toBeOnTheScreen();
    await tap('Back');
    await expectTitles(['Old', 'New']);
  });

  test('a search says when the archive has hits, and never finds the trash', async () => {
    await launchWith([
      textNote('Rent'),
      textNote('Old lease', '', { archived: true }),
      textNote('Old bill', '', { archived: true }),
      textNote('Binned', '', { trashedAt: '2027-01-07T08:00:00.000Z' }),
    ]);
    await type('Search notes', 'binned');
    expect(titles()).toEqual([]);
    expect(screen.queryByText('Show matches in the archive')).toBeNull();
    await type('Search notes', 'lease');
    await tap('Show matches in the archive');
    await expectTitles(['Old lease']);
  });

  test('counts, "Select all" and export leave out the archive and the trash', async () => {
    const { store, ids } = await launchWith([
      textNote('Listed'),
      textNote('Archived', '', { archived: true }),
      textNote('Binned', '', { trashedAt: '2027-01-07T08:00:00.000Z' }),
    ]);
    await settle(async () => {
      const { id } = await store.categories.add({
        name: 'Work',
        color: '#5E81AC',
      });
      await store.notes.file(ids, { categoryId: id });
    });
    await tap(
      'Categories',
      'Work 1 note',
      'More options',
      'Select notes',
      'Select all',
      'Export',
    );
    expect(await screen.findByText('Exported 1 note')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('1 selected')).toBeNull());
  });
});

describe('delete', () => {
  test('it is final by default, and a pending save does not bring the note back', async () => {
    const { store, services, ids } = await launchWith([textNote('Plan')]);
    await pressRow('Plan');
    await type('Note text', 'late');
    await tap('More options', 'Delete', 'Delete');
    await settle(() => services.clock.advance(10_000));
    expect(await store.notes.get(ids[0])).toBeNull();
    await tap('More options');
    expect(screen.queryByText(/^(Undo|Trash)$/)).toBeNull();
  });

  test('with the trash on, Undo brings back the last keystroke', async () => {
    await launchWith([textNote('Plan')], KEEPING);
    await pressRow('Plan');
    await type('Note text', 'late');
    await tap('More options', 'Delete');
    await expectTitles([]);
    await tap('Undo');
    await waitFor(() =>
      expect(rows()[0].slice(0, 2)).toEqual(['Plan', 'late']),
    );
  });

  test.each([
    ['still ahead', 0, 1],
    ['past', DAY_MS, 0],
  ])(
    'the trash cancels a reminder, and Restore finds it %s',
    async (_when, wait, armed) => {
      const { services } = await launchWith(
        [textNote('Call', '', { reminder })],
        KEEPING,
      );
      await select('Call');
      await tap('Delete');
      await waitFor(() => expect(services.alarms.armed()).toEqual([]));
      await settle(() => services.clock.advance(wait));
      await tap('More options', 'Trash');
      await pressRow('Call');
      expect(screen.queryByLabelText('Reminder set')).toBeNull();
      await tap('Restore', 'Back');
      await expectTitles(['Call']);
      expect(services.alarms.armed()).toHaveLength(armed);
    },
  );

  test('"Delete forever" and "Empty trash" are final', async () => {
    const { store, ids } = await launchWith(
      ['A', 'B', 'C', 'Kept'].map(title => textNote(title)),
      KEEPING,
    );
    await select('A', 'B', 'C');
    await tap('Delete', 'More options', 'Trash');
    await pressRow('B');
    await tap('Delete forever');
    await expectTitles(['A', 'C']);
    await tap('More options', 'Empty trash', 'Empty trash');
    expect(await screen.findByText('The trash is empty.')).toBeOnTheScreen();
    expect(await store.notes.heads(ids)).toMatchObject([{ title: 'Kept' }]);
  });

  test('turning the trash off asks before it empties it', async () => {
    const { store, ids } = await launchWith([textNote('Plan')]);
    const keep = 'Keep deleted notes for 30 days';
    await tap('Settings', keep, 'Notes');
    await select('Plan');
    await tap('Delete', 'Delete', 'Settings', keep, 'Cancel');
    expect(screen.getByRole('switch', { name: keep })).toBeChecked();
    expect(await store.notes.heads(ids)).toHaveLength(1);
    await tap(keep, 'Empty trash');
    expect(screen.getByRole('switch', { name: keep })).not.toBeChecked();
    expect(await store.notes.heads(ids)).toEqual([]);
  });

  test('after 30 days in the trash a note goes, with its audio', async () => {
    const app = await launchWith([], KEEPING);
    await addRecording(app);
    await select('Talk');
    await tap('Delete');
    expect(await app.services.files.list('audio')).toEqual(['talk.m4a']);
    const { clock, files } = app.services;
    clock.set(clock.now() + 31 * DAY_MS);
    await restartApp(app.phone);
    await settle(() => clock.advance(60_000));
    await tap('More options', 'Trash');
    expect(await screen.findByText('The trash is empty.')).toBeOnTheScreen();
    await waitFor(async () => expect(await files.list('audio')).toEqual([]));
  });
});

describe('duplicate', () => {
  test('the copy has the last keystroke, but no pin and no reminder', async () => {
    const { store } = await launchWith([
      textNote('Plan', '', { pinned: true, reminder }),
    ]);
    await pressRow('Plan');
    await type('Note text', 'late');
    await tap('More options', 'Duplicate', 'Back');
    await expectTitles(['Plan', 'Plan (copy)']);
    const { notes } = await store.listing.page({
      shelf: 'notes',
      sort: 'title',
    });
    expect(notes[1]).toMatchObject({
      pinned: false,
      reminder: null,
      preview: { line: 'late' },
    });
  });

  test('a title at the limit is kept whole', async () => {
    const title = 'x'.repeat(120);
    await launchWith([textNote(title)]);
    await select(title);
    await tap('More options', 'Duplicate');
    await expectTitles([title, title]);
  });

  test("a recording's copy has its own file, and a failed copy leaves none", async () => {
    const app = await launchWith([], { confirmDelete: false });
    const { files, sql } = app.services;
    await addRecording(app);
    await select('Talk');
    sql.failWrite(2);
    await tap('More options', 'Duplicate');
    expect(
      await screen.findByText("Couldn't save – storage full"),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await files.list('audio')).toEqual(['talk.m4a']),
    );

    await tap('More options', 'Duplicate');
    await screen.findByText('Talk (copy)');
    await select('Talk');
    await tap('Delete');
    await waitFor(async () =>
      expect(await files.list('audio')).toHaveLength(1),
    );
    const [file] = await files.list('audio');
    expect([...readFileSync(join(app.phone.folder, 'audio', file))]).toEqual([
      1, 2, 3,
    ]);
    expect(await app.store.clips.held()).toEqual([file]);
    expect(await app.store.clips.unfinished()).toEqual([]);
  });

  test("a locked note's copy stays locked", async () => {
    const { services } = createPhone();
    const flip = (_id, bytes) => bytes.map(byte => ~byte);
    const store = await openStore({
      ...services,
      sealer: { seal: flip, open: flip },
    });
    const note = newNote(textNote('Diary', 'secret', { locked: true }), 0);
    await store.notes.add([note]);
    await duplicateNote({ ...services, store }, note.id, title => `${title} 2`);
    const [copy] = (
      await store.listing.page({ shelf: 'notes', sort: 'modified' })
    ).notes;
    expect(copy).toMatchObject({
      title: 'Diary 2',
      locked: true,
      preview: null,
    });
    expect((await store.notes.get(copy.id)).body.text).toBe('secret');
  });
});

test('a selection offers Share only for one note with text', async () => {
  const app = await launchWith([textNote('Plan', 'milk')]);
  const offer = jest.spyOn(app.services.shareSheet, 'offer');
  await addRecording(app);
  await select('Plan');
  await tap('More options', 'Share');
  expect(offer).toHaveBeenCalledWith({
    subject: 'Plan',
    text: expect.stringContaining('milk'),
  });
  await select('Talk');
  await tap('More options');
  expect(screen.queryByText('Share')).toBeNull();
});

test.each([
  [['Export'], 'Exported 1 note', 1],
  [['Duplicate'], 'Note duplicated', 2],
  [['Archive'], 'Archived 1 note', 1],
  [['Delete', 'Undo'], '0:05', 1],
])('%j during a recording includes the take', async (steps, shown, clips) => {
  const { services, store } = await launchWith([], KEEPING);
  await tap('New note', 'New audio note', 'Record');
  await screen.findByText('Recording');
  await settle(() => services.audio.pass(5000));
  await tap('More options', ...steps);
  expect(await screen.findByText(shown)).toBeOnTheScreen();
  expect(await store.clips.held()).toHaveLength(clips);
});

describe('a search', () => {
  const search = () => screen.getByLabelText('Search notes').props.value;

  test("outlasts a note's visit, and Android's Back ends it after the selection", async () => {
    const { services } = await launchWith([textNote('Plan'), textNote('Rent')]);
    const back = () => settle(() => services.backButton.press());
    await type('Search notes', 'pl');
    await pressRow('Plan');
    expect(services.backButton.press()).toBe(false);
    await tap('Back');
    await select('Plan');
    await back();
    expect([screen.queryByText('1 selected'), search()]).toEqual([null, 'pl']);
    await back();
    await expectTitles(['Plan', 'Rent']);
    expect(services.backButton.press()).toBe(false);
  });

  test.each([
    ['a new note', ['New note', 'New text note', 'Back']],
    ['another tab', ['Categories', 'Notes']],
  ])('ends with %s, so that it hides nothing afterwards', async (_, steps) => {
    await launchWith([textNote('Plan')]);
    await type('Search notes', 'rent');
    await tap(...steps);
    expect(search()).toBe('');
  });
});
