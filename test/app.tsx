import { act, configure, render, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { App } from '../App';
import { newNote } from '../src/model/content';
import { createPhone } from './phone';

// The default of one second fails sound tests on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/** Runs `action`, then lets the database calls that it started finish. */
export async function settle(action = () => {}) {
  await act(async () => action());
  // Each round's render can start the queries of the next.
  for (let round = 0; round < 4; round++) {
    await act(async () => {
      for (let turn = 0; turn < 50; turn++) await setImmediate();
      // TanStack Query tells its observers on a timer.
      await new Promise(resolve => setTimeout(resolve));
    });
  }
}

/** Stores notes given as a title, a body and any other fields. */
export async function addNotes(phone, ...fields) {
  const notes = fields.map(note => newNote(note, phone.services.clock.now()));
  const { store } = await phone.notebook();
  await settle(() => store.notes.add(notes));
  return notes;
}

/** Renders the real app, and gives its notebook if that opens. */
export async function launchApp(phone = createPhone()) {
  await render(<App services={phone.services} />);
  await settle();
  const notebook = await phone.notebook().catch(() => null);
  return { phone, ...notebook };
}

/** Kills the app with no chance to save, and launches it again. */
export async function restartApp(phone) {
  await phone.kill();
  await screen.unmount();
  return launchApp(phone);
}
