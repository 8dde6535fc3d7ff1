import { callDisk, diskFull } from '../standins/disk/client';
import { inBackground } from '../standins/lifecycle';
import type { PanelSection } from './types';

export const phoneSection: PanelSection = {
  title: 'Phone',
  controls: [
    { label: 'Fill the disk', state: diskFull },
    { label: 'Go to the background', state: inBackground },
    { label: 'Restart', restarts: true },
    {
      label: 'Erase and reset',
      restarts: true,
      async run(): Promise<void> {
        await callDisk('erase');
        localStorage.clear();
      },
    },
  ],
};
