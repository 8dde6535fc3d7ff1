import type { Services } from '../../src/ports/services';
import type { Switch } from '../standins/switches';

interface PanelButton {
  readonly label: string;
  readonly run?: (services: Services) => void | Promise<void>;
  /** Ends the app without warning once `run` is done, and launches it again. */
  readonly restarts?: boolean;
}

interface PanelSwitch {
  readonly label: string;
  readonly state: Switch;
}

/** Its controls run beside the app, and their labels are unique in the panel. */
export interface PanelSection {
  readonly title: string;
  readonly status?: () => string;
  readonly controls: readonly (PanelButton | PanelSwitch)[];
}

export interface SectionView {
  readonly title: string;
  readonly status?: string;
  readonly buttons: readonly string[];
  readonly switches: readonly { label: string; on: boolean }[];
}

/** How the page around the phone, and the browser tests, reach the controls. */
export interface PhoneRemote {
  view(): SectionView[];
  /** The caller reloads the app when told to. */
  press(label: string): Promise<{ restarts: boolean }>;
  turn(label: string, on: boolean): void;
  now(): number;
  moveClockForward(ms: number): void;
  /** Generates the notebook that the screens are timed on. */
  fill(notes: number): Promise<void>;
}

declare global {
  interface Window {
    phone?: PhoneRemote;
  }
}
