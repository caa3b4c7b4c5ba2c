/** The hiker's commands. Each changes the stored state first and the location task second. */
import { findHike, saveCompletedHike } from "@/db/hike-repository";
import { deleteRecording, insertRecording, listRecordedPoints } from "@/db/recording-repository";
import { i18next } from "@/i18n";
import type { ServiceContext } from "@/services/context";
import { deleteUnfinishedHike } from "@/services/hike/delete-hike";
import { createRandomId } from "@/utils/record/ids";
import { getAlertId, type RecordingAlert } from "@/utils/recording/alerts";
import { splitIntoSegments } from "@/utils/recording/live-track";
import { ON_ROUTE } from "@/utils/recording/off-route";
import { applyPause, applyResume, createRecording, endSegment, type Recording } from "@/utils/recording/recording";

import {
  boundRouteAtom,
  commitState,
  commitUpdate,
  publishRecording,
  recordingAtom,
  refreshBoundRoute,
  writeFailureAtom,
} from "./recording-store";
import { recoverRecording } from "./recovery";
import { syncTracking } from "./tracking";

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** Expects location access; `requestRecordingStart` obtains it. Rejects if a recording is active. */
export async function startRecording(context: ServiceContext, routeId: string | null): Promise<void> {
  recoverRecording(context);
  if (context.store.get(recordingAtom)) throw new Error("A recording is already active.");
  const recording = createRecording(createRandomId(), routeId, context.platform.location.getTime());
  insertRecording(context.db, recording, createHikeName(recording.resumedAt));
  publishRecording(context, recording, []);
  await syncTracking(context);
}

export async function pauseRecording(context: ServiceContext): Promise<void> {
  commitUpdate(context, applyPause(getRecording(context), context.platform.location.getTime()));
  await syncTracking(context);
}

export async function resumeRecording(context: ServiceContext): Promise<void> {
  commitState(context, applyResume(getRecording(context), context.platform.location.getTime()));
  await syncTracking(context);
}

/** Makes the active recording follow another route. The track stays. */
export function bindRoute(context: ServiceContext, routeId: string): void {
  commitState(context, {
    ...getRecording(context),
    routeId,
    progress: null,
    offRoute: ON_ROUTE,
    dismissedAlertIds: [],
  });
  refreshBoundRoute(context);
}

export function dismissAlert(context: ServiceContext, alert: RecordingAlert): void {
  const recording = getRecording(context);
  commitState(context, { ...recording, dismissedAlertIds: [...recording.dismissedAlertIds, getAlertId(alert)] });
}

/**
 * Turns the recording, which must have a point, into a completed hike in one transaction, and returns its id.
 * After a failure the recording is unchanged.
 */
export function finishRecording(context: ServiceContext): string {
  const { db, store } = context;
  const recording = getRecording(context);
  const route = store.get(boundRouteAtom)?.route;
  const unsavedPoints = store.get(writeFailureAtom)?.unsavedPoints ?? [];
  db.transaction((tx) => {
    const points = listRecordedPoints(tx).concat(unsavedPoints, endSegment(recording).points);
    // Deleting first frees the pages that the track needs, in case the storage is nearly full.
    deleteRecording(tx);
    saveCompletedHike(tx, {
      id: recording.hikeId,
      name: route?.name ?? findHike(tx, recording.hikeId)?.name ?? createHikeName(recording.resumedAt),
      source: "recorded",
      plannedRouteId: route?.id ?? null,
      track: splitIntoSegments(points),
    });
  });
  closeRecording(context);
  return recording.hikeId;
}

/** Deletes the recording with its hike and photos. */
export async function discardRecording(context: ServiceContext): Promise<void> {
  await deleteUnfinishedHike(context, getRecording(context).hikeId);
  deleteRecording(context.db);
  closeRecording(context);
}

function closeRecording(context: ServiceContext): void {
  publishRecording(context, null, []);
  void syncTracking(context);
}

function getRecording(context: ServiceContext): Recording {
  recoverRecording(context);
  const recording = context.store.get(recordingAtom);
  if (!recording) throw new Error("No recording is active.");
  return recording;
}

function createHikeName(startedAt: number): string {
  const hour = new Date(startedAt).getHours();
  if (hour < AFTERNOON_START_HOUR) return i18next.t("recording.names.morning");
  return i18next.t(hour < EVENING_START_HOUR ? "recording.names.afternoon" : "recording.names.evening");
}
