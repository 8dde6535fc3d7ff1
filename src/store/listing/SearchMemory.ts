import type { Cursor } from '../NoteStore';
import type { Entry } from './walk';

const REMEMBERED = 64;

/** How far a search has come: `hits` holds every match up to `reached`. */
export interface Progress {
  readonly scope: string;
  readonly words: readonly string[];
  readonly hits: readonly Entry[];
  readonly reached: Cursor | null;
  /** How many whole slices of the list lie behind. */
  readonly slices: number;
  readonly ended: boolean;
}

/** What recent searches found out. It holds only until a note changes. */
export class SearchMemory {
  private searches: Progress[] = [];
  private sifted: { word: string; keys: readonly number[] | null }[] = [];

  keep(progress: Progress): void {
    const others = this.searches.filter(
      old =>
        old.scope !== progress.scope ||
        old.words.join(' ') !== progress.words.join(' '),
    );
    this.searches = [progress, ...others].slice(0, REMEMBERED);
  }

  /** The closest search that these words narrow. */
  wider(scope: string, words: readonly string[]): Progress | undefined {
    return this.searches
      .filter(old => old.scope === scope && narrows(words, old.words))
      .sort((a, b) => b.words.join().length - a.words.join().length)[0];
  }

  keepSifted(word: string, keys: readonly number[] | null): void {
    this.sifted = [{ word, keys }, ...this.sifted].slice(0, REMEMBERED);
  }

  hasSifted(word: string): boolean {
    return this.sifted.some(old => old.word === word);
  }

  /** The fewest notes among which every match of these words is known to be. */
  candidates(words: readonly string[]): readonly number[] | undefined {
    return this.sifted
      .flatMap(({ word, keys }) =>
        keys && narrows(words, [word]) ? [keys] : [],
      )
      .sort((a, b) => a.length - b.length)[0];
  }
}

/** True when every note that matches `words` also matches `earlier`. */
export function narrows(
  words: readonly string[],
  earlier: readonly string[],
): boolean {
  return earlier.every(old => words.some(word => word.includes(old)));
}
