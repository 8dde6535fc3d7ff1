import { clockSection } from './clock';
import { phoneSection } from './phone';
import type { PanelSection } from './types';

export const sections: readonly PanelSection[] = [phoneSection, clockSection];
