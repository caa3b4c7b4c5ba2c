import { SECOND_MS } from "@/constants/time";
import type { ServiceContext } from "@/services/context";
import { isInBackground, subscribeToForeground } from "@/services/foreground";

import { refreshLocationAccess } from "./location-access";

/** Android's quick settings switch location services without an app state event, so the access is also polled. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps `locationAccessAtom` current while the app is in the foreground. */
export function startLocationAccessMonitor(context: ServiceContext): () => void {
  function checkAccess(): void {
    if (!isInBackground()) void refreshLocationAccess(context);
  }

  checkAccess();
  const timer = setInterval(checkAccess, CHECK_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(checkAccess);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
