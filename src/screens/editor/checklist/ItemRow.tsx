import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStore } from 'zustand';
import { useDirection } from '../../../components/direction';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { isBlank } from '../../../model/content';
import { shadow, sizes, themedSheet, typeScale } from '../../../theme';
import { ItemText, type Found } from './ItemText';
import { followItem } from './selectors';
import type { Checklist } from './useChecklist';

const SWIPE_TO_DELETE = 72;

interface Props {
  checklist: Checklist;
  id: string;
  lifted: boolean;
  onLift: () => void;
  found: Found | undefined;
}

export function ItemRow(props: Props): ReactElement {
  const styles = useStyles();
  const { checklist, id, lifted } = props;
  const mirrored = useDirection() === 'rtl';
  const bin = () => (
    <View testID="swipe-bin" style={styles.bin}>
      <Icon name="delete" color="onError" />
    </View>
  );
  return (
    <Swipeable
      enabled={!lifted}
      renderLeftActions={mirrored ? bin : undefined}
      renderRightActions={mirrored ? undefined : bin}
      leftThreshold={mirrored ? SWIPE_TO_DELETE : undefined}
      rightThreshold={mirrored ? undefined : SWIPE_TO_DELETE}
      onSwipeableWillOpen={() => checklist.remove(id)}
      containerStyle={lifted && shadow}
    >
      <Item {...props} />
    </Swipeable>
  );
}

/** All that a keystroke renders. */
function Item({
  checklist,
  id,
  lifted,
  onLift,
  found,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const selector = useMemo(() => followItem(id), [id]);
  const item = useStore(checklist.draft.state, selector);
  const isCurrent = useStore(checklist.cursor, cursor => cursor.id === id);
  // The controls stay level with the first line as the text grows.
  const grown = Math.max(0, useWindowDimensions().fontScale - 1);
  const control = [
    styles.control,
    { marginTop: (grown * typeScale.note.lineHeight) / 2 },
  ];
  const actions = [
    {
      name: 'moveUp',
      label: t('checklist.moveUp'),
      run: () => checklist.move(id, -1),
    },
    {
      name: 'moveDown',
      label: t('checklist.moveDown'),
      run: () => checklist.move(id, 1),
    },
    {
      name: 'delete',
      label: t('checklist.deleteItem'),
      run: () => checklist.remove(id),
    },
  ];
  if (!item) return null;

  const name = isBlank(item.text) ? t('checklist.emptyItem') : item.text;
  return (
    <View style={[styles.row, (lifted || isCurrent) && styles.current]}>
      <Touchable
        testID={`drag-handle-${id}`}
        aria-label={t('checklist.reorder', { item: name })}
        accessibilityActions={actions.map(({ run, ...action }) => action)}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(action => action.name === nativeEvent.actionName)?.run()
        }
        onPress={() => checklist.cursor.setState({ id })}
        onPressIn={({ nativeEvent }) => {
          // A key press has no finger whose lifting would end the drag.
          if (!('key' in nativeEvent)) onLift();
        }}
        style={control}
      >
        <Icon name="drag" size={20} color="outline" />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={item.checked}
        onPress={() => checklist.check(id, !item.checked)}
        style={control}
      >
        <View style={[styles.box, item.checked && styles.ticked]}>
          {item.checked && <Icon name="check" size={16} color="onPrimary" />}
        </View>
      </Touchable>
      <ItemText checklist={checklist} item={item} found={found} />
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  row: { flexDirection: 'row', backgroundColor: colors.background },
  current: { backgroundColor: colors.surface },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.target,
    borderRadius: sizes.target / 2,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The margin keeps it from showing between rows that end on a fraction of a pixel.
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: 1,
    paddingHorizontal: 24,
    backgroundColor: colors.error,
  },
}));
