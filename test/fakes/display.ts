import { phoneDisplay } from '../../src/phone/display';

/** The real phone adapter on a fake library. */
export function fakeDisplay() {
  const display = {
    keptOn: false,
    ...phoneDisplay({
      activateKeepAwake: () => (display.keptOn = true),
      deactivateKeepAwake: () => (display.keptOn = false),
    }),
  };
  return display;
}
