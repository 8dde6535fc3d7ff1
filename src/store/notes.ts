import type { Clip, Note } from '../model/note';
import type { Clock } from '../ports/clock';
import type { SqlStatement } from '../ports/sql';
import type { Bodies } from './bodies/Bodies';
import { ledgerChanges } from './clips';
import type { Connection, Turn } from './Connection';
import { derivedRows, settle } from './derived';
import { commitErasure, eraseNotes } from './erase';
import { NoteMissing } from './errors';
import type { Filing, NoteEdit, Notes, Topic } from './NoteStore';
import {
  bodyColumns,
  clipFileOf,
  filingColumns,
  headOf,
  type NoteRow,
  readRow,
  readRows,
  titleColumns,
  toJson,
} from './rows';
import { insertNote, LIST, updateNotes } from './statements';
import { topicsOf } from './topics';
import { dropVersion, keepVersion } from './versions';

export function createNotes(
  connection: Connection,
  bodies: Bodies,
  clock: Clock,
): Notes {
  async function get(turn: Turn, id: string): Promise<Note | null> {
    const row = await readRow(turn, id);
    return row ? { ...headOf(row), body: await bodies.read(turn, row) } : null;
  }

  function insert(note: Note): SqlStatement[] {
    const { id, title, body, locked } = note;
    return [
      insertNote({
        id,
        created_at: Date.parse(note.createdAt),
        updated_at: Date.parse(note.updatedAt),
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
    await turn.commit(notes.flatMap(insert), topics);
  }

  async function save(turn: Turn, edit: NoteEdit): Promise<void> {
    const { id, before, after, keepPrevious } = edit;
    const row = await existingRow(turn, id);
    const changes = bodies.changes(row, before.body, after.body);
    const renamed = before.title !== after.title;
    if (changes.length === 0 && !renamed) return;

    const now = clock.now();
    const clipFile =
      changes.length > 0 ? clipFileOf(after.body) : row.clip_file;
    const columns = {
      updated_at: now,
      stale: true,
      ...(renamed && titleColumns(after.title)),
      ...(changes.length > 0 && bodyColumns(after.body, row.locked === 1)),
    };
    await turn.commit(
      [
        ...(keepPrevious ? keepVersion(row, before, now) : []),
        updateNotes(columns, 'k = ?', row.k),
        ...changes,
        ...ledgerChanges(row.clip_file, clipFile),
      ],
      topicsOf([row], clipFile),
    );
  }

  async function setLocked(
    turn: Turn,
    id: string,
    locked: boolean,
    clip?: Clip,
  ) {
    const row = await existingRow(turn, id);
    if (Boolean(row.locked) === locked && !clip) return;
    const stored = await bodies.read(turn, row);
    const body = clip && stored.type === 'audio' ? { ...stored, clip } : stored;
    const columns = { locked, stale: false, ...bodyColumns(body, locked) };
    const statements = [
      ...bodies.delete(row),
      dropVersion(id),
      updateNotes(columns, 'k = ?', row.k),
      ...bodies.insert(id, body, locked),
      ...derivedRows(id, row.title, locked ? null : body),
      ...ledgerChanges(row.clip_file, clipFileOf(body)),
    ];
    const topics = topicsOf([row], clipFileOf(body));
    if (locked) await commitErasure(turn, statements, topics);
    else await turn.commit(statements, topics);
  }

  return {
    async heads(ids) {
      const rows = await readRows(connection, ids);
      const heads = new Map(rows.map(row => [row.id, headOf(row)]));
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
    save: edit => connection.turn(turn => save(turn, edit)),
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

async function existingRow(turn: Turn, id: string): Promise<NoteRow> {
  const row = await readRow(turn, id);
  if (!row) throw new NoteMissing('The note no longer exists');
  return row;
}
