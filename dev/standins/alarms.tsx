import { createRoot } from 'react-dom/client';
import { browserClock } from './clock';
import { NotificationShade } from './NotificationShade';
import { createScheduler } from './scheduler';
import { lastingSwitch } from './switches';

const KEY = 'alarms';
const TICK_MS = 200;

export const notificationsDenied = lastingSwitch('notifications-denied');
export const exactAlarmsDenied = lastingSwitch('exact-alarms-denied');
export const browserAlarms = createScheduler(browserClock);

browserAlarms.state.setState(
  JSON.parse(localStorage.getItem(KEY) ?? '{}') as object,
);
browserAlarms.state.subscribe(state =>
  localStorage.setItem(KEY, JSON.stringify(state)),
);

function followSwitches(): void {
  browserAlarms.state.setState({
    denied: notificationsDenied.getState().on,
    exact: !exactAlarmsDenied.getState().on,
  });
}
notificationsDenied.subscribe(followSwitches);
exactAlarmsDenied.subscribe(followSwitches);
followSwitches();

function tick(): void {
  void browserAlarms.deliverDue();
  browserClock.after(TICK_MS, tick);
}
tick();

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <NotificationShade scheduler={browserAlarms} />,
);
