import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useDirection } from '../../../components/direction';
import { sizes } from '../../../theme';
import { TOOLBAR_HEIGHT } from '../frame/measures';
import type { Find } from '../tools/useFind';
import { ItemRow } from './ItemRow';
import { AddItem, ListHeading } from './ListEnds';
import type { Outline } from './selectors';
import type { Checklist } from './useChecklist';
import { useScrollToRow } from './useScrollToRow';

const ROWS_ON_A_SCREEN = 16;
/** The list reports a drop, and takes the next touch, only once its spring has come to rest. */
const DROP_SPRING = {
  mass: 0.2,
  stiffness: 400,
  damping: 18,
  energyThreshold: 1e-4,
};

interface Props {
  checklist: Checklist;
  outline: Outline;
  find: Find;
}

export function ItemList({ checklist, outline, find }: Props): ReactElement {
  const { matches, index, setSearch } = find;
  const mirrored = useDirection() === 'rtl';
  const finding = find.search !== null;
  const current = matches[index];
  const cursorId = useStore(checklist.cursor, cursor => cursor.id);
  const { layout, listProps } = useScrollToRow(
    outline.ids,
    finding ? (current?.itemId ?? null) : cursorId,
  );
  const [refusedOrder, setRefusedOrder] = useState<string[] | null>(null);

  // The list puts its rows back only when their order changes, so a refused drop is shown for one frame.
  useEffect(() => {
    if (!refusedOrder) return;
    const frame = requestAnimationFrame(() => setRefusedOrder(null));
    return () => cancelAnimationFrame(frame);
  }, [refusedOrder]);

  useEffect(() => {
    if (finding) checklist.cursor.setState({ id: null });
  }, [checklist, finding]);

  const drop = ({ from, to, data }: DragEndParams<string>) => {
    const id = data[to];
    if (id === undefined) return;
    checklist.cursor.setState({ id });
    if (from !== to && !checklist.move(id, to - from)) setRefusedOrder(data);
  };

  const renderRow = ({
    item: id,
    drag,
    isActive,
  }: RenderItemParams<string>) => (
    <View
      onLayout={event => layout.measureRow(id, event.nativeEvent.layout.height)}
    >
      <ItemRow
        checklist={checklist}
        id={id}
        lifted={isActive}
        onLift={drag}
        found={
          finding
            ? {
                hits: matches.filter(match => match.itemId === id),
                current,
                close: () => setSearch(null),
              }
            : undefined
        }
      />
    </View>
  );

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={TOOLBAR_HEIGHT}
      style={styles.fill}
    >
      <DraggableFlatList
        {...listProps}
        testID="checklist"
        data={refusedOrder ?? outline.ids}
        keyExtractor={id => id}
        renderItem={renderRow}
        onDragEnd={drop}
        animationConfig={DROP_SPRING}
        dragHitSlop={
          mirrored
            ? { right: 0, width: sizes.target }
            : { left: 0, width: sizes.target }
        }
        initialNumToRender={ROWS_ON_A_SCREEN}
        windowSize={3}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
        ListHeaderComponent={
          <View
            onLayout={event =>
              layout.measureHeading(event.nativeEvent.layout.height)
            }
          >
            <ListHeading checklist={checklist} outline={outline} />
          </View>
        }
        ListFooterComponent={
          <AddItem
            onPress={() => {
              setSearch(null);
              checklist.add();
            }}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
