import { Mutex } from 'async-mutex';
import { ownsRing } from '../model/reminder';
import { DAY_MS, isoOf, MINUTE_MS } from '../model/time';
import type { Alarm, AlarmEvent } from '../ports/alarms';
import type { Lifecycle } from '../ports/lifecycle';
import { alarmLabels, reconcile, type ReminderNeeds } from './reconcile';
import { createTaps, type Taps } from './taps';
import { chosenReminder, SNOOZE_MINUTES, type Choice } from './times';

export type SetOutcome = 'set' | 'tooSoon' | 'denied' | 'missing';

export interface ReminderService {
  readonly tappedNote: Taps['waiting'];
  /** Stores nothing unless the outcome is `set`. Rejects if the write or the alarm fails. */
  set(noteId: string, choice: Choice): Promise<SetOutcome>;
  remove(noteId: string): Promise<void>;
  /** Shows the system's prompt, or gives false if it has been shown before. */
  askOnce(): Promise<boolean>;
  /** Resolves once the alarms match the database. Call it when `hideTitles` changes. */
  sync(): Promise<void>;
  /** Needs no screen, and no `start`. */
  handle(event: AlarmEvent): Promise<void>;
  /** Keeps the alarms right while the app has a screen. Returns the function that stops it. */
  start(lifecycle: Lifecycle): () => void;
}

export function createReminders(needs: ReminderNeeds): ReminderService {
  const { store, alarms, clock, i18n } = needs;
  const taps = createTaps(store.memo('reminders.tapped'));
  const asked = store.memo<boolean>('reminders.asked');
  const turns = new Mutex();
  let queued: Promise<Alarm[]> | null = null;
  let rearmOwed = false;
  let onPlanned: ((planned: Alarm[]) => void) | null = null;

  /** Calls made before a pass begins share it. Gives the alarms that the phone refused. */
  function pass(): Promise<Alarm[]> {
    queued ??= turns.runExclusive(async () => {
      const rearm = rearmOwed;
      queued = null;
      rearmOwed = false;
      try {
        const { planned, refused } = await reconcile(needs, rearm);
        rearmOwed ||= refused.length > 0;
        onPlanned?.(planned);
        return refused;
      } catch (error) {
        rearmOwed ||= rearm;
        throw error;
      }
    });
    return queued;
  }

  /** What fails is tried again at the next change, delivery or return to the app. */
  function passSoon(): void {
    pass().catch(() => undefined);
  }

  function rearmSoon(): void {
    rearmOwed = true;
    passSoon();
  }

  async function askOnce(): Promise<boolean> {
    if (await asked.get()) return false;
    await alarms.requestAccess();
    await asked.set(true);
    return true;
  }

  async function snooze({ id, noteId }: Alarm): Promise<void> {
    const at = clock.now() + SNOOZE_MINUTES * MINUTE_MS;
    const snoozedUntil = isoOf(at);
    try {
      await store.reminders.change(noteId, current =>
        current && ownsRing(current, id)
          ? { ...current, state: 'scheduled', snoozedUntil }
          : current,
      );
    } catch {
      // There is no screen to report this on, so the same ring is put off without the database.
      const title = i18n.t('reminders.notification.hidden');
      await alarms.arm({ id, noteId, at, title }, alarmLabels(i18n));
    }
    await alarms.withdraw(id);
  }

  return {
    tappedNote: taps.waiting,
    askOnce,
    async set(noteId, choice) {
      if (!(choice.at >= clock.now() + MINUTE_MS)) return 'tooSoon';
      if (!(await alarms.access()).allowed) {
        await askOnce();
        if (!(await alarms.access()).allowed) return 'denied';
        if (choice.at <= clock.now()) return 'tooSoon';
      }
      const found = await store.reminders.change(noteId, current =>
        chosenReminder(current, choice, clock.now()),
      );
      if (!found) return 'missing';
      if ((await pass()).some(alarm => alarm.noteId === noteId)) {
        throw new Error('The phone refused the alarm');
      }
      return 'set';
    },
    async remove(noteId) {
      await store.reminders.change(noteId, () => null);
      await pass();
    },
    async sync() {
      await pass();
    },
    async handle({ kind, alarm }) {
      if (kind === 'tapped') return taps.tapped(alarm);
      if (kind === 'snoozed') await snooze(alarm);
      await pass();
    },
    start(lifecycle) {
      // A pass at each ring clears the bell even when no delivery is reported.
      let stopTimer: (() => void) | undefined;
      onPlanned = planned => {
        stopTimer?.();
        const waits = planned
          .map(alarm => alarm.at - clock.now())
          .map(wait => (wait > 0 ? wait : MINUTE_MS));
        if (waits.length === 0) return;
        stopTimer = clock.after(Math.min(DAY_MS, ...waits), passSoon);
      };
      const stops = [
        store.subscribe('reminders', passSoon),
        lifecycle.subscribe(presence => {
          if (presence === 'foreground') rearmSoon();
        }),
      ];
      rearmSoon();
      alarms
        .launchedBy()
        .then(alarm => alarm && taps.launchedBy(alarm))
        .catch(() => undefined);
      return () => {
        onPlanned = null;
        stopTimer?.();
        stops.forEach(stop => stop());
      };
    },
  };
}
