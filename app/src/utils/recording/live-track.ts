import type { RecordedPoint } from "./recording";

/** The tail is merged into the base when it exceeds this share of it, which keeps the amortized cost constant. */
const MAX_TAIL_SHARE = 0.01;

/** The track so far in two parts, so that a new point redraws only the short one. */
interface LiveTrack {
  base: RecordedPoint[];
  tail: RecordedPoint[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { base: [], tail: [] };

export function extendLiveTrack(track: LiveTrack, points: RecordedPoint[]): LiveTrack {
  if (points.length === 0) return track;
  const tail = track.tail.concat(points);
  return tail.length > track.base.length * MAX_TAIL_SHARE
    ? { base: track.base.concat(tail), tail: [] }
    : { base: track.base, tail };
}

/** The segments of the tail, starting at the last point of the base so that the two lines join. */
export function listTailSegments({ base, tail }: LiveTrack): RecordedPoint[][] {
  return splitIntoSegments([...base.slice(-1), ...tail]);
}

export function splitIntoSegments(points: RecordedPoint[]): RecordedPoint[][] {
  const segments: RecordedPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segmentIndex !== points[index - 1].segmentIndex) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}
