import { fromBase64 } from '@exodus/bytes/base64.js';
import { DataDamaged } from '../model/bytes';
import type { Entry } from './entry';
import { IMPORT_LIMITS } from './limits';
import { wrappingOf } from './recordings';
import { checkTextSize } from './remarks';

/** Both are whole groups of four letters. */
const START_LETTERS = 16;
const PIECE_LETTERS = 256 * 1024;

/** A file written into an export as base64. Only what may be a recording is held. */
export class Embedded {
  private letters = '';
  private wanted = true;

  add(text: string): this {
    if (!this.wanted) return this;
    const judged = this.letters.length >= START_LETTERS;
    this.letters += text.replace(/\s+/g, '');
    if (this.letters.length > IMPORT_LIMITS.textBytes) this.wanted = false;
    if (!judged && this.letters.length >= START_LETTERS) {
      const start = this.letters.slice(0, START_LETTERS);
      if (!wrappingOf(decode(start) ?? new Uint8Array())) {
        this.letters = start;
        this.wanted = false;
      }
    }
    return this;
  }

  /** Undefined when the export holds no data for it. */
  entry(name: string): Entry | undefined {
    const { letters } = this;
    if (letters === '') return undefined;
    return {
      name,
      size: letters.length,
      open() {
        checkTextSize(letters.length);
        let at = 0;
        return () => {
          if (at >= letters.length) return Promise.resolve(null);
          const piece = decode(letters.slice(at, (at += PIECE_LETTERS)));
          return piece
            ? Promise.resolve(piece)
            : Promise.reject(new DataDamaged('This is not base64'));
        };
      },
    };
  }
}

function decode(letters: string): Uint8Array | null {
  try {
    return fromBase64(letters);
  } catch {
    return null;
  }
}
