import AsyncStorage from "@react-native-async-storage/async-storage";

import type { ServiceContext } from "@/services/context";
import { loadServiceContext } from "@/services/load-context";

import { FflateZipArchiver } from "../stand-ins/fflate-zip-archiver";
import { SimulatedIncomingFiles } from "../stand-ins/memory-external-files";
import { createStandInPlatform, type StandInPlatform } from "../stand-ins/stand-in-platform";
import { BrowserDatabase } from "./browser-database";
import { BrowserDatePicker } from "./browser-date-picker";
import { BrowserDocumentPicker } from "./browser-document-picker";
import { BrowserFileStorage } from "./browser-file-storage";
import { BrowserMapView, mountedMaps } from "./browser-map-view";
import { BrowserPhotoPicker } from "./browser-photo-picker";
import { BrowserSharing } from "./browser-sharing";
import { loadMapIcons } from "./map-icon-cache";
import { configureMapLibre } from "./maplibre-setup";
import { PreviewGps } from "./preview-gps";

const AIRPLANE_MODE_KEY = "preview.airplaneMode";

/** The stand-ins, with what the preview's controls and the end-to-end tests need beside them. */
export interface PreviewPlatform extends StandInPlatform {
  database: BrowserDatabase;
  gps: PreviewGps;
  mountedMaps: typeof mountedMaps;
  loadContext(): Promise<ServiceContext>;
}

declare global {
  interface Window {
    previewPlatform: PreviewPlatform;
  }
}

export function createPreviewPlatform(apiUrl: string): PreviewPlatform {
  const standIns = createStandInPlatform(apiUrl, (input, init) => fetch(input, init));
  const database = new BrowserDatabase();
  const documents = new BrowserFileStorage("documents");
  const cache = new BrowserFileStorage("cache");
  configureMapLibre(documents);

  const network = standIns.connectivity;
  network.setAirplaneMode(sessionStorage.getItem(AIRPLANE_MODE_KEY) === "true");
  network.subscribe(() => sessionStorage.setItem(AIRPLANE_MODE_KEY, String(network.isAirplaneMode)));

  const platform: PreviewPlatform = {
    ...standIns,

    openDatabase: () => Promise.all([documents.loadFiles(), loadMapIcons()]).then(() => database.open()),
    settingsStorage: AsyncStorage,
    secretStorage: AsyncStorage,

    documents,
    cache,

    photoPicker: new BrowserPhotoPicker(),
    documentPicker: new BrowserDocumentPicker(cache),
    incomingFiles: new SimulatedIncomingFiles(cache),
    sharing: new BrowserSharing(cache),
    zip: new FflateZipArchiver(cache),

    MapView: BrowserMapView,

    DatePicker: BrowserDatePicker,

    database,
    gps: new PreviewGps(standIns.location),
    mountedMaps,
    loadContext: () => loadServiceContext(platform),
  };
  void platform.gps.start(platform);
  return platform;
}
