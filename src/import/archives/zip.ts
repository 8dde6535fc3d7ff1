import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { ByteReader, DataDamaged, type ByteSource } from '../../model/bytes';
import type { Entry, StoredEntry } from '../entry';
import { Refused } from '../remarks';
import { crc32 } from './crc32';
import { inflated } from './inflate';

const LOCAL = { signature: 0x04034b50, bytes: 30 };
const CENTRAL = { signature: 0x02014b50, bytes: 46 };
const END = { signature: 0x06054b50, bytes: 22 };
const END_64 = { signature: 0x06064b50, bytes: 56 };
const LOCATOR_64 = { signature: 0x07064b50, bytes: 20 };
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP_64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;

interface Listed {
  readonly encrypted: boolean;
  readonly method: number;
  readonly crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

export function isZip([p, k, kind, version]: Uint8Array): boolean {
  const known = (kind === 3 && version === 4) || (kind === 5 && version === 6);
  return p === 0x50 && k === 0x4b && known;
}

/** Goes by the central directory, since a streamed zip gives sizes nowhere before the data. */
export async function listZip(
  file: StoredEntry,
  found: (entry: Entry) => void,
): Promise<void> {
  const reader = new ByteReader(await directoryOf(file));
  let packed = 0;
  while (!(await reader.atEnd())) {
    const record = await readRecord(reader, CENTRAL);
    const name = await reader.exactly(record.getUint16(28, true));
    const extra = await reader.exactly(record.getUint16(30, true));
    await reader.exactly(record.getUint16(32, true));
    const listed: Listed = {
      encrypted: (record.getUint16(8, true) & 1) === 1,
      method: record.getUint16(10, true),
      crc: record.getUint32(16, true),
      packedSize: record.getUint32(20, true),
      size: record.getUint32(24, true),
      offset: record.getUint32(42, true),
    };
    applyZip64(listed, viewOf(extra));
    packed += listed.packedSize;
    if (packed > file.size) throw new DataDamaged('Zip entries overlap');
    found({
      name: utf8toStringLoose(name),
      size: listed.size,
      open: () => contentOf(file, listed),
    });
  }
}

async function directoryOf(file: StoredEntry): Promise<ByteSource> {
  const length = Math.min(
    file.size,
    LOCATOR_64.bytes + END.bytes + LONGEST_COMMENT,
  );
  const reader = new ByteReader(file.range(file.size - length, length));
  const tail = viewOf(await reader.exactly(length));
  let end = length - END.bytes;
  while (end >= 0 && tail.getUint32(end, true) !== END.signature) end--;
  if (end < 0) throw new DataDamaged('The zip has no directory');

  const locator = end - LOCATOR_64.bytes;
  if (locator < 0 || tail.getUint32(locator, true) !== LOCATOR_64.signature) {
    const size = tail.getUint32(end + 12, true);
    return file.range(tail.getUint32(end + 16, true), size);
  }
  const record = await recordAt(file, uint64(tail, locator + 8), END_64);
  return file.range(uint64(record, 48), uint64(record, 40));
}

/** The extra field with id 1 holds each number that did not fit its own field, in this order. */
function applyZip64(listed: Listed, extra: DataView): void {
  let at = 0;
  while (at + 4 <= extra.byteLength && extra.getUint16(at, true) !== 1) {
    at += 4 + extra.getUint16(at + 2, true);
  }
  at += 4;
  for (const field of ['size', 'packedSize', 'offset'] as const) {
    if (listed[field] !== SEE_ZIP_64) continue;
    if (at + 8 > extra.byteLength) throw new DataDamaged('A size is missing');
    listed[field] = uint64(extra, at);
    at += 8;
  }
}

function contentOf(file: StoredEntry, listed: Listed): ByteSource {
  let source: ByteSource | undefined;
  let crc = 0;
  return async () => {
    source ??= await unpacked(file, listed);
    const piece = await source();
    if (piece) crc = crc32(piece, crc);
    else if (crc !== listed.crc) throw new DataDamaged('Wrong checksum');
    return piece;
  };
}

async function unpacked(
  file: StoredEntry,
  { encrypted, method, offset, packedSize, size }: Listed,
): Promise<ByteSource> {
  if (encrypted) throw new Refused({ key: 'encryptedZip' });
  if (method !== STORED && method !== DEFLATED) {
    throw new Refused({ key: 'packing' });
  }
  const local = await recordAt(file, offset, LOCAL);
  const skipped = local.getUint16(26, true) + local.getUint16(28, true);
  const packed = file.range(offset + LOCAL.bytes + skipped, packedSize);

  function check(total: number) {
    if (total > size) throw new DataDamaged('An entry outgrows its size');
  }
  if (method === DEFLATED) return inflated(packed, 'raw', check);
  check(packedSize);
  return packed;
}

function recordAt(file: StoredEntry, offset: number, kind: typeof END) {
  return readRecord(new ByteReader(file.range(offset, kind.bytes)), kind);
}

async function readRecord(reader: ByteReader, kind: typeof END) {
  const record = viewOf(await reader.exactly(kind.bytes));
  if (record.getUint32(0, true) !== kind.signature) {
    throw new DataDamaged('A zip record is damaged');
  }
  return record;
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}
