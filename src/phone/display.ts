import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { Display } from '../ports/display';

export function phoneDisplay(keepAwake: typeof KeepAwake): Display {
  return {
    keepOn(on) {
      if (on) keepAwake.activateKeepAwake();
      else keepAwake.deactivateKeepAwake();
    },
  };
}
