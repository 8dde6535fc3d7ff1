import { TICK_MS, type Cue, type Player } from '../../../src/ports/audio';
import { readWholeFile } from '../files';

const speaker = document.body.appendChild(new Audio());
let ticker: ReturnType<typeof setInterval> | undefined;

async function load(element: HTMLAudioElement, path: string): Promise<void> {
  const file = await readWholeFile(path);
  await new Promise((resolve, reject) => {
    if (file.size === 0) throw new Error(`${path} is missing or empty`);
    element.onloadedmetadata = resolve;
    element.onerror = () => reject(new Error(`${path} does not play`));
    element.src = URL.createObjectURL(file);
  });
}

function unload(element: HTMLAudioElement): void {
  URL.revokeObjectURL(element.src);
  element.removeAttribute('src');
  element.load();
}

function playFrom({ positionMs, speed }: Partial<Cue>): Promise<void> {
  if (positionMs !== undefined) speaker.currentTime = positionMs / 1000;
  if (speed !== undefined) speaker.playbackRate = speed;
  return speaker.play();
}

export const browserPlayer: Player = {
  async start(path, cue, events) {
    await load(speaker, path);
    speaker.onended = () => events.onEnd();
    await playFrom(cue);
    ticker = setInterval(() => {
      if (!speaker.paused) events.onProgress(speaker.currentTime * 1000);
    }, TICK_MS);
  },
  pause: () => Promise.resolve(speaker.pause()),
  resume: playFrom,
  seek: positionMs => playFrom({ positionMs }),
  setSpeed: speed => playFrom({ speed }),
  stop() {
    clearInterval(ticker);
    return Promise.resolve(unload(speaker));
  },
};

export async function durationOf(path: string): Promise<number | null> {
  const probe = new Audio();
  try {
    await load(probe, path);
    if (probe.duration === Infinity) {
      // A streamed WebM states no length until its end has been reached.
      probe.currentTime = Number.MAX_SAFE_INTEGER;
      await new Promise(resolve => (probe.onseeked = probe.onerror = resolve));
    }
    return Number.isFinite(probe.duration)
      ? Math.round(probe.duration * 1000) || null
      : null;
  } catch {
    return null;
  } finally {
    unload(probe);
  }
}
