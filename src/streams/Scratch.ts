import { newTempPath } from '../model/paths';
import type { PrivateFiles } from '../ports/files';

/** The temporary files of one job. */
export class Scratch {
  private readonly paths = new Set<string>();

  constructor(private readonly files: PrivateFiles) {}

  newPath(extension: string): string {
    const path = newTempPath(extension);
    this.paths.add(path);
    return path;
  }

  /** Never rejects, since the next launch removes what is left. */
  async remove(path: string): Promise<void> {
    this.paths.delete(path);
    await this.files.remove(path).catch(() => undefined);
  }

  async moveOut(path: string, to: string): Promise<void> {
    if (this.paths.has(path)) await this.files.move(path, to);
    this.paths.delete(path);
  }

  async clear(): Promise<void> {
    for (const path of this.paths) await this.remove(path);
  }
}
