import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Alarm } from '../ports/alarms';
import type { Memo } from '../store/NoteStore';

const REMEMBERED = 50;

export interface Taps {
  /** The id of the note to open. It waits here until a screen takes it and sets null. */
  readonly waiting: StoreApi<string | null>;
  tapped(alarm: Alarm): Promise<void>;
  launchedBy(alarm: Alarm): Promise<void>;
}

/** A cold start reports its tap twice, in either order, and Android reports it again at later launches. */
export function createTaps(memo: Memo<string[]>): Taps {
  const waiting = createStore<string | null>(() => null);
  const turns = new Mutex();
  const openedThisRun = new Set<string>();
  let echo: string | null = null;

  const remembered = async (): Promise<string[]> =>
    (await memo.get().catch(() => null)) ?? [];

  async function open({ id, noteId }: Alarm): Promise<void> {
    openedThisRun.add(id);
    waiting.setState(noteId);
    const ids = [id, ...(await remembered())].slice(0, REMEMBERED);
    // On a full disk the note opens all the same.
    await memo.set(ids).catch(() => undefined);
  }

  return {
    waiting,
    tapped: alarm =>
      turns.runExclusive(async () => {
        if (alarm.id !== echo) await open(alarm);
        echo = null;
      }),
    launchedBy: alarm =>
      turns.runExclusive(async () => {
        if (openedThisRun.has(alarm.id)) return;
        if ((await remembered()).includes(alarm.id)) return;
        echo = alarm.id;
        await open(alarm);
      }),
  };
}
