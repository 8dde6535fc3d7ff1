import type { ColorRole } from '../theme';

/** The pairs of colours that a button can wear. */
export const TONES = {
  filled: { fill: 'primary', ink: 'onPrimary' },
  tonal: { fill: 'primaryContainer', ink: 'onPrimaryContainer' },
  raised: { fill: 'raised', ink: 'text' },
  danger: { fill: 'error', ink: 'onError' },
  text: { fill: null, ink: 'primary' },
  plain: { fill: null, ink: 'text' },
} as const satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

export type Tone = keyof typeof TONES;
