import {
  callDisk,
  diskBroken,
  diskFull,
  diskStalled,
} from '../standins/disk/client';
import { inBackground } from '../standins/lifecycle';
import type { PanelSection } from './types';

export const phoneSection: PanelSection = {
  title: 'Phone',
  controls: [
    { label: 'Fill the disk', state: diskFull },
    { label: 'Stall the disk', state: diskStalled },
    { label: 'Break the disk', state: diskBroken },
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
