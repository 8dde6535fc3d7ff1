import { pipe, type ByteSource } from '../../model/bytes';
import { newId } from '../../model/id';
import type { NoteHead } from '../../model/note';
import { clipPath } from '../../model/paths';
import type { Stage } from '../../store/transfer/Transfer';
import { digesting } from '../../streams/digest';
import { fileSink } from '../../streams/files';
import type { Scratch } from '../../streams/Scratch';
import type { Needs } from '../needs';

export type Owner = Pick<NoteHead, 'id' | 'locked'>;

export interface StagedClip {
  /** The name for the note to hold. */
  readonly file: string;
  /** Where it waits. It plays from there, unless its note is locked. */
  readonly path: string;
  readonly digest: string;
  readonly owner: Owner;
}

/** Recordings on their way in. They wait outside the audio folder, where a launch would take them for lost takes. */
export class StagedClips {
  private readonly clips = new Map<string, StagedClip>();
  private readonly kept: StagedClip[] = [];

  constructor(
    private readonly needs: Pick<Needs, 'crypto' | 'files' | 'vault'>,
    private readonly scratch: Scratch,
  ) {}

  async write(
    owner: Owner,
    extension: string,
    plain: ByteSource,
  ): Promise<StagedClip> {
    const { crypto, files, vault } = this.needs;
    const name = `${newId()}.${extension}`;
    // Refuses an extension that would lead out of the folder.
    clipPath(name);
    const path = this.scratch.newPath(extension);
    const disk = fileSink(files, path);
    const { file, sink } = owner.locked
      ? vault.seal(owner.id, name, disk)
      : { file: name, sink: disk };
    const { source, digest } = digesting(crypto, plain);
    await pipe(source, sink);
    const clip = { file, path, owner, digest: await digest() };
    this.clips.set(file, clip);
    return clip;
  }

  get(file: string): StagedClip {
    const clip = this.clips.get(file);
    if (!clip) throw new Error('The clip was not staged');
    return clip;
  }

  keep(clip: StagedClip): void {
    this.kept.push(clip);
  }

  /** The ledger comes first, so that at no moment does the audio folder hold a file that the database does not know. */
  async moveIn(stage: Stage): Promise<void> {
    await stage.reserve(this.kept.map(clip => clip.file));
    for (const { file, path } of this.kept) {
      await this.scratch.moveOut(path, clipPath(file));
    }
  }
}
