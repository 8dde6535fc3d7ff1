import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing, themedSheet } from '../theme';
import { Icon, type IconName } from './Icon';
import { useRoom } from './useRoom';

interface Props {
  icon: IconName;
  /** The icon's size. The disc grows with it. */
  size?: number;
}

/** The picture above a page's message. A phone on its side has no room for it. */
export function Emblem({ icon, size = 40 }: Props): ReactElement | null {
  const styles = useStyles();
  if (useRoom().short) return null;
  const failed = icon === 'warning';
  return (
    <View
      style={[styles.disc, failed && styles.failed, { padding: size * 0.7 }]}
    >
      <Icon
        name={icon}
        size={size}
        color={failed ? 'error' : 'onPrimaryContainer'}
      />
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  disc: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  failed: { backgroundColor: colors.raised },
}));
