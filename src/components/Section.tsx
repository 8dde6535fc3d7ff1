import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing, themedSheet } from '../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  children: ReactNode;
}

/** Rows on one card, under a heading. */
export function Section({ title, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        aria-level={2}
        variant="label"
        color="muted"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  section: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  title: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  card: {
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
