import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useRoom } from './useRoom';

export interface RowProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Drawn in place of an icon. */
  leading?: ReactNode;
  /** A second line. */
  detail?: string;
  /** Words at the far end. */
  value?: string;
  trailing?: ReactNode;
  /** Marks a row that leads to a screen or a sheet. */
  chevron?: boolean;
  /** Given either way, it makes the row one choice of a radio group. */
  selected?: boolean;
}

export function Row({
  label,
  icon,
  leading,
  detail,
  value,
  trailing,
  chevron,
  selected,
  style,
  ...touch
}: RowProps): ReactElement {
  const { largeText } = useRoom();
  const content = (
    <>
      {icon && !largeText && <Icon name={icon} size={22} color="muted" />}
      {leading}
      <View style={[styles.words, largeText && styles.largeWords]}>
        <AppText variant={selected ? 'strong' : 'body'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText style={styles.value}>{value}</AppText>}
      {trailing}
      {selected && <Icon name="check" size={22} color="primary" />}
      {chevron && <Icon name="forward" size={20} color="muted" />}
    </>
  );
  if (!touch.onPress)
    return (
      <View style={[styles.row, largeText && styles.wrapping, style]}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...touch}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  wrapping: { flexWrap: 'wrap' },
  words: { flex: 1 },
  largeWords: { minWidth: '38%' },
  value: { maxWidth: '55%' },
});
