import { MAX_ROUTE_DISTANCE_M, MAX_WAYPOINT_COUNT } from "@/constants/limits";
import type { RouteRequest } from "@/types/api";
import type { LatLon } from "@/types/geo";
import { calculateBounds, expandBounds } from "@/utils/geo/bounds";
import { calculateCumulativeDistances } from "@/utils/geo/distance";
import { findTile, listTiles, type TileId } from "@/utils/geo/tiles";

import { GRAPH_ZOOM } from "./graph-tile";
import { RouteError } from "./route-error";

const SEARCH_MARGIN_M = 10_000;

/** A request that both the server and the phone can answer. */
export type RoutingRequest = Required<Omit<RouteRequest, "bbox">>;

/**
 * The stored graph tiles that `request` needs, in a stable order.
 * Throws a RouteError if the request exceeds a limit, or if a waypoint's tile is not stored.
 */
export function selectGraphTiles(request: RoutingRequest, isStored: (tile: TileId) => boolean): TileId[] {
  checkRequestLimits(request);
  const index = request.waypoints.findIndex((waypoint) => !isStored(findTile(waypoint, GRAPH_ZOOM)));
  if (index >= 0) throw new RouteError("outside_coverage", `waypoints[${index}] lies outside the stored tiles.`, index);
  return listTiles(expandBounds(calculateBounds(request.waypoints), SEARCH_MARGIN_M), GRAPH_ZOOM).filter(isStored);
}

/** Throws a RouteError if the request exceeds a limit even on straight lines. */
export function checkRequestLimits({ waypoints, roundTrip }: RoutingRequest): void {
  if (waypoints.length > MAX_WAYPOINT_COUNT) {
    const message = `waypoints has ${waypoints.length} items; the limit is ${MAX_WAYPOINT_COUNT}.`;
    throw new RouteError("too_many_waypoints", message);
  }
  const stops: LatLon[] = roundTrip ? [...waypoints, waypoints[0]] : waypoints;
  checkRouteDistance(calculateCumulativeDistances(stops)[stops.length - 1]);
}

export function checkRouteDistance(distanceM: number): void {
  if (distanceM > MAX_ROUTE_DISTANCE_M) {
    throw new RouteError("route_too_long", `The route exceeds the limit of ${MAX_ROUTE_DISTANCE_M} m.`);
  }
}
