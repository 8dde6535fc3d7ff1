import { useFocusEffect } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { useNotebook } from '../../../context/notebook';
import type { Draft } from '../../../editing/Draft';
import type { ChecklistBody, TextBody } from '../../../model/note';
import { findPhrase, type Hit } from '../../../model/search';

export interface Match extends Hit {
  readonly itemId?: string;
}

export interface Find {
  /** Null while the bar is closed. */
  readonly search: string | null;
  readonly matches: readonly Match[];
  /** Which of the matches is the current one. */
  readonly index: number;
  readonly setSearch: (search: string | null) => void;
  readonly step: (by: 1 | -1) => void;
}

const NONE: readonly Match[] = [];

export function useFind(draft: Draft<TextBody | ChecklistBody>): Find {
  const [search, setSearch] = useState<string | null>(null);
  const [steps, setSteps] = useState(0);
  const isOpen = search !== null;
  const body = useStore(draft.state, state => (isOpen ? state.body : null));
  const sought = useDeferredValue(search);
  const matches = body && sought ? findIn(body, sought) : NONE;
  const total = Math.max(matches.length, 1);

  const { backButton } = useNotebook().services;
  useFocusEffect(() =>
    isOpen ? backButton.claim(() => setSearch(null)) : undefined,
  );

  return {
    search,
    matches,
    index: steps % total,
    setSearch: next => {
      setSearch(next);
      setSteps(0);
    },
    step: by => setSteps((steps + by + total) % total),
  };
}

function findIn(body: TextBody | ChecklistBody, search: string): Match[] {
  if (body.type === 'text') return findPhrase(body.text, search);
  return body.items.flatMap(({ id, text }) =>
    findPhrase(text, search).map(hit => ({ ...hit, itemId: id })),
  );
}
