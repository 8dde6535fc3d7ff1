import type { DraftState } from '../../../editing/Draft';
import { displayOrder, type Items } from '../../../model/checklist';
import type { ChecklistItem } from '../../../model/note';

/** A checklist without its words. */
export interface Outline {
  /** In the order shown. */
  readonly ids: string[];
  readonly done: number;
}

/** Convert changes the body's type a moment before the checklist leaves the screen. */
export function itemsOf({ body }: DraftState): Items {
  return body.type === 'checklist' ? body.items : [];
}

/** Gives the same outline for as long as only words change, so typing never renders the list. */
export function followOutline(
  checkedToBottom: boolean,
): (state: DraftState) => Outline {
  let known: Items = [];
  let outline: Outline = { ids: [], done: 0 };
  return state => {
    const items = itemsOf(state);
    if (items !== known && !sameOutline(known, items)) {
      outline = {
        ids: displayOrder(items, checkedToBottom).map(item => item.id),
        done: items.filter(item => item.checked).length,
      };
    }
    known = items;
    return outline;
  };
}

/** Remembers where its item was, because every row on screen asks on every keystroke. */
export function followItem(
  id: string,
): (state: DraftState) => ChecklistItem | undefined {
  let position = 0;
  return state => {
    const items = itemsOf(state);
    if (items[position]?.id !== id) {
      position = items.findIndex(item => item.id === id);
    }
    return items[position];
  };
}

function sameOutline(a: Items, b: Items): boolean {
  return (
    a.length === b.length &&
    a.every((item, position) => {
      const other = b[position];
      return (
        item === other ||
        (item.id === other?.id && item.checked === other.checked)
      );
    })
  );
}
