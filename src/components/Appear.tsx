import { use, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { durations } from '../theme';
import { LeavingContext, useStillness } from './motion';

function motionFrom(opacity: number, translateY: number | '100%') {
  const away = { opacity, transform: [{ translateY }] };
  return {
    arrive: {
      animationName: css.keyframes({ from: away }),
      animationDuration: durations.arrive,
      animationTimingFunction: 'ease-out',
    },
    leave: {
      animationName: css.keyframes({ to: away }),
      animationDuration: durations.leave,
      animationTimingFunction: 'ease-in',
      animationFillMode: 'forwards',
    },
  } as const;
}

const MOTIONS = {
  fade: motionFrom(0, 0),
  rise: motionFrom(0, 24),
  drop: motionFrom(0, -8),
  slide: motionFrom(1, '100%'),
};

interface Props extends ViewProps {
  motion?: keyof typeof MOTIONS;
}

/** A view that arrives and leaves with a brief motion, unless the user has asked for less. */
export function Appear({
  motion = 'fade',
  style,
  ...rest
}: Props): ReactElement {
  const still = useStillness();
  const way = use(LeavingContext) ? 'leave' : 'arrive';
  return (
    <Animated.View {...rest} style={[style, !still && MOTIONS[motion][way]]} />
  );
}
