/** One notification, waiting for its time or already shown. */
export interface Alarm {
  readonly id: string;
  readonly noteId: string;
  readonly at: number;
  /** Plain text. */
  readonly title: string;
}

export interface AlarmLabels {
  /** What the phone's settings call these notifications. */
  readonly channel: string;
  readonly snooze: string;
}

export interface AlarmAccess {
  readonly allowed: boolean;
  /** False while Android may ring late. */
  readonly exact: boolean;
}

/** Another app can forge one on Android, so its ids are untrusted. */
export interface AlarmEvent {
  readonly kind: 'delivered' | 'tapped' | 'snoozed';
  readonly alarm: Alarm;
}

export interface Alarms {
  /** Never prompts. */
  access(): Promise<AlarmAccess>;
  requestAccess(): Promise<void>;
  /** Replaces the alarm with the same id. Rejects a time that has passed. */
  arm(alarm: Alarm, labels: AlarmLabels): Promise<void>;
  disarm(id: string): Promise<void>;
  /** Also lists alarms that the system has since dropped, as it does on a force-stop. */
  pending(): Promise<Alarm[]>;
  shown(): Promise<Alarm[]>;
  withdraw(id: string): Promise<void>;
  /** Call once, as the app loads: an event with no handler is lost. A closed app runs until the handler ends. */
  listen(handler: (event: AlarmEvent) => Promise<void>): void;
  /** The notification whose tap opened the app. Android repeats it at later launches. */
  launchedBy(): Promise<Alarm | null>;
}
