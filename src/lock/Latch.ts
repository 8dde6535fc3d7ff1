import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { Audio } from '../audio';
import type { Drafts } from '../editing/drafts';
import type { NoteStore } from '../store/NoteStore';
import type { Keyring } from './keyring';
import type { SealingVault } from './vault';

export interface LockState {
  readonly status: 'off' | 'closed' | 'open';
  /** The passphrase is asked for whenever the app opens. */
  readonly guardsApp: boolean;
  readonly inBackground: boolean;
  /** Goes up even if the lock was closed already, so that a passphrase typed earlier stops counting. */
  readonly closings: number;
}

export interface LatchNeeds {
  readonly keyring: Keyring;
  readonly store: NoteStore;
  readonly drafts: Drafts;
  readonly audio: Audio;
  readonly vault: SealingVault;
}

/** Opens and closes the lock. The screens shut at once, and the key goes as soon as nothing would be lost with it. */
export class Latch {
  private readonly turns = new Mutex();
  private keepers = 0;

  constructor(
    private readonly needs: LatchNeeds,
    private readonly state: StoreApi<LockState>,
  ) {}

  /** False when `findKey` finds none. The lock stays closed if it was told to close meanwhile. */
  async open(findKey: () => Promise<Uint8Array | null>): Promise<boolean> {
    const { closings } = this.state.getState();
    const key = await findKey();
    if (!key) return false;
    await this.turns.runExclusive(() => {
      const now = this.state.getState();
      if (now.status !== 'closed' || now.closings !== closings) return;
      this.needs.keyring.hold(key);
      this.state.setState({ status: 'open' });
    });
    void this.turns.runExclusive(this.needs.audio.recoverLocked);
    return true;
  }

  close(): Promise<void> {
    this.state.setState(({ status, closings }) => ({
      status: status === 'off' ? 'off' : 'closed',
      closings: closings + 1,
    }));
    return this.dropKey();
  }

  async keepKey<T>(task: () => Promise<T>): Promise<T> {
    this.keepers += 1;
    try {
      return await task();
    } finally {
      this.keepers -= 1;
      await this.dropKey();
    }
  }

  private async dropKey(): Promise<void> {
    const { keyring, drafts, vault } = this.needs;
    if (this.state.getState().status !== 'closed') return;
    await this.turns.runExclusive(async () => {
      if (this.state.getState().status !== 'closed') return;
      await Promise.allSettled([this.endLockedRecording()]);
      await drafts.sealLocked();
      if (this.keepers > 0) return;
      keyring.drop();
      await vault.removeCopies();
    });
  }

  private async endLockedRecording(): Promise<void> {
    const { audio, store } = this.needs;
    const { noteId } = audio.recording.state.getState();
    if (noteId === null) return;
    const [note] = await store.notes.heads([noteId]);
    if (note?.locked) await audio.recording.finish(noteId);
  }
}
