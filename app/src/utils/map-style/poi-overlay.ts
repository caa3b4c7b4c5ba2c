import { MAP_COLORS, POI_COLORS } from "@/constants/map-colors";
import { MAP_FONTS } from "@/constants/map-fonts";
import type { Poi, PoiKind } from "@/types/api";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import type { UnitSystem } from "@/types/settings";

import { createTextPaint, formatElevation, hasKind, interpolateByZoom, type Expression } from "./expressions";
import { createOverlay, createPointFeature } from "./features";
import { createPeakLayer } from "./layers/peak-layers";

// Overlays win every collision with the base map. Below this zoom, peaks would displace the names of towns.
const MIN_PEAK_ZOOM = 11;

// The layers of an overlay are constant, so the unit system is a property of each feature.
const ELEVATION_TEXT: Expression = [
  "case",
  ["==", ["get", "units"], "imperial"],
  formatElevation("imperial"),
  formatElevation("metric"),
];

/** In ascending priority. */
const LAYERS: OverlayLayer[] = [
  createBadgeLayer("parking", { iconZoom: 15, nameZoom: 16 }),
  createBadgeLayer("transit_stop", { iconZoom: 14, nameZoom: 16 }),
  createBadgeLayer("water", { iconZoom: 14, nameZoom: 15 }),
  createBadgeLayer("viewpoint", { iconZoom: 13, nameZoom: 14 }),
  createBadgeLayer("shelter", { iconZoom: 13, nameZoom: 14 }),
  createPeakLayer("poi-saddle", "saddle", ELEVATION_TEXT),
  { ...createPeakLayer("poi-peak", "peak", ELEVATION_TEXT), minzoom: MIN_PEAK_ZOOM },
  createBadgeLayer("hut", { iconZoom: 11, nameZoom: 12 }),
  createPeakLayer("poi-climbed-peak", "climbed_peak", ELEVATION_TEXT),
];

/** The layers to query for a tap; their features have an `osmId` property. */
export const POI_LAYER_IDS = LAYERS.map((layer) => layer.id);

export function createPoiOverlay(pois: Poi[], units: UnitSystem, climbedOsmIds: ReadonlySet<string>): MapOverlay {
  const features = pois.map((poi) =>
    createPointFeature(poi, {
      osmId: poi.osmId,
      kind: climbedOsmIds.has(poi.osmId) ? "climbed_peak" : poi.kind,
      units,
      rank: -(poi.eleM ?? 0),
      // `has` is true for a property that is null, so missing values are left out.
      ...(poi.name !== null && { name: poi.name }),
      ...(poi.eleM !== null && { ele: poi.eleM }),
    }),
  );
  return createOverlay("pois", features, LAYERS);
}

function createBadgeLayer(kind: PoiKind, { iconZoom, nameZoom }: { iconZoom: number; nameZoom: number }): OverlayLayer {
  return {
    id: `poi-${kind}`,
    type: "symbol",
    minzoom: iconZoom,
    filter: hasKind(kind),
    layout: {
      "icon-image": kind,
      "icon-size": interpolateByZoom({ [iconZoom]: 0.8, 16: 1 }),
      "text-field": ["step", ["zoom"], "", nameZoom, ["to-string", ["get", "name"]]],
      "text-font": MAP_FONTS.regular,
      "text-size": 11,
      "text-anchor": "top",
      "text-offset": [0, 1.05],
      "text-max-width": 8,
      "text-optional": true,
    },
    paint: createTextPaint(kind === "hut" ? POI_COLORS.shelter : MAP_COLORS.minorText),
  };
}
