import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../context/feedback';
import type { Draft } from '../../../editing/Draft';
import type { SketchBody } from '../../../model/note';
import { shadow, spacing } from '../../../theme';
import { VIEW_STEPS, type Easel, type ViewStep } from './Easel';
import { Paper } from './Paper';

interface Props {
  readonly draft: Draft<SketchBody>;
  readonly easel: Easel;
}

export function Canvas({ draft, easel }: Props): ReactElement {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const zoomed = useStore(easel.state, state => state.zoom.factor > 1);
  const steps = (zoomed ? Object.keys(VIEW_STEPS) : ['zoomIn']) as ViewStep[];
  // Raw touches, because the pan's own events average the fingers and skip a tap.
  const gesture = usePanGesture({
    testID: 'canvas',
    minDistance: 0,
    disableReanimated: true,
    onTouchesDown: event => easel.press(event.changedTouches),
    onTouchesMove: event => easel.move(event.changedTouches),
    onTouchesUp: event => {
      if (!easel.lift(event.changedTouches)) toast(t('sketch.full'));
      Keyboard.dismiss();
    },
    onTouchesCancel: () => easel.cancel(),
  });
  return (
    <View style={styles.desk}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('sketch.canvas')}
          accessibilityHint={t('sketch.canvasHint')}
          accessibilityActions={steps.map(name => ({
            name,
            label: t(`sketch.view.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            easel.step(nativeEvent.actionName as ViewStep)
          }
          onLayout={event => easel.resize(event.nativeEvent.layout)}
          style={styles.frame}
        >
          <Paper draft={draft} easel={easel} />
        </View>
      </GestureDetector>
      {zoomed && (
        <Button
          variant="tonal"
          icon="fit"
          label={t('sketch.fit')}
          onPress={() => easel.fit()}
          style={styles.fit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, margin: spacing.sm, marginTop: spacing.xs },
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  fit: { ...shadow, position: 'absolute', top: spacing.sm, end: spacing.sm },
});
