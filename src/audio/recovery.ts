import type { TFunction } from 'i18next';
import type { Drafts } from '../editing/drafts';
import { isBlank, newNote } from '../model/content';
import { newId } from '../model/id';
import type { Clip } from '../model/note';
import { AUDIO_FOLDER, clipPath } from '../model/paths';
import type { AudioDevices } from '../ports/audio';
import type { Clock } from '../ports/clock';
import type { PrivateFiles } from '../ports/files';
import type { NoteStore, Take } from '../store/NoteStore';
import type { Notices } from './notices';
import type { ClipVault } from './vault';

interface Needs {
  readonly devices: AudioDevices;
  readonly clock: Clock;
  readonly files: PrivateFiles;
  readonly store: NoteStore;
  readonly drafts: Drafts;
  readonly vault: ClipVault;
  readonly notices: Notices;
  readonly t: TFunction;
}

interface Recovery {
  /** For a take whose recorder failed to stop. */
  readonly rescue: (take: Take) => Promise<void>;
  /** For the takes and files that an earlier run left behind. No take may be live. */
  readonly recoverAll: () => Promise<void>;
}

export function createRecovery({
  devices,
  clock,
  files,
  store: { clips, notes },
  drafts,
  vault,
  notices,
  t,
}: Needs): Recovery {
  async function fillOwnNote(noteId: string, found: Clip) {
    const draft = await drafts.open(noteId);
    if (!draft) return false;
    try {
      const { body } = draft.state.getState();
      if (body.type !== 'audio' || body.clip) return false;
      const clip = { ...found, file: await vault.keep(noteId, found.file) };
      draft.edit(() => ({ ...body, clip }));
      if (await draft.flush()) await clips.discard(found.file);
      return true;
    } finally {
      await draft.release();
    }
  }

  /** Never replaces a clip, since the user did not finish this one. Returns the note that got it. */
  async function place(file: string, durationMs: number, ownerId?: string) {
    const found = { file, durationMs, waveform: [] };
    const [owner] = await notes.heads(ownerId ? [ownerId] : []);
    if (owner && !owner.trashedAt && (await fillOwnNote(owner.id, found))) {
      return owner.id;
    }
    const id = newId();
    const clip = { ...found, file: await vault.keep(id, file) };
    const title = owner?.title ?? '';
    const note = newNote(
      {
        id,
        title: isBlank(title) ? t('audio.recoveredTitle') : title,
        categoryId: owner?.categoryId ?? null,
        locked: owner?.locked ?? false,
        body: { type: 'audio', clip },
      },
      clock.now(),
    );
    await notes.add([note]);
    await clips.discard(file);
    return id;
  }

  /** Null for a take that does not play. */
  async function recoverTake({ file, noteId }: Take) {
    const durationMs = await devices.durationOf(clipPath(file));
    if (durationMs !== null) return place(file, durationMs, noteId);
    await clips.discard(file);
    return null;
  }

  /** Nothing says that an unknown file was unwanted, so it is kept even if it does not play here. */
  async function recoverStray(file: string) {
    const path = clipPath(file);
    if (await files.size(path)) {
      return place(file, (await devices.durationOf(path)) ?? 0);
    }
    await clips.discard(file);
    return undefined;
  }

  function report(
    outcomes: (string | null | undefined)[],
    loss: 'failed' | 'unfinished',
  ) {
    const noteIds = outcomes.filter(id => typeof id === 'string');
    if (outcomes.includes(null)) notices.post({ kind: loss });
    if (noteIds.length > 0) notices.post({ kind: 'recovered', noteIds });
  }

  return {
    async rescue(take) {
      report([await recoverTake(take).catch(() => null)], 'failed');
    },
    async recoverAll() {
      // Read in the order in which a file moves through them, so that none slips between two reads.
      const onDisk = await files.list(AUDIO_FOLDER);
      const takes = await clips.unfinished();
      const known = new Set([
        ...takes.map(take => take.file),
        ...(await clips.held()),
        ...(await clips.discarded()),
      ]);
      const attempts = [
        ...takes.map(recoverTake),
        ...onDisk.filter(file => !known.has(file)).map(recoverStray),
      ];
      // One that fails is still there at the next launch.
      const outcomes = attempts.map(attempt => attempt.catch(() => undefined));
      report(await Promise.all(outcomes), 'unfinished');
    },
  };
}
