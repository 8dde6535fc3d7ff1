import type { MutexInterface } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../ports/clock';
import type { Crypto } from '../ports/crypto';
import type { Lifecycle } from '../ports/lifecycle';
import { LockClosed, type Sealer } from '../ports/sealer';
import type { OnProgress } from '../streams/watch';
import { Absence } from './Absence';
import { updateGuard } from './guard';
import { KEY_BYTES } from './keyring';
import { unwrapKey, wrapKey, type KeySlot } from './keySlot';
import { Latch, type LatchNeeds, type LockState } from './Latch';
import {
  setNotesLocked,
  unlockEverything,
  type NoteLockNeeds,
} from './noteLocks';
import { newRecoveryCode, readRecoveryCode } from './recoveryCode';

interface StoredLock {
  readonly version: 1;
  readonly passphrase: KeySlot;
  readonly recovery: KeySlot;
  readonly guardsApp: boolean;
}

export interface NewLock {
  readonly recoveryCode: string;
  /** Until this resolves, the lock is off. */
  turnOn(): Promise<void>;
}

/** Whatever changes a lock that is on throws `LockClosed` unless it is open. */
export interface Lock {
  readonly state: StoreApi<LockState>;
  readonly sealer: Sealer;
  prepare(passphrase: string): Promise<NewLock>;
  /** False for a wrong passphrase. Throws `SealBroken` when the stored key is damaged. */
  open(passphrase: string): Promise<boolean>;
  recover(recoveryCode: string): Promise<boolean>;
  close(): Promise<void>;
  changePassphrase(passphrase: string): Promise<void>;
  replaceRecoveryCode(): Promise<string>;
  setGuardsApp(guardsApp: boolean): Promise<void>;
  setLocked(
    ids: readonly string[],
    locked: boolean,
    onProgress?: OnProgress,
  ): Promise<void>;
  /** Throws `NotesDamaged`, and stays on, if a note does not open. */
  turnOff(onProgress?: OnProgress): Promise<void>;
  /** The screens can shut during `task`, but the key stays until it ends. */
  keepKey<T>(task: () => Promise<T>): Promise<T>;
  /** For a picker or a permission dialog, which Android counts as the background. */
  errand<T>(task: () => Promise<T>): Promise<T>;
  onErrand(): boolean;
  /** Follows the background until the returned function is called, which closes the lock. */
  run(lifecycle: Lifecycle): () => void;
}

interface Needs extends LatchNeeds, NoteLockNeeds {
  readonly clock: Clock;
  readonly crypto: Crypto;
  /** Held by a backup, a restore or an import. */
  readonly gate: MutexInterface;
  readonly reminders: { sync(): Promise<void> };
}

export async function loadLock(needs: Needs): Promise<Lock> {
  const { clock, crypto, files, gate, keyring, reminders, store } = needs;
  const memo = store.memo<Partial<StoredLock>>('lock');
  let stored = await memo.get().catch(onButDamaged);
  const state = createStore<LockState>(() => ({
    status: stored ? 'closed' : 'off',
    guardsApp: stored?.guardsApp === true,
    inBackground: false,
    closings: 0,
  }));
  const latch = new Latch(needs, state);
  const absence = new Absence(clock, () => void latch.close());

  // The next launch puts right what fails here.
  const copyToGuard = () => Promise.allSettled([updateGuard(files, stored)]);

  async function write(next: typeof stored): Promise<void> {
    // An old passphrase must find no old copy of the key in the file.
    await memo.overwrite(next);
    stored = next;
    await copyToGuard();
    const guardsApp = next?.guardsApp === true;
    if (guardsApp === state.getState().guardsApp) return;
    state.setState({ guardsApp });
    // The next pass repeats what this one could not do.
    await Promise.allSettled([reminders.sync()]);
  }

  async function change<T>(task: () => Promise<T>): Promise<T> {
    if (state.getState().status !== 'open') throw new LockClosed();
    return latch.keepKey(() =>
      gate.runExclusive(() => {
        if (!stored) throw new LockClosed('The lock was turned off');
        return task();
      }),
    );
  }

  const rewrap = (slot: 'passphrase' | 'recovery', secret: string) =>
    change(async () => {
      const wrapped = await wrapKey(crypto, secret, () => keyring.key());
      await write({ ...stored, [slot]: wrapped });
    });

  async function prepare(passphrase: string): Promise<NewLock> {
    const key = crypto.random(KEY_BYTES);
    const recoveryCode = newRecoveryCode(crypto);
    const fresh: StoredLock = {
      version: 1,
      passphrase: await wrapKey(crypto, passphrase, () => key),
      recovery: await wrapKey(crypto, recoveryCode, () => key),
      guardsApp: false,
    };
    async function install(): Promise<Uint8Array> {
      if (stored) throw new Error('The lock is on already');
      await write(fresh);
      state.setState({ status: 'closed' });
      return key;
    }
    return {
      recoveryCode,
      async turnOn() {
        await latch.open(() => gate.runExclusive(install));
      },
    };
  }

  return {
    state,
    sealer: keyring.sealer,
    prepare,
    open: passphrase =>
      latch.open(() => unwrapKey(crypto, passphrase, stored?.passphrase)),
    recover: typed =>
      latch.open(() =>
        unwrapKey(crypto, readRecoveryCode(typed), stored?.recovery),
      ),
    close: () => latch.close(),
    changePassphrase: passphrase => rewrap('passphrase', passphrase),
    async replaceRecoveryCode() {
      const recoveryCode = newRecoveryCode(crypto);
      await rewrap('recovery', recoveryCode);
      return recoveryCode;
    },
    setGuardsApp: guardsApp => change(() => write({ ...stored, guardsApp })),
    setLocked: (...args) => change(() => setNotesLocked(needs, ...args)),
    turnOff: onProgress =>
      change(async () => {
        await unlockEverything(needs, onProgress);
        await write(null);
        keyring.drop();
        state.setState({ status: 'off' });
      }),
    keepKey: task => latch.keepKey(task),
    errand: task => absence.errand(task),
    onErrand: () => absence.onErrand,
    run(lifecycle) {
      void gate.runExclusive(copyToGuard);
      const unsubscribe = lifecycle.subscribe(presence => {
        const inBackground = presence === 'background';
        if (inBackground) absence.begin();
        else absence.end();
        state.setState({ inBackground });
      });
      // Android can end the screen and keep the process, with nobody left to watch the time.
      return () => {
        unsubscribe();
        absence.end();
        void latch.close();
        state.setState({ inBackground: false });
      };
    },
  };
}

/** A record that does not parse still counts as a lock, so that a new one cannot replace it. */
function onButDamaged(error: unknown): Partial<StoredLock> {
  if (error instanceof SyntaxError) return {};
  throw error;
}
