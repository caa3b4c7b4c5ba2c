import type { RefObject } from "react";

import { useViewportData } from "@/hooks/map-data/useViewportData";
import type { MapViewHandle } from "@/platform/map-view";
import { POIS } from "@/services/map-data/datasets";
import type { LatLon } from "@/types/geo";
import type { MapViewport, ScreenPoint } from "@/types/map";
import { calculateMetersPerDp } from "@/utils/geo/camera";
import { calculateDistance } from "@/utils/geo/distance";
import { POI_LAYER_IDS } from "@/utils/map-style/poi-overlay";
import { addWaypoint, findInsertion, insertVia, moveWaypoint, type Place } from "@/utils/plan/waypoints";

import type { RouteEditorState } from "./useRouteEditor";

/** A finger within this distance in dp of the route or of a POI's symbol is on it. */
const HIT_RADIUS = 16;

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
  const pois = useViewportData(POIS, viewport)?.items ?? [];
  const hitRadiusM = viewport ? HIT_RADIUS * calculateMetersPerDp(viewport.center.lat, viewport.zoom) : 0;

  async function findPlace(position: LatLon, point: ScreenPoint): Promise<Place> {
    const nearbyPois = pois.filter((poi) => calculateDistance(poi, position) <= hitRadiusM);
    if (nearbyPois.length === 0 || !mapRef.current) return position;
    // A POI that the map does not draw at this zoom must not attract the waypoint.
    const features = await mapRef.current.queryFeatures(point, HIT_RADIUS, POI_LAYER_IDS);
    const poi = nearbyPois.find(({ osmId }) => features.some((feature) => feature.properties?.osmId === osmId));
    return poi ? { lat: poi.lat, lon: poi.lon, name: poi.name ?? undefined } : position;
  }

  return {
    async addAtPoint(position, point) {
      const place = await findPlace(position, point);
      const insertion = routing.route && findInsertion(routing.route, position, hitRadiusM);
      if (!insertion) {
        editWaypoints((waypoints) => addWaypoint(waypoints, place));
        return;
      }
      editWaypoints((waypoints) => insertVia(waypoints, insertion.index, place.name ? place : insertion.position));
    },
    async moveToPoint(index, point) {
      if (!mapRef.current) return;
      const place = await findPlace(await mapRef.current.unproject(point), point);
      editWaypoints((waypoints) => moveWaypoint(waypoints, index, place));
    },
  };
}
