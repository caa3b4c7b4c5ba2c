import { SECOND_MS } from "@/constants/time";
import type { ServiceContext } from "@/services/context";
import { pollInForeground } from "@/services/foreground";

import { refreshLocationAccess } from "./location-access";

/** Android's quick settings switch location services without an app state event, so the access is also polled. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps `locationAccessAtom` current while the app is in the foreground. */
export function startLocationAccessMonitor(context: ServiceContext): () => void {
  // After a failed check, the previous value stays until the next one.
  return pollInForeground(() => void refreshLocationAccess(context).catch(() => undefined), CHECK_INTERVAL_MS);
}
