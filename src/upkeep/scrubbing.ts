import type { Clock } from '../ports/clock';
import type { Lifecycle } from '../ports/lifecycle';
import type { NoteStore } from '../store/NoteStore';

const IDLE_MS = 5000;
const ROUND_MS = 60 * 60 * 1000;

interface ScrubbingOptions {
  readonly store: Pick<NoteStore, 'notes' | 'upkeep' | 'subscribe'>;
  readonly clock: Clock;
  readonly lifecycle: Lifecycle;
  /** True while a scrub would keep someone waiting, as with an open editor or a recording. */
  readonly busy: () => boolean;
}

/**
 * Expires old trash and scrubs deleted text once the app is idle: after launch,
 * after each deletion, every hour and on leaving it, since a short visit has no
 * idle time. Returns the function that stops it.
 */
export function startScrubbing({
  store,
  clock,
  lifecycle,
  busy,
}: ScrubbingOptions): () => void {
  const { notes, upkeep } = store;
  let cancelTimer: (() => void) | undefined;
  let stopped = false;

  function after(ms: number, task: () => void) {
    cancelTimer?.();
    if (!stopped) cancelTimer = clock.after(ms, task);
  }

  function awaitIdle() {
    const activity = upkeep.activity();
    after(IDLE_MS, () => {
      if (upkeep.activity() === activity) doRound();
      else awaitIdle();
    });
  }

  function doRound() {
    if (busy()) return awaitIdle();
    // Whatever fails, as on a full disk, stays owed until the next round.
    after(ROUND_MS, awaitIdle);
    void Promise.allSettled([notes.settle(), upkeep.expire(), scrubIfOwed()]);
  }

  async function scrubIfOwed() {
    if (!(await upkeep.scrubOwed()) || stopped) return;
    if (busy()) awaitIdle();
    else await upkeep.scrub();
  }

  const unsubscribe = store.subscribe('scrub', awaitIdle);
  const stopWatching = lifecycle.subscribe(presence => {
    if (presence === 'background') doRound();
  });
  awaitIdle();
  return () => {
    stopped = true;
    unsubscribe();
    stopWatching();
    cancelTimer?.();
  };
}
