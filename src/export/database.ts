import { DATABASE_FILE } from '../model/paths';
import type { Services } from '../ports/services';
import { withChosenFolder, writeWhole } from './folder';
import { createNamer } from './names';

/** The newest changes may be in a journal, which SQLite finds by the database's name. */
const JOURNAL_ENDING = /-(?:wal|journal)$/i;

/** Copies a database that will not open, as it lies on the disk. False when the user gives no folder. */
export async function exportDatabaseFiles({
  files,
  folders,
}: Pick<Services, 'files' | 'folders'>): Promise<boolean> {
  const exported = await withChosenFolder(folders, async folder => {
    const copy = createNamer((await folder.list()).map(databaseOf))(
      'notes',
      'db',
    );
    for (const path of await files.list('')) {
      if (databaseOf(path) !== DATABASE_FILE) continue;
      const name = path.replace(DATABASE_FILE, copy);
      await writeWhole(folder, name, () => folder.writeCopy(name, path));
    }
    return true;
  });
  return exported ?? false;
}

function databaseOf(name: string): string {
  return name.replace(JOURNAL_ENDING, '');
}
