import { sizes } from '../../../theme';

/**
 * Where each row lies, taking a row that was never drawn for one line. A list
 * that lacks this can reach a far row only by drawing every row on the way.
 */
export class RowLayout {
  private readonly heights = new Map<string, number>();
  private heading = 0;
  private viewport = 0;
  private scrolled = 0;
  private cached: { ids: ArrayLike<string>; offsets: number[] } | null = null;

  measureHeading(height: number): void {
    this.heading = height;
  }

  measureViewport(height: number): void {
    this.viewport = height;
  }

  measureRow(id: string, height: number): void {
    if (height === this.heightOf(id)) return;
    this.heights.set(id, height);
    this.cached = null;
  }

  scrolledTo(offset: number): void {
    this.scrolled = offset;
  }

  frameOf(
    ids: ArrayLike<string>,
    index: number,
  ): { index: number; offset: number; length: number } {
    if (this.cached?.ids !== ids) {
      let bottom = 0;
      const bottoms = Array.from(ids, id => (bottom += this.heightOf(id)));
      this.cached = { ids, offsets: [0, ...bottoms] };
    }
    const [top = 0, bottom = top] = this.cached.offsets.slice(index, index + 2);
    return { index, offset: this.heading + top, length: bottom - top };
  }

  /** The nearest scroll offset that shows a row with some room around it, or null if it shows already. */
  offsetToShow(ids: readonly string[], id: string): number | null {
    const index = ids.indexOf(id);
    if (index < 0 || this.viewport === 0) return null;
    const { offset, length } = this.frameOf(ids, index);
    const room = Math.max(
      0,
      Math.min(sizes.target, (this.viewport - length) / 2),
    );
    const least = offset + length + room - this.viewport;
    const wanted = Math.max(0, least, Math.min(this.scrolled, offset - room));
    return wanted === this.scrolled ? null : wanted;
  }

  private heightOf(id: string): number {
    return this.heights.get(id) ?? sizes.target;
  }
}
