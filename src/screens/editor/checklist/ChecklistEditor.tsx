import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import type { Draft } from '../../../editing/Draft';
import type { ChecklistBody } from '../../../model/note';
import { useFind } from '../tools/useFind';
import { WritingFrame } from '../tools/WritingFrame';
import { ItemList } from './ItemList';
import { followOutline, type Outline } from './selectors';
import { useChecklist, type Checklist } from './useChecklist';

export function ChecklistEditor({
  draft,
}: {
  draft: Draft<ChecklistBody>;
}): ReactElement {
  const { t } = useTranslation();
  const find = useFind(draft);
  const checklist = useChecklist(draft);
  const { checkedToBottom } = checklist;
  // The selector holds the last outline, so it has to outlast a render.
  const selector = useMemo(
    () => followOutline(checkedToBottom),
    [checkedToBottom],
  );
  const outline = useStore(draft.state, selector);
  return (
    <WritingFrame
      draft={draft}
      find={find}
      tools={<ItemTools checklist={checklist} outline={outline} />}
      menu={
        outline.done > 0
          ? [
              {
                icon: 'uncheck',
                label: t('checklist.uncheckAll'),
                onPress: checklist.uncheckAll,
              },
              {
                icon: 'deleteChecked',
                label: t('checklist.deleteChecked'),
                onPress: checklist.removeChecked,
              },
            ]
          : []
      }
    >
      <ItemList checklist={checklist} outline={outline} find={find} />
    </WritingFrame>
  );
}

/** Moves and deletes the current item without a gesture. */
function ItemTools({
  checklist,
  outline: { ids, done },
}: {
  checklist: Checklist;
  outline: Outline;
}): ReactElement | null {
  const { t } = useTranslation();
  const id = useStore(checklist.cursor, cursor => cursor.id);
  if (id === null || !ids.includes(id)) return null;
  const row = ids.indexOf(id);
  const groupEdges = [
    0,
    ids.length,
    checklist.checkedToBottom ? ids.length - done : 0,
  ];
  return (
    <>
      <IconButton
        icon="moveUp"
        label={t('checklist.moveUp')}
        disabled={groupEdges.includes(row)}
        onPress={() => checklist.move(id, -1)}
      />
      <IconButton
        icon="moveDown"
        label={t('checklist.moveDown')}
        disabled={groupEdges.includes(row + 1)}
        onPress={() => checklist.move(id, 1)}
      />
      <IconButton
        icon="delete"
        label={t('checklist.deleteItem')}
        onPress={() => checklist.remove(id)}
      />
    </>
  );
}
