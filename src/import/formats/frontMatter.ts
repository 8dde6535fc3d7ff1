import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import * as v from 'valibot';
import { flag, momentOf } from '../fields';
import type { FoundNote } from '../format';

/** The parser's time grows faster than its input. */
const LONGEST = 16 * 1024;
const BLOCK = /^\n*---[ \t]*\n([^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n+|$)/;
const BEFORE_KEY = /\n(?=[^\s\]}-])/;

/** Takes the fields that a note has a place for. Any others stay at the top of its text. */
export function frontMatterOf(text: string): FoundNote {
  const [block, source] = BLOCK.exec(text.slice(0, LONGEST)) ?? [];
  if (!block || !source || !entriesOf(source)) return { title: '', body: text };

  const pairs = new Set(source.split(BEFORE_KEY).map(pairOf));
  function take<T>(key: RegExp, read: (value: unknown) => T | undefined) {
    for (const pair of pairs) {
      const value = key.test(pair.key) ? read(pair.value) : undefined;
      if (value === undefined) continue;
      pairs.delete(pair);
      return value;
    }
    return undefined;
  }

  const fields = {
    title: take(/^title$/i, wordsOf) ?? '',
    labels: take(/^tags$/i, labelsOf),
    pinned: take(/^pinned$/i, flagOf),
    archived: take(/^archived$/i, flagOf),
    createdAt: take(/^(created(_?at)?|date)$/i, dateOf),
    updatedAt: take(/^(updated|modified)(_?at)?$/i, dateOf),
  };
  const others = [...pairs].map(pair => pair.source.trimEnd());
  const body = [others.filter(Boolean).join('\n'), text.slice(block.length)];
  return { ...fields, body: body.filter(Boolean).join('\n\n') };
}

/** Null for anything but a YAML mapping. */
function entriesOf(source: string): [string, unknown][] | null {
  try {
    // In this schema every value is a string, so a title of 007 keeps its zeros.
    const data = load(source, { schema: FAILSAFE_SCHEMA });
    const isMapping = data && typeof data === 'object' && !Array.isArray(data);
    return isMapping ? Object.entries(data) : null;
  } catch {
    return null;
  }
}

function pairOf(source: string): {
  source: string;
  key: string;
  value: unknown;
} {
  const entries = entriesOf(source);
  const [key = '', value] = (entries?.length === 1 && entries[0]) || [];
  return { source, key, value: value ?? '' };
}

function wordsOf(node: unknown): string | undefined {
  return typeof node === 'string' ? node : undefined;
}

function flagOf(node: unknown): boolean {
  return v.parse(flag, wordsOf(node));
}

/** A bare number could be a year, or a count of anything. */
function dateOf(node: unknown): number | undefined {
  const words = wordsOf(node) ?? '';
  return /^\d{4}(\D\d\d\D|\d{4}(T|$))/.test(words)
    ? momentOf(words)
    : undefined;
}

function labelsOf(node: unknown): string[] | undefined {
  if (!Array.isArray(node)) return wordsOf(node)?.split(',');
  const labels = node.map(wordsOf);
  return labels.every(label => label !== undefined) ? labels : undefined;
}
