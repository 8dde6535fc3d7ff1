import type { ScreenEdges } from '../../src/ports/screenEdges';

/** A browser's own swipe for Back is its sideways overscroll. */
export function browserScreenEdges(): ScreenEdges {
  const { style } = document.documentElement;
  return {
    claim: () => style.setProperty('overscroll-behavior-x', 'none'),
    release: () => void style.removeProperty('overscroll-behavior-x'),
  };
}
