import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import type { Folder } from './folder';
import { enterPassphrase, setUpLock } from './lock';
import type { Phone } from './phone';
import {
  button,
  chooseFromMenu,
  field,
  goBack,
  noteRow,
  selectNote,
  startNote,
} from './steps';

const BACKUP_PASSPHRASE = 'correct horse battery';

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

async function bringIn(page: Page, name: string, buffer: Buffer) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Restore or import/ }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  const file = { name, buffer, mimeType: 'application/octet-stream' };
  await (await chooser).setFiles(file);
}

/** Every feature, in order. Each step starts and ends on the list of notes. */
const TOUR: Record<
  string,
  (page: Page, phone: Phone, folder: Folder) => Promise<void>
> = {
  async 'categories and settings'(page) {
    await openTab(page, 'Categories');
    await button(page, 'New category').click();
    await field(page, 'Name').fill('Home');
    await button(page, 'Save').click();
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: /^Keep deleted notes/ }).click();
    await page.getByRole('button', { name: /^Permissions/ }).click();
    await goBack(page);
    await openTab(page, 'Notes');
  },

  async 'a text note, shared'(page) {
    await startNote(page, 'text', 'Letter');
    await field(page, 'Note text').fill(
      'Post it by Friday <img src="/stamp.png">',
    );
    await chooseFromMenu(page, 'Share');
    await button(page, 'Close').click();
    await goBack(page);
  },

  async 'a reminder'(page, phone) {
    await noteRow(page, 'Letter').click();
    await button(page, 'Reminder').click();
    await page.getByText('In 1 hour').click();
    await button(page, 'Save').click();
    await goBack(page);
    await phone.press('+1 day');
    await page
      .getByRole('list', { name: 'Notifications' })
      .getByText('Letter')
      .click();
    await expect(field(page, 'Title')).toHaveValue('Letter');
    await goBack(page);
  },

  async 'a checklist'(page) {
    await startNote(page, 'checklist', 'Shop');
    await button(page, 'Add item').click();
    await field(page, 'Item text').first().fill('Eggs');
    await page.getByRole('checkbox').first().click();
    await goBack(page);
  },

  async 'a recording'(page) {
    await startNote(page, 'audio', 'Memo');
    await button(page, 'Record').click();
    await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5])/);
    await button(page, 'Stop').click();
    await button(page, 'Play').click();
    await goBack(page);
  },

  async 'a sketch'(page) {
    await startNote(page, 'sketch', 'Map');
    await field(page, 'Canvas').click();
    await expect(button(page, 'Undo')).toBeEnabled();
    await goBack(page);
  },

  async search(page) {
    await field(page, 'Search notes').fill('friday');
    await expect(page.getByTestId('hit')).toHaveText('Friday');
    await button(page, 'Clear search').click();
  },

  async export(page) {
    await selectNote(page, 'Map');
    await button(page, 'Select all').click();
    await expect(page.getByText('4 selected')).toBeVisible();
    await button(page, 'Export').click();
    await expect(page.getByText('Exported 4 notes')).toBeVisible();
  },

  async 'filing, converting and the trash'(page) {
    await selectNote(page, 'Shop');
    await button(page, 'Move to category').click();
    await page.getByRole('dialog').getByText('Home').click();
    await expect(page.getByText('Moved 1 note')).toBeVisible();
    await noteRow(page, 'Shop').click();
    for (const action of ['Convert to text', 'Pin', 'Archive'])
      await chooseFromMenu(page, action);
    await noteRow(page, 'Memo').click();
    await chooseFromMenu(page, 'Delete');
    await button(page, 'Delete').click();
    await expect(page.getByText('Moved 1 note to the trash')).toBeVisible();
  },

  async 'back from the trash and the archive'(page) {
    await chooseFromMenu(page, 'Trash');
    await noteRow(page, 'Memo').click();
    await button(page, 'Restore').click();
    await goBack(page);
    await chooseFromMenu(page, 'Archive');
    await noteRow(page, 'Shop').click();
    await chooseFromMenu(page, 'Unarchive');
    await expect(page.getByText('The archive is empty.')).toBeVisible();
    await goBack(page);
  },

  async 'find, the previous version and a duplicate'(page) {
    await noteRow(page, 'Shop').click();
    await button(page, 'Find in note').click();
    await field(page, 'Find in note').fill('eggs');
    await expect(page.getByText('1 of 1')).toBeVisible();
    await chooseFromMenu(page, 'Previous version');
    await button(page, 'Restore').click();
    await expect(field(page, 'Item text')).toHaveValue('Eggs');
    await chooseFromMenu(page, 'Duplicate');
    await goBack(page);
    await expect(noteRow(page, 'Shop (copy)')).toBeVisible();
  },

  async 'a locked note'(page) {
    await noteRow(page, 'Shop').click();
    await chooseFromMenu(page, 'Lock note');
    await setUpLock(page);
    await expect(page.getByText('Note locked.')).toBeVisible();
    await button(page, 'More options').click();
    await expect(page.getByRole('menu')).not.toContainText('Previous version');
    await page.getByRole('menuitem', { name: 'Lock now' }).click();
    await enterPassphrase(page);
    await expect(field(page, 'Item text')).toHaveValue('Eggs');
    await goBack(page);
  },

  async 'a backup and its restore'(page, _phone, folder) {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /^Back up/ }).click();
    for (const name of ['Passphrase', 'Repeat passphrase'])
      await field(page, name).fill(BACKUP_PASSPHRASE);
    await button(page, 'Continue').click();
    await button(page, 'OK').click();
    const backup = (await folder.names()).find(name => name.endsWith('.age'))!;
    await bringIn(page, backup, await folder.bytes(backup));
    await field(page, 'Passphrase').fill(BACKUP_PASSPHRASE);
    await button(page, 'Continue').click();
    await button(page, 'Restore').click();
    await expect(page.getByText('No new notes')).toBeVisible();
    await button(page, 'OK').click();
  },

  async 'an import'(page) {
    await bringIn(page, 'Links.md', Buffer.from('![stamp](/stamp.png)'));
    await button(page, 'Import 1 note').click();
    await expect(page.getByText('Imported 1 note')).toBeVisible();
    await goBack(page);
    await openTab(page, 'Notes');
  },

  async 'text shared from another app'(page, phone) {
    await phone.press('Share text');
    await expect(field(page, 'Title')).toHaveValue('Red lentil soup');
    await goBack(page);
  },
};

test('Acceptance check 12: every feature works offline, and nothing is requested', async ({
  page,
  phone,
  folder,
  context,
}) => {
  test.slow();
  await expect(
    page.getByText('No notes yet. Tap + to create one.'),
  ).toBeVisible();

  // Once the app has loaded, a request to the preview's own server counts too.
  const requests: string[] = [];
  context.on('request', request => requests.push(request.url()));
  page.on('websocket', socket => requests.push(socket.url()));
  await context.setOffline(true);

  for (const [name, step] of Object.entries(TOUR))
    await test.step(name, () => step(page, phone, folder));

  expect(requests.filter(url => !/^(blob|data):/.test(url))).toEqual([]);
});
