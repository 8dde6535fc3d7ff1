import type { ClipVault } from '../audio/vault';
import { isBlank, newNote } from '../model/content';
import { newId } from '../model/id';
import { LIMITS } from '../model/limits';
import { lengthOf } from '../model/text';
import type { Clock } from '../ports/clock';
import { NoteMissing } from '../store/errors';
import type { NoteStore } from '../store/NoteStore';

interface Needs {
  readonly store: Pick<NoteStore, 'notes' | 'clips'>;
  readonly vault: Pick<ClipVault, 'copy'>;
  readonly clock: Clock;
}

/** The copy has no pin and no reminder. It keeps the old title where `retitle` would pass the limit. */
export async function duplicateNote(
  { store, vault, clock }: Needs,
  id: string,
  retitle: (title: string) => string,
): Promise<void> {
  const note = await store.notes.get(id);
  if (!note) throw new NoteMissing();
  const { body, categoryId, archived, locked } = note;
  const marked = retitle(note.title);
  const title =
    isBlank(note.title) || lengthOf(marked) > LIMITS.title
      ? note.title
      : marked;
  const copy = newNote(
    { title, body, categoryId, archived, locked },
    clock.now(),
  );
  if (body.type !== 'audio' || !body.clip) return store.notes.add([copy]);

  const { clip } = body;
  const file = newId() + clip.file.slice(clip.file.indexOf('.'));
  await store.clips.begin({ file, noteId: copy.id });
  try {
    await vault.copy(clip.file, file);
    await store.notes.add([
      { ...copy, body: { ...body, clip: { ...clip, file } } },
    ]);
  } catch (error) {
    await store.clips.discard(file);
    throw error;
  }
}
