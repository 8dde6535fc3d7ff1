import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Notebook } from '../notebook/assemble';
import { runNotebook } from '../notebook/run';
import type { Topic } from '../store/NoteStore';
import { NotebookContext } from './notebook';

/** A query whose key starts with one of these is outdated by every write to it. */
const QUERIED_TOPICS: readonly Topic[] = [
  'notes',
  'categories',
  'settings',
  'reminders',
  'memos',
];

interface Props {
  notebook: Notebook;
  children: ReactNode;
}

export function NotebookProvider({ notebook, children }: Props): ReactElement {
  const [client] = useState(createClient);

  useEffect(() => runNotebook(notebook), [notebook]);

  useEffect(() => {
    const stops = QUERIED_TOPICS.map(topic =>
      notebook.store.subscribe(topic, () => void outdate(client, topic)),
    );
    return () => stops.forEach(stop => stop());
  }, [notebook, client]);

  return (
    <NotebookContext value={notebook}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </NotebookContext>
  );
}

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a write outdates a query, and what leaves the screen leaves memory.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function outdate(client: QueryClient, topic: Topic): Promise<void> {
  // Invalidating alone would let a first read that is already under way pass as fresh.
  await client.cancelQueries({ queryKey: [topic] });
  await client.invalidateQueries({ queryKey: [topic] });
}
