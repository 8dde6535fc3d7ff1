import { createStore } from 'zustand/vanilla';
import type {
  SettingsPage,
  SystemSettings,
} from '../../src/ports/systemSettings';

/** The panel's switches stand in for the system's settings, and it shows which page was asked for. */
export const openedSettings = createStore<SettingsPage | null>(() => null);

export const browserSystemSettings: SystemSettings = {
  open: (page = 'application') =>
    Promise.resolve(openedSettings.setState(page)),
};
