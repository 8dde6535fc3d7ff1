import { encryptTo } from '../encryption/age';
import { writeWhole } from '../export/folder';
import { createNamer } from '../export/names';
import { isoOf } from '../model/time';
import type { ChosenFolder } from '../ports/folders';
import { fileSink } from '../streams/files';
import { Scratch } from '../streams/Scratch';
import { stopIfCancelled, type Watch } from '../streams/watch';
import { openWithKey } from './backupFile';
import { faultOf, MustBeEncrypted, NotReadBack } from './faults';
import { recordBackup } from './history';
import type { Needs } from './needs';
import { pack, type LeftOut } from './pack';

/** The share of the progress bar that writing takes. Reading back takes the rest. */
export const WRITING_SHARE = 0.6;

export interface BackupRequest extends Watch {
  readonly folder: ChosenFolder;
  /** Null for a backup that is not encrypted. */
  readonly passphrase: string | null;
}

export interface BackupResult {
  readonly fileName: string;
  readonly notes: number;
  readonly leftOut: readonly LeftOut[];
  /** An edit that would not save is not in it. */
  readonly lacksEdits: boolean;
}

/** On a failure the folder is left as it was. */
export function backUp(
  needs: Needs,
  request: BackupRequest,
): Promise<BackupResult> {
  const scratch = new Scratch(needs.files);
  return needs.gate.runExclusive(() =>
    writeAndCheck(needs, request, scratch).finally(() => scratch.clear()),
  );
}

async function writeAndCheck(
  needs: Needs,
  request: BackupRequest,
  scratch: Scratch,
) {
  const { folder, passphrase, signal } = request;
  const lacksEdits = !(await needs.drafts.flushAll());
  const time = needs.clock.now();
  const { path, fileKey, ...result } = await write(
    needs,
    request,
    scratch,
    time,
  );

  const nameFor = createNamer(await folder.list());
  const extension = passphrase === null ? 'tar' : 'tar.age';
  const fileName = nameFor(`privacy-notes-${localStamp(time)}`, extension);
  stopIfCancelled(signal);
  await writeWhole(folder, fileName, async () => {
    await folder.writeCopy(fileName, path);
    await scratch.remove(path);
    await readBack(
      needs,
      request,
      { fileName, fileKey },
      scratch.newPath('bin'),
    );
  });
  // The file is sound even if there is no room left to note that down.
  await Promise.allSettled([recordBackup(needs, time)]);
  return { ...result, fileName, lacksEdits };
}

async function write(
  needs: Needs,
  { passphrase, signal, onProgress }: BackupRequest,
  scratch: Scratch,
  time: number,
) {
  const { crypto, files, store } = needs;
  const copyPath = scratch.newPath('db');
  const snapshot = await store.transfer.snapshot(copyPath);
  try {
    const summary = { createdAt: isoOf(time), ...(await snapshot.counts()) };
    if (summary.lockedNotes > 0 && passphrase === null) {
      throw new MustBeEncrypted('Locked notes never leave in plain');
    }
    const path = scratch.newPath('bin');
    const disk = fileSink(files, path);
    const sink =
      passphrase === null
        ? { ...disk, fileKey: null }
        : await encryptTo(crypto, passphrase, disk);
    const leftOut = await pack(needs, { snapshot, summary }, sink, {
      signal,
      onProgress: share => onProgress?.(share * WRITING_SHARE),
    });
    const lost = leftOut.filter(({ part }) => part === 'note');
    return {
      path,
      fileKey: sink.fileKey,
      leftOut,
      notes: summary.notes - lost.length,
    };
  } finally {
    await Promise.allSettled([snapshot.close()]);
    await scratch.remove(copyPath);
  }
}

/** Goes through every check of a restore, so a backup that counts is one that a restore accepts. */
async function readBack(
  needs: Needs,
  { folder, signal, onProgress }: BackupRequest,
  { fileName, fileKey }: { fileName: string; fileKey: Uint8Array | null },
  path: string,
) {
  try {
    stopIfCancelled(signal);
    await folder.readCopy(fileName, path);
    const file = await openWithKey(needs, path, fileKey);
    await file.read({
      signal,
      onProgress: share =>
        onProgress?.(WRITING_SHARE + share * (1 - WRITING_SHARE)),
    });
  } catch (cause) {
    if (['cancelled', 'full'].includes(faultOf(cause))) throw cause;
    throw new NotReadBack('The copy is not sound', { cause });
  }
}

/** "2027-01-08-1730", which sorts by time in every language. */
function localStamp(time: number): string {
  const local = time - new Date(time).getTimezoneOffset() * 60_000;
  return isoOf(local).slice(0, 16).replace('T', '-').replace(':', '');
}
