import type { Page } from '@playwright/test';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

type Request =
  | ['choose']
  | ['list']
  | ['read' | 'remove', string]
  | ['write', string, string];

/** Runs in the page, where the system's folder chooser cannot be driven. */
function replaceChooser() {
  const ask = (...request: Request) => window.askChosenFolder(request);
  const folder = {
    async *keys() {
      yield* await ask('list');
    },
    removeEntry: (name: string) => ask('remove', name),
    getFileHandle: (name: string) => ({
      getFile: async () =>
        new Blob([
          Uint8Array.from(atob(await ask('read', name)), byte =>
            byte.charCodeAt(0),
          ),
        ]),
      createWritable: () => ({
        async write(data: string | Blob) {
          const bytes = await new Blob([data]).bytes();
          const binary = Array.from(bytes, byte => String.fromCharCode(byte));
          await ask('write', name, btoa(binary.join('')));
        },
        close() {},
      }),
    }),
  };
  window.showDirectoryPicker = async () => {
    if (await ask('choose')) return folder;
    throw new DOMException('The user aborted a request.', 'AbortError');
  };
}

/** The folder that the user picks whenever the app asks for one: a real, empty folder on disk. */
export class Folder {
  /** The user dismisses the chooser. */
  cancels = false;
  /** Runs when half of a file is written. It may throw to fail the write, or wait to hold it up. */
  whileWriting: (name: string) => void | Promise<void> = () => {};

  constructor(readonly path: string) {}

  async offerTo(page: Page): Promise<void> {
    await mkdir(this.path, { recursive: true });
    await page.exposeFunction('askChosenFolder', (request: Request) =>
      this.answer(request),
    );
    await page.addInitScript(replaceChooser);
  }

  async names(): Promise<string[]> {
    return (await readdir(this.path)).sort();
  }

  bytes(name: string): Promise<Buffer> {
    return readFile(path.join(this.path, name));
  }

  async text(name: string): Promise<string> {
    return (await this.bytes(name)).toString();
  }

  put(name: string, data: string | Buffer): Promise<void> {
    return writeFile(path.join(this.path, name), data);
  }

  private async answer(request: Request) {
    switch (request[0]) {
      case 'choose':
        return !this.cancels;
      case 'list':
        return this.names();
      case 'read':
        return (await this.bytes(request[1])).toString('base64');
      case 'remove':
        return rm(path.join(this.path, request[1]), { force: true });
      case 'write': {
        const [, name, base64] = request;
        const bytes = Buffer.from(base64, 'base64');
        await this.put(name, bytes.subarray(0, bytes.length >> 1));
        await this.whileWriting(name);
        return this.put(name, bytes);
      }
    }
  }
}
