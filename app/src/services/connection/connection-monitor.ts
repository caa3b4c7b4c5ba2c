import { SECOND_MS } from "@/constants/time";
import type { ServiceContext } from "@/services/context";
import { isInBackground, pollInForeground } from "@/services/foreground";

import { checkConnection } from "./connection-state";

const CHECK_INTERVAL_MS = 20 * SECOND_MS;

/** Keeps `isOnlineAtom` current while the app is in the foreground. */
export function startConnectionMonitor(context: ServiceContext): () => void {
  function runCheck(): void {
    if (!isInBackground()) void checkConnection(context);
  }

  const stopPolling = pollInForeground(runCheck, CHECK_INTERVAL_MS);
  const unsubscribeNetwork = context.platform.connectivity.subscribe(runCheck);
  return () => {
    stopPolling();
    unsubscribeNetwork();
  };
}
