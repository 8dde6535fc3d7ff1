import { listenForAlarms } from '../src/notebook/listenForAlarms';
import type { Services } from '../src/ports/services';
import { alarms } from './standins/alarms';
import { backButton } from './standins/backButton';
import { clock } from './standins/clock';
import { files } from './standins/files';
import { folders } from './standins/folders';
import { lifecycle } from './standins/lifecycle';
import { BrowserMomentPicker } from './standins/MomentPicker';
import { sql } from './standins/sql';

export const services: Services = {
  alarms,
  backButton,
  clock,
  files,
  folders,
  lifecycle,
  MomentPicker: BrowserMomentPicker,
  sql,
};

listenForAlarms(services);
