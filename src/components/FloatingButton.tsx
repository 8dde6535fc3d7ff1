import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, shadow, sizes, spacing } from '../theme';
import { Button } from './Button';
import type { TouchableProps } from './Touchable';

/** From the foot of the screen to the top of the button. */
export const FLOATING_BUTTON_REACH = sizes.floatingButton + spacing.md;

/** For a list's content, so that its last row can scroll out from under the button. */
export const clearOfFloatingButton = {
  paddingBottom: FLOATING_BUTTON_REACH + spacing.md,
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
