import { useEffect, useState } from 'react';
import { useNotebook } from '../../context/notebook';
import type { Slot } from '../../context/noteWindow';
import { nextRing } from '../../model/reminder';

/** The time, renewed whenever it changes what a row says: at midnight, and when a reminder passes. */
export function useNow(slots: readonly Slot[]): number {
  const { clock, lifecycle } = useNotebook().services;
  const [now, setNow] = useState(() => clock.now());
  const due = slots.reduce(
    (soonest, { note }) =>
      Math.min(soonest, nextRing(note?.reminder ?? null, now) ?? Infinity),
    new Date(now).setHours(24, 0, 0, 0),
  );

  useEffect(
    () =>
      clock.after(Math.max(0, due - clock.now()), () =>
        setNow(Math.max(due, clock.now())),
      ),
    [clock, due, now],
  );
  useEffect(
    () => lifecycle.subscribe(() => setNow(clock.now())),
    [clock, lifecycle],
  );
  return now;
}
