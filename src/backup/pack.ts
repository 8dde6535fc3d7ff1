import type { ClipStream } from '../audio/vault';
import { pipe, type ByteSink, type ByteSource } from '../model/bytes';
import { clipFileOf } from '../model/content';
import type { NoteHead } from '../model/note';
import { clipPath } from '../model/paths';
import { SealBroken } from '../ports/sealer';
import type { Snapshot } from '../store/transfer/Transfer';
import { NOWHERE } from '../streams/digest';
import { requireRoom } from '../streams/files';
import { stopIfCancelled, type Watch } from '../streams/watch';
import { ArchiveWriter } from './ArchiveWriter';
import type { Needs } from './needs';
import type { Summary } from './schemas';

/** For the progress bar, a note takes about as long as this many bytes of a recording. */
const NOTE_WEIGHT = 16 * 1024;

/** What was already unreadable on the phone, which must not keep the rest from being backed up. */
export interface LeftOut {
  readonly note: NoteHead;
  readonly part: 'note' | 'recording';
}

/** Writes a snapshot and its recordings as an archive. */
export async function pack(
  needs: Needs,
  { snapshot, summary }: { snapshot: Snapshot; summary: Summary },
  sink: ByteSink,
  { signal, onProgress }: Watch,
): Promise<LeftOut[]> {
  const { crypto, files, vault } = needs;
  let recorded = 0;
  for (const file of await snapshot.clipFiles()) {
    recorded += (await files.size(clipPath(file))) ?? 0;
  }
  await requireRoom(files, recorded);

  let done = 0;
  function advance(weight: number) {
    stopIfCancelled(signal);
    done += weight;
    onProgress?.(done / (recorded + summary.notes * NOTE_WEIGHT));
  }

  const watched =
    (source: ByteSource): ByteSource =>
    async () => {
      const piece = await source();
      advance(piece?.length ?? 0);
      return piece;
    };

  async function recordingOf(
    note: NoteHead,
    file: string,
  ): Promise<ClipStream | null> {
    if (note.locked && !(await sealHolds(needs, note.id, file))) return null;
    const clip = await vault.read(note.id, file);
    return clip && { ...clip, source: watched(clip.source) };
  }

  const leftOut: LeftOut[] = [];
  const writer = new ArchiveWriter(crypto, sink, summary);
  await writer.start(await snapshot.settings(), await snapshot.categories());
  for await (const { head: note, body } of snapshot.notes()) {
    const file = body && clipFileOf(body);
    const recording = file ? await recordingOf(note, file) : null;
    const written = body && (await writer.note(note, body, recording));
    if (!written) leftOut.push({ note, part: 'note' });
    else if (file && !recording) leftOut.push({ note, part: 'recording' });
    advance(NOTE_WEIGHT);
  }
  await writer.end();
  return leftOut;
}

/** Reads a sealed clip through beforehand, since an entry that has been begun cannot be taken back. */
async function sealHolds({ vault }: Needs, noteId: string, file: string) {
  try {
    const clip = await vault.read(noteId, file);
    if (clip) await pipe(clip.source, NOWHERE);
    return true;
  } catch (error) {
    if (error instanceof SealBroken) return false;
    throw error;
  }
}
