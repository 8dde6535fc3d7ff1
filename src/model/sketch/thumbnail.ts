import type { Thumbnail } from '../listing';
import type { Point, SketchBody } from '../note';
import { boxAround } from './box';
import {
  pointOn,
  samePoint,
  stepsAlong,
  straightCurves,
  withoutRepeats,
} from './curves';
import { mergeNeighbours, pathData, type InkPath } from './path';
import type { Paint } from './pens';
import { simplified } from './simplify';
import { pointCount } from './strokes';
import { clamp } from './viewport';
import { withoutErasedInk } from './visible';

const SIDE = 200;
const MARGIN = 16;
const THINNEST = 3;
const MOST_POINTS = 1500;
const MOST_LAYERS = 24;
const ERASER_CELLS_PER_UNIT = 0.5;

interface Line extends Paint {
  readonly points: readonly Point[];
}

function visibleLines(body: SketchBody): Line[] {
  const onPage = ([x, y]: Point): Point => [
    clamp(x, 0, body.width),
    clamp(y, 0, body.height),
  ];
  const lines: Line[] = [];
  for (const trace of withoutErasedInk(body, ERASER_CELLS_PER_UNIT)) {
    if (trace.erase) continue;
    let points: Point[] = [];
    let pen: Point | undefined;
    for (const curve of trace.curves) {
      if (!samePoint(curve.from, pen)) {
        points = [onPage(curve.from)];
        lines.push({ color: trace.color, width: trace.width, points });
      }
      if (curve.control) points.push(onPage(curve.control));
      points.push(onPage(curve.to));
      pen = curve.to;
    }
  }
  return lines;
}

/** Centres the ink, rather than the page, so that a small drawing can still be made out. */
function framed(lines: readonly Line[]): Line[] {
  const { left, top, right, bottom } = boxAround(
    lines.flatMap(line => line.points),
  );
  const extent = Math.max(right - left, bottom - top);
  const scale = Math.min(1, (SIDE - 2 * MARGIN) / extent);
  return lines.map(({ color, width, points }) => ({
    color,
    width: Math.max(THINNEST, Math.round(width * scale)),
    points: withoutRepeats(
      simplified(points, 0.5 / scale).map(([x, y]) => [
        Math.round(SIDE / 2 + (x - (left + right) / 2) * scale),
        Math.round(SIDE / 2 + (y - (top + bottom) / 2) * scale),
      ]),
    ),
  }));
}

/** Keeps, from the top down, only the lines that reach a square of the grid that none above them did. */
function coarsened(lines: readonly Line[], square: number): Line[] {
  const reached = new Set<number>();
  const kept: Line[] = [];
  for (const line of [...lines].reverse()) {
    const points = simplified(line.points, square / 2);
    const before = reached.size;
    for (const curve of straightCurves(points)) {
      const steps = stepsAlong(curve, square);
      for (let step = 0; step <= steps; step++) {
        const [x, y] = pointOn(curve, step / steps);
        reached.add(Math.floor(y / square) * SIDE + Math.floor(x / square));
      }
    }
    if (reached.size > before) kept.push({ ...line, points });
  }
  return kept.reverse();
}

function onePathPerPen(paths: readonly InkPath[]): InkPath[] {
  const byPen = new Map<string, InkPath>();
  for (const path of paths) {
    const pen = `${path.color} ${path.width}`;
    byPen.set(pen, { ...path, d: (byPen.get(pen)?.d ?? '') + path.d });
  }
  return [...byPen.values()];
}

/** A likeness of at most 1,500 points, however large the sketch. It holds no erased ink. */
export function thumbnailOf(body: SketchBody): Thumbnail {
  let lines = framed(visibleLines(body));
  for (let square = 2; pointCount(lines) > MOST_POINTS; square *= 1.25) {
    lines = coarsened(lines, square);
  }
  const layers = mergeNeighbours(
    lines.map(({ color, width, points }) => ({
      color,
      width,
      d: pathData(straightCurves(points)),
    })),
  );
  return {
    width: SIDE,
    height: SIDE,
    paths: layers.length > MOST_LAYERS ? onePathPerPen(layers) : layers,
  };
}
