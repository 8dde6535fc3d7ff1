import type { TFunction } from 'i18next';
import { faultOf } from '../backup/faults';
import { isBackup } from '../backup/format';
import type { Tally } from '../backup/staging/arrival';
import type { OpenStaging, Staging } from '../backup/staging/staging';
import type { AudioDevices } from '../ports/audio';
import type { PickedFile } from '../ports/filePicker';
import type { Services } from '../ports/services';
import type { NoteStore } from '../store/NoteStore';
import type { Watch } from '../streams/watch';
import { startOf, type Entry, type StoredEntry } from './entry';
import { Intake } from './Intake';
import { Origins } from './Origins';
import { Pace } from './Pace';
import { readFiles } from './readFiles';
import { Reading } from './Reading';
import { reasonOf, Refused, type Remark } from './remarks';
import { packBackup } from './repacked';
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
  /** Called before a file is compared with a locked note. False cancels the import. */
  readonly openLock: () => Promise<boolean>;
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

  return async ({ picked, colors, confirm, restore, openLock, ...watch }) => {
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
      const intake = new Intake({ ...parts, openLock });
      const workshop = { now, pace, spool, sql, untitled: untitledNames(t) };
      const reading = new Reading(workshop, note => intake.take(note));
      await readFiles(copies, reading);
      const tally = await staging.tally();
      const findings = {
        ...tally,
        known: tally.known + intake.changedSince,
        apps: [...reading.apps],
        remarks: unreadable.concat(reading.remarks, intake.remarks),
      };
      return { findings, backup: reading.backup };
    }

    const repack = (backup: readonly Entry[]) =>
      spool
        .write('', sink => packBackup(backup, sink))
        .catch((error: unknown) => {
          throw new Refused(reasonOf(error));
        });

    const restoreFrom = async ({ path }: StoredEntry): Promise<Outcome> => ({
      kind: (await restore(path)) ? 'restored' : 'declined',
    });

    let staging: Staging | undefined;
    try {
      const copies = await copyIn();
      await pace.rest();
      const only = picked.length === 1 ? copies[0] : undefined;
      if (only && isBackup(await startOf(only))) return await restoreFrom(only);
      staging = await stage('import');
      const { findings, backup } = await find(copies, staging);
      if (only && backup) {
        // The restore needs the gate that this staging holds.
        await staging.close();
        return await restoreFrom(await repack(backup));
      }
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
