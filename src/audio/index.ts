import { Mutex } from 'async-mutex';
import type { TFunction } from 'i18next';
import type { Drafts } from '../editing/drafts';
import { createMailbox } from '../model/mailbox';
import type { Clip } from '../model/note';
import type { AudioDevices } from '../ports/audio';
import type { Clock } from '../ports/clock';
import type { Display } from '../ports/display';
import type { PrivateFiles } from '../ports/files';
import type { Lifecycle } from '../ports/lifecycle';
import type { NoteStore } from '../store/NoteStore';
import type { Notices } from './notices';
import { createPlayback, type Playback } from './playback';
import { Recording } from './recording';
import { createRecovery } from './recovery';
import { createSweeper } from './sweeper';
import type { ClipVault } from './vault';

interface Needs {
  readonly devices: AudioDevices;
  readonly display: Display;
  readonly clock: Clock;
  readonly files: PrivateFiles;
  readonly lifecycle: Lifecycle;
  readonly store: NoteStore;
  readonly drafts: Drafts;
  readonly vault: ClipVault;
  readonly gate: Mutex;
  readonly onErrand: () => boolean;
  readonly t: TFunction;
}

export interface Audio {
  readonly recording: Recording;
  readonly notices: Notices;
  playback(noteId: string, clip: Clip): Playback;
  /** Recovers and sweeps, then follows calls and the background until the returned function is called. */
  run(): () => void;
  /** Recovers the takes that had to wait for the lock to open. Never rejects. */
  readonly recoverLocked: () => Promise<void>;
}

export function createAudio(needs: Needs): Audio {
  const { devices, files, lifecycle, store } = needs;
  const turn = new Mutex();
  const notices: Notices = createMailbox();
  const shared = { ...needs, clips: store.clips, notices, turn };
  const { rescue, recoverAll, recoverLocked } = createRecovery(shared);
  const recording = new Recording({ ...shared, rescue });
  const sweep = createSweeper(store.clips, files, needs.gate);
  let recovered: Promise<void> | undefined;

  return {
    recording,
    notices,
    playback: (noteId, clip) => createPlayback(shared, noteId, clip),
    recoverLocked: () => turn.runExclusive(recoverLocked),
    run() {
      const stops = [
        store.subscribe('clips', () => void sweep()),
        lifecycle.subscribe(presence => void recording.moveTo(presence)),
        devices.focus.onLost(cause => void recording.interrupt(cause)),
      ];
      void sweep();
      // Android can give one process a second screen, when a draft may still hold an unsaved take.
      recovered ??= turn.runExclusive(recoverAll).catch(() => undefined);
      return () => stops.forEach(stop => stop());
    },
  };
}
