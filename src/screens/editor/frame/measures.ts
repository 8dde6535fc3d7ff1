/** The space at each side of a note's title and body. */
export const MARGIN = 20;

export const TOOLBAR_HEIGHT = 56;
