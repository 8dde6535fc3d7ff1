import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { writeLines } from '../../src/model/checklistLines';
import { toChecklist } from '../../src/model/convert';
import { DatabaseDamaged } from '../../src/store/errors';
import { restartApp, settle } from '../../test/app';
import {
  launchWith,
  pressRow,
  rows,
  tap,
  textNote,
  titles,
  type,
  wordsIn,
} from '../../test/lists';

const FULL = "Couldn't save – storage full";
const SINKING = { checkedToBottom: true };

const checklist = (text, title = 'Groceries') => ({
  title,
  body: toChecklist({ text }),
});
const numbered = count =>
  Array.from({ length: count }, (_, index) => `Item ${index + 1}`).join('\n');
const fields = () => screen.queryAllByLabelText('Item text');
const items = () => fields().map(field => field.props.value);
const valueOf = label => screen.getByLabelText(label).props.value;
const sees = async words =>
  expect(await screen.findByText(words)).toBeOnTheScreen();
const tick = name => fireEvent.press(screen.getByRole('checkbox', { name }));
const backspace = field =>
  fireEvent(field, 'keyPress', {
    nativeEvent: { key: 'Backspace' },
    preventDefault() {},
  });

async function drag(from, to) {
  const list = screen.getByTestId('checklist');
  const ids = list.props.data;
  await fireEvent(list, 'dragEnd', {
    from,
    to,
    data: ids.toSpliced(from, 1).toSpliced(to, 0, ids[from]),
  });
}

async function open(note, settings) {
  const app = await launchWith([note], settings);
  await pressRow(note.title);
  const stored = () => app.store.notes.get(app.ids[0]);
  const pause = (ms = 1000) => settle(() => app.services.clock.advance(ms));
  return { ...app, stored, pause };
}

async function reopenAfterRestart({ phone }, title) {
  await restartApp(phone);
  await pressRow(title);
}

describe('every editor', () => {
  test('stores the last keystroke on leaving, in one note, and drops an empty note', async () => {
    await launchWith();
    await tap(
      'New note',
      'New checklist note',
      'Add item',
      'Back',
      'New note',
      'New text note',
    );
    await fireEvent.changeText(screen.getByLabelText('Note text'), 'milk');
    await tap('Back');
    await sees('milk');
    expect(rows().map(row => row.slice(0, 2))).toEqual([
      ['Untitled text note', 'milk'],
    ]);
  });

  test('saves on going to the background, before the app is killed', async () => {
    const app = await open(textNote('Plan'));
    await type('Note text', 'milk');
    await app.pause(200);
    await settle(() => app.services.lifecycle.go('background'));
    await reopenAfterRestart(app, 'Plan');
    expect(valueOf('Note text')).toBe('milk');
  });

  test('writes nothing when it is left before a slow note has loaded', async () => {
    const { services, store, drafts, ids } = await launchWith([
      checklist(numbered(7)),
    ]);
    const before = await store.notes.get(ids[0]);
    await sees('Groceries');
    const resume = services.sql.hold();
    await pressRow('Groceries');
    expect(fields()).toEqual([]);
    await tap('Back');
    await settle(resume);
    expect(await store.notes.get(ids[0])).toEqual(before);
    expect(drafts.anyOpen()).toBe(false);
  });

  test('does not bring back a note that is deleted before its first save', async () => {
    const { services } = await launchWith([], { confirmDelete: false });
    await tap('New note', 'New text note');
    await type('Note text', 'milk');
    await tap('More options', 'Delete');
    await settle(() => services.clock.advance(5000));
    await sees(/No notes yet/);
    expect(titles()).toEqual([]);
  });

  test.each([
    ['deleted', (notes, ids) => notes.remove(ids)],
    [
      'in the trash',
      (notes, ids) =>
        notes.file(ids, { trashedAt: '2027-01-07T09:00:00.000Z' }),
    ],
  ])('returns to the list from a note that is %s', async (_, remove) => {
    const { store, drafts, services, ids } = await launchWith([
      textNote('Plan'),
    ]);
    await sees('Plan');
    const resume = services.sql.hold();
    void drafts.remove(ids, () => remove(store.notes, ids));
    await pressRow('Plan');
    await settle(resume);
    await sees('Note no longer exists');
    await sees(/No notes yet/);
  });

  test.each([
    [new Error('I/O'), "Couldn't open this note"],
    [new DatabaseDamaged(), /^The file that holds them is damaged/],
  ])(
    'explains a note that could not be read, and offers to retry (%#)',
    async (error, words) => {
      const { store } = await launchWith([textNote('Plan', 'milk')]);
      jest.spyOn(store.notes, 'get').mockRejectedValueOnce(error);
      await pressRow('Plan');
      await sees(words);
      await tap('Retry');
      expect(valueOf('Note text')).toBe('milk');
    },
  );

  test('keeps an edit that the disk has no room for, until Retry stores it', async () => {
    const { services, pause, stored } = await open(textNote('Plan'));
    services.sql.full = true;
    await type('Note text', 'milk');
    await pause();
    await sees('Not saved');
    await tap('Retry', 'Back');
    await sees(FULL);
    await pressRow('Plan');
    expect(valueOf('Note text')).toBe('milk');
    services.sql.full = false;
    await tap('Retry');
    await sees('Saved');
    expect(screen.queryByText(FULL)).toBeNull();
    expect((await stored()).body.text).toBe('milk');
  });

  test('leads back to a new note that the disk has no room for', async () => {
    const { services } = await launchWith();
    services.sql.full = true;
    await tap('New note', 'New text note');
    await type('Note text', 'milk');
    await tap('Back', /^Untitled text note/);
    expect(valueOf('Note text')).toBe('milk');
    await tap('Back');
    services.sql.full = false;
    await tap('Retry');
    expect(screen.queryByText(/^Kept only/)).toBeNull();
    expect(titles()).toEqual(['Untitled text note']);
  });

  test('that cannot save holds up no action on another note', async () => {
    const { store } = await launchWith([textNote('Plan'), textNote('Old')]);
    jest.spyOn(store.notes, 'save').mockRejectedValue(new Error('Damaged'));
    await pressRow('Plan');
    await type('Note text', 'milk');
    await tap('Back');
    await pressRow('Old', 'longPress');
    await tap('More options', 'Archive');
    expect(titles()).toEqual(['Plan']);
  });

  test('files the note under a category without counting it as an edit', async () => {
    const { store, stored } = await open(textNote('Plan'));
    const before = await stored();
    await settle(() =>
      store.categories.add({ name: 'Home', color: '#6A9150' }),
    );
    await tap('Category: Uncategorised', 'Home');
    const [home] = await store.categories.all();
    expect(screen.getByLabelText('Category: Home')).toBeOnTheScreen();
    expect(await stored()).toEqual({ ...before, categoryId: home.id });
  });

  test('lays Arabic out from right to left', async () => {
    const direction = node =>
      StyleSheet.flatten(node.props.style).writingDirection;
    await open(textNote('تسوق', 'حليب'));
    const shown = ['Title', 'Note text'].map(label =>
      direction(screen.getByLabelText(label)),
    );
    await tap('More options', 'Convert to checklist');
    expect([...shown, ...fields().map(direction)]).toEqual([
      'rtl',
      'rtl',
      'rtl',
    ]);
  });
});

describe('a text note', () => {
  test('says what did not fit, and keeps all that it had', async () => {
    const body = `${'a'.repeat(99_990)} the end`;
    await open(textNote('Plan', body));
    await type('Note text', `12345${body}`);
    expect(valueOf('Note text')).toBe(`12${body}`);
    await sees(
      "A note holds up to 100,000 characters. The last 3 that you added didn't fit.",
    );
    await type('Title', `one\n${'x'.repeat(117)}`);
    expect(valueOf('Title')).toBe(`one ${'x'.repeat(116)}`);
    await sees("A title holds up to 120 characters. 1 character didn't fit.");
  });

  test('counts its words as they are typed', async () => {
    await open(textNote('Plan', 'milk'));
    await sees('1 word');
    await type('Note text', 'milk and 牛奶');
    await sees('4 words');
  });

  test('that was wiped comes back by Undo, even straight after typing', async () => {
    const { pause } = await open(textNote('Plan', 'milk'));
    await type('Note text', 'milk and eggs');
    await type('Note text', '');
    await pause();
    await tap('Undo');
    expect(valueOf('Note text')).toBe('milk and eggs');
    await tap('Redo');
    expect(valueOf('Note text')).toBe('');
  });
});

describe('a checklist', () => {
  test('takes pasted lines, Enter and Backspace', async () => {
    const { pause, stored } = await open(checklist(''));
    await tap('Add item');
    await type('Item text', 'a\r\n\r\n- [x] b');
    await sees('1/2 done');
    await fireEvent(fields()[0], 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await fireEvent(fields()[0], 'submitEditing');
    expect(items()).toEqual(['a', '', 'b']);
    await backspace(fields()[0]);
    await backspace(fields()[1]);
    await pause();
    expect(writeLines((await stored()).body.items)).toBe('[ ] a\n[x] b');
  });

  test('keeps a drag past sunken items after a restart', async () => {
    const app = await open(checklist('A\nB\nC\nD'), SINKING);
    await tick('B');
    expect(items()).toEqual(['A', 'C', 'D', 'B']);
    await tick('B');
    expect(items()).toEqual(['A', 'B', 'C', 'D']);
    await tick('B');
    await drag(2, 0);
    await app.pause();
    await reopenAfterRestart(app, 'Groceries');
    expect(items()).toEqual(['D', 'A', 'C', 'B']);
  });

  test('is not edited by a row that is dropped where it was', async () => {
    const { stored, pause } = await open(checklist('A\n[x] B'), SINKING);
    const before = await stored();
    await drag(0, 0);
    await drag(0, 1);
    await pause();
    await tap('Back');
    expect(await stored()).toEqual(before);
  });

  test('moves and deletes without gestures', async () => {
    await open(checklist('A\nB\nC'));
    await fireEvent(fields()[2], 'focus');
    expect(screen.getByRole('button', { name: 'Move down' })).toBeDisabled();
    await tap('Move up', 'Move up', 'Move down');
    expect(items()).toEqual(['A', 'C', 'B']);
    await tap('Delete item');
    await fireEvent(screen.getByLabelText('Reorder A'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    expect(items()).toEqual(['B', 'A']);
  });

  test('loses one row to a delete that fires twice, and one Undo returns it beside later edits', async () => {
    await open(checklist('A\nB\nC'));
    const { onAccessibilityAction } = screen.getByLabelText('Reorder B').props;
    const remove = () =>
      onAccessibilityAction({ nativeEvent: { actionName: 'delete' } });
    await settle(() => [remove(), remove()]);
    await fireEvent.changeText(fields()[0], 'Apples');
    expect(items()).toEqual(['Apples', 'C']);
    await tap('Undo');
    expect(items()).toEqual(['Apples', 'B', 'C']);
  });

  test('undoes "Uncheck all" and "Delete checked", even from the list', async () => {
    const { stored } = await open(checklist('[x] A\nB\n[x] C'));
    const { body } = await stored();
    await tap('More options', 'Uncheck all');
    await sees('0/3 done');
    await tap('Undo', 'More options', 'Delete checked');
    expect(items()).toEqual(['B']);
    await sees('Deleted 2 items');
    await tap('Back', 'Undo');
    expect((await stored()).body).toEqual(body);
  });

  test('refuses what is past its limits, with the reason', async () => {
    await open(checklist(numbered(500)));
    await tap('Add item');
    await sees(
      'Nothing was added. A checklist holds up to 500 items, and this would make 501.',
    );
    await sees('0/500 done');
    await fireEvent.changeText(fields()[0], `${'x'.repeat(500)}Item 1`);
    expect(items()[0]).toBe(`${'x'.repeat(494)}Item 1`);
    await sees(
      "An item holds up to 500 characters. The last 6 that you added didn't fit.",
    );
  });

  test('renders one row for a keystroke, and gives the list no new data', async () => {
    await open(checklist(numbered(500)));
    const { data } = screen.getByTestId('checklist').props;
    const before = fields().map(field => field.props);
    await fireEvent.changeText(fields()[3], 'Item 4!');
    expect(screen.getByTestId('checklist').props.data).toBe(data);
    const rendered = fields().filter(
      (field, row) => row < before.length && field.props !== before[row],
    );
    expect(rendered.map(field => field.props.value)).toEqual(['Item 4!']);
  });
});

describe('Previous version', () => {
  test('shows and restores wiped text after a restart, and restoring can be undone', async () => {
    const app = await open(textNote('Plan', 'milk and eggs'));
    await type('Title', 'Oops');
    await type('Note text', '');
    await app.pause();
    await reopenAfterRestart(app, 'Oops');
    await tap('More options', 'Previous version');
    await sees('milk and eggs');
    await tap('Restore');
    expect([valueOf('Title'), valueOf('Note text')]).toEqual([
      'Plan',
      'milk and eggs',
    ]);
    await tap('Undo');
    expect([valueOf('Title'), valueOf('Note text')]).toEqual(['Oops', '']);
  });

  test('swaps with the note on Restore and on its Undo, so that neither is lost', async () => {
    const { store, ids, pause } = await open(textNote('Plan', 'old'));
    const previous = async () =>
      (await store.versions.previous(ids[0])).body.text;
    await type('Note text', 'new');
    await tap('More options', 'Previous version', 'Restore');
    await pause();
    expect([valueOf('Note text'), await previous()]).toEqual(['old', 'new']);
    await tap('Undo');
    await pause();
    expect([valueOf('Note text'), await previous()]).toEqual(['new', 'old']);
  });

  test('of a checklist can be discarded, which leaves the note alone', async () => {
    await open(checklist('A\nB'));
    await tick('A');
    await tap('More options', 'Previous version');
    await sees('☐ A ☐ B');
    await tap('Discard', 'Discard');
    await sees('Previous version discarded');
    await sees('1/2 done');
    await tap('More options', 'Previous version');
    await sees(/No previous version yet/);
  });
});

describe('Find in note', () => {
  const lines = 'Café\ntea\n[x] CAFE\ncafé au lait';
  test.each([
    ['a text note', textNote('Plan', lines), ['Café', 'CAFE', 'café']],
    [
      'a checklist, in the order shown',
      checklist(lines),
      ['Café', 'café', 'CAFE'],
    ],
  ])('steps through %s, ignoring case and accents', async (_, note, found) => {
    const { services } = await open(note, SINKING);
    const current = () => wordsIn(screen.getByTestId('hit'));
    await tap('Find in note');
    await type('Find in note', 'cafe');
    expect(screen.getAllByTestId('faintHit')).toHaveLength(2);
    for (const [index, words] of found.entries()) {
      await sees(`${index + 1} of 3`);
      expect(current()).toBe(words);
      await tap('Next match');
    }
    await sees('1 of 3');
    await tap('Previous match');
    await sees('3 of 3');
    await type('Find in note', 'coffee');
    await sees('No matches');

    await settle(() => expect(services.backButton.press()).toBe(true));
    expect(screen.queryByText('No matches')).toBeNull();
    expect(services.backButton.press()).toBe(false);
  });
});

describe('Convert', () => {
  test('goes both ways with every tick, and can be undone', async () => {
    const app = await open(textNote('Plan', 'milk\n\n- [x] eggs'));
    await tap('More options', 'Convert to checklist', 'Undo');
    expect(valueOf('Note text')).toBe('milk\n\n- [x] eggs');
    await tap('Redo', 'Back');
    await reopenAfterRestart(app, 'Plan');
    expect(items()).toEqual(['milk', '', 'eggs']);
    await tap('More options', 'Convert to text');
    expect(valueOf('Note text')).toBe('[ ] milk\n\n[x] eggs');
  });

  test.each([
    [
      'A checklist holds up to 500 items, and this would make 501.',
      textNote('Plan', numbered(501)),
    ],
    [
      'An item holds up to 500 characters, and the line "xxxxxxxxxxxxxxxxxxxx…" has 501.',
      textNote('Plan', `short\n${'x'.repeat(501)}`),
    ],
    [
      'A text note holds up to 100,000 characters, and this would make 100,200.',
      checklist(`${'x'.repeat(500)}\n`.repeat(200)),
    ],
  ])('refuses, saying: %s', async (reason, note) => {
    const { stored, pause } = await open(note);
    await tap('More options', /^Convert to/);
    await sees(`Can't convert. ${reason}`);
    await pause();
    expect((await stored()).body).toEqual(note.body);
  });
});

test('Share hands over the last keystroke, even on a full disk', async () => {
  const { services } = await open(checklist('[x] Milk\nEgg'));
  services.sql.full = true;
  await fireEvent.changeText(fields()[1], 'Eggs');
  await tap('More options', 'Share');
  expect(services.shareSheet.offered).toEqual([
    { subject: 'Groceries', text: 'Groceries\n\n[x] Milk\n[ ] Eggs' },
  ]);
});
