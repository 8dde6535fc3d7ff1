import { openNotebook } from '../../src/notebook/open';
import { fillNotebook } from '../notebook/generate';
import { loadSample } from '../sample/load';
import type { PanelSection } from './types';

export const notebookSection: PanelSection = {
  title: 'Notebook',
  controls: [
    {
      label: 'Load sample notebook',
      run: async services => loadSample(await openNotebook(services)),
    },
    {
      label: 'Load 10,000 notes',
      async run(services) {
        const { store } = await openNotebook(services);
        await fillNotebook(store, { seed: 1, notes: 10_000 });
      },
    },
  ],
};
