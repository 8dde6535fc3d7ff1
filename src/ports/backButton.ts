/** Android's Back button or gesture. */
export interface BackButton {
  /** Sends presses to `handler` instead of the navigator, until the returned function is called. */
  claim(handler: () => void): () => void;
}
