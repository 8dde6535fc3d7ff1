import { createRoot } from 'react-dom/client';
import { clock } from './clock';
import { NotificationShade } from './NotificationShade';
import { createScheduler } from './scheduler';
import { lastingSwitch } from './switches';

const KEY = 'alarms';
const TICK_MS = 200;

export const notificationsDenied = lastingSwitch('notifications-denied');
export const exactAlarmsDenied = lastingSwitch('exact-alarms-denied');
export const alarms = createScheduler(clock);

alarms.state.setState(JSON.parse(localStorage.getItem(KEY) ?? '{}') as object);
alarms.state.subscribe(state =>
  localStorage.setItem(KEY, JSON.stringify(state)),
);

function followSwitches(): void {
  alarms.state.setState({
    denied: notificationsDenied.getState().on,
    exact: !exactAlarmsDenied.getState().on,
  });
}
notificationsDenied.subscribe(followSwitches);
exactAlarmsDenied.subscribe(followSwitches);
followSwitches();

function tick(): void {
  void alarms.deliverDue();
  clock.after(TICK_MS, tick);
}
tick();

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <NotificationShade scheduler={alarms} />,
);
