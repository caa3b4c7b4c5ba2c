import pLimit from "p-limit";

import { ApiError } from "@/api/request";
import { fetchTile } from "@/api/tiles";
import { checkConnection } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import type { LayerTile } from "@/utils/offline/area-tiles";

/** Android allows five requests per host and iOS six; one stays free for health checks and routing. */
const MAX_CONCURRENT_REQUESTS = 4;
const MAX_ATTEMPT_COUNT = 3;

/** Passes each of `tiles` to `onTile`. After a failure no request starts, and it rejects once all calls have ended. */
export async function fetchTiles(
  context: ServiceContext,
  tiles: LayerTile[],
  signal: AbortSignal,
  onTile: (tile: LayerTile, bytes: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const errors: unknown[] = [];
  async function processTile(tile: LayerTile): Promise<void> {
    if (errors.length > 0) return;
    try {
      await onTile(tile, await fetchTileWithRetries(context, tile, signal));
    } catch (error) {
      errors.push(error);
    }
  }

  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  await Promise.all(tiles.map((tile) => limit(processTile, tile)));
  if (errors.length > 0) throw errors[0];
}

async function fetchTileWithRetries(
  context: ServiceContext,
  tile: LayerTile,
  signal: AbortSignal,
): Promise<Uint8Array> {
  let failureCount = 0;
  while (true) {
    try {
      return await fetchTile(context.api, tile, signal);
    } catch (error) {
      if (signal.aborted) throw error;
      if (error instanceof ApiError && error.retryAfterMs !== null) {
        await waitUnlessAborted(error.retryAfterMs, signal);
        continue;
      }
      failureCount++;
      const isOnline = await checkConnection(context);
      if (!isOnline || failureCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, durationMs);
    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", endWait);
      resolve();
    }
    signal.addEventListener("abort", endWait);
  });
}
