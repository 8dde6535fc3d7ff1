import {
  categoryKeyOf,
  nameIfValid,
  type Category,
} from '../../model/category';
import { newId } from '../../model/id';
import type { Body, Note } from '../../model/note';
import { searchableText } from '../../model/preview';
import { pointCount } from '../../model/sketch/strokes';
import type { Stage } from '../../store/transfer/Transfer';

/** Roughly bytes. It bounds both the memory in use and the time that the screen waits. */
const BATCH_WEIGHT = 256 * 1024;
const HEAD_WEIGHT = 1024;
const POINT_WEIGHT = 12;

/** Writes notes to the stage a few hundred at a time, each after its category. */
export class Batcher {
  private readonly named = new Map<string, string>();
  private readonly unused = new Map<string, Category>();
  private readonly categories: Category[] = [];
  private readonly notes: Note[] = [];
  private weight = 0;

  constructor(private readonly stage: Stage) {}

  offerCategory(fields: Omit<Category, 'id'>): string | null {
    const name = nameIfValid(fields.name);
    if (name === null) return null;
    const known = this.named.get(categoryKeyOf(name));
    if (known) return known;
    const id = newId();
    this.named.set(categoryKeyOf(name), id);
    this.unused.set(id, { ...fields, id, name });
    return id;
  }

  addCategory(category: Category): void {
    this.unused.delete(category.id);
    this.categories.push(category);
  }

  async add(note: Note): Promise<void> {
    const category = this.unused.get(note.categoryId ?? '');
    if (category) this.addCategory(category);
    this.notes.push(note);
    this.weight += HEAD_WEIGHT + weightOf(note.body);
    if (this.weight >= BATCH_WEIGHT) await this.flush();
  }

  async flush(): Promise<void> {
    if (this.notes.length + this.categories.length === 0) return;
    this.weight = 0;
    await this.stage.add(this.notes.splice(0), this.categories.splice(0));
  }
}

function weightOf(body: Body): number {
  return body.type === 'sketch'
    ? pointCount(body.strokes) * POINT_WEIGHT
    : searchableText(body).length;
}
