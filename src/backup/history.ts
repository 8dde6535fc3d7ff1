import { DAY_MS } from '../model/time';
import type { Needs } from './needs';

const HINT_AFTER_MS = 14 * DAY_MS;

type Parts = Pick<Needs, 'store' | 'clock'>;

interface History {
  readonly backedUpAt?: number;
  /** The first change that no backup holds. It is kept because the note's next edit moves its date. */
  readonly changedAt?: number;
  readonly dismissedAt?: number;
}

export interface BackupStatus {
  readonly backedUpAt: number | null;
  /** Changes have gone two weeks without a backup, and it is two weeks since the user waved that away. */
  readonly overdue: boolean;
}

export async function readStatus(parts: Parts): Promise<BackupStatus> {
  const history = await read(parts);
  const { backedUpAt = null, dismissedAt = 0 } = history;
  const changedAt = await firstChange(parts, history);
  const empty = (await parts.store.transfer.firstChangeAfter(0)) === null;
  if (changedAt === null || empty) return { backedUpAt, overdue: false };
  // Before the first backup the oldest note's creation tells, and that never moves.
  if (backedUpAt !== null && history.changedAt === undefined) {
    await Promise.allSettled([amend(parts, { changedAt })]);
  }
  const waited = parts.clock.now() - Math.max(changedAt, dismissedAt);
  return { backedUpAt, overdue: waited >= HINT_AFTER_MS };
}

export function recordBackup(parts: Parts, backedUpAt: number): Promise<void> {
  return memoOf(parts).set({ backedUpAt });
}

export function dismissHint(parts: Parts): Promise<void> {
  return amend(parts, { dismissedAt: parts.clock.now() });
}

/** For a write that adds notes with dates of their own, which say nothing of when they came. */
export async function countingAsChange(
  parts: Parts,
  write: () => Promise<void>,
): Promise<void> {
  const earlier = await firstChange(parts, await read(parts));
  await write();
  const changedAt = earlier ?? parts.clock.now();
  // A failure here must not make a committed write look lost.
  await Promise.allSettled([amend(parts, { changedAt })]);
}

async function firstChange({ store }: Parts, history: History) {
  return (
    history.changedAt ??
    (await store.transfer.firstChangeAfter(history.backedUpAt ?? 0))
  );
}

async function read(parts: Parts): Promise<History> {
  return (await memoOf(parts).get()) ?? {};
}

async function amend(parts: Parts, changes: History): Promise<void> {
  await memoOf(parts).set({ ...(await read(parts)), ...changes });
}

function memoOf({ store }: Parts) {
  return store.memo<History>('backup.history');
}
