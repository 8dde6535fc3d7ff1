import type { i18n } from 'i18next';
import { displayTitle } from '../i18n/format';
import { newId } from '../model/id';
import type { NoteHead } from '../model/note';
import { ownsRing, reminderAsOf } from '../model/reminder';
import type { Alarm, AlarmLabels, Alarms } from '../ports/alarms';
import type { Clock } from '../ports/clock';
import type { NoteStore } from '../store/NoteStore';
import { planAlarms, type Source } from './plan';
import { RECENT_MS, SNOOZE_MINUTES } from './times';

export interface ReminderNeeds {
  readonly store: Pick<NoteStore, 'notes' | 'reminders' | 'memo' | 'subscribe'>;
  readonly alarms: Alarms;
  readonly clock: Clock;
  readonly i18n: i18n;
  /** True while no notification may carry a title, locked note or not. */
  readonly hideTitles: () => Promise<boolean>;
}

export function alarmLabels({ t }: i18n): AlarmLabels {
  return {
    channel: t('reminders.list.title'),
    snooze: t('reminders.notification.snooze', { minutes: SNOOZE_MINUTES }),
  };
}

/**
 * Makes the phone's alarms match the database, which is read first, so that an
 * unreadable one cancels nothing. `rearm` also sets the alarms that look right,
 * because one that the system has dropped is still listed.
 */
export async function reconcile(
  { store, alarms, clock, i18n, hideTitles }: ReminderNeeds,
  rearm: boolean,
): Promise<{ planned: Alarm[]; refused: Alarm[] }> {
  const [pending, shown] = await Promise.all([
    alarms.pending(),
    alarms.shown(),
  ]);
  // A notification can wait in the shade for longer than its reminder counts as recent.
  const showing = await store.notes.heads(shown.map(alarm => alarm.noteId));
  const notes = await readWithOwnIds(store, clock.now() - RECENT_MS);
  const hideAll = await hideTitles();

  const untitled = i18n.t('reminders.notification.hidden');
  const sources = new Map<string, Source>();
  for (const note of [...showing, ...notes]) {
    if (!note.reminder || note.trashedAt) continue;
    const title =
      hideAll || note.locked ? untitled : displayTitle(i18n.t, note);
    sources.set(note.id, { noteId: note.id, title, reminder: note.reminder });
  }
  // Android lists an alarm as pending for a moment after it has rung.
  const unrung = pending.filter(
    held => !shown.some(rung => isSame(rung, held)),
  );
  const planned = planAlarms([...sources.values()], unrung, clock.now());

  const mayStay = ({ id, noteId, title }: Alarm): boolean => {
    const source = sources.get(noteId);
    if (!source || !ownsRing(source.reminder, id)) return false;
    return source.title !== untitled || title === untitled;
  };
  // Here and below, one call that fails holds up no other, and the next pass tries it again.
  await Promise.allSettled([
    ...pending
      .filter(held => !planned.some(alarm => alarm.id === held.id))
      .map(held => alarms.disarm(held.id)),
    ...shown
      .filter(held => !mayStay(held))
      .map(({ id }) => alarms.withdraw(id)),
  ]);

  const labels = alarmLabels(i18n);
  const refused: Alarm[] = [];
  for (const alarm of planned) {
    const looksArmed = pending.some(held => isSame(held, alarm));
    if (looksArmed && (!rearm || alarm.at <= clock.now())) continue;
    await alarms.arm(alarm, labels).catch(() => refused.push(alarm));
  }

  // Nothing above reads the stored state, so reminders ring on a full disk too.
  await storeStates(store, notes, clock.now()).catch(() => undefined);
  return { planned, refused };
}

function isSame(a: Alarm, b: Alarm): boolean {
  return (
    a.id === b.id &&
    a.at === b.at &&
    a.title === b.title &&
    a.noteId === b.noteId
  );
}

/** A copy of a note can arrive with the original's notification id, and would replace its alarm. */
async function readWithOwnIds(
  store: ReminderNeeds['store'],
  since: number,
): Promise<NoteHead[]> {
  const notes = await store.reminders.since(since);
  const owners = new Map(
    notes.map(note => [note.reminder?.notificationId, note]),
  );
  if (owners.size === notes.length) return notes;
  await Promise.allSettled(
    notes
      .filter(note => owners.get(note.reminder?.notificationId) !== note)
      .map(note =>
        store.reminders.change(
          note.id,
          current => current && { ...current, notificationId: newId() },
        ),
      ),
  );
  return store.reminders.since(since);
}

async function storeStates(
  store: ReminderNeeds['store'],
  notes: readonly NoteHead[],
  now: number,
): Promise<void> {
  for (const { id, reminder, trashedAt } of notes) {
    const trashed = trashedAt !== null;
    if (reminder && reminderAsOf(reminder, now, trashed) !== reminder) {
      await store.reminders.change(
        id,
        current => current && reminderAsOf(current, now, trashed),
      );
    }
  }
}
