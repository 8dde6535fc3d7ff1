import { AUDIO_FOLDER, TEMP_FOLDER } from '../../../src/model/paths';

const ROOT = 'notebook';

async function privateFolder(): Promise<FileSystemDirectoryHandle> {
  const origin = await navigator.storage.getDirectory();
  return origin.getDirectoryHandle(ROOT, { create: true });
}

async function folderAt(path: string): Promise<FileSystemDirectoryHandle> {
  let folder = await privateFolder();
  for (const name of path.split('/').filter(Boolean)) {
    const create = name === AUDIO_FOLDER || name === TEMP_FOLDER;
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export function splitPath(path: string): { folder: string; name: string } {
  const slash = path.lastIndexOf('/');
  return {
    folder: path.slice(0, Math.max(slash, 0)),
    name: path.slice(slash + 1),
  };
}

async function fileAt(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  const { folder, name } = splitPath(path);
  return (await folderAt(folder)).getFileHandle(name, { create });
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError')
    return null;
  throw error;
}

/** Private files that SQLite has never opened, in the origin's own file system. */
export const plainFiles = {
  async list(folder: string): Promise<string[]> {
    return Array.fromAsync((await folderAt(folder)).keys());
  },
  get(path: string): Promise<Blob | null> {
    return fileAt(path).then(handle => handle.getFile(), nullIfMissing);
  },
  async append(path: string, bytes: Uint8Array): Promise<void> {
    const file = await (await fileAt(path, true)).createSyncAccessHandle();
    try {
      file.write(bytes, { at: file.getSize() });
    } finally {
      file.close();
    }
  },
  async remove(path: string): Promise<void> {
    const { folder, name } = splitPath(path);
    await (await folderAt(folder)).removeEntry(name).catch(nullIfMissing);
  },
  async removeAll(): Promise<void> {
    const origin = await navigator.storage.getDirectory();
    await origin.removeEntry(ROOT, { recursive: true }).catch(nullIfMissing);
  },
};
