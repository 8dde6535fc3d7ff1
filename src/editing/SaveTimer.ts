import type { Clock } from '../ports/clock';

const QUIET_MS = 1000;
const LONGEST_WAIT_MS = 5000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

/** Decides when a draft saves: after a pause, during long typing, and again after a failure. */
export class SaveTimer {
  private cancelNext: (() => void) | undefined;
  private cancelDeadline: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly save: () => void,
  ) {}

  changed(): void {
    this.cancelDeadline ??= this.clock.after(LONGEST_WAIT_MS, this.save);
    this.saveIn(QUIET_MS);
  }

  failed(timesInARow: number): void {
    this.saveIn(
      Math.min(FIRST_RETRY_MS * 2 ** (timesInARow - 1), LONGEST_RETRY_MS),
    );
  }

  stop(): void {
    this.cancelNext?.();
    this.cancelDeadline?.();
    this.cancelNext = this.cancelDeadline = undefined;
  }

  private saveIn(ms: number): void {
    this.cancelNext?.();
    this.cancelNext = this.clock.after(ms, this.save);
  }
}
