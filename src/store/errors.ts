export class StorageFull extends Error {}

export class DatabaseDamaged extends Error {}

export class DatabaseTooNew extends Error {}

export class NoteMissing extends Error {}

// The phone's driver gives SQLite's words and no code.
const NO_ROOM =
  /database or disk is full|disk I\/O error|unable to open database file/;
const DAMAGED =
  /database disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export function readFailure(cause: unknown): unknown {
  return DAMAGED.test(String(cause))
    ? new DatabaseDamaged('The database is damaged', { cause })
    : cause;
}

/** A full disk shows as any of three errors, depending on which file had to grow. */
export function writeFailure(cause: unknown): unknown {
  return NO_ROOM.test(String(cause))
    ? new StorageFull('There is no room to write', { cause })
    : readFailure(cause);
}
