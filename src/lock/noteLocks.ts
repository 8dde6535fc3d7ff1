import type { Audio } from '../audio';
import type { Drafts } from '../editing/drafts';
import type { Clip, NoteHead } from '../model/note';
import { AUDIO_FOLDER, clipPath, isSealed } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import { SealBroken } from '../ports/sealer';
import { SPARE_COPY, type NoteStore } from '../store/NoteStore';
import { requireRoom } from '../streams/files';
import type { OnProgress } from '../streams/watch';
import { nameForCopy, type SealingVault } from './vault';

export interface NoteLockNeeds {
  readonly store: NoteStore;
  readonly drafts: Drafts;
  readonly audio: Audio;
  readonly files: PrivateFiles;
  readonly vault: SealingVault;
}

export class NotesDamaged extends SealBroken {
  constructor(readonly notes: readonly NoteHead[]) {
    super('Some locked notes do not open');
  }
}

/** Each note changes in one write. Those that do not open are left as they are, and thrown as `NotesDamaged` at the end. */
export async function setNotesLocked(
  needs: NoteLockNeeds,
  ids: readonly string[],
  locked: boolean,
  onProgress?: OnProgress,
): Promise<void> {
  const { store, drafts, audio } = needs;
  const heads = await store.notes.heads(ids);
  const changing = heads.filter(note => note.locked !== locked);
  const damaged: NoteHead[] = [];
  for (const [index, note] of changing.entries()) {
    await audio.recording.finish(note.id);
    try {
      await drafts.relock(note.id, locked, () =>
        setLocked(needs, note, locked),
      );
    } catch (error) {
      if (!(error instanceof SealBroken)) throw error;
      damaged.push(note);
    }
    onProgress?.((index + 1) / changing.length);
  }
  if (damaged.length > 0) throw new NotesDamaged(damaged);
}

async function setLocked(
  needs: NoteLockNeeds,
  { id, type }: NoteHead,
  locked: boolean,
): Promise<void> {
  const { store, vault } = needs;
  const clip = type === 'audio' && (await clipToConvert(needs, id, locked));
  if (!clip) return store.notes.setLocked(id, locked);

  const file = nameForCopy(clip.file);
  await store.clips.begin({ file, noteId: SPARE_COPY });
  try {
    await vault.copy(clip.file, file);
    await store.notes.setLocked(id, locked, { ...clip, file });
  } catch (error) {
    await Promise.allSettled([removeSpare(needs, file)]);
    throw error;
  }
}

async function clipToConvert(
  { store, files }: NoteLockNeeds,
  id: string,
  locked: boolean,
): Promise<Clip | null> {
  const body = (await store.notes.get(id))?.body;
  const clip = body?.type === 'audio' ? body.clip : null;
  if (!clip || isSealed(clip.file) === locked) return null;
  const size = await files.size(clipPath(clip.file));
  if (size === null) return null;
  await requireRoom(files, size);
  return clip;
}

/** Not left to the sweeper, which a full disk would keep from ever hearing of a plain copy. */
async function removeSpare({ store, files }: NoteLockNeeds, file: string) {
  if ((await store.clips.held()).includes(file)) return;
  await files.remove(clipPath(file));
  await store.clips.discard(file);
}

/** Resolves only once nothing that is worth keeping needs the key. */
export async function unlockEverything(
  needs: NoteLockNeeds,
  onProgress?: OnProgress,
): Promise<void> {
  const { notes, clips } = needs.store;
  await setNotesLocked(needs, await notes.lockedIds(), false, onProgress);

  const spare = new Set(await clips.discarded());
  for (const { file, noteId } of await clips.unfinished()) {
    if (noteId === SPARE_COPY) spare.add(file);
  }
  const onDisk = await needs.files.list(AUDIO_FOLDER);
  const left = [
    ...onDisk.filter(file => isSealed(file) && !spare.has(file)),
    ...(await notes.lockedIds()),
  ];
  if (left.length > 0) throw new Error('Something is still sealed');
}
