import type { Locator, Page } from '@playwright/test';
import type { Point } from '../src/model/note';

export function paper(page: Page): Locator {
  return page.getByTestId('paper');
}

export function inkPaths(page: Page): Locator {
  return paper(page).locator('path');
}

/** Settled strokes share paths, so this counts where the pen came down. */
export function countStrokes(page: Page): Promise<number> {
  return inkPaths(page).evaluateAll(
    paths =>
      paths.flatMap(path => path.getAttribute('d')?.match(/M/g) ?? []).length,
  );
}

export async function boxOf(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  return (await locator.boundingBox())!;
}

/** Draws with the mouse, through points measured from the paper's corner. */
export async function draw(
  page: Page,
  points: readonly Point[],
): Promise<void> {
  // Waits for any dialog to leave the canvas free.
  await page.getByRole('img', { name: 'Canvas' }).hover();
  const corner = await boxOf(paper(page));
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(corner.x + x, corner.y + y);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Touches the screen. Each step lists where every finger is, measured from the paper's corner. */
export async function touch(
  page: Page,
  steps: readonly (readonly Point[])[],
): Promise<void> {
  const corner = await boxOf(paper(page));
  const input = await page.context().newCDPSession(page);
  let down = 0;
  for (const fingers of steps) {
    await input.send('Input.dispatchTouchEvent', {
      type: fingers.length > down ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([x, y], id) => ({
        id,
        x: corner.x + x,
        y: corner.y + y,
      })),
    });
    down = fingers.length;
  }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await input.detach();
}
