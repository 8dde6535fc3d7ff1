// Remakes the README's picture from the sample notebook: npm run screenshots
import type { Page } from '@playwright/test';
import { withPreview } from '../bench/browser';
import { Phone } from '../e2e/phone';
import { button, goBack, noteRow } from '../e2e/steps';

const PICTURE = 'docs/screenshots/overview.png';
const PHONE = { width: 390, height: 844 };
const BEZEL = 8;
const GAP = 32;
const SETTLE_MS = 500;

async function shoot(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  const png = await page.screenshot();
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

await withPreview(async openTab => {
  const { page } = await openTab();
  await page.setViewportSize(PHONE);
  await new Phone(page).press('Load sample notebook');
  await button(page, 'Not now').click();
  const phones = [await shoot(page, 'light')];

  await noteRow(page, 'Groceries').click();
  await button(page, 'Add item').waitFor();
  phones.push(await shoot(page, 'dark'));

  await goBack(page);
  await noteRow(page, 'Garden plan').click();
  await page.getByLabel('Canvas').waitFor();
  phones.push(await shoot(page, 'light'));

  await goBack(page);
  await noteRow(page, 'Tune for the podcast intro').click();
  await page.getByRole('slider').click({ position: { x: 130, y: 20 } });
  phones.push(await shoot(page, 'dark'));

  const sheet = await page.context().newPage();
  await sheet.setViewportSize({
    width: phones.length * (PHONE.width + 2 * BEZEL + GAP) - GAP,
    height: PHONE.height + 2 * BEZEL,
  });
  await sheet.setContent(`
    <style>
      body { display: flex; gap: ${GAP}px; margin: 0 }
      img { border: ${BEZEL}px solid #4a5a62; border-radius: 32px }
    </style>
    ${phones.join('')}`);
  const { length } = await sheet.screenshot({
    path: PICTURE,
    omitBackground: true,
  });
  console.log(`Wrote ${PICTURE}, ${Math.round(length / 1000)} kB.`);
});
