import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ByteReader, sourceOf, type ByteSource } from '../model/bytes';
import { checkTextSize, Refused } from './remarks';

const START_BYTES = 1024;
const SMALL_BYTES = 32 * 1024;

/** A picked file, or a file inside an archive. */
export interface Entry {
  /** With its folders, as the archive gives it. It is never used as a path. */
  readonly name: string;
  /** No source of this entry gives more. */
  readonly size: number;
  open(): ByteSource;
}

export interface StoredEntry extends Entry {
  readonly path: string;
  /** Its source throws `DataTruncated` if the range leaves the file. */
  range(offset: number, length: number): ByteSource;
}

export function baseNameOf(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

export function stemOf(name: string): string {
  return baseNameOf(name).replace(/\.([a-z]\w{0,7}|3gpp?)$/i, '');
}

export function isPicture(nameOrType: string): boolean {
  return /^image\/|\.(jpe?g|png|gif|webp|hei[cf]|avif|bmp|tiff?|svg)$/i.test(
    nameOrType,
  );
}

export function isSound(nameOrType: string): boolean {
  return /^audio\/|\.(3gp|aac|amr|flac|m4a|mp3|og[ag]|opus|wav)$/i.test(
    nameOrType,
  );
}

export function startOf(entry: Entry): Promise<Uint8Array> {
  return new ByteReader(entry.open()).upTo(START_BYTES);
}

/** Reads a small entry once, for a caller that will open it again. */
export async function inMemoryIfSmall(entry: Entry): Promise<Entry> {
  if (entry.size > SMALL_BYTES) return entry;
  const bytes = await new ByteReader(entry.open()).upTo(entry.size + 1);
  return { ...entry, open: () => sourceOf(bytes) };
}

/** Decodes piece by piece, and tells `take` how much of the entry has been read. */
export async function streamText(
  entry: Entry,
  take: (text: string, share: number) => unknown,
): Promise<void> {
  const source = entry.open();
  let piece = await source();
  if (!piece) return;
  const decoder = new TextDecoder(getBOMEncoding(piece) ?? 'utf-8', {
    fatal: true,
  });

  function decode(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Refused({ key: 'notText' });
    }
  }

  for (let read = 0; piece; piece = await source()) {
    read += piece.length;
    await take(decode(piece), read / entry.size);
  }
  await take(decode(), 1);
}

export async function textOf(entry: Entry): Promise<string> {
  checkTextSize(entry.size);
  const pieces: string[] = [];
  await streamText(entry, text => pieces.push(text));
  return withPlainBreaks(pieces.join(''));
}

export function withPlainBreaks(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}
