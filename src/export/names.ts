import { utf8fromString } from '@exodus/bytes/utf8.js';
import { cutAt, lengthOf } from '../model/text';

const MAX_BYTES = 200;
/** Direction overrides count as control characters, since they can disguise an extension. */
const ILLEGAL = /[/\\:*?"<>|\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/gu;
const DOTS_AND_SPACES_AT_ENDS = /^[.\s]+|[.\s]+$/g;
const WINDOWS_DEVICE =
  /^(?:con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[0-9¹²³])(?= *(?:\.|$))/i;

/** Gives a file name that no file in the folder has, and that it has not given before. */
export type Namer = (title: string, extension: string) => string;

export function createNamer(existingNames: readonly string[]): Namer {
  const taken = new Set(existingNames.map(identityOf));
  // Counting from 1 each time would be quadratic for thousands of untitled notes.
  const lastCopies = new Map<string, number>();

  return (title, extension) => {
    const stem = title.normalize('NFC').replace(ILLEGAL, '_');
    let name = fit(stem, `.${extension}`);
    const family = identityOf(name);
    let copy = lastCopies.get(family) ?? 1;
    while (taken.has(identityOf(name)))
      name = fit(stem, ` (${++copy}).${extension}`);
    lastCopies.set(family, copy);
    taken.add(identityOf(name));
    return name;
  };
}

function fit(stem: string, ending: string): string {
  const trimmed = stem.replace(DOTS_AND_SPACES_AT_ENDS, '');
  const name = (trimmed.replace(WINDOWS_DEVICE, '$&_') || '_') + ending;
  const excess = utf8fromString(name).length - MAX_BYTES;
  if (excess <= 0) return name;
  // A code point takes four bytes at most.
  return fit(cutAt(trimmed, lengthOf(trimmed) - Math.ceil(excess / 4)), ending);
}

/** Equal for names that some file system takes for one file. Going through both cases folds ß, ẞ and ς. */
function identityOf(name: string): string {
  return name
    .replace(/\p{Cf}|[\ufe00-\ufe0f]/gu, '')
    .normalize('NFD')
    .toLowerCase()
    .toUpperCase()
    .normalize('NFD');
}
