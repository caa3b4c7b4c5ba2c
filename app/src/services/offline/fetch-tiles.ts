import { ApiError } from "@/api/request";
import { fetchTile } from "@/api/tiles";
import { checkConnection } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import type { LayerTile } from "@/utils/offline/area-tiles";
import { runTransfers } from "@/utils/task/concurrency";

const MAX_ATTEMPT_COUNT = 3;

/** Passes each of `tiles` to `onTile`. After a failure no request starts, and it rejects once all calls have ended. */
export async function fetchTiles(
  context: ServiceContext,
  tiles: LayerTile[],
  signal: AbortSignal,
  onTile: (tile: LayerTile, bytes: Uint8Array) => Promise<void> | void,
): Promise<void> {
  await runTransfers(tiles, async (tile) => onTile(tile, await fetchTileWithRetries(context, tile, signal)));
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
