import { MINUTE_MS } from "@/constants/time";
import { isOnlineAtom } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import { isInBackground } from "@/services/foreground";
import { editCountAtom } from "@/services/record-changes";

import { deferredHikeIdsAtom, detectPendingSummits, retryDeferredHikes } from "./pending-detection";

/** Limits the load while the server's source of peaks is down: 100 deferred hikes are retried every 10 minutes. */
const RETRIED_HIKES_PER_MINUTE = 10;

/** Runs pending summit detection at launch, after each edit, when the server becomes reachable, and periodically. */
export function startSummitDetection(context: ServiceContext): () => void {
  const { store } = context;
  let minutesSinceRetry = 0;

  function retryIfOnline(): void {
    if (!store.get(isOnlineAtom)) return;
    minutesSinceRetry = 0;
    void retryDeferredHikes(context);
  }

  function retryIfDue(): void {
    minutesSinceRetry++;
    const isDue = minutesSinceRetry * RETRIED_HIKES_PER_MINUTE >= store.get(deferredHikeIdsAtom).size;
    if (isDue && !isInBackground()) retryIfOnline();
  }

  void detectPendingSummits(context);
  const timer = setInterval(retryIfDue, MINUTE_MS);
  const unsubscribeEdits = store.sub(editCountAtom, () => void detectPendingSummits(context));
  const unsubscribeConnection = store.sub(isOnlineAtom, retryIfOnline);
  return () => {
    clearInterval(timer);
    unsubscribeEdits();
    unsubscribeConnection();
  };
}
