import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  button,
  createTextNote,
  expectAccessible,
  field,
  noteRow,
} from './steps';

const PASSPHRASE = 'correct horse battery';
const DAY_MS = 86_400_000;

async function openFromSettings(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

async function choosePassphrase(page: Page) {
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Repeat passphrase').fill(PASSPHRASE);
  await expectAccessible(page);
  await button(page, 'Continue').click();
}

async function restore(page: Page, buffer: Buffer) {
  await openFromSettings(page, /^Restore or import/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles({
    name: 'renamed.bin',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await field(page, 'Passphrase').fill('incorrect');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^Wrong passphrase/)).toBeVisible();
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await button(page, 'Continue').click();
  await button(page, 'Restore').click();
}

test('a backup carries the notebook to a new phone, and a second restore adds nothing', async ({
  page,
  phone,
  folder,
}) => {
  await phone.press('Load sample notebook');
  await openFromSettings(page, /^Back up No backup yet/);
  await choosePassphrase(page);
  await expect(page.getByText(/^Now copy it off this phone/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'OK').click();
  await expect(page.getByText(/^Last backup/)).toBeVisible();
  const backup = await folder.bytes((await folder.names())[0]);

  await phone.press('Erase and reset');
  await restore(page, backup);
  await expect(page.getByText(/^Restored \d+ notes$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'OK').click();
  await expect(noteRow(page, 'Garden plan')).toBeVisible();

  await phone.restart();
  await restore(page, backup);
  await expect(page.getByText('No new notes')).toBeVisible();
  await button(page, 'OK').click();
  await noteRow(page, 'Tune for the podcast intro').click();
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('after two weeks the list offers a backup, until one is made', async ({
  page,
  phone,
}) => {
  const hint = page.getByText('Your notes are only on this phone.');
  await createTextNote(page, 'Groceries', 'milk');
  await expect(noteRow(page, 'Groceries')).toBeVisible();
  await expect(hint).toBeHidden();
  await phone.moveClockForward(15 * DAY_MS);
  await phone.restart();
  await expect(hint).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back up').click();
  await choosePassphrase(page);
  await button(page, 'OK').click();
  await expect(hint).toBeHidden();
});
