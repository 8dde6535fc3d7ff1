import { phoneAudio } from '../../src/phone/audio';
import { fakeSound, ROOT } from './sound';

/** The real phone adapter on fake libraries, with the controls of the person who holds the phone. */
export function fakeAudio({ files, clock, lifecycle }, os = 'android') {
  const sound = fakeSound(files, os);
  const interruptions = new Set();
  const hidings = new Set();
  const emitter = listeners => listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const phone = {
    microphoneAllowed: true,
    requests: 0,
    onCall: false,
    hasFocus: false,
  };

  const permissions = {
    PERMISSIONS: {
      ANDROID: { RECORD_AUDIO: 'android' },
      IOS: { MICROPHONE: 'ios' },
    },
    async check(name) {
      if (name !== os) return 'unavailable';
      return phone.microphoneAllowed ? 'granted' : 'denied';
    },
    async request(name) {
      phone.requests += 1;
      if (os === 'android') lifecycle.go('background');
      const status = await permissions.check(name);
      if (os === 'android') lifecycle.go('foreground');
      return status === 'denied' ? 'blocked' : status;
    },
  };

  const session = {
    claim: async () => (phone.hasFocus = !phone.onCall),
    abandon: async () => void (phone.hasFocus = false),
    measure: sound.measure,
    onInterrupted: emitter(interruptions),
    onHidden: emitter(hidings),
  };

  const libraries = { sound: sound.library, session, permissions };
  return Object.assign(phone, phoneAudio({ ...libraries, os, root: ROOT }), {
    sound: sound.state,
    /** Lets time pass for the recorder, the player and the timers. */
    pass(ms, decibels = -20) {
      for (let left = ms; left > 0; left -= sound.state.tickMs) {
        sound.tick(decibels);
        clock.advance(sound.state.tickMs);
      }
    },
    /** Home, pressed while a system dialog is up. Android has reported the background already. */
    leaveDialog() {
      if (os === 'ios') lifecycle.go('background');
      hidings.forEach(listener => listener());
    },
    unplugHeadphones() {
      if (os === 'ios') sound.interrupt();
      else interruptions.forEach(listener => listener());
    },
    ring() {
      phone.onCall = true;
      if (phone.hasFocus) interruptions.forEach(listener => listener());
      sound.interrupt();
    },
  });
}
