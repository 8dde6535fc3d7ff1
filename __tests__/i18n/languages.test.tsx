import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { createI18n, followLocale } from '../../src/i18n';
import en from '../../src/i18n/en';
import { TRANSLATIONS } from '../../src/i18n/languages';
import { NOTE_TYPES } from '../../src/model/note';
import { launchApp, settle } from '../../test/app';
import { tap, type } from '../../test/lists';
import { createPhone } from '../../test/phone';

const LANGUAGES = Object.keys(TRANSLATIONS);
const PLURAL = /_(zero|one|two|few|many|other)$/;
const COUNT = '{{count, number}}';

const flatten = (branch, path = '') =>
  Object.entries(branch).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[path + name, value]]
      : flatten(value, `${path}${name}.`),
  );
const english = new Map(flatten(en));

const placeholdersOf = text =>
  (text.match(/\{\{.*?\}\}|\$t\(.*?\)|[{}]/g) ?? []).sort();

async function speaking(locale) {
  const i18n = createI18n();
  await followLocale(i18n, locale);
  return i18n;
}

describe.each(['en', ...LANGUAGES])('the catalogue for %s', language => {
  const rules = new Intl.PluralRules(language);
  let entries;
  beforeAll(async () => {
    const i18n = await speaking(language);
    entries = flatten(i18n.getResourceBundle(language, 'translation'));
  });

  test('has every key in every plural form, and nothing else', () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap(key =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    );
    const written = entries.filter(([, text]) => text).map(([key]) => key);
    expect(written.sort()).toEqual([...new Set(wanted)].sort());
  });

  test('keeps the placeholders, and formats every count', () => {
    // "Two notes" is one word in Arabic, but Russian's `one` also covers 21.
    const counts = Array.from({ length: 200 }, (_, index) => index + 1);
    counts.push(1_000_000, 2_000_000);
    const tellsItsCount = form =>
      counts.filter(count => rules.select(count) === form).length <= 1;

    for (const [key, text] of entries) {
      const mayOmit = tellsItsCount(PLURAL.exec(key)?.[1]);
      const needed = words =>
        placeholdersOf(words).filter(name => !mayOmit || name !== COUNT);
      const source = english.get(key.replace(PLURAL, '_other')) ?? '';
      expect([key, needed(text)]).toEqual([key, needed(source)]);
      expect(text).not.toContain('{{count}}');
    }
  });
});

test('every translation file can be loaded', () => {
  expect(readdirSync('src/i18n/translations').sort()).toEqual(
    LANGUAGES.map(language => `${language}.ts`).sort(),
  );
});

test('no Arabic sentence begins with a Latin word, which would set it left to right', async () => {
  const { default: arabic } = await TRANSLATIONS.ar();
  const latinFirst = /^\P{L}*\p{Script=Latin}.*\p{Script=Arabic}/u;
  const reversed = flatten(arabic).filter(([, text]) =>
    latinFirst.test(text.replace(/\{\{.*?\}\}/g, '')),
  );
  expect(reversed).toEqual([]);
});

test.each(LANGUAGES)("the shortcuts in %s use the app's terms", async code => {
  const { t } = await speaking(code);
  const values = { zh: 'b+zh+Hans' }[code] ?? code;
  const lproj = { pt: 'pt-BR', zh: 'zh-Hans' }[code] ?? code;
  const [android, ios] = [
    `android/app/src/main/res/values-${values}/strings.xml`,
    `ios/PrivacyNotes/${lproj}.lproj/InfoPlist.strings`,
  ].map(path => readFileSync(path, 'utf8'));

  for (const kind of NOTE_TYPES) {
    const [short, long] = [t(`notes.type.${kind}`), t(`notes.new.${kind}`)];
    expect(android).toContain(`"shortcut_${kind}">${short}<`);
    expect(android).toContain(`"shortcut_${kind}_long">${long}<`);
    expect(ios).toContain(`= "${long}";`);
  }
});

describe("the phone's locale", () => {
  test.each([
    ['en-AU', 'en-AU', 'Settings'],
    ['de', 'de', 'Einstellungen'],
    ['de-CH', 'de-CH', 'Einstellungen'],
    ['es-419', 'es-419', 'Ajustes'],
    ['fr-CA', 'fr-CA', 'Paramètres'],
    ['pt-PT', 'pt-PT', 'Configurações'],
    ['ar-EG-u-nu-latn', 'ar-EG-u-nu-latn', 'الإعدادات'],
    ['zh-CN', 'zh-CN', '设置'],
    ['zh-Hans-HK', 'zh-Hans-HK', '设置'],
    ['zh-TW', 'en-TW', 'Settings'],
    ['zh-Hant-CN', 'en-CN', 'Settings'],
    ['nl-NL', 'en-NL', 'Settings'],
    ['sr-Latn-RS', 'en-RS', 'Settings'],
    ['he', 'en', 'Settings'],
  ])('%s is spoken as %s', async (locale, spoken, settings) => {
    const i18n = await speaking(locale);
    expect(i18n.language).toBe(spoken);
    expect(i18n.t('settings.title')).toBe(settings);
  });

  test.each([
    ['en-IN', 100_000, '1,00,000 notes'],
    ['de-DE', 1234, '1.234 Notizen'],
    ['es-MX', 1_000_000, '1,000,000 de notas'],
    ['fr-FR', 0, '0 note'],
    ['ru-RU', 21, '21 заметка'],
    ['ru-RU', 22, '22 заметки'],
    ['ru-RU', 11, '11 заметок'],
    ['ja-JP', 1, '1件のメモ'],
    ['ar-EG', 0, 'لا ملاحظات'],
    ['ar-EG', 2, 'ملاحظتان'],
    ['ar-EG', 3, '٣ ملاحظات'],
    ['ar-EG', 11, '١١ ملاحظة'],
    ['ar-EG-u-nu-latn', 3, '3 ملاحظات'],
  ])('%s counts %d as "%s"', async (locale, count, words) => {
    const { t } = await speaking(locale);
    expect(t('categories.count', { count })).toBe(words);
  });
});

describe('the app', () => {
  const launchIn = locale =>
    launchApp(Object.assign(createPhone(), { locale }));
  const loaded = i18n =>
    LANGUAGES.filter(code => i18n.hasResourceBundle(code, 'translation'));

  test('loads only the active language, and follows a change while it runs', async () => {
    const { phone, i18n } = await launchIn('de-AT');
    const returnIn = locale =>
      settle(() => {
        phone.services.lifecycle.go('background');
        phone.locale = locale;
        phone.services.lifecycle.go('foreground');
      });
    expect(screen.getByText('Kategorien')).toBeOnTheScreen();
    expect(loaded(i18n)).toEqual(['de']);

    await returnIn('ja-JP');
    expect(screen.getByText('カテゴリ')).toBeOnTheScreen();
    expect(screen.getByText(/^メモはまだありません/)).toBeOnTheScreen();

    await returnIn('sv-SE');
    expect(screen.getByText('Categories')).toBeOnTheScreen();
    expect(loaded(i18n)).toEqual(['de', 'ja']);
  });

  test('keeps the names of the fixed chips from categories, in English too', async () => {
    const { store } = await launchIn('de-DE');
    await tap('Kategorien', 'Neue Kategorie');
    for (const name of ['ALLE', 'ohne kategorie', 'Uncategorised']) {
      await type('Name', name);
      await tap('Speichern');
      expect(
        screen.getByText('Dieser Name wird bereits verwendet.'),
      ).toBeOnTheScreen();
    }
    expect(await store.categories.all()).toEqual([]);
  });
});
