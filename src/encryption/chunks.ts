import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  DataDamaged,
  DataTruncated,
  type ByteReader,
  type ByteSink,
  type ByteSource,
} from '../model/bytes';
import { NONCE_BYTES, TAG_BYTES, type Crypto } from '../ports/crypto';

const CHUNK = 64 * 1024;
const SEALED_CHUNK = CHUNK + TAG_BYTES;

/** HKDF-SHA-256, for one key of 32 bytes. */
export function deriveKey(
  crypto: Crypto,
  secret: Uint8Array,
  salt: Uint8Array,
  info: string,
): Uint8Array {
  return crypto.hmac(crypto.hmac(salt, secret), utf8fromString(`${info}\x01`));
}

export function plainSizeOf(sealedSize: number): number {
  return sealedSize - Math.ceil(sealedSize / SEALED_CHUNK) * TAG_BYTES;
}

/** Encrypts a stream as age does its payload. The nonces only count up, so a key must serve one stream alone. */
export function sealChunks(
  crypto: Crypto,
  key: Uint8Array,
  sink: ByteSink,
): ByteSink {
  const chunk = new Uint8Array(CHUNK);
  let filled = 0;
  let index = 0;

  function emit(last: boolean) {
    const plain = chunk.subarray(0, filled);
    filled = 0;
    return sink.write(crypto.seal(key, nonceOf(index++, last), plain));
  }

  return {
    async write(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        // A full chunk waits for more, since it may be the last.
        if (filled === CHUNK) await emit(false);
        const piece = bytes.subarray(offset, offset + CHUNK - filled);
        chunk.set(piece, filled);
        filled += piece.length;
        offset += piece.length;
      }
    },
    async end() {
      await emit(true);
      await sink.end();
    },
  };
}

/** Gives only what has been authenticated. Throws `DataDamaged` or `DataTruncated`. */
export function openChunks(
  crypto: Crypto,
  key: Uint8Array,
  reader: ByteReader,
): ByteSource {
  let index = 0;
  let ended = false;

  return async () => {
    if (ended) return null;
    const sealed = await reader.upTo(SEALED_CHUNK);
    const last = await reader.atEnd();
    const plain = crypto.open(key, nonceOf(index, last), sealed);
    // Damage to the last chunk looks just like a cut, which is far more common.
    if (!plain && last) throw new DataTruncated('The last chunk is missing');
    if (!plain || (plain.length === 0 && index > 0)) {
      throw new DataDamaged('A chunk is damaged');
    }
    index++;
    ended = last;
    return plain;
  };
}

function nonceOf(index: number, last: boolean): Uint8Array {
  const nonce = new DataView(new ArrayBuffer(NONCE_BYTES));
  nonce.setUint32(NONCE_BYTES - 5, index);
  nonce.setUint8(NONCE_BYTES - 1, Number(last));
  return new Uint8Array(nonce.buffer);
}
