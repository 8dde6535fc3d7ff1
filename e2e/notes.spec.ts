import type { Locator, Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { button, createTextNote, field, noteRow, selectNote } from './steps';

const rows = (page: Page) =>
  page.getByTestId('note-row').filter({ visible: true });
const choice = (page: Page | Locator, name: string) =>
  page.getByRole('radio', { name, exact: true });
const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

async function addCategory(page: Page, name: string): Promise<void> {
  await openTab(page, 'Categories');
  await button(page, 'New category').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type(`${name}\n`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Acceptance check 1: the first launch is empty and asks for nothing', async ({
  page,
}) => {
  await expect(
    page.getByText('No notes yet. Tap + to create one.'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openTab(page, 'Categories');
  await expect(
    page.getByText('Create categories to group your notes.'),
  ).toBeVisible();
});

test('Acceptance check 2: a text note is saved and searchable', async ({
  page,
}) => {
  await createTextNote(page, 'Groceries', 'milk');
  await expect(rows(page)).toHaveText([/^Groceriesmilk/]);
  await field(page, 'Search notes').fill('bread');
  await expect(page.getByText('No notes match "bread".')).toBeVisible();
  await field(page, 'Search notes').fill('milk');
  await expect(rows(page)).toHaveText([/^Groceries/]);
  await expect(page.getByTestId('hit')).toHaveText(['milk']);
});

test('Acceptance check 10: deleting a category keeps its notes', async ({
  page,
  phone,
}) => {
  await addCategory(page, 'Work');
  await button(page, 'Work 0 notes').click();
  await expect(choice(page, 'Work')).toBeChecked();
  await expect(page.getByText('No notes in this category.')).toBeVisible();
  await createTextNote(page, 'Agenda');
  await createTextNote(page, 'Budget');

  await openTab(page, 'Categories');
  await expect(button(page, 'Work 2 notes')).toBeVisible();
  await button(page, 'Options for Work').click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await button(page, 'Delete').click();
  await openTab(page, 'Notes');
  await expect(choice(page, 'All')).toBeChecked();

  await phone.restart();
  await choice(page, 'Uncategorised').click();
  await expect(rows(page)).toHaveText([/^Budget/, /^Agenda/]);
});

test('a search ignores case and accents in any script, and marks its hits', async ({
  page,
}) => {
  await createTextNote(page, 'Ďakujem', 'First line\nje to veľmi dobré');
  await createTextNote(page, 'Молоко');
  await createTextNote(page, 'Room', '明天会议室');
  for (const [search, hit] of Object.entries({
    velmi: 'veľmi',
    молоко: 'Молоко',
    会议: '会议',
  })) {
    await field(page, 'Search notes').fill(search);
    await expect(page.getByTestId('hit')).toHaveText([hit]);
    await expect(rows(page)).toHaveCount(1);
  }
});

test("an Arabic note's row runs right to left in an English list", async ({
  page,
}) => {
  await createTextNote(page, 'قائمة', 'حليب وخبز');
  await createTextNote(page, 'List', 'milk');
  for (const line of ['قائمة', 'حليب وخبز']) {
    await expect(noteRow(page, line)).toHaveCSS('direction', 'rtl');
    await expect(noteRow(page, line)).toHaveCSS('text-align', 'right');
  }
  await expect(noteRow(page, 'milk')).toHaveCSS('direction', 'ltr');
});

test('Escape closes the topmost thing, and a dialog holds the focus', async ({
  page,
}) => {
  await createTextNote(page, 'Plan');
  await selectNote(page, 'Plan');
  await button(page, 'Move to category').click();
  await button(page, 'New category').click();
  const dialog = page.getByRole('dialog', { name: 'New category' });
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press('Tab');
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  for (const topmost of [
    dialog,
    page.getByRole('dialog', { name: 'Move to category' }),
    page.getByText('1 selected'),
  ]) {
    await expect(topmost).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(topmost).toBeHidden();
  }
  await noteRow(page, 'Plan').click();
  await expect(field(page, 'Title')).toHaveValue('Plan');
});

test('a long list scrolls far down and back, with every row in its place', async ({
  page,
  phone,
}) => {
  test.slow();
  await phone.press('Load 10,000 notes');
  const list = page.getByTestId('note-list');
  const rowAt = async (offset: number) => {
    let words: string | undefined;
    await expect(async () => {
      words = await list.evaluate((element, top) => {
        element.scrollTop = top;
        if (element.scrollTop !== top) return undefined;
        const { x, y } = element.getBoundingClientRect();
        const [row] = [20, 40].flatMap(
          depth =>
            document
              .elementFromPoint(x + 100, y + depth)
              ?.closest('[data-testid=note-row]') ?? [],
        );
        return row?.textContent;
      }, offset);
      expect(words).toBeTruthy();
    }).toPass({ intervals: [100], timeout: 30_000 });
    return words;
  };

  // The first is clear of the backup hint, which heads the list.
  const offsets = [500, 4000, 8000, 12_000, 16_000, 20_000, 24_000];
  const seen = new Map<number, string | undefined>();
  for (const offset of offsets) seen.set(offset, await rowAt(offset));
  for (const offset of [16_000, 8000, 500, 4000]) {
    expect(await rowAt(offset), `the row at ${offset}`).toBe(seen.get(offset));
  }
});

test('a category chosen on its tab is scrolled into view among the chips', async ({
  page,
  phone,
}) => {
  await phone.press('Load sample notebook');
  await addCategory(page, 'Allotment and greenhouse plans');
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(choice(page, 'Work')).toBeInViewport({ ratio: 1 });
});

test('the whole list follows a change between light and dark', async ({
  page,
}) => {
  await createTextNote(page, 'Plan');
  const looks = [
    ['dark', 'rgb(234, 240, 241)', 'rgb(24, 32, 35)'],
    ['light', 'rgb(38, 50, 58)', 'rgb(255, 255, 255)'],
  ] as const;
  for (const [colorScheme, ink, ground] of looks) {
    await page.emulateMedia({ colorScheme });
    await expect(noteRow(page, 'Plan')).toHaveCSS('color', ink);
    await expect(rows(page)).toHaveCSS('background-color', ground);
  }
});

test('all four note types fit a phone on its side', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await button(page, 'New note').click();
  for (const type of ['text', 'checklist', 'audio', 'sketch']) {
    await expect(button(page, `New ${type} note`)).toBeInViewport({
      ratio: 0.99,
    });
  }
});
