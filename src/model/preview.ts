import { isBlank } from './content';
import { fold } from './fold';
import type { Preview } from './listing';
import type { Body, ChecklistItem } from './note';
import { findHits, wordsOf } from './search';
import { cleanText, cutAt, lengthOf } from './text';

const LINE_LENGTH = 100;
/** How much of a line may stand before a hit, so that the hit still shows in a narrow row. */
const LEAD_IN = 16;

export function previewOf(body: Body): Preview {
  switch (body.type) {
    case 'text':
      return { type: 'text', line: firstLine(body.text) };
    case 'checklist':
      return checklistPreview(body.items);
    case 'audio':
      return { type: 'audio', durationMs: body.clip?.durationMs ?? null };
    case 'sketch':
      return { type: 'sketch', strokes: body.strokes.length };
  }
}

/** The part of a body that a search looks through. */
export function searchableText(body: Body): string {
  switch (body.type) {
    case 'text':
      return body.text;
    case 'checklist':
      return body.items.map(item => item.text).join('\n');
    case 'audio':
    case 'sketch':
      return '';
  }
}

export function excerptOf(body: Body, search: string): string | null {
  const words = wordsOf(search);
  for (const [line] of searchableText(body).matchAll(/\S.*/g)) {
    const folded = fold(line);
    if (!words.some(word => folded.includes(word))) continue;
    const before = line.slice(0, findHits(line, search)[0]?.start ?? 0);
    const skipped = cutAt(before, lengthOf(before) - LEAD_IN).length;
    if (skipped === 0) return firstLine(line);
    const wordStart = before.indexOf(' ', skipped - 1) + 1;
    return `…${firstLine(line.slice(wordStart || skipped))}`;
  }
  return null;
}

function firstLine(text: string): string {
  const line = /\S.{0,400}/.exec(text)?.[0] ?? '';
  return cutAt(cleanText(line), LINE_LENGTH).trimEnd();
}

function checklistPreview(items: readonly ChecklistItem[]): Preview {
  let done = 0;
  let open = '';
  for (const { checked, text } of items) {
    if (checked) done++;
    else if (open.length < LINE_LENGTH && !isBlank(text)) {
      open += (open && ', ') + firstLine(text);
    }
  }
  return {
    type: 'checklist',
    done,
    total: items.length,
    open: firstLine(open),
  };
}
