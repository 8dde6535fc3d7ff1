const SHORTEST = 2000;

export interface Passage {
  /** Its offset in the whole text. */
  readonly start: number;
  readonly text: string;
}

/** Cuts a long text between lines. Stacked, the passages look like the whole, so the line breaks between them go. */
export function passagesOf(text: string): Passage[] {
  // Renderers disagree on whether a break at the very end makes a line, so no cut leaves one there.
  const cut = /(?<![\n\r])\n(?=[^])/g;
  const passages: Passage[] = [];
  for (let start = 0; start <= text.length;) {
    cut.lastIndex = start + SHORTEST;
    const end = cut.exec(text)?.index ?? text.length;
    passages.push({ start, text: text.slice(start, end) });
    start = end + 1;
  }
  return passages;
}
