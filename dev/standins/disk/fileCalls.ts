import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { PrivateFiles } from '../../../src/ports/files';
import { plainFiles, splitPath } from './plainFiles';

export type FileCalls = Omit<PrivateFiles, 'freeBytes'>;

/** Shows the files in SQLite's pool and the plain files as one private folder. */
export function createFileCalls(pool: SAHPoolUtil): FileCalls {
  const pooled = () => pool.getFileNames().map(name => name.slice(1));

  async function find(path: string): Promise<Blob | null> {
    if (!pooled().includes(path)) return plainFiles.get(path);
    return new Blob([pool.exportFile(`/${path}`) as Uint8Array<ArrayBuffer>]);
  }

  async function bytesOf(path: string, start?: number, end?: number) {
    const file = await find(path);
    if (!file) throw new Error(`No such file: ${path}`);
    return new Uint8Array(await file.slice(start, end).arrayBuffer());
  }

  async function copy(from: string, to: string): Promise<void> {
    if (await find(to)) throw new Error(`File exists: ${to}`);
    await plainFiles.append(to, await bytesOf(from));
  }

  async function remove(path: string): Promise<void> {
    if (!pool.unlink(`/${path}`)) await plainFiles.remove(path);
  }

  return {
    async list(folder) {
      const databases = pooled()
        .map(splitPath)
        .filter(file => file.folder === folder);
      return [
        ...databases.map(file => file.name),
        ...(await plainFiles.list(folder)),
      ];
    },
    size: async path => (await find(path))?.size ?? null,
    async read(path, offset, length) {
      const bytes = await bytesOf(path, offset, offset + length);
      if (bytes.length < length)
        throw new Error(`Read past the end of ${path}`);
      return bytes;
    },
    append: (path, bytes) => plainFiles.append(path, bytes),
    copy,
    async move(from, to) {
      await copy(from, to);
      await remove(from);
    },
    remove,
  };
}
