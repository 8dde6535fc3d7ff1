import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, themedSheet } from '../theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  title: string;
}

/** Its children scroll and reach both edges, as a Row should. Pad others by `spacing.md`. */
export function Sheet({ title, children, ...overlay }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlay} label={title} style={styles.foot}>
      <Appear motion="rise" style={styles.sheet}>
        <View style={styles.head}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="muted"
            label={t('common.close')}
            onPress={overlay.onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {children}
        </ScrollView>
      </Appear>
    </Overlay>
  );
}

const useStyles = themedSheet(colors => ({
  foot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.sheet,
    maxHeight: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: 12,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.sm },
}));
