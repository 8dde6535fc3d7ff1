import type { Mutex } from 'async-mutex';
import type { ClipVault } from '../audio/vault';
import type { Drafts } from '../editing/drafts';
import type { Clock } from '../ports/clock';
import type { Crypto } from '../ports/crypto';
import type { PrivateFiles } from '../ports/files';
import type { NoteStore } from '../store/NoteStore';

export interface Needs {
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly files: PrivateFiles;
  readonly store: Pick<NoteStore, 'notes' | 'transfer' | 'memo'>;
  readonly drafts: Pick<Drafts, 'flushAll'>;
  readonly vault: Pick<ClipVault, 'read' | 'seal'>;
  readonly gate: Mutex;
}
