import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { emptyBody, newNote } from '../model/content';
import type { Note, NoteType } from '../model/note';
import type { Clock } from '../ports/clock';
import type { Notes } from '../store/NoteStore';
import { Draft, errorFor, type SaveFailure } from './Draft';

export interface NewDraft {
  readonly type: NoteType;
  readonly categoryId?: string | null;
}

/** Every open draft. Whoever opens or creates one holds it, and calls its `release` when done. */
export interface Drafts {
  /** Why some draft is unsaved, or null. */
  readonly failure: StoreApi<SaveFailure | null>;
  /** The new notes whose first save has failed, so that the store cannot list them. */
  readonly unlisted: StoreApi<readonly Draft[]>;
  /** Null when the note is gone, unless `create` says what to make in its place. */
  open(id: string, create?: NewDraft): Promise<Draft | null>;
  create(fields: NewDraft): Draft;
  /** The note as the user last left it, saved or not. */
  read(id: string): Promise<Note | null>;
  flushAll(): Promise<boolean>;
  /** Stores the pending edits of these notes, or throws why it could not. */
  save(ids: readonly string[]): Promise<void>;
  /** Runs a write that deletes notes, so that no pending save can bring them back. */
  remove(ids: readonly string[], write: () => Promise<void>): Promise<void>;
  /** Runs a write that locks or unlocks a note, between two saves of its draft. */
  relock(
    id: string,
    locked: boolean,
    write: () => Promise<void>,
  ): Promise<void>;
  /** Seals the drafts of locked notes, so that the key can go. */
  sealLocked(): Promise<void>;
  anyOpen(): boolean;
}

export function createDrafts(notes: Notes, clock: Clock): Drafts {
  const open = new Map<string, Draft>();
  const turns = new Mutex();
  const failure = createStore<SaveFailure | null>(() => null);
  const unlisted = createStore<readonly Draft[]>(() => []);

  function reportFailure(): void {
    const failed = [...open.values()].filter(
      draft => draft.state.getState().failure,
    );
    failure.setState(failed[0]?.state.getState().failure ?? null);
    unlisted.setState(
      failed.filter(draft => !draft.isStored),
      true,
    );
  }

  function track(note: Note, isStored: boolean): Draft {
    const onClosed = (): void => {
      open.delete(note.id);
      reportFailure();
      // The store settles again before a search and at launch, so a failure here costs nothing.
      notes.settle().catch(() => undefined);
    };
    const draft = new Draft(note, isStored, { notes, clock, turns, onClosed });
    draft.state.subscribe((now, before) => {
      if (now.failure !== before.failure) reportFailure();
    });
    open.set(note.id, draft);
    return draft;
  }

  function blank({ type, categoryId = null }: NewDraft): Note {
    return newNote(
      { title: '', body: emptyBody(type), categoryId },
      clock.now(),
    );
  }

  /** Throws `LockClosed` for a sealed draft while there is no key. */
  async function unsealed(id: string): Promise<Draft | undefined> {
    const draft = open.get(id);
    if (draft?.state.getState().sealed) await draft.reload();
    return draft;
  }

  async function sealLocked(): Promise<void> {
    // A restore can lock a note beneath its draft.
    const heads = await notes.heads([...open.keys()]).catch(() => []);
    for (const draft of [...open.values()]) {
      const { locked } =
        heads.find(({ id }) => id === draft.id) ?? draft.state.getState();
      if (locked) await Promise.allSettled([draft.seal()]);
    }
  }

  return {
    failure,
    unlisted,
    open: (id, create) =>
      turns.runExclusive(async () => {
        const draft = await unsealed(id);
        draft?.hold();
        if (draft) return draft;
        const note = await notes.get(id);
        if (note) return track(note, true);
        return create ? track({ ...blank(create), id }, false) : null;
      }),
    create: fields => track(blank(fields), false),
    read: id =>
      turns.runExclusive(async () => {
        const stored = await notes.get(id);
        const draft = await unsealed(id);
        if (!draft) return stored;
        const { title, body, categoryId } = draft.state.getState();
        return newNote({ ...stored, id, title, body, categoryId }, clock.now());
      }),
    async flushAll() {
      const results = await Promise.all(
        [...open.values()].map(draft => draft.flush()),
      );
      return results.every(Boolean);
    },
    async save(ids) {
      for (const draft of ids.flatMap(id => open.get(id) ?? [])) {
        if (!(await draft.flush()))
          throw errorFor(draft.state.getState().failure);
      }
    },
    remove: (ids, write) =>
      turns.runExclusive(async () => {
        await write();
        for (const id of ids) open.get(id)?.close();
      }),
    relock: (id, locked, write) =>
      turns.runExclusive(() => open.get(id)?.relock(locked, write) ?? write()),
    sealLocked: () => turns.runExclusive(sealLocked),
    anyOpen: () => open.size > 0,
  };
}
