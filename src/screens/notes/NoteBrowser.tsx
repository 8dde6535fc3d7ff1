import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState';
import type { MenuItem } from '../../components/Menu';
import { LateSpinner } from '../../components/Spinner';
import { useRoom } from '../../components/useRoom';
import { useNoteWindow } from '../../context/noteWindow';
import type { NoteQuery, Shelf } from '../../model/listing';
import { DatabaseDamaged } from '../../store/errors';
import { spacing } from '../../theme';
import { SaveFailureBanner } from '../editor/frame/SaveFailureBanner';
import { DamagedFile } from '../startup/DamagedFile';
import { CategoryChips } from './CategoryChips';
import { NoteList } from './NoteList';
import { NothingToShow } from './NothingToShow';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { UnlistedNotes } from './UnlistedNotes';
import { useSelection } from './useSelection';

interface Props {
  shelf: Shelf;
  search: string;
  onSearch: (search: string) => void;
  categoryId?: NoteQuery['categoryId'];
  /** Without it there are no chips. */
  onCategory?: (categoryId: NoteQuery['categoryId']) => void;
  /** Is given the menu item that starts a selection without a long press. */
  header: (select: MenuItem) => ReactNode;
  /** Like the header, it gives way to a selection. */
  floating?: ReactNode;
  /** Shown above the rows, or under the words that say a search found none. */
  hint?: ReactElement;
}

/** The searchable, selectable list that the Notes tab, the archive and the trash share. */
export function NoteBrowser({
  shelf,
  search,
  onSearch,
  categoryId,
  onCategory,
  header,
  floating,
  hint,
}: Props): ReactElement {
  const { t } = useTranslation();
  const filterStyle = useRoom().short ? styles.filter : styles.ownLine;
  const navigation = useNavigation();
  const filter = { shelf, categoryId, search: search.trim() };
  const notes = useNoteWindow(filter);
  const selection = useSelection(filter);
  const { query } = notes;
  const empty = notes.slots.length === 0;
  const narrowed =
    search !== '' || Boolean(query?.search) || query?.categoryId !== undefined;

  const open = (noteId: string) => {
    Keyboard.dismiss();
    navigation.navigate('Editor', { noteId });
  };

  return (
    <>
      {selection.ids && query ? (
        <SelectionBar query={query} selection={selection} />
      ) : (
        header({
          icon: 'selectAll',
          label: t('notes.select'),
          disabled: empty,
          onPress: () => selection.select([]),
        })
      )}
      <SaveFailureBanner />
      {shelf === 'notes' && <UnlistedNotes onOpen={open} />}
      {(!empty || narrowed) && (
        <View style={styles.filters}>
          <View style={filterStyle}>
            <SearchField value={search} onChange={onSearch} />
          </View>
          {onCategory && (
            <View style={filterStyle}>
              <CategoryChips value={categoryId} onChange={onCategory} />
            </View>
          )}
        </View>
      )}
      {!query && !notes.error && <LateSpinner />}
      {notes.error instanceof DatabaseDamaged ? (
        <DamagedFile onRetry={notes.retry} />
      ) : (
        notes.error && (
          <EmptyState
            icon="warning"
            title={t('notes.unreadable')}
            action={{ label: t('common.retry'), onPress: notes.retry }}
          />
        )
      )}
      {query &&
        !notes.error &&
        (empty ? (
          <KeyboardAvoidingView
            automaticOffset
            behavior="padding"
            style={styles.fill}
          >
            <NothingToShow
              query={query}
              onSearchAll={() => onCategory?.(undefined)}
            >
              {hint}
            </NothingToShow>
          </KeyboardAvoidingView>
        ) : (
          <NoteList
            notes={notes}
            query={query}
            selection={selection}
            header={hint}
            onOpen={shelf === 'trash' ? selection.toggle : open}
          />
        ))}
      {!selection.ids && floating}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On a phone on its side the two share a line, which leaves room for more rows.
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    marginBottom: 10,
  },
  ownLine: { width: '100%' },
  filter: { flexGrow: 1, flexBasis: 300, maxWidth: '100%' },
});
