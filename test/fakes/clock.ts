/** A clock that stands still until a test moves it. */
export function fakeClock(start = Date.UTC(2027, 0, 7, 9)) {
  let now = start;
  let elapsed = 0;
  const timers = new Set();

  return {
    now: () => now,
    uptime: () => elapsed,
    after(ms, task) {
      const timer = { due: elapsed + ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Lets time pass, firing timers in order. The work that they start is not awaited. */
    advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        const [next] = [...timers].sort((a, b) => a.due - b.due);
        const stop = next && next.due <= end ? next.due : end;
        now += stop - elapsed;
        elapsed = stop;
        if (!next || next.due > end) return;
        timers.delete(next);
        next.task();
      }
    },
    /** Moves the wall clock alone, as a user or a spell in the background does. */
    set(time) {
      now = time;
    },
    /** Forgets every timer, as a killed process does. */
    dropTimers: () => timers.clear(),
  };
}
