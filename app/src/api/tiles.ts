import { SECOND_MS } from "@/constants/time";
import type { BoundingBox } from "@/types/geo";
import { intersectsBounds } from "@/utils/geo/bounds";
import type { LayerTile, TileLayer } from "@/utils/offline/area-tiles";
import { decodeGraphTile } from "@/utils/routing/graph-tile";

import { fetchRegions } from "./map-data";
import { sendRequest, type Api } from "./request";

/** Several requests share the connection, and the server may have to render the tile first. */
const TILE_TIMEOUT_MS = 30 * SECOND_MS;

const MEDIA_TYPES: Record<TileLayer, string> = {
  base: "application/vnd.mapbox-vector-tile",
  terrain: "image/png",
  slope: "image/png",
  graph: "application/octet-stream",
};

/** The server has no region that intersects the requested bounds. */
export class CoverageError extends Error {}

/** The time of the last import of a region that intersects `bbox`. Throws CoverageError if there is none. */
export async function fetchDataVersion(api: Api, bbox: BoundingBox, abortSignal: AbortSignal): Promise<number> {
  const regions = (await fetchRegions(api, abortSignal)).filter((region) => intersectsBounds(region.bbox, bbox));
  if (regions.length === 0) throw new CoverageError("No region of the server intersects bbox.");
  return Math.max(...regions.map(({ importedAt }) => importedAt));
}

/** Returns no bytes for an empty tile. A response that is not a tile of the layer throws a ConnectionError. */
export async function fetchTile(api: Api, tile: LayerTile, abortSignal: AbortSignal): Promise<Uint8Array> {
  const buffer: ArrayBuffer | undefined = await sendRequest(
    api,
    async (client, signal) => {
      const result = await requestTile(client, tile, signal);
      if (result.response.ok) checkTileResponse(tile.layer, result.response, result.data);
      return result;
    },
    { signal: abortSignal, timeoutMs: TILE_TIMEOUT_MS },
  );
  return new Uint8Array(buffer ?? []);
}

function requestTile(
  client: Api["client"],
  { layer, zoom: z, x, y }: LayerTile,
  signal: AbortSignal,
): Promise<{ data?: ArrayBuffer; response: Response }> {
  // Android detects a truncated body by its Content-Length, which decompression removes. Graph tiles are validated.
  const headers = layer === "graph" ? {} : { "Accept-Encoding": "identity" };
  const options = { signal, headers, parseAs: "arrayBuffer" } as const;
  return layer === "graph"
    ? client.GET("/graph/{x}/{y}", { ...options, params: { path: { x, y } } })
    : client.GET("/tiles/{layer}/{z}/{x}/{y}", { ...options, params: { path: { layer, z, x, y } } });
}

function checkTileResponse(layer: TileLayer, response: Response, body: ArrayBuffer | undefined): void {
  if (layer === "terrain" && response.status === 204) return;
  const contentType = response.headers.get("Content-Type");
  if (!contentType?.startsWith(MEDIA_TYPES[layer])) {
    throw new Error(`Content-Type is ${contentType}; a ${layer} tile has ${MEDIA_TYPES[layer]}.`);
  }
  if (layer === "graph") decodeGraphTile(new Uint8Array(body ?? []));
}
