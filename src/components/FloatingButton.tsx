import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, shadow, sizes, spacing } from '../theme';
import { Button } from './Button';
import type { TouchableProps } from './Touchable';

/** For a list's content, so that its last row can scroll out from under the button. */
export const clearOfFloatingButton = {
  paddingBottom: sizes.floatingButton + spacing.xl,
};

export function FloatingButton({
  style,
  ...rest
}: TouchableProps & { label: string }): ReactElement {
  return (
    <Button
      {...rest}
      variant="tonal"
      icon="add"
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadow,
    position: 'absolute',
    end: spacing.md,
    bottom: spacing.md,
    gap: 12,
    minHeight: sizes.floatingButton,
    paddingHorizontal: 20,
    borderRadius: radii.button,
  },
});
