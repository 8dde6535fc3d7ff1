import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isBlank } from '../model/content';
import type { NoteQuery, Thumbnail } from '../model/listing';
import type { NoteHead } from '../model/note';
import { useNotebook } from './notebook';

// A list's queries wait for its screen's focus, so they read nothing while an editor saves above it.

export function useNoteHeads(ids: readonly string[]): readonly NoteHead[] {
  const { store } = useNotebook();
  const { data } = useQuery({
    queryKey: ['notes', 'heads', ids],
    queryFn: () => store.notes.heads(ids),
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}

export function useExcerpt(id: string, search: string): string | null {
  const { store } = useNotebook();
  const { data } = useQuery({
    queryKey: ['notes', 'excerpt', id, search],
    queryFn: () => store.listing.excerpt(id, search),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  return data ?? null;
}

export function useThumbnail(id: string): Thumbnail | null {
  const { store } = useNotebook();
  const { data } = useQuery({
    queryKey: ['notes', 'thumbnail', id],
    queryFn: () => store.listing.thumbnail(id),
    enabled: useIsFocused(),
  });
  return data ?? null;
}

export function useArchiveHasHits(search: string): boolean {
  const { store } = useNotebook();
  const query: NoteQuery = {
    shelf: 'archive',
    sort: 'modified',
    search,
  };
  const searching = !isBlank(search);
  const { data } = useQuery({
    queryKey: ['notes', 'any', query],
    queryFn: async ({ signal }) =>
      (await store.listing.page(query, null, signal)).notes.length > 0,
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && searching,
  });
  return searching && data === true;
}
