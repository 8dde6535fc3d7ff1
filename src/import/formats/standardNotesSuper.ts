import * as v from 'valibot';
import { DataDamaged } from '../../model/bytes';
import { flag, records, text } from '../fields';
import type { Attachment } from '../format';
import { Lines } from '../Lines';

const DEEPEST = 100;

const treeSchema = v.object({ root: v.looseObject({}) });
const nodeSchema = v.object({
  type: text,
  text,
  url: text,
  listType: text,
  checked: flag,
  value: v.fallback(v.number(), 1),
  children: records,
});

/** Flattens the tree that the "Super" editor saves. Null for anything else. */
export function readSuperNote(
  tree: unknown,
): { text: string; pictures: Attachment[] } | null {
  if (!v.is(treeSchema, tree)) return null;
  const lines = new Lines();
  const pictures: Attachment[] = [];

  /** `path` has the type of each node above, and `lists` the kind of each list. */
  function visit(record: unknown, path: string[], lists: string[]): void {
    if (path.length > DEEPEST) throw new DataDamaged('The tree is too deep');
    const node = v.parse(nodeSchema, record);
    const content = (kinds = lists) => {
      lines.write(node.text);
      for (const child of node.children) {
        visit(child, [...path, node.type], kinds);
      }
    };

    switch (node.type) {
      case 'linebreak':
        return lines.break();
      case 'link':
      case 'autolink': {
        const close = lines.link(node.url);
        content();
        return close();
      }
      case 'list':
        return content([...lists, node.listType]);
      case 'listitem': {
        const kind = lists.at(-1);
        const depth = Math.max(lists.length - 1, 0);
        lines.item(depth, kind === 'number' ? node.value : null);
        if (kind === 'check') lines.box(node.checked);
        content();
        return lines.endItem();
      }
      case 'tablecell':
        lines.cell();
        return content();
      case 'inline-file':
      case 'unencrypted-image':
        return void pictures.push({ name: '', type: 'image/*' });
    }
    content();
    if (node.text) return;
    if (path.includes('tablecell')) lines.flow(' ');
    else if (node.type === 'paragraph') lines.break();
    else lines.end();
  }

  visit(tree.root, [], []);
  return { text: lines.text(), pictures };
}
