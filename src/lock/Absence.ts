import type { Clock } from '../ports/clock';

const ALLOWED_MS = 60_000;
/** Android counts a picker as the background, and cannot tell whether the user then walked away from it. */
const ALLOWED_ON_ERRAND_MS = 5 * 60_000;
/** The network may nudge the wall clock by this much. */
const DRIFT_MS = 2000;

/** Measures a stay in the background. */
export class Absence {
  private errands = 0;
  private left: { at: number; uptime: number; allowedMs: number } | null = null;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly onTooLong: () => void,
  ) {}

  get onErrand(): boolean {
    return this.errands > 0;
  }

  begin(): void {
    if (this.left) return;
    const { clock } = this;
    const allowedMs = this.onErrand ? ALLOWED_ON_ERRAND_MS : ALLOWED_MS;
    this.left = { at: clock.now(), uptime: clock.uptime(), allowedMs };
    this.cancelTimer = clock.after(allowedMs, this.onTooLong);
  }

  end(): void {
    this.check();
    this.cancelTimer?.();
    this.left = null;
  }

  async errand<T>(task: () => Promise<T>): Promise<T> {
    this.errands += 1;
    try {
      return await task();
    } finally {
      this.errands -= 1;
      // A picker answers before the app hears that it is back.
      this.check();
    }
  }

  /** Timers pause in the background, uptime stands still in deep sleep, and the wall clock can be put back. */
  private check(): void {
    const { clock, left } = this;
    if (!left) return;
    const onTheWall = clock.now() - left.at;
    const awake = clock.uptime() - left.uptime;
    const putBack = onTheWall < awake - DRIFT_MS;
    if (putBack || Math.max(onTheWall, awake) >= left.allowedMs) {
      this.onTooLong();
    }
  }
}
