import { Mutex } from 'async-mutex';
import type { i18n } from 'i18next';
import { createAudio, type Audio } from '../audio';
import type { ClipVault } from '../audio/vault';
import { createBackups, type Backups } from '../backup';
import { openStaging, type OpenStaging } from '../backup/staging/staging';
import { createCapture, type Capture } from '../capture/capture';
import { createDrafts, type Drafts } from '../editing/drafts';
import { createExporter, type Exporter } from '../export/exporter';
import { followLocale } from '../i18n';
import { displayTitle } from '../i18n/format';
import { createImporter, type Importer } from '../import/importer';
import { createKeyring } from '../lock/keyring';
import { loadLock, type Lock } from '../lock/lock';
import { createSealingVault } from '../lock/vault';
import type { Services } from '../ports/services';
import { createReminders, type ReminderService } from '../reminders/reminders';
import type { NoteStore } from '../store/NoteStore';
import { openStore } from '../store/open';
import { wordingFor } from './wording';

/** The open store and every capability built on it. */
export interface Notebook {
  readonly services: Services;
  readonly i18n: i18n;
  readonly store: NoteStore;
  readonly drafts: Drafts;
  readonly vault: ClipVault;
  /** A backup, restore or import holds it. Whatever deletes clips, scrubs or changes the lock waits for it. */
  readonly gate: Mutex;
  readonly stage: OpenStaging;
  readonly backups: Backups;
  readonly importer: Importer;
  readonly audio: Audio;
  readonly capture: Capture;
  readonly exporter: Exporter;
  readonly reminders: ReminderService;
  readonly lock: Lock;
}

/** Starts no work of its own, because Android also runs it without a screen. */
export async function assembleNotebook(services: Services): Promise<Notebook> {
  const { alarms, clock, crypto, files, lifecycle, sql } = services;
  const i18n = wordingFor(services);
  await followLocale(i18n, services.locale());
  const keyring = createKeyring(crypto);
  const { sealer } = keyring;
  const store = await openStore({ sql, clock, sealer });
  const drafts = createDrafts(store.notes, clock);
  const reminders = createReminders({
    store,
    alarms: {
      ...alarms,
      requestAccess: () => lock.errand(() => alarms.requestAccess()),
    },
    clock,
    i18n,
    hideTitles: () => Promise.resolve(lock.state.getState().guardsApp),
  });
  const vault = createSealingVault({
    crypto,
    sealer,
    files,
    notes: store.notes,
  });
  const gate = new Mutex();
  const transfers = { clock, crypto, files, store, drafts, vault, gate };
  const microphone = {
    ...services.audio.microphone,
    request: () => lock.errand(() => services.audio.microphone.request()),
  };
  const audio = createAudio({
    devices: { ...services.audio, microphone },
    display: services.display,
    clock,
    files,
    lifecycle,
    store,
    drafts,
    vault,
    gate,
    onErrand: () => lock.onErrand(),
    t: i18n.t,
  });
  const lock: Lock = await loadLock({
    ...transfers,
    keyring,
    audio,
    reminders,
  });
  const exporter = createExporter({
    drafts,
    notes: store.notes,
    vault,
    titleOf: note => displayTitle(i18n.t, note),
  });
  const capture = createCapture(services.links, drafts);
  const stage: OpenStaging = origin => openStaging(transfers, origin);
  return {
    services,
    i18n,
    store,
    drafts,
    vault,
    gate,
    stage,
    backups: createBackups(transfers),
    importer: createImporter({ ...services, store, stage, t: i18n.t }),
    audio,
    capture,
    exporter,
    reminders,
    lock,
  };
}
