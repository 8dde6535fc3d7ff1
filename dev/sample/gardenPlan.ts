import type { Point, SketchBody, Stroke } from '../../src/model/note';
import { PEN_COLORS } from '../../src/model/sketch/pens';

const [BLACK, , ORANGE, GREEN] = PEN_COLORS;
const STEPS = 36;

const trace = (pointAt: (share: number) => Point): Point[] =>
  Array.from({ length: STEPS + 1 }, (_, step) => pointAt(step / STEPS));

const around = ([x, y]: Point, radius: number, turns: number): Point => [
  x + radius * Math.cos(turns * 2 * Math.PI),
  y + radius * Math.sin(turns * 2 * Math.PI),
];

/** Strokes are smoothed, so a corner stays sharp only between close points. */
const through = (...corners: Point[]): Point[] =>
  corners.slice(1).flatMap(([toX, toY], index) => {
    const [x, y] = corners[index]!;
    return trace(share => [x + (toX - x) * share, y + (toY - y) * share]);
  });

const stroke = ({ color }: { color: string }, points: Point[]): Stroke => ({
  color,
  width: 5,
  erase: false,
  points: points.map(([x, y]) => [+x.toFixed(1), +y.toFixed(1)]),
});

const SUN: Point = [272, 130];

export const gardenPlan: SketchBody = {
  type: 'sketch',
  width: 374,
  height: 570,
  strokes: [
    stroke(BLACK, through([40, 300], [155, 190], [272, 300])),
    stroke(BLACK, through([62, 290], [62, 450], [248, 450], [248, 290])),
    stroke(BLACK, through([128, 450], [128, 368], [182, 368], [182, 450])),
    stroke(
      ORANGE,
      trace(turns => around(SUN, 34, turns)),
    ),
    ...[4, 5, 6, 7, 8].map(eighths =>
      stroke(
        ORANGE,
        through(around(SUN, 48, eighths / 8), around(SUN, 64, eighths / 8)),
      ),
    ),
    stroke(
      GREEN,
      trace(turns => around([316, 338], 36, turns)),
    ),
    stroke(GREEN, through([316, 374], [314, 462])),
    stroke(
      GREEN,
      trace(share => [20 + 334 * share, 478 - 10 * Math.sin(share * 7)]),
    ),
  ],
};
