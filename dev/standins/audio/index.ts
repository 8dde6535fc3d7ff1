import { createStore } from 'zustand/vanilla';
import type { AudioDevices } from '../../../src/ports/audio';
import { inBackground, browserLifecycle } from '../lifecycle';
import { lastingSwitch, type Switch } from '../switches';
import { durationOf, browserPlayer } from './player';
import { browserRecorder } from './recorder';

export const microphoneDenied = lastingSwitch('microphone-denied');
export const incomingCall: Switch = createStore(() => ({ on: false }));

// On a phone, access is changed in the system's settings, which takes the user out of the app and back.
microphoneDenied.subscribe(() => {
  const before = inBackground.getState();
  inBackground.setState({ on: true });
  inBackground.setState(before);
});

async function browserAllows(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state !== 'denied';
}

export const browserAudio: AudioDevices = {
  microphone: {
    async request() {
      if (microphoneDenied.getState().on) return false;
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          audio: true,
        });
        stream.getTracks().forEach(track => track.stop());
        return true;
      } catch (error) {
        if ((error as DOMException).name === 'NotAllowedError') return false;
        throw error;
      }
    },
    allowed: async () => !microphoneDenied.getState().on && browserAllows(),
  },
  recorder: browserRecorder,
  player: browserPlayer,
  focus: {
    claim: () => Promise.resolve(!incomingCall.getState().on),
    abandon: () => Promise.resolve(),
    onLost(listener) {
      const stops = [
        incomingCall.subscribe(({ on }) => on && listener('call')),
        browserLifecycle.subscribe(to => to === 'background' && listener(to)),
      ];
      return () => stops.forEach(stop => stop());
    },
  },
  durationOf,
};
