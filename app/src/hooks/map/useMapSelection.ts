import { useState, type RefObject } from "react";

import { useViewportData } from "@/hooks/map-data/useViewportData";
import type { MapViewHandle } from "@/platform/map-view";
import { ZONES } from "@/services/map-data/datasets";
import type { Poi, RestrictionZone } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { MapViewport, ScreenPoint } from "@/types/map";
import { findZonesAt } from "@/utils/zones/intersection";

import { usePoiHitTest } from "./usePoiHitTest";

interface Selection {
  poi: Poi | null;
  zones: RestrictionZone[];
}

const EMPTY_SELECTION: Selection = { poi: null, zones: [] };

interface MapSelection extends Selection {
  selectAt(position: LatLon, point: ScreenPoint): Promise<void>;
  clearSelection(): void;
}

/** What the user tapped: the nearest POI under the finger, else all zones there. */
export function useMapSelection(mapRef: RefObject<MapViewHandle | null>, viewport: MapViewport | null): MapSelection {
  const findPoiAt = usePoiHitTest(mapRef, viewport);
  const zones = useViewportData(ZONES, viewport).items;
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  async function selectAt(position: LatLon, point: ScreenPoint): Promise<void> {
    const poi = await findPoiAt(position, point);
    setSelection(poi ? { poi, zones: [] } : { poi: null, zones: findZonesAt(zones, position) });
  }

  return { ...selection, selectAt, clearSelection: () => setSelection(EMPTY_SELECTION) };
}
