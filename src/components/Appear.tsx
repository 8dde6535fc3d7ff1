import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const rising = (distance: number) =>
  css.keyframes({
    from: { opacity: 0, transform: [{ translateY: distance }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  });

const MOTIONS = { fade: rising(0), rise: rising(24), drop: rising(-8) };

interface Props extends ViewProps {
  motion?: keyof typeof MOTIONS;
}

/** A view that arrives with a brief motion, unless the user has asked for less. */
export function Appear({
  motion = 'fade',
  style,
  ...rest
}: Props): ReactElement {
  const still = useReducedMotion();
  return (
    <Animated.View
      {...rest}
      style={[
        style,
        !still && {
          animationName: MOTIONS[motion],
          animationDuration: 160,
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
