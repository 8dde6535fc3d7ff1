import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Alarm, AlarmEvent, Alarms } from '../../src/ports/alarms';
import type { Clock } from '../../src/ports/clock';

interface SchedulerState {
  readonly pending: readonly Alarm[];
  /** Pending alarms that the system has dropped: still listed, never rung. */
  readonly lost: readonly string[];
  readonly shown: readonly Alarm[];
  /** The notification that opened the app, which Android goes on reporting. */
  readonly launch: Alarm | null;
  readonly snoozeLabel: string;
  readonly prompts: number;
  /** The user refuses the prompt, or has turned notifications off since. */
  readonly denied: boolean;
  readonly exact: boolean;
}

export interface Scheduler extends Alarms {
  readonly state: StoreApi<SchedulerState>;
  deliverDue(): Promise<void>;
  press(kind: 'tapped' | 'snoozed', alarm: Alarm): Promise<void>;
  forceStop(): void;
}

/** The phone's side of notifications, for the preview and the tests alike. */
export function createScheduler(clock: Pick<Clock, 'now'>): Scheduler {
  const state = createStore<SchedulerState>(() => ({
    pending: [],
    lost: [],
    shown: [],
    launch: null,
    snoozeLabel: '',
    prompts: 0,
    denied: false,
    exact: true,
  }));
  const { getState, setState } = state;
  let handler: ((event: AlarmEvent) => Promise<void>) | undefined;

  const allowed = () => getState().prompts > 0 && !getState().denied;
  const without = (list: 'pending' | 'shown', id: string) =>
    getState()[list].filter(alarm => alarm.id !== id);
  const change = (changes: Partial<SchedulerState>) =>
    Promise.resolve(setState(changes));

  return {
    state,
    access: () =>
      Promise.resolve({ allowed: allowed(), exact: getState().exact }),
    requestAccess: () => change({ prompts: getState().prompts + 1 }),
    arm: (alarm, labels) =>
      alarm.at <= clock.now()
        ? Promise.reject(new Error('An alarm must be in the future'))
        : change({
            pending: [...without('pending', alarm.id), alarm].sort(
              (a, b) => a.at - b.at,
            ),
            lost: getState().lost.filter(id => id !== alarm.id),
            snoozeLabel: labels.snooze,
          }),
    disarm: id => change({ pending: without('pending', id) }),
    pending: () => Promise.resolve([...getState().pending]),
    shown: () => Promise.resolve([...getState().shown]),
    withdraw: id => change({ shown: without('shown', id) }),
    listen(next) {
      handler = next;
    },
    launchedBy: () => Promise.resolve(getState().launch),

    async deliverDue() {
      const { pending, lost } = getState();
      const due = pending.filter(
        alarm => alarm.at <= clock.now() && !lost.includes(alarm.id),
      );
      for (const alarm of due) {
        setState({ pending: without('pending', alarm.id) });
        if (allowed())
          setState({ shown: [...without('shown', alarm.id), alarm] });
      }
      if (!allowed()) return;
      for (const alarm of due) await handler?.({ kind: 'delivered', alarm });
    },
    async press(kind, alarm) {
      if (kind === 'tapped') setState({ shown: without('shown', alarm.id) });
      await handler?.({ kind, alarm });
    },
    forceStop: () =>
      setState({ lost: getState().pending.map(({ id }) => id), shown: [] }),
  };
}
