import { isoOf } from '../../model/time';
import { pagesOfNotes } from './pages';
import type { StoreParts } from './parts';
import { takeSnapshot } from './snapshot';
import { openStage } from './stage';
import type { Outline, Transfer } from './Transfer';

export function createTransfer(parts: StoreParts): Transfer {
  const { connection } = parts;
  return {
    snapshot: path => takeSnapshot(parts, path),
    stage: path => openStage(parts, path),
    async outlines() {
      const outlines: Outline[] = [];
      for await (const page of pagesOfNotes(connection)) {
        for (const { row, head } of page) {
          outlines.push({ ...head, preview: row.preview });
        }
      }
      return outlines;
    },
    async firstChangeAfter(time) {
      const [first] = await connection.query<{ at: string | null }>(
        `SELECT min(at) AS at FROM (${earliest('created_at')} UNION ALL ${earliest('updated_at')})`,
        [isoOf(time), isoOf(time)],
      );
      return first?.at ? Date.parse(first.at) : null;
    },
  };
}

/** Naming the shelves and both pin states lets SQLite seek in the list's index. */
function earliest(column: string): string {
  return `SELECT min(${column}) AS at FROM notes
    WHERE shelf IN (0, 1) AND pinned IN (0, 1) AND ${column} > ?`;
}
