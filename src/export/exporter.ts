import type { ClipVault } from '../audio/vault';
import type { Drafts } from '../editing/drafts';
import type { Note, NoteHead } from '../model/note';
import { meansNoRoom, type ChosenFolder } from '../ports/folders';
import { LockClosed } from '../ports/sealer';
import type { Notes } from '../store/NoteStore';
import { writeWhole } from './folder';
import { createNamer, type Namer } from './names';
import { sketchToSvg } from './svg';
import { fileText } from './text';

interface Omission<Reason> {
  readonly id: string;
  /** Null when not even the title could be read. */
  readonly title: string | null;
  readonly reason: Reason;
}

export interface ExportResult {
  /** File names, in the order of the notes. */
  readonly written: string[];
  readonly failed: Omission<'full' | 'unreadable' | 'unwritable'>[];
  readonly skipped: Omission<'noRecording' | 'locked' | 'deleted'>[];
}

interface ExportOptions {
  /** Stops the run after the file that is being written. */
  readonly signal?: AbortSignal;
  readonly onProgress?: (notesDone: number) => void;
}

export interface Exporter {
  /** Rejects only if the folder cannot be listed, since a write could then replace a file. */
  run(
    ids: readonly string[],
    folder: ChosenFolder,
    options?: ExportOptions,
  ): Promise<ExportResult>;
}

interface Needs {
  readonly drafts: Pick<Drafts, 'read'>;
  readonly notes: Pick<Notes, 'heads'>;
  readonly vault: Pick<ClipVault, 'borrow'>;
  /** The title as the list shows it. */
  readonly titleOf: (note: NoteHead) => string;
}

export function createExporter({
  drafts,
  notes,
  vault,
  titleOf,
}: Needs): Exporter {
  /** Gives the file's name, or null for an audio note without a recording. */
  async function write(
    note: Note,
    folder: ChosenFolder,
    nameFor: Namer,
  ): Promise<string | null> {
    async function file(
      extension: string,
      fill: (name: string) => Promise<void>,
    ): Promise<string> {
      const name = nameFor(titleOf(note), extension);
      await writeWhole(folder, name, () => fill(name));
      return name;
    }

    const { title, body } = note;
    switch (body.type) {
      case 'text':
      case 'checklist':
        return file('txt', name =>
          folder.writeText(name, fileText({ title, body })),
        );
      case 'sketch':
        return file('svg', name => folder.writeText(name, sketchToSvg(body)));
      case 'audio': {
        if (!body.clip) return null;
        const clip = await vault.borrow(note.id, body.clip.file);
        try {
          return await file(clip.extension, name =>
            folder.writeCopy(name, clip.path),
          );
        } finally {
          // A temporary copy that stays is removed at the next launch.
          await clip.release().catch(() => undefined);
        }
      }
    }
  }

  async function storedTitle(id: string): Promise<string | null> {
    const [head] = await notes.heads([id]).catch(() => []);
    return head ? titleOf(head) : null;
  }

  return {
    async run(ids, folder, { signal, onProgress } = {}) {
      const nameFor = createNamer(await folder.list());
      const result: ExportResult = { written: [], failed: [], skipped: [] };
      const { written, failed, skipped } = result;

      for (const [index, id] of ids.entries()) {
        if (signal?.aborted) break;
        let note: Note | null = null;
        try {
          note = await drafts.read(id);
          const name = note && (await write(note, folder, nameFor));
          if (name) written.push(name);
          else if (note)
            skipped.push({ id, title: titleOf(note), reason: 'noRecording' });
          else skipped.push({ id, title: null, reason: 'deleted' });
        } catch (error) {
          const title = note ? titleOf(note) : await storedTitle(id);
          if (error instanceof LockClosed)
            skipped.push({ id, title, reason: 'locked' });
          else
            failed.push({
              id,
              title,
              reason: note ? whyUnwritten(error) : 'unreadable',
            });
        }
        onProgress?.(index + 1);
      }
      return result;
    },
  };
}

function whyUnwritten(error: unknown): 'full' | 'unwritable' {
  return meansNoRoom(error) ? 'full' : 'unwritable';
}
