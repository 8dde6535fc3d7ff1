import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { LockClosed, SealBroken, type Sealer } from '../../src/ports/sealer';

const CIPHER = 'chacha20-poly1305';
const NONCE = 12;
const TAG = 16;

export interface NodeSealer extends Sealer {
  closed: boolean;
}

/** Real encryption under a fixed key, for testing the store without a lock. */
export function createNodeSealer(): NodeSealer {
  const key = () => {
    if (sealer.closed) throw new LockClosed();
    return Buffer.alloc(32, 7);
  };

  const sealer: NodeSealer = {
    closed: false,
    seal(noteId, plain) {
      const nonce = randomBytes(NONCE);
      const cipher = createCipheriv(CIPHER, key(), nonce, {
        authTagLength: TAG,
      });
      cipher.setAAD(Buffer.from(noteId), { plaintextLength: plain.length });
      const body = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]);
    },
    open(noteId, sealed) {
      const secret = key();
      try {
        const nonce = sealed.subarray(0, NONCE);
        const body = sealed.subarray(NONCE + TAG);
        const cipher = createDecipheriv(CIPHER, secret, nonce, {
          authTagLength: TAG,
        });
        cipher.setAAD(Buffer.from(noteId), { plaintextLength: body.length });
        cipher.setAuthTag(sealed.subarray(NONCE, NONCE + TAG));
        return Buffer.concat([cipher.update(body), cipher.final()]);
      } catch (cause) {
        throw new SealBroken('The body was changed', { cause });
      }
    },
  };
  return sealer;
}
