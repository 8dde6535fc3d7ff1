import { utf8fromString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import type { ClipStream } from '../audio/vault';
import { sourceOf, type ByteSink } from '../model/bytes';
import type { Category } from '../model/category';
import type { Body, NoteHead } from '../model/note';
import type { Settings } from '../model/settings';
import type { Crypto } from '../ports/crypto';
import { digesting } from '../streams/digest';
import { endTar, writeTarFile, type TarFile } from '../streams/tar/write';
import { ENTRIES, FORMAT, PAGE_LENGTH, ROOT, VERSION } from './format';
import { Manifest } from './Manifest';
import { noteSchema, type Summary } from './schemas';

export class ArchiveWriter {
  private readonly manifest = new Manifest();
  private readonly lines: string[] = [];
  private readonly recordings: TarFile[] = [];
  private length = 0;
  private pages = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly sink: ByteSink,
    private readonly summary: Summary,
  ) {}

  async start(
    settings: Settings,
    categories: readonly Category[],
  ): Promise<void> {
    const summary = { format: FORMAT, version: VERSION, ...this.summary };
    await this.text(ENTRIES.summary, JSON.stringify(summary, null, 2));
    await this.text(ENTRIES.settings, JSON.stringify(settings, null, 2));
    await this.text(ENTRIES.categories, JSON.stringify(categories, null, 2));
  }

  /** False for a note that a restore would refuse. An audio note without a `recording` is written as having none. */
  async note(
    head: NoteHead,
    stored: Body,
    recording: ClipStream | null,
  ): Promise<boolean> {
    const file = `${head.id}.${recording?.extension}`;
    const body =
      stored.type === 'audio'
        ? { ...stored, clip: recording && { ...stored.clip, file } }
        : stored;
    const { success, output } = v.safeParse(noteSchema, { ...head, body });
    if (!success) return false;

    if (recording) {
      this.recordings.push({ ...recording, name: ENTRIES.recording(file) });
    }
    const line = JSON.stringify(output);
    this.lines.push(line);
    // A recording counts too, since an opened one holds memory while it waits for the page to end.
    this.length += line.length + (recording?.size ?? 0);
    if (this.length >= PAGE_LENGTH) await this.endPage();
    return true;
  }

  async end(): Promise<void> {
    if (this.lines.length > 0) await this.endPage();
    await this.bytes(ENTRIES.checksums, this.manifest.bytes());
    await endTar(this.sink);
  }

  private async endPage(): Promise<void> {
    this.length = 0;
    const lines = this.lines.splice(0).join(',\n');
    await this.text(ENTRIES.page(++this.pages), `[\n${lines}\n]`);
    for (const recording of this.recordings.splice(0))
      await this.file(recording);
  }

  private text(name: string, text: string): Promise<void> {
    return this.bytes(name, utf8fromString(`${text}\n`));
  }

  private bytes(name: string, bytes: Uint8Array): Promise<void> {
    return this.file({ name, size: bytes.length, source: sourceOf(bytes) });
  }

  private async file(file: TarFile): Promise<void> {
    const { source, digest } = digesting(this.crypto, file.source);
    await writeTarFile(
      this.sink,
      { name: ROOT + file.name, size: file.size, source },
      Date.parse(this.summary.createdAt),
    );
    this.manifest.add(file.name, await digest());
  }
}
