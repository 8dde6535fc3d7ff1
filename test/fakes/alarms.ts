import { createScheduler } from '../../dev/standins/scheduler';

/** Nothing rings until a test calls `deliverDue`. */
export function fakeAlarms(clock) {
  const scheduler = createScheduler(clock);
  return {
    ...scheduler,
    /** The alarms that will really ring, soonest first. */
    armed() {
      const { pending, lost } = scheduler.state.getState();
      return pending.filter(alarm => !lost.includes(alarm.id));
    },
  };
}
