import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Omitted {
  readonly title: string;
  readonly reason: string;
  /** Something went wrong, as opposed to there being nothing to do. */
  readonly failed: boolean;
}

/** Names what a job left out, grouped by reason, so that a full disk reads as one fault. */
export function Omissions({
  items,
}: {
  items: readonly Omitted[];
}): ReactElement {
  const reasons = new Map(items.map(item => [item.reason, item.failed]));
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.groups}
    >
      {[...reasons].map(([reason, failed]) => (
        <View key={reason} style={styles.group}>
          <Icon
            name={failed ? 'warning' : 'info'}
            color={failed ? 'error' : 'muted'}
            size={20}
          />
          <View style={styles.words}>
            <AppText variant="detail" color={failed ? 'error' : 'muted'}>
              {reason}
            </AppText>
            <AppText>
              {items
                .filter(item => item.reason === reason)
                .map(item => `•\u00A0${item.title}`)
                .join('\n')}
            </AppText>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 280 },
  groups: { gap: spacing.md },
  group: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: spacing.xs },
});
