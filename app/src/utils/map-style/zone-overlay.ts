import type { Feature } from "geojson";

import { ZONE_COLORS } from "@/constants/map-colors";
import type { RestrictionZone } from "@/types/api";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import type { IsoDate } from "@/types/records";
import { isZoneValidOn } from "@/utils/zones/validity";

import { interpolateByZoom, type Expression } from "./expressions";
import { createOverlay } from "./features";

const LAYERS: OverlayLayer[] = [
  {
    id: "zone-fill",
    type: "fill",
    paint: { "fill-color": ["get", "color"], "fill-opacity": selectByValidity(0.12, 0.03) },
  },
  {
    // A band on the inner side shows which side of the outline is restricted.
    id: "zone-band",
    type: "line",
    layout: { "line-join": "round" },
    paint: {
      "line-color": ["get", "color"],
      "line-width": interpolateByZoom({ 10: 1, 15: 8 }),
      "line-offset": interpolateByZoom({ 10: 0.5, 15: 4 }),
      "line-opacity": selectByValidity(0.2, 0.06),
    },
  },
  {
    id: "zone-outline",
    type: "line",
    layout: { "line-join": "round" },
    paint: {
      "line-color": ["get", "color"],
      "line-width": interpolateByZoom({ 10: 0.7, 15: 1.4 }),
      "line-opacity": selectByValidity(0.85, 0.35),
    },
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

function selectByValidity(validValue: number, mutedValue: number): Expression {
  return ["case", ["==", ["get", "isValid"], true], validValue, mutedValue];
}
