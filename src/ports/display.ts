export interface Display {
  /** Holds off the screen's timeout, which would send the app to the background. */
  keepOn(on: boolean): void;
}
