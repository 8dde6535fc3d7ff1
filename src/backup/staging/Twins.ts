import type { Note, NoteHead } from '../../model/note';
import { previewOf } from '../../model/preview';
import { cleanText } from '../../model/text';
import type { Outline } from '../../store/transfer/Transfer';

export type Origin = 'backup' | 'import';

/**
 * Finds the stored note that an incoming one only repeats. A note from a backup
 * is looked for by its id and then by its dates, which a kept copy shares with
 * it. An imported one has neither to go by, so it is looked for by how it starts.
 */
export class Twins {
  private readonly byId = new Map<string, Outline>();
  private readonly lookalikes = new Map<string, Outline[]>();
  private readonly compared = new Map<string, Map<string | null, Outline[]>>();
  /** A stored note stands for one incoming note, so that two equal notes stay two. */
  private readonly claimed = new Set<Outline>();

  constructor(
    outlines: readonly Outline[],
    private readonly origin: Origin,
    private readonly storedFingerprint: (id: string) => Promise<string | null>,
  ) {
    // Twins are claimed from the end, so a trashed one is the last resort.
    const trashed = outlines.filter(note => note.trashedAt);
    for (const note of [
      ...trashed,
      ...outlines.filter(note => !note.trashedAt),
    ]) {
      this.byId.set(note.id, note);
      if (origin === 'backup' || note.locked) {
        addTo(this.lookalikes, datesOf(note), note);
      }
      if (origin === 'import') {
        addTo(this.lookalikes, startOf(note, note.preview), note);
      }
    }
  }

  namesakeOf(id: string): Outline | undefined {
    return this.byId.get(id);
  }

  async claim(
    note: Note,
    fingerprint: () => string,
  ): Promise<Outline | undefined> {
    if (this.byId.size === 0) return undefined;
    const namesake = this.byId.get(note.id);
    if (namesake && (await this.storedFingerprint(note.id)) === fingerprint()) {
      this.claimed.add(namesake);
      return namesake;
    }
    if (this.origin === 'backup') {
      return this.claimOne(await this.equals(datesOf(note), fingerprint));
    }
    const start = startOf(note, JSON.stringify(previewOf(note.body)));
    return (
      this.claimOne(await this.equals(start, fingerprint)) ??
      // It may have been locked since. Only a locked namesake is worth opening the lock for.
      this.claimOne(
        namesake?.locked
          ? await this.equals(startOf(note, null), fingerprint)
          : this.lookalikes.get(datesOf(note)),
      )
    );
  }

  /** Each lookalike is read once, however many incoming notes resemble it. */
  private async equals(key: string, fingerprint: () => string) {
    const lookalikes = this.lookalikes.get(key);
    if (!lookalikes) return undefined;
    let sorted = this.compared.get(key);
    if (!sorted) {
      sorted = new Map();
      for (const note of lookalikes) {
        addTo(sorted, await this.storedFingerprint(note.id), note);
      }
      this.compared.set(key, sorted);
    }
    return sorted.get(fingerprint());
  }

  private claimOne(candidates: Outline[] = []): Outline | undefined {
    let twin = candidates.pop();
    while (twin && this.claimed.has(twin)) twin = candidates.pop();
    if (twin) this.claimed.add(twin);
    return twin;
  }
}

function datesOf({ createdAt, updatedAt, type, title }: NoteHead): string {
  return [
    Date.parse(createdAt),
    Date.parse(updatedAt),
    type,
    cleanText(title),
  ].join();
}

function startOf({ title }: NoteHead, preview: string | null): string {
  return `${cleanText(title)}\n${preview}`;
}

function addTo<Key>(groups: Map<Key, Outline[]>, key: Key, note: Outline) {
  const group = groups.get(key);
  if (group) group.push(note);
  else groups.set(key, [note]);
}
