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
    if (start !== null) curves.push(partOf(curve, start, 1));
  }
  return { ...trace, curves };
}

function boundsOf(stroke: Stroke): Box {
  return boxAround(stroke.points, paintOf(stroke).width / 2);
}

/** One trace for each stroke, less the ink that lies off the page or that later erasing wholly hides. */
export function withoutErasedInk(
  body: SketchBody,
  cellsPerUnit: number,
): Trace[] {
  const erased = new Coverage(body, cellsPerUnit);
  const rubbed: Box[] = [];
  return [...body.strokes]
    .reverse()
    .map(stroke => {
      const trace: Trace = {
        ...paintOf(stroke),
        erase: stroke.erase,
        curves: smoothCurves(stroke.points),
      };
      const bounds = boundsOf(stroke);
      if (trace.erase) {
        stamp(erased, trace);
        rubbed.push(bounds);
        return trace;
      }
      const whole =
        isOnPage(bounds, body) && !rubbed.some(box => overlap(box, bounds));
      return whole
        ? trace
        : keepWhere(trace, tip => erased.anyClear(tip, trace.width / 2));
    })
    .reverse();
}

/** An eraser that followed a word spells it too, so its track stays only where it trims remaining ink. */
export function withoutIdleErasing(
  traces: readonly Trace[],
  page: Size,
  cellsPerUnit: number,
): readonly Trace[] {
  if (!traces.some(trace => trace.erase)) return traces;
  const inked = new Coverage(page, cellsPerUnit);
  return traces.map(trace => {
    if (trace.erase) {
      const reach = trace.width / 2 + FRINGE;
      return keepWhere(trace, tip => inked.anyMarked(tip, reach));
    }
    stamp(inked, trace);
    return trace;
  });
}
