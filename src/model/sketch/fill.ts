import type { Point } from '../note';
import { between, distance, pointOn } from './curves';

const WIDEST_GAP = 8;
/** The cosine of 60 degrees. A sharper turn is a corner. */
const GENTLE = 0.5;

/** A quick finger is sampled far apart, which would turn a circle into a polygon. This adds the arcs between. */
export function filledIn(points: readonly Point[]): Point[] {
  return points.flatMap((to, index) => {
    const from = points[index - 1];
    const steps = from ? Math.ceil(distance(from, to) / WIDEST_GAP) : 1;
    if (!from || steps < 2) return [to];
    const leaving = handle(points[index - 2], from, to);
    const arriving = handle(points[index + 1], to, from);
    return Array.from({ length: steps }, (_, step) => {
      const share = (step + 1) / steps;
      return between(
        pointOn({ from, control: leaving, to: arriving }, share),
        pointOn({ from: leaving, control: arriving, to }, share),
        share,
      );
    });
  });
}

/** The control point at `point` of a cubic curve from there to `next`. */
function handle(before: Point | undefined, point: Point, next: Point): Point {
  const start = before && isGentle(before, point, next) ? before : point;
  const share = distance(point, next) / distance(start, next) / 3;
  return [
    point[0] + (next[0] - start[0]) * share,
    point[1] + (next[1] - start[1]) * share,
  ];
}

function isGentle(a: Point, b: Point, c: Point): boolean {
  const along = (b[0] - a[0]) * (c[0] - b[0]) + (b[1] - a[1]) * (c[1] - b[1]);
  return along > GENTLE * distance(a, b) * distance(b, c);
}
