/** A file that plays is this text with a length. */
export const playable = durationMs => Buffer.from(`mdat moov ${durationMs}`);

export const ROOT = '/data/notebook';

/** react-native-nitro-sound 0.2.19, with the quirks that its Kotlin and Swift sources show. */
export function fakeSound(files, os) {
  const android = os === 'android';
  const listeners = {};
  const state = {
    recorder: null,
    player: null,
    ticking: false,
    leakedRecorders: 0,
    tickMs: 60,
    /** Set to 'start', 'stop' or 'stop after writing' to fail that call once. */
    failNext: null,
  };
  let lastUri = 'recorder already stopped';
  let rememberedSpeed = 1;

  function inside(path) {
    if (!path.startsWith(`${ROOT}/`)) throw new Error(`Bad path: ${path}`);
    return path.slice(ROOT.length + 1);
  }

  async function measure(path) {
    const size = await files.size(inside(path));
    const bytes = size ? await files.read(inside(path), 0, size) : [];
    return Number(/moov (\d+)$/.exec(Buffer.from(bytes).toString())?.[1] ?? 0);
  }

  function failIfAsked(step) {
    if (state.failNext !== step) return;
    state.failNext = null;
    throw new Error(`${step} failed.`);
  }

  const withPlayer = change => async value => {
    if (!state.player) throw new Error('No player instance');
    change(state.player, value);
  };

  function reportEnd() {
    const { duration } = state.player;
    state.player.playing = false;
    listeners.play?.({ duration, currentPosition: duration });
    listeners.end?.({ duration, currentPosition: duration });
  }

  const library = {
    setSubscriptionDuration: seconds => (state.tickMs = seconds * 1000),
    addRecordBackListener: listener => (listeners.record = listener),
    removeRecordBackListener: () => delete listeners.record,
    addPlayBackListener: listener => (listeners.play = listener),
    removePlayBackListener: () => delete listeners.play,
    addPlaybackEndListener: listener => (listeners.end = listener),
    removePlaybackEndListener: () => delete listeners.end,

    async startRecorder(path, format, metering) {
      if (state.recorder) state.leakedRecorders += 1;
      await files.append(inside(path), Buffer.from('mdat '));
      failIfAsked('start');
      state.recorder = { path, format, metering, ms: 0, skew: 0, on: true };
      state.ticking = true;
      return `file://${path}`;
    },
    async pauseRecorder() {
      if (!android && !state.recorder?.on) throw new Error('Not recording');
      if (state.recorder) state.recorder.on = false;
      state.ticking = false;
    },
    async resumeRecorder() {
      if (state.recorder?.on) throw new Error('Already recording');
      if (state.recorder) state.recorder.on = true;
      state.ticking = true;
    },
    async stopRecorder() {
      const { recorder } = state;
      state.recorder = null;
      if (recorder) {
        if (android && recorder.ms < 500) throw new Error('stop failed.');
        failIfAsked('stop');
        const index = Buffer.from(`moov ${recorder.ms}`);
        // On a full disk iOS reports success, and leaves a file that does not play.
        await files.append(inside(recorder.path), index).catch(error => {
          if (android) throw error;
        });
        failIfAsked('stop after writing');
        lastUri = `file://${recorder.path}`;
        listeners.record?.({ currentPosition: recorder.ms + state.tickMs });
      }
      state.ticking = false;
      return lastUri;
    },

    async startPlayer(path) {
      const duration = await measure(path);
      if (!duration) throw new Error('MediaPlayer error: what=1');
      state.player = {
        duration,
        position: 0,
        playing: true,
        speed: android ? 1 : rememberedSpeed,
        reports: android || 'play' in listeners,
      };
      listeners.play?.({ duration, currentPosition: 0 });
    },
    stopPlayer: async () => void (state.player = null),
    pausePlayer: withPlayer(player => (player.playing = false)),
    resumePlayer: withPlayer(player => (player.playing = true)),
    seekToPlayer: withPlayer((player, ms) => (player.position = ms)),
    setPlaybackSpeed: withPlayer((player, speed) => {
      player.speed = rememberedSpeed = speed;
      player.playing ||= android;
    }),
  };

  function tick(decibels) {
    const { recorder, player, tickMs } = state;
    if (recorder?.on) recorder.ms += tickMs;
    if (state.ticking) {
      listeners.record?.({
        currentPosition: recorder ? recorder.ms + recorder.skew : 0,
        currentMetering: recorder?.metering ? decibels : 0,
      });
    }
    if (!player?.playing) return;
    player.position += tickMs * player.speed;
    if (!player.reports) return;
    const { duration, position } = player;
    if (position >= duration) reportEnd();
    else listeners.play?.({ duration, currentPosition: position });
  }

  /** Android carries on with silence. iOS falls quiet, and reports playback as finished. */
  function interrupt() {
    if (android) return;
    if (state.recorder) state.recorder.on = state.ticking = false;
    if (state.player?.playing) reportEnd();
  }

  return { library, state, measure, tick, interrupt };
}
