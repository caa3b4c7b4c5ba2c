import { LogManager } from "@maplibre/maplibre-react-native";
import NetInfo from "@react-native-community/netinfo";
import { Paths } from "expo-file-system";
import { Appearance, Linking } from "react-native";

import { createDevicePlatform } from "../device-platform";

jest.mock("@maplibre/maplibre-react-native", () => ({ LogManager: { onLog: jest.fn() } }));
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("react-native-zip-archive");

const API_URL = "https://cairnbook.example";

it("names the missing environment variable", () => {
  expect(() => createDevicePlatform(undefined)).toThrow("EXPO_PUBLIC_API_URL");
});

it("removes the trailing slash of the API's URL", () => {
  expect(createDevicePlatform(`${API_URL}/`).apiUrl).toBe(API_URL);
});

it("turns off NetInfo's requests to a third-party host", () => {
  createDevicePlatform(API_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it("subscribes to network changes", () => {
  const listener = jest.fn();

  createDevicePlatform(API_URL).connectivity.subscribe(listener);

  expect(NetInfo.addEventListener).toHaveBeenCalledWith(listener);
});

it.each([
  ["Failed to load tile 12/2157/1437=>12 for source base: timeout", true],
  ["Failed to load glyph range 0-255", false],
])('for the MapLibre log message "%s", suppression is %s', (message, isSuppressed) => {
  createDevicePlatform(API_URL);

  expect(LogManager.onLog.mock.lastCall[0]({ message })).toBe(isSuppressed);
});

it("stores documents outside the cache", () => {
  const { documents, cache } = createDevicePlatform(API_URL);

  expect([documents.rootUrl, cache.rootUrl]).toEqual([Paths.document.uri, Paths.cache.uri]);
});

it("opens the app's page in the system settings", async () => {
  await createDevicePlatform(API_URL).systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it.each([
  ["dark", "dark"],
  ["system", "unspecified"],
])("applies the theme %s as the colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  createDevicePlatform(API_URL).systemSettings.applyTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
