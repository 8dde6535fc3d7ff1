import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, themedSheet } from '../theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { usePullDown } from './usePullDown';

interface Props extends OverlayProps {
  title: string;
}

/** Its children scroll and reach both edges, as a Row should. Pad others by `spacing.md`. */
export function Sheet({ title, children, ...overlay }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Overlay {...overlay} label={title} style={styles.foot}>
      <Appear motion="slide" style={styles.place}>
        <Panel title={title} onClose={overlay.onClose}>
          {children}
        </Panel>
      </Appear>
    </Overlay>
  );
}

function Panel({
  title,
  onClose,
  children,
}: Pick<Props, 'title' | 'onClose' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullDown(onClose);
  return (
    <Animated.View style={[styles.sheet, pull.style]}>
      {/* On Android a modal lies outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.head}>
        <GestureDetector gesture={pull.gesture}>
          <View collapsable={false} style={styles.grip}>
            <View testID="sheet-handle" style={styles.handle} />
            <AppText
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          color="muted"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </GestureHandlerRootView>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = themedSheet(colors => ({
  foot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
  },
  place: { width: '100%', maxWidth: sizes.sheet, maxHeight: '100%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  head: { flexShrink: 0 },
  grip: { paddingVertical: 12 },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginBottom: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  title: { marginStart: spacing.lg, marginEnd: sizes.target + 12 },
  close: { position: 'absolute', top: 20, end: 12 },
  content: { paddingHorizontal: spacing.sm },
}));
