import { clipFileOf } from '../model/content';
import type { Clip, Note } from '../model/note';
import { isoOf } from '../model/time';
import type { Clock } from '../ports/clock';
import type { SqlStatement } from '../ports/sql';
import type { Bodies } from './bodies/Bodies';
import { ledgerChanges } from './clips';
import type { Connection, Turn } from './Connection';
import { derivedRows, settle } from './derived';
import { commitErasure, eraseNotes } from './erase';
import { lockChanges } from './locking';
import type { Filing, Notes, Topic } from './NoteStore';
import {
  bodyColumns,
  filingColumns,
  readHeads,
  readRows,
  titleColumns,
  toJson,
} from './rows';
import { createSave } from './save';
import { createSeal } from './sealedBody';
import { inBulk, insertNote, LIST, updateNotes } from './statements';
import { topicsOf } from './topics';

export function createNotes(
  connection: Connection,
  bodies: Bodies,
  clock: Clock,
): Notes {
  async function get(turn: Turn, id: string): Promise<Note | null> {
    const [found] = await readHeads(turn, 'id = ?', id);
    if (!found) return null;
    return { ...found.head, body: await bodies.read(turn, found.row) };
  }

  function insert(note: Note): SqlStatement[] {
    const { id, title, body, locked } = note;
    return [
      insertNote({
        id,
        created_at: isoOf(note.createdAt),
        updated_at: isoOf(note.updatedAt),
        reminder: toJson(note.reminder),
        locked,
        ...titleColumns(title),
        ...bodyColumns(body, locked),
        ...filingColumns(note),
      }),
      ...bodies.insert(id, body, locked),
      ...derivedRows(id, title, locked ? null : body),
      ...ledgerChanges(null, clipFileOf(body)),
    ];
  }

  async function add(turn: Turn, notes: readonly Note[]): Promise<void> {
    const topics: Topic[] = ['notes', 'categories'];
    if (notes.some(note => note.reminder)) topics.push('reminders');
    await turn.commit(inBulk(notes.flatMap(insert)), topics);
  }

  async function setLocked(
    turn: Turn,
    id: string,
    locked: boolean,
    clip?: Clip,
  ) {
    const { statements, topics } = await lockChanges(
      turn,
      bodies,
      id,
      locked,
      clip,
    );
    if (statements.length === 0) return;
    if (locked) await commitErasure(turn, statements, topics);
    else await turn.commit(statements, topics);
  }

  return {
    async heads(ids) {
      const found = await readHeads(
        connection,
        `id IN ${LIST}`,
        JSON.stringify(ids),
      );
      const heads = new Map(found.map(({ head }) => [head.id, head]));
      return ids.flatMap(id => heads.get(id) ?? []);
    },
    async lockedIds() {
      const rows = await connection.query<{ id: string }>(
        'SELECT id FROM sealed CROSS JOIN notes ON k = note',
      );
      return rows.map(row => row.id);
    },
    get: id => connection.turn(turn => get(turn, id)),
    add: notes => connection.turn(turn => add(turn, notes)),
    save: createSave(connection, bodies, clock),
    seal: createSeal(connection, bodies, clock),
    file: (ids, filing) => connection.turn(turn => file(turn, ids, filing)),
    remove: ids =>
      connection.turn(async turn =>
        eraseNotes(turn, await readRows(turn, ids)),
      ),
    setLocked: (id, locked, clip) =>
      connection.turn(turn => setLocked(turn, id, locked, clip)),
    settle: () => connection.turn(settle),
  };
}

async function file(turn: Turn, ids: readonly string[], filing: Filing) {
  const columns = filingColumns(filing);
  const rows = await readRows(turn, ids);
  if (rows.length === 0 || Object.keys(columns).length === 0) return;
  const keys = JSON.stringify(rows.map(row => row.k));
  await turn.commit(
    [updateNotes(columns, `k IN ${LIST}`, keys)],
    [...topicsOf(rows), 'categories'],
  );
}
