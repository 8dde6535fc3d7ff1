import { incomingCall, microphoneDenied } from '../standins/audio';
import { screenKeptOn } from '../standins/display';
import { openedSettings } from '../standins/systemSettings';
import type { PanelSection } from './types';

export const audioSection: PanelSection = {
  title: 'Audio',
  status() {
    if (screenKeptOn.getState().on) return 'The screen is being kept on';
    if (!microphoneDenied.getState().on) return 'The microphone is not in use';
    return openedSettings.getState() === 'application'
      ? 'The app opened the settings: allow the microphone here'
      : 'The microphone is denied';
  },
  controls: [
    { label: 'Deny the microphone', state: microphoneDenied },
    { label: 'Incoming call', state: incomingCall },
  ],
};
