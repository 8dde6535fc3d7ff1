import { newNote } from '../../src/model/content';
import { newId } from '../../src/model/id';
import type { Note } from '../../src/model/note';
import type { Reminder } from '../../src/model/reminder';
import { DAY_MS, HOUR_MS } from '../../src/model/time';
import type { Notebook } from '../../src/notebook/assemble';
import { SAMPLE_CATEGORIES, SAMPLE_NOTES } from './notes';
import { storeTune } from './tune';

function tomorrowEvening(now: number): Reminder {
  const at = new Date(now + DAY_MS);
  at.setHours(17, 30, 0, 0);
  return { at: at.toISOString(), notificationId: newId(), state: 'scheduled' };
}

/** Adds whichever sample notes are missing. */
export async function loadSample({ store, services }: Notebook): Promise<void> {
  const now = services.clock.now();
  const existing = await store.categories.all();
  const categoryIds = new Map<string | undefined, string>();
  for (const [name, color] of Object.entries(SAMPLE_CATEGORIES)) {
    const category =
      existing.find(other => other.name.toLowerCase() === name.toLowerCase()) ??
      (await store.categories.add({ name, color }));
    categoryIds.set(name, category.id);
  }

  const notes: Note[] = [];
  for (const [index, sample] of SAMPLE_NOTES.entries()) {
    const id = `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
    if ((await store.notes.heads([id])).length > 0) continue;
    const { title, body, pinned = false } = sample;
    const fields = {
      id,
      title,
      pinned,
      body:
        body.type === 'audio'
          ? { ...body, clip: await storeTune(services.files) }
          : body,
      categoryId: categoryIds.get(sample.category) ?? null,
      reminder: sample.ringsTomorrow ? tomorrowEvening(now) : null,
    };
    notes.push(newNote(fields, now - sample.hoursOld * HOUR_MS));
  }
  await store.notes.add(notes);
}
