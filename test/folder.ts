import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function makeFolder() {
  return mkdtempSync(join(tmpdir(), 'privacy-notes-'));
}

export function removeFolder(folder: string) {
  rmSync(folder, { recursive: true, force: true });
}

/** Every file's bytes, one character each. */
export function bytesIn(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(name => join(folder, name))
    .filter(path => statSync(path).isFile())
    .map(path => readFileSync(path, 'latin1'))
    .join('\n');
}
