import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  /** Words, or an element such as a title field. */
  title?: ReactNode;
  onBack?: () => void;
  /** A button to show in place of Back. */
  leading?: ReactNode;
  /** The buttons at the far end. */
  children?: ReactNode;
}

export function Header({
  title,
  onBack,
  leading,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const start = onBack ? (
    <IconButton icon="back" label={t('common.back')} onPress={onBack} />
  ) : (
    leading
  );
  return (
    <View style={styles.header}>
      {start}
      <View style={[styles.title, !start && styles.indented]}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={start ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  indented: { paddingStart: spacing.md },
});
