import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AccessibilityInfo } from 'react-native';
import { addNotes, launchApp, settle } from '../../test/app';
import { createPhone } from '../../test/phone';
import { finishPresenting } from '../../test/stack';

const press = async name => {
  await fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

test('a fresh install opens on the empty list', async () => {
  await launchApp();
  expect(
    await screen.findByText('No notes yet. Tap + to create one.'),
  ).toBeOnTheScreen();
});

test('a damaged database is explained, left as it is, and can be exported', async () => {
  const phone = createPhone();
  const file = join(phone.folder, 'notes.db');
  const bytes = 'These bytes were once a database. '.repeat(200);
  writeFileSync(file, bytes);

  await launchApp(phone);
  expect(await screen.findByText(/is damaged/)).toBeOnTheScreen();
  await press('Export the file');

  expect(await screen.findByText('The file was exported.')).toBeOnTheScreen();
  const { folders } = phone.services;
  expect(folders.names().map(folders.text)).toEqual([bytes]);
  expect(readFileSync(file, 'utf8')).toBe(bytes);
});

test('a database from a newer version asks for an update', async () => {
  const phone = createPhone();
  const database = await phone.services.sql.open('notes.db');
  await database.query('PRAGMA user_version = 999');
  await database.close();

  await launchApp(phone);
  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Your notes couldn't be opened",
  );
});

test('a first launch on a full disk succeeds on Retry once there is room', async () => {
  const phone = createPhone();
  phone.services.sql.full = true;
  await launchApp(phone);
  expect(await screen.findByText(/storage seems to be full/)).toBeOnTheScreen();

  phone.services.sql.full = false;
  await press('Retry');
  expect(await screen.findByText(/No notes yet/)).toBeOnTheScreen();
});

test('temporary files of an earlier run are gone after launch', async () => {
  const phone = createPhone();
  const { files } = phone.services;
  await files.append('tmp/left-behind', new Uint8Array(8));
  await launchApp(phone);
  expect(await files.list('tmp')).toEqual([]);
});

test('a crash keeps what was typed and leads back to the notes', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createPhone();
  phone.services.MomentPicker = () => {
    throw new Error('The picker crashed');
  };
  await addNotes(phone, { title: 'Trains', body: { type: 'text', text: '' } });
  await launchApp(phone);
  await fireEvent.press(await screen.findByText('Trains'));
  await fireEvent.changeText(
    await screen.findByLabelText('Note text'),
    'Platform 4',
  );
  await press('Reminder');
  await finishPresenting();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await press('Back to my notes');
  expect(await screen.findByText('Platform 4')).toBeOnTheScreen();
  logged.mockRestore();
});
