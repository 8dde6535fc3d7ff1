import type { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { clipPath } from '../model/paths';
import type { FocusLoss } from '../ports/audio';
import type { Clock } from '../ports/clock';
import type { PrivateFiles } from '../ports/files';
import type { Presence } from '../ports/lifecycle';
import { StorageFull } from '../store/errors';
import type { Take } from '../store/NoteStore';
import type { Reading } from './meter';
import type { Notices, StopReason } from './notices';
import {
  LiveTake,
  MicrophoneBusy,
  type AudioDraft,
  type TakeNeeds,
} from './take';

export const LIMIT_MINUTES = 60;
const LIMIT_MS = LIMIT_MINUTES * 60_000;
/** Android fails a quicker stop, and so a double tap on Record does not reach Stop. */
export const SHORTEST_MS = 1000;
const WATCH_MS = 5000;
/** Enough to write the file's index, without which it does not play, and to save the note. */
const ROOM_TO_END = 3_000_000;
const ROOM_TO_BEGIN = 5_000_000;

export type Refusal = 'microphone' | 'busy' | 'storage' | 'failed';

export interface RecordingState extends Reading {
  readonly phase: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  /** The note that the rest is about. */
  readonly noteId: string | null;
  /** Why the last Record tap came to nothing. */
  readonly refusal: Refusal | null;
}

export const IDLE: RecordingState = {
  phase: 'idle',
  noteId: null,
  refusal: null,
  elapsedMs: 0,
  levels: [],
};

interface Needs extends TakeNeeds {
  readonly clock: Clock;
  readonly files: PrivateFiles;
  readonly notices: Notices;
  /** Whether a system dialog that the app asked for is up. */
  readonly onErrand: () => boolean;
  /** Shared with the player. */
  readonly turn: Mutex;
  /** Saves what it can of a take that ended badly, and says so. */
  readonly rescue: (take: Take) => Promise<void>;
}

/** The app's one recording. An event that does not fit the phase is ignored, and none rejects. */
export class Recording {
  readonly state = createStore<RecordingState>(() => IDLE);
  private take: LiveTake | null = null;
  private presence: Presence = 'foreground';
  private wanted = false;
  private watchedMs = 0;
  private cancelWatch: (() => void) | undefined;

  constructor(private readonly needs: Needs) {}

  private get phase(): RecordingState['phase'] {
    return this.state.getState().phase;
  }

  async start(draft: AudioDraft): Promise<void> {
    if (this.phase !== 'idle') return;
    this.state.setState({ ...IDLE, phase: 'starting', noteId: draft.id });
    this.wanted = true;
    draft.hold();
    await this.needs.turn.runExclusive(async () => {
      const refusal = await this.begin(draft).catch(refusalFor);
      if (!this.take) {
        await draft.release();
        this.state.setState({ ...IDLE, noteId: draft.id, refusal });
      } else if (this.presence === 'background') {
        await this.end('background');
      }
    });
  }

  pause(): Promise<void> {
    const { recorder } = this.needs.devices;
    return this.shift('recording', 'paused', () => recorder.pause());
  }

  resume(): Promise<void> {
    const { recorder } = this.needs.devices;
    return this.shift('paused', 'recording', () => recorder.resume());
  }

  async stop(): Promise<void> {
    if (this.state.getState().elapsedMs >= SHORTEST_MS) await this.cut(null);
  }

  interrupt(cause: FocusLoss): Promise<void> {
    return this.cut(cause);
  }

  async leave(noteId: string): Promise<void> {
    if (this.state.getState().noteId !== noteId) return;
    this.wanted = false;
    await this.cut('left');
    this.state.setState({ refusal: null });
  }

  /** Stops and stores the note's take, if it has one under way. */
  async finish(noteId: string): Promise<void> {
    if (this.state.getState().noteId === noteId) await this.cut(null);
  }

  async moveTo(presence: Presence): Promise<void> {
    this.presence = presence;
    if (presence === 'background') {
      // Whoever leaves from one of our dialogs loses the focus instead.
      if (this.take && !this.needs.onErrand()) await this.cut('background');
    } else if (this.state.getState().refusal === 'microphone') {
      const { microphone } = this.needs.devices;
      const allowed = await microphone.allowed().catch(() => false);
      if (allowed) this.state.setState({ refusal: null });
    }
  }

  private async begin(draft: AudioDraft): Promise<Refusal | null> {
    const { devices, files } = this.needs;
    if (!(await devices.microphone.request())) return 'microphone';
    if ((await files.freeBytes()) < ROOM_TO_BEGIN) return 'storage';
    if (!this.wanted) return null;

    const take = new LiveTake(this.needs, draft);
    await take.begin(reading => {
      if (this.take !== take) return;
      this.state.setState(reading);
      if (reading.elapsedMs >= LIMIT_MS) void this.cut('limit');
    });
    this.take = take;
    this.watchedMs = 0;
    this.enter('recording');
    return null;
  }

  private async end(reason: StopReason | null): Promise<void> {
    if (!this.take) return;
    const { clips, notices, rescue } = this.needs;
    const { take } = this;
    const { draft, file } = take;
    this.take = null;
    this.enter('saving');
    try {
      await take.end();
      if (reason && !draft.isClosed) {
        const { categoryId, locked } = draft.state.getState();
        notices.post({ kind: 'stopped', reason, categoryId, locked });
      }
    } catch {
      // If this fails too, the take stays in the ledger for the next launch.
      await Promise.allSettled([
        draft.isClosed
          ? clips.discard(file)
          : rescue({ file, noteId: draft.id }),
      ]);
    }
    await draft.release();
    this.state.setState(IDLE);
  }

  private cut(reason: StopReason | null): Promise<void> {
    return this.needs.turn.runExclusive(() => this.end(reason));
  }

  private shift(
    from: RecordingState['phase'],
    to: RecordingState['phase'],
    command: () => Promise<void>,
  ): Promise<void> {
    return this.needs.turn.runExclusive(async () => {
      if (this.phase !== from) return;
      if (this.state.getState().elapsedMs < SHORTEST_MS) return;
      // A recorder that refuses has lost the microphone to something else.
      await command().then(
        () => this.enter(to),
        () => this.end('call'),
      );
    });
  }

  private enter(phase: RecordingState['phase']): void {
    this.cancelWatch?.();
    this.state.setState({ phase });
    if (phase === 'recording') this.watch();
  }

  /** A locked note's take is on the disk twice for a moment. */
  private async roomToSeal(): Promise<number> {
    const { take } = this;
    if (!take?.draft.state.getState().locked) return 0;
    const size = this.needs.files.size(clipPath(take.file));
    return (await size.catch(() => null)) ?? 0;
  }

  /** Minds the free space, and the limit too, because Android's ticks stall when the clock is put back. */
  private watch(): void {
    const { clock, files, turn } = this.needs;
    this.cancelWatch = clock.after(WATCH_MS, () => {
      this.watchedMs += WATCH_MS;
      this.watch();
      void turn.runExclusive(async () => {
        const free = await files.freeBytes().catch(() => Infinity);
        if (free < ROOM_TO_END + (await this.roomToSeal()))
          await this.end('storage');
        else if (this.watchedMs >= LIMIT_MS) await this.end('limit');
      });
    });
  }
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof MicrophoneBusy) return 'busy';
  return error instanceof StorageFull ? 'storage' : 'failed';
}
