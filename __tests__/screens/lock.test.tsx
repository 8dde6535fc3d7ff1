import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/model/time';
import { restartApp, settle } from '../../test/app';
import {
  launchWith,
  pressRow,
  rows,
  select,
  shows,
  tap,
  textNote,
  type,
  wordsIn,
} from '../../test/lists';
import { PASSPHRASE, RECORDING, SECRET_NOTES, tamper } from '../../test/lock';

const OTHER = 'quite another passphrase';
const DIARY_TEXT = SECRET_NOTES[0].body.text;

const noteText = () => screen.getByLabelText('Note text');

/** Every word and label in the tree, hidden or not. */
function rendered(node = screen.root) {
  if (typeof node === 'string') return node;
  const words = Object.values(node.props).filter(
    value => typeof value === 'string',
  );
  return [...words, ...node.children.map(rendered)].join(' ');
}

async function launch({ lock: state = 'closed', guardsApp = false } = {}) {
  const app = await launchWith([
    ...SECRET_NOTES,
    textNote('Shopping', 'zqplain'),
  ]);
  const { lock, ids, services } = app;
  await services.files.append('audio/memo.m4a', RECORDING);
  if (state === 'off') return app;
  const fresh = await lock.prepare(PASSPHRASE);
  await settle(async () => {
    await fresh.turnOn();
    await lock.setLocked(ids.slice(0, 4), true);
    await lock.setGuardsApp(guardsApp);
    if (state === 'closed') await lock.close();
  });
  return { ...app, code: fresh.recoveryCode };
}

async function enter(passphrase = PASSPHRASE) {
  const topmost = screen.getAllByLabelText('Passphrase').at(-1);
  await fireEvent.changeText(topmost, passphrase);
  await tap('Continue');
}

async function choose(passphrase) {
  await type('Repeat passphrase', passphrase);
  await enter(passphrase);
}

const leave = ({ services }) =>
  settle(() => services.lifecycle.go('background'));

/** Stops at the first render, with every database call still to come. */
function returnAfter({ services: { clock, lifecycle } }, ms) {
  clock.set(clock.now() + ms);
  return act(() => lifecycle.go('foreground'));
}

const openLockSettings = () => tap('Settings', /^Lock/);

describe('a locked note', () => {
  test('"Lock note" sets the lock up, and says that the title stays visible', async () => {
    const { phone, lock } = await launch({ lock: 'off' });
    await pressRow('Diary');
    expect(noteText().props.autoCorrect).toBeUndefined();
    await type('Note text', 'zqlater');
    await tap('More options', 'Lock note');
    await choose(PASSPHRASE);
    expect(lock.state.getState().status).toBe('off');
    phone.services.sql.full = true;
    await tap("I've written it down");
    shows("Couldn't save – storage full");
    phone.services.sql.full = false;
    await tap("I've written it down");
    shows('Note locked. Its title stays visible.');
    expect(noteText().props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
    });

    await tap('More options', 'Lock now');
    shows('This note is locked');
    expect(rendered()).not.toMatch(/zqtext|zqlater/);

    await restartApp(phone);
    expect(rows()[0].slice(0, 2)).toEqual(['Diary', 'Locked']);
    await pressRow('Diary');
    await enter(OTHER);
    shows('Wrong passphrase. Nothing was changed.');
    await enter();
    expect(noteText()).toHaveDisplayValue('zqlater');
  });

  test('a selection of all four types is locked and unlocked', async () => {
    const { lock, store } = await launch();
    await select('Diary', 'Gifts', 'Memo', 'Map');
    await tap('More options', 'Unlock notes');
    await enter();
    shows('4 notes unlocked. They are no longer encrypted.');
    await select('Diary');
    await tap('Select all', 'More options', 'Lock notes');
    shows('5 notes locked. Their titles stay visible.');
    expect(await store.notes.lockedIds()).toHaveLength(5);
    expect(rendered()).not.toMatch(/zq|0:05|1 stroke/);
    await tap('More options', 'Lock now');
    expect(lock.state.getState().status).toBe('closed');
  });

  test('is veiled in the background, and gone from the first render after a minute there', async () => {
    const app = await launch({ lock: 'open' });
    await pressRow('Diary');
    await type('Note text', 'zqlater');
    await leave(app);
    expect(screen.queryByLabelText('Note text')).toBeNull();
    await returnAfter(app, 30_000);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();

    await leave(app);
    const release = app.services.sql.hold();
    await returnAfter(app, MINUTE_MS);
    expect(rendered()).not.toContain('zqlater');
    await settle(release);
    await enter();
    expect(noteText()).toHaveDisplayValue('zqlater');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a failed save can be retried while the lock is closed', async () => {
    const { phone, services } = await launch({ lock: 'open' });
    await pressRow('Diary');
    services.sql.full = true;
    await type('Note text', 'zqlater');
    await tap('More options', 'Lock now');
    shows("Couldn't save – storage full");
    services.sql.full = false;
    await tap('Retry');
    await restartApp(phone);
    await pressRow('Diary');
    await enter();
    expect(noteText()).toHaveDisplayValue('zqlater');
  });

  test('export, share and duplicate ask for the passphrase first', async () => {
    const { lock, services, store } = await launch();
    await select('Diary');
    await tap('Export', 'Close', 'More options', 'Share', 'Close');
    await tap('More options', 'Duplicate', 'Close');
    expect([
      services.folders.asked,
      services.shareSheet.offered,
      rows().length,
    ]).toEqual([0, [], 5]);

    await tap('More options', 'Duplicate');
    await enter();
    expect(await store.notes.lockedIds()).toHaveLength(5);
    await settle(() => lock.close());
    await select('Diary', 'Memo');
    await tap('Export');
    await enter();
    expect(await screen.findByText('Exported 2 notes')).toBeOnTheScreen();
    expect(services.folders.text('Diary.txt')).toContain(DIARY_TEXT);
    expect(services.folders.contents.get('Memo.m4a').equals(RECORDING)).toBe(
      true,
    );
    expect(await services.files.list('tmp')).toEqual([]);
  });

  test.each([
    [3, false],
    [60, false],
    [60, true],
  ])(
    'an export goes on after %i minutes in the chooser (gate: %s)',
    async (minutes, guardsApp) => {
      const app = await launch({ lock: 'open', guardsApp });
      const { folders } = app.services;
      const folder = await folders.choose();
      let pick;
      folders.choose = () => new Promise(resolve => (pick = resolve));
      await select('Diary');
      await tap('Export');
      await leave(app);
      await returnAfter(app, minutes * MINUTE_MS);
      await settle(() => pick(folder));
      if (minutes > 5) {
        expect(folders.names()).toEqual([]);
        await enter();
      }
      shows('Exported 1 note');
      expect(screen.queryByLabelText('Passphrase')).toBeNull();
    },
  );

  test('the microphone dialog does not close the lock, and a recording is continued in a locked note', async () => {
    const app = await launch({ lock: 'open' });
    const { audio, clock, lifecycle } = app.services;
    audio.microphone.request = async () => {
      lifecycle.go('background');
      clock.set(clock.now() + 2 * MINUTE_MS);
      lifecycle.go('foreground');
      return true;
    };
    await tap('New note', 'New audio note');
    await type('Title', 'Plan');
    await tap('More options', 'Lock note', 'Record');
    await settle(() => audio.pass(3000));
    await leave(app);
    await returnAfter(app, MINUTE_MS);
    await tap('Continue in a new note');
    await enter();
    await settle(() => audio.pass(2000));
    await tap('Stop');
    expect(await app.store.notes.lockedIds()).toHaveLength(6);
    expect(await app.services.files.list('audio')).toEqual(
      Array(3).fill(expect.stringMatching(/\.sealed$/)),
    );
  });

  test('a tampered body is explained, and keeps the lock on', async () => {
    const { phone, ids } = await launch({ lock: 'open' });
    await tamper(
      phone,
      'UPDATE sealed SET body = zeroblob(50) WHERE note = (SELECT k FROM notes WHERE id = ?)',
      ids[0],
    );
    await pressRow('Diary');
    shows('This locked note is damaged');
    await tap('Back');
    await openLockSettings();
    await tap('Turn off the lock', 'Turn off');
    shows('The lock is still on');
    shows(/damaged and stays locked.* Diary$/);
  });
});

describe('settings', () => {
  test('changing the passphrase or the code asks for the passphrase again', async () => {
    const { lock, code } = await launch({ lock: 'open' });
    await openLockSettings();
    shows('4 locked notes');
    await tap('Change passphrase');
    await enter();
    await choose(OTHER);
    shows('Passphrase changed');
    await tap('New recovery code', 'Replace');
    await enter(OTHER);
    const shown = wordsIn(screen.getByTestId('recovery-code'));
    await settle(() => lock.close());
    expect(screen.queryByTestId('recovery-code')).toBeNull();
    await settle(async () => {
      expect([await lock.recover(code), await lock.recover(shown)]).toEqual([
        false,
        true,
      ]);
    });
    await tap('Turn off the lock', 'Turn off');
    shows('Set up the lock');
  });

  test.each([
    [
      'a sheet',
      {},
      () => select('Diary').then(() => tap('More options', 'Share')),
    ],
    ['a note', {}, () => pressRow('Diary')],
    ['the gate', { guardsApp: true }, () => {}],
  ])(
    'the recovery code, used at %s, leads to a new passphrase',
    async (_, options, getAsked) => {
      const { lock, code } = await launch(options);
      await getAsked();
      await tap('Use the recovery code');
      await type('Recovery code', code.slice(1));
      await tap('Continue');
      shows('A recovery code has 24 characters. You typed 23.');
      await type('Recovery code', '7'.repeat(24));
      await tap('Continue');
      shows('Wrong recovery code. Nothing was changed.');
      await type('Recovery code', [...code.toLowerCase()].join(' '));
      await tap('Continue');
      shows('Choose a new passphrase');
      await choose(OTHER);
      expect(screen.queryByLabelText('Passphrase')).toBeNull();
      await settle(async () => expect(await lock.open(OTHER)).toBe(true));
    },
  );
});

describe('asking whenever the app opens', () => {
  const NOTE_WORDS = /zq|Diary|Gifts|Memo|Shopping/;

  test('says that other notes are only hidden, and takes titles off reminders', async () => {
    const { ids, reminders, services } = await launch({ lock: 'open' });
    await settle(() =>
      reminders.set(ids[4], { at: services.clock.now() + 5 * MINUTE_MS }),
    );
    await openLockSettings();
    shows(/hides your other notes.*does not encrypt them/);
    await tap(/^Ask whenever the app opens/);
    expect(services.alarms.armed()).toMatchObject([
      { title: 'You have a reminder' },
    ]);
    await tap(/^Ask whenever the app opens/);
    expect(services.alarms.armed()).toMatchObject([{ title: 'Shopping' }]);
  });

  describe.each(['a cold start', 'the background'])('from %s', from => {
    test.each([
      ['a launch', () => {}],
      [
        'a notification',
        ({ alarms }, noteId) =>
          alarms.press('tapped', { id: 'n', noteId, title: '', at: 0 }),
      ],
      ['a link', ({ links }, id) => links.open(`privacynotes://note/${id}`)],
      ['shared text', ({ links }) => links.share('zqplain')],
    ])(
      '%s renders no note until the passphrase is given',
      async (way, arrive) => {
        const app = await launch({ lock: 'open', guardsApp: true });
        if (from === 'a cold start') await restartApp(app.phone);
        else await leave(app);
        await settle(() => arrive(app.phone.services, app.ids[4]));
        expect(screen.queryByText(NOTE_WORDS)).toBeNull();
        await returnAfter(app.phone, MINUTE_MS);
        shows('Privacy Notes is locked');
        expect(rendered()).not.toMatch(NOTE_WORDS);

        await enter();
        await settle();
        if (way === 'a launch') shows('zqplain');
        else expect(noteText()).toHaveDisplayValue('zqplain');
      },
    );
  });

  test('hides dialogs and toasts, forgets a typed passphrase, and returns to the same note', async () => {
    const app = await launch({ lock: 'open', guardsApp: true });
    await pressRow('Shopping');
    await type('Note text', 'zqplain and more');
    await tap('More options', 'Pin', 'More options', 'Delete');
    expect(screen.getAllByText(/pinned|Delete .*\?/i)).toHaveLength(2);
    await leave(app);
    expect(screen.queryByText(/./)).toBeNull();
    await returnAfter(app, MINUTE_MS);
    expect(rendered()).not.toMatch(/zq|Shopping|pinned|Delete/i);

    await type('Passphrase', PASSPHRASE);
    await leave(app);
    await returnAfter(app, MINUTE_MS);
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue('');
    await enter();
    expect(noteText()).toHaveDisplayValue('zqplain and more');
    expect(screen.queryByText(/Delete/)).toBeNull();
  });
});

test('a guarded notebook that will not open is exported only with the passphrase', async () => {
  const { phone } = await launch({ guardsApp: true });
  await tamper(phone, 'PRAGMA user_version = 999');
  await restartApp(phone);
  await screen.findByText(/Update the app/);
  const { folders } = phone.services;

  await tap('Export the file');
  await enter(OTHER);
  shows('Wrong passphrase. Nothing was changed.');
  expect(folders.names()).toEqual([]);
  await enter();
  await screen.findByText('The file was exported.');
  expect(folders.names()).toContain('notes.db');
});
