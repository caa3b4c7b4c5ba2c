import type { LatLon } from "./geo";

export interface UserPosition extends LatLon {
  /** Horizontal radius of uncertainty. */
  accuracyM: number;
}

export interface LivePosition extends UserPosition {
  /** Whether the updates have stopped, so that the user may be elsewhere by now. */
  isStale: boolean;
}

/** A measurement as the location task delivers it. */
export interface LocationFix extends UserPosition {
  t: number;
  /** Height above the WGS 84 ellipsoid, not above sea level. */
  ellipsoidHeightM: number | null;
}

export type LocationPermission = "denied" | "whileUsing" | "always";

export interface LocationAccess {
  /** "denied" also before the first prompt. */
  permission: LocationPermission;
  /** False when the user grants only the approximate location. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** Why the phone delivers no usable fix. */
export type AccessProblem = "servicesOff" | "denied" | "approximate";
