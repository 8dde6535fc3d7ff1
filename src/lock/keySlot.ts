import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { HIGHEST_WORK_FACTOR, type Crypto } from '../ports/crypto';
import { SealBroken, type Sealer } from '../ports/sealer';
import { createSealer } from './keyring';

const SALT_BYTES = 16;
const OWNER = 'lock key';

const base64 = v.pipe(v.string(), v.base64());
export const slotSchema = v.object({
  workFactor: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(HIGHEST_WORK_FACTOR),
  ),
  salt: base64,
  key: base64,
});

/** The lock's key, wrapped under one secret. */
export type KeySlot = v.InferOutput<typeof slotSchema>;

export async function wrapKey(
  crypto: Crypto,
  secret: string,
  key: () => Uint8Array,
): Promise<KeySlot> {
  const { workFactor } = crypto;
  const salt = toBase64(crypto.random(SALT_BYTES));
  const sealer = await sealerFor(crypto, secret, { workFactor, salt });
  return { workFactor, salt, key: toBase64(sealer.seal(OWNER, key())) };
}

/** Null for a wrong secret. Throws `SealBroken` when the slot is malformed. */
export async function unwrapKey(
  crypto: Crypto,
  secret: string,
  slot: unknown,
): Promise<Uint8Array | null> {
  if (!v.is(slotSchema, slot)) throw new SealBroken('The key is damaged');
  const sealer = await sealerFor(crypto, secret, slot);
  try {
    return sealer.open(OWNER, fromBase64(slot.key));
  } catch {
    return null;
  }
}

async function sealerFor(
  crypto: Crypto,
  secret: string,
  { workFactor, salt }: Omit<KeySlot, 'key'>,
): Promise<Sealer> {
  // Keyboards differ in how they compose accents, and in the width of their letters.
  const bytes = utf8fromStringLoose(secret.normalize('NFKC'));
  const key = await crypto.scrypt(bytes, fromBase64(salt), workFactor);
  return createSealer(crypto, () => key);
}
