import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../src/ports/clock';

// setTimeout fires at once when given more.
const LONGEST_DELAY_MS = 2 ** 31 - 1;

interface Timer {
  readonly due: number;
  readonly task: () => void;
  handle?: ReturnType<typeof setTimeout>;
}

const lead = createStore(persist(() => ({ ms: 0 }), { name: 'clock-lead' }));
const timers = new Set<Timer>();

function now(): number {
  return Date.now() + lead.getState().ms;
}

function arm(timer: Timer): void {
  clearTimeout(timer.handle);
  timer.handle = setTimeout(
    () => {
      if (now() < timer.due) return arm(timer);
      timers.delete(timer);
      timer.task();
    },
    Math.min(Math.max(timer.due - now(), 0), LONGEST_DELAY_MS),
  );
}

export const browserClock: Clock = {
  now,
  uptime: () => performance.now() + lead.getState().ms,
  after(ms, task) {
    const timer: Timer = { due: now() + ms, task };
    timers.add(timer);
    arm(timer);
    return () => {
      clearTimeout(timer.handle);
      timers.delete(timer);
    };
  },
};

/** Timers that fall due fire in order. */
export function moveClockForward(ms: number): void {
  lead.setState(current => ({ ms: current.ms + ms }));
  [...timers].sort((a, b) => a.due - b.due).forEach(arm);
}
