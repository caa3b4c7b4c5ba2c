import type { ServiceContext } from "@/services/context";
import { loadMapData } from "@/services/map-data/cell-cache";
import { POIS } from "@/services/map-data/datasets";
import type { Track } from "@/types/geo";
import type { MapData } from "@/types/map-data";
import { listCellsAlongLines } from "@/utils/geo/grid";
import { detectSummits, SUMMIT_RADIUS_M, type DetectedSummit } from "@/utils/summit/detection";

/** Finds the summits of `track` without saving them. If `freshness` is "unchecked", some may be missing. */
export async function findTrackSummits(context: ServiceContext, track: Track): Promise<MapData<DetectedSummit>> {
  const { items, freshness } = await loadMapData(context, POIS, listCellsAlongLines(track, SUMMIT_RADIUS_M));
  return { items: detectSummits(track, items), freshness };
}
