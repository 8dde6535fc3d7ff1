import { utf8fromString } from '@exodus/bytes/utf8.js';
import { joinBytes } from '../model/bytes';
import { NONCE_BYTES, TAG_BYTES, type Crypto } from '../ports/crypto';
import { LockClosed, SealBroken, type Sealer } from '../ports/sealer';

export const KEY_BYTES = 32;
export const SEAL_OVERHEAD = NONCE_BYTES + TAG_BYTES;

/** The only place where the lock's key is ever held unwrapped. */
export interface Keyring {
  readonly sealer: Sealer;
  /** Throws `LockClosed`. */
  key(): Uint8Array;
  hold(key: Uint8Array): void;
  drop(): void;
}

export function createKeyring(crypto: Crypto): Keyring {
  let held: Uint8Array | null = null;

  function key(): Uint8Array {
    if (!held) throw new LockClosed('The lock is closed');
    return held;
  }

  function replace(next: Uint8Array | null): void {
    held?.fill(0);
    held = next;
  }

  return {
    sealer: createSealer(crypto, key),
    key,
    hold: replace,
    drop: () => replace(null),
  };
}

export function createSealer(crypto: Crypto, key: () => Uint8Array): Sealer {
  return {
    seal(owner, plain) {
      const nonce = crypto.random(NONCE_BYTES);
      const sealed = crypto.seal(key(), nonce, plain, utf8fromString(owner));
      return joinBytes([nonce, sealed]);
    },
    open(owner, sealed) {
      const plain = crypto.open(
        key(),
        sealed.subarray(0, NONCE_BYTES),
        sealed.subarray(NONCE_BYTES),
        utf8fromString(owner),
      );
      if (!plain) throw new SealBroken('The sealed bytes were changed');
      return plain;
    },
  };
}
