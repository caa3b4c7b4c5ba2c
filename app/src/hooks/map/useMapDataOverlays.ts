import { useMemo } from "react";

import { useViewportData } from "@/hooks/map-data/useViewportData";
import { useSetting } from "@/hooks/settings/useSetting";
import { useClimbedOsmIds } from "@/hooks/summit/useClimbedOsmIds";
import { POIS, ZONES } from "@/services/map-data/datasets";
import type { MapOverlay, MapViewport } from "@/types/map";
import type { IsoDate } from "@/types/records";
import { createPoiOverlay } from "@/utils/map-style/poi-overlay";
import { createZoneOverlay } from "@/utils/map-style/zone-overlay";

/** The zone and POI overlays that every map shows. Zones that are not valid on `date` are muted. */
export function useMapDataOverlays(
  viewport: MapViewport | null,
  date: IsoDate,
): { zones: MapOverlay; pois: MapOverlay } {
  const zones = useViewportData(ZONES, viewport).items;
  const pois = useViewportData(POIS, viewport).items;
  const units = useSetting("units");
  const climbedOsmIds = useClimbedOsmIds();
  return {
    zones: useMemo(() => createZoneOverlay(zones, date), [zones, date]),
    pois: useMemo(() => createPoiOverlay(pois, units, climbedOsmIds), [pois, units, climbedOsmIds]),
  };
}
