import type { ReactElement } from 'react';
import {
  I18nManager,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { typeScale, useTheme, type ColorRole } from '../theme';
import { directionOf } from './direction';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  /** The whole text, to take the direction from, when the children are spans. */
  plain?: string;
}

export function AppText({
  variant = 'body',
  color = 'text',
  plain = '',
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const flow = flowOf(typeof children === 'string' ? children : plain);
  return (
    <Text
      {...rest}
      style={[typeScale[variant], { color: colors[color] }, flow, style]}
    >
      {children}
    </Text>
  );
}

function flowOf(text: string): TextStyle | null {
  const writingDirection = directionOf(text);
  const layout = I18nManager.getConstants().isRTL ? 'rtl' : 'ltr';
  if (!writingDirection || writingDirection === layout) return null;
  // A mirrored layout swaps left and right, so "right" is the far side in both.
  return { writingDirection, textAlign: 'right' };
}
