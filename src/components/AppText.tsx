import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { typeScale, useTheme, type ColorRole } from '../theme';
import { directionOf, useDirection } from './direction';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  /** The whole text, to take the direction from, when the children are spans. */
  plain?: string;
  /** A note's words line up with the side where their script starts. A label stays beside its icon. */
  ownSide?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  plain = '',
  ownSide = false,
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const layout = useDirection();
  const writingDirection =
    directionOf(typeof children === 'string' ? children : plain) ?? layout;
  const flow: TextStyle =
    writingDirection === layout
      ? { writingDirection }
      : { writingDirection, textAlign: ownSide ? 'end' : 'start' };
  return (
    <Text
      {...rest}
      style={[typeScale[variant], { color: colors[color] }, flow, style]}
    >
      {children}
    </Text>
  );
}
