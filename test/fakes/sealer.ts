import { createSealer, KEY_BYTES } from '../../src/lock/keyring';
import { LockClosed, type Sealer } from '../../src/ports/sealer';
import { createNodeCrypto } from './crypto';

export interface NodeSealer extends Sealer {
  closed: boolean;
}

/** The lock's own sealer under a fixed key, for testing the store without a lock. */
export function createNodeSealer(): NodeSealer {
  const key = new Uint8Array(KEY_BYTES).fill(7);
  const sealer: NodeSealer = {
    closed: false,
    ...createSealer(createNodeCrypto(), () => {
      if (sealer.closed) throw new LockClosed();
      return key;
    }),
  };
  return sealer;
}
