import { pipe } from '../src/model/bytes';

/** Gives the bytes in pieces of `step`, so that boundaries fall anywhere. */
export function inPieces(bytes: Uint8Array, step = 50_021) {
  let offset = 0;
  return async () =>
    offset < bytes.length
      ? new Uint8Array(bytes.subarray(offset, (offset += step)))
      : null;
}

export function memorySink() {
  const pieces = [];
  return {
    write: async bytes => void pieces.push(bytes),
    end: async () => {},
    bytes: () => Buffer.concat(pieces),
  };
}

export async function collect(source) {
  const sink = memorySink();
  await pipe(source, sink);
  return sink.bytes();
}

export function withFlippedBit(bytes: Buffer, at: number) {
  const changed = Buffer.from(bytes);
  changed[at] ^= 1;
  return changed;
}
