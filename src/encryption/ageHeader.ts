import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { DataDamaged, joinBytes, type ByteReader } from '../model/bytes';
import { HIGHEST_WORK_FACTOR } from '../ports/crypto';

const FAMILY = 'age-encryption.org/';
export const AGE_VERSION = `${FAMILY}v1`;

const LONGEST_LINE = 2048;

/** An age file of another version, for a key instead of a passphrase, or too costly for a phone. */
export class AgeUnsupported extends Error {}

/** The one stanza of a file that is encrypted with a passphrase. */
export interface Stanza {
  readonly salt: Uint8Array;
  readonly workFactor: number;
  readonly wrappedKey: Uint8Array;
}

export function isAge(start: Uint8Array): boolean {
  return utf8toStringLoose(start.subarray(0, FAMILY.length)) === FAMILY;
}

/** The part of the header that its MAC covers. */
export function signedPart({
  salt,
  workFactor,
  wrappedKey,
}: Stanza): Uint8Array {
  return utf8fromString(
    `${AGE_VERSION}\n-> scrypt ${encode(salt)} ${workFactor}\n${encode(wrappedKey)}\n---`,
  );
}

export function headerBytes(stanza: Stanza, mac: Uint8Array): Uint8Array {
  return joinBytes([signedPart(stanza), utf8fromString(` ${encode(mac)}\n`)]);
}

/** Accepts only the one spelling that `headerBytes` gives. */
export async function readHeader(
  reader: ByteReader,
): Promise<{ stanza: Stanza; mac: Uint8Array }> {
  const [version] = fieldsOf(await readLine(reader), /^([!-~]+\/v\d+)$/);
  if (version !== AGE_VERSION) throw new AgeUnsupported('Another version');

  const recipient = await readLine(reader);
  const [kind] = fieldsOf(recipient, /^-> ([!-~]+)/);
  if (kind !== 'scrypt') throw new AgeUnsupported('Not for a passphrase');

  const [salt, cost] = fieldsOf(recipient, /^-> scrypt (\S{22}) ([1-9]\d*)$/);
  const [wrappedKey] = fieldsOf(await readLine(reader), /^(\S{43})$/);
  const [mac] = fieldsOf(await readLine(reader), /^--- (\S{43})$/);
  const workFactor = Number(cost);
  if (workFactor > HIGHEST_WORK_FACTOR) throw new AgeUnsupported('Too costly');
  return {
    stanza: { salt: decode(salt), workFactor, wrappedKey: decode(wrappedKey) },
    mac: decode(mac),
  };
}

async function readLine(reader: ByteReader): Promise<string> {
  let line = '';
  while (line.length < LONGEST_LINE) {
    const next = String.fromCharCode(...(await reader.exactly(1)));
    if (next === '\n') return line;
    line += next;
  }
  throw new DataDamaged('A line of the header is too long');
}

function fieldsOf(line: string, pattern: RegExp): string[] {
  const match = pattern.exec(line);
  if (!match) throw new DataDamaged('The header is damaged');
  return match.slice(1);
}

function encode(bytes: Uint8Array): string {
  return toBase64(bytes, { padding: false });
}

function decode(text = ''): Uint8Array {
  try {
    return fromBase64(text, { padding: false });
  } catch (cause) {
    throw new DataDamaged('The header is damaged', { cause });
  }
}
