import type { Point } from '../note';

/** A straight line, or a quadratic Bézier curve where it has a `control` point. */
export interface Curve {
  readonly from: Point;
  readonly control?: Point;
  readonly to: Point;
}

/** How far smoothing may pull the line away from a point, so that corners stay corners. */
const ROUNDING = 1.25;

export function distance(a: Point, b: Point): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] * (1 - share) + b[0] * share, a[1] * (1 - share) + b[1] * share];
}

export function samePoint(a: Point, b: Point | undefined): boolean {
  return a[0] === b?.[0] && a[1] === b[1];
}

export function withoutRepeats(points: readonly Point[]): Point[] {
  return points.filter((point, index) => !samePoint(point, points[index - 1]));
}

function bend(before: Point, corner: Point, after: Point): Curve {
  const lengthIn = distance(before, corner);
  const lengthOut = distance(corner, after);
  const turn = Math.hypot(
    (before[0] - corner[0]) / lengthIn + (after[0] - corner[0]) / lengthOut,
    (before[1] - corner[1]) / lengthIn + (after[1] - corner[1]) / lengthOut,
  );
  const reach = (4 * ROUNDING) / turn;
  return {
    from: between(corner, before, Math.min(0.5, reach / lengthIn)),
    control: corner,
    to: between(corner, after, Math.min(0.5, reach / lengthOut)),
  };
}

/** Starts and ends exactly on the first and last point. One point gives a curve of no length. */
export function smoothCurves(stroke: readonly Point[]): Curve[] {
  const points = withoutRepeats(stroke);
  const curves: Curve[] = [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    const from = curves.at(-1)?.to ?? before ?? point;
    if (!after) {
      curves.push({ from, to: point });
    } else if (before) {
      const curve = bend(before, point, after);
      if (!samePoint(from, curve.from)) curves.push({ from, to: curve.from });
      curves.push(curve);
    }
  });
  return curves;
}

export function straightCurves(points: readonly Point[]): Curve[] {
  const curves = points.map((to, index) => ({
    from: points[index - 1] ?? to,
    to,
  }));
  return curves.length > 1 ? curves.slice(1) : curves;
}

export function pointOn(curve: Curve, share: number): Point {
  const { from, control, to } = curve;
  if (!control) return between(from, to, share);
  const a = (1 - share) * (1 - share);
  const b = 2 * share * (1 - share);
  const c = share * share;
  return [
    a * from[0] + b * control[0] + c * to[0],
    a * from[1] + b * control[1] + c * to[1],
  ];
}

export function partOf(curve: Curve, start: number, end: number): Curve {
  const { from, control, to } = curve;
  return {
    from: pointOn(curve, start),
    control:
      control &&
      between(between(from, control, start), between(control, to, start), end),
    to: pointOn(curve, end),
  };
}

/** How many equal shares of the curve are each no longer than `spacing`. */
export function stepsAlong(
  { from, control, to }: Curve,
  spacing: number,
): number {
  const topSpeed = control
    ? 2 * Math.max(distance(from, control), distance(control, to))
    : distance(from, to);
  return Math.max(1, Math.ceil(topSpeed / spacing));
}
