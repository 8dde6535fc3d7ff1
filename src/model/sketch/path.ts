import type { Point, Stroke } from '../note';
import { samePoint, smoothCurves, type Curve } from './curves';
import { paintOf, type Paint } from './pens';

export interface InkPath extends Paint {
  readonly d: string;
}

/** Renderers disagree on whether a line of no length gets its round caps, so a dot has a length. */
const DOT = 'h0.01';

function pair([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** The SVG path data behind the canvas, the thumbnail and the exported file. */
export function pathData(curves: readonly Curve[]): string {
  let d = '';
  let pen: Point | undefined;
  for (const { from, control, to } of curves) {
    if (!samePoint(from, pen)) d += `M${pair(from)}`;
    if (control) d += `Q${pair(control)} ${pair(to)}`;
    else d += samePoint(from, to) ? DOT : `L${pair(to)}`;
    pen = to;
  }
  return d;
}

const built = new WeakMap<Stroke, InkPath>();

export function strokePath(stroke: Stroke): InkPath {
  let path = built.get(stroke);
  if (!path) {
    path = { ...paintOf(stroke), d: pathData(smoothCurves(stroke.points)) };
    built.set(stroke, path);
  }
  return path;
}

/** Fewer paths for the same picture. Only neighbours merge, so erasing keeps its order. */
export function mergeNeighbours(paths: readonly InkPath[]): InkPath[] {
  const merged: InkPath[] = [];
  for (const path of paths) {
    const last = merged.at(-1);
    if (last?.color === path.color && last.width === path.width) {
      merged[merged.length - 1] = { ...last, d: last.d + path.d };
    } else {
      merged.push(path);
    }
  }
  return merged;
}
