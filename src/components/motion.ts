import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { LinearTransition } from 'react-native-reanimated';
import { create } from 'zustand';
import { durations } from '../theme';

/** True inside something that is on its way out. */
export const LeavingContext = createContext(false);

/** Whether the user has asked for less motion. Reanimated's own hook reads that only at launch. */
export const useStillness = create<boolean>(set => {
  const follow = (still: boolean) => set(still);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return false;
});

const GLIDE = LinearTransition.duration(durations.arrive);

/** Takes a list's rows to their new places. */
export function useRowMotion(): LinearTransition | undefined {
  return useStillness() ? undefined : GLIDE;
}

/** True for as long as it takes to leave, once `visible` has turned false. */
export function useLeaving(visible: boolean, abruptly: boolean): boolean {
  const skipped = useStillness() || abruptly;
  const [onScreen, setOnScreen] = useState(visible);
  if (onScreen !== visible && (visible || skipped)) setOnScreen(visible);
  const leaving = onScreen && !visible;
  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => setOnScreen(false), durations.leave);
    return () => clearTimeout(timer);
  }, [leaving]);
  return leaving;
}
