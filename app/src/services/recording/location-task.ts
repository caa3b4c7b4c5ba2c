import { MINUTE_MS } from "@/constants/time";
import { i18next } from "@/i18n";
import type { LocationTaskHandler } from "@/platform/location-provider";
import type { Platform } from "@/platform/platform";
import type { ServiceContext } from "@/services/context";
import { loadServiceContext } from "@/services/load-context";
import { locationAccessAtom, refreshLocationAccess } from "@/services/location/location-access";
import { settingsAtom } from "@/services/settings/settings";
import type { LocationFix } from "@/types/location";
import { findAccessProblem } from "@/utils/location/access";
import {
  applyFixes,
  applyPause,
  applyResume,
  getLastActiveTime,
  type Recording,
  type RouteCheck,
} from "@/utils/recording/recording";

import { cancelNotifications, notifyAlert, scheduleWatchdog, showNotification } from "./notifications";
import { boundRouteAtom, commitUpdate, recordingAtom } from "./recording-store";
import { recoverRecording } from "./recovery";
import { syncTracking } from "./tracking";
import { checkWeather } from "./weather-check";

/** The handler of the background location task. It needs no screen, and commits the batches in order. */
export function createLocationTask(platform: Platform): LocationTaskHandler {
  // Holds the fixes while the database opens, or for as long as it fails to.
  const pendingFixes: LocationFix[] = [];
  let hasReportedFailure = false;

  return async (fixes) => {
    pendingFixes.push(...fixes);
    let context: ServiceContext;
    try {
      context = await loadServiceContext(platform);
      recoverRecording(context);
    } catch {
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      const text = i18next.t("recording.alerts.writeFailed", { returnObjects: true });
      return showNotification(platform, "writeFailed", text);
    }

    const recording = context.store.get(recordingAtom);
    if (recording?.status !== "recording") {
      pendingFixes.length = 0;
      return syncTracking(context);
    }
    await recordFixes(context, recording, pendingFixes.splice(0));
    if (fixes.length === 0) await reportLostAccess(context);
  };
}

async function recordFixes(context: ServiceContext, recording: Recording, fixes: LocationFix[]): Promise<void> {
  const previous = adjustToClock(context, recording, fixes);
  const update = applyFixes(previous, fixes, getRouteCheck(context));
  if (!update) return;
  commitUpdate(context, update);
  await Promise.all([
    reportOffRoute(context, previous, update.recording),
    postponeWatchdog(context, previous, update.recording),
    checkWeather(context),
  ]);
}

/** Starts a new segment if the clock was set back, since every new fix would otherwise count as stale. */
function adjustToClock(context: ServiceContext, recording: Recording, fixes: LocationFix[]): Recording {
  const lastActiveAt = getLastActiveTime(recording);
  const time = context.platform.location.getTime();
  const isBeforeLastActivity = (instant: number): boolean => instant < lastActiveAt - MINUTE_MS;
  if (!isBeforeLastActivity(time) || !fixes.some((fix) => isBeforeLastActivity(fix.t))) return recording;
  const paused = applyPause(recording, lastActiveAt);
  const resumed = applyResume(paused.recording, time);
  commitUpdate(context, { recording: resumed, points: paused.points });
  return resumed;
}

function getRouteCheck({ store }: ServiceContext): RouteCheck | null {
  const route = store.get(boundRouteAtom);
  const { offRouteOn, offRouteThresholdM } = store.get(settingsAtom);
  return route && { route, offRouteThresholdM: offRouteOn ? offRouteThresholdM : null };
}

async function reportOffRoute(context: ServiceContext, previous: Recording, current: Recording): Promise<void> {
  const { alert } = current.offRoute;
  if (alert?.raisedAt === previous.offRoute.alert?.raisedAt) return;
  if (alert) await notifyAlert(context, { kind: "offRoute", ...alert });
  else await cancelNotifications(context.platform, ["offRoute"]);
}

/** Runs once per minute of samples. */
async function postponeWatchdog({ platform }: ServiceContext, previous: Recording, current: Recording): Promise<void> {
  const getMinute = (recording: Recording): number => Math.floor(getLastActiveTime(recording) / MINUTE_MS);
  if (getMinute(current) !== getMinute(previous)) await scheduleWatchdog(platform);
}

async function reportLostAccess(context: ServiceContext): Promise<void> {
  const previousAccess = context.store.get(locationAccessAtom);
  const problem = findAccessProblem(await refreshLocationAccess(context));
  const isKnown = previousAccess !== null && findAccessProblem(previousAccess) === problem;
  if (problem && !isKnown) await notifyAlert(context, { kind: "noAccess", problem });
}
