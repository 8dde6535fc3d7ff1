import { createStore, type StoreApi } from 'zustand/vanilla';
import { PROGRESS_DELAY_MS } from '../../components/ProgressDialog';
import type { LockPrompts, LockPurpose } from '../../context/lock';
import type { Lock } from '../../lock/lock';
import { newId } from '../../model/id';
import type { Clock } from '../../ports/clock';

interface Shown {
  readonly request: {
    readonly id: string;
    readonly purpose: LockPurpose;
    readonly resolve: (done: boolean) => void;
  } | null;
  readonly progress: {
    readonly visible: boolean;
    readonly title: string;
    readonly value?: number;
    readonly onClosed?: () => void;
  };
}

export interface Prompter extends LockPrompts {
  readonly shown: StoreApi<Shown>;
  readonly answer: (done: boolean) => void;
  /** Withdraws a sheet that the lock has overtaken, until the returned function is called. */
  readonly follow: () => () => void;
}

export function createPrompter(lock: Lock, clock: Clock): Prompter {
  const shown = createStore<Shown>(() => ({
    request: null,
    progress: { visible: false, title: '' },
  }));

  function answer(done: boolean): void {
    shown.getState().request?.resolve(done);
    shown.setState({ request: null });
  }

  const report = (change: Partial<Shown['progress']>) =>
    shown.setState(({ progress }) => ({
      progress: { ...progress, ...change },
    }));

  return {
    shown,
    answer,
    ask: purpose =>
      new Promise(resolve => {
        answer(false);
        shown.setState({ request: { id: newId(), purpose, resolve } });
      }),
    async withProgress(title, task) {
      report({ title, value: undefined });
      const cancelTimer = clock.after(PROGRESS_DELAY_MS, () =>
        report({ visible: true }),
      );
      try {
        await task(value => report({ value }));
      } finally {
        cancelTimer();
        if (shown.getState().progress.visible) {
          await new Promise<void>(onClosed =>
            report({ visible: false, onClosed }),
          );
        }
      }
    },
    follow: () =>
      lock.state.subscribe((now, before) => {
        if (now.status === before.status) return;
        if (before.status === 'open') answer(false);
        // The gate has asked in the sheet's place.
        else if (now.guardsApp) answer(true);
      }),
  };
}
