import { baseNameOf, stemOf, type Entry } from './entry';

/** Files that came together, in one archive or in one pick. Each is read for one purpose only. */
export class Bundle {
  private readonly taken = new Set<Entry>();
  private readonly weight: number;
  private byName?: Map<string, Entry>;

  constructor(readonly entries: readonly Entry[]) {
    this.weight = entries.reduce((sum, { size }) => sum + size, 1);
  }

  isFree(entry: Entry): boolean {
    return !this.taken.has(entry);
  }

  take(entry: Entry): void {
    this.taken.add(entry);
  }

  shareOf({ size }: Entry): number {
    return size / this.weight;
  }

  /** Takes the file that a note names. Apps misstate its folder, and Keep its extension too. */
  attachment(name: string): Entry | undefined {
    this.byName ??= new Map(
      this.entries.flatMap(entry => {
        const keys = [baseNameOf(entry.name)];
        if (!/\.(json|html|md|txt)$/i.test(entry.name)) {
          keys.push(stemOf(entry.name));
        }
        return keys.map(key => [key.toLowerCase(), entry] as const);
      }),
    );
    const entry =
      this.byName.get(baseNameOf(name).toLowerCase()) ??
      this.byName.get(stemOf(name).toLowerCase());
    if (entry) this.take(entry);
    return entry;
  }
}
