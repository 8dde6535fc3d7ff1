import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme, type ColorRole } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: Tone;
  /** Replaces the variant's colour for the label and icon. */
  color?: ColorRole;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  color,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONES[variant];
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color ?? ink} />}
      <AppText variant="label" color={color ?? ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  filled: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
