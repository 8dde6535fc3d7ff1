import type { Watch } from '../streams/watch';
import { backUp, type BackupRequest, type BackupResult } from './backUp';
import { isEncrypted, openWithPassphrase, type BackupFile } from './backupFile';
import { dismissHint, readStatus, type BackupStatus } from './history';
import type { Needs } from './needs';
import { restore } from './restore';
import type { Tally } from './staging/arrival';

/** `faultOf` names what any of these rejects with. */
export interface Backups {
  backUp(request: BackupRequest): Promise<BackupResult>;
  isEncrypted(path: string): Promise<boolean>;
  open(path: string, passphrase: string | null): Promise<BackupFile>;
  restore(file: BackupFile, watch?: Watch): Promise<Tally>;
  status(): Promise<BackupStatus>;
  dismissHint(): Promise<void>;
}

export function createBackups(needs: Needs): Backups {
  return {
    backUp: request => backUp(needs, request),
    isEncrypted: path => isEncrypted(needs, path),
    open: (path, passphrase) => openWithPassphrase(needs, path, passphrase),
    restore: (file, watch) => restore(needs, file, watch),
    status: () => readStatus(needs),
    dismissHint: () => dismissHint(needs),
  };
}
