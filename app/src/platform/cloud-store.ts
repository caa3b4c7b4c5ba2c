export interface CloudFile {
  name: string;
  sizeBytes: number;
  /** By the server's clock. */
  modifiedAt: number;
}

/** The app's directory in the user's cloud. Paths are relative to it and use "/". Each method throws CloudError. */
export interface CloudStore {
  /** The files directly inside `directoryPath`; a missing directory is empty. */
  list(directoryPath: string): Promise<CloudFile[]>;
  /** Returns null if the file does not exist. */
  read(path: string): Promise<Uint8Array | null>;
  /** Creates missing directories. A failed call may leave a partly written file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  delete(path: string): Promise<void>;
}

/** What the user enters. */
export interface CloudCredentials {
  serverUrl: string;
  username: string;
  password: string;
}

export interface CloudAccount extends CloudCredentials {
  /** URL of the directory that holds the app's directory, with a trailing slash. */
  rootUrl: string;
}

export interface CloudProvider {
  /** Locates the user's files on the server. Throws CloudError. */
  discoverAccount(credentials: CloudCredentials): Promise<CloudAccount>;
  /** The store's calls reject once `signal` is aborted. */
  openStore(account: CloudAccount, signal?: AbortSignal): CloudStore;
}

export type CloudErrorCode =
  "unreachable" | "wrongUrl" | "redirected" | "wrongPassword" | "forbidden" | "storageFull" | "serverError";

export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, options?: ErrorOptions) {
    super(`The cloud request failed with code ${code}.`, options);
    this.code = code;
  }
}
