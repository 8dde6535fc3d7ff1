import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing, themedSheet } from '../theme';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** A category's colour. */
  dot?: string;
  trailingIcon?: IconName;
  /** Given either way, it makes the chip one choice of a radio group. */
  selected?: boolean;
}

export function Chip({
  label,
  dot,
  trailingIcon,
  selected,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            selected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {dot !== undefined && <Dot color={dot} />}
          <AppText
            variant={selected ? 'label' : 'detail'}
            color={ink}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedSheet(colors => ({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: 260,
    backgroundColor: 'transparent',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.primary },
  pressed: { borderRadius: radii.card },
  label: { flexShrink: 1 },
}));
