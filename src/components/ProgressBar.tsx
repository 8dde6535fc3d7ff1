import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, themedSheet } from '../theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  style?: ViewProps['style'];
}

export function ProgressBar({ value, label, style }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, value || 0) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  fill: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
