import { SECOND_MS } from "@/constants/time";
import type { Track } from "@/types/geo";
import { UNITS_PER_DEGREE } from "@/utils/track/encoding";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Equal for tracks with the same positions and times. Elevations, segment breaks and fractions of a second are left
 * out, since other apps change them when they export a track.
 */
export function createTrackFingerprint(track: Track): string {
  let hash = FNV_OFFSET_BASIS;
  let pointCount = 0;
  for (const segment of track) {
    pointCount += segment.length;
    for (const { lat, lon, t } of segment) {
      hash = Math.imul(hash ^ Math.round(lat * UNITS_PER_DEGREE), FNV_PRIME);
      hash = Math.imul(hash ^ Math.round(lon * UNITS_PER_DEGREE), FNV_PRIME);
      hash = Math.imul(hash ^ Math.floor(Math.round(t ?? 0) / SECOND_MS), FNV_PRIME);
    }
  }
  return `${pointCount}-${(hash >>> 0).toString(16)}`;
}
