import { TICK_MS, type Recorder } from '../../../src/ports/audio';
import { browserClock } from '../clock';
import { callDisk } from '../disk/client';

const LONGEST_STEP_MS = 5000;

let live: { media: MediaRecorder; finish(): Promise<void> } | null = null;

function peakDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(-160, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

/** Chromium has no AAC encoder, so the MP4 holds Opus. As on a phone, a take plays only once it is stopped. */
export const browserRecorder: Recorder = {
  async start(path, onTick) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1 },
    });
    const media = new MediaRecorder(stream, {
      mimeType: 'audio/mp4',
      audioBitsPerSecond: 64_000,
    });
    const recorded = new Promise<Blob>(resolve => {
      media.ondataavailable = event => resolve(event.data);
    });
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    context.createMediaStreamSource(stream).connect(analyser);
    media.start();

    let positionMs = 0;
    let countedUntil = browserClock.now();
    const ticker = setInterval(() => {
      const now = browserClock.now();
      const passed = media.state === 'recording' ? now - countedUntil : 0;
      const reached = positionMs + passed;
      const decibels = peakDecibels(analyser);
      countedUntil = now;
      // Time that the panel skips passes in small steps, so "+1 hour" reaches the limit.
      while (positionMs < reached) {
        positionMs = Math.min(positionMs + LONGEST_STEP_MS, reached);
        onTick({ positionMs, decibels });
      }
    }, TICK_MS);

    live = {
      media,
      async finish() {
        clearInterval(ticker);
        media.stop();
        stream.getTracks().forEach(track => track.stop());
        await context.close();
        const bytes = await (await recorded).arrayBuffer();
        await callDisk('append', path, new Uint8Array(bytes));
      },
    };
  },
  pause: () => Promise.resolve(live?.media.pause()),
  resume: () => Promise.resolve(live?.media.resume()),
  async stop() {
    const ending = live;
    live = null;
    await ending?.finish();
  },
};
