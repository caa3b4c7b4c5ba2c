import { MAP_ZOOM, MAX_TILE_ZOOM } from "@/constants/map";
import type { BoundingBox } from "@/types/geo";
import { listTiles, type TileId } from "@/utils/geo/tiles";
import { GRAPH_ZOOM } from "@/utils/routing/graph-tile";

/** A source with 256 px tiles is requested one zoom above the map's. */
const ZOOM_RANGES = {
  base: { min: MAP_ZOOM.min, max: MAX_TILE_ZOOM.base },
  terrain: { min: MAP_ZOOM.min + 1, max: MAX_TILE_ZOOM.terrain },
  slope: { min: MAP_ZOOM.mapData + 1, max: MAX_TILE_ZOOM.slope },
  graph: { min: GRAPH_ZOOM, max: GRAPH_ZOOM },
};

export type TileLayer = keyof typeof ZOOM_RANGES;

export const TILE_LAYERS = Object.keys(ZOOM_RANGES) as TileLayer[];

export interface LayerTile extends TileId {
  layer: TileLayer;
}

/** The tile's key in the database, and its path within a file tree of tiles. */
export function getTileKey({ layer, zoom, x, y }: LayerTile): string {
  return `${layer}/${zoom}/${x}/${y}`;
}

export function listLayerTiles(bbox: BoundingBox, layer: TileLayer): LayerTile[] {
  const { min, max } = ZOOM_RANGES[layer];
  const zooms = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return zooms.flatMap((zoom) => listTiles(bbox, zoom).map((tile) => ({ ...tile, layer })));
}

export function listAreaTiles(bbox: BoundingBox): LayerTile[] {
  return TILE_LAYERS.flatMap((layer) => listLayerTiles(bbox, layer));
}

/** The graph tiles of `otherBoxes` that lie outside `bbox` and join its graph, directly or through each other. */
export function listConnectedGraphTiles(bbox: BoundingBox, otherBoxes: BoundingBox[]): LayerTile[] {
  const ownTiles = listLayerTiles(bbox, "graph");
  const unvisitedKeys = new Set(otherBoxes.flatMap((otherBox) => listLayerTiles(otherBox, "graph")).map(getTileKey));
  ownTiles.forEach((tile) => unvisitedKeys.delete(getTileKey(tile)));

  const visitedTiles = [...ownTiles];
  for (let index = 0; index < visitedTiles.length; index++) {
    for (const neighbor of listSurroundingTiles(visitedTiles[index])) {
      if (unvisitedKeys.delete(getTileKey(neighbor))) visitedTiles.push(neighbor);
    }
  }
  return visitedTiles.slice(ownTiles.length);
}

function listSurroundingTiles(tile: LayerTile): LayerTile[] {
  const offsets = [-1, 0, 1];
  return offsets.flatMap((dx) => offsets.map((dy) => ({ ...tile, x: tile.x + dx, y: tile.y + dy })));
}
