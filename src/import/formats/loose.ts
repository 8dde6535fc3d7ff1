import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isPicture, isSound, startOf, textOf, type Entry } from '../entry';
import { jsonIn } from '../fields';
import type { FoundNote } from '../format';
import { recordingIn } from '../recordings';
import { Refused } from '../remarks';
import { textNote, titleFromName } from './text';

/** Markup and documents, which would come in as their source. */
const NOT_PROSE = /^\s*(<|\{|\[\s*[{\]]|%PDF)/;

export function isTextName(name: string): boolean {
  return /\.(txt|text|md|markdown|mdown|mkd)$/i.test(name);
}

/** A file that is part of no app's export. Text under another extension counts only if the user picked it. */
export async function looseNote(
  entry: Entry,
  origin: 'picked' | 'archived',
  untitled: readonly string[],
): Promise<FoundNote> {
  const { name } = entry;
  if (!isTextName(name)) {
    if (isPicture(name)) throw new Refused({ key: 'image' });
    if (await recordingIn(entry)) {
      const title = titleFromName(name, untitled);
      return { title, body: '', attachments: [{ name, entry }] };
    }
    if (isSound(name)) throw new Refused({ key: 'recording' });
    if (/\.(json|enex)$/i.test(name)) {
      const sound = jsonIn(await proseOf(entry)) !== undefined;
      throw new Refused({ key: sound ? 'unknown' : 'damaged' });
    }
    const start = legacyHookDecode(await startOf(entry), 'utf-8');
    const foreign =
      NOT_PROSE.test(start) ||
      start.includes('\0') ||
      /\.(zip|jex|tar|t?gz|age|xml)$/i.test(name);
    if (foreign || origin === 'archived') throw new Refused({ key: 'unknown' });
  }
  return textNote(name, await proseOf(entry), untitled);
}

async function proseOf(entry: Entry): Promise<string> {
  const text = await textOf(entry);
  if (text.includes('\0')) throw new Refused({ key: 'notText' });
  if (text.trim() === '') throw new Refused({ key: 'empty' });
  return text;
}
