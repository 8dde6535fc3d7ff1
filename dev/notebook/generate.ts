import { newNote } from '../../src/model/content';
import { LIMITS } from '../../src/model/limits';
import type {
  Body,
  ChecklistBody,
  Note,
  Point,
  SketchBody,
  Stroke,
} from '../../src/model/note';
import type { NoteStore } from '../../src/store/NoteStore';
import { createProse, type Writer } from './prose';
import { Random } from './random';

export interface NotebookRecipe {
  readonly seed: number;
  readonly notes: number;
}

/** Each is planted in five notes. */
const RARE_TEXTS = ['Quokkaberry jam', 'Crème Brûlée', '去看鸵鸟了'];
const PLANTED = RARE_TEXTS.length * 5;

const CATEGORY_NAMES = [
  'Work',
  'Home',
  'Ideas',
  'Travel',
  'Recipes',
  'Reading',
  'Health',
  'Money',
  'Garden',
  'Music',
  'Family',
  'Study',
];
const COLORS = [
  '#BF616A',
  '#C4704F',
  '#A9852F',
  '#6A9150',
  '#3F9390',
  '#5E81AC',
];
const FIRST_DAY = Date.UTC(2021, 0, 1);
const LAST_DAY = Date.UTC(2026, 0, 1);
const BATCH = 250;

/** Adds the same notes for the same recipe, and skips those that are already there. */
export async function fillNotebook(
  store: NoteStore,
  recipe: NotebookRecipe,
  onProgress?: (added: number) => void,
): Promise<void> {
  let batch: Note[] = [];
  let done = 0;
  for (const note of generateNotes(recipe, await categoryIdsOf(store))) {
    batch.push(note);
    if (++done % BATCH !== 0 && done < recipe.notes) continue;
    const heads = await store.notes.heads(batch.map(({ id }) => id));
    const existing = new Set(heads.map(({ id }) => id));
    await store.notes.add(batch.filter(({ id }) => !existing.has(id)));
    batch = [];
    onProgress?.(done);
  }
}

/** The first four are a short text, the longest text, the longest checklist and a sketch of 2,000 strokes. */
export function* generateNotes(
  { seed, notes }: NotebookRecipe,
  categoryIds: readonly string[],
): Generator<Note> {
  const random = new Random(seed);
  const nextWriter = createProse(random);
  const fixed: { title: string; body: Body }[] = [
    { title: 'Short text', body: { type: 'text', text: nextWriter()(400) } },
    {
      title: 'Longest text',
      body: { type: 'text', text: nextWriter()(LIMITS.text) },
    },
    {
      title: 'Longest checklist',
      body: checklistOf(LIMITS.items, nextWriter(), random),
    },
    { title: 'Busiest sketch', body: sketchOf(2000, random) },
  ];
  const plantEvery = Math.max(5, Math.floor(notes / PLANTED));

  for (let index = 0; index < notes; index++) {
    const content = fixed[index];
    if (content) {
      yield newNote({ id: random.uuid(), ...content }, LAST_DAY - index);
      continue;
    }
    const write = nextWriter();
    const rare =
      (index + 1) % plantEvery === 0 &&
      RARE_TEXTS[((index + 1) / plantEvery) % RARE_TEXTS.length];
    const created =
      FIRST_DAY + Math.floor(((LAST_DAY - FIRST_DAY) * index) / notes);
    const edited = random.chance(0.4)
      ? random.between(created, LAST_DAY)
      : created;
    yield newNote(
      {
        id: random.uuid(),
        title: lineOf(write, random.between(8, 37)),
        body: rare
          ? { type: 'text', text: `${write(200)} ${rare} ${write(200)}` }
          : bodyOf(write, random),
        categoryId: random.chance(0.3)
          ? null
          : (random.zipf(categoryIds) ?? null),
        updatedAt: new Date(edited).toISOString(),
      },
      created,
    );
  }
}

export function strokeOf(random: Random): Stroke {
  let [x, y] = [random.between(40, 320), random.between(40, 520)];
  const points = Array.from({ length: 20 }, (): Point => {
    x += random.between(-8, 8);
    y += random.between(-8, 8);
    return [x, y];
  });
  const width = random.pick([2, 5, 10] as const);
  return { color: random.pick(COLORS), width, erase: false, points };
}

function bodyOf(write: Writer, random: Random): Body {
  const kind = random.next();
  if (kind < 0.6) {
    const length = random.chance(1 / 2000)
      ? LIMITS.text
      : random.logNormal(450, 1.4, LIMITS.text);
    return { type: 'text', text: write(length) };
  }
  if (kind < 0.85) {
    return checklistOf(random.logNormal(11, 0.9, LIMITS.items), write, random);
  }
  if (kind < 0.95) return sketchOf(random.logNormal(15, 0.8, 2000), random);
  return { type: 'audio', clip: null };
}

function checklistOf(
  length: number,
  write: Writer,
  random: Random,
): ChecklistBody {
  const items = Array.from({ length }, () => ({
    id: random.uuid(),
    text: lineOf(write, random.between(8, 47)),
    checked: random.chance(0.4),
  }));
  return { type: 'checklist', items };
}

function sketchOf(length: number, random: Random): SketchBody {
  const strokes = Array.from({ length }, () => strokeOf(random));
  return { type: 'sketch', width: 360, height: 560, strokes };
}

function lineOf(write: Writer, length: number): string {
  return write(length).replaceAll('\n', ' ').trim();
}

async function categoryIdsOf({ categories }: NoteStore): Promise<string[]> {
  const existing = await categories.all();
  const random = new Random(0);
  const ids = [];
  for (const name of CATEGORY_NAMES) {
    const category =
      existing.find(other => other.name.toLowerCase() === name.toLowerCase()) ??
      (await categories.add({ name, color: random.pick(COLORS) }));
    ids.push(category.id);
  }
  return ids;
}
