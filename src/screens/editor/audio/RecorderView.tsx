import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SHORTEST_MS, type RecordingState } from '../../../audio/recording';
import { AppText } from '../../../components/AppText';
import { Dot } from '../../../components/Dot';
import { IconButton } from '../../../components/IconButton';
import { useToastClearance } from '../../../context/feedback';
import { useNotebook } from '../../../context/notebook';
import { useFormat } from '../../../i18n/format';
import { spacing, useTheme } from '../../../theme';
import { LiveLevels } from './LiveLevels';

const MAIN_BUTTON = 96;
const SIDE_BUTTON = 56;

interface Props {
  state: RecordingState;
  onRecord: () => void;
}

export function RecorderView({
  state: { phase, elapsedMs, levels, refusal },
  onRecord,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { recording } = useNotebook().audio;
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const [controlsHeight, setControlsHeight] = useState(0);
  useToastClearance(sideways ? 0 : (controlsHeight + MAIN_BUTTON) / 2);
  const live = phase === 'recording';
  const paused = phase === 'paused';
  const begun = live || paused || phase === 'saving';
  const ready = (live || paused) && elapsedMs >= SHORTEST_MS;

  return (
    <View style={[styles.recorder, sideways && styles.sideways]}>
      <View style={styles.display}>
        <AppText
          role="timer"
          variant="display"
          maxFontSizeMultiplier={1.2}
          style={styles.timer}
        >
          {format.duration(elapsedMs)}
        </AppText>
        <View style={styles.phase}>
          {live && <Dot color={colors.error} size={8} />}
          <AppText
            variant="detail"
            color={live ? 'error' : 'muted'}
            style={styles.phaseName}
          >
            {refusal ? null : t(`audio.phase.${phase}`)}
          </AppText>
        </View>
        <LiveLevels levels={levels} live={live} />
      </View>
      <View
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
        style={styles.controls}
      >
        <View style={styles.side}>
          {begun && (
            <IconButton
              variant="raised"
              size={SIDE_BUTTON}
              icon={paused ? 'audio' : 'pause'}
              label={t(paused ? 'audio.resume' : 'audio.pause')}
              disabled={!ready}
              onPress={() =>
                void (paused ? recording.resume() : recording.pause())
              }
            />
          )}
        </View>
        <IconButton
          variant="danger"
          size={MAIN_BUTTON}
          icon={begun ? 'stop' : 'audio'}
          label={t(begun ? 'audio.stop' : 'audio.record')}
          disabled={phase !== 'idle' && !ready}
          onPress={begun ? () => void recording.stop() : onRecord}
        />
        <View style={styles.side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1, paddingHorizontal: spacing.lg },
  sideways: { flexDirection: 'row' },
  display: {
    flexGrow: 3,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  timer: { fontVariant: ['tabular-nums'] },
  phase: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  phaseName: { flexShrink: 1, textAlign: 'center' },
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { width: SIDE_BUTTON },
});
