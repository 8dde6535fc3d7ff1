import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import type { IconName } from '../../components/Icon';
import type { Action } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';

export interface PageProps {
  icon?: IconName;
  title: string;
  detail?: string;
  /** Shows that work is going on. */
  activity?: ReactNode;
  main?: Action;
  other?: Action;
  children?: ReactNode;
}

/** One step of an import: its news, its details, and buttons that stay in reach. */
export function Page({
  icon = 'import',
  title,
  detail,
  activity,
  main,
  other,
  children,
}: PageProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <ScrollView tabIndex={0}>
        <View style={styles.news}>
          <Emblem icon={icon} size={30} />
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            style={styles.words}
          >
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText color="muted" style={styles.words}>
              {detail}
            </AppText>
          )}
          {activity !== undefined && (
            <View style={styles.activity}>{activity}</View>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {other && <Button {...other} variant="raised" style={styles.action} />}
        {main && <Button {...main} variant="filled" style={styles.action} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  news: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { width: '100%', maxWidth: 420, textAlign: 'center' },
  activity: { width: '100%', maxWidth: 420, marginTop: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
