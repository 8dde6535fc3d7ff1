import { writeLines } from '../model/checklistLines';

const DEEPEST_INDENT = 8;

/** Lays rich text out as plain lines. */
export class Lines {
  private readonly done: string[] = [];
  private indent = '';
  private mark = '';
  private words = '';
  /** What goes before the next word, if one follows on this line. */
  private gap = '';
  /** The words of the open link. */
  private linked: string | null = null;

  /** Adds text exactly as it is. */
  write(text: string): void {
    if (text === '') return;
    this.words += (this.words && this.gap) + text;
    this.gap = '';
    if (this.linked !== null) this.linked += text;
  }

  /** Adds text whose runs of white space count as one space, as in HTML. */
  flow(text: string): void {
    const spaced = text.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' ');
    const start = spaced.startsWith(' ') ? 1 : 0;
    const end = spaced.endsWith(' ') ? -1 : undefined;
    if (start) this.gap ||= ' ';
    this.write(spaced.slice(start, end).replaceAll('\u00a0', ' '));
    if (end) this.gap ||= ' ';
  }

  /** Starts a list item, with a bullet unless it has a number. */
  item(depth: number, number: number | null): void {
    this.end();
    this.indent = '  '.repeat(Math.min(depth, DEEPEST_INDENT));
    this.mark = number === null ? '• ' : `${number}. `;
  }

  /** A box starts a line, and takes the place of a bullet. */
  box(checked: boolean): void {
    this.end();
    this.mark = writeLines([{ text: '', checked }]);
  }

  /** Ends a list item, so that an empty one lends its mark to nothing. */
  endItem(): void {
    this.end();
    this.indent = this.mark = '';
  }

  cell(): void {
    this.gap = ' | ';
  }

  /** Returns the function that ends the link, and adds its target unless its words show it. */
  link(target: string): () => void {
    this.linked = '';
    return () => {
      const words = this.linked ?? '';
      this.linked = null;
      const address = target.replace(/^(mailto|tel):|\/$/g, '');
      if (/^(#|data:)/.test(target) || words.includes(address)) return;
      const { gap } = this;
      this.gap = ' ';
      this.write(words ? `(${target})` : target);
      this.gap = gap;
    };
  }

  /** Ends the line, even an empty one. */
  break(): void {
    this.done.push(this.words && this.indent + this.mark + this.words);
    this.indent = this.mark = this.words = this.gap = '';
  }

  end(): void {
    if (this.words) this.break();
  }

  text(): string {
    this.end();
    return this.done.join('\n').replace(/^\n+/, '').trimEnd();
  }
}
