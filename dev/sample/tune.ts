import { newId } from '../../src/model/id';
import type { Clip } from '../../src/model/note';
import { clipPath } from '../../src/model/paths';
import type { PrivateFiles } from '../../src/ports/files';

const RATE = 8000;
const SAMPLES_PER_NOTE = RATE / 2;
const BARS = 96;
const HEADER_BYTES = 44;
/** Semitones above middle C. */
const MELODY = [
  0, 4, 7, 9, 7, 4, 2, 4, 0, 4, 7, 12, 9, 7, 9, 12, 14, 12, 9, 7, 4, 2, 4, 0,
];
const LENGTH = MELODY.length * SAMPLES_PER_NOTE;

function loudnessAt(sample: number): number {
  const phrase = 0.7 + 0.3 * Math.sin((sample / RATE) * 1.6);
  return (
    phrase * Math.exp((-2.5 * (sample % SAMPLES_PER_NOTE)) / SAMPLES_PER_NOTE)
  );
}

function tuneAsWav(): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + 2 * LENGTH);
  const view = new DataView(bytes.buffer);
  const text = new TextEncoder();
  bytes.set(text.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(text.encode('WAVEfmt '), 8);
  // The chunk's length, PCM in one channel, the two rates, and two bytes of 16 bits a sample.
  [16, 0x1_0001, RATE, 2 * RATE, 0x10_0002].forEach((field, index) =>
    view.setUint32(16 + 4 * index, field, true),
  );
  bytes.set(text.encode('data'), 36);
  view.setUint32(40, 2 * LENGTH, true);

  for (let sample = 0; sample < LENGTH; sample++) {
    const hertz =
      261.63 * 2 ** (MELODY[Math.floor(sample / SAMPLES_PER_NOTE)]! / 12);
    const wave = Math.sin(
      (2 * Math.PI * hertz * (sample % SAMPLES_PER_NOTE)) / RATE,
    );
    view.setInt16(
      HEADER_BYTES + 2 * sample,
      12_000 * loudnessAt(sample) * wave,
      true,
    );
  }
  return bytes;
}

/** A browser can only record in real time, so the sample's clip is computed, as a WAV file. */
export async function storeTune(files: PrivateFiles): Promise<Clip> {
  const file = `${newId()}.wav`;
  await files.append(clipPath(file), tuneAsWav());
  return {
    file,
    durationMs: (1000 * LENGTH) / RATE,
    waveform: Array.from({ length: BARS }, (_, bar) =>
      Math.round(100 * loudnessAt((bar * LENGTH) / BARS)),
    ),
  };
}
