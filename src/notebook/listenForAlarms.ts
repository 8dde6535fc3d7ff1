import type { Services } from '../ports/services';
import { openNotebook } from './open';

/** Each entry point calls this as it loads, since a snooze or a delivery can start the app without a screen. */
export function listenForAlarms(services: Services): void {
  services.alarms.listen(event =>
    openNotebook(services)
      .then(({ reminders }) => reminders.handle(event))
      // The alarms stay as they are, and the next launch reports a notebook that will not open.
      .catch(() => undefined),
  );
}
