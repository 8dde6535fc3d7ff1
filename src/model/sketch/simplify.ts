import simplify from 'simplify-js';
import type { Point } from '../note';

/** Drops the points that move the line by less than `tolerance`. The two ends always stay. */
export function simplified(
  points: readonly Point[],
  tolerance: number,
): Point[] {
  const highQuality = true;
  return simplify(
    points.map(point => ({ x: point[0], y: point[1] })),
    tolerance,
    highQuality,
  ).map(({ x, y }) => [x, y]);
}
