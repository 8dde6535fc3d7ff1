/** How often the recorder and the player report. */
export const TICK_MS = 100;

export interface Microphone {
  /** May show the system's dialog. */
  request(): Promise<boolean>;
  /** Never shows a dialog. */
  allowed(): Promise<boolean>;
}

export interface RecorderTick {
  /** On Android this follows the wall clock, so it can jump either way. */
  readonly positionMs: number;
  /** From -160, which is silence, to 0. */
  readonly decibels: number;
}

/** Writes mono AAC at 64 kbit/s. It has no limit and never stops by itself. */
export interface Recorder {
  start(path: string, onTick: (tick: RecorderTick) => void): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** The file plays only after this. No tick follows, even when it fails. */
  stop(): Promise<void>;
}

export interface Cue {
  readonly positionMs: number;
  readonly speed: number;
}

export interface PlayerEvents {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface Player {
  start(path: string, cue: Cue, events: PlayerEvents): Promise<void>;
  pause(): Promise<void>;
  resume(cue: Cue): Promise<void>;
  /** Only while playing. */
  seek(positionMs: number): Promise<void>;
  /** Only while playing. */
  setSpeed(speed: number): Promise<void>;
  stop(): Promise<void>;
}

/**
 * A `call` may also be an alarm, another app or unplugged headphones. Unlike
 * the lifecycle's, this `background` is never a mere dialog.
 */
export type FocusLoss = 'call' | 'background';

/** The right to use the microphone or the speaker, which pauses other apps' sound. */
export interface AudioFocus {
  /** False during a call. */
  claim(purpose: 'record' | 'play'): Promise<boolean>;
  abandon(): Promise<void>;
  onLost(listener: (cause: FocusLoss) => void): () => void;
}

/** Paths are relative to the private folder. Calls to the recorder and the player must not overlap. */
export interface AudioDevices {
  readonly microphone: Microphone;
  readonly recorder: Recorder;
  readonly player: Player;
  readonly focus: AudioFocus;
  /** A file's length in milliseconds, found without a sound. Null when it does not play. */
  durationOf(path: string): Promise<number | null>;
}
