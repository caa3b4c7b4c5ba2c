import { MINUTE_MS } from "@/constants/time";
import type { LatLon, Track, TrackPoint } from "@/types/geo";
import type { Photo } from "@/types/records";
import { calculateDistance, interpolatePosition } from "@/utils/geo/distance";

/** A photo taken this long before or after a track segment still belongs to its nearer end. */
const MAX_TIME_OFFSET_MS = 15 * MINUTE_MS;
/** A gap whose ends are this close is a rest, so the position is known however long it lasted. */
const MAX_REST_DISTANCE_M = 100;

type TimedPoint = TrackPoint & { t: number };

/** For each photo its EXIF position, or else the position of `track` at its time, or else null. */
export function locatePhotos(photos: Photo[], track: Track): (LatLon | null)[] {
  if (photos.length === 0) return [];
  const segments = track.map((segment) => segment.filter((point): point is TimedPoint => point.t !== null));
  const segmentStarts = new Set(segments.map((segment) => segment[0]));
  const points = segments.flat().sort((first, second) => first.t - second.t);

  function findPositionAtTime(time: number): LatLon | null {
    const nextIndex = points.findIndex((point) => point.t > time);
    const next = nextIndex === -1 ? undefined : points[nextIndex];
    const previous: TimedPoint | undefined = next ? points[nextIndex - 1] : points.at(-1);
    if (previous && next && (!segmentStarts.has(next) || calculateDistance(previous, next) <= MAX_REST_DISTANCE_M)) {
      return interpolatePosition(previous, next, (time - previous.t) / (next.t - previous.t));
    }
    const segmentEnd = [previous, next].find((point) => point && Math.abs(point.t - time) <= MAX_TIME_OFFSET_MS);
    return segmentEnd ? { lat: segmentEnd.lat, lon: segmentEnd.lon } : null;
  }

  return photos.map(({ lat, lon, takenAt }) => {
    if (lat !== null && lon !== null) return { lat, lon };
    return takenAt === null ? null : findPositionAtTime(takenAt);
  });
}
