import { expect, test } from './fixtures';
import {
  button,
  expectAccessible,
  field,
  goBack,
  noteRow,
  startNote,
} from './steps';

test('text that launches the app becomes one note', async ({ page, phone }) => {
  await phone.press('Launch by sharing');
  await expect(field(page, 'Note text')).toHaveValue(/200 g of lentils/);
  await phone.restart();
  await expect(noteRow(page, 'Red lentil soup')).toHaveCount(1);
});

test('a shortcut keeps the note that was being typed', async ({
  page,
  phone,
}) => {
  await startNote(page, 'text', 'Half a thought');
  await phone.press('Shortcut: audio');
  await expect(button(page, 'Record')).toBeVisible();
  await goBack(page);
  await expect(noteRow(page, 'Half a thought')).toBeVisible();
  await expect(noteRow(page, 'Untitled audio note')).toHaveCount(0);
});

test('shared text past the limit is refused', async ({ page, phone }) => {
  await expect(button(page, 'New note')).toBeVisible();
  await phone.press('Share too much text');
  await expect(page.getByText('a note holds 100,000')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'OK').click();
  await expect(page.getByText('No notes yet.')).toBeVisible();
});
