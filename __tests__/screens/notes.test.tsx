import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { restartApp, settle } from '../../test/app';
import {
  launchWith,
  pressRow,
  rows,
  select,
  tap,
  textNote,
  titles,
  type,
  wordsIn,
} from '../../test/lists';

const numbered = count =>
  Array.from({ length: count }, (_, index) =>
    textNote(`Note ${index}`, index % 2 ? 'odd' : 'even'),
  );
const hits = () => screen.queryAllByTestId('hit').map(wordsIn);

async function addCategory(name) {
  await tap('New category');
  await type('Name', name);
  await tap('Save');
}

describe('the list', () => {
  test('Acceptance check 1: the first launch is empty, and no permission is asked for', async () => {
    const { services } = await launchWith();
    expect(
      screen.getByText('No notes yet. Tap + to create one.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search notes')).toBeNull();
    expect(services.audio.requests).toBe(0);
    expect(services.alarms.state.getState().prompts).toBe(0);
    expect(services.folders.asked).toBe(0);
  });

  test('every type has its preview, and a blank title is named after it', async () => {
    const item = (text, checked) => ({ id: text, text, checked });
    const stroke = {
      color: '#26323A',
      width: 2,
      erase: false,
      points: [
        [1, 1],
        [9, 9],
      ],
    };
    await launchWith([
      textNote('', '\nFirst line\nSecond line'),
      {
        title: 'Shop',
        body: {
          type: 'checklist',
          items: [item('Eggs', true), item('Rice', false), item('Tea', false)],
        },
      },
      {
        title: '',
        body: {
          type: 'audio',
          clip: { file: 'a.m4a', durationMs: 272_000, waveform: [] },
        },
      },
      { title: 'Silent', body: { type: 'audio', clip: null } },
      {
        title: '',
        body: { type: 'sketch', width: 10, height: 10, strokes: [stroke] },
      },
    ]);
    expect(rows().map(row => row.slice(0, 2))).toEqual([
      ['Untitled text note', 'First line'],
      ['Shop', '1/3 done · Rice, Tea'],
      ['Untitled audio note', '4:32'],
      ['Silent', 'No recording'],
      ['Untitled sketch note', '1 stroke'],
    ]);
  });

  test.each(['text', 'checklist', 'audio', 'sketch'])(
    '"New note" makes a %s note',
    async kind => {
      const { store } = await launchWith();
      await tap('New note', `New ${kind} note`);
      await type('Title', 'Fresh');
      await tap('Back');
      await waitFor(() => expect(titles()).toEqual(['Fresh']));
      expect(
        (await store.listing.page({ shelf: 'notes', sort: 'title' })).notes,
      ).toMatchObject([{ type: kind }]);
    },
  );

  test('the bell goes once its time has passed', async () => {
    const reminder = {
      at: '2027-01-07T09:02:00.000Z',
      notificationId: 'n',
      state: 'scheduled',
    };
    const { services } = await launchWith([textNote('Call', '', { reminder })]);
    expect(screen.getByLabelText('Reminder set')).toBeOnTheScreen();
    await settle(() => services.clock.advance(60_000));
    expect(screen.getByLabelText('Reminder set')).toBeOnTheScreen();
    await settle(() => services.clock.advance(60_000));
    expect(screen.queryByLabelText('Reminder set')).toBeNull();
  });

  test('a search marks its hits, and moves the preview to them', async () => {
    await launchWith([
      textNote('Crème brûlée', 'Six yolks'),
      textNote('Party', 'Candles\nBuy crème fraîche'),
      textNote('Other'),
    ]);
    await type('Search notes', ' CREME ');
    await waitFor(() => expect(hits()).toEqual(['Crème', 'crème']));
    expect(rows().map(([, preview]) => preview)).toEqual([
      'Six yolks',
      expect.stringContaining('Buy crème fraîche'),
    ]);
    await type('Search notes', '100%');
    expect(screen.getByText('No notes match "100%".')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'No notes match "100%".',
    );
    await tap('Clear search');
    expect(titles()).toHaveLength(3);
    expect(hits()).toEqual([]);
  });

  test('only rows on screen read an excerpt', async () => {
    const { store } = await launchWith(numbered(120));
    const excerpt = jest.spyOn(store.listing, 'excerpt');
    await type('Search notes', 'odd');
    await settle();
    expect(titles().length).toBeLessThan(50);
    expect(excerpt).toHaveBeenCalledTimes(titles().length);
  });

  test('a covered list reads nothing while the editor saves, then catches up', async () => {
    const { store, services, ids } = await launchWith(numbered(2));
    await type('Search notes', 'note');
    await pressRow('Note 1');
    const reads = ['page', 'excerpt'].map(read =>
      jest.spyOn(store.listing, read),
    );
    for (const text of ['a', 'ab']) {
      await type('Note text', text);
      await settle(() => services.clock.advance(1000));
    }
    expect((await store.notes.get(ids[1])).body.text).toBe('ab');
    for (const read of reads) expect(read).not.toHaveBeenCalled();
    await tap('Back');
    await waitFor(() =>
      expect(rows()[0].slice(0, 2)).toEqual(['Note 1', 'ab']),
    );
  });

  test('a list that cannot be read says so, and can be retried', async () => {
    const { store } = await launchWith([textNote('Plan')]);
    jest.spyOn(store.listing, 'page').mockRejectedValueOnce(new Error('I/O'));
    await tap('Uncategorised');
    expect(screen.getByText("Couldn't read your notes.")).toBeOnTheScreen();
    await tap('Retry');
    expect(titles()).toEqual(['Plan']);
  });
});

describe('a selection', () => {
  test('"Select all" takes every match, loaded or not, and Delete asks first', async () => {
    const { store } = await launchWith(numbered(130));
    await type('Search notes', 'odd');
    await tap('More options', 'Select notes');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    await tap('Select all', 'Delete', 'Cancel');
    expect(screen.getByText('65 selected')).toBeOnTheScreen();
    await tap('Delete');
    expect(screen.getByText('Delete 65 notes?')).toBeOnTheScreen();
    await tap('Delete');
    expect(await screen.findByText('No notes match "odd".')).toBeOnTheScreen();
    expect(
      await store.listing.ids({ shelf: 'notes', sort: 'title' }),
    ).toHaveLength(65);
    expect(await store.listing.ids({ shelf: 'trash', sort: 'title' })).toEqual(
      [],
    );
  });

  test('it ends on Back, with its last note, and when the search changes', async () => {
    const { services } = await launchWith(numbered(3));
    const endings = [
      () => settle(() => services.backButton.press()),
      () => pressRow('Note 0'),
      () => type('Search notes', 'odd'),
    ];
    for (const end of endings) {
      await select('Note 0');
      expect(screen.getByText('1 selected')).toBeOnTheScreen();
      await end();
      expect(screen.queryByText(/selected/)).toBeNull();
    }
    await tap('Clear search');
    expect(services.backButton.press()).toBe(false);
  });

  test('notes move to a category made on the spot', async () => {
    await launchWith(numbered(3));
    await select('Note 0', 'Note 2');
    await tap('Move to category');
    await addCategory('Work');
    await tap('Work');
    expect(titles()).toEqual(['Note 0', 'Note 2']);
    await type('Search notes', 'odd');
    expect(screen.getByText('No notes in this category.')).toBeOnTheScreen();
    await tap('Search all notes');
    expect(titles()).toEqual(['Note 1']);
  });

  test('a failed delete is shown, and keeps the notes and the selection', async () => {
    const { services } = await launchWith(numbered(1), {
      confirmDelete: false,
    });
    await select('Note 0');
    services.sql.full = true;
    await tap('Delete');
    expect(screen.getByText("Couldn't save – storage full")).toBeOnTheScreen();
    expect(titles()).toEqual(['Note 0']);
    services.sql.full = false;
    await tap('Delete');
    expect(titles()).toEqual([]);
  });
});

describe('categories', () => {
  test('a name is refused with its reason, and stays in the field', async () => {
    const { services } = await launchWith();
    await tap('Categories');
    await addCategory('Work');
    await tap('New category');
    const refusals = [
      [' ', 'Enter a name.'],
      [' WORK ', 'That name is already in use.'],
      ['all', 'That name is already in use.'],
      ['x'.repeat(41), 'Use at most 40 characters.'],
      ['Home', "Couldn't save – storage full"],
    ];
    services.sql.full = true;
    for (const [name, reason] of refusals) {
      await type('Name', name);
      await tap('Save');
      expect(screen.getByText(reason)).toBeOnTheScreen();
      expect(screen.getByLabelText('Name').props.value).toBe(name);
    }
  });

  test('one is renamed and recoloured, and the next gets an unused colour', async () => {
    const { store } = await launchWith();
    await tap('Categories');
    await addCategory('work');
    await addCategory('Home');
    await tap('Options for work', 'Edit category', 'Blue');
    await type('Name', 'Work');
    await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    expect(await screen.findByText('Work')).toBeOnTheScreen();
    expect(await store.categories.all()).toMatchObject([
      { name: 'Home', color: '#C4704F' },
      { name: 'Work', color: '#5E81AC' },
    ]);
  });
});

describe('settings', () => {
  test('they take effect, and survive a restart', async () => {
    const { phone } = await launchWith([
      textNote('b10'),
      textNote('', 'x'),
      textNote('B2'),
      textNote('Äpfel'),
    ]);
    await tap(
      'Settings',
      /^Default sort/,
      'Title',
      'Checked items to bottom',
      'Confirm before delete',
    );
    await restartApp(phone);
    await waitFor(() =>
      expect(titles()).toEqual(['Äpfel', 'B2', 'b10', 'Untitled text note']),
    );
    await tap('Settings');
    expect(
      screen.getAllByRole('switch', { checked: true }).map(wordsIn),
    ).toEqual(['Checked items to bottom']);
  });

  test('they state the privacy promise, and explain each permission', async () => {
    const { services } = await launchWith();
    await tap('Settings');
    expect(screen.getByText('No ads. No tracking.')).toBeOnTheScreen();
    await tap(/^Permissions/, 'Open settings');
    const topics = [
      'Microphone',
      'Notifications',
      'Folder access',
      'Alarms and reminders',
      'Run at start-up',
      'Keep awake',
      'Cloud backup and device transfer',
    ];
    for (const topic of topics)
      expect(screen.getByText(topic)).toBeOnTheScreen();
    expect(services.systemSettings.opened).toEqual(['application']);
  });
});

test('however far the list is scrolled, it holds and rereads three pages', async () => {
  const { store, ids } = await launchWith(numbered(400));
  const list = () => screen.getByTestId('note-list');
  const pagesHeld = () => [
    ...new Set(
      list()
        .props.data.filter(slot => slot.note)
        .map(slot => slot.page),
    ),
  ];
  for (let page = 1; page < 10; page++) {
    await fireEvent(list(), 'endReached');
    await settle();
  }
  expect(list().props.data.map(slot => slot.id)).toEqual(ids);
  expect(pagesHeld()).toEqual([0, 5, 6, 7]);

  const page = jest.spyOn(store.listing, 'page');
  await settle(() => store.notes.remove([ids[399]]));
  expect(page).toHaveBeenCalledTimes(3);

  await fireEvent(list(), 'viewableItemsChanged', {
    viewableItems: [{ item: list().props.data[160] }],
  });
  await settle();
  expect(pagesHeld()).toEqual([0, 2, 3, 4]);
  expect(list().props.data.map(slot => slot.id)).toEqual(ids.slice(0, 250));

  await settle(() => store.notes.remove(ids.slice(1)));
  await waitFor(() => expect(titles()).toEqual(['Note 0']));
});
