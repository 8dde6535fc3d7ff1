export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
/** What the age command writes. It takes 256 MiB, and a phone cannot give twice that. */
export const HIGHEST_WORK_FACTOR = 18;

export interface Hasher {
  update(bytes: Uint8Array): Hasher;
  digest(): Uint8Array;
}

/** The primitives only. Keys have 32 bytes. */
export interface Crypto {
  /** The scrypt cost for a new passphrase, as a power of two. */
  readonly workFactor: number;
  random(length: number): Uint8Array;
  sha256(): Hasher;
  /** HMAC-SHA-256. */
  hmac(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** Derives a key with r = 8 and p = 1, which takes 2^workFactor KiB of memory. */
  scrypt(
    secret: Uint8Array,
    salt: Uint8Array,
    workFactor: number,
  ): Promise<Uint8Array>;
  /** ChaCha20-Poly1305, with the tag at the end. */
  seal(
    key: Uint8Array,
    nonce: Uint8Array,
    plain: Uint8Array,
    associated?: Uint8Array,
  ): Uint8Array;
  /** Null when any of the four differs from what was sealed. */
  open(
    key: Uint8Array,
    nonce: Uint8Array,
    sealed: Uint8Array,
    associated?: Uint8Array,
  ): Uint8Array | null;
}
