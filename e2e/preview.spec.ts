import { expect, test } from './fixtures';
import {
  button,
  createTextNote,
  expectAccessible,
  field,
  noteRow,
  startNote,
} from './steps';

const EMPTY = 'No notes yet. Tap + to create one.';
const DAY_MS = 86_400_000;

test('a wide window shows the phone, and a panel that plays it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await expect(app.getByText(EMPTY)).toBeVisible({ timeout: 60_000 });
  expect(
    await app.locator('body').evaluate(() => [innerWidth, innerHeight]),
  ).toEqual([390, 844]);

  await button(page, 'Load sample notebook').click();
  await app.getByText('Train times').click();
  await page.getByRole('switch', { name: 'Fill the disk' }).check();
  await app.getByLabel('Title', { exact: true }).fill('Bus times');
  await expect(app.getByText('Not saved')).toBeVisible();
  await page.getByRole('switch', { name: 'Fill the disk' }).uncheck();
  await button(page, '+1 minute').click();
  await expect(app.getByText('Saved', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Restart').click();
  await expect(app.getByLabel('Search notes')).toBeVisible();
  await expect(app.getByText('Bus times')).toBeVisible();
  await button(page, 'Erase and reset').click();
  await expect(app.getByText(EMPTY)).toBeVisible();
});

test('at phone width only the app shows', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(EMPTY)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('complementary')).toHaveCount(0);
});

test('going to the background saves, and the moved clock outlives a restart', async ({
  page,
  phone,
}) => {
  await phone.press('+1 day');
  await startNote(page, 'text', 'Kept');
  await phone.turnOn('Go to the background');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await phone.restart();
  await expect(noteRow(page, 'Kept')).toBeVisible();
  expect(Math.round(((await phone.now()) - Date.now()) / DAY_MS)).toBe(1);
});

test('a second tab waits for the first to close', async ({ page, context }) => {
  await createTextNote(page, 'Shared');
  await expect(noteRow(page, 'Shared')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(
    second.getByText('Privacy Notes is open in another tab'),
  ).toBeVisible();
  await page.close();
  await expect(noteRow(second, 'Shared')).toBeVisible();
});

test('the large notebook loads and can be searched', async ({
  page,
  phone,
}) => {
  test.slow();
  await phone.press('Load 10,000 notes');
  await field(page, 'Search notes').fill('busiest');
  await expect(noteRow(page, 'Short text')).toBeHidden();
  await expect(noteRow(page, 'Busiest sketch')).toBeVisible();
});
