import { execFileSync } from "node:child_process";
import { join } from "node:path";

import germanTexts from "@/i18n/de/usage-descriptions.json";

const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
  cwd: join(__dirname, "../.."),
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  encoding: "utf8",
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith("UsageDescription"))
  .sort();

function listPermissions({ isRemoved }) {
  return manifest["uses-permission"]
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isRemoved)
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("Android", () => {
  it("requests exactly the permissions that the app uses", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      // expo-task-manager delivers each batch as a persisted job.
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      // expo-image-picker needs it for the camera before Android 10.
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("removes the unused permissions that libraries declare", () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(["ACCESS_WIFI_STATE", "READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]),
    );
  });

  it("leaves plain HTTP to the manifest of the debug build", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBeUndefined();
  });

  it("excludes the app's data from the system backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

describe("iOS", () => {
  it("runs in the background only for location updates", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  it("declares exactly the permissions that the app uses", () => {
    expect(usageKeys).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it.each(usageKeys)("explains %s in English and German", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Cairnbook /);
    expect(germanTexts.ios[key]).toMatch(/^Cairnbook /);
  });

  it("allows plain HTTP only in the local network", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("has no entitlement for push notifications", () => {
    expect(ios.entitlements).toEqual({});
  });
});
