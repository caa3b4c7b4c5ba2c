export interface ZipEntry {
  path: string;
  /** The unpacked size that the zip declares. */
  sizeBytes: number;
}

export interface ZipTaskOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Paths are those of `Platform.cache`. To read a user's zip call `unpackZip`, which checks its size and paths. */
export interface ZipArchiver {
  /** Lists the files, without directories. Rejects if `zipPath` is no zip. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** `entryPaths` must not be empty. */
  extractEntries(zipPath: string, entryPaths: string[], directoryPath: string, options?: ZipTaskOptions): Promise<void>;
  /** Entry paths are relative to `directoryPath`. The directory of `zipPath` must exist, and the file must not. */
  createZip(directoryPath: string, zipPath: string, options?: ZipTaskOptions): Promise<void>;
}
