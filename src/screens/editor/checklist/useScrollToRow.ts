import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
} from 'react';
import type DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useNotebook } from '../../../context/notebook';
import { RowLayout } from './RowLayout';

/** Rows that are drawn after a jump turn out taller than assumed, and push the wanted one away. */
const SETTLING_MS = 1000;

type ListProps = Partial<ComponentProps<typeof DraggableFlatList<string>>>;

/** Brings the wanted row into view when it is chosen, when it moves and when the keyboard takes its place. */
export function useScrollToRow(
  ids: readonly string[],
  wanted: string | null,
): { layout: RowLayout; listProps: ListProps } {
  const { clock } = useNotebook().services;
  const [layout] = useState(() => new RowLayout());
  const listRef = useRef<FlatList<string>>(null);
  const jumpedAtRef = useRef(-Infinity);

  const show = () => {
    const offset = wanted === null ? null : layout.offsetToShow(ids, wanted);
    if (offset === null) return;
    jumpedAtRef.current = clock.now();
    listRef.current?.scrollToOffset({ offset, animated: false });
  };
  const row = wanted === null ? -1 : ids.indexOf(wanted);
  const onWanted = useEffectEvent(show);
  useEffect(() => onWanted(), [wanted, row]);

  return {
    layout,
    listProps: {
      ref: listRef,
      getItemLayout: (data, index) => layout.frameOf(data ?? [], index),
      onScrollOffsetChange: offset => layout.scrolledTo(offset),
      onScrollBeginDrag: () => {
        jumpedAtRef.current = -Infinity;
      },
      onContainerLayout: ({ layout: { height } }) => {
        layout.measureViewport(height);
        show();
      },
      onContentSizeChange: () => {
        if (clock.now() - jumpedAtRef.current < SETTLING_MS) show();
      },
    },
  };
}
