import type { Clock } from '../ports/clock';
import { stopIfCancelled, type Watch } from '../streams/watch';

const LONGEST_STRETCH_MS = 40;

/** Keeps long work cancellable, measures it, and leaves the screen time to draw. */
export class Pace {
  private done = 0;
  private span = { start: 0, width: 1 };
  private restedAt: number;

  constructor(
    private readonly clock: Clock,
    private readonly watch: Watch = {},
  ) {
    this.restedAt = clock.now();
  }

  /** Throws `Cancelled`. */
  async rest(): Promise<void> {
    const { clock, watch } = this;
    if (Math.abs(clock.now() - this.restedAt) >= LONGEST_STRETCH_MS) {
      watch.onProgress?.(Math.min(this.done, 1));
      await new Promise<void>(resolve => clock.after(0, resolve));
      this.restedAt = clock.now();
    }
    stopIfCancelled(watch.signal);
  }

  /** Runs a task that makes up `share` of the task that calls it. */
  async part<T>(share: number, task: () => Promise<T>): Promise<T> {
    const outer = this.span;
    this.span = { start: this.done, width: outer.width * share };
    try {
      await this.rest();
      return await task();
    } finally {
      this.reach(1);
      this.span = outer;
    }
  }

  /** Says how far the innermost task has come. */
  reach(share: number): void {
    this.done = Math.max(this.done, this.span.start + this.span.width * share);
  }
}
