import { useEffect, useState } from 'react';
import { useNotebook } from '../../../context/notebook';
import type { Stroke } from '../../../model/note';

/** As many as undo reaches, so that undoing repaints only the recent layer. */
const KEPT_RECENT = 50;
const MOST_RECENT = 100;
/** Only undoing a Clear brings this many at once, and they are settled straight away. */
const FLOOD = 500;
const IDLE_MS = 2000;

/** The first strokes of the sketch. Changing them repaints them all, so it waits for the pen to rest. */
export function useSettledStrokes(
  strokes: readonly Stroke[],
  touching: boolean,
): readonly Stroke[] {
  const { clock } = useNotebook().services;
  const [settled, setSettled] = useState(strokes);
  const recent = strokes.length - settled.length;
  const crowded = recent > MOST_RECENT;

  useEffect(() => {
    if (!crowded || touching) return;
    return clock.after(IDLE_MS, () =>
      setSettled(strokes.slice(0, -KEPT_RECENT)),
    );
  }, [clock, crowded, strokes, touching]);

  // Strokes only come and go at the end, so the last settled one vouches for the rest.
  const intact = strokes[settled.length - 1] === settled.at(-1);
  if (intact && recent < FLOOD) return settled;
  // A cleared page keeps its settled strokes ready for Undo.
  if (strokes.length === 0) return strokes;
  const remaining = strokes.slice(0, -KEPT_RECENT);
  setSettled(remaining);
  return remaining;
}
