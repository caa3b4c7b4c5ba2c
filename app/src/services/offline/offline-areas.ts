import { DAY_MS } from "@/constants/time";
import {
  deleteAreaRow,
  findAreaRow,
  insertArea,
  listAreaRows,
  updateAreaRow,
  type AreaRow,
} from "@/db/offline-area-repository";
import { sumTileSizesByArea } from "@/db/tile-repository";
import type { ServiceContext } from "@/services/context";
import { POIS, ZONES } from "@/services/map-data/datasets";
import type { NewOfflineArea, OfflineArea } from "@/types/offline";
import { exceedsAreaLimit, isDownloaded } from "@/utils/offline/area-bounds";

import { listUncheckedCells } from "./area-cells";
import {
  abortDownload,
  activeDownloadAtom,
  ignoreStorageError,
  processDownloadQueue,
  publishAreaChange,
} from "./download-queue";
import { deleteUnusedTiles } from "./tile-store";

export const STALE_AGE_DAYS = 90;

export function listOfflineAreas(context: ServiceContext): OfflineArea[] {
  const sizesByAreaId = sumTileSizesByArea(context.db);
  return listAreaRows(context.db).map((row) => ({
    id: row.id,
    name: row.name,
    bbox: row.bbox,
    sizeBytes: sizesByAreaId.get(row.id) ?? 0,
    downloadedAt: row.downloadedAt,
    status: deriveStatus(context, row),
    failure: row.failure,
    hasAllZones: listUncheckedCells(context, ZONES, row.bbox).length === 0,
    hasAllPois: listUncheckedCells(context, POIS, row.bbox).length === 0,
  }));
}

/** Queues the download of a new area and returns its id. */
export function addOfflineArea(context: ServiceContext, area: NewOfflineArea): string {
  if (exceedsAreaLimit(area.bbox)) throw new RangeError("area.bbox exceeds the square of MAX_OFFLINE_SQUARE_SIDE_M.");
  const areaId = insertArea(context.db, area);
  processDownloadQueue(context).catch(ignoreStorageError);
  return areaId;
}

/** Queues an update, or the continuation of a failed download. */
export function updateOfflineArea(context: ServiceContext, areaId: string): void {
  updateAreaRow(context.db, areaId, { status: "queued", failure: null, requestedAt: Date.now() });
  processDownloadQueue(context).catch(ignoreStorageError);
}

/** Cancelling a first download deletes the area; cancelling an update keeps its stored data. */
export async function cancelDownload(context: ServiceContext, areaId: string): Promise<void> {
  const area = findAreaRow(context.db, areaId);
  if (!area || !isDownloaded(area)) return deleteOfflineArea(context, areaId);
  if (area.isInstalling) return;
  updateAreaRow(context.db, areaId, { status: "ready", failure: null, stagedVersion: null });
  await releaseFiles(context, areaId);
}

export async function deleteOfflineArea(context: ServiceContext, areaId: string): Promise<void> {
  deleteAreaRow(context.db, areaId);
  await releaseFiles(context, areaId);
}

async function releaseFiles(context: ServiceContext, areaId: string): Promise<void> {
  publishAreaChange(context);
  await abortDownload(context, areaId);
  await deleteUnusedTiles(context);
}

function deriveStatus({ store }: ServiceContext, { id, status, downloadedAt }: AreaRow): OfflineArea["status"] {
  if (status === "queued" && store.get(activeDownloadAtom)?.areaId === id) return "downloading";
  const isStale = downloadedAt !== null && Date.now() - downloadedAt > STALE_AGE_DAYS * DAY_MS;
  return status === "ready" && isStale ? "stale" : status;
}
