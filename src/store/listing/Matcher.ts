import type { SqlStatement, SqlValue } from '../../ports/sql';
import type { Connection, Turn } from '../Connection';
import { settle, staleNotes } from '../derived';
import { searchWordsOf } from '../searchWords';
import { signatureTests } from '../signature';
import { LIST, statement } from '../statements';

/** A condition on a column named `candidate`, which holds a note's key. */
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
      where: `iif(candidate IN ${LIST}, candidate IN ${LIST}, ${stored.where})`,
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

/** The words that get a test of their own. The longest is likely the rarest, and spares the others. */
export function tellingWords(words: readonly string[]): string[] {
  return words
    .filter(word => word.length <= LONGEST_PATTERN)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_PATTERNS);
}

/** What follows FROM. A part's words are fetched only if its signature passes. */
export function rowsWith(word: string): SqlStatement {
  const pattern = `*${word.replace(/[*?[]/g, '[$&]')}*`;
  const tests = signatureTests(word);
  if (tests.length === 0)
    return statement('search WHERE words GLOB ?', pattern);
  return statement(
    `signatures AS passed WHERE ${tests.join(' AND ')}
     AND (SELECT words GLOB ? FROM search WHERE note = passed.note AND part = passed.part)`,
    pattern,
  );
}

function storedMatch(words: readonly string[]): Match {
  const telling = tellingWords(words);
  const rows = telling.map(rowsWith);
  const tests = rows.map(({ sql }) => hasRow(sql));
  const params = rows.flatMap(row => row.params ?? []);
  const rest = words.filter(word => !telling.includes(word));
  if (rest.length > 0) {
    tests.push(
      `NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT ${hasRow('search WHERE instr(words, atom)')})`,
    );
    params.push(JSON.stringify(rest));
  }
  return { where: tests.join(' AND '), params };
}

function hasRow(rows: string): string {
  return `EXISTS (SELECT 1 FROM ${rows} AND note = candidate)`;
}
