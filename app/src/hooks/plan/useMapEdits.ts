import type { RefObject } from "react";

import { MAP_TAP_RADIUS } from "@/constants/map";
import { usePoiHitTest } from "@/hooks/map/usePoiHitTest";
import type { MapViewHandle } from "@/platform/map-view";
import type { LatLon } from "@/types/geo";
import type { MapViewport, ScreenPoint } from "@/types/map";
import { calculateMetersPerDp } from "@/utils/geo/camera";
import { calculateDistance } from "@/utils/geo/distance";
import { addWaypoint, findInsertion, insertVia, moveWaypoint, type NamedPosition } from "@/utils/plan/waypoints";

import type { RouteEditorState } from "./useRouteEditor";

interface MapEdits {
  /** Inserts a waypoint if `point` is on the route, and else adds the start or a destination. */
  addAtPoint(position: LatLon, point: ScreenPoint): Promise<void>;
  moveToPoint(index: number, point: ScreenPoint): Promise<void>;
}

/** Turns touches into edits. A waypoint that is put on a POI takes its exact position and its name. */
export function useMapEdits(
  mapRef: RefObject<MapViewHandle | null>,
  { routing, editWaypoints }: RouteEditorState,
  viewport: MapViewport | null,
): MapEdits {
  const findPoiAt = usePoiHitTest(mapRef, viewport);
  const hitRadiusM = viewport ? MAP_TAP_RADIUS * calculateMetersPerDp(viewport.center.lat, viewport.zoom) : 0;

  async function snapToPoi(position: LatLon, point: ScreenPoint): Promise<NamedPosition> {
    const poi = await findPoiAt(position, point);
    // A label reaches far from its POI, and must not attract the waypoint.
    if (!poi || calculateDistance(poi, position) > hitRadiusM) return position;
    return { lat: poi.lat, lon: poi.lon, name: poi.name ?? undefined };
  }

  return {
    async addAtPoint(position, point) {
      const target = await snapToPoi(position, point);
      const insertion = routing.route && findInsertion(routing.route, position, hitRadiusM);
      if (!insertion) {
        editWaypoints((waypoints) => addWaypoint(waypoints, target));
        return;
      }
      editWaypoints((waypoints) => insertVia(waypoints, insertion.index, target.name ? target : insertion.position));
    },
    async moveToPoint(index, point) {
      if (!mapRef.current) return;
      const target = await snapToPoi(await mapRef.current.unproject(point), point);
      editWaypoints((waypoints) => moveWaypoint(waypoints, index, target));
    },
  };
}
