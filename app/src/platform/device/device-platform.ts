import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { Paths } from "expo-file-system";
// Unlike React Native's own fetch, Expo's can be told not to follow redirects.
import { fetch as expoFetch } from "expo/fetch";
import { Linking } from "react-native";

import type { Platform } from "@/platform/platform";
import { createWebDavProvider } from "@/platform/webdav/webdav-provider";

import { openExpoDatabase } from "./expo-database";
import { expoDocumentPicker } from "./expo-document-picker";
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

export function createDevicePlatform(apiUrl: string | undefined): Platform {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set: set it to the Cairnbook server's address.");
  // By default NetInfo polls a third-party host. The app asks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    fetch,
    connectivity: { subscribe: (listener) => NetInfo.addEventListener(listener) },

    location: expoLocationProvider,
    notifier: createExpoNotifier(),
    systemSettings: { openAppSettings: () => Linking.openSettings() },

    openDatabase: openExpoDatabase,
    settingsStorage: AsyncStorage,
    secretStorage: expoSecretStorage,
    cloudProvider: createWebDavProvider(expoFetch as typeof fetch),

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
