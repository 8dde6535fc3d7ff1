import { createContext, use } from 'react';
import type { Notebook } from '../notebook/assemble';

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('NotebookProvider is missing');
  return notebook;
}
