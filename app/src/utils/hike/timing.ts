import { HOUR_MS } from "@/constants/time";
import type { Track } from "@/types/geo";
import type { Hike, IsoDate } from "@/types/records";
import { findTimeZone, toLocalDate } from "@/utils/date/local-date";
import { fromWallClock, toWallClock } from "@/utils/date/wall-clock";

export type HikeTiming = Pick<Hike, "startedAt" | "endedAt" | "timeZone" | "localDate">;

const NOON_MS = 12 * HOUR_MS;

/** Reads the timing from the times of `track`. Returns null if it has none. */
export function readTiming(track: Track): HikeTiming | null {
  let [startedAt, endedAt] = [Infinity, -Infinity];
  for (const segment of track) {
    for (const { t } of segment) {
      if (t !== null && t < startedAt) startedAt = Math.round(t);
      if (t !== null && t > endedAt) endedAt = Math.round(t);
    }
  }
  if (startedAt === Infinity) return null;
  const timeZone = findStartTimeZone(track);
  return { startedAt, endedAt, timeZone, localDate: toLocalDate(startedAt, timeZone) };
}

/** The timing of a track without times: it starts at noon of `localDate`. */
export function createNoonTiming(track: Track, localDate: IsoDate): HikeTiming {
  const timeZone = findStartTimeZone(track);
  return { startedAt: fromWallClock(Date.parse(localDate) + NOON_MS, timeZone), endedAt: null, timeZone, localDate };
}

/** Shifts the times of `track` so that it starts on `localDate`, at the same time of day. */
export function shiftTrackToDate(track: Track, localDate: IsoDate): Track {
  const timing = readTiming(track);
  if (!timing || timing.localDate === localDate) return track;
  const { startedAt, timeZone } = timing;
  const wallClock = toWallClock(startedAt, timeZone) + Date.parse(localDate) - Date.parse(timing.localDate);
  const offsetMs = fromWallClock(wallClock, timeZone) - startedAt;
  return track.map((segment) =>
    segment.map((point) => (point.t === null ? point : { ...point, t: point.t + offsetMs })),
  );
}

function findStartTimeZone(track: Track): string {
  const start = track.find((segment) => segment.length > 0)?.[0];
  if (!start) throw new RangeError("track must have at least one point.");
  return findTimeZone(start);
}
