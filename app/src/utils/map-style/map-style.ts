import type { StyleSpecification } from "@maplibre/maplibre-react-native";

import { MAP_COLORS } from "@/constants/map-colors";

interface MapStyleOptions {
  tilesUrl: string;
  relief: boolean;
  slope: boolean;
}

export function createMapStyle({ tilesUrl, relief, slope }: MapStyleOptions): StyleSpecification {
  return {
    version: 8,
    sources: {
      terrain: {
        type: "raster-dem",
        tiles: [`${tilesUrl}/terrain/{z}/{x}/{y}`],
        encoding: "terrarium",
        tileSize: 256,
        maxzoom: 13,
      },
      slope: { type: "raster", tiles: [`${tilesUrl}/slope/{z}/{x}/{y}`], tileSize: 256, maxzoom: 14 },
    },
    layers: [
      { id: "ground", type: "background", paint: { "background-color": MAP_COLORS.ground } },
      { id: "relief", type: "hillshade", source: "terrain", layout: { visibility: relief ? "visible" : "none" } },
      { id: "slope", type: "raster", source: "slope", layout: { visibility: slope ? "visible" : "none" } },
    ],
  };
}
