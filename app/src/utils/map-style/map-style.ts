import type { StyleSpecification } from "@maplibre/maplibre-react-native";

import { MAX_TILE_ZOOM } from "@/constants/map";
import type { UnitSystem } from "@/types/settings";

import { createLabelLayers } from "./layers/label-layers";
import { BORDER_LAYERS, BUILDING_LAYER, CLIFF_LAYERS, GLACIER_LAYER, LAND_COVER_LAYERS } from "./layers/land-layers";
import { ROAD_LAYERS } from "./layers/road-layers";
import { CONTOUR_LAYER, COVERAGE_LAYERS, createReliefLayer, createSlopeLayer } from "./layers/terrain-layers";
import { TRAIL_LAYERS } from "./layers/trail-layers";
import { WATER_LAYERS } from "./layers/water-layers";

interface MapStyleOptions {
  /** Root of `{layer}/{z}/{x}/{y}`, on the server or in the app's documents. */
  tilesUrl: string;
  /** Root of `{fontstack}/{range}.pbf`. */
  glyphsUrl: string;
  units: UnitSystem;
  relief: boolean;
  slope: boolean;
}

export function createMapStyle({ tilesUrl, glyphsUrl, units, relief, slope }: MapStyleOptions): StyleSpecification {
  const getTileUrls = (layer: string) => [`${tilesUrl}/${layer}/{z}/{x}/{y}`];
  return {
    version: 8,
    glyphs: `${glyphsUrl}/{fontstack}/{range}.pbf`,
    sources: {
      base: { type: "vector", tiles: getTileUrls("base"), maxzoom: MAX_TILE_ZOOM.base },
      terrain: {
        type: "raster-dem",
        tiles: getTileUrls("terrain"),
        encoding: "terrarium",
        tileSize: 256,
        maxzoom: MAX_TILE_ZOOM.terrain,
      },
      slope: { type: "raster", tiles: getTileUrls("slope"), tileSize: 256, maxzoom: MAX_TILE_ZOOM.slope },
    },
    layers: [
      ...LAND_COVER_LAYERS,
      createReliefLayer(relief),
      CONTOUR_LAYER,
      GLACIER_LAYER,
      ...COVERAGE_LAYERS,
      createSlopeLayer(slope),
      ...CLIFF_LAYERS,
      ...WATER_LAYERS,
      ...BORDER_LAYERS,
      BUILDING_LAYER,
      ...ROAD_LAYERS,
      ...TRAIL_LAYERS,
      ...createLabelLayers(units),
    ],
  };
}
