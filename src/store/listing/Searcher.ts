import type { NoteQuery } from '../../model/listing';
import type { Connection, Turn } from '../Connection';
import type { Cursor, NotePage } from '../NoteStore';
import { LIST } from '../statements';
import type { Matcher } from './Matcher';
import { type Entry, PAGE_SIZE, pageOf, readJson, walkOf } from './walk';

/** How many notes one turn looks through before it lets a save or a newer search go first. */
const SLICE = 2000;
const REMEMBERED = 64;

/** How far a search has come: `hits` holds every match up to `reached`. */
interface Progress {
  readonly scope: string;
  readonly words: readonly string[];
  readonly hits: readonly Entry[];
  readonly reached: Cursor | null;
  readonly ended: boolean;
}

/**
 * Walks the list in order and stops at a full page. A search that narrows an
 * earlier one goes on where that one stopped, so typing a word costs one pass at most.
 */
export class Searcher {
  private recent: Progress[] = [];
  private generation = 0;

  constructor(
    private readonly connection: Connection,
    private readonly matcher: Matcher,
  ) {
    connection.subscribe('notes', () => {
      this.recent = [];
      this.generation++;
    });
  }

  async page(
    query: NoteQuery,
    words: readonly string[],
    after: Cursor | null,
    signal?: AbortSignal,
  ): Promise<NotePage> {
    let startedIn = this.generation;
    const step = (advance: (turn: Turn) => Promise<Progress>) =>
      this.connection.turn(async turn => {
        if (signal?.aborted) throw new Error('The search was given up');
        const progress = await advance(turn);
        if (startedIn === this.generation) this.remember(progress);
        return progress;
      });

    let progress = await step(turn => {
      startedIn = this.generation;
      return this.start(turn, query, words, after);
    });
    while (!progress.ended && progress.hits.length <= PAGE_SIZE) {
      progress = await step(turn => this.scan(turn, query, progress));
    }
    return pageOf(progress.hits);
  }

  private async start(
    turn: Turn,
    { shelf, sort, categoryId }: NoteQuery,
    words: readonly string[],
    after: Cursor | null,
  ): Promise<Progress> {
    const scope = JSON.stringify({ shelf, sort, categoryId, after });
    const [wider] = this.recent
      .filter(old => old.scope === scope && narrows(words, old.words))
      .sort((a, b) => b.words.join().length - a.words.join().length);
    if (!wider) return { scope, words, hits: [], reached: after, ended: false };
    if (wider.hits.length === 0 || narrows(wider.words, words)) {
      return { ...wider, words };
    }

    const match = await this.matcher.match(turn, words);
    const rows = await turn.query<{ note: number }>(
      `SELECT note FROM search WHERE note IN ${LIST} AND ${match.where}`,
      [JSON.stringify(wider.hits.map(hit => hit.key)), ...match.params],
    );
    const kept = new Set(rows.map(row => row.note));
    return {
      ...wider,
      words,
      hits: wider.hits.filter(hit => kept.has(hit.key)),
    };
  }

  private async scan(
    turn: Turn,
    query: NoteQuery,
    progress: Progress,
  ): Promise<Progress> {
    const match = await this.matcher.match(turn, progress.words);
    const walk = walkOf(query, progress.reached);
    const ahead = `FROM ${walk.from} WHERE ${walk.where} ORDER BY ${walk.order}`;
    const wanted = PAGE_SIZE + 1 - progress.hits.length;
    // CROSS JOIN keeps the slice as the outer loop, so hits come in its order and the LIMIT ends the walk.
    const hits = await readJson<Entry>(
      turn,
      `SELECT ${walk.entry} AS json
       FROM (SELECT k AS candidate ${ahead} LIMIT ${SLICE})
       CROSS JOIN search ON note = candidate
       CROSS JOIN notes ON k = candidate
       WHERE ${match.where} LIMIT ${wanted}`,
      [...walk.params, ...match.params],
    );
    const [reached = null] =
      hits.length === wanted
        ? [hits.at(-1)?.cursor]
        : await readJson<Cursor>(
            turn,
            `SELECT ${walk.cursor} AS json ${ahead} LIMIT 1 OFFSET ${SLICE - 1}`,
            walk.params,
          );

    // A save between two slices can move a note ahead of the walk again.
    const found = new Set(hits.map(hit => hit.key));
    const earlier = progress.hits.filter(hit => !found.has(hit.key));
    return {
      ...progress,
      hits: [...earlier, ...hits],
      reached,
      ended: !reached,
    };
  }

  private remember(progress: Progress): void {
    const others = this.recent.filter(
      old =>
        old.scope !== progress.scope ||
        old.words.join(' ') !== progress.words.join(' '),
    );
    this.recent = [progress, ...others].slice(0, REMEMBERED);
  }
}

/** True when every note that matches `words` also matches `earlier`. */
function narrows(words: readonly string[], earlier: readonly string[]) {
  return earlier.every(old => words.some(word => word.includes(old)));
}
