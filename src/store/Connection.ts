import { Mutex } from 'async-mutex';
import type { Database, SqlStatement, SqlValue } from '../ports/sql';
import { readFailure, writeFailure } from './errors';
import type { Topic } from './NoteStore';

export interface Reader {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** Sole use of the database, so that a write can rely on what was just read. */
export interface Turn extends Reader {
  /** One transaction. The topics are announced once it has committed. */
  commit(
    statements: readonly SqlStatement[],
    topics: readonly Topic[],
  ): Promise<void>;
  /** For what cannot run inside a transaction, such as VACUUM, ATTACH and checkpoints. */
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

/** The store's serial queue, with its errors mapped and its changes announced. */
export class Connection implements Reader {
  /** Counts commits, so that whatever was read can tell when it is out of date. */
  revision = 0;
  turns = 0;

  private readonly queue = new Mutex();
  private readonly subscriptions = new Set<{
    topic: Topic;
    listener: () => void;
  }>();

  private readonly access: Turn = {
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      mapped(this.database.query<Row>(sql, params), readFailure),
    run: async (sql, params) => {
      await mapped(this.database.query(sql, params), writeFailure);
    },
    commit: async (statements, topics) => {
      if (statements.length === 0) return;
      await mapped(this.database.batch(statements), writeFailure);
      this.revision++;
      for (const { topic, listener } of this.subscriptions) {
        // Called apart, so that a listener's failure cannot pass for a failed write.
        if (topics.includes(topic)) void Promise.resolve().then(listener);
      }
    },
  };

  constructor(private readonly database: Database) {}

  /** The task must use only the turn that it is handed: a call to the store would wait for it for ever. */
  turn<T>(task: (turn: Turn) => Promise<T>): Promise<T> {
    this.turns++;
    return this.queue.runExclusive(() => task(this.access));
  }

  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]> {
    return this.turn(turn => turn.query<Row>(sql, params));
  }

  commit(
    statements: readonly SqlStatement[],
    topics: readonly Topic[],
  ): Promise<void> {
    return this.turn(turn => turn.commit(statements, topics));
  }

  subscribe(topic: Topic, listener: () => void): () => void {
    const subscription = { topic, listener };
    this.subscriptions.add(subscription);
    return () => {
      this.subscriptions.delete(subscription);
    };
  }

  close(): Promise<void> {
    return this.turn(() => this.database.close());
  }
}

function mapped<T>(
  call: Promise<T>,
  explain: (cause: unknown) => unknown,
): Promise<T> {
  return call.catch((cause: unknown) => {
    throw explain(cause);
  });
}
