import type { RefObject } from "react";

import { MAP_TAP_RADIUS } from "@/constants/map";
import { useViewportData } from "@/hooks/map-data/useViewportData";
import type { MapViewHandle } from "@/platform/map-view";
import { POIS } from "@/services/map-data/datasets";
import type { Poi } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { MapViewport, ScreenPoint } from "@/types/map";
import { findMinimum } from "@/utils/array/arrays";
import { calculateDistance } from "@/utils/geo/distance";
import { POI_LAYER_IDS } from "@/utils/map-style/poi-overlay";

/** Returns a function that finds the nearest of the POIs whose icon or label the map draws under a touch. */
export function usePoiHitTest(
  mapRef: RefObject<MapViewHandle | null>,
  viewport: MapViewport | null,
): (position: LatLon, point: ScreenPoint) => Promise<Poi | null> {
  const pois = useViewportData(POIS, viewport).items;

  return async (position, point) => {
    // The native map rejects the query while it loads a style or unmounts.
    const features = await mapRef.current?.queryFeatures(point, MAP_TAP_RADIUS, POI_LAYER_IDS).catch(() => []);
    const osmIds = new Set(features?.map((feature) => feature.properties?.osmId));
    const hits = pois.filter(({ osmId }) => osmIds.has(osmId));
    return hits.length > 0 ? findMinimum(hits, (poi) => calculateDistance(poi, position)) : null;
  };
}
