import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { ByteReader, DataDamaged } from '../model/bytes';
import { startOf, type Entry } from './entry';
import { MEGABYTE } from './limits';

const LARGEST_INDEX = 16 * MEGABYTE;

export interface Recording {
  readonly entry: Entry;
  readonly extension: 'aac' | 'm4a';
}

/** The wrapping that a file's first bytes announce, of the two that AAC comes in. */
export function wrappingOf(start: Uint8Array): Recording['extension'] | null {
  const [first, second = 0] = start;
  if (first === 0xff && (second & 0xf6) === 0xf0) return 'aac';
  return isomorphicDecode(start.subarray(4, 8)) === 'ftyp' ? 'm4a' : null;
}

/** Goes by content, since apps misname their recordings. Null unless it is AAC sound alone. */
export async function recordingIn(entry: Entry): Promise<Recording | null> {
  const extension = wrappingOf(await startOf(entry));
  if (!extension) return null;
  const reader = new ByteReader(entry.open());
  if (extension === 'm4a') {
    const index = await trackIndex(reader);
    if (!/stsd.{12}mp4a/s.test(index) || /hdlr.{8}vide/s.test(index)) {
      return null;
    }
  }
  // An archive finds damage only at the end of an entry.
  while (!(await reader.atEnd())) await reader.some(Infinity);
  return { entry, extension };
}

/** An MP4 file is a row of boxes, of which "moov" describes the tracks. */
async function trackIndex(reader: ByteReader): Promise<string> {
  const numberOf = async (length: number) =>
    (await reader.exactly(length)).reduce((sum, byte) => sum * 256 + byte, 0);

  while (!(await reader.atEnd())) {
    const size = await numberOf(4);
    const type = isomorphicDecode(await reader.exactly(4));
    let left = size === 1 ? (await numberOf(8)) - 16 : size - 8;
    if (left < 0) throw new DataDamaged('The recording was never finished');
    if (type === 'moov' && left <= LARGEST_INDEX) {
      return isomorphicDecode(await reader.exactly(left));
    }
    while (left > 0) left -= (await reader.some(left)).length;
  }
  return '';
}
