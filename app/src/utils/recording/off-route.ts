import type { LocationFix } from "@/types/location";
import { findCompassDirection, type CompassDirection } from "@/utils/geo/direction";
import type { LineIndex } from "@/utils/geo/line-index";

const ALERT_SAMPLE_COUNT = 3;

/** `distanceM` and `direction` lead from the latest sample back to the route. */
export interface OffRouteAlert {
  raisedAt: number;
  distanceM: number;
  direction: CompassDirection;
}

export interface OffRouteState {
  /** Consecutive samples beyond the threshold. */
  sampleCount: number;
  /** Null while the check is armed. */
  alert: OffRouteAlert | null;
}

export const ON_ROUTE: OffRouteState = { sampleCount: 0, alert: null };

/** Raises an alert at the third consecutive sample beyond `thresholdM`, and re-arms within half of it. */
export function checkOffRoute(
  state: OffRouteState,
  sample: LocationFix,
  lineIndex: LineIndex,
  thresholdM: number,
): OffRouteState {
  const { position, distanceM } = lineIndex.findNearest(sample);
  if (distanceM <= thresholdM / 2) return ON_ROUTE;
  const sampleCount = distanceM > thresholdM ? state.sampleCount + 1 : 0;
  if (!state.alert && sampleCount < ALERT_SAMPLE_COUNT) return { sampleCount, alert: null };
  const raisedAt = state.alert?.raisedAt ?? sample.t;
  return { sampleCount, alert: { raisedAt, distanceM, direction: findCompassDirection(sample, position) } };
}
