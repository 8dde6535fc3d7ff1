import type { PickedFile } from '../../src/ports/filePicker';
import type { PrivateFiles } from '../../src/ports/files';

type Contents = Record<string, string | Uint8Array | Error>;

export function fakeFilePicker(files: PrivateFiles) {
  const picker = {
    /** What the user picks next, by name. An error stands for a file that cannot be read. */
    offered: {} as Contents,
    /** Picked files that have not been released. */
    held: 0,
    async pick(): Promise<PickedFile[]> {
      picker.held += Object.keys(picker.offered).length;
      return Object.entries(picker.offered).map(([name, content]) => ({
        name,
        async copyTo(path) {
          if (content instanceof Error) throw content;
          await files.append(path, Buffer.from(content));
        },
        release: async () => void picker.held--,
      }));
    },
  };
  return picker;
}
