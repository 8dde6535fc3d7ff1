import { connect } from '../connect';
import { createNotes } from '../notes';
import { statement } from '../statements';
import { mergeFrom } from './merge';
import type { StoreParts } from './parts';
import type { Stage } from './Transfer';

/** It has the notebook's own schema and sealer, so a merge only copies rows. */
export async function openStage(
  parts: StoreParts,
  path: string,
): Promise<Stage> {
  const { connection, sql, bodies, clock } = parts;
  const staged = await connect(sql, path, THROWAWAY);
  const notes = createNotes(staged, bodies, clock);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= staged.close());

  return {
    async add(batch, categories) {
      await staged.commit(
        categories.map(({ id, name, color, createdAt }) =>
          statement(ADD_CATEGORY, id, name, color, createdAt),
        ),
        [],
      );
      await notes.add(batch);
    },
    async reserve(files) {
      if (files.length === 0) return;
      await connection.commit(
        [statement(RESERVE, JSON.stringify(files))],
        ['clips'],
      );
    },
    async merge(plan) {
      await close();
      await connection.turn(turn =>
        mergeFrom(turn, bodies, sql.locate(path), plan),
      );
    },
    close,
  };
}

/** Nothing reads this file after a crash, so it need not survive one. */
const THROWAWAY = [
  'PRAGMA journal_mode = MEMORY',
  'PRAGMA synchronous = OFF',
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

const ADD_CATEGORY =
  'INSERT OR IGNORE INTO categories (id, name, color, created_at) VALUES (?, ?, ?, ?)';

const RESERVE = 'REPLACE INTO loose_clips SELECT value, NULL FROM json_each(?)';
