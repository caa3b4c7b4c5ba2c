import type { ComponentType } from "react";

import type { Database } from "@/types/database";

import type { CloudProvider } from "./cloud-store";
import type { Connectivity } from "./connectivity";
import type { DatePickerProps } from "./date-picker";
import type { DocumentPicker, IncomingFiles } from "./external-files";
import type { FileStorage } from "./file-storage";
import type { KeyValueStorage } from "./key-value-storage";
import type { LocationProvider } from "./location-provider";
import type { MapViewProps } from "./map-view";
import type { Notifier } from "./notifier";
import type { PhotoPicker } from "./photo-picker";
import type { Sharing } from "./sharing";
import type { SystemSettings } from "./system-settings";
import type { ZipArchiver } from "./zip-archiver";

/** Everything through which the app touches the outside. The entry point creates it. */
export interface Platform {
  /** Base URL of the Cairnbook server, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  connectivity: Connectivity;

  location: LocationProvider;
  notifier: Notifier;
  systemSettings: SystemSettings;

  openDatabase(): Promise<Database>;
  settingsStorage: KeyValueStorage;
  /** Encrypted by the system, and left out of device backups. */
  secretStorage: KeyValueStorage;
  cloudProvider: CloudProvider;

  /** Files that the app keeps. */
  documents: FileStorage;
  /** Temporary files, which the system may delete. */
  cache: FileStorage;

  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  sharing: Sharing;
  zip: ZipArchiver;

  MapView: ComponentType<MapViewProps>;

  DatePicker: ComponentType<DatePickerProps>;
}
