import { clockSection } from './clock';
import { notificationsSection } from './notifications';
import { phoneSection } from './phone';
import type { PanelSection } from './types';

export const sections: readonly PanelSection[] = [
  phoneSection,
  clockSection,
  notificationsSection,
];
