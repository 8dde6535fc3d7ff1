import { strFromU8, strToU8 } from 'fflate';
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
    const plain = this.sealer.open(row.id, new Uint8Array(found.body));
    return JSON.parse(strFromU8(plain)) as Body;
  }

  insert(id: string, body: Body, locked: boolean): SqlStatement[] {
    return locked ? [this.seal(id, body)] : insertPlain(id, body);
  }

  /** Empty when the two bodies hold the same. */
  changes(row: NoteRow, before: Body, after: Body): SqlStatement[] {
    const changes = plainChanges(row.id, before, after);
    return row.locked && changes.length > 0
      ? [this.seal(row.id, after)]
      : changes;
  }

  delete(row: NoteRow): SqlStatement[] {
    return row.locked
      ? [statement('DELETE FROM sealed WHERE note = ?', row.k)]
      : deletePlain(row.id, row.type);
  }

  private seal(id: string, body: Body): SqlStatement {
    const sealed = this.sealer.seal(id, strToU8(JSON.stringify(body)));
    return statement(
      `REPLACE INTO sealed (note, body) VALUES (${KEY_OF_ID}, ?)`,
      id,
      // A copy, because the driver would store the whole buffer behind a view.
      new Uint8Array(sealed).buffer,
    );
  }
}
