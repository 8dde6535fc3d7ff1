import type { Services } from '../src/ports/services';
import { backButton } from './standins/backButton';
import { clock } from './standins/clock';
import { files } from './standins/files';
import { folders } from './standins/folders';
import { lifecycle } from './standins/lifecycle';
import { sql } from './standins/sql';

export const services: Services = {
  backButton,
  clock,
  files,
  folders,
  lifecycle,
  sql,
};
