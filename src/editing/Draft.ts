import type { MutexInterface } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Body, Note, NoteContent, NoteType } from '../model/note';
import { keystrokeKind } from '../model/typing';
import type { Clock } from '../ports/clock';
import { StorageFull } from '../store/errors';
import type { Notes } from '../store/NoteStore';
import { History, type Step } from './History';
import { SaveTimer } from './SaveTimer';
import { StoredCopy } from './StoredCopy';

export type SaveFailure = 'full' | 'other';

export function errorFor(failure: SaveFailure | null): Error {
  return failure === 'full'
    ? new StorageFull()
    : new Error('An edit is not saved');
}

export interface DraftState<B extends Body = Body> {
  readonly title: string;
  readonly body: B;
  readonly categoryId: string | null;
  /** `empty` is a new note with nothing to store yet. `failed` lasts until a save succeeds. */
  readonly status: 'empty' | 'pending' | 'saved' | 'failed';
  readonly failure: SaveFailure | null;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly locked: boolean;
  /** The key was dropped, so `body` is a blank, and edits are ignored. */
  readonly sealed: boolean;
}

interface Surroundings {
  readonly notes: Notes;
  readonly clock: Clock;
  /** Orders saves against one another and against opening and deleting. */
  readonly turns: MutexInterface;
  /** Called once nobody holds the draft and all of it is stored. */
  readonly onClosed: () => void;
}

const UNDO: Record<NoteType, { steps: number; title: boolean }> = {
  text: { steps: 100, title: true },
  checklist: { steps: 100, title: true },
  sketch: { steps: 50, title: false },
  // A replaced clip is deleted, so there is nothing to go back to.
  audio: { steps: 0, title: false },
};

/** A note being edited. It outlives its screen until all of it is stored, and a save never changes its content. */
export class Draft<B extends Body = Body> {
  readonly id: string;
  readonly inTrash: boolean;
  readonly state: StoreApi<DraftState<B>>;
  private readonly history: History;
  private readonly timer: SaveTimer;
  private readonly copy: StoredCopy;
  private holders = 1;
  private failures = 0;
  private closed = false;

  constructor(
    note: Note,
    isStored: boolean,
    private readonly around: Surroundings,
  ) {
    this.id = note.id;
    this.inTrash = note.trashedAt !== null;
    this.history = new History(UNDO[note.type].steps);
    this.timer = new SaveTimer(around.clock, () => void this.flush());
    this.copy = new StoredCopy(
      note.id,
      isStored ? note : null,
      around.notes,
      around.clock,
    );
    this.state = createStore<DraftState<B>>(() => ({
      title: note.title,
      body: note.body as B,
      categoryId: note.categoryId,
      status: isStored ? 'saved' : 'empty',
      failure: null,
      canUndo: false,
      canRedo: false,
      locked: note.locked,
      sealed: false,
    }));
  }

  /** True once the note is deleted, or released and stored. A closed draft ignores edits. */
  get isClosed(): boolean {
    return this.closed;
  }

  get isStored(): boolean {
    return this.copy.exists;
  }

  setTitle(title: string): void {
    const before = this.state.getState();
    if (title === before.title) return;
    if (UNDO[before.body.type].title) {
      this.history.record(
        { title: before.title },
        `${keystrokeKind(before.title, title)} title`,
        this.around.clock.now(),
      );
    }
    this.apply({ title });
  }

  /** One undo step, unless it quickly follows an edit of the same `group`. Returning the same body changes nothing. */
  edit(change: (body: B) => B, group?: string): void {
    const before = this.state.getState().body;
    const body = change(before);
    if (body === before) return;
    this.history.record({ body: before }, group, this.around.clock.now());
    this.apply({ body });
  }

  /** Changes the title and the body in one undo step. What they were becomes the previous version. */
  replace({ title, body }: NoteContent<B>): void {
    const before = this.state.getState();
    this.history.record(
      { title: before.title, body: before.body },
      undefined,
      this.around.clock.now(),
    );
    this.apply({ title, body });
  }

  setCategory(categoryId: string | null): void {
    this.apply({ categoryId });
    void this.flush();
  }

  undo(): void {
    const step = this.history.undo(this.state.getState());
    if (step) this.apply(step);
  }

  redo(): void {
    const step = this.history.redo(this.state.getState());
    if (step) this.apply(step);
  }

  /** Stores every change made so far. On failure it resolves false, keeps them and retries by itself. */
  flush(): Promise<boolean> {
    return this.around.turns.runExclusive(() => this.save());
  }

  /** Keeps the draft open until a matching `release`. */
  hold(): void {
    this.holders += 1;
  }

  release(): Promise<boolean> {
    this.holders -= 1;
    return this.flush();
  }

  /** Ends the draft without saving. */
  close(): void {
    this.closed = true;
    this.timer.stop();
    this.around.onClosed();
  }

  /** Leaves no plain body in memory. What cannot be saved now is sealed, and saved later without the key. Call it in a turn. */
  async seal(): Promise<void> {
    if (this.state.getState().sealed) return;
    await this.save();
    const body = this.copy.seal(this.state.getState());
    this.startOver({ body, locked: true, sealed: true });
  }

  /** Catches up with a body that was sealed, locked or unlocked. Call it in a turn. */
  async reload(): Promise<void> {
    this.startOver({ ...(await this.copy.reload()), sealed: false });
  }

  /** Runs the write that locks or unlocks the note, once every change is stored. Call it in a turn. */
  async relock(locked: boolean, write: () => Promise<void>): Promise<void> {
    if (!(await this.save())) throw errorFor(this.state.getState().failure);
    await write();
    const { body, sealed } = this.state.getState();
    this.state.setState({ locked });
    // A clip changes its file, and only then does the stored body differ.
    if (sealed || body.type === 'audio') await this.reload();
  }

  private startOver(
    fields: Pick<DraftState, 'body' | 'locked' | 'sealed'>,
  ): void {
    this.history.clear();
    this.state.setState({
      ...(fields as Partial<DraftState<B>>),
      canUndo: false,
      canRedo: false,
    });
  }

  private apply(change: Step | { categoryId: string | null }): void {
    if (this.closed || this.state.getState().sealed) return;
    // A replacement, or the undoing of one, swaps the two versions, so neither is ever lost.
    const swaps = 'title' in change && 'body' in change;
    if (swaps) this.copy.keepAsPrevious();
    this.state.setState({
      ...(change as Partial<DraftState<B>>),
      status: this.failures > 0 ? 'failed' : 'pending',
      canUndo: this.history.canUndo,
      canRedo: this.history.canRedo,
    });
    if (swaps) void this.flush();
    else this.timer.changed();
  }

  private async save(): Promise<boolean> {
    if (this.closed) return true;
    this.timer.stop();
    const leaving = this.holders === 0;
    try {
      const wanted = this.state.getState();
      await (leaving ? this.copy.leave(wanted) : this.copy.update(wanted));
    } catch (error) {
      this.failures += 1;
      this.timer.failed(this.failures);
      this.state.setState({
        status: 'failed',
        failure: error instanceof StorageFull ? 'full' : 'other',
      });
      return false;
    }
    this.failures = 0;
    const caughtUp = this.copy.matches(this.state.getState());
    const rest = this.copy.exists ? 'saved' : 'empty';
    this.state.setState({ status: caughtUp ? rest : 'pending', failure: null });
    if (leaving && caughtUp && this.holders === 0) this.close();
    return true;
  }
}
