import { toHex } from '@exodus/bytes/hex.js';
import { pipe, type ByteSink, type ByteSource } from '../model/bytes';
import type { Crypto } from '../ports/crypto';

export const NOWHERE: ByteSink = {
  write: () => Promise.resolve(),
  end: () => Promise.resolve(),
};

/** SHA-256, in hex. */
export function digestOf(crypto: Crypto, bytes: Uint8Array): string {
  return toHex(crypto.sha256().update(bytes).digest());
}

/** Hashes a source as it is read. `digest` first reads whatever is left. */
export function digesting(
  crypto: Crypto,
  original: ByteSource,
): { source: ByteSource; digest: () => Promise<string> } {
  const hasher = crypto.sha256();
  const source = async () => {
    const piece = await original();
    if (piece) hasher.update(piece);
    return piece;
  };
  const digest = async () => {
    await pipe(source, NOWHERE);
    return toHex(hasher.digest());
  };
  return { source, digest };
}
