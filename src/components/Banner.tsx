import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES } from './tones';
import type { Action } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useRoom } from './useRoom';

interface Props {
  message: string;
  tone?: 'error' | 'info';
  icon?: IconName;
  action?: Action;
  style?: ViewProps['style'];
}

export function Banner({
  message,
  tone = 'error',
  icon,
  action,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone === 'error' ? 'danger' : 'tonal'];
  const { largeText } = useRoom();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View style={styles.message}>
        {!largeText && (
          <Icon
            name={icon ?? (tone === 'error' ? 'warning' : 'info')}
            size={20}
            color={ink}
          />
        )}
        <AppText role="alert" variant="detail" color={ink} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="text" color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  text: { flexShrink: 1 },
});
