import { browserClock, moveClockForward } from '../standins/clock';
import type { PanelSection } from './types';

const MINUTES = {
  '+1 minute': 1,
  '+10 minutes': 10,
  '+1 hour': 60,
  '+1 day': 24 * 60,
};

const dayAndTime = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: 'numeric',
});

export const clockSection: PanelSection = {
  title: 'Clock',
  status: () => dayAndTime.format(browserClock.now()),
  controls: Object.entries(MINUTES).map(([label, minutes]) => ({
    label,
    run: () => moveClockForward(minutes * 60_000),
  })),
};
