import { AUDIO_FOLDER, isSealed, sealedName } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import { SPARE_COPY, type Clips } from '../store/NoteStore';

/** A kill while sealing or unsealing leaves one recording in two files. Of a take, the sealed one stays. */
export async function dropSpareCopies(
  clips: Clips,
  files: PrivateFiles,
): Promise<void> {
  const takes = await clips.unfinished();
  if (takes.length === 0) return;
  const onDisk = new Set(await files.list(AUDIO_FOLDER));
  const placed = new Set([
    ...(await clips.held()),
    ...(await clips.discarded()),
  ]);

  for (const { file, noteId } of takes) {
    const twin = sealedName(file);
    if (onDisk.has(twin) && !placed.has(twin)) {
      await clips.begin({ file: twin, noteId });
    }
    const neverWritten = isSealed(file) && !onDisk.has(file);
    if (onDisk.has(twin) || neverWritten || noteId === SPARE_COPY) {
      await clips.discard(file);
    }
  }
}
