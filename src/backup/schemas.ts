import * as v from 'valibot';
import { nameIfValid, type Category } from '../model/category';
import { LIMITS } from '../model/limits';
import type { Body, Note, NoteType, Point } from '../model/note';
import { reminderSchema } from '../model/reminder';
import { SORT_ORDERS, type Settings } from '../model/settings';
import { PEN_WIDTHS } from '../model/sketch/pens';
import { pointCount, SKETCH_LIMITS } from '../model/sketch/strokes';
import { lengthOf } from '../model/text';
import { FORMAT } from './format';

/** Far beyond any screen, and small enough that a path never needs an exponent. */
const LARGEST_COORDINATE = 1e6;
const LONGEST_WAVEFORM = 100_000;

const text = (most: number) =>
  v.pipe(
    v.string(),
    v.check(value => value.length <= most || lengthOf(value) <= most),
  );
const between = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const color = v.pipe(v.string(), v.hexColor());
const moment = v.pipe(
  v.string(),
  v.check(value => new Date(value).toJSON() === value),
);

function haveDistinctIds(list: readonly { id: string }[]): boolean {
  return new Set(list.map(one => one.id)).size === list.length;
}

function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= LARGEST_COORDINATE;
}

function isPoint(value: unknown): boolean {
  return (
    Array.isArray(value) && value.length === 2 && value.every(isCoordinate)
  );
}

const stroke = v.object({
  color,
  width: v.picklist(PEN_WIDTHS.map(pen => pen.width)),
  erase: v.boolean(),
  // A schema for each point would copy a quarter of a million of them.
  points: v.custom<Point[]>(list => Array.isArray(list) && list.every(isPoint)),
});

const BODIES = {
  text: v.object({ type: v.literal('text'), text: text(LIMITS.text) }),
  checklist: v.object({
    type: v.literal('checklist'),
    items: v.pipe(
      v.array(
        v.object({ id, text: text(LIMITS.itemText), checked: v.boolean() }),
      ),
      v.maxLength(LIMITS.items),
      v.check(items => haveDistinctIds(items)),
    ),
  }),
  audio: v.object({
    type: v.literal('audio'),
    clip: v.nullable(
      v.object({
        file: v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.[a-z\d]{1,5}$/i)),
        durationMs: between(0, Number.MAX_SAFE_INTEGER),
        waveform: v.pipe(
          v.array(between(0, 100)),
          v.maxLength(LONGEST_WAVEFORM),
        ),
      }),
    ),
  }),
  sketch: v.object({
    type: v.literal('sketch'),
    width: between(0, LARGEST_COORDINATE),
    height: between(0, LARGEST_COORDINATE),
    strokes: v.pipe(
      v.array(stroke),
      v.maxLength(SKETCH_LIMITS.strokes),
      v.check(strokes => pointCount(strokes) <= SKETCH_LIMITS.points),
    ),
  }),
} satisfies Record<NoteType, v.GenericSchema<Body>>;

const body = v.variant('type', Object.values(BODIES));

/** A note as a page holds it. Its clip's `file` names an entry of the archive. */
export const noteSchema: v.GenericSchema<Omit<Note, 'type'>> = v.object({
  id,
  title: text(LIMITS.title),
  categoryId: v.nullable(id),
  createdAt: moment,
  updatedAt: moment,
  reminder: v.nullable(reminderSchema),
  pinned: v.boolean(),
  archived: v.boolean(),
  trashedAt: v.nullable(moment),
  locked: v.boolean(),
  body,
});

export const pageSchema = v.array(noteSchema);

export const categoriesSchema: v.GenericSchema<Category[]> = v.pipe(
  v.array(
    v.object({
      id,
      name: v.pipe(
        v.string(),
        v.check(name => nameIfValid(name) === name),
      ),
      color,
      createdAt: moment,
    }),
  ),
  v.check(categories => haveDistinctIds(categories)),
);

export const settingsSchema: v.GenericSchema<Partial<Settings>> = v.partial(
  v.object({
    sort: v.picklist(SORT_ORDERS),
    checkedToBottom: v.boolean(),
    confirmDelete: v.boolean(),
    keepDeleted: v.boolean(),
  }),
);

/** What every version of the format starts with. */
export const labelSchema = v.looseObject({
  format: v.literal(FORMAT),
  version: v.pipe(count, v.minValue(1)),
});

export const summarySchema = v.object({
  createdAt: moment,
  notes: count,
  lockedNotes: count,
});

export type Summary = v.InferOutput<typeof summarySchema>;
