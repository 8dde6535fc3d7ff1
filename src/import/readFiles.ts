import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isBackup } from '../backup/format';
import { entriesOf, isArchive } from './archives';
import { Bundle } from './Bundle';
import {
  inMemoryIfSmall,
  startOf,
  textOf,
  type Entry,
  type StoredEntry,
} from './entry';
import { jsonIn } from './fields';
import type { Candidate, Format } from './format';
import { FORMATS } from './formats';
import { isTextName, looseNote } from './formats/loose';
import type { Reading } from './Reading';
import {
  checkFileSize,
  checkNoteCount,
  reasonOf,
  Refused,
  type Reason,
} from './remarks';
import { backupIn } from './repacked';

const LIKE_JSON = /^\s*(\{\s*["}]|\[\s*[{\]])/;
/** Where an archive gives nothing but these, one line about the archive says it better. */
const FOREIGN: Reason['key'][] = ['unknown', 'image', 'recording'];

/** Feeds every note in the picked files to `reading`. Throws `Cancelled`, and `Refused` past the limit on notes. */
export async function readFiles(
  files: readonly StoredEntry[],
  reading: Reading,
): Promise<void> {
  const picked = new Bundle(files);
  for (const file of files) {
    const loose = await reading.attempt(file.name, async () => {
      const start = await startOf(file);
      if (isBackup(start)) throw new Refused({ key: 'backupAmongOthers' });
      checkFileSize(file.size);
      if (!isArchive(start)) return true;
      await reading.workshop.pace.part(picked.shareOf(file), () =>
        readArchive(file, reading),
      );
      return false;
    });
    if (!loose) picked.take(file);
  }
  await readBundle(picked, reading, 'picked');
}

async function readArchive(file: StoredEntry, reading: Reading) {
  const { notes, remarks } = reading;
  const before = remarks.length;
  const entries = await entriesOf(file, reading.workshop.spool);
  reading.backup = await backupIn(entries);
  if (reading.backup) throw new Refused({ key: 'backupAmongOthers' });
  checkNoteCount(entries.filter(({ name }) => /\.json$/i.test(name)).length);
  await readBundle(new Bundle(entries), reading, 'archived');
  if (reading.notes > notes) return;

  const keys = remarks.slice(before).map(({ reason }) => reason.key);
  if (keys.every(key => FOREIGN.includes(key))) {
    remarks.length = before;
    throw new Refused({ key: 'noNotes' });
  }
  const locks = keys.filter(key => key.startsWith('encrypted'));
  const key = locks.find(lock => lock !== 'encryptedZip') ?? locks[0];
  if (key) {
    remarks.length = before;
    throw new Refused({ key });
  }
}

/** Apps' own files go first, since they say which of the others are attachments or copies. */
async function readBundle(
  bundle: Bundle,
  reading: Reading,
  origin: 'picked' | 'archived',
): Promise<void> {
  const clutter = new Set<RegExp>();
  const faults = new Map<Entry, Reason>();
  const wanted = (entry: Entry) =>
    bundle.isFree(entry) && ![...clutter].some(kind => kind.test(entry.name));

  for (const entry of bundle.entries) {
    if (!wanted(entry)) continue;
    const { file, format, fault } = await examine(entry, bundle);
    if (format) {
      bundle.take(entry);
      if (format.clutter) clutter.add(format.clutter);
      if (format.copies && origin === 'archived') clutter.add(format.copies);
      if (fault) reading.remark(entry.name, adviceFor(fault, format));
      else await read(format, file, reading);
    } else if (fault) faults.set(entry, fault);
  }

  const rest = bundle.entries.filter(wanted);
  checkNoteCount(rest.filter(({ name }) => isTextName(name)).length);
  for (const entry of rest) {
    const note = () => {
      const fault = faults.get(entry);
      if (fault) throw new Refused(fault);
      return looseNote(entry, origin, reading.workshop.untitled);
    };
    await reading.addOne(entry.name, note, bundle.shareOf(entry));
  }
}

/** A file that cannot be read may still be known by its name. */
async function examine(
  entry: Entry,
  bundle: Bundle,
): Promise<{ file: Candidate; format?: Format; fault?: Reason }> {
  try {
    const content = await inMemoryIfSmall(entry);
    const start = legacyHookDecode(await startOf(content), 'utf-8');
    const json = LIKE_JSON.test(start)
      ? jsonIn(await textOf(content))
      : undefined;
    const file = { entry, bundle, start, json };
    return { file, format: await formatOf(file) };
  } catch (error) {
    const file = { entry, bundle, start: '', json: undefined };
    return { file, fault: reasonOf(error), format: await formatOf(file) };
  }
}

async function formatOf(file: Candidate): Promise<Format | undefined> {
  for (const format of FORMATS) {
    if (await format.recognises(file)) return format;
  }
  return undefined;
}

function adviceFor(fault: Reason, { encrypted }: Format): Reason {
  return fault.key === 'encryptedZip' && encrypted ? { key: encrypted } : fault;
}

async function read(format: Format, file: Candidate, reading: Reading) {
  const { entry, bundle } = file;
  const { notes } = reading;
  const remarks = reading.remarks.length;
  const share = format.takesAll ? 1 : bundle.shareOf(entry);
  await reading.workshop.pace.part(share, () =>
    reading.attempt(entry.name, () => format.read(file, reading)),
  );
  if (reading.notes > notes) reading.apps.add(format.app);
  else if (reading.remarks.length === remarks) {
    reading.remark(entry.name, { key: 'noNotes' });
  }
}
