import { MAX_POSITION_AGE_MS } from "@/constants/limits";
import type { RestrictionZone } from "@/types/api";
import type { AccessProblem, LocationAccess } from "@/types/location";
import type { Freshness } from "@/types/map-data";
import { findAccessProblem } from "@/utils/location/access";

import type { OffRouteAlert } from "./off-route";
import { getLastActiveTime, type Recording } from "./recording";
import type { WeatherWarning } from "./weather";

/** `raisedAt` tells two occurrences of one kind apart. */
export type RecordingAlert = { raisedAt?: number } & (
  | { kind: "noAccess"; problem: AccessProblem }
  | ({ kind: "offRoute" } & OffRouteAlert)
  | { kind: "weather"; warnings: WeatherWarning[] }
  | { kind: "weatherOutdated"; updatedAt: number | null }
  | { kind: "noSignal"; raisedAt: number }
  | { kind: "zones"; zones: RestrictionZone[] }
  | { kind: "zonesCached"; checkedAt: number }
  | { kind: "zonesUnchecked" }
  | { kind: "trackingFailed" | "writeFailed" | "searching" | "whileUsing" | "notificationsOff" }
);

interface AlertSources {
  recording: Recording;
  time: number;
  access: LocationAccess | null;
  hasTrackingFailed: boolean;
  writeFailedAt: number | null;
  areNotificationsDenied: boolean;
  isOnline: boolean;
  weatherOn: boolean;
  zoneCheck: { zones: RestrictionZone[]; freshness: Freshness | null };
}

/** Everything that the hiker should know now, the most urgent first. */
export function listAlerts(sources: AlertSources): RecordingAlert[] {
  const { recording, writeFailedAt } = sources;
  const writeAlerts: RecordingAlert[] = writeFailedAt ? [{ kind: "writeFailed", raisedAt: writeFailedAt }] : [];
  if (recording.status === "paused") return writeAlerts;
  return [...writeAlerts, ...listTrackingAlerts(sources), ...listHazardAlerts(sources), ...listAdvisories(sources)];
}

/** Equal for as long as the alert's cause lasts. */
export function getAlertId(alert: RecordingAlert): string {
  const causes = alert.kind === "zones" ? alert.zones.map((zone) => zone.id).sort() : [alert.raisedAt];
  return [alert.kind, ...causes].join(":");
}

function listTrackingAlerts({ access, hasTrackingFailed }: AlertSources): RecordingAlert[] {
  const problem = access && findAccessProblem(access);
  if (problem) return [{ kind: "noAccess", problem }];
  return hasTrackingFailed ? [{ kind: "trackingFailed" }] : [];
}

/** The newest first, so that a lasting alert does not hide a new one. */
function listHazardAlerts({ recording, time, weatherOn, isOnline }: AlertSources): RecordingAlert[] {
  const { offRoute, weather } = recording;
  const alerts: (RecordingAlert & { raisedAt: number })[] = [];
  const lastActiveAt = getLastActiveTime(recording);
  // Without a recent sample, the way back to the route is not known.
  if (time - lastActiveAt > MAX_POSITION_AGE_MS) alerts.push({ kind: "noSignal", raisedAt: lastActiveAt });
  else if (offRoute.alert && recording.lastSampleAt !== null) alerts.push({ kind: "offRoute", ...offRoute.alert });
  if (weatherOn && isOnline && weather.raisedAt !== null && weather.warnings.length > 0) {
    alerts.push({ kind: "weather", raisedAt: weather.raisedAt, warnings: weather.warnings });
  }
  return alerts.sort((first, second) => second.raisedAt - first.raisedAt);
}

function listAdvisories(sources: AlertSources): RecordingAlert[] {
  const { zones, freshness } = sources.zoneCheck;
  const { hasFailed, updatedAt } = sources.recording.weather;
  const alerts: RecordingAlert[] = [];
  if (zones.length > 0) alerts.push({ kind: "zones", zones });
  if (sources.weatherOn && (hasFailed || !sources.isOnline)) {
    alerts.push({ kind: "weatherOutdated", updatedAt, raisedAt: updatedAt ?? undefined });
  }
  if (freshness?.state === "unchecked") alerts.push({ kind: "zonesUnchecked" });
  if (freshness?.state === "cached") alerts.push({ kind: "zonesCached", checkedAt: freshness.checkedAt });
  if (sources.access?.permission === "whileUsing") alerts.push({ kind: "whileUsing" });
  if (sources.areNotificationsDenied) alerts.push({ kind: "notificationsOff" });
  if (sources.recording.lastSampleAt === null) alerts.push({ kind: "searching" });
  return alerts;
}
