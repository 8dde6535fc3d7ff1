export type SettingsPage = 'application' | 'notifications' | 'alarms';

export interface SystemSettings {
  /** Revoking a permission there kills the app, so save before opening it. */
  open(page?: SettingsPage): Promise<void>;
}
