import { WrongPassphrase } from '../encryption/age';
import { AgeUnsupported } from '../encryption/ageHeader';
import { DataDamaged, DataTruncated } from '../model/bytes';
import { meansNoRoom } from '../ports/folders';
import { LockClosed } from '../ports/sealer';
import { DatabaseDamaged, StorageFull } from '../store/errors';
import { Cancelled } from '../streams/watch';

export class NotABackup extends Error {}

export class BackupTooNew extends Error {}

/** The notebook has locked notes, and no passphrase was given. */
export class MustBeEncrypted extends Error {}

/** What came back from the chosen folder is not the whole backup. */
export class NotReadBack extends Error {}

const FAULTS = [
  [Cancelled, 'cancelled'],
  [LockClosed, 'lockClosed'],
  [WrongPassphrase, 'wrongPassphrase'],
  [AgeUnsupported, 'unsupported'],
  [NotABackup, 'foreign'],
  [BackupTooNew, 'tooNew'],
  [DataTruncated, 'truncated'],
  [DataDamaged, 'damaged'],
  [DatabaseDamaged, 'notebookDamaged'],
  [StorageFull, 'full'],
  [MustBeEncrypted, 'mustBeEncrypted'],
  [NotReadBack, 'notReadBack'],
] as const;

type Fault = (typeof FAULTS)[number][1] | 'unknown';

export function faultOf(error: unknown): Fault {
  const known = FAULTS.find(([kind]) => error instanceof kind);
  return known?.[1] ?? (meansNoRoom(error) ? 'full' : 'unknown');
}

export function faultAmong<Known extends Fault>(
  known: readonly Known[],
  error: unknown,
): Known | 'unknown' {
  return known.find(fault => fault === faultOf(error)) ?? 'unknown';
}
