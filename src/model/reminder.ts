export interface Reminder {
  readonly at: string;
  readonly notificationId: string;
  readonly state: 'scheduled' | 'fired' | 'cancelled';
}

/** When the reminder rings next, or null if it never will. The bell shows while this is set. */
export function nextRing(
  reminder: Reminder | null,
  now: number,
): number | null {
  if (reminder?.state !== 'scheduled') return null;
  const at = Date.parse(reminder.at);
  return at > now ? at : null;
}
