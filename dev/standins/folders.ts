import type { ChosenFolder, Folders } from '../../src/ports/folders';
import { nullIfMissing } from './disk/plainFiles';
import { browserFiles, readWholeFile } from './files';

declare global {
  function showDirectoryPicker(options: {
    mode: 'readwrite';
  }): Promise<FileSystemDirectoryHandle>;
}

const REFUSALS = ['AbortError', 'NotAllowedError', 'SecurityError'];

function openFolder(folder: FileSystemDirectoryHandle): ChosenFolder {
  async function write(name: string, data: string | Blob): Promise<void> {
    const file = await folder.getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    await stream.write(data);
    await stream.close();
  }

  return {
    list: () => Array.fromAsync(folder.keys()),
    writeText: write,
    writeCopy: async (name, path) => write(name, await readWholeFile(path)),
    async readCopy(name, path) {
      const file = await (await folder.getFileHandle(name)).getFile();
      await browserFiles.append(path, new Uint8Array(await file.arrayBuffer()));
    },
    async remove(name) {
      await folder.removeEntry(name).catch(nullIfMissing);
    },
    release: () => Promise.resolve(),
  };
}

export const browserFolders: Folders = {
  async choose() {
    try {
      return openFolder(await showDirectoryPicker({ mode: 'readwrite' }));
    } catch (error) {
      if (error instanceof DOMException && REFUSALS.includes(error.name))
        return null;
      throw error;
    }
  },
};
