import { utf8fromString } from '@exodus/bytes/utf8.js';

/** The last entry of a backup: the checksums of all others, as `sha256sum` writes them. */
export class Manifest {
  private readonly lines: string[] = [];

  add(name: string, digest: string): void {
    this.lines.push(`${digest}  ${name}\n`);
  }

  bytes(): Uint8Array {
    return utf8fromString(this.lines.join(''));
  }
}
