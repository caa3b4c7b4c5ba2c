import type { Poi, PoiKind } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { RoutePoi } from "@/types/plan";
import { findMinimum } from "@/utils/array/arrays";
import { LineIndex } from "@/utils/geo/line-index";
import { SUMMIT_RADIUS_M } from "@/utils/summit/detection";

export const MAX_POI_OFFSET_M = 100;
/** Passes that are equally close within this tolerance count as the same way, walked twice. */
const PASS_TOLERANCE_M = 5;
/** Within this distance, POIs of one kind and name are duplicates, such as a bus stop on both sides of a road. */
const MERGE_DISTANCE_M = 300;
/** Villages have dozens of these, which are worth a row only if they have a name. */
const KINDS_REQUIRING_NAME: PoiKind[] = ["parking", "transit_stop", "saddle"];

/** The POIs beside `geometry`, in walking order. `distancesM` is cumulative. */
export function findRoutePois(pois: Poi[], geometry: LatLon[], distancesM: number[]): RoutePoi[] {
  const lineIndex = new LineIndex(geometry);
  const routePois = pois
    .filter((poi) => poi.name !== null || !KINDS_REQUIRING_NAME.includes(poi.kind))
    .flatMap((poi) => locatePoi(poi, lineIndex, distancesM) ?? [])
    .sort((first, second) => first.routeDistanceM - second.routeDistanceM);
  return routePois.filter((poi) => routePois.find((other) => isDuplicatePoi(poi, other)) === poi);
}

/** The peaks that the route climbs, the highest first. */
export function listRouteSummits(routePois: RoutePoi[]): RoutePoi[] {
  return routePois
    .filter(({ kind, offsetM }) => kind === "peak" && offsetM <= SUMMIT_RADIUS_M)
    .sort((first, second) => (second.eleM ?? 0) - (first.eleM ?? 0));
}

function locatePoi(poi: Poi, lineIndex: LineIndex, distancesM: number[]): RoutePoi | null {
  const projections = lineIndex.findWithin(poi, MAX_POI_OFFSET_M);
  if (projections.length === 0) return null;
  const closest = findMinimum(projections, ({ distanceM }) => distanceM);
  const { startIndex, endIndex, fraction } =
    projections.find(({ distanceM }) => distanceM <= closest.distanceM + PASS_TOLERANCE_M) ?? closest;
  const routeDistanceM = distancesM[startIndex] + (distancesM[endIndex] - distancesM[startIndex]) * fraction;
  return { ...poi, routeDistanceM, offsetM: closest.distanceM };
}

function isDuplicatePoi(first: RoutePoi, second: RoutePoi): boolean {
  const isNear = Math.abs(first.routeDistanceM - second.routeDistanceM) <= MERGE_DISTANCE_M;
  return isNear && first.kind === second.kind && first.name === second.name;
}
