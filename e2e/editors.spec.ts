import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  dragBy,
  expectAccessible,
  field,
  goBack,
  noteRow,
  startNote,
} from './steps';

const items = (page: Page) => field(page, 'Item text');
const box = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Item ${index + 1}`);

async function expectItems(page: Page, expected: string[]): Promise<void> {
  await expect
    .poll(() =>
      items(page).evaluateAll(fields =>
        fields.map(item => (item as HTMLTextAreaElement).value),
      ),
    )
    .toEqual(expected);
}

async function startChecklist(page: Page, lines: string[]): Promise<void> {
  await startNote(page, 'checklist', 'Groceries');
  await button(page, 'Add item').click();
  await expect(items(page)).toBeFocused();
  await page.keyboard.insertText(lines.join('\n'));
}

test('Acceptance check 3: checklist progress and reorder', async ({
  page,
  phone,
}) => {
  await startNote(page, 'checklist', 'Groceries');
  for (const text of ['Milk', 'Eggs', 'Bread']) {
    await button(page, 'Add item').click();
    await page.keyboard.type(text);
  }
  await box(page, 'Milk').click();
  await dragBy(page, button(page, 'Reorder Bread'), 0, -125);
  await expectItems(page, ['Bread', 'Milk', 'Eggs']);
  await expect(shown(page, '1/3 done')).toBeVisible();
  await expect(shown(page, 'Saved')).toBeVisible();
  await expectAccessible(page);

  await phone.restart();
  await noteRow(page, 'Groceries').click();
  await expectItems(page, ['Bread', 'Milk', 'Eggs']);
  await expect(box(page, 'Milk')).toBeChecked();
  await expect(shown(page, '1/3 done')).toBeVisible();
});

test('with ticked items at the bottom, a drag stays within its group', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Checked items to bottom' }).click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await startChecklist(page, ['A', '[x] B', 'C', 'D']);
  await expectItems(page, ['A', 'C', 'D', 'B']);

  const resting = await box(page, 'D').boundingBox();
  await dragBy(page, button(page, 'Reorder D'), 0, 80);
  await expect.poll(() => box(page, 'D').boundingBox()).toEqual(resting);
  await expectItems(page, ['A', 'C', 'D', 'B']);

  await dragBy(page, button(page, 'Reorder D'), 0, -125);
  await expectItems(page, ['D', 'A', 'C', 'B']);
});

test('touching a handle in a scrolled list moves nothing, and the next drag lands true', async ({
  page,
}) => {
  const lines = numbered(16);
  await page.setViewportSize({ width: 390, height: 600 });
  await startChecklist(page, lines);
  const resting = await box(page, 'Item 12').boundingBox();
  await button(page, 'Reorder Item 12').click({ delay: 200 });
  expect(await box(page, 'Item 12').boundingBox()).toEqual(resting);
  await page.mouse.wheel(0, -1000);
  await expect(field(page, 'Title')).toBeInViewport({ ratio: 1 });
  await dragBy(page, button(page, 'Reorder Item 1'), 0, 55);
  await expectItems(page, ['Item 2', 'Item 1', ...lines.slice(2)]);
});

test('a swipe deletes a row, and Undo puts it back', async ({ page }) => {
  await startChecklist(page, ['Milk', 'Eggs', 'Bread']);
  await dragBy(page, items(page).nth(1), -30, 0);
  await expectItems(page, ['Milk', 'Eggs', 'Bread']);
  await dragBy(page, items(page).nth(1), -180, 0);
  await expectItems(page, ['Milk', 'Bread']);

  await shown(page, 'Deleted 1 item')
    .locator('..')
    .getByRole('button', { name: 'Undo' })
    .click();
  await expectItems(page, ['Milk', 'Eggs', 'Bread']);
  await expect(box(page, 'Eggs')).toBeInViewport({ ratio: 1 });
});

test('a list is written from the keyboard alone, however fast', async ({
  page,
}) => {
  await startNote(page, 'checklist', 'Groceries');
  await page.keyboard.type('\nMilk\nEggsBread');
  for (let step = 0; step < 5; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('\nRye ');
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('s');
  await expectItems(page, ['Milk', 'Eggs', 'Rye Breads']);

  const more = numbered(18);
  await page.keyboard.type(`\n${more.join('\n')}`);
  await expectItems(page, ['Milk', 'Eggs', 'Rye Breads', ...more]);
  await expect(items(page).last()).toBeInViewport({ ratio: 1 });
});

test('on a full disk the edit is kept until Retry stores it', async ({
  page,
  phone,
}) => {
  const banner = shown(page, "Couldn't save – storage full");
  await startNote(page, 'text');
  await phone.turnOn('Fill the disk');
  await field(page, 'Title').fill('Train times');
  await field(page, 'Note text').fill('Platform 4');
  await expect(banner).toBeVisible();
  await expect(shown(page, 'Not saved')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await goBack(page);
  await expect(banner).toBeVisible();

  const retry = await button(page, 'Retry').elementHandle();
  await phone.turnOff('Fill the disk');
  // The app also retries by itself, and may take the button away first.
  await retry!.dispatchEvent('click');
  await expect(banner).toBeHidden();
  await phone.restart();
  await noteRow(page, 'Train times').click();
  await expect(field(page, 'Note text')).toHaveValue('Platform 4');
});

test('a save leaves the caret where it is', async ({ page }) => {
  await startNote(page, 'text', 'Letters');
  await page.keyboard.type('\nad');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('b');
  await expect(shown(page, 'Saved')).toBeVisible();
  await page.keyboard.type('c');
  await expect(field(page, 'Note text')).toHaveValue('abcd');
});

test('turning the phone or switching the theme keeps ticks and deletions', async ({
  page,
}) => {
  await startChecklist(page, ['Milk', 'Eggs', 'Bread']);
  await button(page, 'Delete item').click();
  await box(page, 'Milk').click();
  await page.setViewportSize({ width: 568, height: 320 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectItems(page, ['Milk', 'Eggs']);
  await expect(box(page, 'Milk')).toBeChecked();
});

for (const type of ['text', 'checklist'] as const) {
  test(`Find scrolls a long ${type} note to each match`, async ({ page }) => {
    const lines = numbered(500).map((line, index) =>
      index % 3 === 0
        ? `${line}, with enough words to wrap over two lines or three`
        : line,
    );
    for (const index of [4, 250, 480]) lines[index] = 'Café';
    await startNote(page, 'text', 'Long');
    await field(page, 'Note text').fill(lines.join('\n'));
    if (type === 'checklist')
      await chooseFromMenu(page, 'Convert to checklist');

    await button(page, 'Find in note').click();
    await page.keyboard.type('cafe');
    for (const position of [1, 2, 3, 1]) {
      await expect(shown(page, `${position} of 3`)).toBeVisible();
      await expect(page.getByTestId('hit')).toBeInViewport({
        ratio: 1,
      });
      await button(page, 'Next match').click();
    }
    await expectAccessible(page);

    await page.getByTestId('hit').click();
    await page.keyboard.type('s');
    await expect(page.locator('textarea:focus')).toHaveValue(
      type === 'text' ? /three\nCafés\nItem 252/ : 'Cafés',
    );
  });
}
