import { Parser } from 'htmlparser2';
import { DataDamaged, DataTruncated } from '../model/bytes';
import { streamText, type Entry } from './entry';
import type { Pace } from './Pace';
import { checkTextSize } from './remarks';

const DEEPEST = 64;
const DATA_TAG = /<data\b[^<>]*>/;

export interface XmlElement {
  readonly name: string;
  readonly parent: string;
  readonly children: XmlElement[];
  text: string;
}

interface Wanted {
  /** The names of the elements to hand over whole, one at a time. */
  readonly records: readonly string[];
  /** Is handed the text of each `data` element, which is not held and counts towards no limit. */
  readonly onData?: (element: XmlElement, text: string) => void;
}

export function rootOf(start: string): string | undefined {
  if (!/^\s*</.test(start)) return undefined;
  return /<([\w-]+)/.exec(start)?.[1]?.toLowerCase();
}

export function childrenOf(
  element: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return element?.children.filter(child => child.name === name) ?? [];
}

/** The text at a path of names, without the padding that exports put around it. */
export function valueOf(element: XmlElement, ...path: string[]): string {
  const found = path.reduce<XmlElement | undefined>(
    (parent, name) => parent?.children.find(child => child.name === name),
    element,
  );
  return found?.text.trim() ?? '';
}

/** Holds one record at a time. It loads no DTD and expands no entity that a file declares. */
export async function readXml(
  entry: Entry,
  pace: Pace,
  { records, onData }: Wanted,
  take: (record: XmlElement) => Promise<void>,
): Promise<void> {
  const open: XmlElement[] = [];
  const ready: XmlElement[] = [];
  let record: XmlElement | undefined;
  let held = 0;
  let inData = false;

  function ontext(text: string) {
    const element = record && open.at(-1);
    if (element?.name === 'data') {
      onData?.(element, text);
      held -= text.length;
    } else if (element) element.text += text;
  }

  const parser = new Parser(
    {
      onopentagname(name) {
        const parent = open.at(-1);
        const element = {
          name,
          parent: parent?.name ?? '',
          children: [],
          text: '',
        };
        if (records.includes(name)) {
          if (record) throw new DataDamaged('A record is not closed');
          record = element;
        } else if (record) parent?.children.push(element);
        if (open.push(element) > DEEPEST) throw new DataDamaged('Too deep');
      },
      ontext,
      onclosetag() {
        if (open.pop() !== record || !record) return;
        ready.push(record);
        record = undefined;
        held = 0;
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );

  /** Base64 is nearly all of a large export. It goes round the parser, which looks at every letter. */
  function feed(text: string) {
    for (let rest = text; rest !== '';) {
      if (inData) {
        const stops = ['<', '&'].map(stop => rest.indexOf(stop));
        const end = Math.min(rest.length, ...stops.filter(at => at >= 0));
        ontext(rest.slice(0, end));
        rest = rest.slice(end);
        if (rest === '') return;
      }
      const tag = DATA_TAG.exec(rest);
      const end = tag ? tag.index + tag[0].length : rest.length;
      parser.write(rest.slice(0, end));
      inData = tag !== null && open.at(-1)?.name === 'data';
      rest = rest.slice(end);
    }
  }

  await streamText(entry, async (text, share) => {
    held += text.length;
    try {
      feed(text);
    } finally {
      for (const whole of ready.splice(0)) await take(whole);
    }
    checkTextSize(held);
    pace.reach(share);
  });
  if (open.length > 0) throw new DataTruncated('The XML ends early');
}
