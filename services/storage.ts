/** Small app-private text values, such as the settings. */
export interface KeyValueService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** App-private files, which hold the recovery copies. `name` has no directory part. */
export interface PrivateFileService {
  listFileNames(): Promise<readonly string[]>;
  readFile(name: string): Promise<Uint8Array>;
  /** An interrupted write leaves the earlier content of `name` whole. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when `name` does not exist, too. */
  deleteFile(name: string): Promise<void>;
}
