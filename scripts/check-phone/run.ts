import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ANDROID_PERMISSIONS } from '../../src/model/permissions';
import {
  androidFileFaults,
  backupFaults,
  dependencyFaults,
  permissionFaults,
} from './android';
import { bundleFaults, megabytes } from './bundle';
import { iosFileFaults, iosPrivacyFaults } from './ios';
import { readProject } from './project';
import { buildBundle, linkedLibraries, runCodegen } from './tools';

function report(check: string, faults: readonly string[] = []): void {
  console.log(`${faults.length ? 'FAIL' : 'ok  '} ${check}`);
  for (const fault of new Set(faults)) console.log(`       ${fault}`);
  if (faults.length) process.exitCode = 1;
}

const project = readProject();
const libraries = linkedLibraries();
report(
  `Android permissions, with ${libraries.length} linked libraries`,
  permissionFaults(project, libraries, ANDROID_PERMISSIONS),
);
report('Android backups', backupFaults(project));
report('Android files and resources', androidFileFaults(project));
report('Android dependencies', dependencyFaults(project));
report('iOS permissions and privacy manifest', iosPrivacyFaults(project));
report('iOS files and assets', iosFileFaults(project));

const scratch = mkdtempSync(join(tmpdir(), 'check-phone-'));
try {
  runCodegen(scratch);
  report('Codegen');
  for (const platform of ['Android', 'iOS']) {
    const bundle = buildBundle(platform.toLowerCase(), scratch);
    report(
      `${platform} bundle: ${bundle.modules.length} modules, ${megabytes(bundle.bytecodeBytes)} of bytecode`,
      bundleFaults(bundle),
    );
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
