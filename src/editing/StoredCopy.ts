import { emptyBody, hasContent, newNote, sameContent } from '../model/content';
import type { Body, Note, NoteContent } from '../model/note';
import type { Clock } from '../ports/clock';
import { NoteMissing } from '../store/errors';
import type { Notes, SealedBody } from '../store/NoteStore';

export interface Editable extends NoteContent {
  readonly categoryId: string | null;
}

/** What the store holds of one note during one visit, and the writes that bring it up to date. */
export class StoredCopy {
  private stored: Editable | null;
  private isNew: boolean;
  private unstored: SealedBody | null = null;
  private owesPrevious: boolean;

  constructor(
    private readonly id: string,
    existing: Note | null,
    private readonly notes: Notes,
    private readonly clock: Clock,
  ) {
    this.stored = existing;
    this.isNew = existing === null;
    this.owesPrevious = !this.isNew;
  }

  get exists(): boolean {
    return this.stored !== null;
  }

  matches(wanted: Editable): boolean {
    const { stored } = this;
    if (!stored) return !hasContent(wanted);
    return (
      sameContent(stored, wanted) && stored.categoryId === wanted.categoryId
    );
  }

  /** Has the next save keep what is stored now as the previous version. */
  keepAsPrevious(): void {
    this.owesPrevious = true;
  }

  async update({ title, body, categoryId }: Editable): Promise<void> {
    const { id, stored } = this;
    const wanted = { title, body, categoryId };
    if (!stored) {
      if (!hasContent(wanted)) return;
      await this.notes.add([newNote({ id, ...wanted }, this.clock.now())]);
      this.stored = wanted;
      return;
    }
    await this.unstored?.store();
    this.unstored = null;
    if (!sameContent(stored, wanted)) {
      await this.notes.save({
        id,
        before: stored,
        after: wanted,
        keepPrevious: this.owesPrevious,
      });
      this.owesPrevious = false;
      this.stored = { ...wanted, categoryId: stored.categoryId };
    }
    if (stored.categoryId !== categoryId)
      await this.notes.file([id], { categoryId });
    this.stored = wanted;
  }

  /** A new note that is left empty goes, even if autosave wrote it. An older one stays. */
  async leave(wanted: Editable): Promise<void> {
    if (!this.isNew || hasContent(wanted)) return this.update(wanted);
    if (this.stored) await this.notes.remove([this.id]);
    this.stored = null;
  }

  /** Lets go of the body, and gives the blank that stands for it. A change that is not stored yet is kept sealed. */
  seal(wanted: Editable): Body {
    const { stored } = this;
    if (stored && !sameContent(stored, { ...stored, body: wanted.body })) {
      this.unstored = this.notes.seal(this.id, wanted.body);
    }
    // The blank must not make a new note look abandoned.
    this.isNew &&= !hasContent(wanted);
    return this.assume(emptyBody(wanted.body.type));
  }

  /** Reads the body again, and gives it as the user left it. */
  async reload(): Promise<Pick<Note, 'body' | 'locked'>> {
    const note = await this.notes.get(this.id);
    if (!note) throw new NoteMissing();
    const body = this.unstored?.open() ?? note.body;
    this.unstored = null;
    this.assume(note.body);
    return { body, locked: note.locked };
  }

  private assume(body: Body): Body {
    if (this.stored) this.stored = { ...this.stored, body };
    return body;
  }
}
