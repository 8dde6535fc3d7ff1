/** Encrypts the bodies of locked notes. A sealed body opens only under its own note's id. */
export interface Sealer {
  /** Throws `LockClosed`. */
  seal(noteId: string, plain: Uint8Array): Uint8Array;
  /** Throws `LockClosed` or `SealBroken`. */
  open(noteId: string, sealed: Uint8Array): Uint8Array;
}

export class LockClosed extends Error {}

export class SealBroken extends Error {}
