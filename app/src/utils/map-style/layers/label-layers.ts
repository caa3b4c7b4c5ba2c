import type { SymbolLayerSpecification } from "@maplibre/maplibre-react-native";

import { MAP_COLORS } from "@/constants/map-colors";
import { MAP_FONTS } from "@/constants/map-fonts";
import type { UnitSystem } from "@/types/settings";

import {
  createTextPaint,
  formatElevation,
  hasKind,
  interpolateByZoom,
  IS_ABOVE_GROUND,
  matchKind,
  selectSourceLayer,
  type Expression,
} from "../expressions";
import { createPeakLayer } from "./peak-layers";
import { IS_INDEX_CONTOUR } from "./terrain-layers";

interface LabelOptions extends Pick<SymbolLayerSpecification, "id" | "minzoom" | "maxzoom" | "layout"> {
  filter: Expression;
  color: string;
}

/** In ascending priority: where labels collide, the later layer wins. */
export function createLabelLayers(units: UnitSystem): SymbolLayerSpecification[] {
  const elevationText = formatElevation(units);
  return [
    createLineLabelLayer("contour", {
      id: "contour-label",
      minzoom: 12,
      filter: IS_INDEX_CONTOUR,
      color: MAP_COLORS.contourText,
      layout: {
        "text-field": elevationText,
        "text-font": MAP_FONTS.italic,
        "text-size": interpolateByZoom({ 12: 9, 16: 11 }),
        "text-padding": 10,
      },
    }),
    ...LINE_NAME_LAYERS,
    ...LANDSCAPE_NAME_LAYERS,
    { ...createPeakLayer("saddle", "saddle", elevationText), ...selectSourceLayer("label") },
    { ...createPeakLayer("peak", "peak", elevationText), ...selectSourceLayer("label") },
    ...SETTLEMENT_NAME_LAYERS,
  ];
}

const LINE_NAME_LAYERS = [
  createLineLabelLayer("road", {
    id: "road-name",
    minzoom: 15,
    filter: IS_ABOVE_GROUND,
    color: MAP_COLORS.minorText,
  }),
  createLineLabelLayer("waterway", {
    id: "waterway-name",
    minzoom: 10,
    filter: IS_ABOVE_GROUND,
    color: MAP_COLORS.waterText,
    layout: { "text-font": MAP_FONTS.italic, "text-letter-spacing": 0.06 },
  }),
  createLineLabelLayer("trail", {
    id: "trail-name",
    minzoom: 14,
    filter: IS_ABOVE_GROUND,
    color: MAP_COLORS.minorText,
    layout: { "text-offset": [0, -0.9] },
  }),
];

const LANDSCAPE_NAME_LAYERS = [
  createLabelLayer("label", {
    id: "locality-name",
    minzoom: 13.5,
    filter: hasKind("locality"),
    color: MAP_COLORS.minorText,
    layout: { "text-font": MAP_FONTS.italic, "text-padding": 18, "text-letter-spacing": 0.04 },
  }),
  createLabelLayer("label", {
    id: "water-name",
    filter: hasKind("water", "glacier"),
    color: MAP_COLORS.waterText,
    layout: { "text-font": MAP_FONTS.italic, "text-size": interpolateByZoom({ 8: 10.5, 15: 13 }), "text-max-width": 6 },
  }),
];

// The name moves aside for a POI at its position, but only at zooms where that keeps it within the settlement.
const SETTLEMENT_LAYOUT: SymbolLayerSpecification["layout"] = {
  "text-font": MAP_FONTS.bold,
  "text-variable-anchor": [
    "step",
    ["zoom"],
    ["literal", ["center"]],
    11,
    ["literal", ["center", "top", "bottom"]],
    13,
    ["literal", ["center", "top", "bottom", "left", "right"]],
  ],
  "text-radial-offset": 1.3,
};

const SETTLEMENT_NAME_LAYERS = [
  createLabelLayer("label", {
    id: "hamlet-name",
    minzoom: 11.5,
    filter: hasKind("hamlet"),
    color: MAP_COLORS.text,
    layout: {
      ...SETTLEMENT_LAYOUT,
      "text-font": MAP_FONTS.regular,
      "text-size": interpolateByZoom({ 11: 10.5, 16: 14 }),
    },
  }),
  createLabelLayer("label", {
    id: "village-name",
    minzoom: 9,
    filter: hasKind("village"),
    color: MAP_COLORS.text,
    layout: { ...SETTLEMENT_LAYOUT, "text-size": interpolateByZoom({ 9: 10.5, 15: 16 }) },
  }),
  createLabelLayer("label", {
    id: "town-name",
    filter: hasKind("city", "town"),
    color: MAP_COLORS.text,
    layout: {
      ...SETTLEMENT_LAYOUT,
      "text-size": interpolateByZoom({ 6: matchKind({ city: 13 }, 10.5), 14: matchKind({ city: 22 }, 18) }),
    },
  }),
  createLabelLayer("label", {
    id: "country-name",
    maxzoom: 8,
    filter: hasKind("country"),
    color: MAP_COLORS.minorText,
    layout: {
      "text-font": MAP_FONTS.bold,
      "text-size": 12,
      "text-transform": "uppercase",
      "text-letter-spacing": 0.14,
    },
  }),
];

function createLabelLayer(sourceLayer: string, { color, layout, ...layer }: LabelOptions): SymbolLayerSpecification {
  return {
    ...layer,
    type: "symbol",
    ...selectSourceLayer(sourceLayer),
    layout: {
      "text-field": ["get", "name"],
      "text-font": MAP_FONTS.regular,
      "text-size": interpolateByZoom({ 13: 10.5, 18: 13 }),
      "text-padding": 4,
      ...(sourceLayer === "label" && { "symbol-sort-key": ["get", "rank"] }),
      ...layout,
    },
    paint: createTextPaint(color),
  };
}

function createLineLabelLayer(sourceLayer: string, options: LabelOptions): SymbolLayerSpecification {
  return createLabelLayer(sourceLayer, {
    ...options,
    layout: { "symbol-placement": "line", "symbol-spacing": 260, "text-max-angle": 32, ...options.layout },
  });
}
