import type { createSound } from 'react-native-nitro-sound';
import { TICK_MS, type Recorder } from '../ports/audio';

const FORMAT = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

export function phoneRecorder(
  sound: ReturnType<typeof createSound>,
  locate: (path: string) => string,
): Recorder {
  return {
    async start(path, onTick) {
      sound.setSubscriptionDuration(TICK_MS / 1000);
      sound.addRecordBackListener(tick =>
        onTick({
          positionMs: tick.currentPosition,
          decibels: tick.currentMetering ?? -160,
        }),
      );
      await sound.startRecorder(locate(path), FORMAT, true);
    },
    async pause() {
      await sound.pauseRecorder();
    },
    async resume() {
      await sound.resumeRecorder();
    },
    async stop() {
      sound.removeRecordBackListener();
      try {
        await sound.stopRecorder();
      } catch (error) {
        // On Android a failed stop leaves the tick timer running, and only an idle stop ends it.
        await sound.stopRecorder();
        throw error;
      }
    },
  };
}
