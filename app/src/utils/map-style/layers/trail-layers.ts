import type { LayerSpecification } from "@maplibre/maplibre-react-native";

import { MAP_COLORS } from "@/constants/map-colors";
import { TRAIL_STYLES } from "@/constants/trail-styles";

import { hasKind, interpolateByZoom, selectSourceLayer, type Expression } from "../expressions";

/** Evaluates to a key of TRAIL_STYLES. */
const TRAIL_CLASS: Expression = [
  "case",
  hasKind("via_ferrata"),
  "viaFerrata",
  hasKind("closed"),
  "closed",
  ["has", "grade"],
  ["concat", "T", ["to-string", ["get", "grade"]]],
  "ungraded",
];

export const TRAIL_LAYERS: LayerSpecification[] = [
  {
    id: "trail-casing",
    type: "line",
    ...selectSourceLayer("trail"),
    minzoom: 11,
    filter: hasKind("path", "via_ferrata"),
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": MAP_COLORS.halo,
      "line-width": createTrailWidth(2.1),
      "line-opacity": interpolateByZoom({ 11: 0.3, 13: 0.75 }),
    },
  },
  ...Object.entries(TRAIL_STYLES).map(([trailClass, { color, dashes }]): LayerSpecification => ({
    id: `trail-${trailClass}`,
    type: "line",
    ...selectSourceLayer("trail"),
    filter: ["==", TRAIL_CLASS, trailClass],
    layout: { "line-join": "round" },
    paint: { "line-color": color, "line-width": createTrailWidth(1), ...(dashes && { "line-dasharray": dashes }) },
  })),
];

function createTrailWidth(scale: number): Expression {
  const factor: Expression = ["case", ["any", ["has", "grade"], hasKind("via_ferrata")], scale, scale * 0.7];
  return interpolateByZoom({ 10: ["*", factor, 0.7], 13: ["*", factor, 1.6], 18: ["*", factor, 3.4] });
}
