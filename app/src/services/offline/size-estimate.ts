import { ConnectionError } from "@/api/request";
import { fetchDataVersion } from "@/api/tiles";
import { isOnlineAtom } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import type { BoundingBox } from "@/types/geo";
import { listLayerTiles, TILE_LAYERS, type LayerTile } from "@/utils/offline/area-tiles";

import { fetchTiles } from "./fetch-tiles";

const SAMPLES_PER_LAYER = 8;

/**
 * Extrapolates the bytes of an area's tiles from a sample, since the mean size of a tile differs severalfold between
 * landscapes. Throws as a download does.
 */
export async function estimateAreaSize(
  context: ServiceContext,
  bbox: BoundingBox,
  signal: AbortSignal,
): Promise<number> {
  if (!context.store.get(isOnlineAtom)) throw new ConnectionError("The server is unreachable.");
  await fetchDataVersion(context.api, bbox, signal);

  let sizeBytes = 0;
  for (const layer of TILE_LAYERS) {
    const tiles = listLayerTiles(bbox, layer);
    const sample = selectSample(tiles);
    await fetchTiles(context, sample, signal, (_tile, bytes) => {
      sizeBytes += (bytes.length * tiles.length) / sample.length;
    });
  }
  return Math.round(sizeBytes);
}

function selectSample(tiles: LayerTile[]): LayerTile[] {
  const sampleCount = Math.min(SAMPLES_PER_LAYER, tiles.length);
  const stride = tiles.length / sampleCount;
  return Array.from({ length: sampleCount }, (_, index) => tiles[Math.floor((index + 0.5) * stride)]);
}
