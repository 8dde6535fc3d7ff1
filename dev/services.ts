import { listenForAlarms } from '../src/notebook/listenForAlarms';
import type { Services } from '../src/ports/services';
import { alarms } from './standins/alarms';
import { audio } from './standins/audio';
import { backButton } from './standins/backButton';
import { clock } from './standins/clock';
import { crypto } from './standins/crypto';
import { filePicker } from './standins/filePicker';
import { files } from './standins/files';
import { folders } from './standins/folders';
import { lifecycle } from './standins/lifecycle';
import { links } from './standins/links';
import { BrowserMomentPicker } from './standins/MomentPicker';
import { browserScreenEdges } from './standins/screenEdges';
import { shareSheet } from './standins/shareSheet';
import { sql } from './standins/sql';
import { systemSettings } from './standins/systemSettings';

export const services: Services = {
  alarms,
  audio,
  backButton,
  clock,
  crypto,
  filePicker,
  files,
  folders,
  lifecycle,
  links,
  locale: () => navigator.language,
  MomentPicker: BrowserMomentPicker,
  screenEdges: browserScreenEdges(),
  shareSheet,
  sql,
  systemSettings,
};

listenForAlarms(services);
