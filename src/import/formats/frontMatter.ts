import * as v from 'valibot';
import { isMap, isScalar, isSeq, parseDocument } from 'yaml';
import { flag, momentOf } from '../fields';
import type { FoundNote } from '../format';

/** The parser's time grows faster than its input. */
const LONGEST = 16 * 1024;
const BLOCK = /^\n*---[ \t]*\n([^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n+|$)/;

/** Takes the fields that a note has a place for. Any others stay at the top of its text. */
export function frontMatterOf(text: string): FoundNote {
  const [block, source] = BLOCK.exec(text.slice(0, LONGEST)) ?? [];
  // In this schema every value is a string, so a title of 007 keeps its zeros.
  const yaml = source && parseDocument(source, { schema: 'failsafe' });
  if (!block || !yaml || yaml.errors.length > 0 || !isMap(yaml.contents)) {
    return { title: '', body: text };
  }

  const pairs = new Set(yaml.contents.items);
  function take<T>(key: RegExp, read: (value: unknown) => T | undefined) {
    for (const pair of pairs) {
      const value = key.test(wordsOf(pair.key) ?? '')
        ? read(pair.value)
        : undefined;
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
  const others = [...pairs].map(({ key, value }) =>
    source.slice(key?.range[0], (value ?? key)?.range[2]).trimEnd(),
  );
  const body = [others.join('\n'), text.slice(block.length)];
  return { ...fields, body: body.filter(Boolean).join('\n\n') };
}

function wordsOf(node: unknown): string | undefined {
  return isScalar(node) && typeof node.value === 'string'
    ? node.value
    : undefined;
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
  if (!isSeq(node)) return wordsOf(node)?.split(',');
  const labels = node.items.map(wordsOf);
  return labels.every(label => label !== undefined) ? labels : undefined;
}
