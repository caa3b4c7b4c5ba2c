import { HOUR_MS } from "@/constants/time";
import type { TrackPoint, TrackSegment } from "@/types/geo";

/** A run with a smaller share of its segment's points may be an outlier. */
const MIN_TRUSTED_RUN_SHARE = 0.05;

/** Consecutive points whose times differ by at most an hour from one to the next. */
interface TimeRun {
  index: number;
  points: TrackPoint[];
  lastTime: number;
}

/**
 * Finds the few points whose times contradict the order of the others. Track editors stamp an inserted point with the
 * time of the edit, which would make a day's hike last a year.
 */
export function findTimeOutliers(segment: TrackSegment): TrackPoint[] {
  const runs = splitIntoTimeRuns(segment);
  const trustedRuns = runs.filter((run) => run.points.length >= segment.length * MIN_TRUSTED_RUN_SHARE);
  return runs
    .filter((run) => !trustedRuns.includes(run) && trustedRuns.some((trustedRun) => isOutOfOrder(run, trustedRun)))
    .flatMap((run) => run.points);
}

function splitIntoTimeRuns(segment: TrackSegment): TimeRun[] {
  const runs: TimeRun[] = [];
  let run: TimeRun | undefined;
  for (const point of segment) {
    if (point.t === null) continue;
    if (!run || Math.abs(point.t - run.lastTime) > HOUR_MS) {
      run = { index: runs.length, points: [], lastTime: point.t };
      runs.push(run);
    }
    run.points.push(point);
    run.lastTime = point.t;
  }
  return runs;
}

function isOutOfOrder(run: TimeRun, otherRun: TimeRun): boolean {
  return run.index < otherRun.index ? run.lastTime > otherRun.lastTime : run.lastTime < otherRun.lastTime;
}
