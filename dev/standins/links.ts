import { createMailbox } from '../../src/model/mailbox';
import type { Arrival, Links } from '../../src/ports/links';

const LAUNCH_KEY = 'launch-arrival';
const arrivals = createMailbox<Arrival>();

// Read as the page loads, so that an app still starting cannot take what is meant for the next launch.
const launch = sessionStorage.getItem(LAUNCH_KEY);
sessionStorage.removeItem(LAUNCH_KEY);
if (launch) arrivals.post(JSON.parse(launch) as Arrival);

export const browserLinks: Links = { subscribe: arrivals.receive };

export const arriveNow: (arrival: Arrival) => void = arrivals.post;

export function arriveAtNextLaunch(arrival: Arrival): void {
  sessionStorage.setItem(LAUNCH_KEY, JSON.stringify(arrival));
}
