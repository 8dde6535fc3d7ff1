import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { ByteReader, DataDamaged } from '../model/bytes';
import { startOf, type Entry } from './entry';
import { MEGABYTE } from './limits';

const LARGEST_INDEX = 16 * MEGABYTE;
const TAG_HEADER = 10;
const ANNOUNCEMENT = 12;

export interface Recording {
  readonly entry: Entry;
  readonly extension: '3gp' | 'aac' | 'm4a';
}

/** The wrapping that a file's first bytes announce, of those that AAC comes in. A tag may still turn out to lead an MP3. */
export function wrappingOf(start: Uint8Array): Recording['extension'] | null {
  if (isBareAac(start) || tagLength(start) > 0) return 'aac';
  const brand = isomorphicDecode(start.subarray(4, ANNOUNCEMENT));
  if (!brand.startsWith('ftyp')) return null;
  return brand.startsWith('ftyp3g') ? '3gp' : 'm4a';
}

/** Goes by content, since apps misname their recordings. Null unless it is AAC sound alone. */
export async function recordingIn(entry: Entry): Promise<Recording | null> {
  const start = await startOf(entry);
  const extension = wrappingOf(start);
  if (!extension) return null;
  const reader = new ByteReader(entry.open());
  if (extension === 'aac') {
    await skip(reader, tagLength(start));
    if (!isBareAac(await reader.upTo(2))) return null;
  } else {
    const index = await trackIndex(reader);
    if (!/stsd.{12}mp4a/s.test(index) || /hdlr.{8}vide/s.test(index)) {
      return null;
    }
  }
  // An archive finds damage only at the end of an entry.
  while (!(await reader.atEnd())) await reader.some(Infinity);
  return { entry, extension };
}

function isBareAac([first, second = 0]: Uint8Array): boolean {
  return first === 0xff && (second & 0xf6) === 0xf0;
}

/** An ID3 tag gives its length in four bytes of seven bits. */
function tagLength(start: Uint8Array): number {
  const version = start[3] ?? Infinity;
  if (isomorphicDecode(start.subarray(0, 3)) !== 'ID3' || version > 4) return 0;
  const digits = start.subarray(6, TAG_HEADER);
  return TAG_HEADER + digits.reduce((sum, byte) => sum * 128 + byte, 0);
}

/** An MP4 file is a row of boxes: "moov" describes the tracks, and "mdat", before or after it, holds the sound. */
async function trackIndex(reader: ByteReader): Promise<string> {
  const numberOf = async (length: number) =>
    (await reader.exactly(length)).reduce((sum, byte) => sum * 256 + byte, 0);

  let index = '';
  let hasSound = false;
  while (!(index && hasSound) && !(await reader.atEnd())) {
    const size = await numberOf(4);
    const type = isomorphicDecode(await reader.exactly(4));
    // The last box may leave its size open.
    if (size === 0 && index) break;
    const left = size === 1 ? (await numberOf(8)) - 16 : size - 8;
    if (left < 0) throw new DataDamaged('The recording was never finished');
    hasSound ||= type === 'mdat';
    if (type === 'moov' && left <= LARGEST_INDEX) {
      index = isomorphicDecode(await reader.exactly(left));
    } else await skip(reader, left);
  }
  return index;
}

async function skip(reader: ByteReader, length: number): Promise<void> {
  for (let left = length; left > 0;) left -= (await reader.some(left)).length;
}
