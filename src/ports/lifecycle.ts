export type Presence = 'foreground' | 'background';

/** Android also reports the background while a permission dialog or a picker is up. */
export interface Lifecycle {
  subscribe(listener: (presence: Presence) => void): () => void;
}
