import type { ByteSink, ByteSource } from '../../model/bytes';
import { BLOCK, fileHeader, paddingAfter } from './header';

export interface TarFile {
  readonly name: string;
  readonly size: number;
  readonly source: ByteSource;
}

export async function writeTarFile(
  sink: ByteSink,
  { name, size, source }: TarFile,
  modifiedAt: number,
): Promise<void> {
  await sink.write(fileHeader(name, size, modifiedAt));
  let written = 0;
  for (let piece = await source(); piece; piece = await source()) {
    written += piece.length;
    await sink.write(piece);
  }
  if (written !== size) throw new Error('The file is not of its stated size');
  await sink.write(new Uint8Array(paddingAfter(size)));
}

export async function endTar(sink: ByteSink): Promise<void> {
  await sink.write(new Uint8Array(2 * BLOCK));
  await sink.end();
}
