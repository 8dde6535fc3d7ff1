import type { createSound } from 'react-native-nitro-sound';
import type Permissions from 'react-native-permissions';
import type { AudioDevices } from '../ports/audio';
import { phonePlayer } from './player';
import { phoneRecorder } from './recorder';
import type { Spec } from './specs/NativeAudioSession';

interface AudioLibraries {
  readonly sound: ReturnType<typeof createSound>;
  readonly session: Spec;
  readonly permissions: typeof Permissions;
  readonly os: string;
  /** The private folder, as a plain path. */
  readonly root: string;
}

export function phoneAudio({
  sound,
  session,
  permissions,
  os,
  root,
}: AudioLibraries): AudioDevices {
  const locate = (path: string) => `${root}/${path}`;
  const { ANDROID, IOS } = permissions.PERMISSIONS;
  const access = os === 'ios' ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO;

  return {
    microphone: {
      request: async () => (await permissions.request(access)) === 'granted',
      allowed: async () => (await permissions.check(access)) === 'granted',
    },
    recorder: phoneRecorder(sound, locate),
    player: phonePlayer(sound, locate),
    focus: {
      claim: purpose => session.claim(purpose === 'record'),
      abandon: () => session.abandon(),
      onLost(listener) {
        const subscriptions = [
          session.onInterrupted(() => listener('call')),
          session.onHidden(() => listener('background')),
        ];
        return () => subscriptions.forEach(each => each.remove());
      },
    },
    async durationOf(path) {
      const ms = Math.round(await session.measure(locate(path)));
      return ms > 0 ? ms : null;
    },
  };
}
