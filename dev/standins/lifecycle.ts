import { createStore } from 'zustand/vanilla';
import type { Lifecycle, Presence } from '../../src/ports/lifecycle';
import type { Switch } from './switches';

export const inBackground: Switch = createStore(() => ({ on: false }));

function currentPresence(): Presence {
  return document.hidden || inBackground.getState().on
    ? 'background'
    : 'foreground';
}

const presence = createStore(currentPresence);
const refresh = () => presence.setState(currentPresence());
inBackground.subscribe(({ on }) => {
  document.body.toggleAttribute('data-background', on);
  refresh();
});
document.addEventListener('visibilitychange', refresh);

export const browserLifecycle: Lifecycle = {
  subscribe: listener => presence.subscribe(next => listener(next)),
};
