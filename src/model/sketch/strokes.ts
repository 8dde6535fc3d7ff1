import type { Point, SketchBody, Stroke } from '../note';
import { withoutRepeats } from './curves';
import { filledIn } from './fill';
import type { Pen } from './pens';
import { simplified } from './simplify';
import type { Size } from './viewport';

export const SKETCH_LIMITS = { strokes: 5000, points: 250_000 } as const;

/** Keeps each stored row small. A longer line is stored as several strokes. */
const POINTS_PER_STROKE = 1000;
/** In pixels on the screen, where half a pixel is the most that goes unseen. */
const TOLERANCE = 0.4;

export function pointCount(strokes: readonly Pick<Stroke, 'points'>[]): number {
  return strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
}

/** What is stored of a line drawn at `scale` screen pixels to a page unit. */
export function strokesOf(
  pen: Pen,
  line: readonly Point[],
  scale: number,
): Stroke[] {
  const points = withoutRepeats(
    simplified(filledIn(line), TOLERANCE / scale).map(([x, y]) => [
      Math.round(x * 10) / 10,
      Math.round(y * 10) / 10,
    ]),
  );
  const strokes: Stroke[] = [];
  let start = 0;
  do {
    const end = start + POINTS_PER_STROKE;
    strokes.push({ ...pen, points: points.slice(start, end) });
    start = end - 1;
  } while (start < points.length - 1);
  return strokes;
}

/** Null when the sketch has no room for them. */
export function withStrokes(
  body: SketchBody,
  added: readonly Stroke[],
  { width, height }: Size,
): SketchBody | null {
  const strokes = body.strokes.concat(added);
  const fits =
    strokes.length <= SKETCH_LIMITS.strokes &&
    pointCount(strokes) <= SKETCH_LIMITS.points;
  return fits ? { ...body, width, height, strokes } : null;
}

/** The next stroke sizes the page anew. */
export function cleared(body: SketchBody): SketchBody {
  return body.strokes.length > 0
    ? { ...body, width: 0, height: 0, strokes: [] }
    : body;
}
