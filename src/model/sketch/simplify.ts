import simplify from 'simplify-js';
import type { Point } from '../note';

/** Drops the points that move the line by less than `tolerance`. The two ends always stay. */
export function simplified(
  points: readonly Point[],
  tolerance: number,
): Point[] {
  const highQuality = true;
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    highQuality,
  ).map(({ x, y }) => [x, y]);
}
