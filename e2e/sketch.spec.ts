import type { Page } from '@playwright/test';
import { line, word } from '../test/sketches';
import { boxOf, countStrokes, draw, inkPaths, paper, touch } from './canvas';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  createTextNote,
  expectAccessible,
  field,
  goBack,
  noteRow,
  selectNote,
  startNote,
} from './steps';

test.use({ hasTouch: true });

const choose = (page: Page, name: string) => field(page, name).click();
const expectStrokes = (page: Page, count: number) =>
  expect.poll(() => countStrokes(page)).toBe(count);

/** Where the last stroke starts and ends on the screen, measured from the paper's corner. */
async function endsOfLastStroke(page: Page): Promise<number[][]> {
  return inkPaths(page)
    .last()
    .evaluate(
      (path: SVGPathElement, corner) =>
        [0, path.getTotalLength()].map(length => {
          const { x, y } = path
            .getPointAtLength(length)
            .matrixTransform(path.getScreenCTM()!);
          return [Math.round(x - corner.x), Math.round(y - corner.y)];
        }),
      await boxOf(paper(page)),
    );
}

/** Renders the file beside a picture of the paper, whose rounded corners are left out. */
async function compareWithCanvas(page: Page, svg: string) {
  const picture = (await paper(page).screenshot()).toString('base64');
  return page.evaluate(
    async sources => {
      const [screen, file] = await Promise.all(
        sources.map(async src => {
          const image = Object.assign(new Image(), { src });
          await image.decode();
          const { width, height } = image;
          const context = new OffscreenCanvas(width, height).getContext('2d')!;
          context.drawImage(image, 0, 0);
          return context.getImageData(6, 6, width - 12, height - 12).data;
        }),
      );
      return {
        inked: screen!.filter(value => value < 200).length,
        different: screen!.filter(
          (value, index) => Math.abs(value - file![index]!) > 96,
        ).length,
      };
    },
    [
      `data:image/png;base64,${picture}`,
      `data:image/svg+xml,${encodeURIComponent(svg)}`,
    ],
  );
}

test('Acceptance check 6: of three strokes, one remains after two undos', async ({
  page,
  phone,
}) => {
  await startNote(page, 'sketch', 'Plan');
  for (const y of [100, 200, 300])
    await draw(page, line(`40,${y} 120,${y + 30} 200,${y}`));
  await expectStrokes(page, 3);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await goBack(page);
  await expect(page.getByText('1 stroke', { exact: true })).toBeVisible();
  await phone.restart();
  await noteRow(page, 'Plan').click();
  await expectStrokes(page, 1);
  expect(await endsOfLastStroke(page)).toEqual(line('40,100 200,100'));
});

test('Acceptance check 11: a text, a checklist and a sketch export together', async ({
  page,
  folder,
}) => {
  await createTextNote(page, 'Groceries', 'milk');
  await startNote(page, 'checklist', 'Packing');
  await button(page, 'Add item').click();
  await field(page, 'Item text').last().fill('Passport');
  await goBack(page);
  await startNote(page, 'sketch', 'Plan');
  await draw(page, line('40,100 120,130 200,160'));
  const { width, height } = await boxOf(paper(page));
  await goBack(page);

  await selectNote(page, 'Plan');
  await button(page, 'Select all').click();
  await button(page, 'Export').click();

  await expect(page.getByText('Exported 3 notes')).toBeVisible();
  expect(await folder.names()).toEqual([
    'Groceries.txt',
    'Packing.txt',
    'Plan.svg',
  ]);
  expect(await folder.text('Groceries.txt')).toMatch(/^Groceries\n\nmilk\n?$/);
  expect(await folder.text('Packing.txt')).toMatch(/^\[ \] Passport\n?$/);
  const svg = await folder.text('Plan.svg');
  expect(svg).toContain(`viewBox="0 0 ${width} ${height}"`);
  expect(svg.match(/<path.*/g)).toEqual([
    '<path d="M40 100L200 160" stroke="#26323A" stroke-width="5" fill="none"/>',
  ]);
});

test('the exported SVG looks like the canvas, and an erased word is not in it', async ({
  page,
  folder,
}) => {
  await startNote(page, 'sketch', 'Plan');
  await draw(page, word([60, 80]));
  await choose(page, 'Red');
  await choose(page, 'Thick');
  await draw(page, line('30,200 180,320 330,200'));
  await draw(page, line('300,60'));
  await choose(page, 'Eraser');
  await draw(page, line('40,70 170,70 170,95 40,95'));
  await draw(page, line('100,200 100,320 260,290'));
  await choose(page, 'Blue');
  await choose(page, 'Thin');
  await draw(page, word([60, 260]));
  await chooseFromMenu(page, 'Export');
  await expect(page.getByText('Exported 1 note')).toBeVisible();
  await expect(page.getByText('Exported 1 note')).toBeHidden();

  const svg = await folder.text('Plan.svg');
  const paths = svg.match(/<path d="[^"]*"/g)!;
  expect(paths).toHaveLength(6);
  expect(paths[0]).toBe('<path d=""');
  const { inked, different } = await compareWithCanvas(page, svg);
  expect(inked).toBeGreaterThan(5000);
  expect(different).toBe(0);
  const withoutDot = svg.replace(/<path d="M300 60h.*/, '');
  expect((await compareWithCanvas(page, withoutDot)).different).toBeGreaterThan(
    50,
  );
});

test('two fingers zoom and pan without a mark, and one button fits the page again', async ({
  page,
}) => {
  await startNote(page, 'sketch');
  await touch(page, ['150,250', '170,260', '190,270'].map(line));
  await expectStrokes(page, 1);
  await expect(button(page, 'Fit page')).toBeHidden();

  await touch(
    page,
    [
      '126,250',
      '130,250',
      '130,250 170,250',
      '120,250 180,250',
      '110,250 190,250',
    ].map(line),
  );
  await expect
    .poll(() => endsOfLastStroke(page))
    .toEqual(line('150,250 230,290'));
  await touch(
    page,
    ['100,300 200,300', '120,330 220,330', '140,360 240,360'].map(line),
  );
  await expect
    .poll(() => endsOfLastStroke(page))
    .toEqual(line('190,310 270,350'));
  await expectStrokes(page, 1);

  await touch(page, ['190,310', '190,360', '190,410'].map(line));
  await expect
    .poll(() => endsOfLastStroke(page))
    .toEqual(line('190,310 190,410'));
  await button(page, 'Fit page').click();
  await expect
    .poll(() => endsOfLastStroke(page))
    .toEqual(line('150,250 150,300'));
  await expectStrokes(page, 2);
});

test('a stroke may start at the edge, leave the canvas and come back', async ({
  page,
}) => {
  await startNote(page, 'sketch');
  await touch(page, ['1,200', '150,200', '200,-30', '300,100'].map(line));
  await expect
    .poll(() => endsOfLastStroke(page))
    .toEqual(line('1,200 300,100'));
  await draw(page, line('50,50 60,20 80,-20'));
  await draw(page, line('50,300 90,300'));
  await expectStrokes(page, 3);
});

test('on any screen the whole drawing shows undistorted, and every tool is in reach', async ({
  page,
}) => {
  await startNote(page, 'sketch');
  await draw(page, line('20,20 170,170 320,320'));
  const drawn = await boxOf(paper(page));
  for (const [width, height] of line('844,390 320,568 390,500 820,1180')) {
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const shown = await boxOf(paper(page));
      const frame = await boxOf(field(page, 'Canvas'));
      expect(
        Math.max(shown.width / frame.width, shown.height / frame.height),
      ).toBeCloseTo(1);
      expect(shown.width / shown.height).toBeCloseTo(
        drawn.width / drawn.height,
      );
      const end = Math.round((320 * shown.width) / drawn.width);
      expect((await endsOfLastStroke(page))[1]).toEqual([end, end]);
    }).toPass({ timeout: 15_000 });
    for (const name of [
      'Canvas',
      'Black',
      'Purple',
      'Thin',
      'Eraser',
      'Redo',
    ]) {
      await expect(field(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expectAccessible(page);
  }
});
