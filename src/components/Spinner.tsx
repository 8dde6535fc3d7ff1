import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme } from '../theme';

const UNNOTICED_WAIT_MS = 500;

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** For a wait that is usually over before a spinner could do more than flash. */
export function LateSpinner(): ReactElement | null {
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), UNNOTICED_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return late ? <Spinner /> : null;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.md },
});
