import { createStore } from 'zustand/vanilla';
import type { Display } from '../../src/ports/display';
import type { Switch } from './switches';

export const screenKeptOn: Switch = createStore(() => ({ on: false }));

export const browserDisplay: Display = {
  keepOn: on => screenKeptOn.setState({ on }),
};
