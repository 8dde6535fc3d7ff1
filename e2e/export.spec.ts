import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  expectAccessible,
  field,
  selectNote,
  startNote,
} from './steps';

async function exportAll(page: Page): Promise<void> {
  await selectNote(page, 'Groceries');
  await button(page, 'Select all').click();
  await expect(page.getByText('8 selected')).toBeVisible();
  await button(page, 'Export').click();
}

test('a selection of all four types is exported beside what the folder holds', async ({
  page,
  phone,
  folder,
}) => {
  await folder.put('groceries.txt', 'not ours');
  await phone.press('Load sample notebook');
  await exportAll(page);
  await expect(page.getByText('Exported 8 notes')).toBeVisible();

  expect(await folder.names()).toHaveLength(9);
  expect(await folder.text('groceries.txt')).toBe('not ours');
  expect(await folder.text('Groceries (2).txt')).toBe(
    '[ ] Oat milk\n[ ] Lemons\n[ ] Rice\n[ ] Washing-up liquid\n[x] Coffee\n[x] Eggs\n[x] Bread\n',
  );
  expect(await folder.text('Crème brûlée.txt')).toMatch(
    /^Crème brûlée\n\nSix yolks/,
  );
  expect((await folder.text('Garden plan.svg')).match(/<path /g)).toHaveLength(
    12,
  );
  expect(await folder.text('Tune for the podcast intro.wav')).toMatch(/^RIFF/);
});

test('an editor exports its last keystroke while saving fails', async ({
  page,
  phone,
  folder,
}) => {
  await startNote(page, 'text', '1/2: what?');
  await phone.turnOn('Fill the disk');
  await field(page, 'Note text').fill('mil');
  await expect(page.getByText('Not saved')).toBeVisible();
  await page.keyboard.type('k');
  await chooseFromMenu(page, 'Export');
  await expect(page.getByText('Exported 1 note')).toBeVisible();
  expect(await folder.text('1_2_ what_.txt')).toBe('1/2: what?\n\nmilk');
});

test('dismissing the chooser writes nothing', async ({ page, folder }) => {
  folder.cancels = true;
  await startNote(page, 'text', 'Plan');
  await chooseFromMenu(page, 'Export');
  await expect(
    page.getByText('Export cancelled – no folder access.'),
  ).toBeVisible();
  expect(await folder.names()).toEqual([]);
});

test('failed notes are named, and leave no partial file', async ({
  page,
  phone,
  folder,
}) => {
  folder.whileWriting = name => {
    if (name.startsWith('G')) throw new Error('The drive was removed');
  };
  await phone.press('Load sample notebook');
  await exportAll(page);

  const report = page.getByRole('dialog', { name: "2 notes weren't exported" });
  await expect(report).toContainText('Exported 6 notes');
  await expect(report).toContainText('• Groceries • Garden plan');
  expect((await folder.names()).filter(name => name.startsWith('G'))).toEqual(
    [],
  );
  await expectAccessible(page);
  await button(page, 'OK').click();
  await expect(report).toBeHidden();
});

test('a long run shows its progress and can be cancelled', async ({
  page,
  phone,
  folder,
}) => {
  let resume = () => {};
  folder.whileWriting = name =>
    name.endsWith('.wav')
      ? new Promise(resolve => (resume = resolve))
      : undefined;
  await phone.press('Load sample notebook');
  await exportAll(page);

  await expect(
    page.getByRole('dialog', { name: 'Exporting notes' }),
  ).toContainText('2 of 8');
  await expect.poll(() => folder.names()).toHaveLength(3);
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  resume();
  await expect(page.getByText('Export stopped after 3 notes')).toBeVisible();
  expect(await folder.names()).toHaveLength(3);
});
