import type { BackHandler } from 'react-native';
import type { BackButton } from '../ports/backButton';

export function phoneBackButton(library: typeof BackHandler): BackButton {
  return {
    claim(handler) {
      const subscription = library.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
