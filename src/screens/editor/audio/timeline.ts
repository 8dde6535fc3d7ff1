import type { ViewStyle } from 'react-native';
import { useDirection } from '../../../components/direction';

/** Time runs from left to right in every language, so a row with this style undoes the mirroring. */
export function useTimeline(): ViewStyle {
  return { flexDirection: useDirection() === 'rtl' ? 'row-reverse' : 'row' };
}
