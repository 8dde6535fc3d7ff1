import { createHash } from 'node:crypto';
import { readTar } from '../../src/streams/tar/read';
import { endTar, writeTarFile } from '../../src/streams/tar/write';
import { collect, inPieces, memorySink } from '../streams';

const ROOT = 'privacy-notes/';

/** Rewrites an unencrypted backup, with checksums to match. `change` edits a map from names to texts. */
export async function forge(
  backup: Buffer,
  change: (entries: Map<string, string>) => void,
) {
  const entries = new Map();
  for await (const { name, source } of readTar(inPieces(backup))) {
    entries.set(name.slice(ROOT.length), String(await collect(source)));
  }
  entries.delete('SHA256SUMS');
  change(entries);
  const sums = [...entries].map(
    ([name, text]) =>
      `${createHash('sha256').update(text).digest('hex')}  ${name}\n`,
  );
  entries.set('SHA256SUMS', sums.join(''));

  const sink = memorySink();
  for (const [name, text] of entries) {
    const bytes = Buffer.from(text);
    await writeTarFile(
      sink,
      { name: ROOT + name, size: bytes.length, source: inPieces(bytes) },
      0,
    );
  }
  await endTar(sink);
  return sink.bytes();
}

export function editJson(name: string, edit: (value) => void) {
  return entries => {
    const value = JSON.parse(entries.get(name));
    edit(value);
    entries.set(name, JSON.stringify(value));
  };
}
