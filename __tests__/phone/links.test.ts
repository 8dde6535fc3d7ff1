import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { phoneLinks } from '../../src/phone/links';

const NEW_TEXT = 'privacynotes://new/text';
const LINK = { kind: 'link', url: NEW_TEXT };

function launchedWith(initialUrl) {
  const events = new EventEmitter();
  const addEventListener = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const links = phoneLinks(
    { addEventListener, getInitialURL: async () => phone.initialUrl },
    { addEventListener },
  );
  const phone = {
    initialUrl,
    arrivals: [],
    subscribe: () => links.subscribe(arrival => phone.arrivals.push(arrival)),
    announce: url => events.emit('url', { url }),
    async resume() {
      events.emit('change', 'active');
      await setImmediate();
    },
  };
  return phone;
}

test('on iOS the launch link comes once, and the same link can be followed again', async () => {
  const phone = launchedWith(NEW_TEXT);
  phone.subscribe();
  await phone.resume();
  expect(phone.arrivals).toEqual([LINK]);
  phone.announce(NEW_TEXT);
  phone.announce(NEW_TEXT);
  await phone.resume();
  expect(phone.arrivals).toEqual([LINK, LINK, LINK]);
});

test('on Android an intent that is both announced and the initial URL comes once', async () => {
  const phone = launchedWith(null);
  phone.subscribe();
  phone.initialUrl = `${NEW_TEXT}#delivery=1`;
  phone.announce(phone.initialUrl);
  await phone.resume();
  expect(phone.arrivals).toEqual([LINK]);
});

test('a recreated activity replays nothing, and a new one is heard without an event', async () => {
  const phone = launchedWith(`${NEW_TEXT}#delivery=1`);
  const unsubscribe = phone.subscribe();
  await phone.resume();
  unsubscribe();
  phone.subscribe();
  await phone.resume();
  expect(phone.arrivals).toEqual([LINK]);

  phone.initialUrl = `${NEW_TEXT}#delivery=2`;
  await phone.resume();
  expect(phone.arrivals).toEqual([LINK, LINK]);
});

test('a subscriber that leaves at once leaves the launch link to the next', async () => {
  const phone = launchedWith(NEW_TEXT);
  phone.subscribe()();
  await phone.resume();
  expect(phone.arrivals).toEqual([]);
  phone.subscribe();
  await setImmediate();
  expect(phone.arrivals).toEqual([LINK]);
});

test('shared text arrives unchanged', async () => {
  const subject = '1/2 & 50%';
  const text = 'a+b #delivery=9\n😀 é';
  const encoded = [subject, text].map(encodeURIComponent).join('/');
  const phone = launchedWith(`shared-text:${encoded}#delivery=1`);
  phone.subscribe();
  await phone.resume();
  expect(phone.arrivals).toEqual([{ kind: 'share', subject, text }]);
});
