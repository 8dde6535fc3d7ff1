import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { outline } from '../../../audio/levels';
import { AppText } from '../../../components/AppText';
import { useFormat } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { useTimeline } from './timeline';
import { barsIn, Waveform } from './Waveform';

const READER_STEPS = 20;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  waveform: readonly number[];
  durationMs: number;
  positionMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({
  waveform,
  durationMs,
  positionMs,
  onSeek,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeline = useTimeline();
  const [width, setWidth] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const edgeRef = useRef(0);

  const shownMs = draggedMs ?? Math.min(positionMs, durationMs);
  const position = format.duration(shownMs);
  const duration = format.duration(durationMs);
  const levels = outline(waveform, barsIn(width));

  // `locationX` is reliable only for the first touch: Android then measures it from whatever lies beneath.
  const timeAt = ({ nativeEvent }: GestureResponderEvent) => {
    const share = (nativeEvent.pageX - edgeRef.current) / Math.max(width, 1);
    return Math.min(Math.max(share, 0), 1) * durationMs;
  };

  return (
    <View style={styles.bar}>
      <View
        accessible
        // iOS does not make `role="slider"` adjustable.
        accessibilityRole="adjustable"
        aria-label={t('audio.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(shownMs / 1000)}
        aria-valuetext={t('audio.positionOf', { position, duration })}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const step = Math.max(1000, durationMs / READER_STEPS);
          onSeek(shownMs + (actionName === 'increment' ? step : -step));
        }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          const { pageX, locationX } = event.nativeEvent;
          edgeRef.current = pageX - locationX;
          setDraggedMs(timeAt(event));
          // Keeps Android's scroll view from taking the drag.
          return true;
        }}
        onResponderMove={event => setDraggedMs(timeAt(event))}
        onResponderRelease={event => {
          onSeek(timeAt(event));
          setDraggedMs(null);
        }}
        onResponderTerminate={() => setDraggedMs(null)}
      >
        <Waveform
          levels={levels}
          lit={Math.round((levels.length * shownMs) / Math.max(durationMs, 1))}
          width={width}
        />
      </View>
      <View aria-hidden style={[styles.times, timeline]}>
        {Object.entries({ position, duration }).map(([name, time]) => (
          <AppText
            key={name}
            variant="caption"
            color="muted"
            style={styles.time}
          >
            {time}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  times: { justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'], userSelect: 'none' },
});
