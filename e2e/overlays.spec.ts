import type { Locator, Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { button, chooseFromMenu, goBack, noteRow, selectNote } from './steps';

const bottomOf = async (part: Locator) => {
  const { y, height } = (await part.boundingBox())!;
  return Math.round(y + height);
};

/** The words of everything that was given an animation during `action`. */
async function movedBy(page: Page, action: () => Promise<void>) {
  const moved = await page.evaluateHandle(() => {
    const words: string[] = [];
    new MutationObserver(changes => {
      for (const { target } of changes) {
        if (target instanceof HTMLElement && target.style.animationName)
          words.push(target.textContent);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return words;
  });
  await action();
  return (await moved.jsonValue()).join();
}

test.beforeEach(({ phone }) => phone.press('Load sample notebook'));

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  const moves = reducedMotion !== 'reduce';
  test(`a closing sheet and reordered rows ${moves ? 'move' : 'keep still under reduced motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await selectNote(page, 'Garden plan');
    await button(page, 'Move to category').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    const closing = await movedBy(page, async () => {
      await button(page, 'Close').click();
      await expect(page.getByRole('dialog')).toBeHidden();
    });
    expect(closing.includes('Move to category')).toBe(moves);

    const pinning = await movedBy(page, async () => {
      await chooseFromMenu(page, 'Pin');
      await expect(page.getByTestId('note-row').nth(1)).toHaveText(/^Garden/);
    });
    expect(pinning.includes('Garden plan')).toBe(moves);
  });
}

test('a sheet follows its handle, and closes only when pulled far', async ({
  page,
}) => {
  await noteRow(page, 'Groceries').click();
  await button(page, 'Category: Home').click();
  const handle = page.getByTestId('sheet-handle');
  await handle.hover();
  const rest = await bottomOf(handle);
  const pull = async (distance: number) => {
    await handle.hover();
    await page.mouse.down();
    await page.mouse.move(195, rest + 200, { steps: 10 });
    await expect.poll(() => bottomOf(handle)).toBeGreaterThan(rest + 150);
    await page.mouse.move(195, rest + distance, { steps: 10 });
    await page.mouse.up();
  };
  await pull(40);
  await expect.poll(() => bottomOf(handle)).toBe(rest);
  await pull(220);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast sits just above whatever holds the foot of the screen', async ({
  page,
}) => {
  const expectToastAbove = async (top: number) => {
    await expect(async () => {
      const gap = top - (await bottomOf(page.getByRole('alert')));
      expect(gap).toBeGreaterThanOrEqual(8);
      expect(gap).toBeLessThanOrEqual(32);
    }).toPass({ timeout: 15_000 });
  };
  const topOf = async (name: string) =>
    (await button(page, name).first().boundingBox())!.y;

  await noteRow(page, 'Groceries').click();
  await chooseFromMenu(page, 'Export');
  await expectToastAbove(await topOf('Redo'));

  await goBack(page);
  await noteRow(page, 'Tune for the podcast intro').click();
  await chooseFromMenu(page, 'Export');
  await expectToastAbove(page.viewportSize()!.height);

  await chooseFromMenu(page, 'Archive');
  await expectToastAbove(await topOf('New note'));
});

test('Back closes a menu before Find, and the focus returns to the menu button', async ({
  page,
}) => {
  await noteRow(page, 'Groceries').click();
  await button(page, 'Find in note').click();
  await button(page, 'More options').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More options')).toBeFocused();
  await expect(button(page, 'Close find')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Close find')).toBeHidden();
});
