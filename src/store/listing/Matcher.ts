import type { SqlValue } from '../../ports/sql';
import type { Connection, Turn } from '../Connection';
import { searchWordsOf, settle, staleNotes } from '../derived';
import { LIST } from '../statements';

/** A condition on a row of the `search` table. */
export interface Match {
  readonly where: string;
  readonly params: readonly SqlValue[];
}

/** GLOB is the faster test, but SQLite limits a pattern's length and a condition's depth. */
const MOST_PATTERNS = 8;
const LONGEST_PATTERN = 1000;

/** Turns search words into SQL, once the stored words have caught up with the saves. */
export class Matcher {
  private checkedAt = -1;
  /** The current words of notes whose stored ones could not be rewritten, as on a full disk. */
  private unwritten: { key: number; words: string }[] = [];

  constructor(private readonly connection: Connection) {}

  async match(turn: Turn, words: readonly string[]): Promise<Match> {
    if (this.checkedAt !== this.connection.revision) await this.catchUp(turn);
    const stored = storedMatch(words);
    if (this.unwritten.length === 0) return stored;
    const matching = this.unwritten.filter(note =>
      words.every(word => note.words.includes(word)),
    );
    const keys = [this.unwritten, matching].map(notes =>
      JSON.stringify(notes.map(note => note.key)),
    );
    return {
      where: `iif(note IN ${LIST}, note IN ${LIST}, ${stored.where})`,
      params: [...keys, ...stored.params],
    };
  }

  private async catchUp(turn: Turn): Promise<void> {
    const stale = await settle(turn).then(
      () => [],
      () => staleNotes(turn),
    );
    this.unwritten = stale.map(({ row, title, body }) => ({
      key: row.k,
      words: searchWordsOf(title, body),
    }));
    this.checkedAt = this.connection.revision;
  }
}

function storedMatch(words: readonly string[]): Match {
  const tests: string[] = [];
  const params: string[] = [];
  const rest: string[] = [];
  // The longest word is likely the rarest, and spares the other tests.
  for (const word of [...words].sort((a, b) => b.length - a.length)) {
    if (tests.length < MOST_PATTERNS && word.length <= LONGEST_PATTERN) {
      tests.push('words GLOB ?');
      params.push(`*${word.replace(/[*?[]/g, '[$&]')}*`);
    } else {
      rest.push(word);
    }
  }
  if (rest.length > 0) {
    tests.push(
      'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(words, atom) = 0)',
    );
    params.push(JSON.stringify(rest));
  }
  return { where: tests.join(' AND '), params };
}
