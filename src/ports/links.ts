export interface SharedText {
  readonly subject: string;
  readonly text: string;
}

/** Any app or web page can send one, so none is trusted. */
export type Arrival =
  | { readonly kind: 'link'; readonly url: string }
  | ({ readonly kind: 'share' } & SharedText);

/** Links, launcher shortcuts and text shared from other apps. */
export interface Links {
  /** Each arrival comes once, the one that launched the app included. */
  subscribe(listener: (arrival: Arrival) => void): () => void;
}
