import type { LayerSpecification, LineLayerSpecification } from "@maplibre/maplibre-react-native";

import { MAP_COLORS } from "@/constants/map-colors";

import { hasKind, interpolateByZoom, IS_ABOVE_GROUND, matchKind, selectSourceLayer } from "../expressions";

const WATERWAY_PAINT: LineLayerSpecification["paint"] = {
  "line-color": MAP_COLORS.waterLine,
  "line-width": interpolateByZoom(
    {
      6: 0.6,
      11: matchKind({ river: 1.4, canal: 0.9 }, 0.45),
      14: matchKind({ river: 2.8, canal: 2, stream: 1.1 }, 0.75),
      18: matchKind({ river: 10, canal: 7, stream: 3 }, 1.8),
    },
    1.3,
  ),
};

export const WATER_LAYERS: LayerSpecification[] = [
  {
    id: "waterway",
    type: "line",
    ...selectSourceLayer("waterway"),
    filter: ["all", IS_ABOVE_GROUND, ["!", hasKind("intermittent")]],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: WATERWAY_PAINT,
  },
  {
    // Paler instead of dashed: a dashed blue line is an alpine trail.
    id: "waterway-intermittent",
    type: "line",
    ...selectSourceLayer("waterway"),
    filter: ["all", IS_ABOVE_GROUND, hasKind("intermittent")],
    paint: { ...WATERWAY_PAINT, "line-opacity": 0.6 },
  },
  {
    // Below the fill, which hides the edges between adjacent water polygons.
    id: "shore",
    type: "line",
    ...selectSourceLayer("water"),
    layout: { "line-join": "round" },
    paint: { "line-color": MAP_COLORS.waterLine, "line-width": interpolateByZoom({ 6: 0.8, 15: 2 }) },
  },
  { id: "water", type: "fill", ...selectSourceLayer("water"), paint: { "fill-color": MAP_COLORS.water } },
];
