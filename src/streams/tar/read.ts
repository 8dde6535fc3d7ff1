import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { ByteReader, DataDamaged, type ByteSource } from '../../model/bytes';
import {
  BLOCK,
  paddingAfter,
  parseHeader,
  textUpToNul,
  type TarHeader,
} from './header';

const LONGEST_EXTENSION = 1024 * 1024;
const FILE_TYPES = ['', '0', '7'];
/** Entries that describe others: pax's own and global records, and GNU's long names and link targets. */
const EXTENSION_TYPES = ['x', 'g', 'L', 'K'];

/** Its content can be read only until the next entry is asked for, which skips the rest. */
export interface TarEntry {
  /** As the archive gives it, less a leading "./". Never use it as a path. */
  readonly name: string;
  readonly kind: 'file' | 'folder' | 'other';
  readonly size: number;
  readonly source: ByteSource;
  /** All of the content at once, so check `size` first. */
  bytes(): Promise<Uint8Array>;
}

/** Reads v7, ustar, pax and GNU archives. Throws `DataDamaged` or `DataTruncated`. */
export async function* readTar(
  source: ByteSource,
): AsyncGenerator<TarEntry, void> {
  const reader = new ByteReader(source);
  for (;;) {
    const header = await nextHeader(reader);
    if (!header) return;
    const kind = kindOf(header);
    const size = header.type === '5' ? 0 : header.size;
    let left = size;

    const rest: ByteSource = async () => {
      if (left === 0) return null;
      const piece = await reader.some(left);
      left -= piece.length;
      return piece;
    };
    const bytes = async () => {
      const all = await reader.exactly(left);
      left = 0;
      return all;
    };

    const name = header.name.replace(/^(\.\/)+/, '');
    yield { name, kind, size, source: rest, bytes };
    while (left > 0) await rest();
    await reader.exactly(paddingAfter(size));
  }
}

/** The next real entry's header, with its extensions applied. Null at the end marker. */
async function nextHeader(reader: ByteReader): Promise<TarHeader | null> {
  let extended: Partial<TarHeader> = {};
  for (;;) {
    const block = await reader.exactly(BLOCK);
    if (block.every(byte => byte === 0)) return null;
    const header = parseHeader(block);
    const { type, size } = header;
    if (!EXTENSION_TYPES.includes(type)) return { ...header, ...extended };

    if (size > LONGEST_EXTENSION) throw new DataDamaged('A header is too long');
    const content = await reader.exactly(size);
    await reader.exactly(paddingAfter(size));
    if (type === 'L') extended = { ...extended, name: textUpToNul(content) };
    if (type === 'x') extended = { ...extended, ...parsePax(content) };
  }
}

/** Each record reads "<its length in bytes> <key>=<value>\n". */
function parsePax(content: Uint8Array): Partial<TarHeader> {
  const found: { name?: string; size?: number } = {};
  for (let rest = content; rest[0];) {
    const digits = rest.indexOf(0x20);
    const length = Number(utf8toStringLoose(rest.subarray(0, digits)));
    if (digits < 1 || length <= digits || rest[length - 1] !== 0x0a) {
      throw new DataDamaged('A pax record is damaged');
    }
    const record = utf8toStringLoose(rest.subarray(digits + 1, length - 1));
    const value = record.slice(record.indexOf('=') + 1);
    if (record.startsWith('path=')) found.name = value;
    if (/^size=\d{1,15}$/.test(record)) found.size = Number(value);
    rest = rest.subarray(length);
  }
  return found;
}

function kindOf({ name, type }: TarHeader): TarEntry['kind'] {
  if (type === '5' || name.endsWith('/')) return 'folder';
  return FILE_TYPES.includes(type) ? 'file' : 'other';
}
