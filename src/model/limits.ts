import { DAY_MS } from './time';

/** Lengths count code points, so an emoji outside the basic plane counts once. */
export const LIMITS = {
  title: 120,
  text: 100_000,
  itemText: 500,
  items: 500,
  categoryName: 40,
} as const;

export const KEPT_FOR_MS = {
  trash: 30 * DAY_MS,
  previousVersion: 7 * DAY_MS,
} as const;
