import { openChunks, plainSizeOf, sealChunks } from '../encryption/chunks';
import {
  ByteReader,
  DataDamaged,
  type ByteSink,
  type ByteSource,
} from '../model/bytes';
import type { Crypto } from '../ports/crypto';
import { SealBroken, type Sealer } from '../ports/sealer';
import { KEY_BYTES, SEAL_OVERHEAD } from './keyring';

const OWNER = 'recording key';
const HEADER_BYTES = KEY_BYTES + SEAL_OVERHEAD;

export interface ClipCipher {
  readonly crypto: Crypto;
  readonly sealer: Sealer;
}

export function playableSize(sealedSize: number): number {
  return plainSizeOf(sealedSize - HEADER_BYTES);
}

/** Each clip has a key of its own, which leads the file, sealed under the lock's. Throws `LockClosed`. */
export function sealClip(
  { crypto, sealer }: ClipCipher,
  sink: ByteSink,
): ByteSink {
  const key = crypto.random(KEY_BYTES);
  let header: Uint8Array | null = sealer.seal(OWNER, key);
  return sealChunks(crypto, key, {
    async write(chunk) {
      if (header) await sink.write(header);
      header = null;
      await sink.write(chunk);
    },
    end: () => sink.end(),
  });
}

/** Throws `LockClosed` or `SealBroken`, and the source throws the latter. */
export async function openClip(
  { crypto, sealer }: ClipCipher,
  sealed: ByteSource,
): Promise<ByteSource> {
  const reader = new ByteReader(sealed);
  const key = sealer.open(OWNER, await reader.upTo(HEADER_BYTES));
  const next = openChunks(crypto, key, reader);
  return () =>
    next().catch((cause: unknown) => {
      throw cause instanceof DataDamaged
        ? new SealBroken('The recording was changed', { cause })
        : cause;
    });
}
