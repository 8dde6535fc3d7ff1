import { ENTRIES, FORMAT, ROOT } from '../backup/format';
import type { ByteSink } from '../model/bytes';
import { endTar, writeTarFile } from '../streams/tar/write';
import { baseNameOf, textOf, type Entry } from './entry';
import { Refused } from './remarks';

/** The length leaves room for `ROOT` in a tar header. */
const LISTED_NAME = /^[\da-f]{64} {2}([\w./-]{1,80})$/gm;

/** The files of one of our backups that was unpacked and packed again, back in their order. Null for any other archive. */
export async function backupIn(
  entries: readonly Entry[],
): Promise<Entry[] | null> {
  const manifest = entries.find(
    ({ name }) => baseNameOf(name) === ENTRIES.checksums,
  );
  if (!manifest) return null;
  const folder = manifest.name.slice(0, -ENTRIES.checksums.length);
  const byName = new Map(entries.map(entry => [entry.name, entry]));
  const summary = byName.get(folder + ENTRIES.summary);
  if (!summary || !(await textOf(summary)).includes(FORMAT)) return null;

  const listed = (await textOf(manifest)).matchAll(LISTED_NAME);
  const names = Array.from(listed, ([, name = '']) => name);
  return [...new Set([...names, ENTRIES.checksums])].map(name => {
    const entry = byName.get(folder + name);
    if (!entry) throw new Refused({ key: 'damaged' });
    return { ...entry, name: ROOT + name };
  });
}

/** The restore checks the result as it does any backup. */
export async function packBackup(
  entries: readonly Entry[],
  sink: ByteSink,
): Promise<void> {
  for (const entry of entries) {
    await writeTarFile(sink, { ...entry, source: entry.open() }, 0);
  }
  await endTar(sink);
}
