import { LIMITS } from './limits';
import type { ChecklistItem } from './note';
import { lengthOf } from './text';

/** Each rule gives back the same list when it changes nothing, so that nothing is saved. */
export type Items = readonly ChecklistItem[];

export type Refusal =
  | { readonly reason: 'tooManyItems'; readonly count: number }
  | { readonly reason: 'itemTooLong'; readonly text: string };

export interface Removed {
  readonly item: ChecklistItem;
  readonly position: number;
}

export function spliced(
  items: Items,
  position: number,
  count: number,
  added: Items,
): Items {
  return items.slice(0, position).concat(added, items.slice(position + count));
}

export function refusalOf(items: Items): Refusal | null {
  if (items.length > LIMITS.items) {
    return { reason: 'tooManyItems', count: items.length };
  }
  const long = items.find(
    ({ text }) =>
      text.length > LIMITS.itemText && lengthOf(text) > LIMITS.itemText,
  );
  return long ? { reason: 'itemTooLong', text: long.text } : null;
}

export function displayOrder(items: Items, checkedToBottom: boolean): Items {
  if (!checkedToBottom) return items;
  return [
    ...items.filter(item => !item.checked),
    ...items.filter(item => item.checked),
  ];
}

/**
 * Moves an item by some rows of the display, as far as its group reaches.
 * The other group keeps its positions, so an unticked item returns to its place.
 */
export function moveItem(
  items: Items,
  id: string,
  rows: number,
  checkedToBottom: boolean,
): Items {
  const moved = items.find(item => item.id === id);
  if (!moved) return items;
  const inGroup = (item: ChecklistItem) =>
    !checkedToBottom || item.checked === moved.checked;
  const group = items.filter(inGroup);
  const from = group.indexOf(moved);
  const to = Math.max(0, Math.min(from + rows, group.length - 1));
  if (to === from) return items;
  const order = spliced(spliced(group, from, 1, []), to, 0, [moved]).values();
  return items.map(item =>
    inGroup(item) ? (order.next().value ?? item) : item,
  );
}

export function changeItem(
  items: Items,
  id: string,
  change: Partial<Omit<ChecklistItem, 'id'>>,
): Items {
  const position = items.findIndex(item => item.id === id);
  const before = items[position];
  if (!before) return items;
  const after = { ...before, ...change };
  const same = after.text === before.text && after.checked === before.checked;
  return same ? items : spliced(items, position, 1, [after]);
}

export function uncheckAll(items: Items): Items {
  if (!items.some(item => item.checked)) return items;
  return items.map(item => (item.checked ? { ...item, checked: false } : item));
}

/** Undoes `uncheckAll(before)`, and keeps what has changed since. */
export function recheck(items: Items, before: Items): Items {
  const ids = new Set(before.filter(item => item.checked).map(item => item.id));
  return items.map(item =>
    ids.has(item.id) ? { ...item, checked: true } : item,
  );
}

export function removeItems(
  items: Items,
  unwanted: (item: ChecklistItem) => boolean,
): { items: Items; removed: readonly Removed[] } {
  const removed = items.flatMap((item, position) =>
    unwanted(item) ? [{ item, position }] : [],
  );
  return {
    items: removed.length > 0 ? items.filter(item => !unwanted(item)) : items,
    removed,
  };
}

/** Undoes `removeItems`, and keeps what has changed since. */
export function restoreItems(items: Items, removed: readonly Removed[]): Items {
  const present = new Set(items.map(item => item.id));
  return removed
    .filter(({ item }) => !present.has(item.id))
    .reduce(
      (list, { item, position }) => spliced(list, position, 0, [item]),
      items,
    );
}
