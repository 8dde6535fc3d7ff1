import {
  browserAlarms,
  exactAlarmsDenied,
  notificationsDenied,
} from '../standins/alarms';
import type { PanelSection } from './types';

export const notificationsSection: PanelSection = {
  title: 'Notifications',
  status: () => `${browserAlarms.state.getState().pending.length} pending`,
  controls: [
    { label: 'Deny notifications', state: notificationsDenied },
    { label: 'Deny exact alarms', state: exactAlarmsDenied },
    { label: 'Force-stop', restarts: true, run: browserAlarms.forceStop },
    {
      label: 'Launch from a notification',
      restarts: true,
      run: () =>
        browserAlarms.state.setState(
          ({ shown: [launch = null, ...shown] }) => ({
            launch,
            shown,
          }),
        ),
    },
  ],
};
