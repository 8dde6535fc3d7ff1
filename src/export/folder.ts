import type { ChosenFolder, Folders } from '../ports/folders';

/** Asks for a folder and holds it for the length of `task`. Null when the user gives none. */
export async function withChosenFolder<T>(
  folders: Folders,
  task: (folder: ChosenFolder) => Promise<T>,
): Promise<T | null> {
  const folder = await folders.choose();
  if (!folder) return null;
  try {
    return await task(folder);
  } finally {
    // The files are written either way, and the grant ends with the process.
    await folder.release().catch(() => undefined);
  }
}

/** Leaves no partial file behind when `write` fails. No other file may have that name. */
export async function writeWhole(
  folder: ChosenFolder,
  name: string,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    await folder.remove(name).catch(() => undefined);
    throw error;
  }
}
