import { SECOND_MS } from "@/constants/time";
import type { LatLon, LinePoint } from "@/types/geo";
import type { TrackStatistics } from "@/types/records";
import { calculateDistance } from "@/utils/geo/distance";

const ELEVATION_HYSTERESIS_M = 5;
const MOVING_WINDOW_MS = 30 * SECOND_MS;
const MOVING_SPEED_M_PER_S = 0.5 / 3.6;
/** A smaller share of timed points describes no walk: planners stamp a few points with the time of their creation. */
const MIN_TIMED_POINT_SHARE = 0.5;

/** Running totals. Plain JSON, so that a recording can store them and continue after a restart. */
export interface StatisticsAccumulator {
  distanceM: number;
  ascentM: number;
  descentM: number;
  maxEleM: number | null;
  hasNonZeroElevation: boolean;
  pointCount: number;
  timedPointCount: number;
  movingTimeMs: number;
  firstTime: number | null;
  lastTime: number | null;
  previousPosition: LatLon | null;
  /** The last elevation that passed the hysteresis filter. */
  referenceEleM: number | null;
  movingWindow: (LatLon & { t: number })[];
}

export function calculateStatistics(segments: LinePoint[][]): TrackStatistics {
  const accumulator = createAccumulator();
  for (const segment of segments) {
    startSegment(accumulator);
    for (const point of segment) addPoint(accumulator, point);
  }
  return readStatistics(accumulator);
}

export function createAccumulator(): StatisticsAccumulator {
  return {
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    maxEleM: null,
    hasNonZeroElevation: false,
    pointCount: 0,
    timedPointCount: 0,
    movingTimeMs: 0,
    firstTime: null,
    lastTime: null,
    previousPosition: null,
    referenceEleM: null,
    movingWindow: [],
  };
}

/** Ends the current track segment: nothing is counted between the previous point and the next. */
export function startSegment(accumulator: StatisticsAccumulator): void {
  accumulator.previousPosition = null;
  accumulator.referenceEleM = null;
  accumulator.movingWindow = [];
}

export function addPoint(accumulator: StatisticsAccumulator, point: LinePoint): void {
  if (accumulator.previousPosition) accumulator.distanceM += calculateDistance(accumulator.previousPosition, point);
  accumulator.previousPosition = point;
  accumulator.pointCount++;
  if (point.ele !== null) addElevation(accumulator, point.ele);
  if (typeof point.t === "number") addTime(accumulator, point, point.t);
}

export function readStatistics(accumulator: StatisticsAccumulator): TrackStatistics {
  const { hasNonZeroElevation, pointCount, timedPointCount, movingTimeMs, firstTime, lastTime } = accumulator;
  const totalTimeMs = firstTime === null || lastTime === null ? 0 : lastTime - firstTime;
  const hasTimes = totalTimeMs > 0 && timedPointCount >= pointCount * MIN_TIMED_POINT_SHARE;
  return {
    distanceM: accumulator.distanceM,
    ascentM: hasNonZeroElevation ? accumulator.ascentM : null,
    descentM: hasNonZeroElevation ? accumulator.descentM : null,
    maxEleM: hasNonZeroElevation ? accumulator.maxEleM : null,
    // Intervals overlap where the times run backwards.
    movingTimeS: hasTimes ? Math.round(Math.min(movingTimeMs, totalTimeMs) / SECOND_MS) : null,
    totalTimeS: hasTimes ? Math.round(totalTimeMs / SECOND_MS) : null,
  };
}

function addElevation(accumulator: StatisticsAccumulator, eleM: number): void {
  if (eleM !== 0) accumulator.hasNonZeroElevation = true;
  if (accumulator.maxEleM === null || eleM > accumulator.maxEleM) accumulator.maxEleM = eleM;
  accumulator.referenceEleM ??= eleM;
  const deltaM = eleM - accumulator.referenceEleM;
  if (Math.abs(deltaM) < ELEVATION_HYSTERESIS_M) return;
  if (deltaM > 0) accumulator.ascentM += deltaM;
  else accumulator.descentM -= deltaM;
  accumulator.referenceEleM = eleM;
}

function addTime(accumulator: StatisticsAccumulator, position: LatLon, time: number): void {
  accumulator.timedPointCount++;
  if (accumulator.firstTime === null || time < accumulator.firstTime) accumulator.firstTime = time;
  if (accumulator.lastTime === null || time > accumulator.lastTime) accumulator.lastTime = time;

  const { movingWindow } = accumulator;
  const previousTime = movingWindow.length > 0 ? movingWindow[movingWindow.length - 1].t : time;
  // One of the two times is wrong, so the window restarts.
  if (time < previousTime) movingWindow.length = 0;
  if (time > previousTime) {
    // The window starts at the latest point that is at least MOVING_WINDOW_MS old.
    while (movingWindow.length > 1 && time - movingWindow[1].t >= MOVING_WINDOW_MS) movingWindow.shift();
    const speed = calculateDistance(movingWindow[0], position) / ((time - movingWindow[0].t) / SECOND_MS);
    if (speed > MOVING_SPEED_M_PER_S) accumulator.movingTimeMs += time - previousTime;
  }
  movingWindow.push({ lat: position.lat, lon: position.lon, t: time });
}
