import { NOTE_TYPES } from '../../src/model/note';
import { arriveAtNextLaunch, arriveNow } from '../standins/links';
import type { PanelSection } from './types';

const RECIPE = {
  kind: 'share',
  subject: 'Red lentil soup',
  text: 'Soften an onion and two carrots.\nAdd 200 g of lentils and a litre of stock.\nSimmer for 20 minutes, then add lemon.',
} as const;

export const captureSection: PanelSection = {
  title: 'Quick capture',
  controls: [
    ...NOTE_TYPES.map(type => ({
      label: `Shortcut: ${type}`,
      run: () => arriveNow({ kind: 'link', url: `privacynotes://new/${type}` }),
    })),
    { label: 'Share text', run: () => arriveNow(RECIPE) },
    {
      label: 'Share too much text',
      run: () => arriveNow({ ...RECIPE, text: RECIPE.text.repeat(1000) }),
    },
    {
      label: 'Launch by sharing',
      restarts: true,
      run: () => arriveAtNextLaunch(RECIPE),
    },
  ],
};
