import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Menu } from '../../components/Menu';
import { useOverlay } from '../../components/useOverlay';
import { useFeedback } from '../../context/feedback';
import { useNoteActions } from '../../context/noteActions';
import { useNotebook } from '../../context/notebook';
import type { NoteQuery } from '../../model/listing';
import { sizes, spacing } from '../../theme';
import { CategorySheet } from '../categories/CategorySheet';
import type { Selection } from './useSelection';

/** The margins, and the buttons that close, select all and open the menu. */
const FIXED_WIDTH = spacing.sm + 3 * sizes.target;
const LETTER_WIDTH = 8.8;
const LEAST_LETTERS = 10;
const LARGEST_COUNT = 1.3;

interface Props {
  query: NoteQuery;
  selection: Selection;
}

export function SelectionBar({ query, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useNotebook();
  const { attempt } = useFeedback();
  const { width, fontScale } = useWindowDimensions();
  const picker = useOverlay();
  const onPickRef = useRef<(categoryId: string | null) => void>(null);

  const ids = [...(selection.ids ?? [])];
  const actions = useNoteActions({
    ids,
    place: query.shelf === 'trash' ? 'trash' : 'selection',
    onDone: selection.end,
    pickCategory: onPick => {
      onPickRef.current = onPick;
      picker.open();
    },
  }).map(action => ({ ...action, disabled: ids.length === 0 }));

  // Buttons move to the menu until the count needs no break inside a word.
  const count = t('notes.selected', { count: ids.length });
  const letters = Math.max(
    LEAST_LETTERS,
    ...count.split(' ').map(word => word.length),
  );
  const needed = letters * LETTER_WIDTH * Math.min(fontScale, LARGEST_COUNT);
  const room = Math.floor((width - FIXED_WIDTH - needed) / sizes.target);
  const buttons = actions
    .filter(action => action.prominent)
    .slice(-Math.max(1, room));
  const others = actions.filter(action => !buttons.includes(action));
  const selectAll = async () =>
    selection.select(await store.listing.ids(query));

  return (
    <Header
      leading={
        <IconButton
          icon="close"
          label={t('notes.endSelection')}
          onPress={selection.end}
        />
      }
      title={
        <AppText
          role="heading"
          aria-live="polite"
          variant="strong"
          maxFontSizeMultiplier={room < 1 ? 1 : LARGEST_COUNT}
        >
          {count}
        </AppText>
      }
    >
      <IconButton
        icon="selectAll"
        label={t('notes.selectAll')}
        onPress={() => void attempt(selectAll)}
      />
      {buttons.map(({ icon, label, disabled, onPress }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          disabled={disabled}
          onPress={onPress}
        />
      ))}
      {others.length > 0 && (
        <Menu label={t('common.moreOptions')} items={others} />
      )}
      <CategorySheet
        {...picker.props}
        onPick={categoryId => onPickRef.current?.(categoryId)}
      />
    </Header>
  );
}
