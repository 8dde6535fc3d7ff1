import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import type { Body } from '../../model/note';
import { SealBroken, type Sealer } from '../../ports/sealer';
import type { SqlStatement } from '../../ports/sql';
import type { Reader } from '../Connection';
import type { NoteRow } from '../rows';
import { KEY_OF_ID, statement } from '../statements';
import { deletePlain, insertPlain, plainChanges, readPlain } from './plain';

/** The one place where a locked body differs from a plain one: it is a single sealed blob. */
export class Bodies {
  constructor(private readonly sealer: Sealer) {}

  async read(reader: Reader, row: NoteRow): Promise<Body> {
    if (!row.locked) return readPlain(reader, row);
    const [found] = await reader.query<{ body: ArrayBuffer }>(
      'SELECT body FROM sealed WHERE note = ?',
      [row.k],
    );
    if (!found) throw new SealBroken('The sealed body is missing');
    return this.open(row.id, new Uint8Array(found.body));
  }

  insert(id: string, body: Body, locked: boolean): SqlStatement[] {
    return locked
      ? [writeSealed(id, this.seal(id, body))]
      : insertPlain(id, body);
  }

  /** Empty when the two bodies hold the same. */
  changes(row: NoteRow, before: Body, after: Body): SqlStatement[] {
    const changes = plainChanges(row.id, before, after);
    return row.locked && changes.length > 0
      ? [writeSealed(row.id, this.seal(row.id, after))]
      : changes;
  }

  delete(row: NoteRow): SqlStatement[] {
    return row.locked
      ? [statement('DELETE FROM sealed WHERE note = ?', row.k)]
      : deletePlain(row.id, row.type);
  }

  seal(id: string, body: Body): Uint8Array {
    return this.sealer.seal(id, utf8fromStringLoose(JSON.stringify(body)));
  }

  open(id: string, sealed: Uint8Array): Body {
    return JSON.parse(utf8toString(this.sealer.open(id, sealed))) as Body;
  }
}

export function writeSealed(id: string, sealed: Uint8Array): SqlStatement {
  return statement(
    `REPLACE INTO sealed (note, body) VALUES (${KEY_OF_ID}, ?)`,
    id,
    // A copy, because the driver would store the whole buffer behind a view.
    new Uint8Array(sealed).buffer,
  );
}
