/** The state of the active recording and its transitions, as pure functions. */
import type { LocationFix } from "@/types/location";
import { addPoint, createAccumulator, startSegment, type StatisticsAccumulator } from "@/utils/track/statistics";

import { createClosingPoint, filterSample, isSample, type FilterState, type TimedPoint } from "./fix-filter";
import type { IndexedRoute } from "./indexed-route";
import { checkOffRoute, ON_ROUTE, type OffRouteState } from "./off-route";
import { advanceProgress, type ProgressState } from "./route-progress";
import { NO_WEATHER, type WeatherState } from "./weather";

export type RecordedPoint = TimedPoint & { segmentIndex: number };

/** Plain JSON whose size does not depend on the track. It is stored with each batch of points. */
export interface Recording {
  hikeId: string;
  routeId: string | null;
  status: "recording" | "paused";
  /** Time of Start or of the last Resume. */
  resumedAt: number;
  /** Recording time before `resumedAt`; all of it while paused. */
  completedTimeMs: number;
  /** Time of the last sample since `resumedAt`. */
  lastSampleAt: number | null;
  /** When the process was killed; null once the user has acknowledged it. */
  interruptedAt: number | null;
  segmentIndex: number;
  filter: FilterState | null;
  statistics: StatisticsAccumulator;
  progress: ProgressState | null;
  offRoute: OffRouteState;
  weather: WeatherState;
  dismissedAlertIds: string[];
}

/** A new state and the points that it adds to the track. They are committed together. */
export interface RecordingUpdate {
  recording: Recording;
  points: RecordedPoint[];
}

export interface RouteCheck {
  route: IndexedRoute;
  /** Null while off-route alerts are off. */
  offRouteThresholdM: number | null;
}

export function createRecording(hikeId: string, routeId: string | null, time: number): Recording {
  return {
    hikeId,
    routeId,
    status: "recording",
    resumedAt: time,
    completedTimeMs: 0,
    lastSampleAt: null,
    interruptedAt: null,
    segmentIndex: 0,
    filter: null,
    statistics: createAccumulator(),
    progress: null,
    offRoute: ON_ROUTE,
    weather: NO_WEATHER,
    dismissedAlertIds: [],
  };
}

/** Returns null if no fix is a sample. Stale, repeated and inaccurate fixes are ignored. */
export function applyFixes(
  previous: Recording,
  fixes: LocationFix[],
  routeCheck: RouteCheck | null,
): RecordingUpdate | null {
  const update = beginUpdate(previous);
  const { recording } = update;
  for (const fix of [...fixes].sort((first, second) => first.t - second.t)) {
    const isNew = recording.lastSampleAt === null ? fix.t >= recording.resumedAt : fix.t > recording.lastSampleAt;
    if (isNew && isSample(fix, recording.filter?.lastSample)) addSample(update, fix, routeCheck);
  }
  return recording.lastSampleAt === previous.lastSampleAt ? null : update;
}

/** Closes the current track segment; the next sample starts a new one. */
export function endSegment(previous: Recording): RecordingUpdate {
  const update = beginUpdate(previous);
  const closingPoint = previous.filter && createClosingPoint(previous.filter);
  if (closingPoint) appendPoint(update, closingPoint);
  startSegment(update.recording.statistics);
  update.recording.segmentIndex++;
  update.recording.filter = null;
  return update;
}

export function applyPause(previous: Recording, time: number): RecordingUpdate {
  const { recording, points } = endSegment(previous);
  const offRoute = { ...recording.offRoute, sampleCount: 0 };
  return {
    recording: { ...recording, status: "paused", completedTimeMs: getElapsedTime(previous, time), offRoute },
    points,
  };
}

export function applyResume(recording: Recording, time: number): Recording {
  if (recording.status === "recording") return { ...recording, interruptedAt: null };
  return { ...recording, status: "recording", resumedAt: time, lastSampleAt: null, interruptedAt: null };
}

/** Milliseconds since Start, without pauses. */
export function getElapsedTime({ status, completedTimeMs, resumedAt }: Recording, time: number): number {
  return completedTimeMs + (status === "recording" ? Math.max(0, time - resumedAt) : 0);
}

/** The last time at which the recording is known to have worked. */
export function getLastActiveTime({ lastSampleAt, resumedAt }: Recording): number {
  return lastSampleAt ?? resumedAt;
}

export function hasPoints(recording: Recording): boolean {
  return recording.statistics.firstTime !== null;
}

/** Copies the parts of `recording` that the private functions below mutate. */
function beginUpdate(recording: Recording): RecordingUpdate {
  const statistics = { ...recording.statistics, movingWindow: [...recording.statistics.movingWindow] };
  return { recording: { ...recording, statistics }, points: [] };
}

function addSample(update: RecordingUpdate, sample: LocationFix, routeCheck: RouteCheck | null): void {
  const { recording } = update;
  const { state, point } = filterSample(recording.filter, sample);
  recording.lastSampleAt = sample.t;
  recording.filter = state;
  if (point) appendPoint(update, point);
  if (point && routeCheck) recording.progress = advanceProgress(routeCheck.route, recording.progress, point);
  // Checks the sample and not the point, so that neither the outlier filter nor a held position hides a deviation.
  recording.offRoute = routeCheck?.offRouteThresholdM
    ? checkOffRoute(recording.offRoute, sample, routeCheck.route.lineIndex, routeCheck.offRouteThresholdM)
    : ON_ROUTE;
}

function appendPoint({ recording, points }: RecordingUpdate, point: TimedPoint): void {
  addPoint(recording.statistics, point);
  points.push({ ...point, segmentIndex: recording.segmentIndex });
}
