import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { emptyBody } from '../../src/model/content';
import { NOTE_TYPES } from '../../src/model/note';
import { newReminder } from '../../src/model/reminder';
import { HOUR_MS } from '../../src/model/time';
import { phoneMomentPicker } from '../../src/phone/momentPicker';
import { addNotes, launchApp, restartApp, settle } from '../../test/app';
import { createPhone } from '../../test/phone';
import { finishPresenting } from '../../test/stack';
import { setTimeZone } from '../../test/timeZone';

const NOW = Date.UTC(2027, 0, 7, 9);
const OFF = "Notifications are off. Reminders can't ring.";

let phone, alarms;

const note = (title, hours = null, frequency = null) => ({
  title,
  body: { type: 'text', text: '' },
  reminder: hours && newReminder(NOW + hours * HOUR_MS, NOW, frequency),
});

async function launchWith(...fields) {
  const notes = await addNotes(phone, ...fields);
  return { notes, ...(await launchApp(phone)) };
}

async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function pressBell(name = 'Reminder') {
  await press(name);
  await finishPresenting();
}

async function openSheet(title) {
  await press(new RegExp(title));
  await pressBell();
}

const pick = (label, time) =>
  fireEvent(screen.getByLabelText(label), 'pick', new Date(time));
const times = () =>
  alarms.armed().map(({ at }) => new Date(at).toISOString().slice(0, 16));
const returnToApp = () =>
  settle(() => phone.services.lifecycle.go('foreground'));

async function ringAfter(hours) {
  phone.services.clock.set(NOW + hours * HOUR_MS);
  await settle(alarms.deliverDue);
  return alarms.state.getState().shown.at(-1);
}

async function tap(alarm) {
  await settle(() => alarms.press('tapped', alarm));
  await settle();
}

beforeEach(() => {
  setTimeZone('UTC');
  phone = createPhone();
  alarms = phone.services.alarms;
});
afterAll(() => setTimeZone());

describe('the sheet', () => {
  test.each(NOTE_TYPES)(
    'sets a reminder from the %s editor, asking for access only on Save',
    async type => {
      await launchWith({ title: 'Boiler', body: emptyBody(type) });
      await openSheet('Boiler');
      await press('Tomorrow');
      expect(alarms.state.getState().prompts).toBe(0);
      await press('Save');
      expect(alarms.state.getState().prompts).toBe(1);
      expect(times()).toEqual(['2027-01-08T09:00']);
      expect(screen.queryByText('Repeat')).toBeNull();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler');
    },
  );

  test('waits on iOS until its screen has been presented', async () => {
    await launchWith(note('Boiler'));
    await press(/Boiler/);
    await press('Reminder');
    expect(screen.queryByText('Repeat')).toBeNull();
    await finishPresenting();
    expect(screen.getByText('Repeat')).toBeOnTheScreen();
  });

  test('needs a note with content, which it saves first', async () => {
    await launchWith();
    await press('New note');
    await fireEvent.press(screen.getByLabelText('New text note'));
    await press('Reminder');
    expect(
      screen.getByText('Add a title or some content first.'),
    ).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Boiler');
    await pressBell();
    await press('Save');
    expect(alarms.armed()).toMatchObject([
      { title: 'Boiler', at: NOW + HOUR_MS },
    ]);
  });

  test('Acceptance check 9: a past time is rejected with the earliest valid one', async () => {
    await launchWith(note('Boiler'));
    await openSheet('Boiler');
    await pick('Time', NOW - HOUR_MS);
    await press('Save');
    expect(screen.getByText(/at least 1 minute ahead.*9:01/)).toBeOnTheScreen();
    expect(times()).toEqual([]);
    await pick('Date', '2027-02-01');
    expect(screen.queryByText(/at least 1 minute/)).toBeNull();
    await press('Save');
    expect(times()).toEqual(['2027-02-01T08:00']);
  });

  test('opens on the stored time, makes it repeat, and removes it', async () => {
    await launchWith(note('Bins', 3));
    await openSheet('Bins');
    await press(/^Repeat/);
    await press('Weekly', 'radio');
    await press('Save');
    expect(times().slice(0, 2)).toEqual([
      '2027-01-07T12:00',
      '2027-01-14T12:00',
    ]);
    await pressBell();
    expect(screen.getByText('Weekly')).toBeOnTheScreen();
    await press('Remove reminder');
    expect(times()).toEqual([]);
  });

  test('stays open with a link to the settings until notifications are allowed', async () => {
    alarms.state.setState({ denied: true });
    await launchWith(note('Boiler'));
    await openSheet('Boiler');
    expect(screen.queryByText(OFF)).toBeNull();
    await press('Save');
    expect(screen.getByText(OFF)).toBeOnTheScreen();
    expect(times()).toEqual([]);
    await press('Open settings');
    expect(phone.services.systemSettings.opened).toEqual(['notifications']);
    alarms.state.setState({ denied: false });
    await returnToApp();
    expect(screen.queryByText(OFF)).toBeNull();
    await press('Save');
    expect(times()).toHaveLength(1);
  });

  test('arms a reminder without exact alarms, and offers the switch', async () => {
    alarms.state.setState({ exact: false });
    await launchWith(note('Boiler'));
    await openSheet('Boiler');
    await press('Ring on time');
    expect(phone.services.systemSettings.opened).toEqual(['alarms']);
    await press('Save');
    expect(times()).toHaveLength(1);
  });

  test('keeps the old alarm and the new choice when the disk is full', async () => {
    await launchWith(note('Boiler', 3));
    await openSheet('Boiler');
    await press('This evening');
    phone.services.sql.full = true;
    await press('Save');
    expect(screen.getByText("Couldn't save – storage full")).toBeOnTheScreen();
    expect(times()).toEqual(['2027-01-07T12:00']);
    phone.services.sql.full = false;
    await press('Save');
    expect(times()).toEqual(['2027-01-07T18:00']);
  });

  test.each(['android', 'ios'])(
    'takes a date and a time from the %s pickers',
    async os => {
      const dialog = { open: jest.fn() };
      phone.services.MomentPicker = phoneMomentPicker(
        { default: View, DateTimePickerAndroid: dialog },
        os,
      );
      await launchWith(note('Boiler'));
      await openSheet('Boiler');
      for (const [label, time] of [
        ['Date', '2027-06-10T23:59'],
        ['Time', '2027-01-07T07:30:45'],
      ]) {
        if (os === 'android') await press(new RegExp(`^${label}`));
        const picker =
          os === 'android'
            ? dialog.open.mock.lastCall[0]
            : screen.getByLabelText(label).props;
        expect(picker.mode).toBe(label.toLowerCase());
        await settle(() => picker.onValueChange({}, new Date(time)));
      }
      await press('Save');
      expect(times()).toEqual(['2027-06-10T07:30']);
    },
  );
});

describe('a tap on a notification', () => {
  beforeEach(() => alarms.requestAccess());

  test('saves the note that is open, and opens its own', async () => {
    const { notes, store } = await launchWith(note('Alpha'), note('Beta', 1));
    await press(/Alpha/);
    await fireEvent.changeText(screen.getByLabelText('Note text'), 'unsaved');
    const alarm = await ringAfter(1);
    await tap(alarm);
    expect(await screen.findByDisplayValue('Beta')).toBeOnTheScreen();
    expect((await store.notes.get(notes[0].id)).body.text).toBe('unsaved');
  });

  test('closes another note’s reminder sheet', async () => {
    await launchWith(note('Alpha'), note('Beta', 1));
    await openSheet('Alpha');
    const alarm = await ringAfter(1);
    await tap(alarm);
    expect(await screen.findByDisplayValue('Beta')).toBeOnTheScreen();
    expect(screen.queryByText('Repeat')).toBeNull();
  });

  test('takes back a question about the note that it replaces', async () => {
    const { notes, store } = await launchWith(note('Alpha'), note('Beta', 1));
    await press(/Alpha/);
    await press('More options');
    await press('Delete', 'menuitem');
    expect(await screen.findByText(/can't be undone/)).toBeOnTheScreen();
    await tap(await ringAfter(1));
    expect(await screen.findByDisplayValue('Beta')).toBeOnTheScreen();
    expect(screen.queryByText(/can't be undone/)).toBeNull();
    expect((await store.notes.get(notes[0].id)).title).toBe('Alpha');
  });

  test('waits for the screens on a cold start, and is not repeated at the next', async () => {
    await launchWith(note('Alpha', 1), note('Beta', 2));
    const alarm = await ringAfter(2);
    await phone.kill();
    await screen.unmount();
    alarms.state.setState({ launch: alarm });
    await alarms.press('tapped', alarm);
    await launchApp(phone);
    expect(await screen.findByDisplayValue('Beta')).toBeOnTheScreen();
    await restartApp(phone);
    await settle();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test.each([
    ['deleted', (notes, id) => notes.remove([id])],
    [
      'trashed',
      (notes, id) =>
        notes.file([id], { trashedAt: new Date(NOW).toISOString() }),
    ],
  ])('of a %s note gives the list and says so', async (_, discard) => {
    const { store } = await launchWith(note('Alpha'), note('Beta', 1));
    await press(/Alpha/);
    const alarm = await ringAfter(1);
    await settle(() => discard(store.notes, alarm.noteId));
    await tap(alarm);
    expect(await screen.findByText('Note no longer exists')).toBeOnTheScreen();
    await settle();
    expect(screen.getByLabelText('Search notes')).toBeOnTheScreen();
  });
});

describe('the lists', () => {
  async function openReminders() {
    await press('More options');
    await press('Reminders', 'menuitem');
    await settle();
  }

  test('a note shows its reminder’s time until it has passed', async () => {
    await launchWith(note('Boiler', 2.5));
    expect(await screen.findByText(/11:30/)).toBeOnTheScreen();
    await settle(() => phone.services.clock.advance(3 * HOUR_MS));
    expect(screen.queryByText(/11:30/)).toBeNull();
  });

  test('Reminders has the upcoming ones in order, then the past week’s', async () => {
    await launchWith(
      note('Note later', 48),
      note('Note long ago', -200),
      note('Note yesterday', -24),
      { ...note('Note archived', 2, 'daily'), archived: true },
      { ...note('Note trashed', 1), trashedAt: new Date(NOW).toISOString() },
    );
    await openReminders();
    expect(
      screen
        .getAllByText(/^Note |Upcoming|Recently/)
        .map(text => text.props.children),
    ).toEqual([
      'Upcoming',
      'Note archived',
      'Note later',
      'Recently passed',
      'Note yesterday',
    ]);
    expect(screen.getByText(/11:00.* · Daily/)).toBeOnTheScreen();
    await pressBell('Change the reminder of Note yesterday');
    await press('Save');
    expect(screen.queryByText('Recently passed')).toBeNull();
    await press(/^Note later/);
    expect(await screen.findByDisplayValue('Note later')).toBeOnTheScreen();
  });

  test('Reminders moves a repeat on to its next day once its snooze has rung', async () => {
    await alarms.requestAccess();
    await launchWith(note('Pills', 1, 'daily'));
    await openReminders();
    const alarm = await ringAfter(1);
    await settle(() => alarms.press('snoozed', alarm));
    expect(screen.getByText(/Snoozed until 10:10/)).toBeOnTheScreen();
    await ringAfter(1.5);
    await returnToApp();
    expect(screen.getByText(/10:00.* · Daily/)).toBeOnTheScreen();
  });

  test('Reminders offers to turn notifications on for restored reminders', async () => {
    await launchWith(note('Boiler', 2));
    await openReminders();
    expect(alarms.state.getState().prompts).toBe(0);
    await press('Turn on');
    expect(screen.queryByText(OFF)).toBeNull();
  });

  test('Reminders says how to set the first one', async () => {
    await launchWith();
    await openReminders();
    expect(
      screen.getByText('Open a note and tap the bell to set one.'),
    ).toBeOnTheScreen();
  });
});
