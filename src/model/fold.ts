const NOT_ASCII = /[\u0080-\uffff]/;

/** Accents, Hebrew and Arabic vowel points, and characters with no shape. Indic vowel signs are letters, and stay. */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u1ab0-\u1ace\u1dc0-\u1dff\ufe00-\ufe0f\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** What Unicode's own decomposition leaves alone, by the plain form that people type. */
const VARIANTS = {
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  th: 'þ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  σ: 'ς',
  ي: 'ىی',
  ك: 'ک',
  "'": '‘’‚‛ʼ′‹›',
  '"': '“”„‟«»',
  '-': '‐‒–—―−',
  0: '٠۰०',
  1: '١۱१',
  2: '٢۲२',
  3: '٣۳३',
  4: '٤۴४',
  5: '٥۵५',
  6: '٦۶६',
  7: '٧۷७',
  8: '٨۸८',
  9: '٩۹९',
};

const PLAIN_FORMS = new Map(
  Object.entries(VARIANTS).flatMap(([plain, variants]) =>
    Array.from(variants, variant => [variant, plain] as const),
  ),
);
const VARIANT = new RegExp(`[${Object.values(VARIANTS).join('')}]`, 'g');

/** Drops case, accents and typography. Folded text is stored, so a change here needs a migration. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  // The lone accent is typed as an apostrophe, and would decompose to a space.
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, variant => PLAIN_FORMS.get(variant) ?? variant)
    .normalize('NFC');
}

/** Compared byte by byte, these ignore case and accents, put 2 before 10, and put blanks last. */
export function sortKeyOf(name: string): string {
  const folded = fold(name).trim();
  if (folded === '') return '1';
  return `0${folded.replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
  )}`;
}
