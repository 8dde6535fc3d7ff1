import { createPlainVault, type ClipVault } from '../audio/vault';
import { pipe } from '../model/bytes';
import { newId } from '../model/id';
import {
  clipPath,
  extensionOf,
  isSealed,
  newTempPath,
  plainName,
  sealedName,
} from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import type { Notes } from '../store/NoteStore';
import { fileSink, fileSource } from '../streams/files';
import {
  openClip,
  playableSize,
  sealClip,
  type ClipCipher,
} from './sealedClip';

export interface SealingVault extends ClipVault {
  /** Deletes every playable copy that is still on loan. */
  removeCopies(): Promise<void>;
}

interface Needs extends ClipCipher {
  readonly files: PrivateFiles;
  readonly notes: Pick<Notes, 'heads'>;
}

export function createSealingVault(needs: Needs): SealingVault {
  const { files, notes } = needs;
  const plain = createPlainVault(files);
  const copies = new Set<string>();

  async function removeCopy(path: string): Promise<void> {
    await files.remove(path);
    copies.delete(path);
  }

  /** The sound of `file` in a temporary file, as a clip called `name` would hold it. */
  async function temporaryCopy(file: string, name: string): Promise<string> {
    const path = newTempPath(extensionOf(name));
    const source = await fileSource(files, clipPath(file));
    const sink = fileSink(files, path);
    copies.add(path);
    try {
      await pipe(
        isSealed(file) ? await openClip(needs, file, source) : source,
        isSealed(name) ? sealClip(needs, name, sink) : sink,
      );
    } catch (error) {
      await Promise.allSettled([removeCopy(path)]);
      throw error;
    }
    return path;
  }

  /** A copy that is sealed or unsealed on the way appears whole or not at all. */
  async function copy(file: string, name: string): Promise<void> {
    if (!isSealed(file) && !isSealed(name)) return plain.copy(file, name);
    const path = await temporaryCopy(file, name);
    try {
      await files.move(path, clipPath(name));
    } finally {
      await Promise.allSettled([removeCopy(path)]);
    }
  }

  return {
    copy,
    async keep(noteId, file) {
      const [note] = await notes.heads([noteId]);
      if (!note?.locked || isSealed(file)) return file;
      // Needs no write to the database, which may be full: recovery finds the sealed file by its name.
      await copy(file, sealedName(file));
      await Promise.allSettled([files.remove(clipPath(file))]);
      return sealedName(file);
    },
    async borrow(noteId, file) {
      if (!isSealed(file)) return plain.borrow(noteId, file);
      const path = await temporaryCopy(file, plainName(file));
      const release = () => removeCopy(path);
      return { path, extension: extensionOf(path), release };
    },
    async read(noteId, file) {
      const stored = await plain.read(noteId, file);
      if (!stored || !isSealed(file)) return stored;
      return {
        size: playableSize(stored.size),
        extension: extensionOf(plainName(file)),
        source: await openClip(needs, file, stored.source),
      };
    },
    seal: (_noteId, file, sink) => ({
      file: sealedName(file),
      sink: sealClip(needs, sealedName(file), sink),
    }),
    async removeCopies() {
      await Promise.allSettled([...copies].map(removeCopy));
    },
  };
}

/** A fresh name, since the sweeper may still be after an old one. */
export function nameForCopy(file: string): string {
  const name = `${newId()}.${extensionOf(plainName(file))}`;
  return isSealed(file) ? name : sealedName(name);
}
