import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ChosenFolder } from '../../src/ports/folders';

/** The folder that the user picks whenever the app asks for one. */
export function fakeFolders(privateFolderPath: string) {
  const contents = new Map<string, Buffer>();

  function open(): ChosenFolder {
    let released = false;

    async function write(name: string, bytes: Buffer) {
      if (released) throw new Error('The folder was released');
      if (contents.has(name)) throw new Error(`Would overwrite ${name}`);
      contents.set(name, bytes.subarray(0, bytes.length >> 1));
      await folders.whileWriting(name);
      contents.set(name, bytes);
    }

    folders.held++;
    return {
      list: async () => [...contents.keys()],
      writeText: (name, text) => write(name, Buffer.from(text)),
      writeCopy: async (name, path) =>
        write(name, await readFile(join(privateFolderPath, path))),
      async readCopy(name, path) {
        const bytes = contents.get(name);
        if (released || !bytes) throw new Error(`Cannot read ${name}`);
        await writeFile(join(privateFolderPath, path), bytes, { flag: 'wx' });
      },
      remove: async name => void contents.delete(name),
      async release() {
        released = true;
        folders.held--;
      },
    };
  }

  const folders = {
    contents,
    /** The user dismisses the chooser. */
    cancels: false,
    /** How often the chooser was shown. */
    asked: 0,
    /** Grants that have not been released. */
    held: 0,
    /** Runs when half of a file is written. It may throw to fail the write, or wait to hold it up. */
    whileWriting: (() => {}) as (name: string) => void | Promise<void>,
    names: () => [...contents.keys()].sort(),
    text: (name: string) => contents.get(name)?.toString(),
    async choose() {
      folders.asked++;
      return folders.cancels ? null : open();
    },
  };
  return folders;
}
