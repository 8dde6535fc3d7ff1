import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function makeFolder() {
  return mkdtempSync(join(tmpdir(), 'privacy-notes-'));
}

export function removeFolder(folder: string) {
  rmSync(folder, { recursive: true, force: true });
}
