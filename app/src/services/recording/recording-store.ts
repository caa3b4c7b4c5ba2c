/** The active recording in memory. Every change is synchronous and is written through to SQLite. */
import { atom } from "jotai/vanilla";

import { saveRecordingUpdate } from "@/db/recording-repository";
import { findRoute } from "@/db/route-repository";
import type { ServiceContext } from "@/services/context";
import { indexRoute, type IndexedRoute } from "@/utils/recording/indexed-route";
import { EMPTY_LIVE_TRACK, extendLiveTrack } from "@/utils/recording/live-track";
import type { RecordedPoint, Recording, RecordingUpdate } from "@/utils/recording/recording";

export const recordingAtom = atom<Recording | null>(null);
export const liveTrackAtom = atom(EMPTY_LIVE_TRACK);
export const boundRouteAtom = atom<IndexedRoute | null>(null);

/** Set while SQLite rejects writes. `unsavedPoints` are written with the next commit that succeeds. */
export const writeFailureAtom = atom<{ failedAt: number; unsavedPoints: RecordedPoint[] } | null>(null);

/** Replaces the state in memory with what SQLite holds. */
export function publishRecording(context: ServiceContext, recording: Recording | null, points: RecordedPoint[]): void {
  const { store } = context;
  store.set(recordingAtom, recording);
  store.set(liveTrackAtom, extendLiveTrack(EMPTY_LIVE_TRACK, points));
  store.set(writeFailureAtom, null);
  refreshBoundRoute(context);
}

/** Loads the recording's route, or reloads it after an edit. After its deletion the recording is a free one. */
export function refreshBoundRoute({ db, store }: ServiceContext): void {
  const routeId = store.get(recordingAtom)?.routeId;
  const route = routeId ? findRoute(db, routeId) : null;
  const loadedRoute = store.get(boundRouteAtom)?.route;
  if (route?.id === loadedRoute?.id && route?.updatedAt === loadedRoute?.updatedAt) return;
  store.set(boundRouteAtom, route && indexRoute(route));
}

/** Does not throw: after a failed write the recording and its alerts continue in memory. */
export function commitUpdate(context: ServiceContext, { recording, points }: RecordingUpdate): void {
  const { db, store, platform } = context;
  const failure = store.get(writeFailureAtom);
  const unsavedPoints = failure?.unsavedPoints.concat(points) ?? points;
  try {
    saveRecordingUpdate(db, { recording, points: unsavedPoints });
    store.set(writeFailureAtom, null);
  } catch {
    store.set(writeFailureAtom, { failedAt: failure?.failedAt ?? platform.location.getTime(), unsavedPoints });
  }
  store.set(recordingAtom, recording);
  store.set(liveTrackAtom, (track) => extendLiveTrack(track, points));
}

export function commitState(context: ServiceContext, recording: Recording): void {
  commitUpdate(context, { recording, points: [] });
}
