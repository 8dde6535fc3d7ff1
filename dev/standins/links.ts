import type { Arrival, Links } from '../../src/ports/links';

const LAUNCH_KEY = 'launch-arrival';
const listeners = new Set<(arrival: Arrival) => void>();

export const browserLinks: Links = {
  subscribe(listener) {
    listeners.add(listener);
    const launch = sessionStorage.getItem(LAUNCH_KEY);
    sessionStorage.removeItem(LAUNCH_KEY);
    if (launch) listener(JSON.parse(launch) as Arrival);
    return () => void listeners.delete(listener);
  },
};

export function arriveNow(arrival: Arrival): void {
  for (const listener of listeners) listener(arrival);
}

export function arriveAtNextLaunch(arrival: Arrival): void {
  sessionStorage.setItem(LAUNCH_KEY, JSON.stringify(arrival));
}
