import { screen } from '@testing-library/react-native';
import { restartApp, settle } from '../../test/app';
import {
  launchWith,
  select,
  tap,
  textNote,
  titles,
  type,
} from '../../test/lists';

async function launchWithThreeSelected() {
  const names = ['One', 'Two', 'Three'];
  const { services } = await launchWith(names.map(title => textNote(title)));
  await select(...names);
  return services;
}

test('when the second of three files fails, its note is named until the report is dismissed', async () => {
  const { folders, clock } = await launchWithThreeSelected();
  folders.whileWriting = name => {
    if (name === 'Two.txt') throw new Error('ENOSPC');
  };
  await tap('Export');
  await settle(() => clock.advance(60_000));

  expect(screen.getByText('Exported 2 notes')).toBeOnTheScreen();
  expect(screen.getByText('No room left in that folder')).toBeOnTheScreen();
  expect(screen.getByText('• Two')).toBeOnTheScreen();
  await tap('OK');
  expect(screen.queryByText('• Two')).toBeNull();
});

test('a folder that cannot be read counts as no access', async () => {
  const { folders } = await launchWithThreeSelected();
  const folder = await folders.choose();
  folders.choose = async () => ({
    ...folder,
    list: () => Promise.reject(new Error('Permission denied')),
  });
  await tap('Export');
  expect(
    screen.getByText('Export cancelled – no folder access.'),
  ).toBeOnTheScreen();
  expect([folders.names(), folders.held]).toEqual([[], 0]);
});

test('a double tap starts one run, which shows progress once it is slow and can be cancelled', async () => {
  const { folders, clock } = await launchWithThreeSelected();
  let resume;
  folders.whileWriting = name =>
    name === 'Two.txt' && new Promise(resolve => (resume = resolve));
  await tap('Export', 'Export');
  expect(folders.asked).toBe(1);
  expect(screen.queryByText('1 of 3')).toBeNull();

  await settle(() => clock.advance(300));
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  await tap('Cancel');
  await settle(resume);
  expect(screen.getByText('Export stopped after 2 notes')).toBeOnTheScreen();
  expect(folders.names()).toEqual(['One.txt', 'Two.txt']);
});

test('exporting an audio note before recording is skipped with a message', async () => {
  const { services } = await launchWith();
  await tap('New note', 'New audio note', 'More options', 'Export');
  expect(screen.getByText('Skipped – no recording')).toBeOnTheScreen();
  expect(screen.getByText('• Untitled audio note')).toBeOnTheScreen();
  expect(services.folders.names()).toEqual([]);
});

test('a note that is exported and deleted before its first save stays deleted', async () => {
  const { phone, services } = await launchWith([], { confirmDelete: false });
  await tap('New note', 'New text note');
  await type('Title', 'Brief');
  await tap('More options', 'Export', 'More options', 'Delete');
  await settle(() => services.clock.advance(10_000));

  await restartApp(phone);
  expect(
    await screen.findByText('No notes yet. Tap + to create one.'),
  ).toBeOnTheScreen();
  expect(titles()).toEqual([]);
  expect(services.folders.names()).toEqual(['Brief.txt']);
});
