export class Cancelled extends Error {}

/** From 0 to 1. */
export type OnProgress = (share: number) => void;

export interface Watch {
  /** Once aborted, the work stops with `Cancelled`. */
  readonly signal?: AbortSignal;
  readonly onProgress?: OnProgress;
}

export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Cancelled('The user cancelled');
}
