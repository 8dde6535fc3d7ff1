import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useBackToEnd } from '../../context/backButton';
import type { NoteFilter } from '../../context/noteWindow';

export interface Selection {
  /** Null while the list is not selecting. */
  readonly ids: ReadonlySet<string> | null;
  readonly select: (ids: readonly string[]) => void;
  readonly toggle: (id: string) => void;
  readonly end: () => void;
}

/** It ends with the filter and the screen, so that no action reaches a note that the list has hidden. */
export function useSelection(filter: NoteFilter): Selection {
  const view = hashKey([filter, useIsFocused()]);
  const [chosen, setChosen] = useState<{
    view: string;
    ids: ReadonlySet<string>;
  } | null>(null);
  if (chosen && chosen.view !== view) setChosen(null);

  useBackToEnd(chosen !== null, () => setChosen(null));

  return {
    ids: chosen?.ids ?? null,
    select: ids => setChosen({ view, ids: new Set(ids) }),
    toggle: id =>
      setChosen(before => {
        const ids = new Set(before?.ids);
        if (!ids.delete(id)) ids.add(id);
        return ids.size > 0 ? { view, ids } : null;
      }),
    end: () => setChosen(null),
  };
}
