import type { Platform } from "@/platform/platform";
import { createWebDavProvider } from "@/platform/webdav/webdav-provider";

import { FakeNotifier } from "./fake-notifier";
import { FakePhotoPicker } from "./fake-photo-picker";
import { FakeSharing } from "./fake-sharing";
import { FakeSystemSettings } from "./fake-system-settings";
import { FflateZipArchiver } from "./fflate-zip-archiver";
import { FakeDocumentPicker, SimulatedIncomingFiles } from "./memory-external-files";
import { MemoryFileStorage } from "./memory-file-storage";
import { MemoryKeyValueStorage } from "./memory-key-value-storage";
import { SimulatedLocationProvider } from "./simulated-location-provider";
import { SimulatedNetwork } from "./simulated-network";
import { openMemoryDatabase } from "./sql-js-database";

/** A platform whose parts can be inspected and steered. */
export interface StandInPlatform extends Platform {
  connectivity: SimulatedNetwork;

  location: SimulatedLocationProvider;
  notifier: FakeNotifier;
  systemSettings: FakeSystemSettings;

  documents: MemoryFileStorage;
  cache: MemoryFileStorage;

  photoPicker: FakePhotoPicker;
  documentPicker: FakeDocumentPicker;
  incomingFiles: SimulatedIncomingFiles;
  sharing: FakeSharing;
}

/** Stand-ins that need neither a phone nor a browser. Tests and benchmarks use them as they are. */
export function createStandInPlatform(apiUrl: string, fetchResource: typeof fetch): StandInPlatform {
  const network = new SimulatedNetwork(fetchResource);
  const cache = new MemoryFileStorage("cache");
  return {
    apiUrl,
    fetch: network.fetch,
    connectivity: network,

    location: new SimulatedLocationProvider(),
    notifier: new FakeNotifier(),
    systemSettings: new FakeSystemSettings(),

    openDatabase: openMemoryDatabase,
    settingsStorage: new MemoryKeyValueStorage(),
    secretStorage: new MemoryKeyValueStorage(),
    cloudProvider: createWebDavProvider(network.fetch),

    documents: new MemoryFileStorage("documents"),
    cache,

    documentPicker: new FakeDocumentPicker(cache),
    incomingFiles: new SimulatedIncomingFiles(cache),
    sharing: new FakeSharing(cache),
    zip: new FflateZipArchiver(cache),

    photoPicker: new FakePhotoPicker(),

    MapView: () => null,

    DatePicker: () => null,
  };
}
