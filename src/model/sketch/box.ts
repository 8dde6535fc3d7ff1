import type { Point } from '../note';
import type { Size } from './viewport';

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function boxAround(points: readonly Point[], margin = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    left = Math.min(left, point[0] - margin);
    right = Math.max(right, point[0] + margin);
    top = Math.min(top, point[1] - margin);
    bottom = Math.max(bottom, point[1] + margin);
  }
  return { left, top, right, bottom };
}

export function overlap(a: Box, b: Box): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

export function isOnPage(box: Box, { width, height }: Size): boolean {
  return (
    box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height
  );
}
