import { existsSync } from 'node:fs';
import { phoneAlarms } from '../../src/phone/alarms';

const labels = { channel: 'Reminders', snooze: 'Snooze 10 min' };
const alarm = {
  id: 'ring',
  noteId: 'note',
  at: Date.now() + 3_600_000,
  title: '<b>Tom & Jo</b>',
};

/** The adapter on notifee's own JavaScript, over a native module that records its calls. */
function onPhone(os, { exact = true, status = 1 } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = os;
  const answers = {
    getNotificationSettings: {
      authorizationStatus: status,
      android: { alarm: Number(exact) },
    },
    requestPermission: {},
    isChannelBlocked: false,
  };
  const native = new Proxy(
    { ANDROID_API_LEVEL: 34 },
    {
      get: (calls, name) =>
        (calls[name] ??= jest.fn(async () => answers[name])),
    },
  );
  NativeModules.NotifeeApiModule = native;
  const library = jest.requireActual('@notifee/react-native');
  const alarms = phoneAlarms(library, os);

  async function arm() {
    await alarms.arm(alarm, labels);
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  }
  return { alarms, arm, library, native };
}

let logged;
beforeEach(() => {
  logged = jest.spyOn(console, 'debug').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('the validators are live: a missing channel throws on Android and is only logged on iOS', async () => {
  const create = os =>
    onPhone(os).library.default.createTriggerNotification(
      { title: 'Tea', android: { smallIcon: 'ic_notification' } },
      { type: 0, timestamp: alarm.at },
    );
  expect(() => create('android')).toThrow('channelId');
  await create('ios');
  expect(logged).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  test.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with the exact-alarm grant %s, the alarm is %s', async (exact, type) => {
    const { alarms, arm, library } = onPhone('android', { exact });
    expect((await arm()).trigger).toMatchObject({
      timestamp: alarm.at,
      alarmManager: { type: library.AlarmType[type] },
    });
    expect(await alarms.access()).toEqual({ allowed: true, exact });
  });

  test('a notification has sound and a plain title, and stays off lock screens and watches', async () => {
    const { arm, library, native } = onPhone('android');
    const { notification } = await arm();
    expect(notification.title).toBe('&lt;b&gt;Tom &amp; Jo&lt;/b&gt;');
    expect(notification.body).toBeUndefined();
    expect(notification.android).toMatchObject({
      localOnly: true,
      visibility: library.AndroidVisibility.SECRET,
      pressAction: { id: 'default', launchActivity: 'default' },
    });
    expect(notification.android.actions).toEqual([
      { title: 'Snooze 10 min', pressAction: { id: 'snooze' } },
    ]);
    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: notification.android.channelId,
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
    });
    const icon = `android/app/src/main/res/drawable-xhdpi/${notification.android.smallIcon}.png`;
    expect(existsSync(icon)).toBe(true);
  });

  test('a blocked channel counts as denied', async () => {
    const { alarms, native } = onPhone('android');
    native.isChannelBlocked.mockResolvedValue(true);
    expect((await alarms.access()).allowed).toBe(false);
  });
});

test.each([true, false])(
  'on iOS a notification has sound, Snooze and the title as typed, whatever the alarm grant (%s)',
  async exact => {
    const { alarms, arm, native } = onPhone('ios', { exact });
    const { notification, trigger } = await arm();
    expect(notification).toMatchObject({
      title: alarm.title,
      ios: { sound: 'default' },
    });
    expect(trigger).toMatchObject({ timestamp: alarm.at, repeatFrequency: -1 });
    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [{ id: 'snooze', title: labels.snooze }],
      },
    ]);
    expect((await alarms.access()).exact).toBe(true);
  },
);

describe.each(['android', 'ios'])('on %s', os => {
  test('both halves of the payload are valid, and a past time rejects', async () => {
    const { alarms, arm } = onPhone(os);
    await arm();
    expect(logged).not.toHaveBeenCalled();
    await expect(alarms.arm({ ...alarm, at: 1000 }, labels)).rejects.toThrow(
      'future',
    );
  });

  test.each([-1, 0])(
    'status %d is not allowed, and only a request prompts',
    async status => {
      const { alarms, native } = onPhone(os, { status });
      expect((await alarms.access()).allowed).toBe(false);
      expect(native.requestPermission).not.toHaveBeenCalled();
      await alarms.requestAccess();
      expect(native.requestPermission).toHaveBeenCalledTimes(1);
    },
  );

  test('alarms read back as they were armed, without the system’s own notifications', async () => {
    const { alarms, arm, native } = onPhone(os);
    const listed = [await arm(), { notification: { id: 'summary' } }];
    native.getTriggerNotifications.mockResolvedValue(listed);
    native.getDisplayedNotifications.mockResolvedValue(listed);
    expect(await alarms.pending()).toEqual([alarm]);
    expect(await alarms.shown()).toEqual([alarm]);
  });

  test('disarming and withdrawing each cancel only their own kind', async () => {
    const { alarms, library } = onPhone(os);
    const pending = jest.spyOn(library.default, 'cancelTriggerNotification');
    const shown = jest.spyOn(library.default, 'cancelDisplayedNotification');
    await alarms.disarm('a');
    await alarms.withdraw('b');
    expect([pending.mock.calls, shown.mock.calls]).toEqual([[['a']], [['b']]]);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    '%s reports deliveries, taps and snoozes, and nothing else',
    async register => {
      const { alarms, arm, library } = onPhone(os);
      const { DELIVERED, PRESS, ACTION_PRESS, DISMISSED } = library.EventType;
      const registered = jest.spyOn(library.default, register);
      const events = [];
      alarms.listen(async event => void events.push(event));
      const [emit] = registered.mock.lastCall;
      const detail = { ...(await arm()), pressAction: { id: 'snooze' } };
      for (const type of [DELIVERED, PRESS, ACTION_PRESS, DISMISSED]) {
        await emit({ type, detail });
      }
      await emit({
        type: PRESS,
        detail: { notification: { id: 'x', data: { noteId: 7 } } },
      });
      expect(events).toEqual(
        ['delivered', 'tapped', 'snoozed'].map(kind => ({ kind, alarm })),
      );
    },
  );

  test('a tap counts as a launch, and a snooze does not', async () => {
    const { alarms, arm, native } = onPhone(os);
    const { notification } = await arm();
    expect(await alarms.launchedBy()).toBeNull();
    for (const [pressAction, expected] of [
      [{ id: 'default' }, alarm],
      [undefined, alarm],
      [{ id: 'snooze' }, null],
    ]) {
      native.getInitialNotification.mockResolvedValue({
        notification,
        pressAction,
      });
      expect(await alarms.launchedBy()).toEqual(expected);
    }
  });
});
