import type { Point } from '../note';
import type { Size } from './viewport';

const MOST_CELLS_A_SIDE = 3000;

/** A bitmap of the page, marked and tested with the round tip of a pen. It ignores what is off the page. */
export class Coverage {
  private readonly density: number;
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;

  constructor({ width, height }: Size, cellsPerUnit: number) {
    this.density = Math.min(
      cellsPerUnit,
      MOST_CELLS_A_SIDE / Math.max(width, height),
    );
    this.columns = Math.ceil(width * this.density);
    this.rows = Math.ceil(height * this.density);
    this.cells = new Uint8Array(this.columns * this.rows);
  }

  mark(centre: Point, radius: number): void {
    this.someRow(centre, radius, (start, end) => {
      this.cells.fill(1, start, end);
      return false;
    });
  }

  anyMarked(centre: Point, radius: number): boolean {
    return this.holds(centre, radius, 1);
  }

  anyClear(centre: Point, radius: number): boolean {
    return this.holds(centre, radius, 0);
  }

  private holds(centre: Point, radius: number, value: 0 | 1): boolean {
    const column = Math.floor(centre[0] * this.density);
    const middle = Math.floor(centre[1] * this.density) * this.columns + column;
    if (column >= 0 && column < this.columns && this.cells[middle] === value) {
      return true;
    }
    return this.someRow(centre, radius, (start, end) => {
      for (let cell = start; cell < end; cell++) {
        if (this.cells[cell] === value) return true;
      }
      return false;
    });
  }

  /** Visits the cells whose middles lie in the disc, a row at a time. Even the smallest disc has one. */
  private someRow(
    centre: Point,
    radius: number,
    visit: (start: number, end: number) => boolean,
  ): boolean {
    const x = centre[0] * this.density - 0.5;
    const y = centre[1] * this.density - 0.5;
    const reach = Math.max(radius * this.density, Math.SQRT1_2);
    const lastRow = Math.min(this.rows - 1, Math.floor(y + reach));
    for (let row = Math.max(0, Math.ceil(y - reach)); row <= lastRow; row++) {
      const half = Math.sqrt(reach * reach - (row - y) ** 2);
      const start = Math.max(0, Math.ceil(x - half));
      const end = Math.min(this.columns, Math.floor(x + half) + 1);
      const offset = row * this.columns;
      if (start < end && visit(offset + start, offset + end)) return true;
    }
    return false;
  }
}
