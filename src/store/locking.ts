import { clipFileOf } from '../model/content';
import type { Clip } from '../model/note';
import type { SqlStatement } from '../ports/sql';
import type { Bodies } from './bodies/Bodies';
import { ledgerChanges } from './clips';
import type { Reader } from './Connection';
import { derivedRows } from './derived';
import type { Topic } from './NoteStore';
import { bodyColumns, existing, readHeads } from './rows';
import { dropSearchWords } from './searchWords';
import { updateNotes } from './statements';
import { topicsOf } from './topics';
import { dropVersion } from './versions';

/** What seals or unseals a note, which is nothing if it already is so. Sealing must be committed as an erasure. */
export async function lockChanges(
  reader: Reader,
  bodies: Bodies,
  id: string,
  locked: boolean,
  clip?: Clip,
): Promise<{ statements: SqlStatement[]; topics: Topic[] }> {
  const { row, head } = existing((await readHeads(reader, 'id = ?', id))[0]);
  if (head.locked === locked && !clip) return { statements: [], topics: [] };
  const stored = await bodies.read(reader, row);
  const body = clip && stored.type === 'audio' ? { ...stored, clip } : stored;
  const columns = { locked, stale: false, ...bodyColumns(body, locked) };
  return {
    statements: [
      ...bodies.delete(row),
      dropVersion(id),
      ...dropSearchWords(row),
      updateNotes(columns, 'k = ?', row.k),
      ...bodies.insert(id, body, locked),
      ...derivedRows(id, head.title, locked ? null : body),
      ...ledgerChanges(row.clip_file, clipFileOf(body)),
    ],
    topics: topicsOf([row], clipFileOf(body)),
  };
}
