import { DAY_MS } from "@/constants/time";
import { deleteCachedCell, findCachedCell, findCellCheckTime, listCellsSavedBefore } from "@/db/cell-repository";
import { listAreaRows } from "@/db/offline-area-repository";
import type { ServiceContext } from "@/services/context";
import { loadMapData } from "@/services/map-data/cell-cache";
import { POIS, ZONES, type Dataset } from "@/services/map-data/datasets";
import type { Poi } from "@/types/api";
import type { BoundingBox } from "@/types/geo";
import type { GridCell } from "@/types/map-data";
import { containsPosition } from "@/utils/geo/bounds";
import { getCellId, listCellsInBounds } from "@/utils/geo/grid";
import { isDownloaded } from "@/utils/offline/area-bounds";

const DATASETS: Dataset<unknown>[] = [ZONES, POIS];

/** A cached cell outside every area is deleted this long after its last refresh. */
const CELL_RETENTION_MS = 30 * DAY_MS;

/** Refreshes the cached zones and POIs of `bbox`. A cell whose source is unavailable keeps what it had. */
export async function downloadAreaCells(context: ServiceContext, bbox: BoundingBox): Promise<void> {
  const cells = listCellsInBounds(bbox);
  await Promise.all(DATASETS.map((dataset) => loadMapData(context, dataset, cells, { isRefreshForced: true })));
}

/** The cells of `bbox` for which no complete response has arrived at or after `sinceTime`. */
export function listUncheckedCells(
  { db }: ServiceContext,
  dataset: Dataset<unknown>,
  bbox: BoundingBox,
  sinceTime = 0,
): GridCell[] {
  return listCellsInBounds(bbox).filter((cell) => {
    const checkedAt = findCellCheckTime(db, { dataset: dataset.name, cellId: getCellId(cell) });
    return checkedAt === null || checkedAt < sinceTime;
  });
}

/** Requests again the cells whose sources did not answer during the download of their area. */
export async function retryUncheckedCells(context: ServiceContext): Promise<void> {
  for (const { bbox, requestedAt } of listAreaRows(context.db).filter(isDownloaded)) {
    for (const dataset of DATASETS) {
      const cells = listUncheckedCells(context, dataset, bbox, requestedAt);
      await loadMapData(context, dataset, cells, { isRefreshForced: true });
    }
  }
}

export function pruneCachedCells({ db }: ServiceContext): void {
  const requiredCellIds = new Set(listAreaRows(db).flatMap(({ bbox }) => listCellsInBounds(bbox).map(getCellId)));
  const expiredCells = listCellsSavedBefore(db, Date.now() - CELL_RETENTION_MS);
  for (const key of expiredCells) {
    if (!requiredCellIds.has(key.cellId)) deleteCachedCell(db, key);
  }
}

/** The name of the highest cached peak within `bbox`. */
export function findHighestPeakName({ db }: ServiceContext, bbox: BoundingBox): string | null {
  const peaks = listCellsInBounds(bbox)
    .flatMap((cell) => findCachedCell<Poi>(db, { dataset: POIS.name, cellId: getCellId(cell) })?.items ?? [])
    .filter((poi) => poi.kind === "peak" && poi.name !== null && containsPosition(bbox, poi));
  return peaks.sort((first, second) => (second.eleM ?? 0) - (first.eleM ?? 0)).at(0)?.name ?? null;
}
