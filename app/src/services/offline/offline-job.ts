import { MINUTE_MS } from "@/constants/time";
import { listAreaRows, updateAreaRow } from "@/db/offline-area-repository";
import { checkConnection, isOnlineAtom } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import { isInBackground, subscribeToForeground } from "@/services/foreground";

import { pruneCachedCells, retryUncheckedCells } from "./area-cells";
import { ignoreStorageError, processDownloadQueue, publishAreaChange } from "./download-queue";
import { deleteUnusedTiles } from "./tile-store";

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Completes unfinished downloads at launch, when the server becomes reachable, in the foreground, and periodically. */
export function startOfflineDownloads(context: ServiceContext): () => void {
  function resumeIfOnline(): void {
    if (context.store.get(isOnlineAtom) && !isInBackground()) resumeDownloads(context).catch(ignoreStorageError);
  }

  cleanUpStorage(context).catch(ignoreStorageError);
  resumeDownloads(context).catch(ignoreStorageError);
  const timer = setInterval(resumeIfOnline, RETRY_INTERVAL_MS);
  const unsubscribeConnection = context.store.sub(isOnlineAtom, resumeIfOnline);
  const unsubscribeForeground = subscribeToForeground(resumeIfOnline);
  return () => {
    clearInterval(timer);
    unsubscribeConnection();
    unsubscribeForeground();
  };
}

/** Runs the queue, with the downloads that a weak connection made fail, then requests missing zones and POIs. */
export async function resumeDownloads(context: ServiceContext): Promise<void> {
  const areas = listAreaRows(context.db);
  if (areas.length === 0) return;
  for (const { id, failure } of areas) {
    if (failure === "connection") updateAreaRow(context.db, id, { status: "queued", failure: null });
  }
  await processDownloadQueue(context);
  await retryUncheckedCells(context);
  publishAreaChange(context);
}

/** Completes an interrupted deletion and prunes the cell cache. */
export async function cleanUpStorage(context: ServiceContext): Promise<void> {
  const [isOnline] = await Promise.all([checkConnection(context), deleteUnusedTiles(context)]);
  // Offline, an old cell cannot be replaced and is better than none.
  if (isOnline) pruneCachedCells(context);
}
