import { fetchDataVersion } from "@/api/tiles";
import { findAreaRow, listAreaRows, updateAreaRow, type AreaRow } from "@/db/offline-area-repository";
import { addTileReferences, listTileRows, saveTileRows } from "@/db/tile-repository";
import type { ServiceContext } from "@/services/context";
import { checkStorageReserve } from "@/services/files/storage-reserve";
import { isDownloaded } from "@/utils/offline/area-bounds";
import { getTileKey, listAreaTiles, listConnectedGraphTiles, type LayerTile } from "@/utils/offline/area-tiles";
import { getStagedTilePath, getStagingDirectory, getTilePath } from "@/utils/offline/tile-paths";
import { createProgressReporter, throwIfAborted } from "@/utils/task/progress";

import { downloadAreaCells } from "./area-cells";
import { fetchTiles } from "./fetch-tiles";
import { installStagedTiles, listStagedTiles, runWithTileLock } from "./tile-store";

/** The rest of the progress bar stands for zones, POIs and the installation. */
const TILE_PROGRESS_SHARE = 0.95;

interface Download {
  area: AreaRow;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

/**
 * Downloads or updates an area. Tiles are staged first and replace the stored ones only when all have arrived.
 * After a failure or a restart, another call continues from the staged tiles.
 */
export async function downloadOfflineArea(context: ServiceContext, download: Download): Promise<void> {
  if (!download.area.isInstalling) await stageArea(context, download);
  await installStagedTiles(context, download.area.id);
}

async function stageArea(context: ServiceContext, download: Download): Promise<void> {
  const { area, signal } = download;
  const dataVersion = await fetchDataVersion(context.api, area.bbox, signal);
  await runWithTileLock(context, () => prepareStaging(context, download, dataVersion));
  const tiles = await listRequiredTiles(context, area, dataVersion);
  await stageTiles(context, download, tiles);
  await downloadAreaCells(context, area.bbox);

  // This request also fails if the connection was lost during `downloadAreaCells`, which does not throw.
  const isOutdated = (await fetchDataVersion(context.api, area.bbox, signal)) !== dataVersion;
  if (isOutdated) await stageArea(context, download);
  else await commitStaging(context, download, tiles, dataVersion);
}

/** Discards staged tiles of another version, and protects the area's stored tiles from deletion. */
async function prepareStaging(context: ServiceContext, { area, signal }: Download, dataVersion: number): Promise<void> {
  if (findAreaRow(context.db, area.id)?.stagedVersion !== dataVersion) {
    await context.platform.documents.deleteDirectory(getStagingDirectory(area.id));
  }
  throwIfAborted(signal);
  context.db.transaction((tx) => {
    updateAreaRow(tx, area.id, { stagedVersion: dataVersion });
    addTileReferences(tx, area.id, listAreaTiles(area.bbox).map(getTileKey));
  });
}

/**
 * A first download reuses the current tiles of other areas; an update replaces all, which also repairs damaged files.
 * Graph tiles of different versions may not join at their borders, so the adjoining outdated ones are replaced too.
 */
async function listRequiredTiles(context: ServiceContext, area: AreaRow, dataVersion: number): Promise<LayerTile[]> {
  const downloadedBoxes = listAreaRows(context.db)
    .filter(isDownloaded)
    .map(({ bbox }) => bbox);
  const adjoiningTiles = listConnectedGraphTiles(area.bbox, downloadedBoxes);
  const ownTiles = listAreaTiles(area.bbox);
  return isDownloaded(area)
    ? [...ownTiles, ...(await omitCurrentTiles(context, adjoiningTiles, dataVersion))]
    : omitCurrentTiles(context, [...ownTiles, ...adjoiningTiles], dataVersion);
}

async function omitCurrentTiles(
  context: ServiceContext,
  tiles: LayerTile[],
  dataVersion: number,
): Promise<LayerTile[]> {
  const tilesByKey = new Map(tiles.map((tile) => [getTileKey(tile), tile]));
  for (const row of listTileRows(context.db)) {
    if (!tilesByKey.has(row.key) || row.dataVersion < dataVersion) continue;
    const isStored = row.sizeBytes === 0 || (await context.platform.documents.hasFile(getTilePath(row.key)));
    if (isStored) tilesByKey.delete(row.key);
  }
  return [...tilesByKey.values()];
}

async function stageTiles(context: ServiceContext, download: Download, tiles: LayerTile[]): Promise<void> {
  const { area, signal, onProgress } = download;
  const { documents } = context.platform;
  const stagedKeys = new Set((await listStagedTiles(context, area.id)).map(({ key }) => key));
  const missingTiles = tiles.filter((tile) => !stagedKeys.has(getTileKey(tile)));
  let stagedCount = tiles.length - missingTiles.length;
  const reportProgress = createProgressReporter(signal, onProgress);

  await fetchTiles(context, missingTiles, signal, async (tile, bytes) => {
    await checkStorageReserve(context, bytes.length);
    await documents.writeFile(getStagedTilePath(area.id, getTileKey(tile)), bytes);
    stagedCount++;
    await reportProgress((TILE_PROGRESS_SHARE * stagedCount) / tiles.length);
  });
  onProgress(TILE_PROGRESS_SHARE);
}

/** Records `tiles` as stored. From here on the download needs no connection and cannot be cancelled. */
async function commitStaging(
  context: ServiceContext,
  { area, signal }: Download,
  tiles: LayerTile[],
  dataVersion: number,
): Promise<void> {
  const requiredKeys = new Set(tiles.map(getTileKey));
  const stagedTiles = await listStagedTiles(context, area.id);
  // An earlier attempt may have left a partly written file, or a tile that another area has stored since.
  for (const { key } of stagedTiles) {
    if (!requiredKeys.has(key)) await context.platform.documents.deleteFile(getStagedTilePath(area.id, key));
  }
  throwIfAborted(signal);
  const rows = stagedTiles.filter(({ key }) => requiredKeys.has(key)).map((tile) => ({ ...tile, dataVersion }));
  context.db.transaction((tx) => {
    saveTileRows(tx, rows);
    updateAreaRow(tx, area.id, { isInstalling: true });
  });
}
