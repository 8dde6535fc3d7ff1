import { utf8fromString, utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  ByteReader,
  DataDamaged,
  joinBytes,
  type ByteSink,
  type ByteSource,
} from '../model/bytes';
import { NONCE_BYTES, type Crypto } from '../ports/crypto';
import {
  AGE_VERSION,
  headerBytes,
  readHeader,
  signedPart,
  type Stanza,
} from './ageHeader';
import { deriveKey, openChunks, sealChunks } from './chunks';

/** The length of a file key, a salt and a payload nonce alike. */
const RANDOM_BYTES = 16;
const ZERO_NONCE = new Uint8Array(NONCE_BYTES);
/** HKDF defines a missing salt as this. */
const NO_SALT = new Uint8Array(32);

export class WrongPassphrase extends Error {}

/** Writes the header of an age v1 file, and returns the sink for its content with the key that reads it back. */
export async function encryptTo(
  crypto: Crypto,
  passphrase: string,
  sink: ByteSink,
): Promise<ByteSink & { readonly fileKey: Uint8Array }> {
  const fileKey = crypto.random(RANDOM_BYTES);
  const nonce = crypto.random(RANDOM_BYTES);
  const cost = {
    salt: crypto.random(RANDOM_BYTES),
    workFactor: crypto.workFactor,
  };
  // Keyboards differ in how they compose an accented letter.
  const key = await wrappingKey(crypto, passphrase.normalize('NFC'), cost);
  const stanza = { ...cost, wrappedKey: crypto.seal(key, ZERO_NONCE, fileKey) };
  await sink.write(headerBytes(stanza, macOf(crypto, fileKey, stanza)));
  await sink.write(nonce);
  const payloadKey = deriveKey(crypto, fileKey, nonce, 'payload');
  return { ...sealChunks(crypto, payloadKey, sink), fileKey };
}

/** The slow half of opening a file. Throws `WrongPassphrase`, `AgeUnsupported` or `DataDamaged`. */
export async function unwrapFileKey(
  crypto: Crypto,
  passphrase: string,
  source: ByteSource,
): Promise<Uint8Array> {
  const { stanza } = await readHeader(new ByteReader(source));
  // The age command takes a passphrase as it is typed.
  for (const spelling of new Set([passphrase.normalize('NFC'), passphrase])) {
    const key = await wrappingKey(crypto, spelling, stanza);
    const fileKey = crypto.open(key, ZERO_NONCE, stanza.wrappedKey);
    if (fileKey) return fileKey;
  }
  throw new WrongPassphrase('The passphrase does not open this file');
}

/** Reads a whole file, from its first byte. Only a source that is read to its end proves the file complete. */
export async function decryptFrom(
  crypto: Crypto,
  fileKey: Uint8Array,
  source: ByteSource,
): Promise<ByteSource> {
  const reader = new ByteReader(source);
  const { stanza, mac } = await readHeader(reader);
  if (!equalInConstantTime(mac, macOf(crypto, fileKey, stanza))) {
    throw new DataDamaged('The header was changed');
  }
  const nonce = await reader.exactly(RANDOM_BYTES);
  return openChunks(
    crypto,
    deriveKey(crypto, fileKey, nonce, 'payload'),
    reader,
  );
}

function wrappingKey(
  crypto: Crypto,
  passphrase: string,
  { salt, workFactor }: Omit<Stanza, 'wrappedKey'>,
): Promise<Uint8Array> {
  return crypto.scrypt(
    utf8fromStringLoose(passphrase),
    joinBytes([utf8fromString(`${AGE_VERSION}/scrypt`), salt]),
    workFactor,
  );
}

function macOf(crypto: Crypto, fileKey: Uint8Array, stanza: Stanza) {
  const key = deriveKey(crypto, fileKey, NO_SALT, 'header');
  return crypto.hmac(key, signedPart(stanza));
}

function equalInConstantTime(a: Uint8Array, b: Uint8Array): boolean {
  const differing = a.reduce(
    (bits, byte, at) => bits | (byte ^ (b[at] ?? 0)),
    0,
  );
  return differing === 0 && a.length === b.length;
}
