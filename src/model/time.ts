export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Dates are stored in this one form, so that they sort as text. */
export function isoOf(time: number | string): string {
  return new Date(time).toISOString();
}
