import { MINUTE_MS } from "@/constants/time";
import { i18next } from "@/i18n";
import type { LocationTaskHandler } from "@/platform/location-provider";
import type { Platform } from "@/platform/platform";
import type { ServiceContext } from "@/services/context";
import { loadServiceContext } from "@/services/load-context";
import { locationAccessAtom, refreshLocationAccess } from "@/services/location/location-access";
import type { LocationFix } from "@/types/location";
import { findAccessProblem } from "@/utils/location/access";
import { getLastActiveTime, type Recording } from "@/utils/recording/recording";

import { cancelNotifications, notifyAlert, scheduleWatchdog, showNotification } from "./notifications";
import { recordFixes } from "./record-fixes";
import { recordingAtom, writeFailureAtom } from "./recording-store";
import { recoverRecording } from "./recovery";
import { syncTracking } from "./tracking";
import { checkWeather } from "./weather-check";

/** The handler of the background location task. It needs no screen, and commits the batches in order. */
export function createLocationTask(platform: Platform): LocationTaskHandler {
  // Holds the fixes while the database opens, or for as long as it fails to.
  const pendingFixes: LocationFix[] = [];
  let isFailureReported = false;

  async function reportWriteStatus(hasFailed: boolean): Promise<void> {
    if (hasFailed === isFailureReported) return;
    isFailureReported = hasFailed;
    const text = i18next.t("recording.alerts.writeFailed", { returnObjects: true });
    await (hasFailed
      ? showNotification(platform, "writeFailed", text)
      : cancelNotifications(platform, ["writeFailed"]));
  }

  return async (fixes) => {
    fixes.forEach((fix) => pendingFixes.push(fix));
    let context: ServiceContext;
    try {
      context = await loadServiceContext(platform);
      recoverRecording(context);
    } catch {
      return reportWriteStatus(true);
    }

    const batch = pendingFixes.splice(0);
    const previous = context.store.get(recordingAtom);
    if (previous?.status !== "recording") return syncTracking(context);
    const current = recordFixes(context, previous, batch);
    await Promise.all([
      reportWriteStatus(context.store.get(writeFailureAtom) !== null),
      reportOffRoute(context, previous, current),
      postponeWatchdog(platform, previous, current),
      fixes.length === 0 ? reportLostAccess(context) : checkWeather(context),
    ]);
  };
}

async function reportOffRoute(context: ServiceContext, previous: Recording, current: Recording): Promise<void> {
  const { alert } = current.offRoute;
  if (alert?.raisedAt === previous.offRoute.alert?.raisedAt) return;
  if (alert) await notifyAlert(context, { kind: "offRoute", ...alert });
  else await cancelNotifications(context.platform, ["offRoute"]);
}

/** Runs once per minute of samples. */
async function postponeWatchdog(platform: Platform, previous: Recording, current: Recording): Promise<void> {
  const getMinute = (recording: Recording): number => Math.floor(getLastActiveTime(recording) / MINUTE_MS);
  if (getMinute(current) !== getMinute(previous)) await scheduleWatchdog(platform);
}

async function reportLostAccess(context: ServiceContext): Promise<void> {
  const previousAccess = context.store.get(locationAccessAtom);
  const problem = findAccessProblem(await refreshLocationAccess(context));
  const isKnown = previousAccess !== null && findAccessProblem(previousAccess) === problem;
  if (problem && !isKnown) await notifyAlert(context, { kind: "noAccess", problem });
}
