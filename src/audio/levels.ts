/** Anything quieter is drawn as silence. */
const FLOOR_DECIBELS = -55;

/** Loudness from 0 to 100. */
export function levelOf(decibels: number): number {
  const share = 1 - decibels / FLOOR_DECIBELS;
  return share > 0 ? Math.round(Math.min(share, 1) * 100) : 0;
}

/** Averages or stretches levels into `count` even steps. Peaks would draw a long talk as a solid block. */
export function resample(levels: readonly number[], count: number): number[] {
  if (levels.length === 0) return [];
  return Array.from({ length: count }, (_, step) => {
    const from = Math.floor((step * levels.length) / count);
    const to = Math.floor(((step + 1) * levels.length) / count);
    const span = levels.slice(from, Math.max(to, from + 1));
    return Math.round(span.reduce((sum, level) => sum + level) / span.length);
  });
}

const UNMEASURED_LEVEL = 20;
const LOUDEST_GAIN = 2.5;

/** A clip's bars, scaled so that a quiet voice still fills the height. An unmeasured clip gets even ones. */
export function outline(waveform: readonly number[], count: number): number[] {
  if (waveform.length === 0) return resample([UNMEASURED_LEVEL], count);
  const bars = resample(waveform, count);
  const gain = Math.min(100 / Math.max(...bars), LOUDEST_GAIN);
  return bars.map(level => Math.round(level * gain));
}
