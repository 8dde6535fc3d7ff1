import type { Alarms } from './alarms';
import type { AudioDevices } from './audio';
import type { BackButton } from './backButton';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { Display } from './display';
import type { FilePicker } from './filePicker';
import type { PrivateFiles } from './files';
import type { Folders } from './folders';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Locale } from './locale';
import type { MomentPicker } from './momentPicker';
import type { ScreenEdges } from './screenEdges';
import type { ShareSheet } from './shareSheet';
import type { Sql } from './sql';
import type { SystemSettings } from './systemSettings';

/** Everything that the phone provides. Each entry point builds one and hands it to the app. */
export interface Services {
  readonly alarms: Alarms;
  readonly audio: AudioDevices;
  readonly backButton: BackButton;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly display: Display;
  readonly filePicker: FilePicker;
  readonly files: PrivateFiles;
  readonly folders: Folders;
  readonly lifecycle: Lifecycle;
  readonly links: Links;
  readonly locale: Locale;
  readonly MomentPicker: MomentPicker;
  readonly screenEdges: ScreenEdges;
  readonly shareSheet: ShareSheet;
  readonly sql: Sql;
  readonly systemSettings: SystemSettings;
}
