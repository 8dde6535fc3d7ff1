/** Lengths count code points, so an emoji outside the basic plane counts once. */
export const LIMITS = {
  title: 120,
  text: 100_000,
  itemText: 500,
  items: 500,
  categoryName: 40,
} as const;
