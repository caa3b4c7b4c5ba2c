/** Turns fixes into track points in two steps: a fix may become a sample, and a sample may become a point. */
import { SECOND_MS } from "@/constants/time";
import type { LatLonEle } from "@/types/geo";
import type { LocationFix } from "@/types/location";
import { calculateDistance } from "@/utils/geo/distance";
import { getGeoidHeight } from "@/utils/location/geoid";

const MAX_ACCURACY_M = 50;
const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const SAMPLE_DISTANCE_M = 10;
const ELEVATION_TIME_CONSTANT_MS = 60 * SECOND_MS;
/** Above this speed a sample is an outlier; cable cars and buses stay below it. */
const MAX_SPEED_M_PER_S = 50;
/** A position that has been held this long counts as a standstill. */
const STANDSTILL_DELAY_MS = 25 * SECOND_MS;
/** During a long rest, drift reaches about three times the reported accuracy. */
const STANDSTILL_RADIUS_FACTOR = 3;

export type TimedPoint = LatLonEle & { t: number };

/** The state within one track segment. */
export interface FilterState {
  lastSample: LocationFix;
  lastPoint: TimedPoint;
  smoothedElevation: { eleM: number; t: number } | null;
}

export function isSample(fix: LocationFix, lastSample: LocationFix | undefined): boolean {
  if (fix.accuracyM > MAX_ACCURACY_M) return false;
  if (!lastSample) return true;
  return fix.t - lastSample.t >= SAMPLE_INTERVAL_MS || calculateDistance(lastSample, fix) >= SAMPLE_DISTANCE_M;
}

/** `point` is null while the position is held and for an outlier. `state` is null at the start of a segment. */
export function filterSample(
  state: FilterState | null,
  sample: LocationFix,
): { state: FilterState; point: TimedPoint | null } {
  if (state && isOutlier(state.lastSample, sample)) return { state: { ...state, lastSample: sample }, point: null };

  const elevation = smoothElevation(state?.smoothedElevation ?? null, sample);
  const changes = { lastSample: sample, smoothedElevation: elevation ?? state?.smoothedElevation ?? null };
  if (state && isPositionHeld(state.lastPoint, sample)) return { state: { ...state, ...changes }, point: null };

  const point = { lat: sample.lat, lon: sample.lon, ele: elevation?.eleM ?? null, t: sample.t };
  return { state: { ...changes, lastPoint: point }, point };
}

/** The point that ends a segment whose position is being held, so that the total time includes the last rest. */
export function createClosingPoint({ lastPoint, lastSample, smoothedElevation }: FilterState): TimedPoint | null {
  if (lastSample.t === lastPoint.t) return null;
  const ele = smoothedElevation?.t === lastSample.t ? smoothedElevation.eleM : null;
  return { ...lastPoint, ele, t: lastSample.t };
}

function isOutlier(lastSample: LocationFix, sample: LocationFix): boolean {
  return calculateDistance(lastSample, sample) > (MAX_SPEED_M_PER_S * (sample.t - lastSample.t)) / SECOND_MS;
}

/** A step within the accuracy of `sample` cannot be told from drift. */
function isPositionHeld(lastPoint: TimedPoint, sample: LocationFix): boolean {
  const factor = sample.t - lastPoint.t >= STANDSTILL_DELAY_MS ? STANDSTILL_RADIUS_FACTOR : 1;
  return calculateDistance(lastPoint, sample) <= factor * Math.min(sample.accuracyM, SAMPLE_DISTANCE_M);
}

/** Converts to sea level and applies an exponential filter. Returns null if `sample` has no height. */
function smoothElevation(
  previous: FilterState["smoothedElevation"],
  sample: LocationFix,
): FilterState["smoothedElevation"] {
  if (sample.ellipsoidHeightM === null) return null;
  const eleM = sample.ellipsoidHeightM - getGeoidHeight(sample);
  if (!previous) return { eleM, t: sample.t };
  const weight = 1 - Math.exp((previous.t - sample.t) / ELEVATION_TIME_CONSTANT_MS);
  return { eleM: previous.eleM + weight * (eleM - previous.eleM), t: sample.t };
}
