import type { SketchBody } from '../model/note';
import { pathData } from '../model/sketch/path';
import { PAPER } from '../model/sketch/pens';
import {
  withoutErasedInk,
  withoutIdleErasing,
  type Trace,
} from '../model/sketch/visible';

const CELLS_PER_UNIT = 2;
/** A sketch that was never drawn on has no size, and viewers refuse an SVG without one. */
const BLANK_PAGE = { width: 360, height: 560 };

function attribute(text: string): string {
  return text.replace(/[&<"]/g, char => `&#${char.charCodeAt(0)};`);
}

function pathElement({ curves, color, width }: Trace): string {
  return `  <path d="${pathData(curves)}" stroke="${attribute(color)}" stroke-width="${width}" fill="none"/>`;
}

/** One path for each stroke, on white paper. Erased ink is left out, not just painted over. */
export function sketchToSvg(body: SketchBody): string {
  const { width, height } = body.width > 0 ? body : BLANK_PAGE;
  const size = `width="${width}" height="${height}"`;
  const traces = withoutIdleErasing(
    withoutErasedInk(body, CELLS_PER_UNIT),
    body,
    CELLS_PER_UNIT,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">`,
    `  <rect ${size} fill="${PAPER}"/>`,
    ...traces.map(pathElement),
    '</svg>',
    '',
  ].join('\n');
}
