/**
 * A signature has a bit for each run of three characters in some words, and for
 * each character other than a to z. Words that contain a search word have all of
 * its bits, so a search reads few others. Signatures are stored: a change here
 * needs a migration.
 */
const COLUMNS = 32;
const BITS = COLUMNS * 64;
/** Keeps as many of a hash's top bits as it takes to name one of `BITS`. */
const SHIFT = Math.clz32(BITS - 1);

const SPACE = 0x20;
const [A, Z] = [0x61, 0x7a];
/** From here on, as in Chinese, Japanese and Korean, one character says enough, and runs would only crowd the bits. */
const IDEOGRAPHS = 0x2e80;
/** 2^32 over the golden ratio, which scatters neighbouring numbers. */
const SCATTER = 0x9e3779b1;

export const SIGNATURE_COLUMNS = Array.from(
  { length: COLUMNS },
  (_, index) => `s${index}`,
);

/** One number for each of `SIGNATURE_COLUMNS`. Spaces part the words. */
export function signatureOf(words: string): BigInt64Array {
  const bytes = new Uint8Array(BITS / 8);
  const { imul } = Math;
  let run = 0;
  let wordLength = 0;
  // It runs on every stored character without a JIT, so the two marks are spelt out.
  for (let at = 0; at < words.length; at++) {
    const code = words.charCodeAt(at);
    if (code === SPACE) {
      wordLength = 0;
      continue;
    }
    run = ((run & 0xfffff) << 10) | (code & 0x3ff);
    if (++wordLength >= 3 && code < IDEOGRAPHS) {
      const bit = imul(run, SCATTER) >>> SHIFT;
      bytes[bit >> 3]! |= 1 << (bit & 7);
    }
    if (code < A || code > Z) {
      const bit = imul(code, SCATTER) >>> SHIFT;
      bytes[bit >> 3]! |= 1 << (bit & 7);
    }
  }
  return new BigInt64Array(bytes.buffer);
}

/** SQL conditions that hold for the signature of any words that contain this one. */
export function signatureTests(word: string): string[] {
  const tests: string[] = [];
  signatureOf(word).forEach((bits, index) => {
    if (bits) tests.push(`s${index} & ${bits} = ${bits}`);
  });
  return tests;
}
