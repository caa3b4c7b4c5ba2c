import type { Feature } from "geojson";

import { ZONE_COLORS } from "@/constants/map-colors";
import type { RestrictionZone } from "@/types/api";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import type { IsoDate } from "@/types/records";
import { isZoneValidOn } from "@/utils/zones/validity";

import { createOverlay } from "./features";

const LAYERS: OverlayLayer[] = [
  {
    id: "zone-fill",
    type: "fill",
    paint: { "fill-color": ["get", "color"], "fill-opacity": ["case", ["get", "isValid"], 0.14, 0.04] },
  },
  {
    id: "zone-outline",
    type: "line",
    paint: { "line-color": ["get", "color"], "line-opacity": ["case", ["get", "isValid"], 0.9, 0.3] },
  },
];

export function createZoneOverlay(zones: RestrictionZone[], date: IsoDate): MapOverlay {
  const features = zones.map((zone): Feature => ({
    type: "Feature",
    geometry: zone.polygon,
    properties: { color: ZONE_COLORS[zone.type], isValid: isZoneValidOn(zone, date) },
  }));
  return createOverlay("zones", features, LAYERS);
}
