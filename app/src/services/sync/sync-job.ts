import { SECOND_MS } from "@/constants/time";
import { hasUnpublishedRecords } from "@/db/sync/change-repository";
import type { ServiceContext } from "@/services/context";
import { isInBackground, subscribeToForeground } from "@/services/foreground";
import { editCountAtom } from "@/services/record-changes";

import { requestSync } from "./sync-runner";
import { syncStateAtom } from "./sync-state";

export const EDIT_SYNC_DELAY_MS = 5 * SECOND_MS;

/** Syncs at launch, on return to the foreground, shortly after an edit, and when the network returns. */
export function startSyncJob(context: ServiceContext): () => void {
  const { db, store, platform } = context;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function syncEdits(): void {
    // Merged records and a recording in progress also signal edits, but leave nothing to publish.
    if (store.get(syncStateAtom).enabled && hasUnpublishedRecords(db)) void requestSync(context);
  }

  function scheduleEditSync(): void {
    clearTimeout(editTimer);
    editTimer = setTimeout(syncEdits, EDIT_SYNC_DELAY_MS);
  }

  function retryIfUnreachable(): void {
    const state = store.get(syncStateAtom);
    if (state.status === "error" && state.error === "unreachable" && !isInBackground()) void requestSync(context);
  }

  void requestSync(context);
  const unsubscribeFunctions = [
    subscribeToForeground(() => void requestSync(context)),
    store.sub(editCountAtom, scheduleEditSync),
    platform.connectivity.subscribe(retryIfUnreachable),
  ];
  return () => {
    clearTimeout(editTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
