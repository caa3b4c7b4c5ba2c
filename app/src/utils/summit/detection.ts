import { getDistance } from "geolib";

import type { Poi } from "@/types/api";
import type { Track, TrackPoint, TrackSegment } from "@/types/geo";
import { calculateBounds, containsPosition, expandBounds } from "@/utils/geo/bounds";
import { DISTANCE_ACCURACY_M, LineIndex, type LineProjection } from "@/utils/geo/line-index";

export const SUMMIT_RADIUS_M = 50;
const SUMMIT_ELEVATION_TOLERANCE_M = 30;

export interface DetectedSummit {
  peak: Poi;
  /** False for a suggestion: the track passes the peak, but none of its points meets both limits. */
  confirmed: boolean;
  /** Null if the track has no time there. */
  reachedAt: number | null;
}

interface Approach extends DetectedSummit {
  distanceM: number;
}

/** Returns one entry for each peak that `track` reaches or passes, in the order of time. Other POIs are ignored. */
export function detectSummits(track: Track, pois: Poi[]): DetectedSummit[] {
  const peaks = pois.filter((poi) => poi.kind === "peak");
  const hasElevations = track.some((segment) => segment.some((point) => point.ele !== null && point.ele !== 0));
  const bestApproaches = new Map<string, Approach>();
  for (const approach of track.flatMap((segment) => listApproaches(segment, peaks, hasElevations))) {
    const best = bestApproaches.get(approach.peak.osmId);
    if (!best || isBetterApproach(approach, best)) bestApproaches.set(approach.peak.osmId, approach);
  }
  return [...bestApproaches.values()]
    .map(({ peak, confirmed, reachedAt }) => ({ peak, confirmed, reachedAt }))
    .sort((first, second) => (first.reachedAt ?? 0) - (second.reachedAt ?? 0));
}

function listApproaches(segment: TrackSegment, peaks: Poi[], hasElevations: boolean): Approach[] {
  if (segment.length === 0) return [];
  const bounds = expandBounds(calculateBounds(segment), SUMMIT_RADIUS_M);
  const nearbyPeaks = peaks.filter((peak) => containsPosition(bounds, peak));
  if (nearbyPeaks.length === 0) return [];

  const lineIndex = new LineIndex(segment);
  return nearbyPeaks.flatMap((peak) =>
    lineIndex.findWithin(peak, SUMMIT_RADIUS_M).flatMap((projection) => {
      const endpoints = hasElevations ? [segment[projection.startIndex], segment[projection.endIndex]] : [];
      return [
        createSuggestion(segment, projection, peak),
        ...endpoints.flatMap((point) => testPoint(point, peak) ?? []),
      ];
    }),
  );
}

/** Returns a confirmed approach if `point` is within both limits of `peak`. */
function testPoint(point: TrackPoint, peak: Poi): Approach | null {
  if (point.ele === null || peak.eleM === null) return null;
  const distanceM = getDistance(point, peak, DISTANCE_ACCURACY_M);
  const isOnSummit = distanceM <= SUMMIT_RADIUS_M && Math.abs(point.ele - peak.eleM) <= SUMMIT_ELEVATION_TOLERANCE_M;
  return isOnSummit ? { peak, confirmed: true, reachedAt: point.t, distanceM } : null;
}

function createSuggestion(segment: TrackSegment, projection: LineProjection, peak: Poi): Approach {
  const startTime = segment[projection.startIndex].t;
  const endTime = segment[projection.endIndex].t;
  const hasTimes = startTime !== null && endTime !== null;
  const reachedAt = hasTimes ? startTime + (endTime - startTime) * projection.fraction : null;
  return { peak, confirmed: false, reachedAt, distanceM: projection.distanceM };
}

function isBetterApproach(approach: Approach, other: Approach): boolean {
  return approach.confirmed === other.confirmed ? approach.distanceM < other.distanceM : approach.confirmed;
}
