/** A folder outside the app, open until it is released. */
export interface ChosenFolder {
  list(): Promise<string[]>;
  writeText(name: string, text: string): Promise<void>;
  /** Copies a private file without passing it through JavaScript memory. */
  writeCopy(name: string, privatePath: string): Promise<void>;
  /** The reverse of `writeCopy`. The private file must not exist. */
  readCopy(name: string, privatePath: string): Promise<void>;
  /** Succeeds when the file is already gone. */
  remove(name: string): Promise<void>;
  release(): Promise<void>;
}

export interface Folders {
  /** Null when the user cancels or the system refuses access. */
  choose(): Promise<ChosenFolder | null>;
}

/** For a failed write to any file, since the phone gives its own words and no code. */
export function meansNoRoom(error: unknown): boolean {
  return /ENOSPC|no space|enough space|out of space|quota/i.test(String(error));
}
