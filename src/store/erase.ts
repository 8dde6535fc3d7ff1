import type { SqlStatement } from '../ports/sql';
import { ledgerChanges } from './clips';
import type { Reader, Turn } from './Connection';
import { DatabaseDamaged } from './errors';
import { readMemo, writeMemo } from './memoRows';
import type { Topic } from './NoteStore';
import type { NoteRow } from './rows';
import { LIST, statement } from './statements';
import { topicsOf } from './topics';

const SCRUB_OWED = 'store.scrubOwed';
const EMPTY_THE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** Commits a write that removes text for good, and owes a scrub for the copies that SQLite leaves behind. */
export async function commitErasure(
  turn: Turn,
  statements: readonly SqlStatement[],
  topics: readonly Topic[],
): Promise<void> {
  await turn.commit(
    [...statements, writeMemo(SCRUB_OWED, true)],
    [...topics, 'scrub'],
  );
  await tryToEmptyTheLog(turn);
}

export async function eraseNotes(
  turn: Turn,
  rows: readonly NoteRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = JSON.stringify(rows.map(row => row.k));
  await commitErasure(
    turn,
    [
      statement(`DELETE FROM notes WHERE k IN ${LIST}`, keys),
      ...rows.flatMap(row => ledgerChanges(row.clip_file, null)),
    ],
    [...topicsOf(rows, null), 'categories'],
  );
}

export async function scrubOwed(reader: Reader): Promise<boolean> {
  return (await readMemo<boolean>(reader, SCRUB_OWED)) ?? false;
}

/** The debt is cleared last, so a failure or a kill leaves it for the next try. */
export async function scrub(turn: Turn): Promise<void> {
  try {
    await requireSound(turn);
    await turn.run('VACUUM');
  } catch (error) {
    await tryToEmptyTheLog(turn);
    throw error;
  }
  await turn.run(EMPTY_THE_LOG);
  await turn.commit([writeMemo(SCRUB_OWED, null)], []);
}

/** VACUUM copies what it can reach and says nothing of the rest, which is then gone for good. */
export async function requireSound(reader: Reader): Promise<void> {
  const [row] = await reader.query<{ quick_check: string }>(
    'PRAGMA quick_check(1)',
  );
  if (row?.quick_check !== 'ok') {
    throw new DatabaseDamaged('The database is damaged');
  }
}

/** A failure here must not make a committed write look lost. The owed scrub repeats it. */
async function tryToEmptyTheLog(turn: Turn): Promise<void> {
  await Promise.allSettled([turn.run(EMPTY_THE_LOG)]);
}
