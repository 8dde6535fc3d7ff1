/** The sides of the screen, where Android's gesture navigation takes a swipe for Back. */
export interface ScreenEdges {
  /** Swipes from the sides reach the app until `release`. */
  claim(): void;
  release(): void;
}
