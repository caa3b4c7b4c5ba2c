import type { LayerSpecification } from "@maplibre/maplibre-react-native";

import { MAP_ZOOM } from "@/constants/map";
import { MAP_COLORS } from "@/constants/map-colors";

import { hasKind, interpolateByZoom, selectSourceLayer, type Expression } from "../expressions";

export const IS_INDEX_CONTOUR: Expression = ["==", ["%", ["get", "ele"], 100], 0];

export const CONTOUR_LAYER: LayerSpecification = {
  id: "contour",
  type: "line",
  ...selectSourceLayer("contour"),
  layout: { "line-join": "round" },
  paint: {
    "line-color": MAP_COLORS.contour,
    "line-width": interpolateByZoom({
      10: 0.4,
      13: ["case", IS_INDEX_CONTOUR, 0.9, 0.45],
      17: ["case", IS_INDEX_CONTOUR, 1.6, 0.8],
    }),
    "line-opacity": interpolateByZoom({ 10: 0.3, 12: ["case", IS_INDEX_CONTOUR, 0.5, 0.04], 13: 0.58, 15: 0.7 }),
  },
};

/** Where the server has elevations but no paths, the map is faded; where it has neither, it is blank. */
export const COVERAGE_LAYERS: LayerSpecification[] = [
  {
    id: "coverage-terrain-only",
    type: "fill",
    ...selectSourceLayer("coverage"),
    filter: hasKind("terrain_only"),
    paint: { "fill-color": MAP_COLORS.noData, "fill-opacity": 0.45, "fill-antialias": false },
  },
  {
    id: "coverage-none",
    type: "fill",
    ...selectSourceLayer("coverage"),
    filter: hasKind("none"),
    paint: { "fill-color": MAP_COLORS.noData },
  },
];

export function createReliefLayer(isVisible: boolean): LayerSpecification {
  return {
    id: "relief",
    type: "hillshade",
    source: "terrain",
    layout: { visibility: isVisible ? "visible" : "none" },
    paint: {
      "hillshade-illumination-direction": 315,
      "hillshade-exaggeration": interpolateByZoom({ 13: 0.5, 16: 0.35, 18: 0.12 }),
      "hillshade-shadow-color": MAP_COLORS.reliefShadow,
      "hillshade-highlight-color": MAP_COLORS.reliefHighlight,
      "hillshade-accent-color": MAP_COLORS.reliefAccent,
    },
  };
}

export function createSlopeLayer(isVisible: boolean): LayerSpecification {
  return {
    id: "slope",
    type: "raster",
    source: "slope",
    // At lower zoom a pixel spans several cells of the elevation model, which would understate the angle.
    minzoom: MAP_ZOOM.mapData,
    layout: { visibility: isVisible ? "visible" : "none" },
    paint: { "raster-opacity": interpolateByZoom({ 10: 0.5, 15: 0.38 }) },
  };
}
