import type { NoteContent } from '../model/note';

/** The part of a note that one step changed. */
export type Step = Partial<NoteContent>;

const PAUSE_MS = 1000;
const LONGEST_RUN_MS = 5000;

export class History {
  private past: Step[] = [];
  private future: Step[] = [];
  private run: { group: string; began: number; last: number } | null = null;

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  constructor(private readonly depth: number) {}

  /** Quick changes of one group, such as a burst of typing, make one step. */
  record(before: Step, group: string | undefined, now: number): void {
    this.future = [];
    const { run } = this;
    if (
      run &&
      run.group === group &&
      now - run.last < PAUSE_MS &&
      now - run.began < LONGEST_RUN_MS
    ) {
      run.last = now;
      return;
    }
    this.run = group === undefined ? null : { group, began: now, last: now };
    this.past.push(before);
    if (this.past.length > this.depth) this.past.shift();
  }

  clear(): void {
    this.past = [];
    this.future = [];
    this.run = null;
  }

  undo(current: NoteContent): Step | undefined {
    return this.travel(this.past, this.future, current);
  }

  redo(current: NoteContent): Step | undefined {
    return this.travel(this.future, this.past, current);
  }

  private travel(
    from: Step[],
    to: Step[],
    { title, body }: NoteContent,
  ): Step | undefined {
    this.run = null;
    const step = from.pop();
    if (!step) return undefined;
    to.push({
      ...('title' in step && { title }),
      ...('body' in step && { body }),
    });
    return step;
  }
}
