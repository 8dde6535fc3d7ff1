import { isBlank } from '../model/content';
import { newReminder, nextRing, type Reminder } from '../model/reminder';
import { cleanText, cutAt } from '../model/text';
import { onOneLine } from '../model/typing';
import type { Sql } from '../ports/sql';
import { baseNameOf, isPicture, isSound, type Entry } from './entry';
import { fit, partTitle, type FittedBody } from './fit';
import type { Attachment, FoundNote } from './format';
import type { Pace } from './Pace';
import { recordingIn, type Recording } from './recordings';
import {
  checkNoteCount,
  reasonOf,
  Refused,
  type Reason,
  type Remark,
} from './remarks';
import type { Spool } from './Spool';

const LONGEST_NAME = 160;
const OPENING_WORDS = 40;

/** A note within our limits, ready to be stored. */
export interface ReadNote extends Pick<FoundNote, 'createdAt' | 'updatedAt'> {
  /** What a remark calls it. */
  readonly name: string;
  readonly title: string;
  readonly body: FittedBody | ({ readonly type: 'audio' } & Recording);
  /** From 0. Each part is dated this many milliseconds back, so that the list shows them in order. */
  readonly part: number;
  /** Its app would have changed `updatedAt` along with the text. */
  readonly datedByApp: boolean;
  readonly category: string | null;
  readonly reminder: Reminder | null;
  readonly pinned: boolean;
  readonly archived: boolean;
  readonly trashed: boolean;
}

export interface Workshop {
  readonly now: number;
  readonly pace: Pace;
  readonly spool: Spool;
  readonly sql: Sql;
  /** The names that our exports give to notes without a title. */
  readonly untitled: readonly string[];
}

type Maybe<T> = T | null | Promise<T | null>;

/** The pipeline that every format feeds. */
export class Reading {
  readonly remarks: Remark[] = [];
  readonly apps = new Set<string>();
  notes = 0;
  /** The files of one of our backups, where an archive turned out to hold them. */
  backup: readonly Entry[] | null = null;
  private records = 0;

  constructor(
    readonly workshop: Workshop,
    private readonly take: (note: ReadNote) => unknown,
  ) {}

  remark(name: string, reason: Reason): void {
    const short = onOneLine(cleanText(cutAt(name, LONGEST_NAME))).trim();
    this.remarks.push({ name: short, reason });
  }

  /** Null where the input is at fault, which leaves out only the thing of this name. */
  async attempt<T>(name: string, task: () => Maybe<T>): Promise<T | null> {
    try {
      return await task();
    } catch (error) {
      this.remark(name, reasonOf(error));
      return null;
    }
  }

  /** Adds the note that each record makes. `file` names a record that cannot be read. */
  async addEach<T>(
    file: string,
    records: readonly T[],
    noteOf: (record: T) => Maybe<FoundNote>,
  ): Promise<void> {
    checkNoteCount(this.records + records.length);
    for (const [index, record] of records.entries()) {
      await this.addOne(
        `${file} #${index + 1}`,
        () => noteOf(record),
        1 / records.length,
      );
    }
  }

  /** `share` is how much of the current task this note makes up. */
  async addOne(
    name: string,
    make: () => Maybe<FoundNote>,
    share = 0,
  ): Promise<void> {
    checkNoteCount(++this.records);
    await this.workshop.pace.part(share, async () => {
      const note = await this.attempt(name, make);
      if (note) await this.add(note);
    });
  }

  private async add(found: FoundNote): Promise<void> {
    const { title, category, bodies } = fit(found);
    const opening = bodies.map(wordsOf).find(words => !isBlank(words)) ?? '';
    const name = title || cutAt(opening.trimStart(), OPENING_WORDS);

    const clips = [];
    for (const attachment of found.attachments ?? []) {
      const label = [name, baseNameOf(attachment.name)].filter(Boolean);
      const clip = await this.attempt(label.join(' – '), () =>
        recordingOf(attachment),
      );
      if (clip) clips.push({ type: 'audio', ...clip } as const);
    }

    const written = opening || (title && clips.length === 0) ? bodies : [];
    const [first = null, ...later] = this.remindersOf(found);
    const keys = new Set(found.remarks);
    if (later.length > 0) keys.add('reminder');
    if (written.length > 1) keys.add('split');
    if (written.length === 0 && !found.attachments?.length) keys.add('empty');
    for (const key of keys) this.remark(name, { key });

    const { pace } = this.workshop;
    let reminder = first;
    for (const parts of [written, clips]) {
      for (const [index, body] of parts.entries()) {
        checkNoteCount(++this.notes);
        await this.take({
          name,
          title: partTitle(title, index, parts.length),
          body,
          part: index,
          category,
          reminder,
          createdAt: found.createdAt ?? found.updatedAt,
          updatedAt: found.updatedAt ?? found.createdAt,
          datedByApp: found.updatedAt !== undefined && !found.datedByHand,
          pinned: found.pinned ?? false,
          archived: found.archived ?? false,
          trashed: found.trashed ?? false,
        });
        reminder = null;
        pace.reach((index + 1) / parts.length);
        await pace.rest();
      }
    }
  }

  /** Those that will still ring, soonest first. */
  private remindersOf({ reminders = [] }: FoundNote): Reminder[] {
    const { now } = this.workshop;
    return reminders
      .flatMap(({ at, frequency }) =>
        at === undefined ? [] : [newReminder(at, now, frequency)],
      )
      .filter(reminder => nextRing(reminder, now) !== null)
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  }
}

function wordsOf(body: FittedBody): string {
  return body.type === 'text' ? body.text : (body.items[0]?.text ?? '');
}

async function recordingOf({ name, type = '', entry }: Attachment) {
  if (isPicture(type) || isPicture(name)) throw new Refused({ key: 'image' });
  if (!entry) throw new Refused({ key: 'missing' });
  const recording = await recordingIn(entry);
  if (recording) return recording;
  const sound = isSound(type) || isSound(name);
  throw new Refused({ key: sound ? 'recording' : 'attachment' });
}
