import type { ByteSource } from '../../model/bytes';
import type { Category } from '../../model/category';
import { clipFileOf } from '../../model/content';
import { newId } from '../../model/id';
import type { Clip, Note } from '../../model/note';
import type { Settings } from '../../model/settings';
import { isoOf } from '../../model/time';
import type { Outline, Stage } from '../../store/transfer/Transfer';
import { Scratch } from '../../streams/Scratch';
import { countingAsChange } from '../history';
import type { Needs } from '../needs';
import {
  asCopyOf,
  countIn,
  NOTHING,
  withTimeInTrash,
  type Tally,
} from './arrival';
import { Batcher } from './Batcher';
import { fingerprintOf, storedFingerprint } from './fingerprint';
import { StagedClips, type Owner, type StagedClip } from './StagedClips';
import { Twins, type Origin } from './Twins';

export type OpenStaging = (origin: Origin) => Promise<Staging>;

/** The staging holds the notebook's gate until it is closed. */
export async function openStaging(
  needs: Needs,
  origin: Origin,
): Promise<Staging> {
  const { store, drafts, files, gate } = needs;
  const release = await gate.acquire();
  const scratch = new Scratch(files);
  try {
    await drafts.flushAll();
    const twins = new Twins(await store.transfer.outlines(), origin, id =>
      storedFingerprint(needs, id),
    );
    const stage = await store.transfer.stage(scratch.newPath('db'));
    return new Staging(needs, stage, twins, scratch, release);
  } catch (error) {
    await scratch.clear();
    release();
    throw error;
  }
}

/** Gathers notes beside the notebook, which changes only on `commit`. Await each call before the next. */
export class Staging {
  private readonly batcher: Batcher;
  private readonly clips: StagedClips;
  private readonly revived: string[] = [];
  private readonly locked = new Map<string, Clip | undefined>();
  private counts = NOTHING;

  constructor(
    private readonly needs: Needs,
    private readonly stage: Stage,
    private readonly twins: Twins,
    private readonly scratch: Scratch,
    private readonly release: () => void,
  ) {
    this.batcher = new Batcher(stage);
    this.clips = new StagedClips(needs, scratch);
  }

  /** The id for notes of this category, which is created only if one of them is added. Null for a name that no category may have. */
  category({ name, color }: Pick<Category, 'name' | 'color'>): string | null {
    const createdAt = isoOf(this.needs.clock.now());
    return this.batcher.offerCategory({ name, color, createdAt });
  }

  /** For a category that keeps its id, and comes even if it is empty. */
  addCategory(category: Category): void {
    this.batcher.addCategory(category);
  }

  /** Comes before `add`, whose note must hold the returned `file`. Throws `LockClosed`. */
  addClip(
    note: Owner,
    extension: string,
    source: ByteSource,
  ): Promise<StagedClip> {
    return this.clips.write(this.placeFor(note), extension, source);
  }

  /** Throws `LockClosed` when the note or its stored version is locked. */
  async add(note: Note): Promise<void> {
    const { clock, crypto } = this.needs;
    const file = clipFileOf(note.body);
    const clip = file === null ? undefined : this.clips.get(file);
    const namesake = this.twins.namesakeOf(note.id);
    const twin = await this.twins.claim(note, () =>
      fingerprintOf(crypto, note, clip?.digest),
    );
    if (note.locked) {
      await this.lock(namesake);
      await this.lock(twin);
    }

    if (twin) {
      if (clip) await this.scratch.remove(clip.path);
      const revives = twin.trashedAt !== null && note.trashedAt === null;
      if (revives) this.revived.push(twin.id);
      this.counts = countIn(this.counts, note, revives ? 'new' : 'known');
      return;
    }

    if (clip) this.clips.keep(clip);
    this.counts = countIn(this.counts, note, namesake ? 'copy' : 'new');
    await this.batcher.add({
      ...withTimeInTrash(
        namesake ? asCopyOf(namesake, note) : note,
        clock.now(),
      ),
      ...(clip?.owner ?? this.placeFor(note)),
    });
  }

  async tally(): Promise<Tally> {
    await this.batcher.flush();
    return this.counts;
  }

  /** All or nothing. Each of `settings` applies unless the user has chosen that one here. */
  async commit(settings: Partial<Settings> = {}): Promise<Tally> {
    const { needs, stage, revived, locked } = this;
    const tally = await this.tally();
    await this.clips.moveIn(stage);
    const merge = () => stage.merge({ settings, revived, locked });
    await (tally.added > 0 ? countingAsChange(needs, merge) : merge());
    return tally;
  }

  /** Never rejects, and may be called again. */
  async close(): Promise<void> {
    await Promise.allSettled([this.stage.close()]);
    await this.scratch.clear();
    this.release();
  }

  /** A second version of a stored note needs an id of its own, and is locked if either is. */
  private placeFor({ id, locked }: Owner): Owner {
    const namesake = this.twins.namesakeOf(id);
    return namesake
      ? { id: newId(), locked: locked || namesake.locked }
      : { id, locked };
  }

  private async lock(stored: Outline | undefined): Promise<void> {
    if (!stored || stored.locked || this.locked.has(stored.id)) return;
    const { id } = stored;
    const { store, vault } = this.needs;
    const note = await store.notes.get(id);
    if (!note) return;
    this.locked.set(id, undefined);
    if (note.body.type !== 'audio' || !note.body.clip) return;
    const plain = await vault.read(id, note.body.clip.file);
    if (!plain) return;
    const owner = { id, locked: true };
    const sealed = await this.clips.write(owner, plain.extension, plain.source);
    this.clips.keep(sealed);
    this.locked.set(id, { ...note.body.clip, file: sealed.file });
  }
}
