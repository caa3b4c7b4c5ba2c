import type { Track } from "@/types/geo";

export const UNITS_PER_DEGREE = 1e7;
const UNITS_PER_METER = 100;
const UNITS_PER_MILLISECOND = 1;

/** One array per field. Each integer is the difference from the previous value that is not null. */
interface EncodedSegment {
  lat: number[];
  lon: number[];
  ele: (number | null)[];
  t: (number | null)[];
}

/** Encodes a track as JSON text, with a precision of about 1 cm and 1 ms. */
export function encodeTrack(track: Track): string {
  return JSON.stringify(
    track.map((segment) => ({
      lat: encodeDeltas(
        segment.map((point) => point.lat),
        UNITS_PER_DEGREE,
      ),
      lon: encodeDeltas(
        segment.map((point) => point.lon),
        UNITS_PER_DEGREE,
      ),
      ele: encodeDeltas(
        segment.map((point) => point.ele),
        UNITS_PER_METER,
      ),
      t: encodeDeltas(
        segment.map((point) => point.t),
        UNITS_PER_MILLISECOND,
      ),
    })),
  );
}

export function decodeTrack(encodedTrack: string): Track {
  const segments: EncodedSegment[] = JSON.parse(encodedTrack);
  return segments.map((segment) => {
    const sums = { lat: 0, lon: 0, ele: 0, t: 0 };
    return segment.lat.map((_, index) => {
      sums.lat += segment.lat[index];
      sums.lon += segment.lon[index];
      sums.ele += segment.ele[index] ?? 0;
      sums.t += segment.t[index] ?? 0;
      return {
        lat: sums.lat / UNITS_PER_DEGREE,
        lon: sums.lon / UNITS_PER_DEGREE,
        ele: segment.ele[index] === null ? null : sums.ele / UNITS_PER_METER,
        t: segment.t[index] === null ? null : sums.t / UNITS_PER_MILLISECOND,
      };
    });
  });
}

function encodeDeltas(values: (number | null)[], scale: number): (number | null)[] {
  let previous = 0;
  return values.map((value) => {
    if (value === null) return null;
    const delta = Math.round(value * scale) - previous;
    previous += delta;
    return delta;
  });
}
