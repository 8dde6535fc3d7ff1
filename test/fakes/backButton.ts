import { phoneBackButton } from '../../src/phone/backButton';

/** The phone's adapter on a BackHandler that a test can press. */
export function fakeBackButton() {
  const listeners = new Set();
  return {
    ...phoneBackButton({
      addEventListener(_event, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    }),
    /** True if the app took the press. */
    press: () => [...listeners].reverse().some(listener => listener()),
  };
}
