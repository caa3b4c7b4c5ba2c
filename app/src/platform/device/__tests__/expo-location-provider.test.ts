import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { defineLocationTask, expoLocationProvider } from "../expo-location-provider";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

function createLocation(coords = {}) {
  return {
    coords: { latitude: 47, longitude: 9, accuracy: 5, altitude: 1050, altitudeAccuracy: 8, ...coords },
    timestamp: 1000.6,
  };
}

/** Returns the fixes that the handler receives for one run of the task. */
async function runTask(taskBody) {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  await defineTask.mock.calls[0][1](taskBody);
  return handleFixes.mock.calls[0][0];
}

it.each([
  [{ granted: false }, false, { permission: "denied" }],
  [{ granted: true, android: { accuracy: "fine" } }, false, { permission: "whileUsing", isPrecise: true }],
  [{ granted: true, ios: { accuracy: "full" } }, true, { permission: "always", isPrecise: true }],
  [{ granted: true, ios: { accuracy: "reduced" } }, true, { isPrecise: false }],
  [{ granted: true, android: { accuracy: "coarse" } }, true, { isPrecise: false }],
])("reads the foreground permission %j and the background grant %j as %j", async (foreground, granted, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await expoLocationProvider.getAccess()).toMatchObject(expected);
});

it("starts the defined task with a foreground service, no distance filter and no automatic pauses", async () => {
  defineLocationTask(jest.fn());

  await expoLocationProvider.startTracking({ title: "Title", body: "Body" });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(defineTask.mock.calls[0][0], {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.objectContaining({ notificationTitle: "Title", killServiceOnDestroy: false }),
  });
});

it.each([
  [true, 1],
  [false, 0],
])("stops the task only if it is running: %j", async (isRunning, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);

  await expoLocationProvider.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});

it("passes on the task's altitude as an ellipsoid height, with whole milliseconds", async () => {
  const fixes = await runTask({ data: { locations: [createLocation()] } });

  expect(fixes).toEqual([{ lat: 47, lon: 9, accuracyM: 5, ellipsoidHeightM: 1050, t: 1001 }]);
});

it.each([{ altitude: 0 }, { altitude: null }, { altitudeAccuracy: -1 }])("reads %j as no height", async (coords) => {
  const [fix] = await runTask({ data: { locations: [createLocation(coords)] } });

  expect(fix.ellipsoidHeightM).toBeNull();
});

it("drops a location with a negative accuracy", async () => {
  expect(await runTask({ data: { locations: [createLocation({ accuracy: -1 })] } })).toEqual([]);
});

it("passes on a task error as an empty batch", async () => {
  expect(await runTask({ data: null, error: { code: 1, message: "denied" } })).toEqual([]);
});

it("reports watched positions without their altitude until it is stopped", async () => {
  const [remove, listener] = [jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockResolvedValue({ remove });

  const stopWatching = await expoLocationProvider.watchPosition(listener);
  Location.watchPositionAsync.mock.calls[0][1]({ ...createLocation(), timestamp: Date.now() });
  stopWatching();

  expect(listener).toHaveBeenCalledWith({ lat: 47, lon: 9, accuracyM: 5 });
  expect(remove).toHaveBeenCalled();
});

it("watches without a distance filter, so that updates continue during a rest", async () => {
  await expoLocationProvider.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({ distanceInterval: 0 });
});

it("drops a watched position that is older than a minute", async () => {
  const listener = jest.fn();
  await expoLocationProvider.watchPosition(listener);

  Location.watchPositionAsync.mock.calls[0][1]({ ...createLocation(), timestamp: Date.now() - 61_000 });

  expect(listener).not.toHaveBeenCalled();
});

it("opens Android's screen for location services", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await expoLocationProvider.openServiceSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
});
