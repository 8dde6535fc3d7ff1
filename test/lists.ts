import { fireEvent, screen } from '@testing-library/react-native';
import { addNotes, launchApp, settle } from './app';
import { createPhone } from './phone';

const CONTROLS = /^(button|menuitem|radio|switch|tab)$/;

export const textNote = (title, text = '', fields = {}) => ({
  title,
  body: { type: 'text', text },
  ...fields,
});

/** Launches the app on notes that the list shows in the order given. */
export async function launchWith(notes = [], settings = {}) {
  const phone = createPhone();
  const dated = notes.map((note, index) => ({
    updatedAt: new Date(
      phone.services.clock.now() - (index + 1) * 1000,
    ).toISOString(),
    ...note,
  }));
  const stored = await addNotes(phone, ...dated);
  await (await phone.notebook()).store.settings.update(settings);
  const app = await launchApp(phone);
  await settle();
  return { ...app, ids: stored.map(note => note.id) };
}

export async function pressOn(element) {
  await fireEvent.press(element);
  await settle();
}

export const shows = words => expect(screen.getByText(words)).toBeOnTheScreen();

/** Presses controls by name, in turn. Of two with one name, it takes the one on top. */
export async function tap(...names) {
  for (const name of names) {
    await pressOn((await screen.findAllByRole(CONTROLS, { name })).at(-1));
  }
}

export async function type(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function pressRow(title, how = 'press') {
  await fireEvent(await screen.findByText(title), how);
  await settle();
}

export async function select(first, ...others) {
  await pressRow(first, 'longPress');
  for (const title of others) await pressRow(title);
}

export const wordsIn = node =>
  typeof node === 'string' ? node : node.children.map(wordsIn).join('');

const linesIn = node =>
  node.type === 'Text' ? [wordsIn(node)] : node.children.flatMap(linesIn);

/** Each row's title, preview and facts. */
export const rows = () => screen.queryAllByTestId('note-row').map(linesIn);

export const titles = () => rows().map(([title]) => title);
