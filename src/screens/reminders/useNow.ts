import { useEffect, useState } from 'react';
import { useNotebook } from '../../context/notebook';
import { MINUTE_MS } from '../../model/time';

/** The time, renewed on the minute, on return to the app and whenever a reminder changes. */
export function useNow(): number {
  const { services, store } = useNotebook();
  const { clock, lifecycle } = services;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const renew = () => setNow(clock.now());
    const stops = [
      clock.after(MINUTE_MS - (now % MINUTE_MS), renew),
      lifecycle.subscribe(renew),
      store.subscribe('reminders', renew),
    ];
    return () => stops.forEach(stop => stop());
  }, [clock, lifecycle, store, now]);
  return now;
}
