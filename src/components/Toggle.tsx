import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedSheet } from '../theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<
  RowProps,
  'label' | 'icon' | 'detail' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch, so that its label is part of the target. */
export function Toggle({ value, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedSheet(colors => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 50,
    height: 30,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: {
    justifyContent: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.onPrimary },
}));
