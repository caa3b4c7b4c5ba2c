export type SharedFileType = "gpx" | "zip";

export interface Sharing {
  /**
   * Opens the share sheet for `path` of `Platform.cache`, whose last component is the name that the user sees.
   * The receiving app may read the file after this resolves, so the caller must not delete it then.
   */
  shareFile(path: string, type: SharedFileType): Promise<void>;
}
