import type { Page } from '@playwright/test';
import {
  bytesOf,
  SAMPLES,
  takeout,
  zipOf,
  type Contents,
} from '../test/import/samples';
import { expect, test } from './fixtures';
import { button, expectAccessible, field, noteRow } from './steps';

async function choose(page: Page, contents: Contents): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (other )?files/ }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytesOf(content)),
    })),
  );
}

test('notes from several apps come in once, and stay after a restart', async ({
  page,
  phone,
}) => {
  const files = {
    'takeout.zip': zipOf(takeout()),
    'notally.zip': zipOf(SAMPLES.notally!.contents()),
    'Café.txt': Buffer.from('\ufeffmilk\r\nsugar', 'utf16le'),
    ...SAMPLES.evernote!.contents(),
    ...SAMPLES.markdown!.contents(),
  };
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Restore or import/ }).click();
  await expect(button(page, 'Choose files')).toBeVisible();
  await expectAccessible(page);

  await choose(page, { 'photos.zip': zipOf({ 'a.jpg': 'picture' }) });
  await expect(page.getByText('No notes to import')).toBeVisible();

  await choose(page, files);
  await expect(page.getByText('Found 8 new notes')).toBeVisible();
  await expect(page.getByText('Seeds – bed.jpeg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 8 notes').click();
  await expect(page.getByText('Imported 8 notes')).toBeVisible();

  await choose(page, files);
  await expect(page.getByText('Nothing new to import')).toBeVisible();

  await phone.launch();
  await page.getByLabel('Search notes').fill('sugar');
  await noteRow(page, 'Café').click();
  await expect(field(page, 'Note text')).toHaveValue('milk\nsugar');
});
