import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PreviousVersion } from '../store/NoteStore';
import { useNotebook } from './notebook';

export function usePreviousVersion(id: string): {
  version: UseQueryResult<PreviousVersion | null>;
  discard: () => Promise<void>;
} {
  const { store, drafts } = useNotebook();
  const version = useQuery({
    queryKey: ['notes', 'previous', id],
    queryFn: async () => {
      // A visit's first save replaces the version, which must not happen while it is being read.
      await drafts.flushAll();
      return store.versions.previous(id);
    },
  });
  return { version, discard: () => store.versions.discard(id) };
}
