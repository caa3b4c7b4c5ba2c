import { atom } from "jotai/vanilla";
import pLimit from "p-limit";

import { listAreaRows, updateAreaRow } from "@/db/offline-area-repository";
import { deleteTileRows, listUnreferencedTileKeys, sumTileSizes } from "@/db/tile-repository";
import type { ServiceContext } from "@/services/context";
import { sumValues } from "@/utils/array/arrays";
import {
  getStagedTilePath,
  getStagingDirectory,
  getTilePath,
  STAGING_DIRECTORY,
  TILES_DIRECTORY,
} from "@/utils/offline/tile-paths";
import { yieldToEventLoop } from "@/utils/task/progress";

/** Deleting a file blocks the JavaScript thread, so the deletion yields after this many. */
const DELETION_BATCH_SIZE = 100;

const mutexAtom = atom(() => pLimit(1));

interface StagedTile {
  key: string;
  /** 0 for an empty tile. */
  sizeBytes: number;
}

export interface StorageUsage {
  /** Counts a shared tile once, and includes unfinished downloads. */
  usedBytes: number;
  freeBytes: number;
}

/** Runs `task` while no other task moves or deletes tile files. */
export function runWithTileLock<Result>({ store }: ServiceContext, task: () => Promise<Result>): Promise<Result> {
  return store.get(mutexAtom)(task);
}

export async function listStagedTiles({ platform }: ServiceContext, areaId: string): Promise<StagedTile[]> {
  const directory = getStagingDirectory(areaId);
  const files = await platform.documents.listFiles(directory);
  return files.map(({ path, sizeBytes }) => ({ key: path.slice(`${directory}/`.length), sizeBytes }));
}

/** Moves an area's staged tiles into the file tree and marks it ready. After an interruption it can run again. */
export function installStagedTiles(context: ServiceContext, areaId: string): Promise<void> {
  const { documents } = context.platform;
  return runWithTileLock(context, async () => {
    for (const { key, sizeBytes } of await listStagedTiles(context, areaId)) {
      if (sizeBytes > 0) await documents.moveFile(getStagedTilePath(areaId, key), getTilePath(key));
      else await documents.deleteFile(getTilePath(key));
    }
    await documents.deleteDirectory(getStagingDirectory(areaId));
    const downloadedAt = Date.now();
    updateAreaRow(context.db, areaId, { status: "ready", downloadedAt, stagedVersion: null, isInstalling: false });
  });
}

/** Deletes the tiles that no area references, and the staged tiles of deleted and cancelled downloads. */
export function deleteUnusedTiles(context: ServiceContext): Promise<void> {
  return runWithTileLock(context, async () => {
    await deleteAbandonedStaging(context);
    await deleteUnreferencedTiles(context);
    if (listAreaRows(context.db).length === 0) await context.platform.documents.deleteDirectory(TILES_DIRECTORY);
  });
}

export function measureStorageUsage(context: ServiceContext): Promise<StorageUsage> {
  const { documents } = context.platform;
  return runWithTileLock(context, async () => {
    const stagedBytes = sumValues(await documents.listFiles(STAGING_DIRECTORY), (file) => file.sizeBytes);
    return { usedBytes: sumTileSizes(context.db) + stagedBytes, freeBytes: await documents.getFreeBytes() };
  });
}

async function deleteAbandonedStaging({ db, platform: { documents } }: ServiceContext): Promise<void> {
  const files = await documents.listFiles(STAGING_DIRECTORY);
  const abandonedAreaIds = new Set(files.map(({ path }) => path.split("/")[1]));
  for (const { id, stagedVersion } of listAreaRows(db)) {
    if (stagedVersion !== null) abandonedAreaIds.delete(id);
  }
  for (const areaId of abandonedAreaIds) await documents.deleteDirectory(getStagingDirectory(areaId));
}

/** Deletes files before their rows, so that an interruption leaves no file without a row. */
async function deleteUnreferencedTiles({ db, platform: { documents } }: ServiceContext): Promise<void> {
  const listNextBatch = (): string[] => listUnreferencedTileKeys(db, DELETION_BATCH_SIZE);
  for (let tileKeys = listNextBatch(); tileKeys.length > 0; tileKeys = listNextBatch()) {
    for (const key of tileKeys) await documents.deleteFile(getTilePath(key));
    deleteTileRows(db, tileKeys);
    await yieldToEventLoop();
  }
}
