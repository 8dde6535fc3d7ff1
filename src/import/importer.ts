import type { TFunction } from 'i18next';
import { faultOf } from '../backup/faults';
import type { Watch } from '../backup/fileStreams';
import { isBackup } from '../backup/format';
import type { Tally } from '../backup/staging/arrival';
import type { OpenStaging, Staging } from '../backup/staging/staging';
import type { AudioDevices } from '../ports/audio';
import type { PickedFile } from '../ports/filePicker';
import type { Services } from '../ports/services';
import type { NoteStore } from '../store/NoteStore';
import { startOf, type StoredEntry } from './entry';
import { Intake } from './Intake';
import { Origins } from './Origins';
import { Pace } from './Pace';
import { readFiles } from './readFiles';
import { Reading } from './Reading';
import type { Remark } from './remarks';
import { Spool } from './Spool';
import { untitledNames } from './wording';

export interface Findings extends Tally {
  readonly apps: readonly string[];
  readonly remarks: readonly Remark[];
}

interface ImportRequest extends Watch {
  readonly picked: readonly PickedFile[];
  /** New categories take these in turn. */
  readonly colors: readonly string[];
  /** Asked before anything is written, and only if there is something to add. */
  readonly confirm: (findings: Findings) => Promise<boolean>;
  /** Is handed one of our own backups, whose file lasts until it resolves. */
  readonly restore: (path: string) => Promise<boolean>;
}

export type Outcome =
  | { readonly kind: 'imported' | 'nothingToAdd'; readonly findings: Findings }
  | { readonly kind: 'restored' }
  | { readonly kind: 'declined' };

/** All or nothing. It rejects with `Refused` past the limit on notes, or with what `faultOf` names. */
export type Importer = (request: ImportRequest) => Promise<Outcome>;

interface Needs extends Pick<Services, 'clock' | 'crypto' | 'files' | 'sql'> {
  readonly audio: Pick<AudioDevices, 'durationOf'>;
  readonly store: Pick<NoteStore, 'settings' | 'transfer'>;
  readonly stage: OpenStaging;
  readonly t: TFunction;
}

export function createImporter(needs: Needs): Importer {
  const { audio, clock, crypto, files, sql, store, stage, t } = needs;

  return async ({ picked, colors, confirm, restore, ...watch }) => {
    const pace = new Pace(clock, watch);
    const spool = new Spool(files, pace);
    const unreadable: Remark[] = [];

    async function copyIn(): Promise<StoredEntry[]> {
      const copies = [];
      for (const { name, copyTo } of picked) {
        await pace.rest();
        try {
          copies.push(await spool.take(name, copyTo));
        } catch (error) {
          if (faultOf(error) === 'full') throw error;
          unreadable.push({ name, reason: { key: 'unreadable' } });
        }
      }
      return copies;
    }

    async function find(copies: StoredEntry[], staging: Staging) {
      const now = clock.now();
      const { keepDeleted } = await store.settings.get();
      const origins = new Origins(crypto, await store.transfer.outlines());
      const parts = { staging, origins, audio, colors, keepDeleted, now };
      const intake = new Intake(parts);
      const workshop = { now, pace, spool, sql, untitled: untitledNames(t) };
      const reading = new Reading(workshop, note => intake.take(note));
      await readFiles(copies, reading);
      const tally = await staging.tally();
      return {
        ...tally,
        known: tally.known + intake.changedSince,
        apps: [...reading.apps],
        remarks: unreadable.concat(reading.remarks, intake.remarks),
      };
    }

    let staging: Staging | undefined;
    try {
      const copies = await copyIn();
      await pace.rest();
      const [only] = copies;
      if (only && picked.length === 1 && isBackup(await startOf(only))) {
        return { kind: (await restore(only.path)) ? 'restored' : 'declined' };
      }
      staging = await stage('import');
      const findings = await find(copies, staging);
      // The room that the copies took may be needed for the notes.
      await spool.clear();
      await pace.rest();
      if (findings.added === 0) return { kind: 'nothingToAdd', findings };
      if (!(await confirm(findings))) return { kind: 'declined' };
      await staging.commit();
      return { kind: 'imported', findings };
    } finally {
      await staging?.close();
      await spool.clear();
      await Promise.allSettled(picked.map(file => file.release()));
    }
  };
}
