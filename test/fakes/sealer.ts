import { createSealer, KEY_BYTES } from '../../src/lock/keyring';
import { LockClosed, type Sealer } from '../../src/ports/sealer';
import { fakeCrypto } from './crypto';

export interface FakeSealer extends Sealer {
  closed: boolean;
}

/** The lock's own sealer under a fixed key, for testing the store without a lock. */
export function fakeSealer(): FakeSealer {
  const key = new Uint8Array(KEY_BYTES).fill(7);
  const sealer: FakeSealer = {
    closed: false,
    ...createSealer(fakeCrypto(), () => {
      if (sealer.closed) throw new LockClosed();
      return key;
    }),
  };
  return sealer;
}
