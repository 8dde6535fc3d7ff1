import { Parser } from 'htmlparser2';
import { DataDamaged } from '../model/bytes';
import type { Attachment } from './format';
import { Lines } from './Lines';

type Attributes = Readonly<Record<string, string | undefined>>;

/** Sees each element first. It returns true to drop the element's content. */
type Special = (name: string, attributes: Attributes, lines: Lines) => boolean;

/** The parser's work for a tag grows with its depth. */
const DEEPEST = 1000;
const UNSEEN = new Set(['head', 'script', 'style', 'template', 'title']);
const BLOCKS = new Set(
  `address article aside blockquote dd div dl dt figcaption figure footer
   h1 h2 h3 h4 h5 h6 header hr li ol p pre section table tr ul`.split(/\s+/),
);

/** Plain text with its lines, list marks, checkboxes and link targets, and the pictures that it showed. */
export function readHtml(
  html: string,
  special?: Special,
): { text: string; pictures: Attachment[] } {
  const lines = new Lines();
  const pictures: Attachment[] = [];
  const closers: ((() => void) | undefined)[] = [];
  /** The next number in each open list, or null where it has bullets. */
  const lists: (number | null)[] = [];
  const inside = { hidden: 0, verbatim: 0, cell: 0 };

  function enter(state: keyof typeof inside) {
    inside[state]++;
    return () => void inside[state]--;
  }

  function endBlock(name: string) {
    if (inside.hidden > 0 || !BLOCKS.has(name)) return;
    if (inside.cell > 0 && /^(div|p)$/.test(name)) lines.flow(' ');
    else lines.end();
  }

  function startItem({ style = '' }: Attributes) {
    const depth = Math.max(lists.length - 1, 0);
    const number = lists[depth] ?? null;
    if (number !== null) lists[depth] = number + 1;
    lines.item(depth, number);
    const tick = /--en-checked:\s*(\w+)/i.exec(style);
    if (tick) lines.box(/true/i.test(tick[1] ?? ''));
  }

  function open(name: string, attributes: Attributes) {
    if (inside.hidden > 0) return undefined;
    endBlock(name);
    if (UNSEEN.has(name) || special?.(name, attributes, lines)) {
      return enter('hidden');
    }
    if (
      name === 'pre' ||
      /-en-codeblock:\s*true/.test(attributes.style ?? '')
    ) {
      return enter('verbatim');
    }
    switch (name) {
      case 'a':
        return lines.link(attributes.href ?? '');
      case 'ol':
      case 'ul':
        lists.push(name === 'ol' ? Number(attributes.start) || 1 : null);
        return () => void lists.pop();
      case 'td':
      case 'th':
        lines.cell();
        return enter('cell');
      case 'br':
        lines.break();
        break;
      case 'li':
        startItem(attributes);
        return () => lines.endItem();
      case 'input':
        if (attributes.type === 'checkbox') lines.box('checked' in attributes);
        break;
      case 'img':
        pictures.push(pictureOf(attributes));
        break;
    }
    return undefined;
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        // Taken for an unknown tag, it would lose its tick or its link unseen.
        if (/\s/.test(name)) throw new DataDamaged('A tag is malformed');
        if (closers.push(open(name, attributes)) > DEEPEST) {
          throw new DataDamaged('The markup is nested too deeply');
        }
      },
      ontext(text) {
        if (inside.hidden > 0) return;
        if (inside.verbatim > 0) lines.write(text);
        else lines.flow(text);
      },
      onclosetag(name) {
        closers.pop()?.();
        endBlock(name);
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(html);
  return { text: lines.text(), pictures };
}

function pictureOf({ alt, src = '' }: Attributes): Attachment {
  return { name: alt || (src.startsWith('data:') ? '' : src), type: 'image/*' };
}
