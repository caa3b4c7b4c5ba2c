import { atom } from "jotai/vanilla";

import { ConnectionError } from "@/api/request";
import { listAreaRows } from "@/db/offline-area-repository";
import type { ServiceContext } from "@/services/context";
import type { RouteResponse } from "@/types/api";
import { calculateBounds, expandBounds } from "@/utils/geo/bounds";
import { findTile, listTiles, type TileId } from "@/utils/geo/tiles";
import { isDownloaded } from "@/utils/offline/area-bounds";
import { getTileKey, listLayerTiles } from "@/utils/offline/area-tiles";
import { getTilePath } from "@/utils/offline/tile-paths";
import { RoutingGraph } from "@/utils/routing/graph";
import { GRAPH_ZOOM } from "@/utils/routing/graph-tile";
import { planRoute } from "@/utils/routing/planner";
import { selectGraphTiles, type RoutingRequest } from "@/utils/routing/request";
import { RouteError } from "@/utils/routing/route-error";
import { MAX_SNAP_DISTANCE_M } from "@/utils/routing/snapping";

import { runWithTileLock } from "./tile-store";

interface StoredGraph {
  /** Changes with each download, update and deletion. */
  revision: string;
  hasTile(tile: TileId): boolean;
}

const graphCacheAtom = atom<{ revision: string; tileKeys: Set<string>; graph: RoutingGraph } | null>(null);

/** Whether the graph tile of every waypoint is downloaded. */
export function canRouteOffline(context: ServiceContext, { waypoints }: RoutingRequest): boolean {
  const { hasTile } = readStoredGraph(context);
  return waypoints.every((waypoint) => hasTile(findTile(waypoint, GRAPH_ZOOM)));
}

/** Routes on the downloaded graph. Throws a RouteError, or a ConnectionError if only the server could tell. */
export async function findOfflineRoute(context: ServiceContext, request: RoutingRequest): Promise<RouteResponse> {
  const graph = await runWithTileLock(context, () => loadGraph(context, request));
  try {
    return planRoute(graph, request);
  } catch (error) {
    const isPathMissing = error instanceof RouteError && ["no_path", "too_far_from_path"].includes(error.body.code);
    if (isPathMissing && !hasTilesAroundWaypoints(context, request)) {
      throw new ConnectionError("The missing path may lie outside the downloaded tiles.", { cause: error });
    }
    throw error;
  }
}

async function loadGraph(context: ServiceContext, request: RoutingRequest): Promise<RoutingGraph> {
  const { revision, hasTile } = readStoredGraph(context);
  const tileKeys = selectGraphTiles(request, hasTile).map(getGraphTileKey);
  const cached = context.store.get(graphCacheAtom);
  if (cached?.revision === revision && tileKeys.every((key) => cached.tileKeys.has(key))) return cached.graph;

  const tileData = await Promise.all(tileKeys.map((key) => context.platform.documents.readBytes(getTilePath(key))));
  const graph = new RoutingGraph(tileData);
  context.store.set(graphCacheAtom, { revision, tileKeys: new Set(tileKeys), graph });
  return graph;
}

function hasTilesAroundWaypoints(context: ServiceContext, { waypoints }: RoutingRequest): boolean {
  const bounds = expandBounds(calculateBounds(waypoints), MAX_SNAP_DISTANCE_M);
  return listTiles(bounds, GRAPH_ZOOM).every(readStoredGraph(context).hasTile);
}

function readStoredGraph({ db }: ServiceContext): StoredGraph {
  const areas = listAreaRows(db).filter(isDownloaded);
  const tileKeys = new Set(areas.flatMap(({ bbox }) => listLayerTiles(bbox, "graph").map(getTileKey)));
  return {
    revision: areas.map(({ id, downloadedAt }) => `${id}@${downloadedAt}`).join(),
    hasTile: (tile) => tileKeys.has(getGraphTileKey(tile)),
  };
}

function getGraphTileKey(tile: TileId): string {
  return getTileKey({ ...tile, layer: "graph" });
}
