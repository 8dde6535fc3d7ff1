import { I18nManager } from 'react-native';

/** Time runs from left to right in every language, so these rows undo the mirroring. */
export const timeline = {
  flexDirection: I18nManager.getConstants().isRTL ? 'row-reverse' : 'row',
} as const;
