import type { Draft } from '../editing/Draft';
import type { Drafts } from '../editing/drafts';
import { newId } from '../model/id';
import type { AudioBody } from '../model/note';
import { clipPath } from '../model/paths';
import type { AudioDevices } from '../ports/audio';
import type { Display } from '../ports/display';
import type { Clips } from '../store/NoteStore';
import { createMeter, type Reading } from './meter';
import type { ClipVault } from './vault';

export type AudioDraft = Draft<AudioBody>;

export interface TakeNeeds {
  readonly devices: AudioDevices;
  readonly display: Display;
  readonly clips: Clips;
  readonly drafts: Drafts;
  readonly vault: ClipVault;
}

export class MicrophoneBusy extends Error {}

/** One recording on its way into a note. It has a file of its own, so the clip that it replaces is never at risk. */
export class LiveTake {
  readonly file = `${newId()}.m4a`;
  private readonly meter = createMeter();

  constructor(
    private readonly needs: TakeNeeds,
    readonly draft: AudioDraft,
  ) {}

  async begin(onReading: (reading: Reading) => void): Promise<void> {
    const { devices, display, clips } = this.needs;
    const { file } = this;
    if (!(await devices.focus.claim('record'))) throw new MicrophoneBusy();
    try {
      // Listed first, so that the next launch knows whose take it was.
      await clips.begin({ file, noteId: this.draft.id });
      await devices.recorder.start(clipPath(file), tick =>
        onReading(this.meter.read(tick)),
      );
      display.keepOn(true);
    } catch (error) {
      await Promise.allSettled([this.releaseDevices()]);
      await Promise.allSettled([clips.discard(file)]);
      throw error;
    }
  }

  /** Throws unless the take has reached the draft, which retries a failed save by itself. */
  async end(): Promise<void> {
    const { devices, clips, vault } = this.needs;
    const { draft } = this;
    await this.releaseDevices();
    const durationMs = await devices.durationOf(clipPath(this.file));
    if (durationMs === null) throw new Error('The take does not play');

    const file = await vault.keep(draft.id, this.file);
    const clip = { file, durationMs, waveform: this.meter.waveform() };
    const replaced = draft.state.getState().body.clip;
    draft.edit(body => ({ ...body, clip }));

    // A save discards only the stored clip. Of these, the ledger spares the one that the note holds.
    const loose = [...new Set([this.file, file, replaced?.file ?? file])];
    const tidy = () =>
      Promise.allSettled(loose.map(name => clips.discard(name)));
    if (await draft.flush()) await tidy();
    else void this.savedOrDeleted().then(tidy);
  }

  private savedOrDeleted(): Promise<void> {
    const { draft } = this;
    return new Promise(resolve => {
      const stop = this.needs.drafts.failure.subscribe(() => {
        if (draft.state.getState().failure && !draft.isClosed) return;
        stop();
        resolve();
      });
    });
  }

  private async releaseDevices(): Promise<void> {
    const { devices, display } = this.needs;
    try {
      await devices.recorder.stop();
    } finally {
      display.keepOn(false);
      await devices.focus.abandon();
    }
  }
}
