import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextProps } from 'react-native';
import { useStore } from 'zustand';
import { MarkedText } from '../../../components/MarkedText';
import type { ChecklistItem } from '../../../model/note';
import type { Hit } from '../../../model/search';
import { unchangedEnds } from '../../../model/typing';
import { themedSheet } from '../../../theme';
import { BodyField } from '../frame/BodyField';
import { MARGIN } from '../frame/measures';
import type { Checklist } from './useChecklist';

/** Android can report Backspace just after the change that it made, when the item is already empty. */
const SAME_KEYSTROKE_MS = 30;

/** What an open search found in one item. */
export interface Found {
  readonly hits: readonly Hit[];
  readonly current: Hit | undefined;
  readonly close: () => void;
}

interface Props {
  checklist: Checklist;
  item: ChecklistItem;
}

export function ItemText({
  checklist,
  item,
  found,
}: Props & { found: Found | undefined }): ReactElement {
  const styles = useStyles();
  const style = [styles.text, item.checked && styles.done];
  if (!found)
    return <ItemField checklist={checklist} item={item} style={style} />;
  return (
    <MarkedText
      variant="note"
      text={item.text}
      hits={found.hits}
      isFaint={hit => hit !== found.current}
      onPress={() => {
        found.close();
        checklist.cursor.setState({ id: item.id, caret: item.text.length });
      }}
      style={style}
    />
  );
}

function ItemField({
  checklist,
  item: { id, text },
  style,
}: Props & Pick<TextProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const { cursor } = checklist;
  const caret = useStore(cursor, state =>
    state.id === id ? state.caret : null,
  );
  const selectionRef = useRef<Hit>(null);
  const changedAtRef = useRef(-Infinity);
  return (
    <BodyField
      label={t('checklist.itemText')}
      value={text}
      caret={caret}
      onCaretPlaced={() => {
        selectionRef.current =
          caret === null ? null : { start: caret, end: caret };
        cursor.setState({ caret: null });
      }}
      enterKeyHint="next"
      submitBehavior="submit"
      onFocus={() => cursor.setState({ id })}
      onSelectionChange={event => {
        selectionRef.current = event.nativeEvent.selection;
      }}
      onChange={event => {
        changedAtRef.current = event.timeStamp;
      }}
      onChangeText={typed => {
        // A quick Enter can arrive before the field has reported where the caret went.
        const end = typed.length - unchangedEnds(text, typed).tail;
        selectionRef.current = { start: end, end };
        checklist.type(id, typed);
      }}
      onSubmitEditing={() =>
        checklist.enter(
          id,
          selectionRef.current ?? { start: text.length, end: text.length },
        )
      }
      onKeyPress={event => {
        if (event.nativeEvent.key !== 'Backspace' || text !== '') return;
        const sinceChange = event.timeStamp - changedAtRef.current;
        if (Platform.OS === 'android' && sinceChange < SAME_KEYSTROKE_MS)
          return;
        // The key must not go on to erase a letter of the item that takes the focus.
        event.preventDefault();
        checklist.backspace(id);
      }}
      style={style}
    />
  );
}

const useStyles = themedSheet(colors => ({
  text: { flex: 1, paddingVertical: 10, marginEnd: MARGIN },
  done: { color: colors.muted, textDecorationLine: 'line-through' },
}));
