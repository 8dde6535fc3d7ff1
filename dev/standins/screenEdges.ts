import type { ScreenEdges } from '../../src/ports/screenEdges';

const { style } = document.documentElement;

/** A browser's own swipe for Back is its sideways overscroll. */
export const browserScreenEdges: ScreenEdges = {
  claim: () => style.setProperty('overscroll-behavior-x', 'none'),
  release: () => void style.removeProperty('overscroll-behavior-x'),
};
