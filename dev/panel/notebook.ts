import { openNotebook } from '../../src/notebook/open';
import type { Services } from '../../src/ports/services';
import { fillNotebook } from '../notebook/generate';
import { loadSample } from '../sample/load';
import type { PanelSection } from './types';

const MANY = 10_000;

let progress = '';

async function addSample(services: Services): Promise<void> {
  await loadSample(await openNotebook(services));
}

async function addMany(services: Services): Promise<void> {
  const { store } = await openNotebook(services);
  try {
    await fillNotebook(store, { seed: 1, notes: MANY }, done => {
      progress = `${Math.floor((100 * done) / MANY)}% loaded`;
    });
  } finally {
    progress = '';
  }
}

export const notebookSection: PanelSection = {
  title: 'Notebook',
  status: () => progress,
  controls: [
    { label: 'Load sample notebook', run: addSample },
    { label: 'Load 10,000 notes', run: addMany },
  ],
};
