import type { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { clamp } from '../model/clamp';
import type { Clip } from '../model/note';
import { clipPath } from '../model/paths';
import type { AudioDevices } from '../ports/audio';
import type { Display } from '../ports/display';
import type { PrivateFiles } from '../ports/files';
import type { Lifecycle } from '../ports/lifecycle';
import type { BorrowedClip, ClipVault } from './vault';

const NEXT_SPEED = { 1: 1.5, 1.5: 2, 2: 1 } as const;
export const SKIP_MS = 10_000;
const LAST_STRETCH_MS = 2000;

type PlaybackFault = 'missing' | 'unplayable' | 'busy';

interface PlaybackState {
  readonly playing: boolean;
  readonly positionMs: number;
  readonly speed: keyof typeof NEXT_SPEED;
  readonly fault: PlaybackFault | null;
}

export interface Playback {
  readonly state: StoreApi<PlaybackState>;
  /** Looks for the file and follows interruptions. The returned function ends both, and the sound. */
  attach(): () => void;
  play(): Promise<void>;
  pause(): Promise<void>;
  /** Gives the file back and keeps the position. */
  stop(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  skip(ms: number): Promise<void>;
  changeSpeed(): Promise<void>;
}

export interface PlaybackNeeds {
  readonly devices: AudioDevices;
  readonly display: Display;
  readonly files: PrivateFiles;
  readonly lifecycle: Lifecycle;
  readonly vault: ClipVault;
  /** Shared with the recorder. */
  readonly turn: Mutex;
}

export function createPlayback(
  { devices, display, files, lifecycle, vault, turn }: PlaybackNeeds,
  noteId: string,
  clip: Clip,
): Playback {
  const { player, focus } = devices;
  const state = createStore<PlaybackState>(() => ({
    playing: false,
    positionMs: 0,
    speed: 1,
    fault: null,
  }));
  const { getState: get, setState: set } = state;
  let loaded: BorrowedClip | null = null;

  async function fallSilent() {
    if (!get().playing) return;
    set({ playing: false });
    display.keepOn(false);
    await focus.abandon();
  }

  async function unload() {
    const borrowed = loaded;
    loaded = null;
    if (borrowed) await Promise.allSettled([player.stop()]);
    await Promise.allSettled([borrowed?.release(), fallSilent()]);
  }

  const inTurn = (step: () => Promise<unknown>) =>
    turn.runExclusive(async () => {
      try {
        await step();
      } catch {
        await unload();
        set({ fault: 'unplayable' });
      }
    });

  async function findFile() {
    const found = (await files.size(clipPath(clip.file))) !== null;
    set({ fault: found ? null : 'missing' });
    return found;
  }

  async function play() {
    if (get().playing || !(await findFile())) return;
    if (!(await focus.claim('play'))) return set({ fault: 'busy' });
    set({ playing: true });
    // A screen that timed out would end the playback.
    display.keepOn(true);
    if (get().positionMs >= clip.durationMs) set({ positionMs: 0 });
    if (loaded) return player.resume(get());

    const borrowed = await vault.borrow(noteId, clip.file);
    loaded = borrowed;
    await player.start(borrowed.path, get(), {
      onProgress(positionMs) {
        // A tick from before a waiting seek would pull the position back.
        if (get().playing && !turn.isLocked()) set({ positionMs });
      },
      onEnd: () =>
        void inTurn(async () => {
          if (loaded !== borrowed) return;
          await unload();
          // iOS also reports the end when headphones are unplugged.
          const leftMs = clip.durationMs - get().positionMs;
          if (leftMs < LAST_STRETCH_MS) set({ positionMs: 0 });
        }),
    });
  }

  const stop = () => inTurn(unload);

  const whilePlaying = (step: () => Promise<void>) =>
    inTurn(async () => get().playing && (await step()));

  function seek(positionMs: number) {
    set({ positionMs: clamp(positionMs, 0, clip.durationMs) });
    return whilePlaying(() =>
      get().positionMs < clip.durationMs
        ? player.seek(get().positionMs)
        : unload(),
    );
  }

  return {
    state,
    attach() {
      void inTurn(findFile);
      const subscriptions = [
        focus.onLost(() => void stop()),
        lifecycle.subscribe(presence => {
          if (presence === 'background') void stop();
        }),
      ];
      return () => {
        subscriptions.forEach(end => end());
        void stop();
      };
    },
    play: () => inTurn(play),
    pause: () =>
      whilePlaying(async () => {
        await player.pause();
        await fallSilent();
      }),
    stop,
    seek,
    skip: ms => seek(get().positionMs + ms),
    changeSpeed() {
      set({ speed: NEXT_SPEED[get().speed] });
      return whilePlaying(() => player.setSpeed(get().speed));
    },
  };
}
