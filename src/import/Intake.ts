import type { Staging } from '../backup/staging/staging';
import { newItem } from '../model/checklistTyping';
import { newNote } from '../model/content';
import type { Body } from '../model/note';
import { reminderAsOf } from '../model/reminder';
import { isoOf } from '../model/time';
import type { AudioDevices } from '../ports/audio';
import { Cancelled } from '../streams/watch';
import type { Origins } from './Origins';
import type { ReadNote } from './Reading';
import type { Remark } from './remarks';

interface Parts {
  readonly staging: Staging;
  readonly origins: Origins;
  readonly audio: Pick<AudioDevices, 'durationOf'>;
  readonly colors: readonly string[];
  readonly keepDeleted: boolean;
  readonly now: number;
  readonly openLock: () => Promise<boolean>;
}

/** Turns read notes into our own, and stages them. */
export class Intake {
  readonly remarks: Remark[] = [];
  /** Notes that were imported before, and have been edited or locked since. */
  changedSince = 0;
  private readonly categories = new Map<string, string | null>();

  constructor(private readonly parts: Parts) {}

  async take(read: ReadNote): Promise<void> {
    const { staging, origins, keepDeleted, now, openLock } = this.parts;
    const { name, title, pinned, archived, reminder, trashed } = read;
    const id = origins.idFor(read);
    if (id === null) {
      this.changedSince++;
      return;
    }
    const unwanted = trashed && !keepDeleted;
    const body = !unwanted && (await this.bodyOf(id, read.body));
    if (!body) {
      const key = unwanted ? 'trashed' : 'recording';
      this.remarks.push({ name, reason: { key } });
      return;
    }
    if (origins.isLocked(id) && !(await openLock())) {
      throw new Cancelled('The lock stayed closed');
    }
    await staging.add(
      newNote(
        {
          id,
          title,
          body,
          pinned,
          archived,
          reminder: reminder && reminderAsOf(reminder, now, trashed),
          categoryId: this.categoryId(read.category),
          createdAt: isoOf((read.createdAt ?? now) - read.part),
          updatedAt: isoOf((read.updatedAt ?? now) - read.part),
          trashedAt: trashed ? isoOf(now) : null,
        },
        now,
      ),
    );
  }

  /** Null for a recording that this phone cannot play. */
  private async bodyOf(
    id: string,
    body: ReadNote['body'],
  ): Promise<Body | null> {
    switch (body.type) {
      case 'text':
        return body;
      case 'checklist':
        return { type: 'checklist', items: body.items.map(newItem) };
      case 'audio': {
        const { file, path } = await this.parts.staging.addClip(
          { id, locked: false },
          body.extension,
          body.entry.open(),
        );
        const durationMs = await this.parts.audio.durationOf(path);
        if (durationMs === null) return null;
        return { type: 'audio', clip: { file, durationMs, waveform: [] } };
      }
    }
  }

  private categoryId(name: string | null): string | null {
    if (name === null) return null;
    const { categories } = this;
    if (!categories.has(name)) {
      const { staging, colors } = this.parts;
      const color = colors[categories.size % colors.length] ?? '';
      categories.set(name, staging.category({ name, color }));
    }
    return categories.get(name) ?? null;
  }
}
