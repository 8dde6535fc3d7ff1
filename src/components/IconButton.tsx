import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme, type ColorRole } from '../theme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: Tone;
  color?: ColorRole;
  /** The button's diameter. The icon grows with it. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = sizes.target,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONES[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.max(24, size * 0.4)} color={color ?? ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
