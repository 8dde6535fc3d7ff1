import { DATABASE_FILE } from '../model/paths';
import type { Clock } from '../ports/clock';
import { LockClosed, type Sealer } from '../ports/sealer';
import type { Sql } from '../ports/sql';
import { Bodies } from './bodies/Bodies';
import { createCategories } from './categories';
import { createClips } from './clips';
import { connect } from './connect';
import { createListing } from './listing/listing';
import { createMemo } from './memos';
import { createNotes } from './notes';
import type { NoteStore } from './NoteStore';
import { createReminders } from './reminders';
import { createSettings } from './settings';
import { createTransfer } from './transfer';
import { createUpkeep } from './upkeep';
import { createVersions } from './versions';

interface StoreOptions {
  readonly sql: Sql;
  readonly clock: Clock;
  /** Without one, locked notes are listed but never open. */
  readonly sealer?: Sealer;
  readonly path?: string;
}

/** Throws `DatabaseDamaged`, `DatabaseTooNew` or `StorageFull`, and then leaves the file as it was. */
export async function openStore({
  sql,
  clock,
  sealer = { seal: refuse, open: refuse },
  path = DATABASE_FILE,
}: StoreOptions): Promise<NoteStore> {
  const connection = await connect(sql, path);
  const bodies = new Bodies(sealer);
  return {
    listing: createListing(connection),
    notes: createNotes(connection, bodies, clock),
    versions: createVersions(connection, clock),
    categories: createCategories(connection, clock),
    reminders: createReminders(connection),
    clips: createClips(connection),
    transfer: createTransfer({ connection, sql, bodies, clock }),
    upkeep: createUpkeep(connection, clock),
    settings: createSettings(connection),
    memo: key => createMemo(connection, key),
    subscribe: (topic, listener) => connection.subscribe(topic, listener),
    close: () => connection.close(),
  };
}

function refuse(): never {
  throw new LockClosed('There is no key');
}
