import type { Point } from '../note';
import { samePoint, smoothCurves } from './curves';
import { filledIn } from './fill';
import { pathData, type InkPath } from './path';
import { paintOf, type Pen } from './pens';
import type { Size } from './viewport';

const PIECE = 256;

/** The line under the finger. It is drawn in pieces, so that a frame rebuilds only the last one. */
export class LiveLine {
  readonly points: Point[];
  private readonly finished: InkPath[] = [];

  constructor(
    readonly pen: Pen,
    public tip: Point,
  ) {
    this.points = [tip];
  }

  extend(point: Point): void {
    if (samePoint(point, this.tip)) return;
    this.points.push(point);
    this.tip = point;
  }

  marks({ width, height }: Size): boolean {
    const reach = paintOf(this.pen).width / 2;
    return this.points.some(
      ([x, y]) =>
        x > -reach && y > -reach && x < width + reach && y < height + reach,
    );
  }

  paths(): InkPath[] {
    while (this.points.length > (this.finished.length + 1) * PIECE) {
      this.finished.push(this.piece(this.finished.length));
    }
    return [...this.finished, this.piece(this.finished.length)];
  }

  private piece(index: number): InkPath {
    const points = this.points.slice(index * PIECE, (index + 1) * PIECE + 1);
    return {
      ...paintOf(this.pen),
      d: pathData(smoothCurves(filledIn(points))),
    };
  }
}
