import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, spacing, themedSheet } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useRoom } from './useRoom';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { short } = useRoom();
  const failed = icon === 'warning';
  useAnnouncement(failed || icon === 'search' ? title : undefined);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!short && (
        <View style={[styles.badge, failed && styles.failed]}>
          <Icon
            name={icon}
            size={40}
            color={failed ? 'error' : 'onPrimaryContainer'}
          />
        </View>
      )}
      <AppText
        role={failed ? 'alert' : undefined}
        variant="note"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="tonal" style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const useStyles = themedSheet(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badge: {
    marginBottom: spacing.sm,
    padding: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  failed: { backgroundColor: colors.raised },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
  title: { fontWeight: '600' },
  action: { marginTop: spacing.sm },
}));
