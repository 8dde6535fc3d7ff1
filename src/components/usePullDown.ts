import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../theme';

const FAR_ENOUGH = 96;
/** A flick counts as far as it would carry on in this time. */
const COAST_SECONDS = 0.1;

/** Lets a view follow a finger downwards, and go back unless it is pulled or flicked far enough. */
export function usePullDown(onPulled: () => void): {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
} {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      const reach = event.translationY + event.velocityY * COAST_SECONDS;
      if (!event.canceled && reach > FAR_ENOUGH) scheduleOnRN(onPulled);
      else offset.set(withTiming(0, { duration: durations.arrive }));
    },
  });
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { gesture, style };
}
