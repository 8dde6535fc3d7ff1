import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { SKIP_MS } from '../../../audio/playback';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useFeedback } from '../../../context/feedback';
import { useNotebook } from '../../../context/notebook';
import { useFormat } from '../../../i18n/format';
import type { Clip } from '../../../model/note';
import { radii, spacing, themedSheet } from '../../../theme';
import { SeekBar } from './SeekBar';
import { useTimeline } from './timeline';

interface Props {
  noteId: string;
  /** Fixed for the life of the component. */
  clip: Clip;
  onRecord: () => void;
}

export function PlayerView({ noteId, clip, onRecord }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const timeline = useTimeline();
  const { width, height } = useWindowDimensions();
  const { confirm } = useFeedback();
  const { audio } = useNotebook();
  const [playback] = useState(() => audio.playback(noteId, clip));
  const { playing, positionMs, speed, fault } = useStore(playback.state);
  useEffect(() => playback.attach(), [playback]);

  async function rerecord() {
    void playback.stop();
    const confirmed = await confirm({
      title: t('audio.rerecord.title'),
      message: t('audio.rerecord.message'),
      confirmLabel: t('audio.rerecord.action'),
      danger: true,
    });
    if (confirmed) onRecord();
  }

  const disabled = fault === 'missing';
  const skipButton = (way: 'skipBack' | 'skipForward', ms: number) => (
    <IconButton
      variant="raised"
      size={56}
      icon={way}
      label={t(`audio.${way}`, { count: SKIP_MS / 1000 })}
      disabled={disabled}
      onPress={() => void playback.skip(ms)}
    />
  );

  return (
    <>
      {fault && <Banner message={t(`audio.fault.${fault}`)} />}
      <View style={[styles.card, width > height && timeline]}>
        <SeekBar
          waveform={clip.waveform}
          durationMs={clip.durationMs}
          positionMs={positionMs}
          onSeek={ms => void playback.seek(ms)}
        />
        <View style={[styles.transport, timeline]}>
          {skipButton('skipBack', -SKIP_MS)}
          <IconButton
            variant="filled"
            size={80}
            icon={playing ? 'pause' : 'play'}
            label={t(playing ? 'audio.pause' : 'audio.play')}
            disabled={disabled}
            onPress={() => void (playing ? playback.pause() : playback.play())}
          />
          {skipButton('skipForward', SKIP_MS)}
        </View>
      </View>
      <View style={styles.options}>
        <Button
          variant="tonal"
          icon="speed"
          label={t('audio.speed', { speed: format.number(speed) })}
          aria-label={t('audio.speedName', { speed: format.number(speed) })}
          onPress={() => void playback.changeSpeed()}
          style={styles.speed}
        />
        <Button
          variant="tonal"
          icon="audio"
          label={t('audio.rerecord.action')}
          onPress={() => void rerecord()}
        />
      </View>
    </>
  );
}

const useStyles = themedSheet(colors => ({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  transport: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    padding: spacing.md,
  },
  speed: { minWidth: 112 },
}));
