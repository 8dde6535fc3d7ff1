import type { Random } from '../../dev/notebook/random';
import { emptyBody, newNote } from '../../src/model/content';
import { NOTE_TYPES } from '../../src/model/note';
import { SORT_ORDERS } from '../../src/model/settings';
import { editBody, randomText } from './content';
import { categoriesOf, DAY, type Model } from './model';

/** Each changes the model, and returns the call that does the same to a store. */
const WRITES = {
  add(model: Model, random: Random) {
    const notes = Array.from({ length: random.between(1, 3) }, () =>
      newNote(
        {
          id: random.uuid(),
          title: randomText(random, 2),
          body: editBody(random, emptyBody(random.pick(NOTE_TYPES))),
          categoryId: someCategory(model, random),
          locked: random.chance(0.1),
        },
        model.now - random.between(0, 2) * DAY,
      ),
    );
    for (const note of notes) model.notes.set(note.id, note);
    return async store => {
      const { idOf } = await categoriesOf(store);
      await store.notes.add(
        notes.map(note => ({ ...note, categoryId: idOf(note.categoryId) })),
      );
    };
  },

  save(model: Model, random: Random) {
    const { id, title, body, locked, updatedAt } = someNote(model, random);
    const other = { text: 'checklist', checklist: 'text' }[body.type];
    const start = other && random.chance(0.05) ? emptyBody(other) : body;
    const before = { title, body };
    const after = {
      title: random.chance(0.2) ? randomText(random, 2) : title,
      body: random.chance(0.85) ? editBody(random, start) : body,
    };
    const keepPrevious = random.chance(0.3);
    if (JSON.stringify(before) !== JSON.stringify(after)) {
      if (keepPrevious && other && !locked) {
        model.versions.set(id, {
          keptAt: model.now,
          content: { ...before, updatedAt },
        });
      }
      model.change(id, {
        ...after,
        type: after.body.type,
        updatedAt: new Date(model.now).toISOString(),
      });
    }
    return store => store.notes.save({ id, before, after, keepPrevious });
  },

  file(model: Model, random: Random) {
    const ids = someIds(model, random);
    const filing = random.pick([
      { pinned: random.chance(0.3) },
      { archived: random.chance(0.2) },
      {
        trashedAt: random.chance(0.2)
          ? new Date(model.now).toISOString()
          : null,
      },
      { categoryId: someCategory(model, random) },
    ]);
    for (const id of ids) model.change(id, filing);
    return async store => {
      const { idOf } = await categoriesOf(store);
      await store.notes.file(ids, {
        ...filing,
        categoryId: idOf(filing.categoryId),
      });
    };
  },

  remove(model: Model, random: Random) {
    const ids = someIds(model, random);
    for (const id of ids) model.change(id, null);
    return store => store.notes.remove(ids);
  },

  lock(model: Model, random: Random) {
    const { id, body } = someNote(model, random);
    const locked = random.chance(0.4);
    const clip = body.clip
      ? { ...body.clip, file: `${random.uuid()}.m4a` }
      : undefined;
    model.change(id, { locked, body: clip ? { ...body, clip } : body });
    return store => store.notes.setLocked(id, locked, clip);
  },

  remind(model: Model, random: Random) {
    const { id } = someNote(model, random);
    const at = new Date(model.now + DAY).toISOString();
    const reminder = random.chance(0.6)
      ? { at, notificationId: random.uuid(), state: 'scheduled' }
      : null;
    model.change(id, { reminder });
    return store => store.reminders.change(id, () => reminder);
  },

  discardVersion(model: Model, random: Random) {
    const { id } = someNote(model, random);
    model.versions.delete(id);
    return store => store.versions.discard(id);
  },

  category(model: Model, random: Random) {
    const old = model.categories.size >= 3 && someCategory(model, random);
    const fields = { name: random.uuid(), color: old || random.uuid() };
    const removes = old && random.chance(0.5);
    if (removes) {
      model.categories.delete(old);
      for (const { id, categoryId } of model.notes.values()) {
        if (categoryId === old) model.change(id, { categoryId: null });
      }
    } else {
      model.categories.set(fields.color, fields.name);
    }
    return async store => {
      const id = (await categoriesOf(store)).idOf(old);
      if (removes) await store.categories.remove(id);
      else if (old) await store.categories.update(id, fields);
      else await store.categories.add(fields);
    };
  },

  clips(model: Model, random: Random) {
    const [take] = model.takes;
    if (random.chance(0.3)) {
      const files = [...model.discarded];
      model.discarded.clear();
      return store => store.clips.forget(files);
    }
    if (take) {
      model.takes.delete(take);
      model.discarded.add(take);
      return store => store.clips.discard(take);
    }
    const file = `${random.uuid()}.m4a`;
    model.takes.add(file);
    return store => store.clips.begin({ file, noteId: 'unsaved' });
  },

  settings(model: Model, random: Random) {
    const changes = {
      sort: random.pick(SORT_ORDERS),
      keepDeleted: random.chance(0.5),
    };
    model.settings = { ...model.settings, ...changes };
    return store => store.settings.update(changes);
  },

  memo(model: Model, random: Random) {
    const value = random.pick([
      null,
      0,
      false,
      { text: randomText(random, 3) },
    ]);
    model.memo = value;
    return store => store.memo('stress').set(value);
  },

  expire(model: Model) {
    for (const { id, trashedAt } of model.notes.values()) {
      if (trashedAt && model.now - Date.parse(trashedAt) > 30 * DAY)
        model.change(id, null);
    }
    return store => store.upkeep.expire();
  },

  settle: () => store => store.notes.settle(),
  scrub: () => store => store.upkeep.scrub(),
};

export const WRITE_NAMES = Object.keys(WRITES);

const WEIGHTS = { save: 20, add: 6, file: 8, remove: 2, lock: 2 };
const DECK = WRITE_NAMES.flatMap(name => Array(WEIGHTS[name] ?? 1).fill(name));

/** Applies one random write to a model of about `size` notes. `run` applies it to a store. */
export function nextWrite(model: Model, random: Random, size: number) {
  // Mostly no time passes, which makes ties, and now and then the clock goes back.
  const now = (model.now += random.pick([0, 0, 0, 1, -1000, DAY / 2]));
  let name = model.notes.size < 3 ? 'add' : random.pick(DECK);
  if (name === 'add' && model.notes.size > size) name = 'remove';
  const write = WRITES[name](model, random);
  return {
    name,
    run({ store, clock }) {
      clock.set(now);
      return write(store);
    },
  };
}

export function someNote(model: Model, random: Random) {
  return random.pick([...model.notes.values()]);
}

export function someCategory(model: Model, random: Random) {
  return random.pick([null, ...model.categories.keys()]);
}

function someIds(model: Model, random: Random) {
  return [...new Set([someNote(model, random).id, someNote(model, random).id])];
}
