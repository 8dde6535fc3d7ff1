import type { TFunction } from 'i18next';
import type { Drafts } from '../editing/drafts';
import { isBlank, newNote } from '../model/content';
import { newId } from '../model/id';
import type { Clip } from '../model/note';
import { AUDIO_FOLDER, clipPath, isSealed } from '../model/paths';
import type { AudioDevices } from '../ports/audio';
import type { Clock } from '../ports/clock';
import type { PrivateFiles } from '../ports/files';
import { LockClosed, SealBroken } from '../ports/sealer';
import type { NoteStore, Take } from '../store/NoteStore';
import type { Notices } from './notices';
import { dropSpareCopies } from './spareCopies';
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
  /** For those of them that needed the lock's key. */
  readonly recoverLocked: () => Promise<void>;
}

/** Gives the note that got the clip, null for a loss, or nothing worth telling. */
type Attempt = () => Promise<string | null | undefined>;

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
  const awaitingKey: Attempt[] = [];

  async function measure({ file, noteId }: Take) {
    const clip = await vault.borrow(noteId, file).catch((error: unknown) => {
      if (!(error instanceof SealBroken)) throw error;
    });
    if (!clip) return null;
    return devices.durationOf(clip.path).finally(() => clip.release());
  }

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
    const locked = isSealed(file) || owner?.locked === true;
    const fits = owner?.locked === locked && !owner.trashedAt;
    if (fits && (await fillOwnNote(owner.id, found))) return owner.id;
    const id = newId();
    const clip = { ...found, file: await vault.keep(owner?.id ?? id, file) };
    const title = owner?.title ?? '';
    const note = newNote(
      {
        id,
        title: isBlank(title) ? t('audio.recoveredTitle') : title,
        categoryId: owner?.categoryId ?? null,
        locked,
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
    const durationMs = await measure({ file, noteId });
    if (durationMs !== null) return place(file, durationMs, noteId);
    await clips.discard(file);
    return null;
  }

  /** Nothing says that an unknown file was unwanted, so it is kept even if it does not play here. */
  async function recoverStray(file: string) {
    if (await files.size(clipPath(file))) {
      return place(file, (await measure({ file, noteId: newId() })) ?? 0);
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

  async function recover(attempts: readonly Attempt[]) {
    // One that fails is still there at the next launch.
    const outcomes = attempts.map(attempt =>
      attempt().catch((error: unknown) => {
        if (error instanceof LockClosed) awaitingKey.push(attempt);
        return undefined;
      }),
    );
    report(await Promise.all(outcomes), 'unfinished');
  }

  return {
    recoverLocked: () => recover(awaitingKey.splice(0)),
    async rescue(take) {
      report([await recoverTake(take).catch(() => null)], 'failed');
    },
    async recoverAll() {
      await dropSpareCopies(clips, files);
      // Read in the order in which a file moves through them, so that none slips between two reads.
      const onDisk = await files.list(AUDIO_FOLDER);
      const takes = await clips.unfinished();
      const known = new Set([
        ...takes.map(take => take.file),
        ...(await clips.held()),
        ...(await clips.discarded()),
      ]);
      const strays = onDisk.filter(file => !known.has(file));
      await recover([
        ...takes.map(take => () => recoverTake(take)),
        ...strays.map(file => () => recoverStray(file)),
      ]);
    },
  };
}
