import { execFileSync } from 'node:child_process';
import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DataDamaged, DataTruncated } from '../../src/model/bytes';
import { isTar } from '../../src/streams/tar/header';
import { readTar } from '../../src/streams/tar/read';
import { makeFolder, removeFolder } from '../../test/folder';
import { collect, inPieces, withFlippedBit } from '../../test/streams';

const DEEP = `${'folder/'.repeat(20)}note.md`;
const LONG = `${'Crème 明天 '.repeat(15)}.md`;

function tarOf(format: string, files: Record<string, string>) {
  const folder = makeFolder();
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), text);
  }
  symlinkSync('empty', join(folder, 'link'));
  const bytes = execFileSync('tar', [
    '-c',
    `--format=${format}`,
    '-C',
    folder,
    '.',
  ]);
  removeFolder(folder);
  return bytes;
}

async function filesIn(bytes, step?: number) {
  const files = {};
  for await (const { name, kind, source } of readTar(inPieces(bytes, step))) {
    if (kind === 'file') files[name] = String(await collect(source));
  }
  return files;
}

const SHORT = {
  empty: '',
  block: 'b'.repeat(512),
  'in/side': 'c'.repeat(70_001),
};
const gnu = String(execFileSync('tar', ['--version'])).includes('GNU')
  ? 'gnu'
  : 'gnutar';

test.each([
  ['v7', SHORT],
  ['ustar', { ...SHORT, [DEEP]: 'deep' }],
  ['pax', { ...SHORT, [DEEP]: 'deep', [LONG]: 'long' }],
  [gnu, { ...SHORT, [DEEP]: 'deep', [LONG]: 'long' }],
])(
  'gives the files of a %s archive, and takes no folder or link for one',
  async (format, files) => {
    const bytes = tarOf(format, files);
    expect(isTar(new Uint8Array(bytes))).toBe(true);
    expect(await filesIn(bytes)).toEqual(files);
    expect(await filesIn(bytes, 97)).toEqual(files);
  },
);

test('skips what is left of an entry', async () => {
  const names = [];
  for await (const entry of readTar(inPieces(tarOf('ustar', SHORT), 97))) {
    await entry.source();
    names.push(entry.name);
  }
  expect(names.sort()).toEqual([
    '',
    'block',
    'empty',
    'in/',
    'in/side',
    'link',
  ]);
});

test('refuses a damaged header and a missing end', async () => {
  const bytes = tarOf('ustar', SHORT);
  await expect(filesIn(withFlippedBit(bytes, 130))).rejects.toThrow(
    DataDamaged,
  );
  for (const end of [0, 100, 512, 40_000]) {
    await expect(filesIn(bytes.subarray(0, end))).rejects.toThrow(
      DataTruncated,
    );
  }
});

test('takes neither text nor zeros for an archive', () => {
  expect(isTar(new Uint8Array(512))).toBe(false);
  expect(isTar(new Uint8Array(512).fill(0x30))).toBe(false);
});
