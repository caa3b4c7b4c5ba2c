export interface StoredFile {
  path: string;
  sizeBytes: number;
}

/** A directory tree. Paths are relative to its root and use "/". */
export interface FileStorage {
  /** URL of the root with a trailing slash, for the map's URL templates. */
  readonly rootUrl: string;
  /** A URI from which image views and other native modules read the file. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates missing directories. A reader never sees a partly written file. Text is written as UTF-8. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Creates missing directories, and replaces a file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively; does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Lists recursively; a missing directory is empty. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  getFreeBytes(): Promise<number>;
}
