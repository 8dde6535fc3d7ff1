import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';
import { useFeedback } from '../../../context/feedback';
import { useNotebook } from '../../../context/notebook';
import { useSettings } from '../../../context/settings';
import type { Draft } from '../../../editing/Draft';
import {
  changeItem,
  displayOrder,
  moveItem,
  recheck,
  removeItems,
  restoreItems,
  uncheckAll,
  type Items,
} from '../../../model/checklist';
import {
  appendItem,
  splitItem,
  spreadLines,
  type Typed,
} from '../../../model/checklistTyping';
import type { ChecklistItem } from '../../../model/note';
import type { Hit } from '../../../model/search';
import { keystrokeKind } from '../../../model/typing';
import { useLimit } from '../frame/useLimit';
import { useRefusal } from '../tools/useRefusal';
import { itemsOf } from './selectors';

interface Cursor {
  /** The item that the toolbar acts on. */
  readonly id: string | null;
  /** Set until that item's field has taken the focus. */
  readonly caret: number | null;
}

/** Everything that a user can do to a checklist. */
export interface Checklist {
  readonly draft: Draft;
  readonly cursor: StoreApi<Cursor>;
  readonly checkedToBottom: boolean;
  add(): void;
  type(id: string, typed: string): void;
  enter(id: string, selection: Hit): void;
  /** Removes the item if it is empty, and goes on in its neighbour. */
  backspace(id: string): void;
  check(id: string, checked: boolean): void;
  move(id: string, rows: number): boolean;
  remove(id: string): void;
  removeChecked(): void;
  uncheckAll(): void;
}

export function useChecklist(draft: Draft): Checklist {
  const { t } = useTranslation();
  const { checkedToBottom } = useSettings();
  const fit = useLimit('itemText');
  const refuses = useRefusal('checklist.notAdded');
  const offerUndo = useUndoOffer(draft.id);
  const [cursor] = useState(() =>
    createStore<Cursor>(() => ({ id: null, caret: null })),
  );

  const items = () => itemsOf(draft.state.getState());
  const itemWith = (id: string) => items().find(item => item.id === id);
  const goOn = (typed: Typed) => {
    if (refuses(typed.items)) return;
    write(draft, typed.items);
    cursor.setState({ id: typed.id, caret: typed.caret });
  };
  const removeWhere = (unwanted: (item: ChecklistItem) => boolean) => {
    const { items: rest, removed } = removeItems(items(), unwanted);
    if (!write(draft, rest)) return;
    cursor.setState({ id: null });
    offerUndo(t('checklist.deleted', { count: removed.length }), now =>
      restoreItems(now, removed),
    );
  };

  return {
    draft,
    cursor,
    checkedToBottom,
    add: () => goOn(appendItem(items())),
    type: (id, typed) => {
      const item = itemWith(id);
      if (!item) return;
      const spread = spreadLines(items(), item, typed);
      if (spread) return goOn(spread);
      if (cursor.getState().id !== id) cursor.setState({ id });
      const text = fit(item.text, typed);
      write(
        draft,
        changeItem(items(), id, { text }),
        `${keystrokeKind(item.text, text)} ${id}`,
      );
    },
    enter: (id, { start, end }) => {
      const item = itemWith(id);
      if (!item) return;
      goOn(
        splitItem(
          items(),
          item,
          item.text.slice(0, start),
          item.text.slice(end),
        ),
      );
    },
    backspace: id => {
      const shown = displayOrder(items(), checkedToBottom);
      const row = shown.findIndex(item => item.id === id);
      if (shown[row]?.text !== '') return;
      write(
        draft,
        items().filter(item => item.id !== id),
      );
      const neighbour = shown[row - 1] ?? shown[row + 1];
      if (!neighbour) return;
      cursor.setState({
        id: neighbour.id,
        caret: row > 0 ? neighbour.text.length : 0,
      });
    },
    check: (id, checked) => {
      // The list scrolls after its current item, which a tick can send far away.
      if (checkedToBottom) cursor.setState({ id: null });
      write(draft, changeItem(items(), id, { checked }));
    },
    move: (id, rows) =>
      write(draft, moveItem(items(), id, rows, checkedToBottom)),
    remove: id => removeWhere(item => item.id === id),
    removeChecked: () => removeWhere(item => item.checked),
    uncheckAll: () => {
      const before = items();
      if (!write(draft, uncheckAll(before))) return;
      const count = before.filter(item => item.checked).length;
      offerUndo(t('checklist.unchecked', { count }), now =>
        recheck(now, before),
      );
    },
  };
}

/** The toast outlives the editor, so its Undo opens the note for itself. */
function useUndoOffer(
  noteId: string,
): (message: string, undo: (items: Items) => Items) => void {
  const { t } = useTranslation();
  const { drafts } = useNotebook();
  const { toast, attempt } = useFeedback();
  const refuses = useRefusal('checklist.notAdded');
  const apply = async (undo: (items: Items) => Items) => {
    const draft = await drafts.open(noteId);
    if (draft?.state.getState().body.type === 'checklist') {
      const items = undo(itemsOf(draft.state.getState()));
      if (!refuses(items)) write(draft, items);
    } else {
      toast(t('checklist.tooLateToUndo'));
    }
    await draft?.release();
  };
  return (message, undo) =>
    toast(message, {
      label: t('common.undo'),
      onPress: () => void attempt(() => apply(undo)),
    });
}

/** False when the list is the one that the draft already has. */
function write(draft: Draft, items: Items, group?: string): boolean {
  const { body } = draft.state.getState();
  if (body.type !== 'checklist' || body.items === items) return false;
  draft.edit(() => ({ ...body, items }), group);
  return true;
}
