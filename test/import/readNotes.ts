import type { TFunction } from 'i18next';
import { Pace } from '../../src/import/Pace';
import { readFiles } from '../../src/import/readFiles';
import { Reading, type ReadNote } from '../../src/import/Reading';
import { Spool } from '../../src/import/Spool';
import { untitledNames } from '../../src/import/wording';
import { systemClock } from '../../src/ports/clock';
import { fakeFiles } from '../fakes/files';
import { createLibsql } from '../fakes/libsql';
import { makeFolder, removeFolder } from '../folder';

interface Input {
  readonly name: string;
  /** Makes the file at this absolute path. */
  readonly create: (target: string) => Promise<void>;
}

/** Runs the app's readers with no notebook behind them. */
export async function readNotes(
  inputs: readonly Input[],
  t: TFunction,
  now = Date.now(),
) {
  const folder = makeFolder();
  try {
    const sql = createLibsql(folder);
    const pace = new Pace(systemClock);
    const spool = new Spool(fakeFiles(folder), pace);
    const files = [];
    for (const { name, create } of inputs) {
      files.push(await spool.take(name, path => create(sql.locate(path))));
    }
    const notes: ReadNote[] = [];
    const workshop = { now, pace, spool, sql, untitled: untitledNames(t) };
    const reading = new Reading(workshop, note => notes.push(note));
    await readFiles(files, reading);
    return { notes, remarks: reading.remarks, apps: [...reading.apps] };
  } finally {
    removeFolder(folder);
  }
}
