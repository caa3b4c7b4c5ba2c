import type { ChallengingSegment, Grade, Poi } from "./api";
import type { LatLon } from "./geo";
import type { PlannedRoute } from "./records";

/** What the user sets in the editor. */
export type RouteDraft = Pick<PlannedRoute, "waypoints" | "isRoundTrip" | "maxGrade" | "plannedDate">;

/** What a router's response and a saved route have in common. */
export type RouteLine = Pick<
  PlannedRoute,
  "geometry" | "distanceM" | "ascentM" | "descentM" | "pathGrades" | "challengingSegments"
>;

/** The point of the route that stands for a waypoint. */
export interface WaypointSnap extends LatLon {
  snapDistanceM: number;
}

/** A challenging segment, or an alpine step that is too short to be one. The position is its middle. */
export interface Challenge extends LatLon {
  reason: ChallengingSegment["reason"] | "alpineStep";
  /** The hardest grade of its paths. */
  grade: Grade;
  startDistanceM: number;
  endDistanceM: number;
}

export interface RoutePoi extends Poi {
  /** From the start to where the route first passes the POI. */
  routeDistanceM: number;
  /** From the route to the POI. */
  offsetM: number;
}
