import type { Stroke } from '../note';

/** Ink is part of the note, so paper and pens are the same in both themes and in exports. */
export const PAPER = '#FFFFFF';

export const PEN_COLORS = [
  { name: 'black', color: '#26323A' },
  { name: 'red', color: '#C2414B' },
  { name: 'orange', color: '#D9822B' },
  { name: 'green', color: '#3F8F4F' },
  { name: 'blue', color: '#2F6FBF' },
  { name: 'purple', color: '#8A56B0' },
] as const;

export const PEN_WIDTHS = [
  { name: 'thin', width: 2 },
  { name: 'medium', width: 5 },
  { name: 'thick', width: 10 },
] as const;

/** An eraser as fine as the pen could not be steered under a fingertip. */
const ERASER_SCALE = 4;

export type Pen = Omit<Stroke, 'points'>;

export interface Paint {
  readonly color: string;
  readonly width: number;
}

export function paintOf({ color, width, erase }: Pen): Paint {
  return erase
    ? { color: PAPER, width: width * ERASER_SCALE }
    : { color, width };
}
