import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isWrittenType } from '../model/content';
import type { NoteQuery, NoteSummary } from '../model/listing';
import { DEFAULT_SETTINGS } from '../model/settings';
import type { Cursor, Listing } from '../store/NoteStore';
import { useNotebook } from './notebook';
import { useStoredSettings } from './settings';

const PAGES_HELD = 3;

export type NoteFilter = Omit<NoteQuery, 'sort'>;

export interface Slot {
  readonly id: string;
  readonly page: number;
  /** Missing far above the screen, where a slot only keeps its place. */
  readonly note?: NoteSummary;
}

interface Page {
  readonly slots: readonly Slot[];
  readonly next: Cursor | null;
}

interface Range {
  /** The pages that were scrolled past, which are not read again. */
  readonly passed: readonly Page[];
  readonly count: number;
}

export interface NoteWindow {
  /** The query that the slots answer. It trails the filter while a read is under way. */
  readonly query: NoteQuery | undefined;
  readonly slots: readonly Slot[];
  readonly error: Error | null;
  readonly retry: () => void;
  readonly reachEnd: () => void;
  /** Tells which slot is at the top of the screen. It may be kept across renders. */
  readonly reach: (slot: Slot) => void;
}

const TOP: Range = { passed: [], count: 1 };

/** The notes around the screen. However far the list is scrolled, it holds and rereads three pages. */
export function useNoteWindow(filter: NoteFilter): NoteWindow {
  const { store } = useNotebook();
  const settings = useStoredSettings();
  const query = { ...filter, sort: (settings ?? DEFAULT_SETTINGS).sort };
  const key = hashKey([query]);
  const [range, setRange] = useState({ ...TOP, key });
  if (range.key !== key) setRange({ ...TOP, key });

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: [
      'notes',
      'window',
      query,
      range.passed.at(-1)?.next,
      range.count,
    ],
    queryFn: async ({ signal }) => ({
      query,
      passed: range.passed,
      pages: await readPages(store.listing, query, range, signal),
    }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && settings !== undefined,
  });

  const held = data?.pages.flatMap(page => page.slots) ?? [];
  if (
    !isPlaceholderData &&
    data &&
    held.length === 0 &&
    range.passed.length > 0
  )
    setRange({ ...TOP, key });
  const passed = data?.passed.flatMap(page => page.slots) ?? [];
  return {
    query: data?.query,
    slots: withoutRepeats([...passed, ...held]),
    error,
    retry: () => void refetch(),
    reachEnd: () => {
      const first = data?.pages[0];
      if (!first || isPlaceholderData || !data.pages.at(-1)?.next) return;
      setRange(
        range.count < PAGES_HELD
          ? { ...range, count: range.count + 1 }
          : { ...range, passed: [...range.passed, emptied(first)] },
      );
    },
    reach: ({ page }) => {
      const start = Math.max(0, page - 1);
      setRange(now =>
        start < now.passed.length
          ? { ...now, passed: now.passed.slice(0, start) }
          : now,
      );
    },
  };
}

async function readPages(
  listing: Listing,
  query: NoteQuery,
  { passed, count }: Range,
  signal: AbortSignal,
): Promise<Page[]> {
  const pages: Page[] = [];
  let after = passed.at(-1)?.next ?? null;
  do {
    const { notes, next } = await listing.page(query, after, signal);
    const page = passed.length + pages.length;
    pages.push({
      slots: notes.map(note => ({ id: note.id, page, note })),
      next,
    });
    after = next;
  } while (after && pages.length < count);
  return pages;
}

/** A FlatList never unmounts its first rows, so emptying those would shift all the rest. */
function emptied({ slots, next }: Page): Page {
  return {
    next,
    slots: slots.map(({ id, page, note }) =>
      page === 0 && note
        ? { id, page, note: withoutWords(note) }
        : { id, page },
    ),
  };
}

/** A passed row is not read again, and its note may be locked before it comes back into view. */
function withoutWords(note: NoteSummary): NoteSummary {
  if (!note.preview || !isWrittenType(note.preview.type)) return note;
  return { ...note, preview: { type: 'text', line: '…' } };
}

/** A note that has moved down out of a passed page keeps only its new place. */
function withoutRepeats(slots: readonly Slot[]): Slot[] {
  const latest = new Map(slots.map(slot => [slot.id, slot]));
  return slots.filter(slot => latest.get(slot.id) === slot);
}
