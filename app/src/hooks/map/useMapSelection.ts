import { useState, type RefObject } from "react";

import { SPACING } from "@/constants/dimensions";
import { useViewportData } from "@/hooks/map-data/useViewportData";
import type { MapViewHandle } from "@/platform/map-view";
import { POIS, ZONES } from "@/services/map-data/datasets";
import type { Poi, RestrictionZone } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { MapViewport, ScreenPoint } from "@/types/map";
import { calculateDistance } from "@/utils/geo/distance";
import { POI_LAYER_IDS } from "@/utils/map-style/poi-overlay";
import { findZonesAt } from "@/utils/zones/intersection";

/** With an icon's own size, this makes a touch target of about 48 dp. */
const TAP_RADIUS = SPACING.lg;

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
  const pois = useViewportData(POIS, viewport)?.items ?? [];
  const zones = useViewportData(ZONES, viewport)?.items ?? [];
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  async function selectAt(position: LatLon, point: ScreenPoint): Promise<void> {
    const features = (await mapRef.current?.queryFeatures(point, TAP_RADIUS, POI_LAYER_IDS)) ?? [];
    const tappedOsmIds = new Set(features.map((feature) => feature.properties?.osmId));
    const poi = pois
      .filter(({ osmId }) => tappedOsmIds.has(osmId))
      .sort((first, second) => calculateDistance(first, position) - calculateDistance(second, position))
      .at(0);
    setSelection(poi ? { poi, zones: [] } : { poi: null, zones: findZonesAt(zones, position) });
  }

  return { ...selection, selectAt, clearSelection: () => setSelection(EMPTY_SELECTION) };
}
