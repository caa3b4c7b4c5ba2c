import type { BoundingBox, LatLon } from "@/types/geo";

import { RADIANS_PER_DEGREE } from "./distance";

/** A tile of the Web Mercator XYZ grid; `y` counts from the north. */
export interface TileId {
  zoom: number;
  x: number;
  y: number;
}

/** The tile that contains the position, or the nearest tile. */
export function findTile({ lat, lon }: LatLon, zoom: number): TileId {
  const tileCount = 2 ** zoom;
  const toIndex = (fraction: number): number => Math.max(0, Math.min(tileCount - 1, Math.floor(fraction * tileCount)));
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { zoom, x: toIndex(0.5 + lon / 360), y: toIndex(0.5 - mercatorY / (2 * Math.PI)) };
}

/** The tiles that intersect the bounds. */
export function listTiles([west, south, east, north]: BoundingBox, zoom: number): TileId[] {
  const first = findTile({ lat: north, lon: west }, zoom);
  const last = findTile({ lat: south, lon: east }, zoom);
  const tiles: TileId[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ zoom, x, y });
  }
  return tiles;
}
