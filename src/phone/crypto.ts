import { joinBytes } from '../model/bytes';
import { TAG_BYTES, type Crypto, type Hasher } from '../ports/crypto';

/** The library's other ciphers accept a short or missing tag. */
const CIPHER = 'chacha20-poly1305';
const TAGGED = { authTagLength: TAG_BYTES };

/** Takes 128 MiB, which is what an older phone can spare. */
const PHONE_WORK_FACTOR = 17;

interface Cipher {
  setAAD(data: Uint8Array, options: { plaintextLength: number }): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): unknown;
}

type CipherArguments = [typeof CIPHER, Uint8Array, Uint8Array, typeof TAGGED];

/** The part of Node's crypto API that the app needs from quick-crypto. */
interface Library {
  randomBytes(length: number): Uint8Array;
  createHash(algorithm: 'sha256'): Hasher;
  createHmac(algorithm: 'sha256', key: Uint8Array): Hasher;
  createCipheriv(
    ...args: CipherArguments
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    ...args: CipherArguments
  ): Cipher & { setAuthTag(tag: Uint8Array): unknown };
  scrypt(
    secret: Uint8Array,
    salt: Uint8Array,
    length: number,
    cost: { N: number; r: number; p: number; maxmem: number },
    done: (error: Error | null, key?: Uint8Array) => void,
  ): void;
}

export function phoneCrypto(
  library: Library,
  workFactor = PHONE_WORK_FACTOR,
): Crypto {
  return {
    workFactor,
    random: length => unwrapped(library.randomBytes(length)),
    sha256: () => library.createHash('sha256'),
    hmac: (key, data) =>
      unwrapped(library.createHmac('sha256', key).update(data).digest()),

    scrypt: (secret, salt, factor) =>
      new Promise((resolve, reject) => {
        const maxmem = 2 ** (factor + 10) + 2 ** 20;
        const cost = { N: 2 ** factor, r: 8, p: 1, maxmem };
        library.scrypt(secret, salt, 32, cost, (error, key) => {
          if (key) resolve(unwrapped(key));
          else reject(new Error('No key was derived', { cause: error }));
        });
      }),

    seal(key, nonce, plain, associated) {
      const cipher = library.createCipheriv(CIPHER, key, nonce, TAGGED);
      if (associated) {
        cipher.setAAD(associated, { plaintextLength: plain.length });
      }
      const body = cipher.update(plain);
      cipher.final();
      return joinBytes([body, cipher.getAuthTag()]);
    },

    open(key, nonce, sealed, associated) {
      const plaintextLength = sealed.length - TAG_BYTES;
      if (plaintextLength < 0) return null;
      const cipher = library.createDecipheriv(CIPHER, key, nonce, TAGGED);
      if (associated) cipher.setAAD(associated, { plaintextLength });
      cipher.setAuthTag(sealed.subarray(plaintextLength));
      const plain = cipher.update(sealed.subarray(0, plaintextLength));
      try {
        cipher.final();
      } catch {
        return null;
      }
      return unwrapped(plain);
    },
  };
}

/** The library returns Buffers, whose `slice` does not copy. */
function unwrapped({ buffer, byteOffset, length }: Uint8Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, length);
}
