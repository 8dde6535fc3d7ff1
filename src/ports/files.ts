/** The app's private folder. Paths are relative to it, and its audio and temporary folders always exist. */
export interface PrivateFiles {
  list(folder: string): Promise<string[]>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The range must lie inside the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if it is missing. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** The target must not exist. */
  copy(from: string, to: string): Promise<void>;
  /** The target must not exist. */
  move(from: string, to: string): Promise<void>;
  /** Succeeds when the file is already gone. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
