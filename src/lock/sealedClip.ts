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

const HEADER_BYTES = KEY_BYTES + SEAL_OVERHEAD;

export interface ClipCipher {
  readonly crypto: Crypto;
  readonly sealer: Sealer;
}

/** A note's sealed body holds the name, so binding the clip to its name binds it to the note. */
function ownerOf(file: string): string {
  return `recording ${file}`;
}

export function playableSize(sealedSize: number): number {
  return plainSizeOf(sealedSize - HEADER_BYTES);
}

/** Each clip has a key of its own, which leads the file, sealed under the lock's. Throws `LockClosed`. */
export function sealClip(
  { crypto, sealer }: ClipCipher,
  file: string,
  sink: ByteSink,
): ByteSink {
  const key = crypto.random(KEY_BYTES);
  let header: Uint8Array | null = sealer.seal(ownerOf(file), key);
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
  file: string,
  sealed: ByteSource,
): Promise<ByteSource> {
  const reader = new ByteReader(sealed);
  const key = sealer.open(ownerOf(file), await reader.upTo(HEADER_BYTES));
  const next = openChunks(crypto, key, reader);
  return () =>
    next().catch((cause: unknown) => {
      throw cause instanceof DataDamaged
        ? new SealBroken('The recording was changed', { cause })
        : cause;
    });
}
