import type { BackButton } from '../../src/ports/backButton';

/** Escape plays Back. An open dialog stops the key before it reaches the window. */
export const browserBackButton: BackButton = {
  claim(handler) {
    const onKey = (event: KeyboardEvent) => {
      if (event.key === 'Escape') handler();
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  },
};
