import type { NoteQuery } from '../../model/listing';
import type { Connection, Reader, Turn } from '../Connection';
import type { Cursor, NotePage } from '../NoteStore';
import { type Matcher, tellingWords } from './Matcher';
import { narrows, type Progress, SearchMemory } from './SearchMemory';
import { sift } from './sieve';
import { PAGE_SIZE, pageOf, readEntries, readJson, walkOf } from './walk';

/** How many notes of the list one turn looks through. */
const SLICE = 400;
/** Sifting is the faster way once a page is more slices away than this. */
const SLICES_WORTH_WALKING = 3;

/**
 * Walks the list in order and stops at a full page. Where hits prove scarce, it
 * sifts the notebook and walks only the notes that are left. A search that narrows
 * an earlier one goes on where that one stopped, so typing a word sifts once at most.
 */
export class Searcher {
  private memory = new SearchMemory();

  constructor(
    private readonly connection: Connection,
    private readonly matcher: Matcher,
  ) {
    connection.subscribe('notes', () => {
      this.memory = new SearchMemory();
    });
  }

  async page(
    query: NoteQuery,
    words: readonly string[],
    after: Cursor | null,
    signal?: AbortSignal,
  ): Promise<NotePage> {
    const step = <T>(task: (turn: Turn) => Promise<T>) =>
      this.connection.turn(turn => {
        if (signal?.aborted) throw new Error('The search was given up');
        return task(turn);
      });
    const stepwise: Reader = {
      query: (sql, params) => step(turn => turn.query(sql, params)),
    };

    // If a save comes between two steps, what this search learns goes with the old memory.
    let { memory } = this;
    let progress = await step(turn => {
      memory = this.memory;
      return this.start(turn, query, words, after);
    });
    while (!progress.ended && missing(progress) > 0) {
      for (const word of isScarce(progress) ? tellingWords(words) : []) {
        if (memory.hasSifted(word) || memory.candidates(words)) continue;
        memory.keepSifted(word, await sift(stepwise, word));
      }
      const among = memory.candidates(words);
      progress = await step(turn => this.scan(turn, query, progress, among));
    }
    memory.keep(progress);
    return pageOf(progress.hits);
  }

  private async start(
    turn: Turn,
    { shelf, sort, categoryId }: NoteQuery,
    words: readonly string[],
    after: Cursor | null,
  ): Promise<Progress> {
    const scope = JSON.stringify({ shelf, sort, categoryId, after });
    const wider = this.memory.wider(scope, words);
    if (!wider) {
      return {
        scope,
        words,
        hits: [],
        reached: after,
        slices: 0,
        ended: false,
      };
    }
    if (wider.hits.length === 0 || narrows(wider.words, words)) {
      return { ...wider, words };
    }

    const match = await this.matcher.match(turn, words);
    const keys = await readJson<number>(
      turn,
      `SELECT candidate AS json FROM (SELECT value AS candidate FROM json_each(?)) WHERE ${match.where}`,
      [JSON.stringify(wider.hits.map(hit => hit.key)), ...match.params],
    );
    const hits = wider.hits.filter(hit => keys.includes(hit.key));
    return { ...wider, words, hits };
  }

  private async scan(
    turn: Turn,
    query: NoteQuery,
    progress: Progress,
    among?: readonly number[],
  ): Promise<Progress> {
    const match = await this.matcher.match(turn, progress.words);
    const walk = walkOf(query, progress.reached, among);
    const ahead = `FROM ${walk.from} WHERE ${walk.where} ORDER BY ${walk.order}`;
    const wanted = missing(progress);
    // CROSS JOIN keeps the slice as the outer loop, so hits come in its order and the LIMIT ends the walk.
    const hits = await readEntries(
      turn,
      `SELECT ${walk.entry} AS json
       FROM (SELECT k AS candidate ${ahead} LIMIT ${among?.length ?? SLICE})
       CROSS JOIN notes ON k = candidate
       WHERE ${match.where} LIMIT ${wanted}`,
      [...walk.params, ...match.params],
    );
    let reached = hits[wanted - 1]?.cursor;
    if (!reached && !among) {
      [reached] = await readJson<Cursor>(
        turn,
        `SELECT ${walk.cursor} AS json ${ahead} LIMIT 1 OFFSET ${SLICE - 1}`,
        walk.params,
      );
    }

    // A save between two slices can move a note ahead of the walk again.
    const found = new Set(hits.map(hit => hit.key));
    const earlier = progress.hits.filter(hit => !found.has(hit.key));
    return {
      ...progress,
      hits: [...earlier, ...hits],
      reached: reached ?? null,
      slices: progress.slices + (hits.length < wanted ? 1 : 0),
      ended: !reached,
    };
  }
}

function isScarce(progress: Progress): boolean {
  const { hits, slices } = progress;
  return hits.length * SLICES_WORTH_WALKING < missing(progress) * slices;
}

function missing({ hits }: Progress): number {
  return PAGE_SIZE + 1 - hits.length;
}
