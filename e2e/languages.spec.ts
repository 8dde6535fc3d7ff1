import { TRANSLATIONS } from '../src/i18n/languages';
import { expect, test } from './fixtures';

// A catalogue is ja.ts on the dev server, and ja-HASH.js once built.
const CATALOGUE = new RegExp(
  `/(${Object.keys(TRANSLATIONS).join('|')})(?:\\.ts|-[\\w-]+\\.js)`,
);

test.use({ locale: 'ja-JP' });

test('a Japanese phone speaks Japanese, and loads no other translation', async ({
  page,
  phone,
}) => {
  const requested: string[] = [];
  page.on('request', request => requested.push(request.url()));
  await phone.launch();

  await expect(page.getByText('メモはまだありません。')).toBeVisible();
  await page.getByRole('tab', { name: '設定' }).click();
  await expect(page.getByText('広告なし。トラッキングなし。')).toBeVisible();
  const loaded = requested.flatMap(url => CATALOGUE.exec(url)?.[1] ?? []);
  expect(loaded).toEqual(['ja']);
});
