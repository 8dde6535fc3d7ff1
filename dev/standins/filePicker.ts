import type { FilePicker, PickedFile } from '../../src/ports/filePicker';
import { browserFiles } from './files';

const PIECE_BYTES = 8 * 1024 * 1024;

function open(file: File): PickedFile {
  return {
    name: file.name,
    async copyTo(path) {
      let offset = 0;
      do {
        const piece = file.slice(offset, (offset += PIECE_BYTES));
        await browserFiles.append(
          path,
          new Uint8Array(await piece.arrayBuffer()),
        );
      } while (offset < file.size);
    },
    release: () => Promise.resolve(),
  };
}

export const browserFilePicker: FilePicker = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.onchange = () => resolve(Array.from(input.files ?? [], open));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};
