import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { NoteType } from '../src/model/note';

const LONG_PRESS_MS = 800;

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

export function noteRow(page: Page, title: string): Locator {
  return page.getByText(title, { exact: true }).filter({ visible: true });
}

/** Goes from the list to the editor of a new note. */
export async function startNote(
  page: Page,
  type: NoteType,
  title = '',
): Promise<void> {
  await button(page, 'New note').click();
  await page.getByLabel(`New ${type} note`).click();
  await field(page, 'Title').fill(title);
}

export async function goBack(page: Page): Promise<void> {
  await button(page, 'Back').click();
}

export async function createTextNote(
  page: Page,
  title: string,
  text = '',
): Promise<void> {
  await startNote(page, 'text', title);
  await field(page, 'Note text').fill(text);
  await goBack(page);
}

export async function chooseFromMenu(page: Page, name: string): Promise<void> {
  await button(page, 'More options').click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

/** Starts a selection with a long press. */
export async function selectNote(page: Page, title: string): Promise<void> {
  await noteRow(page, title).click({ delay: LONG_PRESS_MS });
}

/** Looks again after a failure, because a fade can begin during the check. A real violation stays. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect(() => checkWithAxe(page)).toPass({ timeout: 30_000 });
}

async function checkWithAxe(page: Page): Promise<void> {
  // Contrast is only right once every fade has ended.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(({ id, nodes }) => ({
      id,
      nodes: nodes.map(node => node.html),
    })),
  ).toEqual([]);
}

export async function dragBy(
  page: Page,
  target: Locator,
  dx: number,
  dy: number,
): Promise<void> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  // A finger rests before it moves and before it lifts.
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}
