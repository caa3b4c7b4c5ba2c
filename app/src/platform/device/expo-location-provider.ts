import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { LIGHT_COLORS } from "@/constants/colors";
import { MAX_POSITION_AGE_MS } from "@/constants/limits";
import { SECOND_MS } from "@/constants/time";
import type { LocationProvider, LocationTaskHandler } from "@/platform/location-provider";
import type { LocationFix, UserPosition } from "@/types/location";

/** The system stores this name with the running task, across launches and app updates. */
const TASK_NAME = "cairnbook-recording";

export const expoLocationProvider: LocationProvider = {
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const grantedPermission = background.granted ? "always" : "whileUsing";
    return {
      permission: foreground.granted ? grantedPermission : "denied",
      isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
      areServicesEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  openServiceSettings() {
    // iOS allows a link only to the app's own settings.
    return Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings();
  },

  getTime: () => Date.now(),

  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toPosition(location);
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      // The High preset alone reports only every 50 m on Android, and so never during a rest.
      {
        accuracy: Location.Accuracy.High,
        timeInterval: SECOND_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => {
        const position = toPosition(location);
        // iOS first delivers its cached location, at any age.
        if (position && Date.now() - location.timestamp <= MAX_POSITION_AGE_MS) listener(position);
      },
    );
    return () => subscription.remove();
  },

  startTracking({ title, body }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      // No `distanceInterval`: with a distance filter, iOS may suspend the app during a rest.
      timeInterval: SECOND_MS,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: LIGHT_COLORS.primary,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

/** Must be called at module scope of the entry point, because the system runs the task without screens. */
export function defineLocationTask(handleFixes: LocationTaskHandler): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
    handleFixes((data?.locations ?? []).flatMap((location) => toFix(location) ?? [])),
  );
}

/** Returns null for an invalid location, which iOS marks with a negative accuracy. */
function toPosition({ coords: { latitude, longitude, accuracy } }: Location.LocationObject): UserPosition | null {
  return accuracy === null || accuracy < 0 ? null : { lat: latitude, lon: longitude, accuracyM: accuracy };
}

function toFix(location: Location.LocationObject): LocationFix | null {
  const position = toPosition(location);
  const { altitude, altitudeAccuracy } = location.coords;
  // Without an altitude, Android reports 0 and iOS a negative `altitudeAccuracy`.
  const hasAltitude = altitude !== 0 && (altitudeAccuracy ?? 0) >= 0;
  // iOS timestamps have fractional milliseconds.
  return (
    position && { ...position, t: Math.round(location.timestamp), ellipsoidHeightM: hasAltitude ? altitude : null }
  );
}
