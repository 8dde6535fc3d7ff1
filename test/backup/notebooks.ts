import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { withChosenFolder } from '../../src/export/folder';
import { newNote } from '../../src/model/content';
import { newId } from '../../src/model/id';
import { clipPath } from '../../src/model/paths';
import { newReminder } from '../../src/model/reminder';
import { SORT_ORDERS } from '../../src/model/settings';
import { createPhone } from '../phone';
import { collect } from '../streams';

export const PASSPHRASE = 'correct horse battery';
export const NOW = Date.UTC(2027, 0, 7, 9);
export const DAY = 86_400_000;

export const text = (value: string) => ({ type: 'text', text: value });

/** A phone's notebook with no screens, and the steps of backing it up and restoring it. */
export async function openRig(phone = createPhone()) {
  const notebook = await phone.notebook();
  const { store, backups, vault } = notebook;
  const { files, folders, clock } = phone.services;

  async function readNote({ id }) {
    const note = await store.notes.get(id);
    if (!note.body.clip) return note;
    const { extension, source } = await vault.read(id, note.body.clip.file);
    const file = `${extension}: ${await collect(source)}`;
    return {
      ...note,
      body: { ...note.body, clip: { ...note.body.clip, file } },
    };
  }

  const rig = {
    ...phone.services,
    ...notebook,
    phone,
    notebook,
    async audio(sound: string, extension = 'm4a') {
      const file = `${newId()}.${extension}`;
      await files.append(clipPath(file), Buffer.from(sound));
      return {
        type: 'audio',
        clip: { file, durationMs: 1500, waveform: [0, 100] },
      };
    },
    async add(title: string, body = text(title), fields = {}) {
      const note = newNote({ title, body, ...fields }, clock.now());
      await store.notes.add([note]);
      return note;
    },
    async edit(id: string, body) {
      const before = await store.notes.get(id);
      await store.notes.save({ id, before, after: { ...before, body } });
    },
    async backUp(passphrase: string | null = PASSPHRASE, watch = {}) {
      const result = await withChosenFolder(folders, folder =>
        backups.backUp({ folder, passphrase, ...watch }),
      );
      return { ...result, bytes: folders.contents.get(result.fileName) };
    },
    async restore(bytes: Uint8Array, passphrase = PASSPHRASE, watch = {}) {
      const path = 'tmp/incoming';
      await files.remove(path);
      await files.append(path, bytes);
      try {
        const key = (await backups.isEncrypted(path)) ? passphrase : null;
        return await backups.restore(await backups.open(path, key), watch);
      } finally {
        await files.remove(path);
      }
    },
    /** Oldest first. A clip's name is replaced by its extension and its sound. */
    notes: async () =>
      Promise.all((await store.transfer.outlines()).map(readNote)),
    filesIn: (folder: string) => [...readdirSync(join(phone.folder, folder))],
    everything: async () => ({
      notes: await rig.notes(),
      categories: await store.categories.all(),
      settings: await store.settings.get(),
      list: await store.listing.page({ shelf: 'notes', sort: 'title' }),
      temporary: rig.filesIn('tmp'),
    }),
  };
  return rig;
}

const words = (maxLength: number) => fc.string({ unit: 'binary', maxLength });
const daysAgo = (most: number) =>
  fc
    .integer({ min: 0, max: most * DAY })
    .map(ago => new Date(NOW - ago).toISOString());
const coordinate = fc
  .integer({ min: -500, max: 9000 })
  .map(tenths => tenths / 10);

const anyBody = fc.oneof(
  words(200).map(text),
  fc.record({
    type: fc.constant('checklist'),
    items: fc.uniqueArray(
      fc.record({ id: fc.uuid(), text: words(20), checked: fc.boolean() }),
      { selector: item => item.id },
    ),
  }),
  fc.constant({ type: 'audio', clip: null }),
  fc.record({
    sound: fc.nat(40_000).map(length => `${length}`.repeat(length)),
    extension: fc.constantFrom('m4a', 'aac', '3gp'),
  }),
  fc.record({
    type: fc.constant('sketch'),
    width: fc.constantFrom(360, 411.43),
    height: fc.constant(560),
    strokes: fc.array(
      fc.record({
        color: fc.constantFrom('#26323A', '#C2414B'),
        width: fc.constantFrom(2, 5, 10),
        erase: fc.boolean(),
        points: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }),
      }),
    ),
  }),
);

export const anyNotebook = fc.record({
  categories: fc.subarray(['Work', 'Crème', '明天', "O'Brien?"]),
  settings: fc.record({
    sort: fc.constantFrom(...SORT_ORDERS),
    checkedToBottom: fc.boolean(),
    confirmDelete: fc.boolean(),
    keepDeleted: fc.constant(true),
  }),
  notes: fc.array(
    fc.record({
      title: words(120),
      body: anyBody,
      category: fc.nat(4),
      createdAt: daysAgo(3000),
      updatedAt: daysAgo(3000),
      reminder: fc.option(
        fc
          .constantFrom(null, 'daily', 'monthly')
          .map(repeat => newReminder(NOW + DAY, NOW, repeat)),
      ),
      pinned: fc.boolean(),
      archived: fc.boolean(),
      trashedAt: fc.oneof(fc.constant(null), daysAgo(28)),
    }),
  ),
});

export async function fill(rig, { categories, settings, notes }) {
  await rig.store.settings.update(settings);
  const made = [];
  for (const name of categories)
    made.push(await rig.store.categories.add({ name, color: '#BF616A' }));
  for (const { title, body, category, ...fields } of notes) {
    const content = body.type
      ? body
      : await rig.audio(body.sound, body.extension);
    await rig.add(title, content, {
      ...fields,
      categoryId: made[category]?.id ?? null,
    });
  }
}
