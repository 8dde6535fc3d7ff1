import type { Point, SketchBody, Stroke } from '../src/model/note';
import { PEN_COLORS } from '../src/model/sketch/pens';

export const PAGE = { width: 360, height: 560 };

export function ink(
  points: readonly Point[],
  pen: Partial<Stroke> = {},
): Stroke {
  return { color: PEN_COLORS[0].color, width: 5, erase: false, points, ...pen };
}

export function rubbing(points: readonly Point[]): Stroke {
  return ink(points, { erase: true, width: 10 });
}

export function sketchOf(strokes: readonly Stroke[]): SketchBody {
  return { type: 'sketch', ...PAGE, strokes };
}

/** Reads "10,20 30,40" as points. */
export function line(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
}

/** Loops like joined-up writing, 20 high, that advance 2 with each point. */
export function word([x, y]: Point, points = 40): Point[] {
  return Array.from({ length: points }, (_, step) => [
    Math.round((x + 2 * step + 6 * Math.sin(step * 0.7)) * 10) / 10,
    Math.round((y + 10 * Math.cos(step * 0.7)) * 10) / 10,
  ]);
}

/** Words spread evenly over the page. No two neighbours share a pen, so none can be merged. */
export function crowdedSketch(strokes: number): SketchBody {
  return sketchOf(
    Array.from({ length: strokes }, (_, index) =>
      ink(
        word(
          [
            10 + ((index * 0.7549) % 1) * 300,
            20 + ((index * 0.5698) % 1) * 520,
          ],
          20,
        ),
        {
          color: PEN_COLORS[index % PEN_COLORS.length]?.color,
          width: 2,
        },
      ),
    ),
  );
}
