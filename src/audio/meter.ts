import { TICK_MS, type RecorderTick } from '../ports/audio';
import { levelOf, resample } from './levels';

const WAVEFORM_STEPS = 96;
const LIVE_STEPS = 64;
/** Ticks stall while iOS scrolls, so only a longer gap is taken for a change of the clock. */
const LONGEST_GAP_MS = 10_000;

export interface Reading {
  readonly elapsedMs: number;
  /** The last few seconds, newest last. */
  readonly levels: readonly number[];
}

export interface Meter {
  read(tick: RecorderTick): Reading;
  waveform(): number[];
}

/** Turns one take's ticks into its running time and its loudness. */
export function createMeter(): Meter {
  const levels: number[] = [];
  let elapsedMs = 0;
  let lastMs = 0;

  return {
    read({ positionMs, decibels }) {
      const gap = positionMs - lastMs;
      lastMs = positionMs;
      elapsedMs += gap >= 0 && gap <= LONGEST_GAP_MS ? gap : TICK_MS;
      // After the clock is put forward, Android fires every tick that it thinks it missed.
      if (levels.length <= elapsedMs / TICK_MS) levels.push(levelOf(decibels));
      return { elapsedMs, levels: levels.slice(-LIVE_STEPS) };
    },
    waveform: () => resample(levels, Math.min(levels.length, WAVEFORM_STEPS)),
  };
}
