import type { AppState } from 'react-native';
import type { Lifecycle } from '../ports/lifecycle';

/** iOS's "inactive", as under Control Centre or a permission prompt, is not a change of presence. */
export function phoneLifecycle(
  appState: Pick<typeof AppState, 'addEventListener' | 'currentState'>,
): Lifecycle {
  return {
    subscribe(listener) {
      let last = appState.currentState;
      const subscription = appState.addEventListener('change', state => {
        if (state === last || (state !== 'active' && state !== 'background'))
          return;
        last = state;
        listener(state === 'active' ? 'foreground' : 'background');
      });
      return () => subscription.remove();
    },
  };
}
