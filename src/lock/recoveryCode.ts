import type { Crypto } from '../ports/crypto';

export const CODE_LENGTH = 24;

/** No two of these look alike in handwriting. */
const SYMBOLS = '0123456789ACEFHJKMNPRTVWXY';
/** Bytes from here up would favour the first symbols. */
const FAIR_BYTES = 256 - (256 % SYMBOLS.length);

/** Each symbol, then what passes for it: Latin, Cyrillic and Greek letters, and Arabic, Persian and Devanagari digits. */
const LOOK_ALIKES = [
  '0ODQ\u041e\u039f\u0660\u06f0\u0966',
  '1IL|\u0406\u0399\u0661\u06f1\u0967',
  '2Z\u0396\u0662\u06f2\u0968',
  '3\u0417\u0663\u06f3\u0969',
  '4\u0664\u06f4\u096a',
  '5S\u0665\u06f5\u096b',
  '6G\u0666\u06f6\u096c',
  '7\u0667\u06f7\u096d',
  '8B\u0412\u0392\u0668\u06f8\u096e',
  '9\u0669\u06f9\u096f',
  'A\u0410\u0391',
  'C\u0421',
  'E\u0415\u0395',
  'H\u041d\u0397',
  'K\u041a\u039a',
  'M\u041c\u039c',
  'N\u039d',
  'P\u0420\u03a1',
  'T\u0422\u03a4',
  'VU',
  'X\u0425\u03a7',
  'Y\u0423\u03a5',
];

export function newRecoveryCode(crypto: Pick<Crypto, 'random'>): string {
  let code = '';
  while (code.length < CODE_LENGTH) {
    for (const byte of crypto.random(CODE_LENGTH - code.length)) {
      if (byte < FAIR_BYTES) code += SYMBOLS.charAt(byte % SYMBOLS.length);
    }
  }
  return code;
}

export function groupsOf(code: string): string[] {
  return code.match(/.{4}/g) ?? [];
}

/** The code that was meant, whatever the case, the spacing and the keyboard. */
export function readRecoveryCode(typed: string): string {
  const characters = typed
    .normalize('NFKD')
    .toUpperCase()
    .match(/[\p{L}\p{N}|]/gu);
  return (characters ?? [])
    .map(found => LOOK_ALIKES.find(set => set.includes(found))?.[0] ?? found)
    .join('');
}
