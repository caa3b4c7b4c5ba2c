import type { LocationAccess, LocationFix, UserPosition } from "@/types/location";

/** Receives each batch of the location task. The batch is empty when the system reports an error. */
export type LocationTaskHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Opens the system screen that is closest to the switch for location services. */
  openServiceSettings(): Promise<void>;

  /** The current time on the clock that stamps the fixes. */
  getTime(): number;
  getLastKnownPosition(): Promise<UserPosition | null>;
  /** Foreground updates for display only. Resolves to a function that stops them. */
  watchPosition(listener: (position: UserPosition) => void): Promise<() => void>;

  /** Starts or restarts the location task. Android shows `notification` while the task runs. */
  startTracking(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing if the task is not running. */
  stopTracking(): Promise<void>;
}
