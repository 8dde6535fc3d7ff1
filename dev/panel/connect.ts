import { openNotebook } from '../../src/notebook/open';
import type { Services } from '../../src/ports/services';
import { fillForTiming } from '../notebook/timed';
import { moveClockForward } from '../standins/clock';
import { sections } from './sections';
import type { PanelSection, SectionView } from './types';

function viewOf({ title, status, controls }: PanelSection): SectionView {
  return {
    title,
    status: status?.(),
    buttons: controls
      .filter(control => !('state' in control))
      .map(({ label }) => label),
    switches: controls
      .filter(control => 'state' in control)
      .map(({ label, state }) => ({ label, on: state.getState().on })),
  };
}

/** The controls appear once the launch is over, whether or not the notebook opened. */
export async function connectPanel(services: Services): Promise<void> {
  await Promise.allSettled([openNotebook(services)]);

  const named = (label: string) =>
    sections
      .flatMap(section => section.controls)
      .find(control => control.label === label);

  window.phone = {
    view: () => sections.map(viewOf),
    async press(label) {
      const control = named(label);
      if (!control || 'state' in control)
        throw new Error(`The panel has no button "${label}"`);
      await control.run?.(services);
      return { restarts: control.restarts ?? false };
    },
    turn(label, on) {
      const control = named(label);
      if (!control || !('state' in control))
        throw new Error(`The panel has no switch "${label}"`);
      control.state.setState({ on });
    },
    now: () => services.clock.now(),
    moveClockForward,
    fill: notes => fillForTiming(services, notes),
  };
}
