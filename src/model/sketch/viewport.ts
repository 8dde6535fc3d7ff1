import { clamp } from '../clamp';
import type { Point } from '../note';
import { between, distance } from './curves';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Relative to the fitted page, so that it keeps its meaning when the screen turns. */
export interface Zoom {
  readonly factor: number;
  readonly centre: Point;
}

/** The part of the page that shows. Its size is in screen pixels, and it lies in the middle of the frame. */
export interface Viewport extends Size {
  /** Screen pixels to a page unit, on both axes and for the pen. */
  readonly scale: number;
  /** The point of the page in the middle of the frame. */
  readonly centre: Point;
}

export interface Scene {
  readonly page: Size;
  readonly frame: Size;
  readonly zoom: Zoom;
}

export type Grip = readonly [Point, Point];

export const FITTED: Zoom = { factor: 1, centre: [0, 0] };
const CLOSEST = 5;

export function viewportOf({ page, frame, zoom }: Scene): Viewport {
  const scale =
    zoom.factor *
    Math.min(frame.width / page.width, frame.height / page.height);
  const width = Math.min(frame.width, page.width * scale);
  const height = Math.min(frame.height, page.height * scale);
  const halfWidth = width / scale / 2;
  const halfHeight = height / scale / 2;
  return {
    width,
    height,
    scale,
    centre: [
      clamp(zoom.centre[0], halfWidth, page.width - halfWidth),
      clamp(zoom.centre[1], halfHeight, page.height - halfHeight),
    ],
  };
}

export function pagePoint(scene: Scene, [x, y]: Point): Point {
  const { centre, scale } = viewportOf(scene);
  return [
    centre[0] + (x - scene.frame.width / 2) / scale,
    centre[1] + (y - scene.frame.height / 2) / scale,
  ];
}

/** The zoom that keeps the same spot of the page between two fingers. */
export function pinched(scene: Scene, from: Grip, to: Grip): Zoom {
  const spread = distance(...to) / Math.max(1, distance(...from));
  const factor = clamp(scene.zoom.factor * spread, 1, CLOSEST);
  const scale = (viewportOf(scene).scale * factor) / scene.zoom.factor;
  const held = pagePoint(scene, between(...from, 0.5));
  const [x, y] = between(...to, 0.5);
  return {
    factor,
    centre: [
      held[0] - (x - scene.frame.width / 2) / scale,
      held[1] - (y - scene.frame.height / 2) / scale,
    ],
  };
}
