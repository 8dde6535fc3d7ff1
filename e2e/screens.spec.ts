import ar from '../src/i18n/translations/ar';
import de from '../src/i18n/translations/de';
import { expect, test } from './fixtures';
import { button, dragBy, expectAccessible, field, noteRow } from './steps';
import { findSpills } from './tour/spills';
import { JOURNEYS } from './tour/states';
import { Visitor } from './tour/visitor';

/** Colours do not depend on the language, nor layout on the theme, so two passes cover all four. */
const PASSES = [
  { locale: 'de-DE', catalogue: de, colorScheme: 'light', direction: 'ltr' },
  { locale: 'ar-EG', catalogue: ar, colorScheme: 'dark', direction: 'rtl' },
] as const;

for (const { locale, catalogue, colorScheme, direction } of PASSES) {
  test.describe(`${locale}, ${colorScheme}, 320 wide`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    for (const [journey, states] of Object.entries(JOURNEYS)) {
      test(`every state fits and is accessible: ${journey}`, async ({
        page,
        phone,
        folder,
      }) => {
        test.slow();
        const visitor = new Visitor(page, phone, folder);
        await visitor.learn(locale, catalogue);
        await expect(page.locator('html')).toHaveAttribute('dir', direction);
        for (const [state, reach] of Object.entries(states)) {
          await test.step(state, async () => {
            await reach(visitor);
            await expectAccessible(page);
            expect.soft(await page.evaluate(findSpills), state).toEqual([]);
          });
        }
      });
    }
  });
}

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  test('the layout is mirrored, but time still runs to the right', async ({
    page,
    phone,
  }) => {
    const middle = page.viewportSize()!.width / 2;
    const leftOf = async (name: string) =>
      (await button(page, name).boundingBox())!.x;
    await phone.press('Load sample notebook');
    expect(await leftOf(ar.notes.newNote)).toBe(16);

    await noteRow(page, 'Groceries').click();
    const rice = page.getByRole('checkbox', { name: 'Rice' });
    await expect(rice).toBeVisible();
    expect(await leftOf(ar.common.back)).toBeGreaterThan(middle);
    await dragBy(page, field(page, ar.checklist.itemText).nth(2), 180, 0);
    await expect(rice).toBeHidden();

    await button(page, ar.common.back).click();
    await noteRow(page, 'Tune for the podcast intro').click();
    const seekBar = page.getByRole('slider');
    await seekBar.click({ position: { x: 90, y: 20 } });
    await expect(seekBar).toHaveAttribute('aria-valuenow', '3');
  });
});
