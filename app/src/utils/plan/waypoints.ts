/** Edits of a route's waypoints. Each returns a new list with consistent `order` and `kind`. */
import type { RouteResponse } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { WaypointSnap } from "@/types/plan";
import type { Waypoint } from "@/types/records";
import { LineIndex } from "@/utils/geo/line-index";

/** Up to this snap distance a waypoint counts as lying on the route. */
const MAX_SILENT_SNAP_M = 50;

export type NamedPosition = Pick<Waypoint, "lat" | "lon" | "name">;

/** A route that has its destination and still needs a start. */
export function createDestinationOnly(position: NamedPosition): Waypoint[] {
  return [{ ...position, kind: "destination", order: 1 }];
}

export function hasStart(waypoints: Waypoint[]): boolean {
  return waypoints.at(0)?.kind === "start";
}

/** Sets the start if there is none, and else appends a destination. */
export function addWaypoint(waypoints: Waypoint[], position: NamedPosition): Waypoint[] {
  if (!hasStart(waypoints)) return prependStart(waypoints, position);
  return renumberWaypoints([...waypoints, { ...position, kind: "destination" }]);
}

export function prependStart(waypoints: Waypoint[], position: NamedPosition): Waypoint[] {
  return renumberWaypoints([{ ...position, kind: "start" }, ...waypoints]);
}

export function insertVia(waypoints: Waypoint[], index: number, position: NamedPosition): Waypoint[] {
  return renumberWaypoints([...waypoints.slice(0, index), { ...position, kind: "via" }, ...waypoints.slice(index)]);
}

export function moveWaypoint(waypoints: Waypoint[], movedIndex: number, position: NamedPosition): Waypoint[] {
  return waypoints.map((waypoint, index) =>
    index === movedIndex ? { ...position, kind: waypoint.kind, order: waypoint.order } : waypoint,
  );
}

export function removeWaypoint(waypoints: Waypoint[], removedIndex: number): Waypoint[] {
  const remaining = waypoints.filter((_, index) => index !== removedIndex);
  // A single waypoint keeps its role, so that the next tap replaces the deleted one.
  return remaining.length === 1 ? remaining : renumberWaypoints(remaining);
}

/** Swaps the waypoint at `index` with the one after it. */
export function swapWaypoints(waypoints: Waypoint[], index: number): Waypoint[] {
  const [first, second, ...following] = waypoints.slice(index);
  return renumberWaypoints([...waypoints.slice(0, index), second, first, ...following]);
}

/** A round trip keeps its start. */
export function reverseWaypoints(waypoints: Waypoint[], isRoundTrip: boolean): Waypoint[] {
  const fixedCount = isRoundTrip ? 1 : 0;
  return renumberWaypoints([...waypoints.slice(0, fixedCount), ...waypoints.slice(fixedCount).reverse()]);
}

/** Where a tap at `position` inserts a waypoint, or null if the route is further away than `toleranceM`. */
export function findInsertion(
  { geometry, snappedWaypoints }: Pick<RouteResponse, "geometry" | "snappedWaypoints">,
  position: LatLon,
  toleranceM: number,
): { index: number; position: LatLon } | null {
  const nearest = new LineIndex(geometry).findNearest(position);
  if (nearest.distanceM > toleranceM) return null;
  const index = snappedWaypoints.filter(({ geometryIdx }) => geometryIdx <= nearest.startIndex).length;
  return { index, position: nearest.position };
}

/** The snaps of a saved route, which does not store them. */
export function calculateSnaps(waypoints: Waypoint[], geometry: LatLon[]): WaypointSnap[] {
  const lineIndex = new LineIndex(geometry);
  return waypoints.map((waypoint) => {
    const { position, distanceM } = lineIndex.findNearest(waypoint);
    return { ...position, snapDistanceM: distanceM };
  });
}

export function isDistantSnap({ snapDistanceM }: WaypointSnap): boolean {
  return snapDistanceM > MAX_SILENT_SNAP_M;
}

export function renumberWaypoints(waypoints: Omit<Waypoint, "order">[]): Waypoint[] {
  return waypoints.map((waypoint, order) => {
    if (order === 0) return { ...waypoint, order, kind: "start" };
    const isVia = waypoint.kind === "via" && order < waypoints.length - 1;
    return { ...waypoint, order, kind: isVia ? "via" : "destination" };
  });
}
