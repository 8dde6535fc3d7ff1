import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { sizes, themedSheet } from '../theme';

/** The one button of a toast, a banner or an empty state. */
export interface Action {
  readonly label: string;
  readonly onPress: () => void;
}

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style'> & {
  style?: ViewProps['style'];
};

/** The base of every control: a button with a full-size target and a pressed state. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed &&
          (StyleSheet.flatten(style)?.backgroundColor
            ? styles.dimmed
            : styles.tinted),
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedSheet(colors => ({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  dimmed: { opacity: 0.7 },
  tinted: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.38 },
}));
