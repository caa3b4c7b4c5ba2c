import { DEFAULT_MAX_GRADE } from "@/constants/grades";
import type { RouteResponse } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { RouteDraft } from "@/types/plan";
import type { IsoDate, PlannedRoute, Waypoint } from "@/types/records";
import { getToday } from "@/utils/date/local-date";
import { calculateCumulativeDistances } from "@/utils/geo/distance";
import type { RoutingRequest } from "@/utils/routing/request";

import { createDestinationOnly, insertVia, renumberWaypoints, reverseWaypoints } from "./waypoints";

const MIN_SAMPLE_SPACING_M = 1000;
const MAX_SAMPLED_LEG_COUNT = 20;

export function createDraft(destination?: LatLon & { name: string | null }): RouteDraft {
  const position = destination && { lat: destination.lat, lon: destination.lon, name: destination.name ?? undefined };
  return {
    waypoints: position ? createDestinationOnly(position) : [],
    isRoundTrip: false,
    maxGrade: DEFAULT_MAX_GRADE,
    plannedDate: getToday(),
  };
}

/** An imported route gets waypoints along its line, so that the router follows it. */
export function createDraftFromRoute(route: PlannedRoute): RouteDraft {
  return {
    waypoints: route.source === "imported" ? sampleWaypoints(route) : route.waypoints,
    isRoundTrip: route.isRoundTrip,
    maxGrade: route.maxGrade,
    plannedDate: getEffectiveDate(route.plannedDate, getToday()),
  };
}

/** The date for which a route is checked: the planned date, or today once that has passed. */
export function getEffectiveDate(plannedDate: IsoDate, today: IsoDate): IsoDate {
  return plannedDate < today ? today : plannedDate;
}

/** Two waypoints do not define a loop's direction, so reversing it first pins the return leg of `route`. */
export function reverseDraft({ waypoints, isRoundTrip }: RouteDraft, route: RouteResponse | null): Waypoint[] {
  if (!isRoundTrip || waypoints.length > 2 || !route) return reverseWaypoints(waypoints, isRoundTrip);
  const returnLeg = route.geometry.slice(route.snappedWaypoints[1].geometryIdx);
  const { lat, lon } = returnLeg[Math.floor(returnLeg.length / 2)];
  return insertVia(waypoints, 1, { lat, lon });
}

export function createRouteRequest({ waypoints, isRoundTrip, maxGrade }: RouteDraft): RoutingRequest {
  return { waypoints: waypoints.map(({ lat, lon }) => ({ lat, lon })), roundTrip: isRoundTrip, maxGrade };
}

function sampleWaypoints({ geometry, isRoundTrip }: PlannedRoute): Waypoint[] {
  const distancesM = calculateCumulativeDistances(geometry);
  const totalDistanceM = distancesM[distancesM.length - 1];
  const legCount = Math.min(MAX_SAMPLED_LEG_COUNT, Math.floor(totalDistanceM / MIN_SAMPLE_SPACING_M) + 2);
  const legStartIndexes = Array.from({ length: legCount }, (_, legIndex) =>
    distancesM.findIndex((distanceM) => distanceM >= (totalDistanceM * legIndex) / legCount),
  );
  const indexes = new Set(isRoundTrip ? legStartIndexes : [...legStartIndexes, geometry.length - 1]);
  return renumberWaypoints(
    [...indexes].map((index) => ({ lat: geometry[index].lat, lon: geometry[index].lon, kind: "via" })),
  );
}
