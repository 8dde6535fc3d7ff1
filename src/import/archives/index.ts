import { pipe } from '../../model/bytes';
import { isTar } from '../../streams/tar/header';
import { readTar } from '../../streams/tar/read';
import { startOf, type Entry, type StoredEntry } from '../entry';
import { checkFileSize, checkNoteCount, Refused } from '../remarks';
import type { Spool } from '../Spool';
import { inflated } from './inflate';
import { isZip, listZip } from './zip';

/** A note may come with a twin in another format, attachments and links to its tags. */
const ENTRIES_PER_NOTE = 5;
/** What computers and apps leave in a folder for themselves. */
const HIDDEN = /(^|\/)(__MACOSX\/|\.(?![./])|Thumbs\.db$|desktop\.ini$)/i;
/** Keep names a file after its note, whose title may start with a dot. */
const DOTTED_NOTE = /^[^.]*\/\.(?!_)[^/]*\.json$/i;

export function isArchive(start: Uint8Array): boolean {
  return isZip(start) || isGzip(start) || isTar(start);
}

/** The files in a zip, a tar or a gzipped tar. */
export async function entriesOf(
  file: StoredEntry,
  spool: Spool,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let count = 0;
  let size = 0;

  function found(entry: Entry) {
    checkNoteCount(++count / ENTRIES_PER_NOTE);
    checkFileSize((size += entry.size));
    const name = entry.name.replaceAll('\\', '/');
    const hidden = HIDDEN.test(name) && !DOTTED_NOTE.test(name);
    if (!hidden && !name.endsWith('/')) entries.push({ ...entry, name });
  }

  const start = await startOf(file);
  if (isZip(start)) await listZip(file, found);
  else await listTar(isGzip(start) ? gunzipped(file) : file, spool, found);
  return entries;
}

function isGzip([first, second]: Uint8Array): boolean {
  return first === 0x1f && second === 0x8b;
}

function gunzipped(file: Entry): Entry {
  return { ...file, open: () => inflated(file.open(), 'gzip', checkFileSize) };
}

/** A tar can only be read from its start, so its contents go to a file that can be read anywhere. */
async function listTar(
  file: Entry,
  spool: Spool,
  found: (entry: Entry) => void,
): Promise<void> {
  if (!isTar(await startOf(file))) throw new Refused({ key: 'unknown' });
  const contents: StoredEntry = await spool.write(file.name, async sink => {
    const append = { write: sink.write, end: () => Promise.resolve() };
    let written = 0;
    for await (const { name, kind, size, source } of readTar(file.open())) {
      if (kind !== 'file') continue;
      const offset = written;
      found({ name, size, open: () => contents.range(offset, size) });
      await pipe(source, append);
      written += size;
    }
    await sink.end();
  });
}
