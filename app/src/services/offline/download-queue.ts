import { atom } from "jotai/vanilla";
import pLimit from "p-limit";

import { queryKeys } from "@/constants/query-keys";
import { listQueuedAreaRows, updateAreaRow, type AreaRow } from "@/db/offline-area-repository";
import { checkConnection, isOnlineAtom } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";

import { downloadOfflineArea } from "./download-area";
import { toDownloadFailure } from "./download-failure";

interface ActiveDownload {
  areaId: string;
  controller: AbortController;
  /** Settles when the download writes no more files. */
  completion: Promise<void>;
}

export const activeDownloadAtom = atom<ActiveDownload | null>(null);

/** The progress of the active download, from 0 to 1. */
export const downloadProgressAtom = atom(0);

const mutexAtom = atom(() => pLimit(1));

/** Downloads the queued areas one after another. Resolves when the queue is empty or the server is unreachable. */
export function processDownloadQueue(context: ServiceContext): Promise<void> {
  return context.store.get(mutexAtom)(async () => {
    for (let area = findNextArea(context); area; area = findNextArea(context)) await runDownload(context, area);
  });
}

/** Aborts the area's download if it is active, and waits for its end. The area must have left the queue before. */
export async function abortDownload({ store }: ServiceContext, areaId: string): Promise<void> {
  const download = store.get(activeDownloadAtom);
  if (download?.areaId !== areaId) return;
  download.controller.abort();
  await download.completion;
}

/** For background work, which rejects only if a write fails. The periodic job or the next launch repeats it. */
export function ignoreStorageError(): void {}

/** Refreshes every screen that shows offline areas. */
export function publishAreaChange({ queryClient }: ServiceContext): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.offline });
}

function findNextArea({ db, store }: ServiceContext): AreaRow | undefined {
  return listQueuedAreaRows(db).find((area) => area.isInstalling || store.get(isOnlineAtom));
}

async function runDownload(context: ServiceContext, area: AreaRow): Promise<void> {
  const controller = new AbortController();
  context.store.set(downloadProgressAtom, 0);
  const completion = attemptDownload(context, area, controller.signal);
  context.store.set(activeDownloadAtom, { areaId: area.id, controller, completion });
  publishAreaChange(context);
  try {
    await completion;
  } finally {
    context.store.set(activeDownloadAtom, null);
    publishAreaChange(context);
  }
}

/** Leaves the area ready, failed, or queued until the server is reachable again. */
async function attemptDownload(context: ServiceContext, area: AreaRow, signal: AbortSignal): Promise<void> {
  const onProgress = (fraction: number): void => context.store.set(downloadProgressAtom, fraction);
  try {
    await downloadOfflineArea(context, { area, signal, onProgress });
  } catch (error) {
    const failure = toDownloadFailure(error);
    const isOffline = (failure === "connection" || failure === "server") && !(await checkConnection(context));
    if (!isOffline && !signal.aborted) updateAreaRow(context.db, area.id, { status: "failed", failure });
  }
}
