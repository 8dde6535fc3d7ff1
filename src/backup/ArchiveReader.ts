import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { DataDamaged, pipe, type ByteSource } from '../model/bytes';
import type { Category } from '../model/category';
import { clipFileOf } from '../model/content';
import type { Note } from '../model/note';
import type { Settings } from '../model/settings';
import type { Crypto } from '../ports/crypto';
import { digesting, digestOf, NOWHERE } from '../streams/digest';
import { readTar, type TarEntry } from '../streams/tar/read';
import { BackupTooNew, NotABackup } from './faults';
import { ENTRIES, LARGEST_JSON, ROOT, VERSION } from './format';
import { Manifest } from './Manifest';
import {
  categoriesSchema,
  labelSchema,
  pageSchema,
  settingsSchema,
  summarySchema,
  type Summary,
} from './schemas';

/** Is handed the content before the checksums have been seen, so it must be able to drop all of it. */
export interface Receiver {
  category(category: Category): void;
  note(note: Note, recording?: ByteSource): Promise<void>;
}

/** Accepts only the entries of a backup, in their order, and throws `DataDamaged` for anything else. */
export class ArchiveReader {
  private readonly entries: AsyncGenerator<TarEntry, void>;
  private readonly manifest = new Manifest();

  constructor(
    private readonly crypto: Crypto,
    private readonly source: ByteSource,
  ) {
    this.entries = readTar(source);
  }

  /** Comes first. Throws `NotABackup` or `BackupTooNew`. */
  async summary(): Promise<Summary> {
    const entry = await this.next();
    if (entry?.name !== ROOT + ENTRIES.summary) {
      throw new NotABackup('The archive is not ours');
    }
    const label = await this.json(entry, ENTRIES.summary, labelSchema);
    if (label.version > VERSION) throw new BackupTooNew('A later format');
    return checked(summarySchema, () => label);
  }

  /** Resolves only if the whole file is sound. */
  async content(
    summary: Summary,
    receiver?: Receiver,
  ): Promise<Partial<Settings>> {
    const settings = await this.json(
      await this.next(),
      ENTRIES.settings,
      settingsSchema,
    );
    const categories = await this.json(
      await this.next(),
      ENTRIES.categories,
      categoriesSchema,
    );
    for (const category of categories) receiver?.category(category);

    const ids = new Set<string>();
    let entry = await this.next();
    for (let page = 1; entry?.name !== ROOT + ENTRIES.checksums; page++) {
      for (const note of await this.json(
        entry,
        ENTRIES.page(page),
        pageSchema,
      )) {
        if (ids.has(note.id) || (note.locked && summary.lockedNotes === 0)) {
          throw new DataDamaged('A note does not belong here');
        }
        ids.add(note.id);
        await this.note({ ...note, type: note.body.type }, receiver);
      }
      entry = await this.next();
    }

    const digest = await digesting(this.crypto, entry.source).digest();
    if (
      digest !== digestOf(this.crypto, this.manifest.bytes()) ||
      (await this.next())
    ) {
      throw new DataDamaged('The checksums do not match');
    }
    // Encryption vouches for the end of the file only once that has been read.
    await pipe(this.source, NOWHERE);
    return settings;
  }

  private async note(note: Note, receiver?: Receiver): Promise<void> {
    const file = clipFileOf(note.body);
    if (file === null) return receiver?.note(note);
    const name = ENTRIES.recording(file);
    const entry = named(await this.next(), name);
    const { source, digest } = digesting(this.crypto, entry.source);
    await receiver?.note(note, source);
    this.manifest.add(name, await digest());
  }

  private async json<T>(
    found: TarEntry | null,
    name: string,
    schema: v.GenericSchema<T>,
  ): Promise<T> {
    const entry = named(found, name);
    if (entry.size > LARGEST_JSON)
      throw new DataDamaged(`${name} is too large`);
    const bytes = await entry.bytes();
    this.manifest.add(name, digestOf(this.crypto, bytes));
    return checked(schema, () => JSON.parse(utf8toString(bytes)));
  }

  private async next(): Promise<TarEntry | null> {
    return (await this.entries.next()).value ?? null;
  }
}

function named(entry: TarEntry | null, name: string): TarEntry {
  if (entry?.kind === 'file' && entry.name === ROOT + name) return entry;
  throw new DataDamaged(`${name} is missing`);
}

function checked<T>(schema: v.GenericSchema<T>, read: () => unknown): T {
  try {
    return v.parse(schema, read(), { abortEarly: true });
  } catch (cause) {
    throw new DataDamaged('An entry breaks the format', { cause });
  }
}
