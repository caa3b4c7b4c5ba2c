import type { ComponentType } from "react";

import type { Database } from "@/types/database";

import type { Connectivity } from "./connectivity";
import type { DatePickerProps } from "./date-picker";
import type { FileStorage } from "./file-storage";
import type { KeyValueStorage } from "./key-value-storage";
import type { LocationProvider } from "./location-provider";
import type { MapViewProps } from "./map-view";
import type { PhotoPicker } from "./photo-picker";
import type { SystemSettings } from "./system-settings";

/** Everything through which the app touches the outside. The entry point creates it. */
export interface Platform {
  /** Base URL of the Cairnbook server, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  connectivity: Connectivity;

  location: LocationProvider;
  systemSettings: SystemSettings;

  openDatabase(): Promise<Database>;
  settingsStorage: KeyValueStorage;

  /** Files that the app keeps. */
  documents: FileStorage;
  /** Temporary files, which the system may delete. */
  cache: FileStorage;

  photoPicker: PhotoPicker;

  MapView: ComponentType<MapViewProps>;

  DatePicker: ComponentType<DatePickerProps>;
}
