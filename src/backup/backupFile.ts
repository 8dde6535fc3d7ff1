import { decryptFrom, unwrapFileKey } from '../encryption/age';
import { AgeUnsupported, isAge } from '../encryption/ageHeader';
import { ByteReader, type ByteSource } from '../model/bytes';
import type { Settings } from '../model/settings';
import { fileSource } from '../streams/files';
import { BLOCK, isTar } from '../streams/tar/header';
import type { Watch } from '../streams/watch';
import { ArchiveReader, type Receiver } from './ArchiveReader';
import { NotABackup } from './faults';
import { isBackup } from './format';
import type { Needs } from './needs';
import type { Summary } from './schemas';

type Parts = Pick<Needs, 'crypto' | 'files'>;

/** A backup whose start has been read. It is decrypted as it is read, never onto the disk. */
export interface BackupFile {
  readonly summary: Summary;
  /** Resolves only if the whole file is sound. */
  read(watch: Watch, receiver?: Receiver): Promise<Partial<Settings>>;
}

export async function isEncrypted(
  { files }: Parts,
  path: string,
): Promise<boolean> {
  return isAge(await startOf(await fileSource(files, path)));
}

/** `passphrase` is null for a file that is not encrypted. */
export async function openWithPassphrase(
  parts: Parts,
  path: string,
  passphrase: string | null,
): Promise<BackupFile> {
  if (passphrase === null) return openWithKey(parts, path, null);
  const source = await fileSource(parts.files, path);
  return openWithKey(
    parts,
    path,
    await unwrapFileKey(parts.crypto, passphrase, source),
  );
}

export async function openWithKey(
  { crypto, files }: Parts,
  path: string,
  fileKey: Uint8Array | null,
): Promise<BackupFile> {
  async function archive(watch?: Watch): Promise<ByteSource> {
    const source = await fileSource(files, path, watch);
    return fileKey ? decryptFrom(crypto, fileKey, source) : source;
  }

  const start = fileKey && (await startOf(await archive()));
  if (start && !isBackup(start)) {
    // Putting its entries in order would take a decrypted copy on the disk.
    throw isTar(start)
      ? new AgeUnsupported("Another program's tar was encrypted")
      : new NotABackup('Something else was encrypted');
  }
  return {
    summary: await new ArchiveReader(crypto, await archive()).summary(),
    async read(watch, receiver) {
      const reader = new ArchiveReader(crypto, await archive(watch));
      return reader.content(await reader.summary(), receiver);
    },
  };
}

function startOf(source: ByteSource): Promise<Uint8Array> {
  return new ByteReader(source).upTo(BLOCK);
}
