import { Gunzip, Inflate } from 'fflate';
import { ByteReader, DataDamaged, type ByteSource } from '../../model/bytes';

/** Deflate expands about a thousandfold at most, so one step gives under 9 MB. */
const STEP_BYTES = 8 * 1024;

/** `check` is told the total after each step, and throws to stop. */
export function inflated(
  source: ByteSource,
  wrapping: 'raw' | 'gzip',
  check: (total: number) => void,
): ByteSource {
  const reader = new ByteReader(source);
  const ready: Uint8Array[] = [];
  let total = 0;
  const inflater = new (wrapping === 'gzip' ? Gunzip : Inflate)(piece => {
    total += piece.length;
    if (piece.length > 0) ready.push(piece);
  });

  return async () => {
    while (ready.length === 0 && !(await reader.atEnd())) {
      const step = await reader.some(STEP_BYTES);
      const last = await reader.atEnd();
      try {
        inflater.push(step, last);
      } catch (cause) {
        throw new DataDamaged('The data does not inflate', { cause });
      }
      check(total);
    }
    return ready.shift() ?? null;
  };
}
