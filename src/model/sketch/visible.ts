import type { Point, SketchBody, Stroke } from '../note';
import { boxAround, isOnPage, overlap, type Box } from './box';
import { Coverage } from './coverage';
import {
  partOf,
  pointOn,
  smoothCurves,
  stepsAlong,
  type Curve,
} from './curves';
import { paintOf, type Paint } from './pens';
import type { Size } from './viewport';

/** What is left of one stroke. Its curves need not join up, and there may be none. */
export interface Trace extends Paint {
  readonly erase: boolean;
  readonly curves: readonly Curve[];
}

/** The deepest notch between two neighbouring prints of the pen's tip. */
const NOTCH = 0.05;
/** Bounds the work on a line far longer than any page. */
const MOST_STEPS = 4096;
/** Covers the soft edge that a renderer gives to ink. */
const FRINGE = 1;

function stepsFor(curve: Curve, width: number): number {
  return Math.min(MOST_STEPS, stepsAlong(curve, Math.sqrt(4 * NOTCH * width)));
}

function stamp(coverage: Coverage, { curves, width }: Trace): void {
  for (const curve of curves) {
    const steps = stepsFor(curve, width);
    for (let step = 0; step <= steps; step++) {
      coverage.mark(pointOn(curve, step / steps), width / 2);
    }
  }
}

function keepWhere(trace: Trace, matters: (tip: Point) => boolean): Trace {
  const curves: Curve[] = [];
  for (const curve of trace.curves) {
    const steps = stepsFor(curve, trace.width);
    let start: number | null = null;
    for (let step = 0; step <= steps; step++) {
      if (matters(pointOn(curve, step / steps))) {
        start ??= Math.max(0, step - 1) / steps;
      } else if (start !== null) {
        curves.push(partOf(curve, start, step / steps));
        start = null;
      }
    }
    if (start === 0) curves.push(curve);
    else if (start !== null) curves.push(partOf(curve, start, 1));
  }
  return { ...trace, curves };
}

function traceOf(stroke: Stroke): Trace {
  return {
    ...paintOf(stroke),
    erase: stroke.erase,
    curves: smoothCurves(stroke.points),
  };
}

function reachOf({ curves, width }: Trace): Box {
  const points: Point[] = [];
  for (const { from, control, to } of curves) {
    points.push(from, control ?? from, to);
  }
  return boxAround(points, width / 2 + FRINGE);
}

/** What shows of each stroke's ink. Null for an eraser, and for ink that is plainly whole. */
export function remainsOf(
  body: SketchBody,
  cellsPerUnit: number,
): (Trace | null)[] {
  const erased = new Coverage(body, cellsPerUnit);
  const rubbed: Box[] = [];
  return [...body.strokes]
    .reverse()
    .map(stroke => {
      const radius = paintOf(stroke).width / 2;
      const bounds = boxAround(stroke.points, radius);
      if (stroke.erase) {
        stamp(erased, traceOf(stroke));
        rubbed.push(bounds);
        return null;
      }
      const whole =
        isOnPage(bounds, body) && !rubbed.some(box => overlap(box, bounds));
      return whole
        ? null
        : keepWhere(traceOf(stroke), tip => erased.anyClear(tip, radius));
    })
    .reverse();
}

/** One trace for each stroke, less the ink that lies off the page or that later erasing wholly hides. */
export function withoutErasedInk(
  body: SketchBody,
  cellsPerUnit: number,
): Trace[] {
  const remains = remainsOf(body, cellsPerUnit);
  return body.strokes.map((stroke, index) => remains[index] ?? traceOf(stroke));
}

/** An eraser that followed a word spells it too, so its track stays only where it trims remaining ink. */
export function withoutIdleErasing(
  traces: readonly Trace[],
  page: Size,
  cellsPerUnit: number,
): readonly Trace[] {
  const rubbed = traces.filter(trace => trace.erase).map(reachOf);
  if (rubbed.length === 0) return traces;
  const inked = new Coverage(page, cellsPerUnit);
  return traces.map(trace => {
    if (trace.erase) {
      const reach = trace.width / 2 + FRINGE;
      return keepWhere(trace, tip => inked.anyMarked(tip, reach));
    }
    const bounds = reachOf(trace);
    if (rubbed.some(box => overlap(box, bounds))) stamp(inked, trace);
    return trace;
  });
}
