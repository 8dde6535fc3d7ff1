import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { DataDamaged } from '../../model/bytes';

export const BLOCK = 512;

/** Where each field of a ustar header starts and ends. */
const FIELDS = {
  name: [0, 100],
  mode: [100, 108],
  owner: [108, 116],
  group: [116, 124],
  size: [124, 136],
  modified: [136, 148],
  checksum: [148, 156],
  type: [156, 157],
  magic: [257, 263],
  version: [263, 265],
  prefix: [345, 500],
} as const;
type Field = keyof typeof FIELDS;

export interface TarHeader {
  readonly name: string;
  readonly size: number;
  readonly type: string;
}

export function paddingAfter(size: number): number {
  return (BLOCK - (size % BLOCK)) % BLOCK;
}

/** True when the bytes start with a tar header. The oldest tars have no magic word, so this goes by the checksum. */
export function isTar(start: Uint8Array): boolean {
  return (
    start.length >= BLOCK && numberIn(start, 'checksum') === checksumOf(start)
  );
}

export function parseHeader(block: Uint8Array): TarHeader {
  const size = numberIn(block, 'size');
  if (!isTar(block) || !Number.isSafeInteger(size)) {
    throw new DataDamaged('A tar header is damaged');
  }
  // GNU tar, whose magic word ends in a space, keeps times in place of a prefix.
  const prefix = textIn(block, 'magic') === 'ustar' && textIn(block, 'prefix');
  const name = textIn(block, 'name');
  return {
    name: prefix ? `${prefix}/${name}` : name,
    size,
    type: textIn(block, 'type'),
  };
}

/** For a regular file of under 8 GiB, with a name of at most 100 bytes. */
export function fileHeader(
  name: string,
  size: number,
  modifiedAt: number,
): Uint8Array {
  const block = new Uint8Array(BLOCK);
  const put = (field: Field, text: string) =>
    bytesIn(block, field).set(utf8fromString(text));
  const putNumber = (field: Field, value: number) =>
    put(
      field,
      value.toString(8).padStart(bytesIn(block, field).length - 1, '0'),
    );

  put('name', name);
  putNumber('mode', 0o600);
  putNumber('owner', 0);
  putNumber('group', 0);
  putNumber('size', size);
  putNumber('modified', Math.max(0, Math.floor(modifiedAt / 1000)));
  put('type', '0');
  put('magic', 'ustar');
  put('version', '00');
  putNumber('checksum', checksumOf(block));
  return block;
}

/** False for a header that another program wrote. */
export function isOwnHeader(block: Uint8Array): boolean {
  const own = fileHeader(
    textIn(block, 'name'),
    numberIn(block, 'size'),
    numberIn(block, 'modified') * 1000,
  );
  return own.every((byte, at) => byte === block[at]);
}

export function textUpToNul(bytes: Uint8Array): string {
  const end = bytes.indexOf(0);
  return utf8toStringLoose(end < 0 ? bytes : bytes.subarray(0, end));
}

function bytesIn(block: Uint8Array, field: Field): Uint8Array {
  const [start, end] = FIELDS[field];
  return block.subarray(start, end);
}

function textIn(block: Uint8Array, field: Field): string {
  return textUpToNul(bytesIn(block, field));
}

/** Octal digits, or after a first byte of 128 a binary number. NaN for anything else. */
function numberIn(block: Uint8Array, field: Field): number {
  const bytes = bytesIn(block, field);
  if (bytes[0] === 0x80) {
    return bytes.subarray(1).reduce((sum, byte) => sum * 256 + byte, 0);
  }
  return Number(`0o0${textUpToNul(bytes).trim()}`);
}

/** The sum of the header's bytes, with the checksum's own counted as spaces. */
function checksumOf(block: Uint8Array): number {
  const sumOf = (bytes: Uint8Array) => bytes.reduce((a, b) => a + b, 0);
  const own = bytesIn(block, 'checksum');
  return sumOf(block.subarray(0, BLOCK)) - sumOf(own) + own.length * 0x20;
}
