import type { ByteSource } from '../model/bytes';
import type { Note } from '../model/note';
import { extensionOf } from '../model/paths';
import { stopIfCancelled, type Watch } from '../streams/watch';
import type { BackupFile } from './backupFile';
import type { Needs } from './needs';
import type { Tally } from './staging/arrival';
import { openStaging, type Staging } from './staging/staging';

const READING_SHARE = 0.95;

/** Merges a backup into the notebook, or else changes nothing. Once its progress is 1 it cannot be cancelled. */
export async function restore(
  needs: Needs,
  file: BackupFile,
  watch: Watch = {},
): Promise<Tally> {
  const { signal, onProgress } = watch;
  const reading = {
    signal,
    onProgress: (share: number) => onProgress?.(share * READING_SHARE),
  };
  const staging = await openStaging(needs, 'backup');
  try {
    const settings = await file.read(reading, {
      category: category => staging.addCategory(category),
      async note(note, recording) {
        stopIfCancelled(signal);
        await staging.add(
          recording ? await withClip(staging, note, recording) : note,
        );
      },
    });
    stopIfCancelled(signal);
    onProgress?.(1);
    return await staging.commit(settings);
  } finally {
    await staging.close();
  }
}

/** Of the name that the backup gives, only the extension is used. */
async function withClip(
  staging: Staging,
  note: Note,
  recording: ByteSource,
): Promise<Note> {
  const { body } = note;
  if (body.type !== 'audio' || !body.clip) return note;
  const extension = extensionOf(body.clip.file);
  const { file } = await staging.addClip(note, extension, recording);
  return { ...note, body: { ...body, clip: { ...body.clip, file } } };
}
