import fc from 'fast-check';
import { createI18n } from '../../src/i18n';
import { newNote } from '../../src/model/content';
import { newReminder } from '../../src/model/reminder';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/model/time';
import { createReminders } from '../../src/reminders/reminders';
import { openStore } from '../../src/store/open';
import { fakeAlarms } from '../../test/fakes/alarms';
import { fakeClock } from '../../test/fakes/clock';
import { fakeLifecycle } from '../../test/fakes/lifecycle';
import { fakeSql } from '../../test/fakes/sql';
import { makeFolder, removeFolder } from '../../test/folder';
import { setTimeZone } from '../../test/timeZone';

const START = Date.UTC(2027, 0, 7, 6);
const HIDDEN = 'You have a reminder';

const i18n = createI18n();
const sealer = {
  seal: (...parts) => parts.at(-1),
  open: (...parts) => parts.at(-1),
};
let folder, sql, clock, lifecycle, alarms, store, reminders, stop, hideTitles;

/** Loads the app's code afresh, as Android does for an event while the app is closed. */
function closeApp() {
  stop?.();
  reminders = createReminders({
    store,
    alarms,
    clock,
    i18n,
    hideTitles: async () => hideTitles,
  });
  alarms.listen(reminders.handle);
}

async function launch() {
  closeApp();
  stop = reminders.start(lifecycle);
  await reminders.sync();
}

async function addNote(title, fields = {}) {
  const body = { type: 'text', text: 'the private body' };
  const note = newNote({ title, body, ...fields }, clock.now());
  await store.notes.add([note]);
  return note.id;
}

async function remind(title, delay, frequency = null) {
  const id = await addNote(title);
  const choice = { at: clock.now() + delay, frequency };
  expect(await reminders.set(id, choice)).toBe('set');
  return id;
}

async function rename(id, title) {
  const before = await store.notes.get(id);
  await store.notes.save({ id, before, after: { ...before, title } });
}

async function wait(ms) {
  clock.set(clock.now() + ms);
  await alarms.deliverDue();
}

/** For work that the app must start by itself, so that no test starts it by calling `sync`. */
async function eventually(check) {
  for (let tries = 1000; ; tries--) {
    try {
      return await check();
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise(resolve => setTimeout(resolve, 2));
    }
  }
}

const trash = (id, on) =>
  store.notes.file([id], {
    trashedAt: on ? new Date(clock.now()).toISOString() : null,
  });
const stored = async id => (await store.notes.heads([id]))[0].reminder;
const shown = () => alarms.state.getState().shown;
const titles = list => list.map(alarm => alarm.title);
const times = () => alarms.armed().map(alarm => alarm.at - START);

beforeEach(async () => {
  setTimeZone('UTC');
  folder = makeFolder();
  sql = fakeSql(folder);
  clock = fakeClock(START);
  lifecycle = fakeLifecycle();
  alarms = fakeAlarms(clock);
  store = await openStore({ sql, clock, sealer });
  hideTitles = false;
  await launch();
});

afterEach(async () => {
  stop();
  jest.restoreAllMocks();
  await reminders.sync();
  await store.close();
  removeFolder(folder);
  setTimeZone();
});

describe('setting a reminder', () => {
  test('needs a full minute, and asks for nothing when the time is refused', async () => {
    const id = await addNote('Tea');
    const set = at => reminders.set(id, { at, frequency: null });
    expect(await set(START + MINUTE_MS - 1)).toBe('tooSoon');
    expect(await set(NaN)).toBe('tooSoon');
    expect(alarms.state.getState()).toMatchObject({ prompts: 0, pending: [] });
    expect(await set(START + MINUTE_MS)).toBe('set');
    const { notificationId, ...rest } = await stored(id);
    expect(rest).toEqual({
      at: '2027-01-07T06:01:00.000Z',
      state: 'scheduled',
    });
    expect(alarms.armed()).toEqual([
      { id: notificationId, noteId: id, at: START + MINUTE_MS, title: 'Tea' },
    ]);
  });

  test('asks on the first save only, and stores nothing when denied', async () => {
    alarms.state.setState({ denied: true });
    const id = await addNote('Tea');
    const choice = { at: START + HOUR_MS, frequency: null };
    expect(await reminders.set(id, choice)).toBe('denied');
    await launch();
    expect(await reminders.set(id, choice)).toBe('denied');
    expect(alarms.state.getState()).toMatchObject({ prompts: 1, pending: [] });
    expect(await stored(id)).toBeNull();
  });

  test('refuses a time that passed while the prompt was up', async () => {
    jest.spyOn(alarms, 'requestAccess').mockImplementation(async () => {
      clock.set(START + HOUR_MS);
      alarms.state.setState({ prompts: 1 });
    });
    const choice = { at: START + 2 * MINUTE_MS, frequency: null };
    expect(await reminders.set(await addNote('Tea'), choice)).toBe('tooSoon');
  });

  test('an edit cancels the old notification, then arms a new id', async () => {
    const id = await remind('Tea', HOUR_MS);
    const [old] = alarms.armed();
    const seen = [];
    alarms.state.subscribe(({ pending }) => seen.push(pending.length));
    await reminders.set(id, { at: START + DAY_MS, frequency: null });
    expect(seen).toEqual([0, 1]);
    expect(times()).toEqual([DAY_MS]);
    expect(alarms.armed()[0].id).not.toBe(old.id);
  });

  test('a refused alarm is reported, holds up no other, and is tried again', async () => {
    const { arm } = alarms;
    const refusal = jest
      .spyOn(alarms, 'arm')
      .mockImplementation((alarm, labels) =>
        alarm.title === 'Tea'
          ? Promise.reject(new Error())
          : arm(alarm, labels),
      );
    await expect(remind('Tea', HOUR_MS)).rejects.toThrow('refused');
    await remind('Cake', DAY_MS);
    expect(titles(alarms.armed())).toEqual(['Cake']);
    refusal.mockRestore();
    lifecycle.go('foreground');
    await eventually(() => expect(times()).toEqual([HOUR_MS, DAY_MS]));
  });
});

describe('ringing', () => {
  test('three reminders for 09:00 give three notifications', async () => {
    const ids = [];
    for (const title of ['A', 'B', ''])
      ids.push(await remind(title, 3 * HOUR_MS));
    await wait(3 * HOUR_MS);
    expect(titles(shown()).sort()).toEqual(['A', 'B', 'Untitled text note']);
    for (const id of ids) expect((await stored(id)).state).toBe('fired');
  });

  test('the state becomes fired even when no delivery is reported', async () => {
    const id = await remind('Tea', HOUR_MS);
    await reminders.sync();
    clock.advance(HOUR_MS);
    await eventually(async () =>
      expect((await stored(id)).state).toBe('fired'),
    );
  });

  test('two notes that arrive with one notification id both ring', async () => {
    await addNote('Copy', {
      reminder: await stored(await remind('Tea', HOUR_MS)),
    });
    await reminders.sync();
    expect(titles(alarms.armed()).sort()).toEqual(['Copy', 'Tea']);
  });

  test('the nearest 50 are armed, and topped up while the app is closed', async () => {
    for (let hour = 60; hour > 0; hour--)
      await remind(`${hour}`, hour * HOUR_MS);
    const from = first =>
      Array.from({ length: 50 }, (_, step) => (first + step) * HOUR_MS);
    expect(times()).toEqual(from(1));
    closeApp();
    await wait(HOUR_MS);
    expect(times()).toEqual(from(2));
  });

  test('a daily reminder is armed weeks ahead without crowding out a distant one', async () => {
    await remind('Pills', DAY_MS, 'daily');
    await remind('Passport', 300 * DAY_MS);
    expect(times()).toHaveLength(50);
    expect(times().slice(-2)).toEqual([49 * DAY_MS, 300 * DAY_MS]);
  });
});

describe('a change to the note', () => {
  test('renaming updates the alarm, and archiving touches nothing', async () => {
    const id = await remind('Tea', HOUR_MS);
    await rename(id, 'Coffee');
    await eventually(() => expect(titles(alarms.armed())).toEqual(['Coffee']));
    const before = alarms.state.getState();
    await store.notes.file([id], { archived: true });
    await reminders.sync();
    expect(alarms.state.getState()).toBe(before);
  });

  test('deleting it leaves no alarm and no notification', async () => {
    const id = await remind('Pills', HOUR_MS, 'daily');
    await wait(HOUR_MS);
    await store.notes.remove([id]);
    await eventually(() =>
      expect(alarms.state.getState()).toMatchObject({ pending: [], shown: [] }),
    );
  });

  test('the trash cancels it, and restoring re-arms only a future one', async () => {
    const ids = [await remind('Soon', HOUR_MS), await remind('Later', DAY_MS)];
    const states = async () =>
      (await store.notes.heads(ids)).map(note => note.reminder.state);
    for (const id of ids) await trash(id, true);
    await reminders.sync();
    expect(alarms.armed()).toEqual([]);
    expect(await states()).toEqual(['cancelled', 'cancelled']);
    await wait(2 * HOUR_MS);
    for (const id of ids) await trash(id, false);
    await reminders.sync();
    expect(titles(alarms.armed())).toEqual(['Later']);
    expect(await states()).toEqual(['cancelled', 'scheduled']);
  });

  test.each([
    ['locking the note', id => store.notes.setLocked(id, true)],
    [
      'hiding all titles',
      () => {
        hideTitles = true;
        return reminders.sync();
      },
    ],
  ])(
    '%s takes the title off what is shown, late and pending',
    async (_, hide) => {
      const id = await remind('Clinic', HOUR_MS, 'daily');
      await wait(HOUR_MS);
      clock.set(clock.now() + DAY_MS + 1000);
      await hide(id);
      await eventually(() =>
        expect(JSON.stringify(alarms.state.getState())).not.toContain('Clinic'),
      );
      await reminders.sync();
      await wait(MINUTE_MS);
      expect(titles(shown())).toEqual([HIDDEN]);
    },
  );
});

describe('in a notebook with a long past', () => {
  test('a pass reads no reminder that ended over a week ago', async () => {
    for (const [title, age] of [
      ['Old', 8 * DAY_MS],
      ['Recent', 6 * DAY_MS],
    ])
      await addNote(title, { reminder: newReminder(START - age, START) });
    await remind('Coming', HOUR_MS);
    const read = jest.spyOn(store.reminders, 'since');
    await reminders.sync();
    expect(titles(await read.mock.results[0].value)).toEqual([
      'Recent',
      'Coming',
    ]);
  });

  test('a notification stays for weeks, and can still be snoozed', async () => {
    await remind('Tea', HOUR_MS);
    await wait(30 * DAY_MS);
    await launch();
    expect(titles(shown())).toEqual(['Tea']);
    await alarms.press('snoozed', shown()[0]);
    expect(times()).toEqual([30 * DAY_MS + 10 * MINUTE_MS]);
  });

  test('a repeat rings again after weeks in the trash', async () => {
    const id = await remind('Pills', HOUR_MS, 'daily');
    await trash(id, true);
    await reminders.sync();
    await wait(20 * DAY_MS);
    await trash(id, false);
    await reminders.sync();
    expect(times()[0]).toBe(20 * DAY_MS + HOUR_MS);
  });

  test('typing in the body starts no pass', async () => {
    const id = await remind('Tea', HOUR_MS);
    const listed = jest.spyOn(alarms, 'pending');
    const before = await store.notes.get(id);
    const body = { type: 'text', text: 'more' };
    await store.notes.save({ id, before, after: { ...before, body } });
    await store.notes.get(id);
    expect(listed).not.toHaveBeenCalled();
  });
});

describe('repairs', () => {
  test.each([
    ['a launch', launch],
    ['a return to the app', () => lifecycle.go('foreground')],
  ])('%s re-arms alarms that are listed but lost', async (_, open) => {
    await remind('Tea', HOUR_MS);
    const before = alarms.armed();
    alarms.forceStop();
    await open();
    await eventually(() => expect(alarms.armed()).toEqual(before));
  });

  test('a launch finishes an edit that was stored but never armed', async () => {
    const id = await remind('Tea', HOUR_MS);
    closeApp();
    await store.reminders.change(id, () => newReminder(START + DAY_MS, START));
    await launch();
    expect(times()).toEqual([DAY_MS]);
  });

  test('a reminder missed today rings once at the next launch, and an old one does not', async () => {
    await remind('Old', HOUR_MS);
    await remind('Today', 3 * DAY_MS);
    alarms.forceStop();
    await wait(3 * DAY_MS + HOUR_MS);
    await launch();
    await wait(5000);
    expect(titles(shown())).toEqual(['Today']);
    expect(await alarms.pending()).toEqual([]);
  });

  test('an alarm that is only just overdue is left alone', async () => {
    const id = await remind('Tea', HOUR_MS);
    clock.set(START + HOUR_MS + 1000);
    await launch();
    expect(times()).toEqual([HOUR_MS]);
    expect((await stored(id)).state).toBe('fired');
  });

  test('in a new time zone a repeat keeps its hour, and a single reminder its instant', async () => {
    await remind('Pills', 2 * HOUR_MS, 'daily');
    await remind('Call', 3 * HOUR_MS);
    setTimeZone('America/New_York');
    await launch();
    expect(times().slice(0, 3)).toEqual([
      3 * HOUR_MS,
      7 * HOUR_MS,
      DAY_MS + 7 * HOUR_MS,
    ]);
  });

  test('travelling east past a repeat’s hour does not skip that ring', async () => {
    await remind('Rent', 2 * HOUR_MS, 'monthly');
    setTimeZone('Asia/Tokyo');
    await launch();
    expect(times().slice(0, 2)).toEqual([
      2 * HOUR_MS,
      31 * DAY_MS - 7 * HOUR_MS,
    ]);
  });

  test('an unreadable database cancels nothing', async () => {
    await remind('Tea', HOUR_MS);
    jest
      .spyOn(store.reminders, 'since')
      .mockRejectedValue(new Error('malformed'));
    await expect(launch()).rejects.toThrow('malformed');
    expect(times()).toEqual([HOUR_MS]);
  });
});

describe('snoozing', () => {
  test('works with the app closed, and survives a force-stop', async () => {
    const id = await remind('Tea', HOUR_MS);
    closeApp();
    await wait(HOUR_MS);
    await alarms.press('snoozed', shown()[0]);
    expect(shown()).toEqual([]);
    expect(times()).toEqual([HOUR_MS + 10 * MINUTE_MS]);
    alarms.forceStop();
    await launch();
    expect((await stored(id)).state).toBe('scheduled');
    await wait(10 * MINUTE_MS);
    expect(titles(shown())).toEqual(['Tea']);
    expect((await stored(id)).state).toBe('fired');
  });

  test('a daily 08:00 that is snoozed, then dismissed, next rings tomorrow at 08:00', async () => {
    await remind('Pills', 2 * HOUR_MS, 'daily');
    await wait(2 * HOUR_MS);
    await alarms.press('snoozed', shown()[0]);
    await wait(10 * MINUTE_MS);
    await alarms.withdraw(shown()[0].id);
    await launch();
    expect(alarms.armed()[0].at).toBe(Date.UTC(2027, 0, 8, 8));
  });

  test('still rings on a full disk', async () => {
    await remind('Tea', HOUR_MS);
    sql.full = true;
    await wait(HOUR_MS);
    await alarms.press('snoozed', shown()[0]);
    await launch();
    expect(alarms.armed()).toMatchObject([
      { title: 'Tea', at: START + HOUR_MS + 10 * MINUTE_MS },
    ]);
  });

  test('ignores a notification that is not the reminder’s own', async () => {
    await remind('Tea', HOUR_MS);
    await alarms.press('snoozed', { ...alarms.armed()[0], id: 'another' });
    expect(times()).toEqual([HOUR_MS]);
  });
});

test.each(['before', 'after'])(
  'a cold start opens the note once when the tap is reported %s the launch, and later launches do not',
  async order => {
    const id = await remind('Tea', HOUR_MS);
    await wait(HOUR_MS);
    const [alarm] = shown();
    alarms.state.setState({ launch: alarm });
    closeApp();
    const opened = [];
    reminders.tappedNote.subscribe(noteId => {
      if (noteId) opened.push(noteId);
      reminders.tappedNote.setState(null);
    });
    if (order === 'before') await alarms.press('tapped', alarm);
    stop = reminders.start(lifecycle);
    await reminders.sync();
    if (order === 'after') await alarms.press('tapped', alarm);
    expect(opened).toEqual([id]);
    await launch();
    await reminders.sync();
    expect(reminders.tappedNote.getState()).toBeNull();
  },
);

test('any run of edits, deletes, clock moves and lost alarms ends with the right alarms armed', async () => {
  const step = fc.record({
    kind: fc.constantFrom(
      ...['set', 'set', 'set', 'remove', 'rename', 'trash', 'delete', 'snooze'],
      ...['wait', 'wait', 'rewind', 'forceStop', 'close', 'launch'],
    ),
    slot: fc.nat(3),
    ms: fc
      .integer({ min: 1, max: 3 * 24 * 60 })
      .map(count => count * MINUTE_MS),
    frequency: fc.constantFrom(null, null, 'daily', 'weekly'),
  });

  async function play(notes, { kind, slot, ms, frequency }) {
    const note = (notes[slot] ??= { id: await addNote('New'), title: 'New' });
    const ringing = shown().find(alarm => alarm.noteId === note.id);
    switch (kind) {
      case 'set':
        note.choice = { at: clock.now() + ms, frequency };
        return reminders.set(note.id, note.choice);
      case 'remove':
        note.choice = null;
        return reminders.remove(note.id);
      case 'rename':
        return rename(note.id, (note.title = `Title ${ms}`));
      case 'trash':
        return trash(note.id, (note.trashed = !note.trashed));
      case 'delete':
        notes[slot] = null;
        return store.notes.remove([note.id]);
      case 'snooze':
        if (!ringing) return;
        note.choice.snooze = clock.now() + 10 * MINUTE_MS;
        return alarms.press('snoozed', ringing);
      case 'wait':
        return wait(ms);
      case 'rewind':
        return wait(-ms);
      case 'forceStop':
        return alarms.forceStop();
      case 'close':
      case 'launch':
        // A real process takes its unfinished work with it.
        stop();
        await reminders.sync();
        return kind === 'close' ? closeApp() : launch();
    }
  }

  function dueFor({ id, title, choice: { at, frequency, snooze = 0 } }) {
    const period = { daily: DAY_MS, weekly: 7 * DAY_MS }[frequency];
    const regular = period
      ? Array.from({ length: 200 }, (_, count) => at + count * period)
      : [at];
    return [...regular, snooze]
      .filter(time => time > clock.now())
      .sort((a, b) => a - b)
      .map(time => `${time} ${id} ${title}`);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 30 }),
      async steps => {
        await store.notes.remove(
          (await store.reminders.since(0)).map(({ id }) => id),
        );
        const notes = [];
        for (const next of steps) await play(notes, next);
        await play(notes, { kind: 'launch', slot: 0 });
        // Missed reminders ring within two minutes of a launch.
        for (let minutes = 0; minutes < 2; minutes++) {
          await wait(MINUTE_MS);
          await reminders.sync();
        }

        const due = notes
          .filter(note => note?.choice && !note.trashed)
          .map(dueFor);
        const all = due.flat().sort();
        const armed = alarms
          .armed()
          .map(({ at, noteId, title }) => `${at} ${noteId} ${title}`);
        expect(await alarms.pending()).toEqual(alarms.armed());
        expect(armed).toHaveLength(Math.min(50, all.length));
        expect(all).toEqual(expect.arrayContaining(armed));
        expect(armed).toEqual(
          expect.arrayContaining([
            ...all.slice(0, 30),
            ...due.flatMap(rings => rings.slice(0, 1)),
          ]),
        );
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});
