import { audioSection } from './audio';
import { captureSection } from './capture';
import { clockSection } from './clock';
import { notebookSection } from './notebook';
import { notificationsSection } from './notifications';
import { phoneSection } from './phone';
import type { PanelSection } from './types';

export const sections: readonly PanelSection[] = [
  notebookSection,
  phoneSection,
  clockSection,
  audioSection,
  notificationsSection,
  captureSection,
];
