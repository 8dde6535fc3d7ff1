import assert from 'node:assert/strict';
import { fold, sortKeyOf } from '../../src/model/fold';
import { previewOf } from '../../src/model/preview';
import { DEFAULT_SETTINGS } from '../../src/model/settings';

export const SHELVES = ['notes', 'archive', 'trash'];
export const DAY = 24 * 60 * 60 * 1000;

/**
 * What a notebook should hold, in the plainest form. The store picks category
 * ids at random, so here a category goes by its colour, which is unique.
 */
export class Model {
  now = Date.UTC(2027, 0, 1);
  /** In the order of adding, which breaks ties in every sort. */
  notes = new Map();
  versions = new Map();
  categories = new Map();
  discarded = new Set();
  takes = new Set();
  settings = DEFAULT_SETTINGS;
  memo = null;

  change(id, fields) {
    const old = this.notes.get(id);
    const note = fields && { ...old, ...fields };
    const file = old.body.clip?.file;
    if (file && file !== note?.body.clip?.file) this.discarded.add(file);
    if (!note || note.locked) this.versions.delete(id);
    if (note) this.notes.set(id, note);
    else this.notes.delete(id);
  }

  previous(id) {
    const version = this.versions.get(id);
    return version && this.now - version.keptAt <= 7 * DAY
      ? version.content
      : null;
  }

  list(query) {
    return this.matches(query).map(({ body, ...head }) => ({
      ...head,
      preview: head.locked ? null : previewOf(body),
    }));
  }

  matches({ shelf, sort, categoryId, search = '' }) {
    const words = fold(search).split(/\s/).filter(Boolean);
    const notes = [...this.notes.values()].filter(
      note =>
        shelfOf(note) === shelf &&
        (categoryId === undefined || note.categoryId === categoryId) &&
        words.every(word => foldedTextOf(note).includes(word)),
    );
    if (sort === 'title') {
      const keys = new Map(
        notes.map(note => [note, Buffer.from(sortKeyOf(note.title))]),
      );
      notes.sort((a, b) => Buffer.compare(keys.get(a), keys.get(b)));
    } else {
      const date = sort === 'created' ? 'createdAt' : 'updatedAt';
      notes.reverse().sort((a, b) => Date.parse(b[date]) - Date.parse(a[date]));
    }
    return notes.sort((a, b) => b.pinned - a.pinned);
  }

  snapshot() {
    const listed = query => this.list({ sort: 'created', ...query });
    return {
      notes: SHELVES.flatMap(shelf => listed({ shelf })).map(({ id }) => ({
        ...this.notes.get(id),
        previous: this.previous(id),
      })),
      categories: Object.fromEntries(
        [...this.categories].map(([color, name]) => [
          color,
          [name, listed({ shelf: 'notes', categoryId: color }).length],
        ]),
      ),
      discarded: [...this.discarded].sort(),
      takes: [...this.takes].sort(),
      settings: this.settings,
      memo: this.memo,
    };
  }
}

/** Everything that the store holds, in the form of `Model.snapshot`. */
export async function snapshotOf(store) {
  const { asModelled } = await categoriesOf(store);
  const notes = [];
  for (const shelf of SHELVES) {
    for (const id of await store.listing.ids({ shelf, sort: 'created' })) {
      const previous = await store.versions.previous(id);
      notes.push({ ...asModelled(await store.notes.get(id)), previous });
    }
  }
  const counts = await store.categories.counts();
  return {
    notes,
    categories: Object.fromEntries(
      (await store.categories.all()).map(({ id, name, color }) => [
        color,
        [name, counts.get(id)],
      ]),
    ),
    discarded: (await store.clips.discarded()).sort(),
    takes: (await store.clips.unfinished()).map(take => take.file).sort(),
    settings: await store.settings.get(),
    memo: await store.memo('stress').get(),
  };
}

export async function categoriesOf(store) {
  const all = await store.categories.all();
  return {
    idOf: color =>
      color && (all.find(other => other.color === color)?.id ?? 'gone'),
    asModelled: note => ({
      ...note,
      categoryId:
        note.categoryId && all.find(({ id }) => id === note.categoryId).color,
    }),
  };
}

/** Through JSON, because under Jest the driver's rows come from another realm. */
export function assertSame(actual, expected) {
  const [a, b] = JSON.parse(JSON.stringify([actual, expected]));
  assert.deepEqual(a, b);
}

function shelfOf(note) {
  if (note.trashedAt) return 'trash';
  return note.archived ? 'archive' : 'notes';
}

const folded = new WeakMap();

function foldedTextOf(note) {
  if (!folded.has(note)) folded.set(note, fold(textOf(note)));
  return folded.get(note);
}

function textOf({ title, locked, body }) {
  if (locked) return title;
  return [title, body.text, ...(body.items ?? []).map(item => item.text)].join(
    ' ',
  );
}
