/** A wall-clock time is what the clocks of a time zone show, stored as if it were a UTC instant. */
import { getDateTimeFormat } from "./date-time-format";

export function toWallClock(time: number, timeZone: string): number {
  const format = getDateTimeFormat("en-GB", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    second: "2-digit",
    hourCycle: "h23",
  });
  const [day, month, year, hour, minute, second] = format.format(time).split(/\D+/).map(Number);
  // Hermes on Android formats hour 0 as 24, despite `hourCycle`.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second, new Date(time).getUTCMilliseconds());
}

/** The instant at which the clocks of `timeZone` show `wallClock`. */
export function fromWallClock(wallClock: number, timeZone: string): number {
  // The UTC offset depends on the instant, so a first estimate is refined once.
  const estimate = wallClock - (toWallClock(wallClock, timeZone) - wallClock);
  return wallClock - (toWallClock(estimate, timeZone) - estimate);
}
