import { LogManager } from "@maplibre/maplibre-react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { Paths } from "expo-file-system";
import { Appearance, Linking } from "react-native";

import type { Platform } from "@/platform/platform";
import { createWebDavProvider } from "@/platform/webdav/webdav-provider";

import { openExpoDatabase } from "./expo-database";
import { expoDocumentPicker } from "./expo-document-picker";
import { createExpoFetch } from "./expo-fetch";
import { ExpoFileStorage } from "./expo-file-storage";
import { expoLocationProvider } from "./expo-location-provider";
import { createExpoNotifier } from "./expo-notifier";
import { expoPhotoPicker } from "./expo-photo-picker";
import { expoSecretStorage } from "./expo-secret-storage";
import { expoSharing } from "./expo-sharing";
import { LinkingIncomingFiles } from "./linking-incoming-files";
import { NativeDatePicker } from "./native-date-picker";
import { NativeMapView } from "./native-map-view";
import { nativeZipArchiver } from "./native-zip-archiver";

const TILE_NUMBER_PATTERN = /\d+\/\d+\/\d+/;

export function createDevicePlatform(apiUrl: string | undefined): Platform {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set: set it to the Cairnbook server's address.");
  // By default NetInfo polls a third-party host. The app asks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // A tile number reveals the user's position. Returning true keeps the message out of the log.
  LogManager.onLog(({ message }) => TILE_NUMBER_PATTERN.test(message));
  const expoFetch = createExpoFetch();

  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    fetch: expoFetch,
    connectivity: { subscribe: (listener) => NetInfo.addEventListener(listener) },

    location: expoLocationProvider,
    notifier: createExpoNotifier(),
    systemSettings: {
      openAppSettings: () => Linking.openSettings(),
      applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    },

    openDatabase: openExpoDatabase,
    settingsStorage: AsyncStorage,
    secretStorage: expoSecretStorage,
    cloudProvider: createWebDavProvider(expoFetch),

    documents: new ExpoFileStorage(Paths.document),
    cache: new ExpoFileStorage(Paths.cache),

    photoPicker: expoPhotoPicker,
    documentPicker: expoDocumentPicker,
    incomingFiles: new LinkingIncomingFiles(),
    sharing: expoSharing,
    zip: nativeZipArchiver,

    MapView: NativeMapView,

    DatePicker: NativeDatePicker,
  };
}
