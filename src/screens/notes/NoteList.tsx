import { useScrollToTop } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type FlatList } from 'react-native';
import Animated from 'react-native-reanimated';
import { clearOfFloatingButton } from '../../components/FloatingButton';
import { useRowMotion } from '../../components/motion';
import { useCategories } from '../../context/categories';
import type { NoteWindow, Slot } from '../../context/noteWindow';
import type { NoteQuery } from '../../model/listing';
import { useNow } from '../reminders/useNow';
import { BlankRow, NoteRow } from './NoteRow';
import type { Selection } from './useSelection';

interface Props {
  notes: NoteWindow;
  query: NoteQuery;
  selection: Selection;
  header: ReactElement | undefined;
  onOpen: (id: string) => void;
}

export function NoteList({
  notes,
  query,
  selection,
  header,
  onOpen,
}: Props): ReactElement {
  const categories = useCategories();
  const now = useNow();
  const rowMotion = useRowMotion();
  const listRef = useRef<FlatList<Slot>>(null);
  useScrollToTop(listRef);

  // In a browser, FlatList throws if this callback ever changes.
  const [onViewable] = useState(
    () =>
      ({ viewableItems: [top] }: { viewableItems: { item: Slot }[] }) =>
        top && notes.reach(top.item),
  );

  const shown = hashKey([query]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [shown]);

  // Each keystroke of a search redraws every mounted row, so few are mounted until the results are scrolled.
  const [scrolled, setScrolled] = useState<string>();
  const typing = Boolean(query.search) && scrolled !== shown;

  return (
    <Animated.FlatList
      ref={listRef}
      testID="note-list"
      data={notes.slots}
      renderItem={({ item: { note } }) =>
        note ? (
          <NoteRow
            note={note}
            category={categories.find(({ id }) => id === note.categoryId)}
            search={query.search ?? ''}
            sort={query.sort}
            now={now}
            selected={selection.ids?.has(note.id)}
            onOpen={onOpen}
            onToggle={selection.toggle}
          />
        ) : (
          <BlankRow />
        )
      }
      itemLayoutAnimation={query.search ? undefined : rowMotion}
      ListHeaderComponent={header}
      windowSize={typing ? 2 : 5}
      onEndReached={notes.reachEnd}
      onViewableItemsChanged={onViewable}
      onScrollBeginDrag={() => {
        Keyboard.dismiss();
        setScrolled(shown);
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={clearOfFloatingButton}
    />
  );
}
