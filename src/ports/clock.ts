export interface Clock {
  /** Milliseconds since 1970. The user can move this clock either way. */
  now(): number;
  /** Milliseconds from some fixed moment. Nobody can move this clock, but it may stop while the phone sleeps. */
  uptime(): number;
  /** Returns the function that cancels the timer. Timers pause in the background. */
  after(ms: number, task: () => void): () => void;
}

/** React Native has this global, but its types leave it out. */
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
