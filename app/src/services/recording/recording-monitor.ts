import type { ServiceContext } from "@/services/context";
import { subscribeToForeground } from "@/services/foreground";
import { locationAccessAtom } from "@/services/location/location-access";
import { editCountAtom } from "@/services/record-changes";

import { refreshNotificationPermission } from "./notifications";
import { refreshBoundRoute } from "./recording-store";
import { recoverRecording } from "./recovery";
import { syncTracking } from "./tracking";

/** Recovers an unfinished recording at launch, and restarts its location task whenever the system may have ended it. */
export function startRecordingMonitor(context: ServiceContext): () => void {
  function refreshDeviceState(): void {
    void syncTracking(context);
    void refreshNotificationPermission(context);
  }

  recoverRecording(context);
  refreshDeviceState();
  const unsubscribeFunctions = [
    subscribeToForeground(refreshDeviceState),
    context.store.sub(locationAccessAtom, refreshDeviceState),
    context.store.sub(editCountAtom, () => refreshBoundRoute(context)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
