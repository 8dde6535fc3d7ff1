export interface Clock {
  /** Milliseconds since 1970. The user can move this clock either way. */
  now(): number;
  /** Returns the function that cancels the timer. Timers pause in the background. */
  after(ms: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
