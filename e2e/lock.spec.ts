import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { enterPassphrase, setUpLock } from './lock';
import {
  button,
  chooseFromMenu,
  createTextNote,
  expectAccessible,
  field,
  goBack,
  noteRow,
  startNote,
} from './steps';

const SECRET = 'under the third flowerpot';

async function lockSpareKey(page: Page): Promise<string> {
  await startNote(page, 'text', 'Spare key');
  await field(page, 'Note text').fill(SECRET);
  await chooseFromMenu(page, 'Lock note');
  const code = await setUpLock(page);
  await expect(
    page.getByText('Note locked. Its title stays visible.'),
  ).toBeVisible();
  return code;
}

test('a locked note opens with the passphrase, or with the recovery code', async ({
  page,
  phone,
}) => {
  const code = await lockSpareKey(page);
  await expect(field(page, 'Note text')).toHaveAttribute('spellcheck', 'false');
  await phone.restart();
  await field(page, 'Search notes').fill('flowerpot');
  await expect(page.getByText('No notes match "flowerpot".')).toBeVisible();
  await field(page, 'Search notes').fill('spare');
  await noteRow(page, 'Spare key').click();
  await enterPassphrase(page, 'not the right one');
  await expect(page.getByText('Wrong passphrase.')).toBeVisible();
  await expectAccessible(page);
  await enterPassphrase(page);
  await expect(field(page, 'Note text')).toHaveValue(SECRET);

  await chooseFromMenu(page, 'Lock now');
  await button(page, 'Use the recovery code').click();
  expect(await page.content()).not.toContain(SECRET);
  await field(page, 'Recovery code').fill(code.toLowerCase());
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await field(page, 'Repeat passphrase').fill('a newer passphrase');
  await enterPassphrase(page, 'a newer passphrase');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.restart();
  await noteRow(page, 'Spare key').click();
  await enterPassphrase(page, 'a newer passphrase');
  await expect(field(page, 'Note text')).toHaveValue(SECRET);
});

test('a minute in the background closes the lock, and a full disk loses no word', async ({
  page,
  phone,
}) => {
  await lockSpareKey(page);
  await phone.turnOn('Fill the disk');
  await field(page, 'Note text').fill('moved to the shed');
  await phone.turnOn('Go to the background');
  await phone.press('+1 minute');
  await phone.turnOff('Go to the background');
  await expect(page.getByText('This note is locked')).toBeVisible();
  expect(await page.content()).not.toMatch(/the shed|flowerpot/);
  await expect(button(page, 'Retry')).toBeVisible();
  await phone.turnOff('Fill the disk');
  await phone.press('+1 minute');
  await expect(button(page, 'Retry')).toBeHidden();
  await phone.restart();
  await noteRow(page, 'Spare key').click();
  await enterPassphrase(page);
  await expect(field(page, 'Note text')).toHaveValue('moved to the shed');
});

test('a recording that is locked while it runs plays after a restart', async ({
  page,
  phone,
}) => {
  await startNote(page, 'audio');
  await button(page, 'Record').click();
  await expect(page.getByText('0:03')).toBeVisible();
  await chooseFromMenu(page, 'Lock note');
  await setUpLock(page);
  await expect(page.getByText('Note locked.')).toBeVisible();
  await phone.restart();
  await noteRow(page, 'Untitled audio note').click();
  await enterPassphrase(page);
  await button(page, 'Play').click();
  await expect(page.getByText('0:01').first()).toBeVisible();
});

test('the gate stands before every note, until the lock is turned off', async ({
  page,
  phone,
}) => {
  await createTextNote(page, 'Groceries', 'oat milk');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Lock/ }).click();
  await expectAccessible(page);
  await button(page, 'Set up the lock').click();
  await setUpLock(page, () => expectAccessible(page));
  const ask = page.getByRole('switch', { name: 'Ask whenever the app opens' });
  await ask.click();
  await expect(ask).toBeChecked();
  await expectAccessible(page);

  await phone.restart();
  await expect(page.getByText('Privacy Notes is locked')).toBeVisible();
  expect(await page.content()).not.toMatch(/Groceries|oat milk/);
  await expectAccessible(page);
  await enterPassphrase(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Lock/ }).click();
  await button(page, 'Lock now').click();
  await enterPassphrase(page);
  await button(page, 'Turn off the lock').click();
  await button(page, 'Turn off').click();
  await expect(page.getByText('The lock is off')).toBeVisible();
  await goBack(page);
  await phone.restart();
  await expect(noteRow(page, 'Groceries')).toBeVisible();
});
