import { KEPT_FOR_MS } from '../model/limits';
import { isoOf } from '../model/time';
import type { Clock } from '../ports/clock';
import type { Connection, Turn } from './Connection';
import { commitErasure, eraseNotes, scrub, scrubOwed } from './erase';
import type { Upkeep } from './NoteStore';
import { SELECT_NOTES, type NoteRow } from './rows';
import { statement } from './statements';

export function createUpkeep(connection: Connection, clock: Clock): Upkeep {
  return {
    expire: () =>
      connection.turn(async turn => {
        await expireTrash(turn, isoOf(clock.now() - KEPT_FOR_MS.trash));
        await expireVersions(
          turn,
          isoOf(clock.now() - KEPT_FOR_MS.previousVersion),
        );
      }),
    activity: () => connection.turns,
    scrubOwed: () => scrubOwed(connection),
    scrub: () => connection.turn(scrub),
  };
}

async function expireTrash(turn: Turn, before: string): Promise<void> {
  const rows = await turn.query<NoteRow>(
    `${SELECT_NOTES} WHERE shelf = 2 AND trashed_at < ?`,
    [before],
  );
  await eraseNotes(turn, rows);
}

async function expireVersions(turn: Turn, before: string): Promise<void> {
  const expired = 'FROM versions WHERE kept_at < ?';
  const found = await turn.query(`SELECT 1 ${expired} LIMIT 1`, [before]);
  if (found.length === 0) return;
  await commitErasure(
    turn,
    [statement(`DELETE ${expired}`, before)],
    ['notes'],
  );
}
