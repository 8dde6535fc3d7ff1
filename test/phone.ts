import { listenForAlarms } from '../src/notebook/listenForAlarms';
import { openNotebook } from '../src/notebook/open';
import { fakeAlarms } from './fakes/alarms';
import { fakeAudio } from './fakes/audio';
import { fakeBackButton } from './fakes/backButton';
import { fakeClock } from './fakes/clock';
import { fakeCrypto } from './fakes/crypto';
import { fakeDisplay } from './fakes/display';
import { fakeFilePicker } from './fakes/filePicker';
import { fakeFiles } from './fakes/files';
import { fakeFolders } from './fakes/folders';
import { fakeLifecycle } from './fakes/lifecycle';
import { fakeLinks } from './fakes/links';
import { FakeMomentPicker } from './fakes/MomentPicker';
import { fakeScreenEdges } from './fakes/screenEdges';
import { fakeShareSheet } from './fakes/shareSheet';
import { fakeSql } from './fakes/sql';
import { fakeSystemSettings } from './fakes/systemSettings';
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
  const clock = fakeClock();
  const files = fakeFiles(folder);
  const lasting = {
    alarms: fakeAlarms(clock),
    clock,
    crypto: fakeCrypto(),
    filePicker: fakeFilePicker(files),
    files,
    folders: fakeFolders(folder),
    links: fakeLinks(),
    locale: () => phone.locale,
    MomentPicker: FakeMomentPicker,
    shareSheet: fakeShareSheet(),
    systemSettings: fakeSystemSettings(),
  };

  function startProcess() {
    const lifecycle = fakeLifecycle();
    const services = {
      ...lasting,
      audio: fakeAudio({ files, clock, lifecycle }),
      backButton: fakeBackButton(),
      display: fakeDisplay(),
      lifecycle,
      screenEdges: fakeScreenEdges(),
      sql: fakeSql(folder),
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
