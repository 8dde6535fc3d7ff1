import type * as Library from '@notifee/react-native';
import * as v from 'valibot';
import type { Alarm, AlarmEvent, AlarmLabels, Alarms } from '../ports/alarms';

const CHANNEL = 'reminders';
const ICON = 'ic_notification';
const OPEN = 'default';
const SNOOZE = 'snooze';

const ourNotification = v.object({
  id: v.string(),
  data: v.object({ noteId: v.string(), at: v.string(), title: v.string() }),
});

export function phoneAlarms(library: typeof Library, os: string): Alarms {
  const { default: notifee, AlarmType, EventType } = library;
  const { SECRET } = library.AndroidVisibility;
  const { HIGH } = library.AndroidImportance;
  const plain = os === 'android' ? escapeHtml : (text: string) => text;
  let registered: AlarmLabels | undefined;

  async function register(labels: AlarmLabels): Promise<void> {
    if (labels === registered) return;
    await notifee.createChannel({
      id: CHANNEL,
      name: labels.channel,
      importance: HIGH,
      sound: 'default',
      visibility: SECRET,
    });
    await notifee.setNotificationCategories([
      { id: CHANNEL, actions: [{ id: SNOOZE, title: labels.snooze }] },
    ]);
    registered = labels;
  }

  function notificationFor(
    { id, noteId, at, title }: Alarm,
    labels: AlarmLabels,
  ): Library.Notification {
    return {
      id,
      title: plain(title),
      data: { noteId, at: String(at), title },
      android: {
        channelId: CHANNEL,
        smallIcon: ICON,
        category: library.AndroidCategory.REMINDER,
        importance: HIGH,
        sound: 'default',
        visibility: SECRET,
        localOnly: true,
        showTimestamp: true,
        timestamp: at,
        pressAction: { id: OPEN },
        actions: [{ title: plain(labels.snooze), pressAction: { id: SNOOZE } }],
      },
      ios: { sound: 'default', categoryId: CHANNEL },
    };
  }

  function isExact({ android }: Library.NotificationSettings): boolean {
    return android.alarm !== library.AndroidNotificationSetting.DISABLED;
  }

  function kindOf({ type, detail }: Library.Event): AlarmEvent['kind'] | null {
    if (type === EventType.DELIVERED) return 'delivered';
    if (type === EventType.PRESS) return 'tapped';
    const isAction = type === EventType.ACTION_PRESS;
    return isAction && detail.pressAction?.id === SNOOZE ? 'snoozed' : null;
  }

  return {
    async access() {
      const settings = await notifee.getNotificationSettings();
      const allowed =
        settings.authorizationStatus > library.AuthorizationStatus.DENIED &&
        !(await notifee.isChannelBlocked(CHANNEL));
      return { allowed, exact: isExact(settings) };
    },
    async requestAccess() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },
    async arm(alarm, labels) {
      await register(labels);
      // Without the grant, notifee accepts an exact alarm and never sets it.
      const type = isExact(await notifee.getNotificationSettings())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(notificationFor(alarm, labels), {
        type: library.TriggerType.TIMESTAMP,
        timestamp: alarm.at,
        alarmManager: { type },
      });
    },
    disarm: id => notifee.cancelTriggerNotification(id),
    pending: async () =>
      (await notifee.getTriggerNotifications()).flatMap(alarmIn),
    shown: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(alarmIn),
    withdraw: id => notifee.cancelDisplayedNotification(id),
    listen(handler) {
      const relay = async (event: Library.Event): Promise<void> => {
        const kind = kindOf(event);
        const [alarm] = alarmIn(event.detail);
        if (kind && alarm) await handler({ kind, alarm });
      };
      notifee.onBackgroundEvent(relay);
      notifee.onForegroundEvent(event => void relay(event));
    },
    async launchedBy() {
      const initial = await notifee.getInitialNotification();
      // Pressing Snooze also leaves an initial notification behind.
      if (!initial || (initial.pressAction?.id ?? OPEN) !== OPEN) return null;
      return alarmIn(initial)[0] ?? null;
    },
  };
}

/** Empty for a notification that is not ours, such as the summary that Android puts over a group. */
function alarmIn({ notification }: { notification?: unknown }): Alarm[] {
  if (!v.is(ourNotification, notification)) return [];
  const { noteId, at, title } = notification.data;
  return [{ id: notification.id, noteId, at: Number(at), title }];
}

/** Android reads a notification's words as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
