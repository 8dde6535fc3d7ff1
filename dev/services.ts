import { listenForAlarms } from '../src/notebook/listenForAlarms';
import type { Services } from '../src/ports/services';
import { browserAlarms } from './standins/alarms';
import { browserAudio } from './standins/audio';
import { browserBackButton } from './standins/backButton';
import { browserClock } from './standins/clock';
import { browserCrypto } from './standins/crypto';
import { browserDisplay } from './standins/display';
import { browserFilePicker } from './standins/filePicker';
import { browserFiles } from './standins/files';
import { browserFolders } from './standins/folders';
import { browserLifecycle } from './standins/lifecycle';
import { browserLinks } from './standins/links';
import { BrowserMomentPicker } from './standins/MomentPicker';
import { browserScreenEdges } from './standins/screenEdges';
import { browserShareSheet } from './standins/shareSheet';
import { browserSql } from './standins/sql';
import { browserSystemSettings } from './standins/systemSettings';

export const services: Services = {
  alarms: browserAlarms,
  audio: browserAudio,
  backButton: browserBackButton,
  clock: browserClock,
  crypto: browserCrypto,
  display: browserDisplay,
  filePicker: browserFilePicker,
  files: browserFiles,
  folders: browserFolders,
  lifecycle: browserLifecycle,
  links: browserLinks,
  locale: () => navigator.language,
  MomentPicker: BrowserMomentPicker,
  screenEdges: browserScreenEdges,
  shareSheet: browserShareSheet,
  sql: browserSql,
  systemSettings: browserSystemSettings,
};

listenForAlarms(services);
