import type { createSound } from 'react-native-nitro-sound';
import { TICK_MS, type Player } from '../ports/audio';

export function phonePlayer(
  sound: ReturnType<typeof createSound>,
  locate: (path: string) => string,
): Player {
  return {
    async start(path, { positionMs, speed }, events) {
      let cued = false;
      sound.setSubscriptionDuration(TICK_MS / 1000);
      // iOS stops reporting for good if its first tick finds no listener.
      sound.addPlayBackListener(({ currentPosition, duration }) => {
        // iOS also reports the very end when playback was only interrupted.
        if (cued && currentPosition < duration) {
          events.onProgress(currentPosition);
        }
      });
      sound.addPlaybackEndListener(() => events.onEnd());
      // A clip cannot be loaded without playing it, so the cue comes second.
      await sound.startPlayer(locate(path));
      if (positionMs > 0) await sound.seekToPlayer(positionMs);
      await sound.setPlaybackSpeed(speed);
      cued = true;
    },
    async pause() {
      await sound.pausePlayer();
    },
    async resume({ positionMs, speed }) {
      await sound.seekToPlayer(positionMs);
      await sound.resumePlayer();
      await sound.setPlaybackSpeed(speed);
    },
    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    async setSpeed(speed) {
      await sound.setPlaybackSpeed(speed);
    },
    async stop() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
