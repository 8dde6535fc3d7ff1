// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import en from './en';
import { languageOf, spokenLocale, TRANSLATIONS } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** English wording, ready as soon as it returns. */
export function createI18n(locale = 'en'): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    load: 'languageOnly',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

export async function followLocale(
  instance: i18n,
  phoneLocale: string,
): Promise<void> {
  const locale = spokenLocale(phoneLocale);
  if (locale === instance.language) return;
  const language = languageOf(locale);
  const catalogue = await TRANSLATIONS[language]?.();
  if (catalogue)
    instance.addResourceBundle(language, 'translation', catalogue.default);
  await instance.changeLanguage(locale);
}
