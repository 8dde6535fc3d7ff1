import type { Page } from '@playwright/test';
import { button, field } from './steps';

const PASSPHRASE = 'four unrelated test words';

export async function enterPassphrase(
  page: Page,
  passphrase = PASSPHRASE,
): Promise<void> {
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Continue').click();
}

/** Goes through the set-up sheet, and gives the recovery code. */
export async function setUpLock(
  page: Page,
  atEachStep?: () => Promise<void>,
): Promise<string> {
  await field(page, 'Repeat passphrase').fill(PASSPHRASE);
  await atEachStep?.();
  await enterPassphrase(page);
  const code = await page.getByTestId('recovery-code').innerText();
  await atEachStep?.();
  await button(page, "I've written it down").click();
  return code;
}
