export type SqlValue = string | number | boolean | null | ArrayBuffer;

/** One statement: the phone's driver silently ignores any that follow it. */
export interface SqlStatement {
  readonly sql: string;
  readonly params?: readonly SqlValue[];
}

export interface Database {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs one or more statements as a single transaction. */
  batch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** Paths are relative to the private folder. */
export interface Sql {
  open(path: string): Promise<Database>;
  /** The name by which ATTACH and VACUUM INTO know a file. */
  locate(path: string): string;
}
