import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { GUARD_FILE } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import type { Services } from '../ports/services';
import { slotSchema, unwrapKey } from './keySlot';
import { readRecoveryCode } from './recoveryCode';

const guardSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ passphrase: slotSchema, recovery: slotSchema }),
);

/** Stands before a notebook whose database, and so whose lock, will not open. */
export interface Guard {
  /** Takes the passphrase or the recovery code. */
  admits(secret: string): Promise<boolean>;
}

/** Keeps a copy of the lock's record outside the database, for as long as the lock guards the app. */
export async function updateGuard(
  files: PrivateFiles,
  record: { readonly guardsApp?: boolean } | null,
): Promise<void> {
  const wanted = record?.guardsApp ? JSON.stringify(record) : null;
  if ((await readText(files)) === wanted) return;
  await files.remove(GUARD_FILE);
  if (wanted) await files.append(GUARD_FILE, utf8fromString(wanted));
}

/** A copy that was cut short is no guard, or it would keep the owner from their notes for good. */
export async function readGuard({
  crypto,
  files,
}: Pick<Services, 'crypto' | 'files'>): Promise<Guard | null> {
  const { success, output } = v.safeParse(guardSchema, await readText(files));
  if (!success) return null;
  return {
    async admits(secret) {
      const key =
        (await unwrapKey(crypto, secret, output.passphrase)) ??
        (await unwrapKey(crypto, readRecoveryCode(secret), output.recovery));
      key?.fill(0);
      return key !== null;
    },
  };
}

async function readText(files: PrivateFiles): Promise<string | null> {
  const size = await files.size(GUARD_FILE);
  return size ? utf8toStringLoose(await files.read(GUARD_FILE, 0, size)) : null;
}
