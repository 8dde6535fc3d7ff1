export interface PickedFile {
  /** As the user knows it. Never use it as a path. */
  readonly name: string;
  /** Brings the file into the private folder, once. The target must not exist. */
  copyTo(path: string): Promise<void>;
  /** Drops any copy that the system made for the app. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Empty when the user cancels. */
  pick(): Promise<PickedFile[]>;
}
