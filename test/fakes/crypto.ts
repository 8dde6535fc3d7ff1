import nodeCrypto from 'node:crypto';
import { phoneCrypto } from '../../src/phone/crypto';
import type { Crypto } from '../../src/ports/crypto';

/** Answers after one turn of the event loop, where Node's thread pool would take its own time. */
function scrypt(
  secret: Uint8Array,
  salt: Uint8Array,
  length: number,
  options: nodeCrypto.ScryptOptions,
  answer: (error: null, key: Uint8Array) => void,
): void {
  const key = nodeCrypto.scryptSync(secret, salt, length, options);
  setImmediate(() => answer(null, key));
}

/** The phone's own adapter on Node's OpenSSL, with a work factor that costs no time. */
export function fakeCrypto(workFactor = 4): Crypto {
  return phoneCrypto({ ...nodeCrypto, scrypt }, workFactor);
}
