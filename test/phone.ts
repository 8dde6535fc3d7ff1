import { listenForAlarms } from '../src/notebook/listenForAlarms';
import { openNotebook } from '../src/notebook/open';
import { createFakeAlarms } from './fakes/alarms';
import { createFakeAudio } from './fakes/audio';
import { createFakeBackButton } from './fakes/backButton';
import { createFakeClock } from './fakes/clock';
import { createNodeCrypto } from './fakes/crypto';
import { createFakeFilePicker } from './fakes/filePicker';
import { createNodeFiles } from './fakes/files';
import { createFakeFolders } from './fakes/folders';
import { createFakeLifecycle } from './fakes/lifecycle';
import { createFakeLinks } from './fakes/links';
import { FakeMomentPicker } from './fakes/MomentPicker';
import { fakeScreenEdges } from './fakes/screenEdges';
import { createFakeShareSheet } from './fakes/shareSheet';
import { createNodeSql } from './fakes/sql';
import { createFakeSystemSettings } from './fakes/systemSettings';
import { makeFolder, removeFolder } from './folder';

const phones = new Set();

afterEach(async () => {
  for (const phone of phones) await phone.dispose();
});

/**
 * A phone with a fresh install. `services` is what the running process was
 * handed. The disk, the clock and the alarms outlive `kill`.
 */
export function createPhone() {
  const folder = makeFolder();
  const clock = createFakeClock();
  const files = createNodeFiles(folder);
  const lasting = {
    alarms: createFakeAlarms(clock),
    clock,
    crypto: createNodeCrypto(),
    filePicker: createFakeFilePicker(files),
    files,
    folders: createFakeFolders(folder),
    links: createFakeLinks(),
    locale: () => phone.locale,
    MomentPicker: FakeMomentPicker,
    shareSheet: createFakeShareSheet(),
    systemSettings: createFakeSystemSettings(),
  };

  function startProcess() {
    const lifecycle = createFakeLifecycle();
    const services = {
      ...lasting,
      audio: createFakeAudio({ files, clock, lifecycle }),
      backButton: createFakeBackButton(),
      lifecycle,
      screenEdges: fakeScreenEdges(),
      sql: createNodeSql(folder),
    };
    listenForAlarms(services);
    return services;
  }

  async function endProcess() {
    await phone.services.sql.kill();
    clock.dropTimers();
  }

  const phone = {
    folder,
    locale: 'en-US',
    services: startProcess(),
    notebook: () => openNotebook(phone.services),
    /** Ends the process with no chance to save, and starts another. */
    async kill() {
      await endProcess();
      phone.services = startProcess();
    },
    async dispose() {
      phones.delete(phone);
      await endProcess();
      removeFolder(folder);
    },
  };
  phones.add(phone);
  return phone;
}
