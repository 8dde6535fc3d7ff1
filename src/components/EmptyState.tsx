import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Emblem } from './Emblem';
import { clearOfFloatingButton } from './FloatingButton';
import type { IconName } from './Icon';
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
  const { largeText } = useRoom();
  const failed = icon === 'warning';
  useAnnouncement(failed || icon === 'search' ? title : undefined);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        largeText && clearOfFloatingButton,
      ]}
    >
      <Emblem icon={icon} />
      <AppText
        role={failed ? 'alert' : undefined}
        variant="note"
        maxFontSizeMultiplier={1.5}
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

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
  title: { fontWeight: '600' },
  action: { marginTop: spacing.sm },
});
