import nodeCrypto from 'node:crypto';
import { phoneCrypto } from '../../src/phone/crypto';
import type { Crypto } from '../../src/ports/crypto';

/** The phone's own adapter on Node's OpenSSL, with a work factor that costs no time. */
export function fakeCrypto(workFactor = 4): Crypto {
  return phoneCrypto(nodeCrypto, workFactor);
}
