import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadow, sizes, spacing, themedSheet } from '../theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Touchable';

interface Props {
  message: string;
  action?: Action;
  /** The top is for when a sheet or a dialog has the foot of the screen. */
  edge: 'top' | 'bottom';
  /** The height of the bars and buttons at the foot of the screen. */
  clearance: number;
}

export function Toast({
  message,
  action,
  edge,
  clearance,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const place =
    edge === 'top'
      ? { top: insets.top + spacing.md }
      : {
          bottom: Math.max(keyboard, insets.bottom) + clearance + spacing.md,
        };
  return (
    <View style={[styles.lane, action ? styles.live : styles.inert, place]}>
      <Appear motion={edge === 'top' ? 'drop' : 'rise'} style={styles.toast}>
        <AppText
          role="alert"
          variant="detail"
          color="onInverse"
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <Button {...action} variant="text" color="inversePrimary" />}
      </Appear>
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  lane: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  live: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    ...shadow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.sheet,
    borderRadius: radii.chip,
    backgroundColor: colors.inverse,
  },
  message: {
    flexGrow: 1,
    flexBasis: '55%',
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
}));
