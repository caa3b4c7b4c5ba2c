import type { LayerSpecification, LineLayerSpecification } from "@maplibre/maplibre-react-native";

import { MAP_COLORS, ROAD_COLORS } from "@/constants/map-colors";

import {
  hasKind,
  interpolateByZoom,
  IS_ABOVE_GROUND,
  matchKind,
  selectSourceLayer,
  type Expression,
} from "../expressions";

const IS_STREET = hasKind("motorway", "primary", "secondary", "tertiary", "minor", "service");
const TUNNEL_OPACITY: Expression = ["case", IS_ABOVE_GROUND, 1, 0.3];
const ROUND_ENDS = { "line-cap": "round", "line-join": "round" } as const;

export const ROAD_LAYERS: LayerSpecification[] = [
  createRoadLayer("footway", hasKind("footway"), {
    "line-color": MAP_COLORS.roadCasing,
    "line-width": interpolateByZoom({ 13: 0.5, 18: 1.6 }),
    "line-dasharray": [3, 1.5],
    "line-opacity": TUNNEL_OPACITY,
  }),
  createRoadLayer("farm-track", hasKind("track"), {
    "line-color": MAP_COLORS.track,
    "line-width": interpolateByZoom({ 12: 0.45, 14: 0.95, 18: 2.2 }),
    "line-opacity": TUNNEL_OPACITY,
  }),
  createRoadLayer("street-tunnel", ["all", IS_STREET, ["!", IS_ABOVE_GROUND]], {
    "line-color": MAP_COLORS.roadCasing,
    "line-gap-width": createStreetWidth(0),
    "line-width": 0.6,
    "line-dasharray": [5, 4],
    "line-opacity": interpolateByZoom({ 9: 0.3, 13: 0.8 }),
  }),
  {
    ...createRoadLayer("street-casing", ["all", IS_STREET, IS_ABOVE_GROUND], {
      "line-color": MAP_COLORS.roadCasing,
      "line-width": createStreetWidth(1.2),
      "line-opacity": interpolateByZoom({ 7: 0.25, 12: 0.55, 14: 0.9 }),
    }),
    layout: ROUND_ENDS,
  },
  {
    ...createRoadLayer("street", ["all", IS_STREET, IS_ABOVE_GROUND], {
      "line-color": matchKind(ROAD_COLORS, ROAD_COLORS.other),
      "line-width": createStreetWidth(0),
    }),
    layout: {
      ...ROUND_ENDS,
      "line-sort-key": matchKind({ motorway: 3, primary: 2, secondary: 1 }, 0),
    },
  },
  createRoadLayer("railway", hasKind("rail"), {
    "line-color": MAP_COLORS.railway,
    "line-width": interpolateByZoom({ 9: 0.6, 13: 1.8, 18: 4 }),
    "line-opacity": TUNNEL_OPACITY,
  }),
  {
    ...createRoadLayer("railway-dashes", hasKind("rail"), {
      "line-color": ROAD_COLORS.other,
      "line-width": interpolateByZoom({ 13: 0.8, 18: 2.2 }),
      "line-dasharray": [5, 5],
    }),
    minzoom: 13,
  },
  createRoadLayer("aerialway", hasKind("aerialway"), {
    "line-color": MAP_COLORS.railway,
    "line-width": interpolateByZoom({ 11: 0.6, 16: 1.1 }),
  }),
  createRoadLayer("aerialway-ticks", hasKind("aerialway"), {
    "line-color": MAP_COLORS.railway,
    "line-width": interpolateByZoom({ 11: 3, 16: 6 }),
    "line-dasharray": [0.25, 5],
  }),
];

function createRoadLayer(
  id: string,
  filter: Expression,
  paint: LineLayerSpecification["paint"],
): LineLayerSpecification {
  return { id, type: "line", ...selectSourceLayer("road"), filter, layout: { "line-join": "round" }, paint };
}

function createStreetWidth(casingWidth: number): Expression {
  return interpolateByZoom(
    {
      6: ["+", matchKind({ motorway: 0.9 }, 0.5), casingWidth / 2],
      11: ["+", matchKind({ motorway: 2.4, primary: 1.9, secondary: 1.5, tertiary: 1.2 }, 0.5), casingWidth],
      14: ["+", matchKind({ motorway: 5.5, primary: 4.6, secondary: 4, tertiary: 3.4, minor: 2.4 }, 1.2), casingWidth],
      18: [
        "+",
        matchKind({ motorway: 30, primary: 27, secondary: 24, tertiary: 21, minor: 17 }, 10),
        casingWidth * 1.6,
      ],
    },
    1.5,
  );
}
