import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { useBackToEnd } from '../../../context/backButton';
import { useSettings } from '../../../context/settings';
import type { Draft } from '../../../editing/Draft';
import { displayOrder } from '../../../model/checklist';
import type { WrittenBody } from '../../../model/note';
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

export function useFind(draft: Draft<WrittenBody>): Find {
  const [search, setSearch] = useState<string | null>(null);
  const [steps, setSteps] = useState(0);
  const { checkedToBottom } = useSettings();
  const isOpen = search !== null;
  const body = useStore(draft.state, state => (isOpen ? state.body : null));
  const sought = useDeferredValue(search);
  const matches = body && sought ? findIn(body, sought, checkedToBottom) : NONE;
  const total = Math.max(matches.length, 1);

  useBackToEnd(isOpen, () => setSearch(null));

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

function findIn(
  body: WrittenBody,
  search: string,
  checkedToBottom: boolean,
): Match[] {
  if (body.type === 'text') return findPhrase(body.text, search);
  return displayOrder(body.items, checkedToBottom).flatMap(({ id, text }) =>
    findPhrase(text, search).map(hit => ({ ...hit, itemId: id })),
  );
}
