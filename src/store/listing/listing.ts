import { isWrittenType } from '../../model/content';
import type { Thumbnail } from '../../model/listing';
import { excerptOf } from '../../model/preview';
import { wordsOf } from '../../model/search';
import { readPlain } from '../bodies/plain';
import type { Connection } from '../Connection';
import type { Listing } from '../NoteStore';
import { fromJson, readRow } from '../rows';
import { KEY_OF_ID } from '../statements';
import { Matcher } from './Matcher';
import { Searcher } from './Searcher';
import { PAGE_SIZE, pageOf, readEntries, walkOf } from './walk';

export function createListing(connection: Connection): Listing {
  const matcher = new Matcher(connection);
  const searcher = new Searcher(connection, matcher);

  return {
    async page(query, after = null, signal) {
      const words = query.search ? wordsOf(query.search) : [];
      if (words.length > 0) return searcher.page(query, words, after, signal);
      const { entry, from, where, order, params } = walkOf(query, after);
      const entries = await readEntries(
        connection,
        `SELECT ${entry} AS json FROM ${from}
         WHERE ${where} ORDER BY ${order} LIMIT ${PAGE_SIZE + 1}`,
        params,
      );
      return pageOf(entries);
    },

    ids: query =>
      connection.turn(async turn => {
        const words = query.search ? wordsOf(query.search) : [];
        const match =
          words.length > 0 ? await matcher.match(turn, words) : null;
        const { from, where, order, params } = walkOf(query, null);
        const rows = await turn.query<{ id: string }>(
          `SELECT id, k AS candidate FROM ${from}
           WHERE ${where} AND ${match?.where ?? 'true'} ORDER BY ${order}`,
          [...params, ...(match?.params ?? [])],
        );
        return rows.map(row => row.id);
      }),

    excerpt: (id, search) =>
      connection.turn(async turn => {
        const row = await readRow(turn, id);
        if (!row || row.locked || !isWrittenType(row.type)) return null;
        return excerptOf(await readPlain(turn, row), search);
      }),

    async thumbnail(id) {
      const [row] = await connection.query<{ thumbnail: string | null }>(
        `SELECT thumbnail FROM sketches WHERE note = ${KEY_OF_ID}`,
        [id],
      );
      return fromJson<Thumbnail>(row?.thumbnail);
    },
  };
}
