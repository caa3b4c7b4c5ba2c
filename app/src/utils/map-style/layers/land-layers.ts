import type { LayerSpecification } from "@maplibre/maplibre-react-native";

import { LAND_COVER_COLORS, MAP_COLORS } from "@/constants/map-colors";

import { hasKind, interpolateByZoom, matchKind, selectSourceLayer } from "../expressions";

export const LAND_COVER_LAYERS: LayerSpecification[] = [
  { id: "ground", type: "background", paint: { "background-color": MAP_COLORS.ground } },
  {
    id: "land-cover",
    type: "fill",
    ...selectSourceLayer("landcover"),
    paint: { "fill-color": matchKind(LAND_COVER_COLORS, MAP_COLORS.ground) },
  },
  ...["scree", "rock", "wetland", "orchard"].map((kind): LayerSpecification => ({
    id: `land-texture-${kind}`,
    type: "fill",
    ...selectSourceLayer("landcover"),
    minzoom: 12,
    filter: hasKind(kind),
    paint: { "fill-pattern": `texture-${kind}`, "fill-opacity": interpolateByZoom({ 12: 0.3, 14: 0.9 }) },
  })),
  {
    id: "land-cover-edge",
    type: "line",
    ...selectSourceLayer("landcover"),
    minzoom: 12,
    filter: hasKind("forest", "glacier"),
    paint: {
      "line-color": matchKind({ glacier: MAP_COLORS.waterLine }, MAP_COLORS.forestEdge),
      "line-width": interpolateByZoom({ 12: 0.4, 16: 1 }),
      "line-opacity": 0.7,
    },
  },
];

/** Drawn over relief and contours, so that ice stays bright on shaded slopes. */
export const GLACIER_LAYER: LayerSpecification = {
  id: "glacier",
  type: "fill",
  ...selectSourceLayer("landcover"),
  filter: hasKind("glacier"),
  paint: { "fill-color": LAND_COVER_COLORS.glacier, "fill-opacity": 0.5 },
};

export const CLIFF_LAYERS: LayerSpecification[] = [
  {
    id: "cliff",
    type: "line",
    ...selectSourceLayer("cliff"),
    paint: { "line-color": MAP_COLORS.rockLine, "line-width": 0.8, "line-opacity": 0.7 },
  },
  {
    // A wide line with short dashes draws the ticks on the lower side, which is the right side in OSM.
    id: "cliff-ticks",
    type: "line",
    ...selectSourceLayer("cliff"),
    paint: {
      "line-color": MAP_COLORS.rockLine,
      "line-width": 3,
      "line-offset": 1.5,
      "line-dasharray": [0.3, 1],
      "line-opacity": 0.7,
    },
  },
];

export const BUILDING_LAYER: LayerSpecification = {
  id: "building",
  type: "fill",
  ...selectSourceLayer("building"),
  paint: {
    "fill-color": interpolateByZoom({ 13: MAP_COLORS.building, 17: MAP_COLORS.buildingNear }),
    "fill-opacity": interpolateByZoom({ 13: 0.55, 15: 0.85 }),
  },
};

export const BORDER_LAYERS: LayerSpecification[] = [
  {
    id: "border-band",
    type: "line",
    ...selectSourceLayer("boundary"),
    layout: { "line-join": "round" },
    paint: { "line-color": MAP_COLORS.border, "line-width": interpolateByZoom({ 6: 2, 14: 8 }), "line-opacity": 0.22 },
  },
  {
    // At high zoom a thin line along a ridge would look like a trail, so only the band remains.
    id: "border",
    type: "line",
    ...selectSourceLayer("boundary"),
    maxzoom: 12,
    layout: { "line-join": "round" },
    paint: { "line-color": MAP_COLORS.border, "line-width": 0.9, "line-opacity": interpolateByZoom({ 10: 1, 12: 0 }) },
  },
];
