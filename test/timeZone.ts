import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`, and only the real one moves the zone.
const env = runInThisContext('process.env');
const original = env.TZ;

/** Without a zone, goes back to the computer's own. */
export function setTimeZone(zone = original) {
  if (zone === undefined) delete env.TZ;
  else env.TZ = zone;
}
