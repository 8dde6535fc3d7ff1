import { clamp } from '../clamp';
import type { Thumbnail } from '../listing';
import type { Point, SketchBody } from '../note';
import { boxAround } from './box';
import { samePoint, straightCurves, withoutRepeats } from './curves';
import { mergeNeighbours, pathData, type InkPath } from './path';
import { paintOf, type Paint } from './pens';
import { simplified } from './simplify';
import type { Size } from './viewport';
import { remainsOf, type Trace } from './visible';

const SIDE = 200;
const MARGIN = 16;
const THINNEST = 3;
const MOST_POINTS = 1500;
const MOST_LAYERS = 24;
const ERASER_CELLS_PER_UNIT = 0.5;

interface Line extends Paint {
  readonly points: readonly Point[];
}

function linesOf({ color, width, curves }: Trace): Line[] {
  const lines: Line[] = [];
  let points: Point[] = [];
  let pen: Point | undefined;
  for (const { from, control, to } of curves) {
    if (!samePoint(from, pen)) {
      points = [from];
      lines.push({ color, width, points });
    }
    if (control) points.push(control);
    points.push(to);
    pen = to;
  }
  return lines;
}

function visibleLines(body: SketchBody): Line[] {
  const remains = remainsOf(body, ERASER_CELLS_PER_UNIT);
  return body.strokes.flatMap((stroke, index) => {
    const trace = remains[index];
    if (trace) return linesOf(trace);
    return stroke.erase ? [] : { ...paintOf(stroke), points: stroke.points };
  });
}

/** Centres the ink, rather than the page, so that a small drawing can still be made out. */
function framed(lines: readonly Line[], page: Size): Line[] {
  const ink = boxAround(lines.flatMap(line => line.points));
  const left = clamp(ink.left, 0, page.width);
  const right = clamp(ink.right, 0, page.width);
  const top = clamp(ink.top, 0, page.height);
  const bottom = clamp(ink.bottom, 0, page.height);
  const extent = Math.max(right - left, bottom - top);
  const scale = Math.min(1, (SIDE - 2 * MARGIN) / extent);
  const place = (value: number, low: number, high: number) =>
    SIDE / 2 +
    ((value < low ? low : value > high ? high : value) - (low + high) / 2) *
      scale;
  return lines.map(({ color, width, points }) => ({
    color,
    width: Math.max(THINNEST, Math.round(width * scale)),
    points: points.map(point => [
      place(point[0], left, right),
      place(point[1], top, bottom),
    ]),
  }));
}

/** Marks the squares that a line crosses, and tells whether any of them was free. */
function claim(taken: Uint8Array, square: number, { points }: Line): boolean {
  let gained = false;
  let last: Point | undefined;
  for (const point of points) {
    last ??= point;
    const x = point[0] / square;
    const y = point[1] / square;
    const across = last[0] / square - x;
    const down = last[1] / square - y;
    const stride = 1 / Math.sqrt(across * across + down * down);
    for (let share = 0; share < 1; share += stride) {
      const cell = ((y + down * share) | 0) * SIDE + ((x + across * share) | 0);
      gained ||= taken[cell] === 0;
      taken[cell] = 1;
    }
    last = point;
  }
  return gained;
}

/**
 * Keeps, from the top down, only the lines that reach a square of the grid that none above them did.
 * The finest grid keeps them all. Null as soon as they have too many points.
 */
function coarsened(lines: readonly Line[], square: number): Line[] | null {
  const taken = new Uint8Array(SIDE * SIDE);
  const kept: Line[] = [];
  let room = MOST_POINTS;
  for (const line of [...lines].reverse()) {
    if (square > 1 && !claim(taken, square, line)) continue;
    const points = simplified(line.points, square / 2);
    room -= points.length;
    if (room < 0) return null;
    kept.push({ ...line, points });
  }
  return kept.reverse();
}

function pathOf({ color, width, points }: Line): InkPath {
  const whole = points.map(([x, y]): Point => [Math.round(x), Math.round(y)]);
  return { color, width, d: pathData(straightCurves(withoutRepeats(whole))) };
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
  const lines = framed(visibleLines(body), body);
  let kept = coarsened(lines, 1);
  for (let square = 2; !kept; square *= 1.25) kept = coarsened(lines, square);
  const layers = mergeNeighbours(kept.map(pathOf));
  return {
    width: SIDE,
    height: SIDE,
    paths: layers.length > MOST_LAYERS ? onePathPerPen(layers) : layers,
  };
}
