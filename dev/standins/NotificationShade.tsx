import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import './notificationShade.css';
import type { Scheduler } from './scheduler';

export function NotificationShade({
  scheduler,
}: {
  scheduler: Scheduler;
}): ReactElement | null {
  const { shown, snoozeLabel } = useStore(scheduler.state);
  if (shown.length === 0) return null;
  return (
    <ul className="shade" aria-label="Notifications">
      {shown.map(alarm => (
        <li key={alarm.id}>
          <button
            type="button"
            onClick={() => void scheduler.press('tapped', alarm)}
          >
            <small>Privacy Notes</small>
            <strong dir="auto">{alarm.title}</strong>
          </button>
          <button
            type="button"
            onClick={() => void scheduler.press('snoozed', alarm)}
          >
            {snoozeLabel}
          </button>
          <button
            type="button"
            onClick={() => void scheduler.withdraw(alarm.id)}
          >
            Dismiss
          </button>
        </li>
      ))}
    </ul>
  );
}
