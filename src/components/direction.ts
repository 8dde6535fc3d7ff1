import { createContext, use } from 'react';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

/** The way the layout runs, which is that of the app's language. */
export function useDirection(): Direction {
  return use(DirectionContext);
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Text runs the way its first letter does. Text without letters has no direction. */
export function directionOf(text: string): Direction | undefined {
  const letter = /\p{L}/u.exec(text.slice(0, 500))?.[0];
  if (letter === undefined) return undefined;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}
