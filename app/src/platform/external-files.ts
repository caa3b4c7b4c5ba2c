/** A file that the user picked, or that another app handed over. */
export interface ExternalFile {
  name: string;
  sizeBytes: number;
  /** Puts the content at `path` of `Platform.cache`. Call it once; the user's own file stays as it is. */
  copyToCache(path: string): Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to an empty list if the user cancels. */
  pickFiles(options: { isMultiple: boolean }): Promise<ExternalFile[]>;
}

/** "Open with Cairnbook" in other apps. */
export interface IncomingFiles {
  /** The first listener also receives the file that launched the app. Returns a function that unsubscribes. */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}
