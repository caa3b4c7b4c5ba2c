import { atom } from "jotai/vanilla";
import pLimit from "p-limit";

import { i18next } from "@/i18n";
import type { ServiceContext } from "@/services/context";

import { cancelNotifications, scheduleWatchdog } from "./notifications";
import { recordingAtom } from "./recording-store";

/** Whether the system refused the last attempt to start or stop the location task. */
export const hasTrackingFailedAtom = atom(false);

// Serializes the calls, so that the stop of a Pause cannot overtake the start of the next Resume.
const runExclusively = pLimit(1);

/** Starts or stops the location task to match the recording's status. Never prompts and does not throw. */
export function syncTracking({ platform, store }: ServiceContext): Promise<void> {
  return runExclusively(async () => {
    try {
      if (store.get(recordingAtom)?.status === "recording") {
        await scheduleWatchdog(platform);
        await platform.location.startTracking(i18next.t("recording.service", { returnObjects: true }));
      } else {
        await cancelNotifications(platform);
        await platform.location.stopTracking();
      }
      store.set(hasTrackingFailedAtom, false);
    } catch {
      store.set(hasTrackingFailedAtom, true);
    }
  });
}
