type Load = () => Promise<{ default: object }>;

/** English is built in. Each of these is loaded only on a phone that is set to it. */
export const TRANSLATIONS: Readonly<Record<string, Load>> = {
  ar: () => import('./translations/ar'),
  de: () => import('./translations/de'),
  es: () => import('./translations/es'),
  fr: () => import('./translations/fr'),
  it: () => import('./translations/it'),
  ja: () => import('./translations/ja'),
  pt: () => import('./translations/pt'),
  ru: () => import('./translations/ru'),
  zh: () => import('./translations/zh'),
};

const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)\b/;

export function languageOf(locale: string): string {
  return locale.replace(/-.*/, '');
}

/**
 * The locale for wording, dates and numbers alike. For a language that the app
 * does not speak it is English in the phone's region, so no screen mixes two.
 */
export function spokenLocale(phoneLocale: string): string {
  const language = languageOf(phoneLocale);
  const spoken = language === 'en' || language in TRANSLATIONS;
  if (spoken && !TRADITIONAL_CHINESE.test(phoneLocale)) return phoneLocale;
  return `en${/-[A-Z]{2}\b/.exec(phoneLocale)?.[0] ?? ''}`;
}
