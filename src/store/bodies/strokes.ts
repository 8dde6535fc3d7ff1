import type { Point, SketchBody, Stroke } from '../../model/note';
import type { SqlStatement } from '../../ports/sql';
import type { Reader } from '../Connection';
import { KEY_OF_ID, statement } from '../statements';

interface StrokeRow extends Pick<Stroke, 'color' | 'width'> {
  readonly erase: number;
  readonly points: string;
}

export async function readSketch(
  reader: Reader,
  key: number,
): Promise<SketchBody> {
  const [page] = await reader.query<{ width: number; height: number }>(
    'SELECT width, height FROM sketches WHERE note = ?',
    [key],
  );
  const rows = await reader.query<StrokeRow>(
    'SELECT color, width, erase, points FROM strokes WHERE note = ? ORDER BY position',
    [key],
  );
  return {
    type: 'sketch',
    width: page?.width ?? 0,
    height: page?.height ?? 0,
    strokes: rows.map(({ color, width, erase, points }) => ({
      color,
      width,
      erase: erase === 1,
      points: JSON.parse(points) as Point[],
    })),
  };
}

/** Drawing, undoing and clearing change only the end of a sketch, so only the end is written. */
export function sketchChanges(
  noteId: string,
  before: SketchBody,
  after: SketchBody,
): SqlStatement[] {
  const changes: SqlStatement[] = [];
  if (before.width !== after.width || before.height !== after.height) {
    changes.push(statement(RESIZE, noteId, after.width, after.height));
  }
  const kept = sharedStart(before.strokes, after.strokes);
  if (kept < before.strokes.length) {
    changes.push(statement(REMOVE_FROM, noteId, kept));
  }
  if (kept < after.strokes.length) {
    const rows = JSON.stringify(after.strokes.slice(kept).map(cellsOf));
    changes.push(statement(APPEND, noteId, kept, rows));
  }
  return changes;
}

function sharedStart(a: readonly Stroke[], b: readonly Stroke[]): number {
  for (let count = 0; ; count++) {
    const x = a[count];
    const y = b[count];
    if (!x || !y) return count;
    if (x !== y && cellsOf(x).join() !== cellsOf(y).join()) return count;
  }
}

function cellsOf({ color, width, erase, points }: Stroke) {
  return [color, width, erase, JSON.stringify(points)];
}

const RESIZE = `INSERT INTO sketches (note, width, height) VALUES (${KEY_OF_ID}, ?, ?)
  ON CONFLICT DO UPDATE SET width = excluded.width, height = excluded.height`;

const REMOVE_FROM = `DELETE FROM strokes WHERE note = ${KEY_OF_ID} AND position >= ?`;

const APPEND = `INSERT INTO strokes (note, position, color, width, erase, points)
  SELECT ${KEY_OF_ID}, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`;
