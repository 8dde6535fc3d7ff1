import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { Crypto } from '../../src/ports/crypto';

/** The same primitives in JavaScript, at the phone's work factor, since a backup made here may hold real notes. */
export const browserCrypto: Crypto = {
  workFactor: 17,
  random: randomBytes,
  sha256: () => sha256.create(),
  hmac: (key, data) => hmac(sha256, key, data),
  scrypt: (secret, salt, workFactor) =>
    scryptAsync(secret, salt, { N: 2 ** workFactor, r: 8, p: 1, dkLen: 32 }),
  seal: (key, nonce, plain, associated) =>
    chacha20poly1305(key, nonce, associated).encrypt(plain),
  open(key, nonce, sealed, associated) {
    try {
      return chacha20poly1305(key, nonce, associated).decrypt(sealed);
    } catch {
      return null;
    }
  },
};
